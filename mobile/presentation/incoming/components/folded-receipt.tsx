import type { Order } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnanswered } from '@/core/incoming/triage';
import { ReceiptView } from '@/presentation/receipt/components/receipt-view';
import { Icon } from '@/presentation/theme/components/icon';
import { ListRow } from '@/presentation/theme/components/list-row';

/** Open until the order is accepted, then folded, so that more orders fit on the screen. */
export function FoldedReceipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('receipt');
  const [chosen, setChosen] = useState<boolean>();
  const open = chosen ?? isUnanswered(order);
  return (
    <>
      <ListRow
        icon="receipt-outline"
        label={t('title')}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setChosen(!open)}
      />
      {open && <ReceiptView receipt={order} stage="operator" />}
    </>
  );
}
