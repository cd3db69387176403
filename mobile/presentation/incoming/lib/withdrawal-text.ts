import type { OrderProgress } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';

export function wordWithdrawal(
  { status, number }: OrderProgress,
  t: TFunction<'incoming'>,
): string {
  return t(status === 'cancelled' ? 'withdrawn.cancelled' : 'withdrawn.expired', { number });
}

const NUMBERS_AT_ONCE = 3;

/** A short line for each cause, since the words stand where orders would. */
export function wordWithdrawals(orders: OrderProgress[], t: TFunction<'incoming'>): string {
  const [first, second] = orders;
  if (first && !second) return wordWithdrawal(first, t);
  return (['cancelled', 'rejected'] as const)
    .flatMap((cause) => {
      const all = orders.filter(({ status }) => status === cause).map(({ number }) => number);
      if (all.length === 0) return [];
      const numbers = all.slice(0, NUMBERS_AT_ONCE).join(', ');
      const others = all.length - NUMBERS_AT_ONCE;
      return t(`withdrawn.several.${cause}`, {
        numbers: others > 0 ? t('withdrawn.more', { numbers, others }) : numbers,
      });
    })
    .join('\n');
}
