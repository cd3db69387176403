import type { ReceiptLine } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { ReceiptRow } from './receipt-row';

/** Menu price × quantity on every line, also on those that are not charged. */
export function ReceiptLineRow({ line }: { line: ReceiptLine }): ReactElement {
  const { t } = useTranslation('receipt');
  const format = useFormat();
  const menuPrice = `${format.roubles(line.priceSnapshot)} × ${line.qty}`;
  const row = { label: line.nameSnapshot, value: format.roubles(line.amount) };

  if (line.isGift) {
    return <ReceiptRow {...row} note={`${menuPrice} · ${t('gift')}`} noteTone="success" />;
  }
  if (line.paidWithPoints) {
    const paid = t('forPoints', { points: format.points(line.points) });
    return <ReceiptRow {...row} note={`${menuPrice} · ${paid}`} noteTone="accent" />;
  }
  return <ReceiptRow {...row} note={menuPrice} />;
}
