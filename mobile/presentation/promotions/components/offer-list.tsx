import type { FeedPromotion, PromotionType } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rivalFinder } from '@/core/promotions/feed-offers';
import { sortOffers, type OfferSort } from '@/core/promotions/offer-order';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { useArrangedList } from '@/presentation/theme/hooks/useArrangedList';
import type { PromotionFeed } from '../hooks/usePromotionFeed';
import { openOffer } from '../lib/offer-actions';
import { OfferAmount } from './offer-amount';
import { OfferCard } from './offer-card';
import { OfferTick } from './offer-tick';

interface OfferListProps {
  feed: PromotionFeed;
  offers: readonly FeedPromotion[];
  type: PromotionType | null;
  sort: OfferSort;
  onShowAll: () => void;
}

export function OfferList({ feed, offers, type, sort, onShowAll }: OfferListProps): ReactElement {
  const { t } = useTranslation('promotions');
  const toCatalogue = useWayToCatalogue();
  const rivalOf = rivalFinder(offers);
  const shown = sortOffers(type ? offers.filter((offer) => offer.type === type) : offers, sort);
  const updating = feed.worth === 'updating';
  const list = useArrangedList(shown, `${type} ${sort}`);

  return (
    <List
      {...list}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <OfferCard
          promotion={item}
          rival={rivalOf(item)}
          updating={updating}
          onPress={() => openOffer(item)}
          corner={<OfferTick promotion={item} />}
        />
      )}
      onRefresh={feed.refetch}
      ListHeaderComponent={offers.length > 0 ? <OfferAmount feed={feed} /> : null}
      ListEmptyComponent={
        offers.length > 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('feed.noneOfType')}
            action={{ label: t('feed.showAll'), onPress: onShowAll }}
          />
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title={t('feed.empty')}
            message={t('feed.emptyHint')}
            action={toCatalogue}
          />
        )
      }
    />
  );
}
