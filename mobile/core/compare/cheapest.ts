import type { Blocker, Estimate } from '@yuzhny-stol/contract';

/** What one venue asks for the food. */
export interface Bid {
  /** Undefined where the venue has none of the dishes. */
  price: Pick<Estimate, 'totalWithoutGift' | 'blockers'> | undefined;
  /** By the clock, as a price on the screen outlives a closing time. */
  open: boolean;
  complete: boolean;
}

export type Obstacle = Blocker | { code: 'incomplete' };

/** Every reason why this food cannot be ordered there right now. */
export function obstaclesOf({ price, open, complete }: Bid): Obstacle[] {
  const obstacles: Obstacle[] = price?.blockers.filter(({ code }) => code !== 'venue_closed') ?? [];
  if (!complete || !price) obstacles.unshift({ code: 'incomplete' });
  if (!open) obstacles.push({ code: 'venue_closed' });
  return obstacles;
}

export type Cheapest =
  | { outcome: 'nobody'; winners: [] }
  /** Only one venue can take the order, or all that can ask the same. */
  | { outcome: 'alone' | 'level'; winners: number[]; total: number }
  | { outcome: 'cheaper'; winners: number[]; total: number; margin: number };

/** Judged on the least that can be paid, so a gift is never counted as money. `winners` are columns. */
export function findCheapest(bids: readonly Bid[]): Cheapest {
  const totals = bids.map((bid) =>
    bid.price && obstaclesOf(bid).length === 0 ? bid.price.totalWithoutGift : Infinity,
  );
  const total = Math.min(...totals);
  if (total === Infinity) return { outcome: 'nobody', winners: [] };

  const winners = totals.flatMap((asked, column) => (asked === total ? column : []));
  const next = Math.min(...totals.filter((asked) => asked > total));
  if (next < Infinity) return { outcome: 'cheaper', winners, total, margin: next - total };
  return { outcome: winners.length > 1 ? 'level' : 'alone', winners, total };
}
