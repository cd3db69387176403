import type { PromotionListing, Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import { useChosenOffer } from '@/presentation/promotions/store/useChosenOffer';
import { OfferPicture } from '@/presentation/promotions/components/offer-picture';

export interface QuotedOffersProps {
  quote: Quote;
  promotions: readonly PromotionListing[];
}

export function AppliedOffer({ quote, promotions }: QuotedOffersProps): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  const chosenId = useChosenOffer(({ id }) => id);
  if (!quote.promotion) return null;

  const gift = promotions.find(({ id }) => id === quote.promotionId)?.gift ?? null;
  const applied = { ...quote.promotion, gift };
  const chosen = promotions.find(({ id }) => id === chosenId);
  const beaten = quote.offers.some(
    ({ promotionId, standing }) => promotionId === chosenId && standing === 'saves_less',
  );

  return (
    <View role="status" aria-live="polite" style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <OfferPicture promotion={applied} size={48} />
        <View style={tw`flex-1`}>
          <AppText variant="small">{t('cart.applied', { title: applied.title })}</AppText>
          <AppText weight="medium">{text.benefit(applied)}</AppText>
          <AppText variant="detail" weight="medium" tone="success">
            {t('standing.applied', { saving: format.roubles(quote.saving) })}
          </AppText>
        </View>
      </View>
      {chosen && beaten && (
        <AppText variant="detail" tone="muted">
          {t('cart.chosenLost', { title: chosen.title })}
        </AppText>
      )}
    </View>
  );
}
