import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCart } from '@/presentation/cart/components/empty-cart';
import { useCart } from '@/presentation/cart/store/useCart';
import { CheckoutForm } from '@/presentation/checkout/components/checkout-form';

export default function CheckoutRoute(): ReactElement {
  const { t } = useTranslation('checkout');
  const venue = useCart((cart) => cart.venue);
  return venue ? <CheckoutForm venue={venue} /> : <EmptyCart title={t('title')} />;
}
