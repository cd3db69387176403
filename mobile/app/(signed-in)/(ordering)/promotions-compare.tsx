import { limits } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { OfferAmount } from '@/presentation/promotions/components/offer-amount';
import { OfferTable } from '@/presentation/promotions/components/offer-table';
import {
  OfferTableChoices,
  OfferTableHeads,
} from '@/presentation/promotions/components/offer-table-ends';
import { useTickedOffers } from '@/presentation/promotions/hooks/useTickedOffers';
import { QueryState } from '@/presentation/shared/components/query-state';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Notice } from '@/presentation/theme/components/notice';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsCompareRoute(): ReactElement {
  const { t } = useTranslation('promotions');
  const [oneHasGone, setOneHasGone] = useState(false);
  const feed = useTickedOffers(() => setOneHasGone(true));
  const ticked = feed.data ?? [];
  const hasColumns = ticked.length > 0;

  return (
    <Screen
      title={t('compare.title')}
      back
      onRefresh={hasColumns ? feed.refetch : undefined}
      toolbar={hasColumns && <OfferTableHeads ticked={ticked} />}
      footer={hasColumns && <OfferTableChoices ticked={ticked} />}
    >
      {oneHasGone && <Notice tone="warning" message={t('compare.gone')} />}
      <QueryState query={feed}>
        {() =>
          hasColumns ? (
            <>
              <OfferAmount feed={feed} />
              <OfferTable ticked={ticked} updating={feed.worth === 'updating'} />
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
