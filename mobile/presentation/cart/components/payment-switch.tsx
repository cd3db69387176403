import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartItem } from '@/core/cart/cart-items';
import { pointsLeft } from '@/core/cart/cart-points';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { switchPayment } from '../lib/cart-actions';
import { useCart } from '../store/useCart';

interface PaymentSwitchProps {
  item: CartItem;
  /** Today's, which the menu may have changed or withdrawn since the dish was added. */
  pointsPrice: number | null;
  disabled: boolean;
}

/** Moves a line between money and points: to points, as many portions as the balance covers. */
export function PaymentSwitch({
  item,
  pointsPrice,
  disabled,
}: PaymentSwitchProps): ReactElement | null {
  const { t } = useTranslation('cart');
  const format = useFormat();
  const { pointsBalance } = useMe();
  const left = useCart(({ items }) => pointsLeft(items, pointsBalance));
  const button = { variant: 'outline', size: 'small', disabled } as const;

  if (item.paidWithPoints) {
    return (
      <Button
        {...button}
        icon="wallet-outline"
        label={t('line.payWithMoney')}
        onPress={() => switchPayment(item)}
      />
    );
  }
  if (pointsPrice === null) return null;
  if (item.options.some(({ price }) => price > 0)) {
    return <AppText variant="small">{t('line.paidOptionsNoPoints')}</AppText>;
  }

  const qty = Math.min(item.qty, Math.floor(left / pointsPrice));
  if (qty < 1) {
    return (
      <AppText variant="small">
        {t('line.pointsShort', {
          points: format.points(pointsPrice),
          missing: format.number(pointsPrice - left),
        })}
      </AppText>
    );
  }
  return (
    <Button
      {...button}
      icon="sparkles-outline"
      label={t(qty === item.qty ? 'line.payWithPoints' : 'line.payPartWithPoints', { qty })}
      detail={format.number(qty * pointsPrice)}
      onPress={() => switchPayment({ ...item, pointsPrice }, qty)}
    />
  );
}
