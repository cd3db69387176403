import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCart } from '@/presentation/cart/components/empty-cart';
import { FilledCart } from '@/presentation/cart/components/filled-cart';
import { useCart } from '@/presentation/cart/store/useCart';
import { forgetCartUndo } from '@/presentation/cart/store/useCartUndo';
import { LostReplyNotice } from '@/presentation/checkout/components/lost-reply-notice';

export default function CartRoute(): ReactElement {
  const { t } = useTranslation('cart');
  const venue = useCart((cart) => cart.venue);
  useFocusEffect(useCallback(() => forgetCartUndo, []));
  const notice = <LostReplyNotice />;
  if (!venue) return <EmptyCart title={t('title')} notice={notice} />;
  return <FilledCart venue={venue} notice={notice} />;
}
