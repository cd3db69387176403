import { QueryObserver } from '@tanstack/react-query';
import { endpoints, isLiveStatus, MINUTE, SECOND, type OrderProgress } from '@yuzhny-stol/contract';
import { Platform } from 'react-native';
import { send } from '@/core/api/send';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import type { PushChannel, PushMessage } from './push-channel';
import { takeNews } from './seen-progress';

const WHILE_LIVE = 4 * SECOND;
/** Only an order from another device waits this long: placing one here renews every order query. */
const WHILE_IDLE = 2 * MINUTE;

function watchProgress(listener: (progress: OrderProgress[]) => void): () => void {
  return new QueryObserver(queryClient, {
    queryKey: queryKeys.orders.progress,
    queryFn: ({ signal }) => send(endpoints.orderProgress, { signal }).then(({ items }) => items),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => isLiveStatus(status)) === false ? WHILE_IDLE : WHILE_LIVE,
    // A toast in a hidden tab would be gone before anyone saw it.
    refetchIntervalInBackground: Platform.OS !== 'web',
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data }) => data && listener(data));
}

/** The version without a vendor. It polls for as long as anyone listens. */
export function createPollingChannel(): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let stopWatching: (() => void) | undefined;

  return {
    async register(token) {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await send(endpoints.registerDevice, { body: { token, platform } });
    },

    onMessage(handler) {
      handlers.add(handler);
      stopWatching ??= watchProgress((progress) => {
        for (const news of takeNews(progress)) handlers.forEach((handle) => handle(news));
      });
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        stopWatching?.();
        stopWatching = undefined;
      };
    },
  };
}
