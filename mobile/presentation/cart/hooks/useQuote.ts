import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Cart, Quote } from '@yuzhny-stol/contract';
import { toCartLine } from '@/core/cart/cart-items';
import { fetchQuote } from '@/core/cart/services/quote.service';
import { queryKeys } from '@/core/query/query-keys';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { useCart } from '../store/useCart';

/** While a changed cart is being priced, `data` is its venue's last quote and `isPlaceholderData` is set. */
export function useQuote(cart: Cart | null): UseQueryResult<Quote> {
  return useQuery({
    queryKey: cart ? queryKeys.quotes.of(cart) : queryKeys.quotes.all,
    queryFn: cart ? ({ signal }) => fetchQuote(cart, signal) : skipToken,
    refetchInterval: untilRefreshAt,
    placeholderData: (last, query) =>
      cart && (query?.queryKey[1] as Cart | undefined)?.venueId === cart.venueId ? last : undefined,
  });
}

export function useCartQuote(scheduledAt?: string): UseQueryResult<Quote> {
  const { venue, items, declineGift } = useCart();
  return useQuote(
    venue && { venueId: venue.id, lines: items.map(toCartLine), declineGift, scheduledAt },
  );
}
