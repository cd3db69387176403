import type { DishReading } from './meaning';
import { fitSize } from './sizes';

export const likenesses = ['same', 'other_size', 'similar'] as const;
export type Likeness = (typeof likenesses)[number];

export interface DishMatch {
  likeness: Likeness;
  /** How many of the offered dish make up what was asked: «5 шт» is five of «1 шт». */
  qty: number;
  /** Orders the matches of one dish: the lower, the better it stands in. */
  distance: number;
}

/** How well the offered dish stands in for `qty` of the asked one. Null where it does not. */
export function matchDish(asked: DishReading, offered: DishReading, qty = 1): DishMatch | null {
  if (asked.meaning.kind !== offered.meaning.kind) return null;
  const fit = fitSize(asked.size, offered.size, qty);
  if (asked.meaning.identity !== offered.meaning.identity) {
    return { likeness: 'similar', qty: fit.qty, distance: 1000 + fit.gap };
  }
  return { likeness: fit.fits ? 'same' : 'other_size', qty: fit.qty, distance: fit.gap };
}
