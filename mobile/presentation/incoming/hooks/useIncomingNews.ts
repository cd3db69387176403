import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import type { Incoming } from '@/core/incoming/services/incoming.service';
import { isUnanswered } from '@/core/incoming/triage';
import { showToast } from '@/presentation/theme/components/toast';
import { wordWithdrawal } from '../lib/withdrawal-text';

function added<Item extends { id: string }>(before: Item[], after: Item[]): Item[] {
  const known = new Set(before.map(({ id }) => id));
  return after.filter(({ id }) => !known.has(id));
}

/** Toasts a withdrawal on every screen, and a new order on those that do not list it. */
export function useIncomingNews(incoming: Incoming | undefined): void {
  const { t } = useTranslation('incoming');
  const elsewhere = usePathname() !== routes.work;
  const previous = useRef(incoming);

  useEffect(() => {
    const before = previous.current;
    previous.current = incoming;
    if (!before || !incoming) return;

    for (const order of added(before.withdrawn, incoming.withdrawn)) {
      showToast(wordWithdrawal(order, t), { tone: 'warning', detail: order.venueName });
    }
    const newest = added(before.items, incoming.items).filter(isUnanswered).at(-1);
    if (newest && elsewhere) {
      showToast(t('arrived', { number: newest.number }), {
        detail: newest.venue.name,
        action: { label: t('open'), onPress: openWork },
      });
    }
  }, [incoming, elsewhere, t]);
}

function openWork(): void {
  if (router.canDismiss()) router.dismissTo(routes.work);
  else router.navigate(routes.work);
}
