import { coursesApart, DRINK } from './courses';
import { isBonyCut } from './fillings';
import type { DishSize } from './measures';
import { withRole, type Category } from './read-category';
import { isAdjective, onlyDescribes, SAUCE, type Said } from './read-terms';
import type { Term } from './terms';
import { isOf, lineageOf, termOf } from './vocabulary';

const PLATTERS = ['овощи', 'фрукты', 'зелень', 'лимон'];
const ROLL_HEADINGS = ['темпура', 'запеченный', 'жареный', 'острый'];

const saysLittle = ({ role }: Term): boolean => ['aside', 'house', 'grade'].includes(role);

/** «Фрукты» or «Овощи и зелень» are cut up on a plate, unless they are a side or an extra. */
function isPlatter(said: readonly Said[], { course }: Category): boolean {
  const telling = said.filter(({ term }) => !saysLittle(term));
  const isFresh = said.some(({ term }) => term.id === 'свежий');
  const isServedCold =
    course === 'закуска' || course === 'десерт' || (course === 'гарнир' && isFresh);
  return (
    isServedCold &&
    telling.some((one) => one.isHead && !isAdjective(one)) &&
    telling.every(({ term }) => PLATTERS.includes(term.id))
  );
}

/** A sushi bar's headings leave the word out: «Темпура», «Запечённые». «Креветки темпура» are no roll. */
function isRollByHeading(said: readonly Said[], { terms }: Category): boolean {
  const isForRolls = ({ id, suggests }: Term): boolean =>
    suggests === 'ролл' || ROLL_HEADINGS.includes(id);
  const isOnlyCooked = terms.every((term) => term.role === 'cooking' || isForRolls(term));
  const [first] = said;
  const isSeafoodItself =
    first?.isHead && first.term.isProtein && /(ки|ры|ди)$/.test(first.words[0]?.spelling ?? '');
  return isOnlyCooked && terms.some(isForRolls) && !isSeafoodItself;
}

/** «Фри с пармезаном», or «По-деревенски» among the sides. */
function isPotatoes(
  [first, second]: readonly Said[],
  terms: readonly Term[],
  category: Category,
): boolean {
  const isSide = category.course === 'гарнир' || category.terms.some(({ id }) => id === 'гарнир');
  const isWedges =
    terms.length > 0 && terms.every(({ id }) => id === 'деревенский' || id === 'дольки');
  const alone = second ? undefined : first?.term.id;
  const isSnack = category.course === 'закуска' || category.course === 'горячее';
  return (isSide && isWedges) || alone === 'фри' || (isSnack && alone === 'дольки');
}

function suggestedKind(heads: readonly Term[], { course }: Category): Term | undefined {
  const fits = (kind: Term): boolean =>
    !course ||
    kind.course === course ||
    ![course, kind.course].some((one) => coursesApart.includes(one ?? ''));
  return heads
    .flatMap(({ role, suggests }) => (suggests && role !== 'cooking' ? termOf(suggests) : []))
    .find(fits);
}

/** Pizzas are named after places and sauces, like much else: «Баварские колбаски» are no pizza. */
const isNamedAfterItsMeat = (head: readonly Said[]): boolean =>
  head.some((one) => (one.term.isProtein || one.term.animal) && !isAdjective(one));

/** The usual kind of a dish of this name, where the category allows it. */
function kindByName(head: readonly Said[], category: Category): Term | undefined {
  const terms = head.map(({ term }) => term);
  const isSnack =
    (category.course === 'закуска' && !category.isMixed) ||
    terms.some(({ id }) => id === 'закуска');
  const isBreakfast = category.course === 'завтрак' || terms.some(({ id }) => id === 'завтрак');
  const isNoPizza = isSnack || isBreakfast || isNamedAfterItsMeat(head);
  const usual = suggestedKind(
    terms.filter(({ suggests }) => !isNoPizza || suggests !== 'пицца'),
    category,
  );
  if (!usual) return category.isMixed ? undefined : suggestedKind(category.terms, category);

  // Under «Пицца и выпечка», «Цезарь» is no salad. Under «Пицца и закуски» it may be.
  const headings = category.terms.map(({ id }) => id);
  const isListed = headings.some((id) => id === usual.course || isOf(id, usual.id));
  return headings.includes('пицца') && !isListed ? termOf('пицца') : usual;
}

