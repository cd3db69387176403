import type { PromotionType } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferSort } from '@/core/promotions/offer-order';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { OfferList } from '@/presentation/promotions/components/offer-list';
import { OfferSortButton } from '@/presentation/promotions/components/offer-sort-button';
import { OfferTray } from '@/presentation/promotions/components/offer-tray';
import { OfferTypeChips } from '@/presentation/promotions/components/offer-type-chips';
import { usePromotionFeed } from '@/presentation/promotions/hooks/usePromotionFeed';
import { useOfferShortlist } from '@/presentation/promotions/store/useOfferShortlist';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsRoute(): ReactElement {
  const { t } = useTranslation('promotions');
  const amount = useOfferShortlist((shortlist) => shortlist.amount);
  const feed = usePromotionFeed(amount);
  const [type, setType] = useState<PromotionType | null>(null);
  const [wantedSort, setSort] = useState<OfferSort>('saving');

  const offers = feed.data ?? [];
  const hasSavings = amount !== null && (feed.worth === 'current' || feed.worth === 'updating');
  const sort = wantedSort === 'saving' && !hasSavings ? 'threshold' : wantedSort;

  return (
    <Screen
      title={t('title')}
      scroll={false}
      action={
        offers.length > 0 && (
          <OfferSortButton sort={sort} hasSavings={hasSavings} onChange={setSort} />
        )
      }
      toolbar={
        offers.length > 0 && <OfferTypeChips offers={offers} value={type} onChange={setType} />
      }
      floating={
        <>
          <OfferTray feed={feed.data} />
          <CartPill />
        </>
      }
    >
      <QueryState query={feed} padded skeleton={<Skeleton height={180} count={4} />}>
        {(all) => (
          <OfferList
            feed={feed}
            offers={all}
            type={type}
            sort={sort}
            onShowAll={() => setType(null)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
