import { chooseKind } from './choose-kind';
import { isClassic } from './classics';
import { DRINK } from './courses';
import type { DishSize } from './measures';
import { markPlate } from './plating';
import type { Category } from './read-category';
import { readTerms, type Said } from './read-terms';
import type { Term } from './terms';

const FEWEST_ITEMS_OF_A_LIST = 3;
const foreignLetter = /(?![а-яё])\p{L}/iu;
/** «Наггетсы + соус» are nuggets, and no sauce. */
const plusBeforeSauce = /\+(?=[^+]*соус)/i;
/** «12. Борщ» has only its place on the list. */
const listNumber = /^\s*\d{1,3}[.)]\s*(?=\p{L})/u;

/** Search still finds it, but it makes no difference to the dish. */
const setAside = (one: Said): Said => ({
  ...one,
  term: { id: one.term.id, role: 'aside', usual: [] },
  isSauce: false,
});

/**
 * What follows a slash may be a translation, or a second drink on the line, whose price is the
 * first one's: «Уха / Fish soup», «Эспрессо / Двойной эспрессо».
 */
function beforeSlash(said: readonly Said[], title: string, isDrink: boolean): readonly Said[] {
  const [first = '', second] = title.split(' / ');
  if (second === undefined) return said;
  const offered = readTerms(first);
  const isTranslated = foreignLetter.test(second) && !foreignLetter.test(first);
  const isChoice = isDrink && offered.some(({ term }) => term.isFirm);
  const isIdle = ({ role, isUnknown }: Term): boolean =>
    (isTranslated && isUnknown === true) ||
    (isChoice && ['name', 'grade', 'cooking'].includes(role));
  return said.map((one, at) => (at >= offered.length && isIdle(one.term) ? setAside(one) : one));
}

/** «(говядина, рис, орехи)» or «(ваниль / манго / дыня)». */
const findList = (name: string): string | undefined =>
  name
    .match(/\([^()]*\)/g)
    ?.find(
      (brackets) =>
        brackets.split(/[,/]/).filter((item) => /\p{L}{3}/u.test(item)).length >=
        FEWEST_ITEMS_OF_A_LIST,
    );

/** A classic's list is only its recipe, and an ice cream's a choice. Its meat, mushrooms and size still count. */
function readList(list: string, title: readonly Said[], kind: Term | undefined): Said[] {
  const items = readTerms(list).map((one) => ({ ...one, isHead: false }));
  const terms = title.map(({ term }) => term);
  if (!isClassic(kind, terms) && kind?.id !== 'мороженое') return items;
  const stillCounts = ({ term }: Said, at: number): boolean =>
    term.isProtein === true ||
    term.id === 'грибы' ||
    term.role === 'grade' ||
    term.role === 'number' ||
    (term.role === 'cooking' && at === 0);
  return items.map((one, at) => (stillCounts(one, at) ? one : setAside(one)));
}

interface Name {
  kind: Term | undefined;
  said: readonly Said[];
}

/** A name without its measures. Menus put more into it than the dish: its recipe, or a choice. */
export function readName(name: string, category: Category, size: DishSize): Name {
  const list = findList(name);
  const title = (list ? name.replace(list, ' ') : name).replace(listNumber, '');
  const said = readTerms(title.replace(plusBeforeSauce, ' с '));
  const kind = chooseKind(said, category, size);
  const dish = markPlate(said, kind);
  const offered = beforeSlash(dish, title, (kind?.course ?? category.course) === DRINK);
  return { kind, said: list ? [...offered, ...readList(list, said, kind)] : offered };
}
