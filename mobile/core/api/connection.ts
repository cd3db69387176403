import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { endpoints, SECOND } from '@yuzhny-stol/contract';
import { API_URL } from '@/constants/server';

/** "Online" means that our server answers. While it does not, it is asked every few seconds. */
export function watchConnection(): void {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}${endpoints.health.path}`,
    reachabilityMethod: 'GET',
    reachabilityShortTimeout: 3 * SECOND,
    useNativeReachability: false,
    reachabilityTest: async ({ status }) => {
      const serves = status < 500;
      // NetInfo reports only changes, which would leave Android's own, stricter verdict standing.
      onlineManager.setOnline(serves);
      return serves;
    },
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
}

/** Asks now, without waiting for the next check. */
export function recheckConnection(): void {
  void NetInfo.refresh();
}