/** «Вок с курицей и рисом» has no noodles, but «Рисовая с курицей» has. */
function isRiceWok(said: readonly Said[], category: Category): boolean {
  const nouns = said.filter(({ words }) => !words[0]?.spelling.startsWith('рисов'));
  const terms = [...nouns.map(({ term }) => term), ...(category.isMixed ? [] : category.terms)];
  return terms.some(({ id }) => id === 'рис') && !terms.some(({ id }) => id === 'лапша');
}

/** «Сёмга на углях» is a shashlik, and «Ткемали» a sauce. */
function kindByMaking(
  said: readonly Said[],
  terms: readonly Term[],
  category: Category,
  size: DishSize,
): Term | undefined {
  const own = withRole(terms, 'cooking');
  const filed = category.isMixed ? [] : withRole(category.terms, 'cooking');
  const cooking = own.every(({ id }) => id === 'гриль') ? [...own, ...filed] : own;
  const suggested = cooking.find(({ suggests }) => suggests)?.suggests;
  if (suggested === 'лапша' && isRiceWok(said, category)) return termOf('рис');
  if (suggested) return termOf(suggested);

  const fillings = withRole(terms, 'filling');
  const isWholeMeat = !fillings.some(isBonyCut) && fillings.some(({ id }) => isOf('мясо', id));
  const has = (id: string): boolean => cooking.some((term) => term.id === id);
  // Grilled fish, ribs and vegetables are one dish whatever the fire. A grilled chicken is not.
  if (has('гриль') && fillings.length > 0 && !isWholeMeat) return termOf('шашлык');
  // A bare cut under «Свинина», or a bare fish under «Рыба», is how a grill writes its menu.
  const isBareCut = terms.every((term) => term.isProtein || term.animal || term.role === 'aside');
  const isAnimal = ({ id, isProtein }: Term): boolean =>
    isProtein === true && !lineageOf(id).some((one) => one === 'морепродукты' || one === 'колбаса');
  // Chicken of no cut is as likely fried.
  const isOnlyChicken = [...terms, ...category.terms].every(({ id }) => id === 'курица');
  if (isBareCut && !isOnlyChicken && category.terms.length > 0 && category.terms.every(isAnimal))
    return termOf('шашлык');
  const isStill = terms.some(({ id }) => id === 'негазированный');
  if (category.course === DRINK && fillings.length === 0 && (has('газированный') || isStill))
    return termOf('вода');
  if (size.centimetres) return termOf('пицца');
  // «Барбекю» under «Рёбра» is no sauce.
  if (fillings.length > 0 || category.terms.some(isBonyCut)) return undefined;
  if (terms.some(({ role }) => role === 'name')) return undefined;
  if (has('фри')) return termOf('картофель');
  return terms.some(({ role }) => role === 'sauce') ? termOf(SAUCE) : undefined;
}

/**
 * For a dish whose kind neither its name nor its category says.
 * @param terms Those of `said` that are about the dish itself.
 */
export function guessKind(
  said: readonly Said[],
  terms: readonly Term[],
  category: Category,
  size: DishSize,
): Term | undefined {
  const head = said.filter(({ isHead }) => isHead);
  if (isPlatter(said, category)) return termOf('тарелка');
  if (isRollByHeading(said, category)) return termOf('ролл');
  if (isPotatoes(head, terms, category)) return termOf('картофель');
  const described = head.find(onlyDescribes)?.term;
  if (described && !head.every(isAdjective)) return described;
  return kindByName(head, category) ?? kindByMaking(said, terms, category, size) ?? described;
}
