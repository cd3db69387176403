import type { Blocker } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { portionsToCover } from '@/core/cart/cart-points';
import { findDishBlocker } from '@/core/receipt/changes';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Notice, type Action } from '@/presentation/theme/components/notice';
import { useBlockerText } from '../hooks/useBlockerText';
import { removeFromCart, switchPayment } from '../lib/cart-actions';
import { useCart } from '../store/useCart';

interface BlockerNoticeProps {
  blocker: Blocker;
  onPickSlot: () => void;
}

/** What stops the order, what to do about it, and a button that does it. */
export function BlockerNotice({ blocker, onPickSlot }: BlockerNoticeProps): ReactElement {
  const { t } = useTranslation('cart');
  const online = useOnline();
  const { venue, items } = useCart();
  const { summary, advice } = useBlockerText()(blocker);

  function findRemedy(): Action | null | undefined {
    switch (blocker.code) {
      case 'venue_unavailable':
      case 'own_venue':
        return { label: t('remedy.otherVenue'), onPress: () => router.dismissTo(routes.catalogue) };
      case 'below_min_order':
        return (
          venue && { label: t('addMore'), onPress: () => router.dismissTo(routes.venue(venue.id)) }
        );
      case 'venue_closed':
      case 'slot_unavailable':
        return { label: t('remedy.pickSlot'), onPress: onPickSlot };
      case 'not_enough_points': {
        const cover = portionsToCover(items, blocker.missing);
        return (
          cover && {
            label: t('remedy.payFor', { name: cover.item.name, qty: cover.qty }),
            onPress: () => switchPayment(cover.item, cover.qty),
          }
        );
      }
      case 'dish_unavailable': {
        const item = items.find((line) => findDishBlocker([blocker], line));
        if (!item) return null;
        return blocker.reason === 'not_for_points'
          ? { label: t('line.payWithMoney'), onPress: () => switchPayment(item) }
          : { label: t('remedy.remove'), onPress: () => removeFromCart(item) };
      }
    }
  }

  const action = (online && findRemedy()) || undefined;
  return <Notice tone="warning" title={summary} message={advice} action={action} />;
}
