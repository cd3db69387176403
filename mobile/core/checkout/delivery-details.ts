import { flatNumber, foldForSearch, orderRequestSchema, type Address } from '@yuzhny-stol/contract';
import type { z } from 'zod';

/** What Checkout asks for, besides the time. */
export const deliveryDetailsSchema = orderRequestSchema.pick({ address: true, payMethod: true });
export type DeliveryDetails = z.infer<typeof deliveryDetailsSchema>;

/** Every field as a string, as a form holds them. */
export function toTypedAddress(address?: Address | null): Record<keyof Address, string> {
  return {
    street: address?.street ?? '',
    house: address?.house ?? '',
    flat: flatNumber(address?.flat ?? ''),
    comment: address?.comment ?? '',
  };
}

export function withoutBlanks({ flat, comment, ...place }: Address): Address {
  return { ...place, flat: flat || undefined, comment: comment || undefined };
}

function agreeIn(a: Address, b: Address, fields: (keyof Address)[]): boolean {
  const [first, second] = [toTypedAddress(a), toTypedAddress(b)];
  return fields.every((field) => foldForSearch(first[field]) === foldForSearch(second[field]));
}

export function isSamePlace(a: Address, b: Address): boolean {
  return agreeIn(a, b, ['street', 'house', 'flat']);
}

export function isSameAddress(a: Address, b: Address): boolean {
  return isSamePlace(a, b) && agreeIn(a, b, ['comment']);
}
