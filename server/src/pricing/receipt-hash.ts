import type { Receipt } from '@yuzhny-stol/contract';
import { digest } from '../platform/digest';

/** Covers all that the customer saw and nothing else: no time, no secret, no order of lines. */
export function hashReceipt({ lines, ...totals }: Receipt): string {
  return digest(
    JSON.stringify(totals) +
      lines
        .map((line) => JSON.stringify(line))
        .sort()
        .join(),
  );
}
