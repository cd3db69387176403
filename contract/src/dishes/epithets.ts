import { isClassic } from './classics';
import { isGarnish } from './fillings';
import { habits } from './lexicon/habits';
import { regions } from './lexicon/names';
import { keptWays, meatWays, multiples } from './lexicon/small-words';
import { isAdjective, type Said } from './read-terms';
import { listed, type Term } from './terms';
import { isAccompaniment } from './trimmings';
import { isOf } from './vocabulary';

const KEPT_WAYS = listed(keptWays);
const MEAT_WAYS = listed(meatWays);
const MULTIPLES = listed(multiples);
const REGIONS = listed(regions);

/** After a preposition an adjective is «красным» or «белыми». A noun too may end in «-ой». */
function isInflectedAdjective({ term, words: [word, ...more] }: Said): boolean {
  const ending = term.isUnknown ? /(ым|ыми|ого|ых|ски[мх]и?|скои)$/ : /([ыи][мх]и?|ого|ои)$/;
  return more.length === 0 && ending.test(word?.spelling ?? '');
}

const isMeat = (said?: Said): boolean =>
  said !== undefined && !said.isHead && isOf('мясо', said.term.id);

const takesSides = ({ id, isProtein, animal, suggests }: Term): boolean =>
  Boolean(isProtein ?? animal ?? habits[id]?.servedWith) || suggests === 'стейк';

/** «Сельдь с жареным картофелем» is not fried, nor is «Стейк с картофелем фри». */
function cooksSide(said: readonly Said[], at: number): boolean {
  const isSide = (one?: Said): boolean =>
    one !== undefined && !one.isHead && one.term.id !== 'овощи' && isAccompaniment(one.term);
  const hasMain = said.slice(0, at).some(({ term }) => takesSides(term));
  const [before, one, next] = [said[at - 1], said[at] as Said, said[at + 1]];
  const describesNext = isInflectedAdjective(one) || isAdjective(one);
  return hasMain && isSide(describesNext ? next : before);
}

/** It says how a filling is usually had: «с тушёной капустой», «с жареным луком», «с сёмгой с/с». */
function preparesFilling(said: readonly Said[], at: number): boolean {
  const [one, next] = [said[at] as Said, said[at + 1]?.term];
  const { id } = one.term;
  if (KEPT_WAYS.includes(id) && (next?.role === 'filling' || next?.rank === 'part')) return true;
  if (id === 'жареный' && next && isGarnish(next) && isInflectedAdjective(one)) return true;
  const followsProtein = said.slice(0, at).some(({ isHead, term }) => !isHead && term.isProtein);
  return followsProtein && (id === 'соленый' || id === 'су вид');
}

/**
 * Whether the word only praises or describes the filling after it, and so says nothing of the dish:
 * «Салат с греческими оливками» is no Greek salad, and «с тушёной капустой» is with cabbage.
 */
export function isEpithet(said: readonly Said[], at: number): boolean {
  const [one, next] = [said[at] as Said, said[at + 1]];
  const { id, role } = one.term;
  // «Рёбра, тушённые с картофелем» are stewed themselves.
  const standsAlone = said.every((other) => other === one || other.side !== one.side);
  if (one.isHead || standsAlone) return false;
  const isOfMeat = isMeat(next) || (id === 'гриль' && isMeat(said[at - 1]));
  if (isOfMeat && MEAT_WAYS.includes(id)) return true;
  if (role === 'cooking') return preparesFilling(said, at) || cooksSide(said, at);
  return (
    next?.term.role === 'filling' &&
    role === 'name' &&
    isInflectedAdjective(one) &&
    !MULTIPLES.includes(id) &&
    !id.startsWith('без ')
  );
}

/** A dish with a homeland is no other for naming it: «Долма по-армянски», «Борщ московский». */
export function homelandsIn(names: readonly Term[], kind: Term | undefined): Term[] {
  if (!isClassic(kind, names) && !habits[kind?.id ?? '']?.anyHomeland) return [];
  // The stem of a place that the lexicon lacks: «андижанский», «по-ростовски».
  return names.filter(({ id, isUnknown }) =>
    isUnknown ? /[сц]к$/.test(id) : REGIONS.includes(id),
  );
}
