import { findCheapest, type Dinner } from '@yuzhny-stol/contract';
import { dinnerColumn } from './priced-column';

export type CartVerdict =
  | { outcome: 'nobody' }
  /** `margin` is null where no other venue that competes asks more. */
  | { outcome: 'already'; winner: Dinner; margin: number | null; tied: boolean }
  | { outcome: 'cheaper'; winner: Dinner; saving: number }
  /** The cart's own venue cannot take it now, so there is no saving to speak of. */
  | { outcome: 'instead'; winner: Dinner };

/** What to tell the customer whose cart is at `homeId`. The dinners come best first. */
export function judgeCart(dinners: readonly Dinner[], homeId: string): CartVerdict {
  const { winners, margin } = findCheapest(
    dinners.map((dinner) => ({ dinner, ...dinnerColumn(dinner) })),
  );
  const winner = (winners.find(({ venue }) => venue.id === homeId) ?? winners[0])?.dinner;
  if (!winner) return { outcome: 'nobody' };
  if (winner.venue.id === homeId) {
    return { outcome: 'already', winner, margin, tied: winners.length > 1 };
  }
  const home = dinners.find(({ venue }) => venue.id === homeId);
  const takesIt = home?.readiness === 'now' || home?.readiness === 'later';
  const saving = takesIt ? home.quote.total - winner.quote.total : 0;
  return saving > 0 ? { outcome: 'cheaper', winner, saving } : { outcome: 'instead', winner };
}

/** The least that a dinner with stand-ins would cost, where that beats the winner. */
export function lowerWithStandIns(dinners: readonly Dinner[], winner: Dinner): number | null {
  const totals = dinners
    .filter(
      ({ readiness, firstSlot }) => readiness === 'stand_ins' && (!firstSlot || winner.firstSlot),
    )
    .map(({ quote }) => quote.total);
  const least = Math.min(...totals);
  return least < winner.quote.total ? least : null;
}
