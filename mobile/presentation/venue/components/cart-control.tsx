import type { Dish } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCartItem } from '@/core/cart/cart-items';
import { haptics } from '@/helpers/haptics';
import { useCartQuantity } from '@/presentation/cart/hooks/useCartQuantity';
import { addToCart, setCartQuantity } from '@/presentation/cart/lib/cart-actions';
import type { CartVenue } from '@/presentation/cart/store/useCart';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Stepper } from '@/presentation/theme/components/stepper';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useSparePoints } from '../hooks/useSparePoints';

interface CartControlProps {
  venue: CartVenue;
  dish: Dish;
  forPoints: boolean;
  disabled: boolean;
}

/** Add, and in its place the quantity once the dish is in the cart. */
export function CartControl({
  venue,
  dish,
  forPoints,
  disabled,
}: CartControlProps): ReactElement | null {
  const { t } = useTranslation(['venue', 'common']);
  const format = useFormat();
  const qty = useCartQuantity(dish.id, forPoints);
  const spare = useSparePoints(venue.id);
  const pointsShort = forPoints ? (dish.pointsPrice ?? 0) - spare : 0;
  const name = forPoints ? t('lineForPoints', { name: dish.name }) : dish.name;

  if (qty > 0) {
    return (
      <Stepper
        name={name}
        value={qty}
        max={dish.available && pointsShort <= 0 ? undefined : qty}
        disabled={disabled}
        onChange={(value) => setCartQuantity({ dishId: dish.id, paidWithPoints: forPoints }, value)}
      />
    );
  }
  if (!dish.available) return null;
  if (pointsShort > 0) {
    return (
      <AppText variant="small" style={tw`max-w-28 pr-1 text-right`}>
        {t('pointsShort', { points: format.points(pointsShort) })}
      </AppText>
    );
  }
  return (
    <Button
      label={t('common:add')}
      aria-label={t('add', { name })}
      variant="secondary"
      size="small"
      disabled={disabled}
      onPress={() => {
        haptics.tick();
        void addToCart(venue, toCartItem(dish, 1, forPoints));
      }}
    />
  );
}
