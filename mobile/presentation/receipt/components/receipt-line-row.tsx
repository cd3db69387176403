import { basePrice, type ReceiptLine } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lineTitle } from '@/core/receipt/line-words';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { ReceiptRow } from './receipt-row';

/** Menu price × quantity on every line, also on those that are not charged, and the price's parts. */
export function ReceiptLineRow({ line }: { line: ReceiptLine }): ReactElement {
  const { t } = useTranslation('receipt');
  const { roubles, points } = useFormat();
  const menuPrice = `${roubles(line.priceSnapshot)} × ${line.qty}`;
  const options = line.options.map(({ name, price }) => `+ ${name} · ${roubles(price)}`);
  const row = {
    label: lineTitle(line),
    value: roubles(line.amount),
    parts:
      options.length > 0 ? [`${t('dishAlone')} · ${roubles(basePrice(line))}`, ...options] : [],
  };

  if (line.isGift) {
    return <ReceiptRow {...row} note={`${menuPrice} · ${t('gift')}`} noteTone="success" />;
  }
  if (line.paidWithPoints) {
    const paid = t('forPoints', { points: points(line.points) });
    return <ReceiptRow {...row} note={`${menuPrice} · ${paid}`} noteTone="accent" />;
  }
  return <ReceiptRow {...row} note={menuPrice} />;
}
