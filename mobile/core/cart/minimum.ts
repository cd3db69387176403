import type { Quote } from '@yuzhny-stol/contract';

/** What the server says the cart lacks to reach the venue's minimum order. */
export function missingToMinimum(quote: Quote | undefined): number {
  return quote?.blockers.find((blocker) => blocker.code === 'below_min_order')?.missing ?? 0;
}
