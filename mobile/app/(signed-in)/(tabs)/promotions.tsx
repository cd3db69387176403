import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { OfferList } from '@/presentation/promotions/components/offer-list';
import { OfferTray } from '@/presentation/promotions/components/offer-tray';
import { OfferTypeChips } from '@/presentation/promotions/components/offer-type-chips';
import { useBrowsedFeed } from '@/presentation/promotions/hooks/useBrowsedFeed';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsRoute(): ReactElement {
  const { t } = useTranslation('promotions');
  const feed = useBrowsedFeed();

  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={feed.total > 0 && <OfferTypeChips feed={feed} />}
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
