import { useMutation } from '@tanstack/react-query';
import type { Order } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { planReorder, type Reorder } from '@/core/orders/reorder';
import { replaceCartWithQuote } from '@/presentation/cart/lib/cart-actions';
import { ChangeList } from '@/presentation/receipt/components/change-list';
import { showError } from '@/presentation/shared/lib/errors';
import { Button, type ButtonVariant } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';

interface OrderAgainProps {
  order: Order;
  variant: ButtonVariant;
}

/** Goes straight to the cart when nothing has changed, and otherwise first says what has. */
export function OrderAgain({ order, variant }: OrderAgainProps): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'again' });
  const [reviewing, setReviewing] = useState(false);

  async function proceed({ cart }: Reorder): Promise<void> {
    setReviewing(false);
    if (!cart) router.push(routes.venue(order.venueId));
    else if (await replaceCartWithQuote(order.venue, cart.quote, cart)) router.push(routes.cart);
  }

  const plan = useMutation({
    mutationFn: planReorder,
    onSuccess: (reorder) =>
      reorder.changes.length > 0 ? setReviewing(true) : void proceed(reorder),
    onError: showError,
  });
  const reorder = plan.data;

  return (
    <>
      <Button
        label={t('action')}
        icon="repeat-outline"
        variant={variant}
        loading={plan.isPending}
        onPress={() => plan.mutate(order)}
      />
      {reorder && (
        <Sheet
          open={reviewing}
          onClose={() => setReviewing(false)}
          title={t('changed')}
          footer={
            <Button
              label={t(reorder.cart ? 'toCart' : 'toMenu')}
              size="large"
              style={tw`flex-1`}
              onPress={() => void proceed(reorder)}
            />
          }
        >
          <ChangeList
            changes={reorder.changes}
            total={
              reorder.cart
                ? { was: order.total, now: reorder.cart.quote.total, ofRest: false }
                : undefined
            }
          />
          <Notice message={t(reorder.cart ? 'note' : 'nothingLeft')} />
        </Sheet>
      )}
    </>
  );
}
