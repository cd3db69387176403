import type { Addition, Hint, PromotionListing, Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCartItem } from '@/core/cart/cart-items';
import { hintedTotal } from '@/core/promotions/hinted-total';
import { quotedOffer } from '@/core/promotions/quoted-offer';
import { dishTitle } from '@/core/receipt/line-words';
import { haptics } from '@/helpers/haptics';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Meter } from '@/presentation/theme/components/meter';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { addToCart } from '../lib/cart-actions';

/** The nearest better offer: what it changes from now, and dishes that close the gap to it. */
export function OfferHint({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  const { hint, subtotal, total } = quote;
  const promotion = hint && quotedOffer(quote, hint.promotionId)?.promotion;
  if (!hint || !promotion) return null;

  const displaced = quotedOffer(quote, quote.promotionId)?.promotion;
  const newTotal = hintedTotal(hint, total);
  const gain = format.roubles(hint.gain);
  return (
    <View style={tw.style('gap-2', displaced && 'border-t border-line pt-3')}>
      <View>
        <AppText variant="small">
          {t('cart.hint.add', { missing: format.roubles(hint.missing) })}
        </AppText>
        <AppText weight="medium">{text.benefit(promotion)}</AppText>
      </View>
      <Meter
        label={t('venue.progress', { title: promotion.title })}
        value={subtotal}
        max={subtotal + hint.missing}
      />
      <View>
        <AppText variant="detail" tone="muted">
          {displaced
            ? t('cart.hint.instead', { title: displaced.title, gain })
            : t('standing.applied', { saving: gain })}
        </AppText>
        <AppText variant="detail" weight="medium" tone={newTotal > total ? 'default' : 'success'}>
          {text.totalChange(newTotal, total)}
        </AppText>
      </View>
      {hint.additions.map((addition) => (
        <AdditionRow
          key={addition.dishId}
          addition={addition}
          hint={hint}
          quote={quote}
          venueId={promotion.venueId}
        />
      ))}
    </View>
  );
}

interface AdditionRowProps extends Pick<PromotionListing, 'venueId'> {
  addition: Addition;
  hint: Hint;
  quote: Quote;
}

/** Its words and figures are the quote's. The menu only gives the picture, and the dish to add. */
function AdditionRow({ addition, hint, quote, venueId }: AdditionRowProps): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  const online = useOnline();
  const venue = useVenuePage(venueId).data;
  const { dishId, name, portion, price, qty, total, promotionId } = addition;
  const dish = venue?.categories.flatMap(({ dishes }) => dishes).find(({ id }) => id === dishId);
  if (!venue || !dish) return null;

  const title = dishTitle(name, portion);
  const portions = qty > 1 ? `${qty} × ` : '';
  // A dear dish can carry the cart past the hinted offer, to a better one.
  const other = promotionId !== hint.promotionId && quotedOffer(quote, promotionId)?.promotion;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {dish.photoUrl ? <ServerPicture path={dish.photoUrl} size={40} /> : null}
      <View style={tw`flex-1`}>
        <AppText variant="detail" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="small" tone={total < quote.total ? 'success' : 'muted'}>
          {t('cart.addition', {
            price: portions + format.roubles(price),
            total: format.roubles(total),
          })}
          {other && ` · ${text.benefit(other)}`}
        </AppText>
      </View>
      <RoundButton
        icon="add"
        label={t('cart.add', { name: portions + title })}
        disabled={!online}
        onPress={() => {
          haptics.tick();
          void addToCart(venue, toCartItem({ ...dish, name, portion, price }, qty));
        }}
      />
    </View>
  );
}
