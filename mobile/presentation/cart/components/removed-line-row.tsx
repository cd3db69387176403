import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dishTitle } from '@/core/receipt/line-words';
import { UndoRow } from '@/presentation/shared/components/undo-row';
import { putBack } from '../lib/cart-actions';
import type { RemovedLine } from '../store/useCartUndo';

/** Stands where the line stood. */
export function RemovedLineRow({ removed }: { removed: RemovedLine }): ReactElement {
  const { t } = useTranslation('cart');
  const name = dishTitle(removed.item.name, removed.item.portion);
  return <UndoRow message={t('removed', { name })} onUndo={() => putBack(removed)} />;
}
