import { DRINK, EXTRA } from './courses';
import { isEpithet } from './epithets';
import { guessKind } from './guess-kind';
import { habits } from './lexicon/habits';
import type { DishSize } from './measures';
import { readCategory, withRole, type Category } from './read-category';
import { isAdjective, onlyDescribes, SAUCE, type Said } from './read-terms';
import { listed, type Term } from './terms';
import { isOf, termOf } from './vocabulary';

export const SET = 'сет';

const ranks = ['part', 'plain', 'holder'];
const FAST_FOOD = ['бургер', 'шаурма', 'сэндвич'];
const NEVER_GRILLED = ['свежий', 'нарезной', 'сыр', 'фрукты', 'зелень', 'соленья'];
const FEWEST_PIECES_OF_A_ROLL = 4;

const borrows = (holder: Term, other: Term): boolean =>
  holder.id === SET || listed(habits[holder.id]?.borrows).includes(other.id);

const isSortOf = (term: Term, wider: Term): boolean => isOf(wider.id, term.id);

/** Of two kinds in one name, the one that the dish is: «Чизбургер-пицца», «Шашлык люля-кебаб». */
function outer(first: Term, second: Term): Term {
  if (isSortOf(first, second)) return first;
  if (isSortOf(second, first) || borrows(second, first)) return second;
  if (borrows(first, second)) return first;
  return ranks.indexOf(second.rank ?? '') > ranks.indexOf(first.rank ?? '') ? second : first;
}

function kindInName(heads: readonly Term[]): Term | undefined {
  const said = withRole(heads, 'kind');
  const firm = heads.flatMap(({ isFirm, suggests }) =>
    isFirm && suggests ? termOf(suggests) : [],
  );
  // «Торт Капучино» is a cake, but «Рамен-лапша» is a soup.
  const kinds = said.every(({ rank }) => rank === 'part') ? [...firm, ...said] : said;
  return kinds.length > 0 ? kinds.reduce(outer) : undefined;
}

/** It names no cooking and no recipe. */
const isBare = (terms: readonly Term[]): boolean =>
  !terms.some(({ role }) => role === 'cooking' || role === 'name');

function yieldsTo(holder: Term, named: Term, terms: readonly Term[]): boolean {
  const isNeighbour = habits[holder.id]?.filedWith === named.id;
  if (holder.rank !== 'holder' || isSortOf(named, holder) || isNeighbour) return false;
  if (holder.id === SET) return named.course !== DRINK && named.id !== SAUCE;
  // «Картофель» among the pies is a pie. «Картофель фри» there is only misplaced, like bread.
  const isFilling = named.rank === 'part' && named.course !== 'выпечка' && named.id !== 'люля';
  return borrows(holder, named) || (isFilling && isBare(terms));
}

const isFire = ({ id }: Term): boolean => id === 'шашлык' || isOf('гриль', id);

/** By its own words or, failing those, by its heading. */
function isFromTheGrill(terms: readonly Term[], category: Category): boolean {
  if (terms.some(isFire)) return true;
  if (!isBare(terms) || terms.some(({ id }) => NEVER_GRILLED.includes(id))) return false;
  const { kind, isMixed } = category;
  const heading = [...withRole(category.terms, 'cooking'), ...(kind ? [kind] : [])];
  return !isMixed && heading.some(isFire);
}

/** A roll among the burgers. Street food may be Asian, so there it must not sound like sushi. */
function isWrap(terms: readonly Term[], { terms: heading }: Category): boolean {
  if (heading.some(({ id }) => FAST_FOOD.includes(id))) return true;
  const isSushi = ({ id, suggests }: Term): boolean => suggests === 'ролл' || isOf('рыба', id);
  return heading.length === 1 && heading[0]?.id === 'фаст фуд' && !terms.some(isSushi);
}

/** What a kind's word means among these neighbours. */
function inContext(named: Term, terms: readonly Term[], category: Category): Term {
  const filed = category.kind;
  if (filed && yieldsTo(filed, named, terms)) return filed;
  switch (named.id) {
    case 'стейк':
      return terms.some(({ id }) => isOf('рыба', id)) ? termOf('шашлык') : named;
    case 'ролл':
      return isWrap(terms, category) ? termOf('врап') : named;
    case 'тарелка':
      if (isFromTheGrill(terms, category)) return termOf('шашлык');
      return terms.find(({ id }) => id === 'мороженое' || id === 'соленья') ?? named;
    case 'картофель': {
      if (isFromTheGrill(terms, category)) return termOf('шашлык');
      // «Картошка» among the desserts is a cake, but «Картофель фри» there is only misplaced.
      const isCake = category.course === 'десерт' && withRole(terms, 'cooking').length === 0;
      return isCake ? termOf('торт') : named;
    }
    default:
      return named;
  }
}

/** Many venues file all their rolls under «Суши». */
function isRoll(terms: readonly Term[], { pieces = 0 }: DishSize): boolean {
  return pieces >= FEWEST_PIECES_OF_A_ROLL || terms.some(({ role }) => role === 'name');
}

/** The dishes of «Ассорти на мангале» are no platters. */
const listsGrills = ({ kind, terms }: Category): boolean =>
  kind?.id === 'тарелка' && terms.some(isFire);

/** The chips of «Добавки в шаурму» are no portion of chips. */
const listsAddOns = ({ kind, course, isMixed, terms }: Category): boolean =>
  course === EXTRA && !kind && !isMixed && withRole(terms, 'kind').length > 0;

/** Syrups and «Мёд к чаю» are filed among the drinks, and wings among the burgers, but fill neither. */
function isStray(heads: readonly Term[], filed: Term): boolean {
  if (filed.course === DRINK) return heads[0]?.id === 'сироп' || heads.at(-1)?.id === 'к чаю';
  return FAST_FOOD.includes(filed.id) && heads.some(({ id }) => id === 'крылья');
}

/** The kind comes from the name or, failing that, from the category. */
export function chooseKind(
  said: readonly Said[],
  category: Category,
  size: DishSize,
): Term | undefined {
  // «Бизнес-ланч» may list single dishes, and then only says when they are served.
  if (category.terms.some(({ id }) => id === 'ланч'))
    return chooseKind(said, readCategory(''), size) ?? category.kind;

  const terms = said.filter((_, at) => !isEpithet(said, at)).map(({ term }) => term);
  const head = said.filter(({ isHead }) => isHead);
  const heads = head.filter((one) => !onlyDescribes(one)).map(({ term }) => term);
  const named = kindInName(heads);
  if (named && named.id !== SAUCE && listsAddOns(category)) return undefined;
  if (named) return inContext(named, terms, category);

  // «Доп. сыр» among the pizzas.
  if (heads.some(({ id }) => id === EXTRA)) return undefined;
  // «Крабовый» or «С тунцом» needs its heading to make sense.
  const filed = category.kind ?? (head.every(isAdjective) ? category.likelyKind : undefined);
  if (filed && !listsGrills(category) && !isStray(heads, filed))
    return filed.id === 'суши' && isRoll(terms, size) ? termOf('ролл') : filed;
  return guessKind(said, terms, category, size);
}
