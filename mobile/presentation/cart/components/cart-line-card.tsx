import type { Dish, ReceiptLine } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemOfLine, type CartItem } from '@/core/cart/cart-items';
import { dishTitle, listOptions, titleWithOptions } from '@/core/receipt/line-words';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Stepper } from '@/presentation/theme/components/stepper';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCartQuantity } from '../hooks/useCartQuantity';
import { useTextRoom } from '../hooks/useTextRoom';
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
  const held = useCartQuantity(item);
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
  onEdit: () => void;
}

export function CartLineCard({
  item,
  dish,
  line,
  updating,
  notice,
  onEdit,
}: CartLineCardProps): ReactElement {
  const { t } = useTranslation('cart');
  const format = useFormat();
  const online = useOnline();
  const room = useTextRoom();

  const today = line ? itemOfLine(line) : item;
  const title = titleWithOptions(dishTitle(today.name, today.portion), today);
  const spokenName = item.paidWithPoints ? t('line.forPoints', { name: title }) : title;
  const each = item.paidWithPoints
    ? format.points(today.pointsPrice ?? 0)
    : format.roubles(today.price);
  const size = today.portion ?? (dish?.weightG && format.weight(dish.weightG));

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
      <Tap
        accessibilityHint={t('line.change')}
        onPress={onEdit}
        style={tw`mr-9 min-h-11 flex-row gap-3`}
      >
        {dish?.photoUrl && room === 'wide' && <ServerPicture path={dish.photoUrl} size={56} />}
        <View style={tw`flex-1`}>
          <AppText weight="medium">{today.name}</AppText>
          <AppText variant="detail" tone="muted">
            {[size, each].filter(Boolean).join(' · ')}
          </AppText>
          {today.options.length > 0 && <AppText variant="detail">{listOptions(today)}</AppText>}
          {(today.portion !== null || !!dish?.optionGroupIds.length) && (
            <AppText variant="detail" weight="medium" tone="accent">
              {t('line.change')}
            </AppText>
          )}
        </View>
      </Tap>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <LineStepper item={item} name={spokenName} disabled={!online} />
        {line && <LineCharge line={line} updating={updating} />}
      </View>
      {notice || (
        <PaymentSwitch item={item} pointsPrice={(dish ?? item).pointsPrice} disabled={!online} />
      )}
    </Card>
  );
}
