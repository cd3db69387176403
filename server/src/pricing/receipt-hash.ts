import type { Receipt } from '@yuzhny-stol/contract';
import { digest } from '../platform/digest';

/** Covers all that the customer saw and nothing else: no time, no secret, no order of lines. */
export function hashReceipt({ lines, ...totals }: Receipt): string {
  // Values alone, since the fields never change places, and hashing is much of a quote's cost.
  const valuesOf = (record: object): string => JSON.stringify(Object.values(record));
  return digest(valuesOf(totals) + lines.map(valuesOf).sort().join());
}
