import type { Dish } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import type { CartItem } from '@/core/cart/cart-items';
import type { Course } from '@/core/compare/dinner';
import { haptics } from '@/helpers/haptics';
import { replaceCart, setGiftDeclined } from '@/presentation/cart/lib/cart-actions';
import type { CartVenue } from '@/presentation/cart/store/useCart';
import { useComparison } from '../store/useComparison';

/** The dishes that were on the screen are kept, whatever the menus come to offer later. */
export function addCourse(text: string, dishes: readonly Dish[]): void {
  const picks = Object.fromEntries(dishes.map(({ venueId, id }) => [venueId, id]));
  const [title = text] = dishes.map(({ name }) => name).sort((a, b) => a.length - b.length);
  haptics.tick();
  useComparison.setState(({ dinner }) => {
    const id = Math.max(0, ...dinner.map((course) => course.id)) + 1;
    return { dinner: [...dinner, { id, text, title, qty: 1, picks }] };
  });
}

/** A quantity of 0 removes the course. */
export function editCourse(id: number, change: Partial<Pick<Course, 'qty' | 'picks'>>): void {
  useComparison.setState(({ dinner }) => ({
    dinner: dinner
      .map((course) =>
        course.id === id
          ? { ...course, ...change, picks: { ...course.picks, ...change.picks } }
          : course,
      )
      .filter(({ qty }) => qty > 0),
  }));
}

export function declineGiftAt(venueId: string, declined: boolean): void {
  useComparison.setState(({ giftDeclined }) => ({
    giftDeclined: { ...giftDeclined, [venueId]: declined },
  }));
}

/** The choice about the gift goes along, so that the cart's total is the column's. */
export async function orderDinner(venue: CartVenue, items: CartItem[]): Promise<void> {
  if (!(await replaceCart(venue, items))) return;
  setGiftDeclined(useComparison.getState().giftDeclined[venue.id] ?? false);
  haptics.success();
  router.navigate(routes.cart);
}
