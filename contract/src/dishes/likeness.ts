import { coursesApart } from './courses';
import { isBonyCut } from './fillings';
import type { DishReading, Meaning } from './meaning';
import { fitSize } from './sizes';
import { listed } from './terms';
import { termOf } from './vocabulary';

export const likenesses = ['same', 'other_size', 'similar'] as const;
export type Likeness = (typeof likenesses)[number];

export interface DishMatch {
  likeness: Likeness;
  /** How many of the offered dish make up what was asked: «5 шт» is five of «1 шт». */
  qty: number;
  /** Orders the matches of one dish: the lower, the better it stands in. */
  distance: number;
}

/** Far enough apart that no size or filling puts a match before one of a better likeness. */
const distances: Record<Likeness, number> = { same: 0, other_size: 1000, similar: 2000 };
const LARGEST_GAP = 9;

function shared(a: readonly string[], b: readonly string[]): number {
  // Most lists are empty, and a dinner compares tens of thousands.
  if (b.length === 0) return 0;
  let count = 0;
  for (const id of a) if (b.includes(id)) count += 1;
  return count;
}

const differing = (a: readonly string[], b: readonly string[]): number =>
  a.length + b.length - 2 * shared(a, b);

function isRelated(a: Meaning, b: Meaning): boolean {
  if (a.kind && b.kind) return a.kind === b.kind;
  if (a.identity === b.identity) return true;
  const isApart = ({ course }: Meaning): boolean => coursesApart.includes(course ?? '');
  if (a.course !== b.course && (isApart(a) || isApart(b))) return false;
  // With no kind to go by, «Курица карри» stands in for «Курица терияки», but a pizza does not.
  if (!a.kind && !b.kind) return shared(a.ownName, b.ownName) + shared(a.fillings, b.fillings) > 0;
  // Wings from the grill stand in for wings from the snacks.
  if ((a.kind ?? b.kind) === 'шашлык') {
    return a.fillings.some((id) => b.fillings.includes(id) && isBonyCut(termOf(id)));
  }
  return (
    a.ownName.length > 0 &&
    differing(a.ownName, b.ownName) === 0 &&
    differing(a.fillings, b.fillings) === 0
  );
}

/** One menu names more of a dish's trimmings than another. */
const isOneWithin = (a: readonly string[], b: readonly string[]): boolean =>
  shared(a, b) === Math.min(a.length, b.length);

/** «Лапша» agrees with «Удон» and with «Соба», which do not agree with each other. */
export function detailsAgree(a: Meaning['details'], b: Meaning['details']): boolean {
  const agree = ([facet, ofA]: [string, string]): boolean => {
    const ofB = facet === 'plate' ? ofA : (b[facet] ?? ofA);
    return ofA === ofB || (facet === 'trimmings' && isOneWithin(listed(ofA), listed(ofB)));
  };
  return a === b || Object.entries(a).every(agree);
}

/** All that either of two agreeing dishes says, which a third must agree with. */
export function joinDetails(a: Meaning['details'], b: Meaning['details']): Meaning['details'] {
  const saysMore = (a.trimmings?.length ?? 0) > (b.trimmings?.length ?? 0);
  return saysMore ? { ...b, ...a } : { ...a, ...b };
}

function isSameFood(asked: DishReading, offered: DishReading): boolean {
  const [a, b] = [asked.meaning, offered.meaning];
  if (a.identity !== b.identity || !detailsAgree(a.details, b.details)) return false;
  if (!a.isHouseRecipe && !b.isHouseRecipe) return true;
  // Two venues' «Сет №1» are two sets, unless they agree to the gram, as a chain's do.
  const { grams } = asked.size;
  const isNamedAlike = a.isHouseRecipe === b.isHouseRecipe && differing(a.asides, b.asides) === 0;
  return isNamedAlike && grams !== undefined && grams === offered.size.grams;
}

/** How far a stand-in is from what was asked. A shared name counts most, then a shared filling. */
function foodGap(a: Meaning, b: Meaning): number {
  const sharedFillings =
    shared(a.fillings, b.fillings) +
    shared(a.fillings, b.asides) +
    shared(a.fillings, b.implied) +
    shared(b.fillings, a.implied);
  return (
    400 -
    60 * Math.min(3, shared(a.ownName, b.ownName)) -
    30 * Math.min(3, sharedFillings) +
    10 *
      (differing(a.ownName, b.ownName) +
        differing(a.fillings, b.fillings) +
        differing(a.cooking, b.cooking))
  );
}

/** How well the offered dish stands in for `qty` of the asked one. Null where it does not. */
export function matchDish(asked: DishReading, offered: DishReading, qty = 1): DishMatch | null {
  const [a, b] = [asked.meaning, offered.meaning];
  if (!isRelated(a, b)) return null;
  const fit = fitSize(asked.size, offered.size, qty);
  const gap = Math.min(LARGEST_GAP, fit.gap);
  if (!isSameFood(asked, offered)) {
    return { likeness: 'similar', qty: fit.qty, distance: distances.similar + foodGap(a, b) + gap };
  }
  const likeness = fit.fits ? 'same' : 'other_size';
  // Of two that fit, the one that is also worded alike: «Удон» for «Удон», before «Лапша».
  const wording =
    fit.fits && a.details !== b.details
      ? differing(Object.values(a.details), Object.values(b.details))
      : 0;
  return {
    likeness,
    qty: fit.qty,
    distance: distances[likeness] + gap + wording,
  };
}
