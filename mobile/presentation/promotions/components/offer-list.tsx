import type { FeedPromotion } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { useTopOnChange } from '@/presentation/theme/hooks/useTopOnChange';
import type { BrowsedFeed } from '../hooks/useBrowsedFeed';
import { openOffer, setOfferType } from '../lib/offer-actions';
import { OfferAmount } from './offer-amount';
import { OfferCard } from './offer-card';
import { OfferSortButton } from './offer-sort-button';
import { OfferTick } from './offer-tick';

interface OfferListProps {
  feed: BrowsedFeed;
  offers: readonly FeedPromotion[];
}

export function OfferList({ feed, offers }: OfferListProps): ReactElement {
  const { t } = useTranslation('promotions');
  const toCatalogue = useWayToCatalogue();
  const updating = feed.worth === 'updating';
  const list = useTopOnChange<FeedPromotion>(`${feed.type} ${feed.sort}`);

  return (
    <List
      ref={list}
      data={offers}
      paging={feed.paging}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <OfferCard
          promotion={item}
          updating={updating}
          onPress={() => openOffer(item)}
          corner={<OfferTick promotion={item} />}
        />
      )}
      onRefresh={feed.refetch}
      ListHeaderComponent={
        feed.total > 0 ? (
          <>
            <OfferAmount feed={feed} />
            <OfferSortButton sort={feed.sort} hasSavings={feed.hasSavings} />
          </>
        ) : null
      }
      ListEmptyComponent={
        feed.total > 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('feed.noneOfType')}
            action={{ label: t('feed.showAll'), onPress: () => setOfferType(null) }}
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
