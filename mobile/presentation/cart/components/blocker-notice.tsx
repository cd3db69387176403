import { groupsById, groupsOf, readChoice, type Blocker } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import type { CartItem } from '@/core/cart/cart-items';
import { portionsToCover } from '@/core/cart/cart-points';
import { withoutLostOptions } from '@/core/cart/mend-items';
import { blocksLine, type LineBlocker } from '@/core/receipt/line-blockers';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Notice, type Action } from '@/presentation/theme/components/notice';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useBlockerText } from '../hooks/useBlockerText';
import type { CartEditors } from '../hooks/useCartSheets';
import { removeFromCart, replaceLine, switchPayment } from '../lib/cart-actions';
import { useCart } from '../store/useCart';

interface BlockerNoticeProps {
  blocker: Blocker;
  /** All that the quote holds against the line, so that one tap can mend it whole. */
  among: readonly Blocker[];
  editors: CartEditors;
}

/** What stops the order, what to do about it, and a button that does it. */
export function BlockerNotice({ blocker, among, editors }: BlockerNoticeProps): ReactElement {
  const { t } = useTranslation('cart');
  const online = useOnline();
  const { venue, items } = useCart();
  const page = useVenuePage(venue?.id).data;
  const { summary, advice } = useBlockerText()(blocker, among);

  function lacksChoice({ dishId, optionIds }: CartItem): boolean {
    const dish = page?.categories.flatMap(({ dishes }) => dishes).find(({ id }) => id === dishId);
    const groups = page && dish ? groupsOf(dish, groupsById(page.optionGroups)) : [];
    return readChoice(groups, optionIds).unmet.length > 0;
  }

  function mendLine(trouble: LineBlocker, item: CartItem): Action {
    const choose = { label: t('remedy.choose'), onPress: () => editors.editLine(item) };
    const payWithMoney = { label: t('line.payWithMoney'), onPress: () => switchPayment(item) };
    switch (trouble.code) {
      case 'choice_needed':
        return choose;
      case 'paid_option_with_points':
        return payWithMoney;
      case 'option_unavailable': {
        const mended = withoutLostOptions(item, among);
        if (lacksChoice(mended)) return choose;
        return { label: t('remedy.dropOptions'), onPress: () => replaceLine(item, mended) };
      }
      case 'dish_unavailable':
        if (trouble.reason === 'not_for_points') return payWithMoney;
        return { label: t('remedy.remove'), onPress: () => removeFromCart(item) };
    }
  }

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
        return { label: t('remedy.pickSlot'), onPress: editors.pickSlot };
      case 'not_enough_points': {
        const cover = portionsToCover(items, blocker.missing);
        return (
          cover && {
            label: t('remedy.payFor', { name: cover.item.name, qty: cover.qty }),
            onPress: () => switchPayment(cover.item, cover.qty),
          }
        );
      }
      default: {
        const item = items.find((line) => blocksLine(blocker, line));
        return item && mendLine(blocker, item);
      }
    }
  }

  const action = (online && findRemedy()) || undefined;
  return <Notice tone="warning" title={summary} message={advice} action={action} />;
}
