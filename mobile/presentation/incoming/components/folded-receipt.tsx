import type { Order } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptView } from '@/presentation/receipt/components/receipt-view';
import { Icon } from '@/presentation/theme/components/icon';
import { ListRow } from '@/presentation/theme/components/list-row';

export function FoldedReceipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('receipt');
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="receipt-outline"
        label={t('title')}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && <ReceiptView receipt={order} stage="operator" />}
    </>
  );
}
