import type { Dish, ReceiptLine } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CartItem } from '@/core/cart/cart-items';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Stepper } from '@/presentation/theme/components/stepper';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCartQuantity } from '../hooks/useCartQuantity';
import { removeFromCart, setCartQuantity } from '../lib/cart-actions';
import { PaymentSwitch } from './payment-switch';

function LineCharge({ line, updating }: { line: ReceiptLine; updating: boolean }): ReactElement {
  const format = useFormat();
  return (
    <View style={tw.style('flex-row items-center gap-1', updating && 'opacity-50')}>
      {line.paidWithPoints ? (
        <>
          <Icon name="sparkles" size={14} tone="accent" />
          <AppText weight="semibold" tone="accent" aria-label={format.points(line.points)}>
            {format.number(line.points)}
          </AppText>
        </>
      ) : (
        <AppText weight="semibold">{format.roubles(line.amount)}</AppText>
      )}
    </View>
  );
}

interface LineStepperProps {
  item: CartItem;
  name: string;
  disabled: boolean;
}

/** Reads the quantity by itself, since the list around it trails the cart. */
function LineStepper({ item, ...stepper }: LineStepperProps): ReactElement {
  const held = useCartQuantity(item.dishId, item.paidWithPoints);
  return (
    <Stepper
      {...stepper}
      value={held || item.qty}
      onChange={(qty) => (qty > 0 ? setCartQuantity(item, qty) : removeFromCart(item))}
    />
  );
}

interface CartLineCardProps {
  item: CartItem;
  /** From the menu, while that has the dish. */
  dish: Dish | undefined;
  /** From the quote, while that prices the line. */
  line: ReceiptLine | undefined;
  updating: boolean;
  /** Why the line cannot be ordered. */
  notice?: ReactNode;
}

export function CartLineCard({
  item,
  dish,
  line,
  updating,
  notice,
}: CartLineCardProps): ReactElement {
  const { t } = useTranslation('cart');
  const format = useFormat();
  const online = useOnline();
  const name = line?.nameSnapshot ?? item.name;
  const spokenName = item.paidWithPoints ? t('line.forPoints', { name }) : name;

  const each = item.paidWithPoints
    ? format.points(line?.pointsPriceSnapshot ?? item.pointsPrice ?? 0)
    : format.roubles(line?.priceSnapshot ?? item.price);
  const facts = [each, dish?.weightG && format.weight(dish.weightG)].filter(Boolean).join(' · ');

  return (
    <Card
      role="group"
      aria-label={spokenName}
      corner={
        <RoundButton
          icon="close"
          variant="text"
          label={t('line.remove', { name: spokenName })}
          disabled={!online}
          onPress={() => removeFromCart(item)}
        />
      }
    >
      <View style={tw`flex-row gap-3`}>
        <ServerPicture path={dish?.photoUrl} size={72} />
        <View style={tw`flex-1 gap-2`}>
          <View style={tw`pr-8`}>
            <AppText weight="medium">{name}</AppText>
            <AppText variant="detail" tone="muted">
              {facts}
            </AppText>
          </View>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <LineStepper item={item} name={spokenName} disabled={!online} />
            {line && <LineCharge line={line} updating={updating} />}
          </View>
        </View>
      </View>
      {notice || (
        <PaymentSwitch item={item} pointsPrice={(dish ?? item).pointsPrice} disabled={!online} />
      )}
    </Card>
  );
}
