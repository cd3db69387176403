import { focusManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useSyncExternalStore } from 'react';

const TAG = 'incoming-orders';

// A device that is saving its battery refuses, and there is nothing to be done about it.
function ignore(): void {}

/** Unlike `useKeepAwake`, it asks again for the lock that a browser takes from a hidden tab. */
export function useScreenAwake(): void {
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    if (!inFront) return;
    activateKeepAwakeAsync(TAG).catch(ignore);
    return () => void deactivateKeepAwake(TAG).catch(ignore);
  }, [inFront]);
}
