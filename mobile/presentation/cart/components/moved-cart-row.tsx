import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoRow } from '@/presentation/shared/components/undo-row';
import { restoreCart } from '../lib/cart-actions';
import { useCartUndo } from '../store/useCartUndo';

export function MovedCartRow(): ReactElement | null {
  const { t } = useTranslation('cart');
  const { moved } = useCartUndo();
  if (!moved) return null;
  return (
    <UndoRow
      message={t('moved', { venue: moved.venueName })}
      onUndo={() => restoreCart(moved.cartBefore)}
    />
  );
}
