import { isGiftSoldOut, type PromotionListing } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quotedOffer } from '@/core/promotions/quoted-offer';
import { useCartQuote } from '@/presentation/cart/hooks/useQuote';
import { useTrailingCart } from '@/presentation/cart/hooks/useTrailingCart';
import { AppText } from '@/presentation/theme/components/app-text';
import { Meter } from '@/presentation/theme/components/meter';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';

/** How far the cart is from the chosen offer. Another venue's cart counts as an empty one. */
export function OfferProgress({ promotion }: { promotion: PromotionListing }): ReactElement {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  const quote = useCartQuote(useTrailingCart()).data;
  const offer = quote && quotedOffer(quote, promotion.id);
  const applied = offer?.standing === 'applied';
  const wouldWin = offer?.standing === 'needs_more' && !offer.rival;
  const note =
    quote && wouldWin
      ? text.totalChange(offer.totalWhenReached, quote.total)
      : offer && text.rival(offer);

  function describe(): string {
    if (applied) return t('venue.applied', { saving: format.roubles(offer.saving) });
    if (wouldWin && quote?.promotion) {
      return t('venue.instead', { needs: text.standing(offer), title: quote.promotion.title });
    }
    if (wouldWin) {
      const saving = format.roubles(offer.savingWhenReached);
      return `${text.standing(offer)}, ${t('thenSaves', { saving })}`;
    }
    if (offer) return text.standing(offer);
    if (isGiftSoldOut(promotion)) return t('standing.gift_sold_out');
    if (promotion.threshold === 0) return t('venue.startAny');
    return t('venue.start', { amount: format.roubles(promotion.threshold) });
  }

  return (
    <View style={tw`gap-1.5 px-1`}>
      <Meter
        label={t('venue.progress', { title: promotion.title })}
        value={offer && quote ? quote.subtotal : 0}
        max={Math.max(1, (offer?.promotion ?? promotion).threshold)}
        tone={applied ? 'success' : 'default'}
      />
      <View role="status" aria-live="polite">
        <AppText variant="detail" weight="medium" tone={applied ? 'success' : 'default'}>
          {describe()}
        </AppText>
        {note ? <AppText variant="small">{note}</AppText> : null}
      </View>
    </View>
  );
}
