import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { renewAfterMove } from '@/core/orders/order-cache';
import { deviceToken } from '@/core/push/device-token';
import { createPollingChannel } from '@/core/push/polling-channel';
import type { PushChannel, PushMessage } from '@/core/push/push-channel';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { openOrder, toAnnouncement } from '../lib/announcement';
import { notifier } from '../lib/notifier';

/** The one line to change when a vendor is plugged in. */
const channel: PushChannel = createPollingChannel();

/** Announces each move of the user's orders, and renews whatever shows them or the points. */
export function useOrderPushes(): void {
  const online = useOnline();
  const pathname = usePathname();

  useEffect(() => {
    // A failure is made good at the next start, or when the connection comes back.
    if (online && Platform.OS !== 'web') channel.register(deviceToken()).catch(() => undefined);
  }, [online]);

  const receive = useEffectEvent((message: PushMessage) => {
    renewAfterMove();
    void notifier.announce(toAnnouncement(message, pathname));
  });
  useEffect(() => channel.onMessage((message) => receive(message)), []);

  useEffect(() => notifier.onTap(openOrder), []);
}
