import type { UseQueryResult } from '@tanstack/react-query';
import type { Estimate } from '@yuzhny-stol/contract';
import type { Bid } from '@/core/compare/cheapest';
import type { VenueColumn } from '@/core/compare/venue-columns';

export interface Bill extends Bid {
  venue: VenueColumn;
  /** The server's figures: an estimate for an amount, or the quote of a basket. */
  price: Estimate | undefined;
}

/** The bills of all columns, which are shown together or not at all. */
export interface Pricing {
  bills: Bill[] | undefined;
  /** The bills are still those of the amount or the dinner before the last change. */
  updating: boolean;
  error: Error | null;
  retry: () => void;
}

type PriceQuery = Pick<UseQueryResult, 'data' | 'error' | 'isPlaceholderData'> & {
  refetch: () => unknown;
};

export function toPricing(bills: Bill[], queries: readonly PriceQuery[]): Pricing {
  const error = queries.find((query) => query.error)?.error ?? null;
  return {
    bills: !error && queries.every(({ data }) => data !== undefined) ? bills : undefined,
    updating: queries.some((query) => query.isPlaceholderData),
    error,
    retry: () => queries.forEach((query) => query.refetch()),
  };
}

/** Below the venue's minimum the figures describe no order that it would take. */
export function payable({ price }: Bill): Estimate | undefined {
  return price?.blockers.some(({ code }) => code === 'below_min_order') ? undefined : price;
}
