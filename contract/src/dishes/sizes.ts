import { limits } from '../input/limits';
import type { DishSize } from './measures';

/** Sizes within a fifth of each other are one size. */
const ONE_SIZE = 1.2;
/** So a size that is known to fit is nearer than one that is not known. */
const UNKNOWN = ONE_SIZE;
/** What a step between sizes in words stands for. */
const GRADE_STEP = 1.4;

const ratio = (a: number, b: number): number => (a > b ? a / b : b / a);

export interface SizeFit {
  /** How many of the offered dish make up what was asked. */
  qty: number;
  /** The larger over the smaller, at that quantity. */
  gap: number;
  fits: boolean;
}

function measuredGap(asked: DishSize, offered: DishSize, times: number): number | undefined {
  if (asked.centimetres && offered.centimetres) {
    return ratio(asked.centimetres, offered.centimetres) ** 2;
  }
  if (asked.millilitres && offered.millilitres) {
    return ratio(asked.millilitres, offered.millilitres * times);
  }
  // A menu gives a drink or a soup in either, and a millilitre of them weighs about a gram.
  const askedAmount = asked.grams ?? asked.millilitres;
  const offeredAmount = offered.grams ?? offered.millilitres;
  const gaps = [];
  if (askedAmount && offeredAmount) gaps.push(ratio(askedAmount, offeredAmount * times));
  if (asked.pieces && offered.pieces) gaps.push(ratio(asked.pieces, offered.pieces * times));
  return gaps.length > 0 ? Math.max(...gaps) : undefined;
}

function gapInWords({ grade: asked }: DishSize, { grade: offered }: DishSize): number {
  const steps = Math.abs((asked ?? 0) - (offered ?? 0));
  // «Большая» may be the only size that the other venue makes. A half or an XL is not.
  const isKnown = (asked !== undefined && offered !== undefined) || steps > 1;
  return isKnown ? GRADE_STEP ** steps : UNKNOWN;
}

/** How `askedQty` portions of one size are best made up from another. Only pieces are evened out. */
export function fitSize(asked: DishSize, offered: DishSize, askedQty: number): SizeFit {
  const evened = asked.pieces && offered.pieces ? asked.pieces / offered.pieces : 1;
  const qty = Math.min(limits.quantity, Math.max(1, Math.round(askedQty * evened)));
  const gap = measuredGap(asked, offered, qty / askedQty) ?? gapInWords(asked, offered);
  return { qty, gap, fits: gap <= ONE_SIZE + Number.EPSILON };
}

export const priceUnits = ['100g', '100ml', 'piece'] as const;

export interface UnitPrice {
  per: (typeof priceUnits)[number];
  /** Rounded to a rouble. */
  price: number;
}

/** What lets two portions be compared. Weight goes first, since pieces differ between venues. */
export function unitPriceOf(price: number, size: DishSize): UnitPrice | null {
  const { grams, millilitres, pieces } = size;
  if (millilitres) return { per: '100ml', price: Math.round((100 * price) / millilitres) };
  if (grams) return { per: '100g', price: Math.round((100 * price) / grams) };
  return pieces ? { per: 'piece', price: Math.round(price / pieces) } : null;
}
