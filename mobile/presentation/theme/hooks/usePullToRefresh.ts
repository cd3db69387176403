import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Spins only for a pull, so a background refetch never moves the content. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): PullToRefresh | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const stop = (): void => setRefreshing(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      refresh().then(stop, stop);
    },
  };
}
