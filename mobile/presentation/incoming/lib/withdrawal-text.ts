import type { OrderProgress } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';

export function wordWithdrawal(
  { status, number }: OrderProgress,
  t: TFunction<'incoming'>,
): string {
  return t(status === 'cancelled' ? 'withdrawn.cancelled' : 'withdrawn.expired', { number });
}
