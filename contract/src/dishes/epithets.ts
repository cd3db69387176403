import { regions } from './lexicon/names';
import { keptWays, multiples } from './lexicon/small-words';
import type { Said } from './read-terms';
import { listed, type Term } from './terms';

const KEPT_WAYS = listed(keptWays);
const MULTIPLES = listed(multiples);
const REGIONS = listed(regions);

/** After a preposition an adjective is «красным» or «белыми». A noun too may end in «-ой». */
function isInflectedAdjective({ term, words: [word, ...more] }: Said): boolean {
  const ending = term.isUnknown ? /(ым|ыми|ого|ых|ски[мх]и?|скои)$/ : /([ыи][мх]и?|ого|ои)$/;
  return more.length === 0 && ending.test(word?.spelling ?? '');
}

/**
 * Whether the word only praises or describes the filling after it, and so says nothing of the dish:
 * «Салат с греческими оливками» is no Greek salad, and «с тушёной капустой» is with cabbage.
 */
export function isEpithet(said: readonly Said[], at: number): boolean {
  const [one, next] = [said[at] as Said, said[at + 1]];
  const { id, role } = one.term;
  if (one.isHead || next?.term.role !== 'filling') return false;
  if (role === 'cooking') return KEPT_WAYS.includes(id);
  return (
    role === 'name' &&
    isInflectedAdjective(one) &&
    !MULTIPLES.includes(id) &&
    !id.startsWith('без ')
  );
}

/** A dish with a homeland is no other for naming it: «Долма по-армянски», «Борщ московский». */
export function homelandsIn(names: readonly Term[], kind: Term | undefined): Term[] {
  const isNational =
    kind?.course === 'горячее' && (kind.rank === 'plain' || names.some(({ isFirm }) => isFirm));
  return isNational ? names.filter(({ id }) => REGIONS.includes(id)) : [];
}
