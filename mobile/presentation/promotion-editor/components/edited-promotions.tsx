import {
  limits,
  promotionPhase,
  SECOND,
  type EditedPromotion,
  type PromotionPhase,
} from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import type { Paging } from '@/presentation/theme/components/more-to-come';
import { Notice } from '@/presentation/theme/components/notice';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useShownPhase } from '../store/useShownPhase';
import { EditedPromotionCard } from './edited-promotion-card';

const phases: PromotionPhase[] = ['live', 'upcoming', 'ended'];

interface EditedPromotionsProps {
  promotions: readonly EditedPromotion[];
  /** Of the ended ones. */
  paging: Paging;
  onRefresh: () => Promise<unknown>;
}

/** A promotion moves from tab to tab by the clock. */
export function EditedPromotions({
  promotions,
  paging,
  onRefresh,
}: EditedPromotionsProps): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const now = useNow(10 * SECOND);
  const shown = useShownPhase(({ phase }) => phase);
  const inPhase = (phase: PromotionPhase): EditedPromotion[] =>
    promotions.filter((promotion) => promotionPhase(promotion, now) === phase);
  const limit = limits.promotionsPerVenue;
  const isFull = promotions.length - inPhase('ended').length >= limit;

  return (
    <>
      <View style={tw`px-4 pb-3`}>
        <SegmentedTabs
          label={t('phases')}
          options={phases.map((value) => ({
            value,
            label: t(`phase.${value}`),
            count: value === 'ended' && paging.hasNextPage ? undefined : inPhase(value).length,
          }))}
          value={shown}
          onChange={(phase) => useShownPhase.setState({ phase })}
        />
      </View>
      <List
        key={shown}
        data={inPhase(shown)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EditedPromotionCard promotion={item} ended={shown === 'ended'} />
        )}
        paging={shown === 'ended' ? paging : undefined}
        onRefresh={onRefresh}
        ListHeaderComponent={
          isFull ? <Notice tone="warning" message={t('full', { limit })} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title={t(`empty.${shown}`)}
            message={shown === 'ended' ? undefined : t('emptyHint')}
          />
        }
      />
    </>
  );
}
