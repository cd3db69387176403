import type { Addition, Hint } from '@yuzhny-stol/contract';

type HintTotals = Pick<Hint, 'total'> & { additions: Pick<Addition, 'total'>[] };

/**
 * A hint's total is for adding exactly what is missing, and no dish may cost just that. So more
 * food for no more money is promised only at a total that one of the suggested dishes gives.
 */
export function hintedTotal({ total, additions }: HintTotals, totalNow: number): number {
  if (total > totalNow || additions.length === 0) return total;
  return Math.min(...additions.map((addition) => addition.total));
}
