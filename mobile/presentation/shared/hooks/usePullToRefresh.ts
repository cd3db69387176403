import { useState } from 'react';
import { recheckConnection } from '@/core/api/connection';
import { useOnline } from './useOnline';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or a screen. The spinner shows for a pull, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  function onRefresh(): void {
    if (!online) return recheckConnection();
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  return { refreshing: pulled && online, onRefresh };
}
