import { isBonyCut } from './fillings';
import { habits } from './lexicon/habits';
import type { DishSize } from './measures';
import { withRole, type Category } from './read-category';
import { isAdjective, onlyDescribes, SAUCE, type Said } from './read-terms';
import { listed, type Term } from './terms';
import { lineageOf, termOf } from './vocabulary';

export const SET = 'сет';
export const DRINK = 'напиток';
export const EXTRA = 'добавка';
/** Whatever its name, a dish of one of these courses is no stand-in for a dish of another. */
export const coursesApart = [DRINK, 'десерт', EXTRA];

const ranks = ['part', 'plain', 'holder'];
const FEWEST_PIECES_OF_A_ROLL = 4;

const borrows = (holder: Term, other: Term): boolean =>
  holder.id === SET || listed(habits[holder.id]?.borrows).includes(other.id);

const isSortOf = (term: Term, wider: Term): boolean => lineageOf(term.id).includes(wider.id);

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

function yieldsTo(holder: Term, named: Term, terms: readonly Term[]): boolean {
  if (holder.rank !== 'holder' || isSortOf(named, holder)) return false;
  if (holder.id === SET) return named.course !== DRINK && named.id !== SAUCE;
  // «Картофель» among the pies is a pie. «Картофель фри» there is only misplaced, like bread.
  const isBare = !terms.some(({ role }) => role === 'cooking' || role === 'name');
  const isFilling = named.rank === 'part' && named.course !== 'выпечка' && named.id !== 'люля';
  return borrows(holder, named) || (isFilling && isBare);
}

/** Pizzas are named after places and sauces, like much else: «Баварские колбаски» are no pizza. */
const isNamedAfterItsMeat = (head: readonly Said[]): boolean =>
  head.some((one) => (one.term.isProtein || one.term.animal) && !isAdjective(one));

function suggestedKind(heads: readonly Term[], { course }: Category): Term | undefined {
  const fits = (kind: Term): boolean =>
    !course ||
    kind.course === course ||
    ![course, kind.course].some((one) => coursesApart.includes(one ?? ''));
  return heads
    .flatMap(({ role, suggests }) => (suggests && role !== 'cooking' ? termOf(suggests) : []))
    .find(fits);
}

/** For a dish that names no kind: «Сёмга на углях» is a shashlik, and «Ткемали» a sauce. */
function kindByMaking(
  terms: readonly Term[],
  category: Category,
  size: DishSize,
): Term | undefined {
  const own = withRole(terms, 'cooking');
  const cooking = own.length > 0 || category.isMixed ? own : withRole(category.terms, 'cooking');
  const suggested = cooking.find(({ suggests }) => suggests)?.suggests;
  if (suggested) return termOf(suggested);

  const fillings = withRole(terms, 'filling');
  const isWholeMeat =
    !fillings.some(isBonyCut) && fillings.some(({ id }) => lineageOf(id).includes('мясо'));
  const has = (id: string): boolean => cooking.some((term) => term.id === id);
  // Grilled fish, ribs and vegetables are one dish whatever the fire. A grilled chicken is not.
  if (has('гриль') && fillings.length > 0 && !isWholeMeat) return termOf('шашлык');
  // A bare cut under «Свинина», or a bare fish under «Рыба», is how a grill writes its menu.
  const isBareCut = terms.every((term) => term.isProtein || term.animal || term.role === 'aside');
  const isAnimal = ({ id, isProtein }: Term): boolean =>
    isProtein === true && !lineageOf(id).includes('морепродукты');
  if (isBareCut && category.terms.length > 0 && category.terms.every(isAnimal))
    return termOf('шашлык');
  const isStill = terms.some(({ id }) => id === 'негазированный');
  if (category.course === DRINK && fillings.length === 0 && (has('газированный') || isStill))
    return termOf('вода');
  if (size.centimetres) return termOf('пицца');
  if (fillings.length > 0) return undefined;
  if (terms.some(({ role }) => role === 'name')) return undefined;
  if (has('фри')) return termOf('картофель');
  return terms.some(({ role }) => role === 'sauce') ? termOf(SAUCE) : undefined;
}

/** Many venues file all their rolls under «Суши». */
function isRoll(terms: readonly Term[], { pieces = 0 }: DishSize): boolean {
  return pieces >= FEWEST_PIECES_OF_A_ROLL || terms.some(({ role }) => role === 'name');
}

/** A sushi bar's headings leave the word out: «Темпура», «Запечённые». «Креветки темпура» are no roll. */
function isRollByHeading(said: readonly Said[], { terms }: Category): boolean {
  const isForRolls = ({ id, suggests }: Term): boolean =>
    suggests === 'ролл' || id === 'темпура' || id === 'запеченный';
  const isOnlyCooked = terms.every((term) => term.role === 'cooking' || isForRolls(term));
  const [first] = said;
  const isSeafoodItself =
    first?.isHead && first.term.isProtein && /(ки|ры|ди)$/.test(first.words[0]?.spelling ?? '');
  return isOnlyCooked && terms.some(isForRolls) && !isSeafoodItself;
}

/** What a kind's word means among these neighbours. */
function inContext(named: Term, terms: readonly Term[], category: Category): Term | undefined {
  const filed = category.kind;
  if (filed && yieldsTo(filed, named, terms)) return filed;
  const isFish = terms.some(({ id }) => lineageOf(id).includes('рыба'));
  if (named.id === 'стейк' && isFish) return termOf('шашлык');
  const isFastFood = category.terms.some(({ id }) => ['бургер', 'шаурма', 'сэндвич'].includes(id));
  if (named.id === 'ролл' && isFastFood) return termOf('врап');
  // «Картошка» among the desserts.
  return named.course === 'гарнир' && category.course === 'десерт' ? undefined : named;
}

/** The kind comes from the name or, failing that, from the category. */
export function chooseKind(
  said: readonly Said[],
  category: Category,
  size: DishSize,
): Term | undefined {
  const terms = said.map(({ term }) => term);
  const head = said.filter(({ isHead }) => isHead);
  const heads = head.filter((one) => !onlyDescribes(one)).map(({ term }) => term);
  const named = kindInName(heads);
  if (named) return inContext(named, terms, category);

  // «Доп. сыр» among the pizzas.
  if (heads.some(({ id }) => id === EXTRA)) return undefined;
  // «Крабовый» or «С тунцом» needs its heading to make sense.
  const filed = category.kind ?? (head.every(isAdjective) ? category.likelyKind : undefined);
  if (filed) return filed.id === 'суши' && isRoll(terms, size) ? termOf('ролл') : filed;
  if (isRollByHeading(said, category)) return termOf('ролл');
  const described = head.find(onlyDescribes)?.term;
  if (described && !head.every(isAdjective)) return described;
  const telling = isNamedAfterItsMeat(head)
    ? heads.filter(({ suggests }) => suggests !== 'пицца')
    : heads;
  return (
    suggestedKind(telling, category) ??
    suggestedKind(category.isMixed ? [] : category.terms, category) ??
    kindByMaking(terms, category, size) ??
    described
  );
}
