import { useEffect, useEffectEvent } from 'react';
import { untickOffers } from '../lib/offer-actions';
import { useOfferShortlist } from '../store/useOfferShortlist';
import { usePromotionFeed, type PromotionFeed } from './usePromotionFeed';

/** The ticked offers. One that has left the feed gives up its place among the three. */
export function useTickedOffers(onGone?: () => void): PromotionFeed {
  const ids = useOfferShortlist(({ tickedIds }) => tickedIds);
  // With no amount, each offer is valued at its own threshold.
  const amount = useOfferShortlist((shortlist) => shortlist.amount ?? 0);
  const feed = usePromotionFeed({ ids, amount });
  const goneId = feed.isAnswer && ids.find((id) => !feed.data?.some((offer) => offer.id === id));

  const drop = useEffectEvent((id: string) => {
    untickOffers(id);
    onGone?.();
  });
  useEffect(() => {
    if (goneId) drop(goneId);
  }, [goneId]);

  return feed;
}
