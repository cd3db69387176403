import type { Address } from '@yuzhny-stol/contract';
import { i18n } from '@/core/i18n/i18n';

export function wordAddress({ street, house, flat }: Address): string {
  return i18n.t(flat ? 'checkout:placeWithFlat' : 'checkout:place', { street, house, flat });
}
