import { skipToken, type UseQueryResult } from '@tanstack/react-query';
import type { Cart, Quote } from '@yuzhny-stol/contract';
import { toCartLine } from '@/core/cart/cart-items';
import { fetchQuote } from '@/core/cart/services/quote.service';
import { queryKeys } from '@/core/query/query-keys';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import type { CartState } from '../store/useCart';

/** While a changed cart is being priced, `data` is its venue's last quote and `isPlaceholderData` is set. */
export function useQuote(cart: Cart | null): UseQueryResult<Quote> {
  return useLiveQuery({
    queryKey: cart ? queryKeys.quotes.of(cart) : queryKeys.quotes.all,
    queryFn: cart ? ({ signal }) => fetchQuote(cart, signal) : skipToken,
    staleTime: 0,
    // Undoing an edit would otherwise bring back that cart's old quote, at prices since changed.
    gcTime: 0,
    placeholderData: (last, query) =>
      cart && (query?.queryKey[1] as Cart | undefined)?.venueId === cart.venueId ? last : undefined,
  });
}

/** All that the server is told of the cart. */
export function toCart({ venue, items, declineGift, scheduledAt }: CartState): Cart | null {
  return venue && { venueId: venue.id, lines: items.map(toCartLine), declineGift, scheduledAt };
}

/** The pill, Cart and Checkout share this one quote, so their totals cannot differ. */
export function useCartQuote(cart: CartState): UseQueryResult<Quote> {
  return useQuote(toCart(cart));
}
