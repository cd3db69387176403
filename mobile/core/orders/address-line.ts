import type { Address } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';

export function wordAddress(t: TFunction, { street, house, flat }: Address): string {
  const key = flat ? 'delivery.placeWithFlat' : 'delivery.place';
  return t(key, { ns: 'orders', street, house, flat });
}
