import type { Order } from '@yuzhny-stol/contract';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { routes } from '@/constants/routes';
import { i18n } from '@/core/i18n/i18n';
import { haptics } from '@/helpers/haptics';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';
import { settleOrder } from '../lib/settle-order';
import { useSubmission } from '@/presentation/cart/store/useSubmission';
import { useOrderSearch } from './useOrderSearch';

function offerToOpen(order: Order, edited: boolean): Promise<boolean> {
  return confirm({
    title: i18n.t('checkout:arrived.title', { number: order.number }),
    message: i18n.t(edited ? 'checkout:arrived.edited' : 'checkout:arrived.plain', {
      venue: order.venue.name,
    }),
    confirmLabel: i18n.t('checkout:arrived.open'),
    cancelLabel: i18n.t('close'),
  });
}

/** Finishes checkout once its order is known, by a reply or by a search, on whatever screen. */
export function useOrderArrival(): void {
  const { order, finding } = useOrderSearch();
  const pathname = usePathname();
  const ordering = pathname === routes.cart || pathname === routes.checkout;

  // Cart and Checkout say it in a notice that stays.
  const tellNeverArrived = useEffectEvent(() => {
    if (!ordering) showToast(i18n.t('checkout:lost.never.title'), { tone: 'warning' });
  });

  const finish = useEffectEvent(async (placed: Order) => {
    if (useSubmission.getState().key === null) return;
    const { edited } = settleOrder(placed);
    haptics.success();
    if ((edited || !ordering) && !(await offerToOpen(placed, edited))) return;

    // The order takes the place of Cart and Checkout, so that Back leads to neither.
    if (pathname === routes.checkout) router.dismissTo(routes.cart);
    if (ordering) router.replace(routes.order(placed.id));
    else router.push(routes.order(placed.id));
  });

  useEffect(() => {
    if (order) void finish(order);
  }, [order]);

  useEffect(() => {
    if (finding !== 'never_arrived') return;
    useSubmission.setState({ unanswered: null, neverArrived: true });
    tellNeverArrived();
  }, [finding]);
}
