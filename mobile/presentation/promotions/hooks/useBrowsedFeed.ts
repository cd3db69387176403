import type { OfferSort, PromotionType } from '@yuzhny-stol/contract';
import { useState } from 'react';
import type { Paging } from '@/presentation/theme/components/more-to-come';
import { useOfferShortlist } from '../store/useOfferShortlist';
import { usePromotionFeed, type PromotionFeed } from './usePromotionFeed';

const PAGE = 30;

export interface BrowsedFeed extends PromotionFeed {
  type: PromotionType | null;
  sort: OfferSort;
  /** How many offers the city has. */
  total: number;
  /** False while there are no savings to sort by. */
  hasSavings: boolean;
  paging: Paging;
}

/** The feed as the customer has arranged it. Scrolling asks for a longer start of it, never a part. */
export function useBrowsedFeed(): BrowsedFeed {
  const amount = useOfferShortlist((shortlist) => shortlist.amount ?? undefined);
  const type = useOfferShortlist((shortlist) => shortlist.type);
  const sort = useOfferShortlist((shortlist) => shortlist.sort);
  const arrangement = `${amount} ${type} ${sort}`;
  const [scrolled, setScrolled] = useState({ arrangement, limit: PAGE });
  const limit = scrolled.arrangement === arrangement ? scrolled.limit : PAGE;
  const feed = usePromotionFeed({ amount, type: type ?? undefined, sort, limit });

  const total = Object.values(feed.counts).reduce((sum, count) => sum + count);
  const hasSavings =
    amount !== undefined && (feed.worth === 'current' || feed.worth === 'updating');
  return {
    ...feed,
    type,
    // Without savings, that order is the order of thresholds.
    sort: sort === 'saving' && !hasSavings ? 'threshold' : sort,
    total,
    hasSavings,
    paging: {
      hasNextPage: feed.hasMore && (feed.data?.length ?? 0) < (type ? feed.counts[type] : total),
      isFetchingNextPage: !feed.isAnswer,
      fetchNextPage: () => setScrolled({ arrangement, limit: 2 * limit }),
    },
  };
}
