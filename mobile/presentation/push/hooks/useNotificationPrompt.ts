import { useEffect } from 'react';
import { notifier } from '../lib/notifier';

/** Asks for the permission at the first moment when its use is plain: an order is under way. */
export function useNotificationPrompt(orderIsLive: boolean): void {
  useEffect(() => {
    // Without the permission, moves are announced inside the app.
    if (orderIsLive) notifier.askOnce().catch(() => undefined);
  }, [orderIsLive]);
}
