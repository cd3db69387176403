import { spellPhone, type IncomingOrder } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';
import { createFormat } from '@/core/i18n/format';
import { i18n } from '@/core/i18n/i18n';
import { wordAddress } from '@/core/orders/address-line';
import { shareText } from '@/helpers/adapters/share-text';
import { showToast } from '@/presentation/theme/components/toast';

const ns = 'incoming';

/** "Collect in cash: 1,250 ₽, with change from 2,000 ₽" */
export function wordPayment(t: TFunction, { total, payMethod, changeFrom }: IncomingOrder): string {
  if (total === 0 || !payMethod) return t('nothingToCollect', { ns });
  const { roubles } = createFormat(t);
  const sum = roubles(total);
  return changeFrom && changeFrom > total
    ? t('collect.withChange', { ns, sum, note: roubles(changeFrom) })
    : t(`collect.${payMethod}`, { ns, sum });
}

export async function shareWithCourier(order: IncomingOrder): Promise<void> {
  const t = i18n.getFixedT(null, 'common');
  const { number, address, customer } = order;
  const note = [
    t('number', { ns: 'orders', number }),
    address && wordAddress(t, address),
    address?.comment,
    customer && `${customer.name}, ${spellPhone(customer.phone)}`,
    wordPayment(t, order),
  ];
  try {
    if ((await shareText(note.filter(Boolean).join('\n'))) === 'copied')
      showToast(t('courier.copied', { ns, number }), { tone: 'success' });
  } catch {
    showToast(t('courier.failed', { ns }), { tone: 'danger' });
  }
}
