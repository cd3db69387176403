import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import type { Incoming } from '@/core/incoming/services/incoming.service';
import { isUnanswered } from '@/core/incoming/triage';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { showToast } from '@/presentation/theme/components/toast';
import { wordWithdrawal } from '../lib/withdrawal-text';

function added<Item extends { id: string }>(before: Item[], after: Item[]): Item[] {
  const known = new Set(before.map(({ id }) => id));
  return after.filter(({ id }) => !known.has(id));
}

/** Toasts a withdrawal or a new order, on the screens that do not list them. */
export function useIncomingNews(incoming: Incoming | undefined): void {
  const { t } = useTranslation('incoming');
  const elsewhere = usePathname() !== routes.work;
  const previous = useRef(incoming);

  useEffect(() => {
    const before = previous.current;
    previous.current = incoming;
    if (!before || !incoming) return;

    const withdrawn = added(before.withdrawn, incoming.withdrawn);
    // Unanswered orders may have paused their venue.
    if (withdrawn.length > 0)
      void queryClient.invalidateQueries({ queryKey: queryKeys.venues.operated });
    if (!elsewhere) return;

    for (const order of withdrawn) {
      showToast(wordWithdrawal(order, t), { tone: 'warning', detail: order.venueName });
    }
    const newest = added(before.items, incoming.items).filter(isUnanswered).at(-1);
    if (newest) {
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
