import type { FeedPromotion } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { untickOffers } from '../lib/offer-actions';
import { useOfferShortlist } from '../store/useOfferShortlist';

/** The ticked offers as the feed has them. One that has left it gives up its place among the three. */
export function useTickedOffers(feed: readonly FeedPromotion[] | undefined): FeedPromotion[] {
  const tickedIds = useOfferShortlist((shortlist) => shortlist.tickedIds);
  const goneId = feed && tickedIds.find((id) => !feed.some((offer) => offer.id === id));

  useEffect(() => {
    if (goneId) untickOffers(goneId);
  }, [goneId]);

  return tickedIds.flatMap((id) => feed?.find((offer) => offer.id === id) ?? []);
}
