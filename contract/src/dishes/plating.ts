import { isClassic } from './classics';
import { dressings, platedCuts, toppings } from './lexicon/fillings';
import { habits } from './lexicon/habits';
import type { Said } from './read-terms';
import { listed, type Term } from './terms';
import { isOf } from './vocabulary';

// A restaurant's name goes on to list the plate: «Тартар из говядины с кремом из авокадо и бриошью».
// A chef's words have no end, so there a word that the lexicon lacks makes no other dish.

const DRESSINGS = listed(dressings);
const PLATED_CUTS = listed(platedCuts);
const TOPPINGS = listed(toppings);

/** Whether it is one piece of meat or fish, which nothing on its plate turns into another dish. */
function isCentrepiece(kind: Term | undefined, dish: readonly Term[]): boolean {
  if (!kind) return dish.some(({ id }) => PLATED_CUTS.includes(id));
  if (!habits[kind.id]?.isPlated) return false;
  return dish.some(({ isProtein, animal }) => isProtein ?? animal) || isClassic(kind, dish);
}

/** Food that is no second main course, or a strange word that is no recipe such as «по-венски». */
function isSideFood({ id, role, course, isProtein, animal, isUnknown }: Term): boolean {
  if (isUnknown) return !/^без |[сц]к$/.test(id);
  if (role === 'kind') return course !== 'горячее';
  if (role === 'filling' || role === 'detail') return !isProtein && !animal;
  return DRESSINGS.includes(id) || id === 'дольки';
}

/** «С печёным бататом» is about the side, while «Рулька, печёная» is about the dish. */
function describesSide({ term, side, isSauce }: Said, next?: Said): boolean {
  if (side === 0 || isSauce) return false;
  return term.role === 'cooking' ? next?.side === side && isSideFood(next.term) : isSideFood(term);
}

function onThePlate(said: readonly Said[], kind: Term | undefined): Said[] {
  const { isRaw, isDressed } = habits[kind?.id ?? ''] ?? {};
  const dish = said.filter(({ side }) => side === 0).map(({ term }) => term);
  const sides = said.filter((one, at) => describesSide(one, said[at + 1]));
  if (isCentrepiece(kind, dish))
    return sides.filter(({ term }) => isRaw ?? !TOPPINGS.some((id) => isOf(id, term.id)));
  if (!isDressed && !isClassic(kind, dish)) return [];
  const dressed = sides.filter(({ term }) => DRESSINGS.includes(term.id)).map(({ side }) => side);
  return sides.filter(({ side }) => dressed.includes(side));
}

/** The name, with whatever only lies beside the dish as the detail `plate`. */
export function markPlate(said: readonly Said[], kind: Term | undefined): Said[] {
  const plate = onThePlate(said, kind);
  return said.map((one) =>
    plate.includes(one)
      ? { ...one, term: { id: one.term.id, role: 'detail', facet: 'plate', usual: [] } }
      : one,
  );
}
