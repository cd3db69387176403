import { isStandIn, type Dinner } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import type { Course } from '@/core/compare/dinner';
import { i18n } from '@/core/i18n/i18n';
import { dishTitle } from '@/core/receipt/line-words';
import { haptics } from '@/helpers/haptics';
import { clearCart, replaceCartWithQuote } from '@/presentation/cart/lib/cart-actions';
import { useCart } from '@/presentation/cart/store/useCart';
import { useCartUndo } from '@/presentation/cart/store/useCartUndo';
import { confirm } from '@/presentation/theme/components/confirm-dialog';

/** Asks before a dish is left out, or another is put in its place. */
async function agreesToChanges({ matches }: Dinner, courses: readonly Course[]): Promise<boolean> {
  const changes = courses.flatMap(({ title: course }, place) => {
    const match = matches[place];
    if (!match) return i18n.t('compare:order.without', { course });
    const dish = dishTitle(match.name, match.portion);
    return isStandIn(match) ? i18n.t('compare:order.insteadOf', { course, dish }) : [];
  });
  if (changes.length === 0) return true;
  return confirm({
    title: i18n.t('compare:order.differs'),
    message: changes.join('\n'),
    confirmLabel: i18n.t('compare:order.anyway'),
  });
}

/** The declined gift and the time go along, so that the cart's total is the one that was shown. */
function fillCart(dinner: Dinner, scheduledAt: string | null): Promise<boolean> {
  return replaceCartWithQuote(dinner.venue, dinner.quote, {
    declineGift: dinner.declinedGift !== null,
    scheduledAt: scheduledAt ?? dinner.firstSlot,
  });
}

export async function orderFromTable(dinner: Dinner, courses: readonly Course[]): Promise<void> {
  if (!(await agreesToChanges(dinner, courses)) || !(await fillCart(dinner, null))) return;
  haptics.success();
  router.navigate(routes.cart);
}

/** Replacing the cart is what was asked for here, so there is no question, but a way back. */
export async function moveCartTo(dinner: Dinner, courses: readonly Course[]): Promise<void> {
  if (!(await agreesToChanges(dinner, courses))) return;
  const cartBefore = useCart.getState();
  clearCart();
  await fillCart(dinner, cartBefore.scheduledAt);
  useCartUndo.setState({ moved: { cartBefore, venueName: dinner.venue.name } });
  haptics.success();
  router.dismissTo(routes.cart);
}
