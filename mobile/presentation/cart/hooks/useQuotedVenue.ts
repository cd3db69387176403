import type { Quote, VenuePage } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { useCart } from '../store/useCart';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';

/** The cart's venue, which has the words and pictures for the ids in a quote. */
export function useQuotedVenue({ offers }: Quote): VenuePage | undefined {
  const { data: venue, refetch } = useVenuePage(useCart((cart) => cart.venue?.id));
  const unknownId = venue
    ? offers.find(({ promotionId }) => !venue.promotions.some(({ id }) => id === promotionId))
        ?.promotionId
    : undefined;

  // An operator may have added an offer since the venue was read.
  useEffect(() => {
    if (unknownId) void refetch({ cancelRefetch: false });
  }, [unknownId, refetch]);

  return venue;
}
