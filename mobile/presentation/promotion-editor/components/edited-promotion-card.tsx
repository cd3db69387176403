import { isGiftSoldOut, type EditedPromotion } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { editPromotion } from '@/core/promotion-editor/services/promotion-editor.service';
import { OfferPicture } from '@/presentation/promotions/components/offer-picture';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import { useConfirmedWrite } from '@/presentation/staff/hooks/useConfirmedWrite';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { Tag } from '@/presentation/theme/components/tag';
import { showToast } from '@/presentation/theme/components/toast';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface EditedPromotionCardProps {
  promotion: EditedPromotion;
  ended: boolean;
}

export function EditedPromotionCard({ promotion, ended }: EditedPromotionCardProps): ReactElement {
  const { t } = useTranslation(['promotionEditor', 'promotions', 'common']);
  const format = useFormat();
  const text = useOfferText();
  const { id, venueId, title, startsAt } = promotion;
  const lastMoment = promotion.active ? promotion.endsAt : promotion.endedAt;
  const neverBegan = lastMoment !== null && lastMoment <= startsAt;
  const start = format.date(startsAt);
  const end = useConfirmedWrite({
    title: t('end.title', { title }),
    message: t('end.message'),
    confirmLabel: t('end.label'),
    // Not in `onDone`: by then this card has left the list.
    write: async () => {
      await editPromotion(id, { active: false });
      showToast(t('end.done'), { tone: 'success', detail: title });
    },
  });

  return (
    <Card role="group" aria-label={title}>
      <View style={tw`flex-row gap-3`}>
        <OfferPicture promotion={promotion} size={48} />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText weight="medium">{title}</AppText>
          <AppText variant="detail">{text.summary(promotion)}</AppText>
          {!neverBegan && (
            <AppText variant="small">
              {lastMoment
                ? t('span', { start, until: format.until(lastMoment) })
                : t('since', { start })}
            </AppText>
          )}
        </View>
      </View>
      {!promotion.active && <Tag label={t(neverBegan ? 'cancelled' : 'stopped')} />}
      {!ended && isGiftSoldOut(promotion) && (
        <Tag
          label={t('promotions:standing.gift_sold_out')}
          tone="warning"
          icon="alert-circle-outline"
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label={t('common:edit')}
          aria-label={t('edit', { title })}
          variant="secondary"
          size="small"
          onPress={() => router.push(routes.operatorPromotion({ venueId, promotionId: id }))}
          style={tw`grow`}
        />
        {!ended && (
          <Button
            label={t('end.label')}
            aria-label={t('end.named', { title })}
            variant="outline"
            size="small"
            destructive
            loading={end.isPending}
            onPress={end.ask}
            style={tw`grow`}
          />
        )}
      </View>
    </Card>
  );
}
