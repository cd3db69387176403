import { isOpenAt, SECOND, type Cart, type VenuePage } from '@yuzhny-stol/contract';
import { toCartLine } from '@/core/cart/cart-items';
import { fillBasket, serveCourse, type Basket, type ServedCourse } from '@/core/compare/dinner';
import { useQuote } from '@/presentation/cart/hooks/useQuote';
import { useNow } from '@/presentation/shared/hooks/useNow';
import { toPricing, type Pricing } from '../lib/pricing';
import { useComparison } from '../store/useComparison';

interface Dinner {
  courses: ServedCourse[];
  /** One for each venue. */
  baskets: Basket[];
  pricing: Pricing;
}

/** The dinner as each venue would serve it, priced by the quote that its cart would get. */
export function useDinner(venues: readonly VenuePage[]): Dinner {
  const dinner = useComparison((comparison) => comparison.dinner);
  const giftDeclined = useComparison((comparison) => comparison.giftDeclined);
  const now = useNow(10 * SECOND);

  const courses = dinner.map((course) => ({ ...course, servings: serveCourse(venues, course) }));
  const baskets = venues.map((_, column) => fillBasket(courses, column));
  const carts = venues.map(({ id }, column): Cart | null => {
    const lines = baskets[column]?.items.map(toCartLine) ?? [];
    return lines.length > 0 ? { venueId: id, lines, declineGift: giftDeclined[id] ?? false } : null;
  });
  const quotes = [
    useQuote(carts[0] ?? null),
    useQuote(carts[1] ?? null),
    useQuote(carts[2] ?? null),
  ];

  const bills = venues.map((venue, column) => ({
    venue,
    price: quotes[column]?.data,
    open: isOpenAt(venue.hours, now),
    complete: baskets[column]?.complete ?? false,
  }));
  const asked = quotes.filter((_, column) => carts[column]);
  return { courses, baskets, pricing: toPricing(bills, asked) };
}
