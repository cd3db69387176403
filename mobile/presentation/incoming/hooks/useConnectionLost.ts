import { SECOND } from '@yuzhny-stol/contract';
import { useEffect, useState } from 'react';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { useIncoming } from './useIncoming';

/** A request that hangs fails only after 15 seconds, which is too long to say nothing. */
const SILENCE_LIMIT = 10 * SECOND;

/** True while new orders cannot get through: the last poll failed, or none has been answered. */
export function useConnectionLost(): boolean {
  const { dataUpdatedAt, errorUpdatedAt } = useIncoming();
  const online = useOnline();
  const [silentSince, setSilentSince] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setSilentSince(dataUpdatedAt), SILENCE_LIMIT);
    return () => clearTimeout(timer);
  }, [dataUpdatedAt]);

  return !online || errorUpdatedAt > dataUpdatedAt || silentSince === dataUpdatedAt;
}
