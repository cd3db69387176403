import type { Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quotedOffer } from '@/core/promotions/quoted-offer';
import { whyOutranked } from '@/core/promotions/rivalry';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import { useChosenOffer } from '@/presentation/promotions/store/useChosenOffer';
import { OfferPicture } from '@/presentation/promotions/components/offer-picture';

export function AppliedOffer({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  const chosenId = useChosenOffer(({ id }) => id);
  const applied = quotedOffer(quote, quote.promotionId)?.promotion;
  if (!applied) return null;

  const chosen = quotedOffer(quote, chosenId);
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
      {chosen?.standing === 'saves_less' && (
        <AppText variant="detail" tone="muted">
          {t(whyOutranked(chosen) === 'equal' ? 'cart.chosenTied' : 'cart.chosenLost', {
            title: chosen.promotion.title,
          })}
        </AppText>
      )}
    </View>
  );
}
