import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import type { Tint } from '@/constants/theme';
import { createFormat } from '@/core/i18n/format';
import { i18n } from '@/core/i18n/i18n';
import type { PushMessage } from '@/core/push/push-channel';
import { wordOutcome } from '@/presentation/orders/lib/outcome-text';
import { statusLooks } from '@/presentation/orders/lib/status-looks';
import { showToast } from '@/presentation/theme/components/toast';

export interface Announcement {
  orderId: string;
  title: string;
  body: string;
  tone: Tint;
  /** The order's own screen is open. */
  onScreen: boolean;
}

/** How the device tells its user about an order. */
export interface Notifier {
  announce(announcement: Announcement): Promise<void>;
  /** Asks for the permission to notify, once in the life of an installation. */
  askOnce(): Promise<void>;
  /** Calls back for a tap on a notification, the one that launched the app included. */
  onTap(open: (orderId: string) => void): () => void;
}

function wordDelay({ delayed, dueAt }: PushMessage): string[] {
  if (!delayed || !dueAt) return [];
  const when = createFormat(i18n.getFixedT(null, 'common')).dayAndTime(dueAt);
  return [i18n.t('venueHours:delay.newTime', { when })];
}

export function toAnnouncement(message: PushMessage, pathname: string): Announcement {
  const t = i18n.getFixedT<['orders', 'common']>(null, ['orders', 'common']);
  return {
    orderId: message.id,
    title: message.moved
      ? t(`push.title.${message.status}`, { number: message.number })
      : i18n.t('venueHours:delay.title', { number: message.number }),
    body: [message.venueName, ...wordOutcome(message, t), ...wordDelay(message)].join('\n'),
    tone: message.delayed ? 'warning' : statusLooks[message.status].tone,
    onScreen: pathname.endsWith(message.id),
  };
}

export function openOrder(id: string): void {
  router.navigate(routes.order(id));
}

export function announceInApp({ orderId, title, body, tone, onScreen }: Announcement): void {
  // That screen says the same in its banner, which is just where a toast would lie.
  if (onScreen) return;
  const action = { label: i18n.t('orders:push.open'), onPress: () => openOrder(orderId) };
  showToast(title, { tone, detail: body, action });
}
