import { flatNumber, type Address } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';

export function wordAddress(t: TFunction, { street, house, flat }: Address): string {
  // An address may have been stored with the customer's own «кв.», or be an «офис 5».
  const number = flatNumber(flat ?? '');
  const inside = /^\d/.test(number) ? t('delivery.flat', { ns: 'orders', number }) : number;
  return [street, house, inside].filter(Boolean).join(', ');
}
