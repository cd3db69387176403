import type { Quote, VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCartItem } from '@/core/cart/cart-items';
import { haptics } from '@/helpers/haptics';
import { addToCart } from '../lib/cart-actions';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { AppText } from '@/presentation/theme/components/app-text';
import { Meter } from '@/presentation/theme/components/meter';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '@/presentation/promotions/hooks/useOfferText';

interface OfferHintProps {
  quote: Quote;
  venue: VenuePage;
}

/** The nearest better offer, with dishes that close the gap to it. */
export function OfferHint({ quote, venue }: OfferHintProps): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  const online = useOnline();
  const { hint, subtotal, total } = quote;
  const promotion = venue.promotions.find(({ id }) => id === hint?.promotionId);
  if (!hint || !promotion) return null;

  const menu = venue.categories.flatMap(({ dishes }) => dishes);
  return (
    <View style={tw.style('gap-2', quote.promotion !== null && 'border-t border-line pt-3')}>
      <View>
        <AppText variant="detail" weight="semibold">
          {t('cart.hint', {
            missing: format.roubles(hint.missing),
            saving: format.roubles(hint.saving),
          })}
        </AppText>
        <AppText variant="small">{text.summary(promotion)}</AppText>
      </View>
      <Meter
        label={t('venue.progress', { title: promotion.title })}
        value={subtotal}
        max={subtotal + hint.missing}
      />
      {hint.total < total && (
        <AppText variant="detail" tone="success">
          {t('cart.hintLowers', { total: format.roubles(hint.total), now: format.roubles(total) })}
        </AppText>
      )}
      {hint.additions.map(({ dishId, qty, total: totalWithDish }) => {
        const dish = menu.find(({ id }) => id === dishId);
        if (!dish) return null;
        const portions = qty > 1 ? `${qty} × ` : '';
        return (
          <View key={dishId} style={tw`flex-row items-center gap-3`}>
            <ServerPicture path={dish.photoUrl} size={40} />
            <View style={tw`flex-1`}>
              <AppText variant="detail" numberOfLines={2}>
                {dish.name}
              </AppText>
              <AppText variant="small" tone={totalWithDish < total ? 'success' : 'muted'}>
                {t('cart.addition', {
                  price: portions + format.roubles(dish.price),
                  total: format.roubles(totalWithDish),
                })}
              </AppText>
            </View>
            <RoundButton
              icon="add"
              label={t('cart.add', { name: portions + dish.name })}
              disabled={!online}
              onPress={() => {
                haptics.tick();
                void addToCart(venue, toCartItem(dish, qty));
              }}
            />
          </View>
        );
      })}
    </View>
  );
}
