import { limits } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { OfferAmount } from '@/presentation/promotions/components/offer-amount';
import { OfferTable } from '@/presentation/promotions/components/offer-table';
import {
  OfferTableChoices,
  OfferTableHeads,
} from '@/presentation/promotions/components/offer-table-ends';
import { usePromotionFeed } from '@/presentation/promotions/hooks/usePromotionFeed';
import { useTickedOffers } from '@/presentation/promotions/hooks/useTickedOffers';
import { useOfferShortlist } from '@/presentation/promotions/store/useOfferShortlist';
import { QueryState } from '@/presentation/shared/components/query-state';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsCompareRoute(): ReactElement {
  const { t } = useTranslation('promotions');
  // With no amount, each offer is valued at its own threshold.
  const feed = usePromotionFeed(useOfferShortlist(({ amount }) => amount ?? 0));
  const ticked = useTickedOffers(feed.data);
  const hasColumns = ticked.length > 0;

  return (
    <Screen
      title={t('compare.title')}
      back
      onRefresh={feed.refetch}
      toolbar={hasColumns && <OfferTableHeads ticked={ticked} />}
      footer={hasColumns && <OfferTableChoices ticked={ticked} />}
    >
      <QueryState query={feed}>
        {(all) =>
          hasColumns ? (
            <>
              <OfferAmount feed={feed} />
              <OfferTable ticked={ticked} feed={all} updating={feed.worth === 'updating'} />
            </>
          ) : (
            <EmptyState
              icon="git-compare-outline"
              title={t('compare.empty')}
              message={t('compare.emptyHint', { limit: limits.comparedOffers })}
              action={{
                label: t('compare.toFeed'),
                onPress: () => router.dismissTo(routes.promotions),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
