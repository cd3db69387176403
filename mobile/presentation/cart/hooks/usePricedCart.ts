import { useQueryClient } from '@tanstack/react-query';
import type { Quote } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { afterSeeing, cartChanges, lastSeenQuote } from '@/core/cart/cart-changes';
import { queryKeys } from '@/core/query/query-keys';
import type { Change } from '@/core/receipt/changes';
import { useCart, type CartState } from '../store/useCart';
import { useSubmission } from '../store/useSubmission';
import { useCartQuote } from './useQuote';

export interface PricedCart {
  /** The server's answer for this very cart. Only this may be confirmed. */
  current: Quote | undefined;
  /** `current`, or else earlier figures to show dimmed until it comes. */
  shown: Quote | undefined;
  changes: Change[];
  /** The total before the changes, unless the customer has edited the cart since. */
  totalWas: number | undefined;
  /** Why there is no `current`, when asking has failed. */
  error: Error | null;
  reprice: () => Promise<unknown>;
  /** Records that the customer has been shown `changes`. */
  acknowledge: () => void;
}

/** Differs whenever there is something new to tell. */
export function gistOfChanges({ current, changes }: PricedCart): string {
  return `${current?.quoteHash} ${JSON.stringify(changes)}`;
}

/** An order whose reply was lost may be what took the points, so they are not called missing. */
function withoutPointsBlocker(quote: Quote): Quote {
  return { ...quote, blockers: quote.blockers.filter(({ code }) => code !== 'not_enough_points') };
}

export function usePricedCart(cart: CartState): PricedCart {
  const client = useQueryClient();
  const { data: quote, isPlaceholderData, error, isFetching, refetch } = useCartQuote(cart);
  const mayHaveSpent = useSubmission(({ unanswered }) =>
    unanswered?.request.lines.some(({ paidWithPoints }) => paidWithPoints),
  );
  const data = quote && mayHaveSpent ? withoutPointsBlocker(quote) : quote;
  const current = isPlaceholderData ? undefined : data;
  const lastSeen = lastSeenQuote(cart);
  const shown = data ?? (isFetching ? cart.seen?.quote : lastSeen);
  const changes = current ? cartChanges(cart, current) : [];

  function acknowledge(): void {
    // A cart edited since this render is no longer the one that `current` priced.
    if (!current || useCart.getState() !== cart) return;
    useCart.setState(afterSeeing(cart, current));
  }

  // A quote that brings no news becomes the one against which the next is held.
  const needsNoTelling = changes.length === 0 && lastSeen?.quoteHash !== current?.quoteHash;
  useEffect(() => {
    if (needsNoTelling) acknowledge();
  });

  // The menu and the balance would otherwise show the old figures until their own next poll.
  const isSurprising =
    changes.length > 0 || current?.blockers.some(({ code }) => code === 'not_enough_points');
  const surprise = isSurprising ? current?.quoteHash : undefined;
  useEffect(() => {
    if (!surprise) return;
    for (const queryKey of [queryKeys.venues.all, queryKeys.me]) {
      void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }, [surprise, client]);

  return {
    current,
    shown,
    changes,
    totalWas: lastSeen?.total,
    error: current || isFetching ? null : error,
    reprice: () => refetch(),
    acknowledge,
  };
}
