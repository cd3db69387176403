import { focusManager } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { ScreenInFrontContext } from '@/presentation/shared/hooks/useScreenInFront';
import { sendWaitingDeliveries } from '../store/useMoves';

/** Once Undo is out of sight there is nothing to wait for, and a hidden app's timers may not run. */
export function useDeliverOnLeaving(): void {
  const inFront = use(ScreenInFrontContext);
  useEffect(() => {
    if (!inFront) return;
    const unsubscribe = focusManager.subscribe((focused) => !focused && sendWaitingDeliveries());
    return () => {
      unsubscribe();
      sendWaitingDeliveries();
    };
  }, [inFront]);
}
