import type { UseQueryResult } from '@tanstack/react-query';
import { isOpenAt, SECOND, type Cart, type Quote, type VenuePage } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { toCartLine } from '@/core/cart/cart-items';
import {
  fillBasket,
  isMenuBehind,
  serveCourse,
  type Basket,
  type ServedCourse,
} from '@/core/compare/dinner';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { useQuote } from '@/presentation/cart/hooks/useQuote';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { toPricing, type Pricing } from '../lib/pricing';
import { useComparison } from '../store/useComparison';

interface Dinner {
  courses: ServedCourse[];
  /** One for each venue. */
  baskets: Basket[];
  pricing: Pricing;
}

/** A column's quote. It is renewed more often than the menu, and has that read again when they differ. */
function useBasketQuote(cart: Cart | null, basket: Basket | undefined): UseQueryResult<Quote> {
  const quote = useQuote(cart);
  const behind = basket && quote.data && isMenuBehind(basket, quote.data);
  const staleVenueId = behind ? cart?.venueId : undefined;
  useEffect(() => {
    if (!staleVenueId) return;
    void queryClient.invalidateQueries(
      { queryKey: queryKeys.venues.page(staleVenueId) },
      { cancelRefetch: false },
    );
  }, [staleVenueId, quote.dataUpdatedAt]);
  return quote;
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
    useBasketQuote(carts[0] ?? null, baskets[0]),
    useBasketQuote(carts[1] ?? null, baskets[1]),
    useBasketQuote(carts[2] ?? null, baskets[2]),
  ];

  const bills = venues.map((venue, column) => ({
    venue,
    price: quotes[column]?.data,
    open: isOpenAt(venue, now),
    complete: baskets[column]?.complete ?? false,
  }));
  const asked = quotes.filter((_, column) => carts[column]);
  return { courses, baskets, pricing: toPricing(bills, asked) };
}
