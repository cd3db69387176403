import { chooseKind } from './choose-kind';
import { DRINK } from './courses';
import type { DishSize } from './measures';
import type { Category } from './read-category';
import { readTerms, type Said } from './read-terms';
import type { Term } from './terms';
import { termOf } from './vocabulary';

/** Numbers that are neither a size nor a name: the fat in cream, the eggs in an omelette. */
const idleCounts = /\d{1,3}\s?%|(?:\sиз\s)?(?:\d-?х?|двух|тр[её]х)\s?(?:яиц|яйца)/gi;
/** Three items or more in brackets: «Харчо (говядина, рис, орехи)». */
const listInBrackets = /\((?:[^(),/]+(?:,|\/(?=\s?\p{L}{3}))){2,}[^()]*\)/u;
/** Not the slash of «б/а». */
const slashBetweenWords = /(?<=\p{L}{3}\s?)\/(?=\s?\p{L}{3})/u;

/** Search still finds it, but it makes no difference to the dish. */
const setAside = (one: Said): Said => ({
  ...one,
  term: { id: one.term.id, role: 'aside', usual: [] },
  isSauce: false,
});

/** «Эспрессо / Двойной эспрессо» is one line for two drinks, and its price is the first one's. */
function firstDrink(said: readonly Said[], title: string): readonly Said[] {
  const [first = '', another] = title.split(slashBetweenWords);
  if (another === undefined) return said;
  const count = readTerms(first).length;
  const isAnother = ({ term }: Said, at: number): boolean =>
    at >= count && (term.role === 'name' || term.role === 'grade');
  return said.map((one, at) => (isAnother(one, at) ? setAside(one) : one));
}

/** A list of what goes in is a description, unless the title leaves the filling or the meat open. */
function readList(list: string, title: readonly Said[], kind: Term | undefined): Said[] {
  const listed = readTerms(list).map((one) => ({ ...one, isHead: false }));
  const terms = title.map(({ term }) => term);
  const isNamed = terms.some(({ role }) => role === 'name' || role === 'filling');
  if (!isNamed && (!kind || kind.rank === 'holder')) return listed;

  const takesMeat = terms.some(({ usual }) => usual.some((id) => termOf(id).isProtein));
  const isMeatOpen = takesMeat && !terms.some(({ isProtein }) => isProtein);
  const meat = isMeatOpen ? listed.find(({ term }) => term.isProtein) : undefined;
  return listed.map((one) => (one === meat ? one : setAside(one)));
}

interface Name {
  kind: Term | undefined;
  said: readonly Said[];
}

/** A name without its measures. Menus put more into it than the dish: its recipe, or a choice. */
export function readName(name: string, category: Category, size: DishSize): Name {
  const text = name.replace(idleCounts, ' ');
  const [list] = listInBrackets.exec(text) ?? [];
  const title = list ? text.replace(list, ' ') : text;
  const said = readTerms(title);
  const kind = chooseKind(said, category, size);
  const offered = (kind?.course ?? category.course) === DRINK ? firstDrink(said, title) : said;
  return { kind, said: list ? [...offered, ...readList(list, said, kind)] : offered };
}
