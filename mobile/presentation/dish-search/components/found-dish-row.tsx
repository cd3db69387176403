import type { FoundDish } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { routes } from '@/constants/routes';
import { toCartItem } from '@/core/cart/cart-items';
import { haptics } from '@/helpers/haptics';
import { useDishesInCart } from '@/presentation/cart/hooks/useCartQuantity';
import { addToCart } from '@/presentation/cart/lib/cart-actions';
import { useMeasureText } from '@/presentation/compare/hooks/useMeasureText';
import { AppText } from '@/presentation/theme/components/app-text';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Tag } from '@/presentation/theme/components/tag';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { OpeningTag } from '@/presentation/venue-facts/components/opening-tag';

interface FoundDishRowProps {
  dish: FoundDish;
  /** The card's title. A venue's own name for the dish is shown where it differs. */
  title: string;
  cheapest: boolean;
  /** A dearer portion that gives the most for the money. */
  bestValue: boolean;
}

/** One venue's price for a dish, with what else an order there costs. */
export function FoundDishRow({
  dish,
  title,
  cheapest,
  bestValue,
}: FoundDishRowProps): ReactElement {
  const { t } = useTranslation('dishSearch');
  const format = useFormat();
  const measureText = useMeasureText();
  const inCart = useDishesInCart([dish], false);
  const { venue } = dish;
  const price = format.roubles(dish.price);
  const facts = [
    dish.name !== title && dish.name,
    measureText.portion(dish),
    measureText.unitPrice(dish),
  ].filter(Boolean);
  const terms = [
    venue.deliveryFee > 0 ? t('fee', { fee: format.roubles(venue.deliveryFee) }) : t('noFee'),
    venue.minOrder > 0 ? t('minimum', { amount: format.roubles(venue.minOrder) }) : t('noMinimum'),
  ];

  const openDish = (): void => router.push(routes.dish(venue.id, dish.id));
  async function add(): Promise<void> {
    Keyboard.dismiss();
    if (dish.needsChoice) openDish();
    else if (await addToCart(venue, toCartItem(dish))) haptics.tick();
  }

  return (
    <View testID="found-dish" style={tw`flex-row gap-3 border-t border-divider py-3`}>
      <Tap onPress={openDish} style={tw`flex-1 gap-1 rounded-xl`}>
        <AppText weight="medium">{venue.name}</AppText>
        <View>
          {facts.length > 0 && <AppText variant="small">{facts.join(' · ')}</AppText>}
          <AppText variant="small">{terms.join(' · ')}</AppText>
        </View>
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {cheapest && <Tag tone="success" icon="trophy" label={t('cheapest')} />}
          {bestValue && !cheapest && <Tag tone="accent" label={t('bestValue')} />}
          <OpeningTag venue={venue} />
          {inCart > 0 && (
            <Tag tone="accent" icon="basket-outline" label={t('inCart', { qty: inCart })} />
          )}
        </View>
      </Tap>
      <View style={tw`items-end gap-1`}>
        <AppText weight="semibold" tone={cheapest ? 'success' : 'default'}>
          {price}
        </AppText>
        {venue.takesOrders && (
          <RoundButton
            icon="add"
            label={t('add', { dish: dish.name, price, venue: venue.name })}
            variant={cheapest ? 'primary' : 'secondary'}
            onPress={add}
          />
        )}
      </View>
    </View>
  );
}
