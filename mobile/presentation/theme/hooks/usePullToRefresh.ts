import { useState } from 'react';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Spins only for a pull, so a background refetch never moves the content. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): PullToRefresh | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  if (!refresh) return undefined;

  const stop = (): void => setRefreshing(false);
  return {
    // Offline, a refetch waits for the connection, which may take hours.
    refreshing: refreshing && online,
    onRefresh: () => {
      setRefreshing(true);
      refresh().then(stop, stop);
    },
  };
}
