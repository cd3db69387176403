import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCartItem } from '@/core/cart/cart-items';
import type { CardFacts } from '@/core/venue/card-facts';
import { haptics } from '@/helpers/haptics';
import { useCartQuantity } from '@/presentation/cart/hooks/useCartQuantity';
import { useSparePoints } from '@/presentation/cart/hooks/useSparePoints';
import { addToCart, setCartQuantity } from '@/presentation/cart/lib/cart-actions';
import type { CartVenue } from '@/presentation/cart/store/useCart';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Stepper } from '@/presentation/theme/components/stepper';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface CartControlProps {
  venue: CartVenue;
  facts: CardFacts;
  forPoints: boolean;
  /** An icon alone, which leaves a text row its width. */
  compact: boolean;
  disabled: boolean;
  onChoose: () => void;
}

/** Add, and in its place the quantity. A dish with something to choose opens its sheet instead. */
export function CartControl({
  venue,
  facts: { dish, plain, soldOut, points },
  forPoints,
  compact,
  disabled,
  onChoose,
}: CartControlProps): ReactElement | null {
  const { t } = useTranslation(['venue', 'common']);
  const format = useFormat();
  const line = { dishId: dish.id, paidWithPoints: forPoints };
  const qty = useCartQuantity(line);
  const spare = useSparePoints(venue.id);
  const pointsShort = forPoints ? (points?.amount ?? 0) - spare : 0;
  const name = forPoints ? t('lineForPoints', { name: dish.name }) : dish.name;

  if (plain && qty > 0) {
    return (
      <Stepper
        name={name}
        value={qty}
        max={soldOut || pointsShort > 0 ? qty : undefined}
        disabled={disabled}
        onChange={(value) => setCartQuantity(line, value)}
      />
    );
  }
  if (soldOut) return null;
  if (pointsShort > 0) {
    return (
      <AppText variant="small" style={tw`max-w-28 text-right`}>
        {t('pointsShort', { points: format.points(pointsShort) })}
      </AppText>
    );
  }

  function add(): void {
    haptics.tick();
    void addToCart(venue, toCartItem(dish, 1, forPoints));
  }

  const spoken = t(plain ? 'add' : 'chooseFor', { name });
  const press = { disabled, onPress: plain ? add : onChoose };
  return compact ? (
    <RoundButton icon={plain ? 'add' : 'chevron-forward'} label={spoken} {...press} />
  ) : (
    <Button
      label={t(plain ? 'common:add' : 'choose')}
      aria-label={spoken}
      variant="secondary"
      size="small"
      {...press}
    />
  );
}
