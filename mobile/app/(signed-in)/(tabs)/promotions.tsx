import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { OfferList } from '@/presentation/promotions/components/offer-list';
import { OfferSortButton } from '@/presentation/promotions/components/offer-sort-button';
import { OfferTray } from '@/presentation/promotions/components/offer-tray';
import { OfferTypeChips } from '@/presentation/promotions/components/offer-type-chips';
import { useBrowsedFeed } from '@/presentation/promotions/hooks/useBrowsedFeed';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsRoute(): ReactElement {
  const { t } = useTranslation('promotions');
  const feed = useBrowsedFeed();
  const hasOffers = feed.total > 0;

  return (
    <Screen
      title={t('title')}
      scroll={false}
      action={hasOffers && <OfferSortButton sort={feed.sort} hasSavings={feed.hasSavings} />}
      toolbar={hasOffers && <OfferTypeChips feed={feed} />}
      floating={
        <>
          <OfferTray />
          <CartPill />
        </>
      }
    >
      <QueryState query={feed} padded skeleton={<Skeleton height={180} count={4} />}>
        {(offers) => <OfferList feed={feed} offers={offers} />}
      </QueryState>
    </Screen>
  );
}
