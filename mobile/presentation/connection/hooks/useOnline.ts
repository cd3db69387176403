import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while our server cannot be reached, whatever the reason. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
