import type { OrderPulse } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';

export function wordWithdrawal({ status, number }: OrderPulse, t: TFunction<'incoming'>): string {
  return t(status === 'cancelled' ? 'withdrawn.cancelled' : 'withdrawn.expired', { number });
}
