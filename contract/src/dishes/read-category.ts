import { DRINK, EXTRA } from './courses';
import { isBonyCut } from './fillings';
import { habits } from './lexicon/habits';
import { takeMeasures, type DishSize } from './measures';
import { onlyDescribes, readTerms, type Said } from './read-terms';
import { remembering } from './remembering';
import type { Role, Term } from './terms';
import { isOf, lineageOf, termOf } from './vocabulary';

/** What a category says of every dish in it. */
export interface Category {
  /** Only where it names one class of food: «Пицца и паста» leaves the kind open. */
  kind?: Term;
  course?: string;
  /** Of a category that names several, such as «Салаты и закуски», the kind of a mere adjective. */
  likelyKind?: Term;
  /** Whether it names several. */
  isMixed: boolean;
  terms: readonly Term[];
  size: DishSize;
}

export const withRole = (terms: readonly Term[], role: Role): Term[] =>
  terms.filter((term) => term.role === role);

/** «Вок и салаты» and «Соки и фреши» are two classes of food, while «Рис вок» and «Шашлык и гриль» are one. */
function listsAnotherKind(name: string, heads: readonly Term[]): boolean {
  const kinds = withRole(heads, 'kind').flatMap(({ id }) => lineageOf(id));
  const isAnother = ({ id, role, suggests }: Term): boolean => {
    const makes = id === 'гриль' ? 'шашлык' : suggests;
    if (id === 'фреш') return true;
    return role === 'cooking' && makes !== undefined && !kinds.includes(makes);
  };
  return kinds.length > 0 && /\sи\s|[,&+/\\]/i.test(name) && heads.some(isAnother);
}

/** «Барбекю» is a sauce in a name, and a fire over a list of dishes. */
const asHeading = (one: Said): Said[] =>
  one.term.id === 'барбекю' ? [one, { ...one, term: termOf('мангал') }] : [one];

const isHeat = ({ id }: Term): boolean => ['горячий', 'теплый', 'холодный'].includes(id);

/** Only some of «Салаты и тёплые салаты» are warm. */
function forEveryDish(said: Said[], name: string): Said[] {
  const kinds = withRole(
    said.map(({ term }) => term),
    'kind',
  );
  const namesKindTwice = name.includes(' и ') && new Set(kinds).size < kinds.length;
  return namesKindTwice
    ? said.filter(({ term }) => term.role !== 'cooking' && !isHeat(term))
    : said;
}

export const readCategory = remembering((name: string): Category => {
  const { size, rest } = takeMeasures(name);
  const said = forEveryDish(readTerms(rest.replaceAll(',', ' и ')).flatMap(asHeading), rest);
  const terms = [...new Set(said.map(({ term }) => term))];
  const heads = [...new Set(said.filter(({ isHead }) => isHead).map(({ term }) => term))];
  const kinds = withRole(heads, 'kind');
  const courses = withRole(heads, 'course');
  // «Чайные напитки» are one class.
  const isMixed =
    kinds.length > 1 ||
    listsAnotherKind(rest, heads) ||
    (kinds.length + courses.length > 1 && !said.some(onlyDescribes));
  const [grade] = withRole(terms, 'grade');
  if (grade && kinds.length === 1) size.grade = grade.grade;

  const allCourses = new Set([...kinds.map((kind) => kind.course), ...courses.map(({ id }) => id)]);
  const [course] = allCourses.size === 1 ? allCourses : [];
  // Under «Кофе и чай», every coffee has a name of its own, and «Зелёный» is a tea.
  const likelyKind = kinds.length === 1 ? kinds[0] : kinds.find(({ id }) => id === 'чай');
  return { kind: isMixed ? undefined : kinds[0], likelyKind, course, isMixed, terms, size };
});

/** «Запечённые роллы», «Холодные напитки». «Мангал» says how its fish is cooked, but not its bread. */
function cookingOf(category: Category, terms: readonly Term[], kind: Term | undefined): Term[] {
  if (terms.some(({ role, id }) => role === 'cooking' && id !== 'острый')) return [];
  const isFiledByKind =
    category.kind ||
    kind?.id === 'ролл' ||
    // «Говядина с рисом» under «Вок».
    (kind?.id === 'рис' && terms[0]?.isProtein) ||
    !terms.some(({ role, isFirm }) => role === 'kind' || isFirm);
  const reads = habits[kind?.id ?? '']?.reads;
  return category.terms.filter((term) =>
    term.role === 'cooking' ? isFiledByKind : isHeat(term) && reads?.[term.id],
  );
}

/** The category's terms that hold for a dish whose name leaves them out. */
export function addedByCategory(
  category: Category,
  terms: readonly Term[],
  kind: Term | undefined,
): Term[] {
  // «Малина к чаю» among the drinks is an extra, and no drink.
  if (!kind && category.course === DRINK && terms.some(({ id }) => id === 'к чаю'))
    return [termOf(EXTRA)];
  const filed = category.kind?.id;
  const isMisplaced = filed && filed !== kind?.id && filed !== kind?.parent;
  const frozen = category.terms.filter(({ id }) => id === 'замороженный');
  if (category.isMixed || isMisplaced) return frozen;
  const added = [...frozen, ...cookingOf(category, terms, kind)];
  if (terms.some(({ role }) => role === 'name')) return added;

  const animals = category.terms.filter(({ isProtein }) => isProtein);
  const isOneAnimal = animals.length === 1 && animals[0]?.parent;
  const takesMeat = !isOf('картофель', kind?.id ?? '');
  if (isOneAnimal && takesMeat && !terms.some(({ isProtein }) => isProtein)) added.push(...animals);
  // «Острые» under «Крылья», «Куриные» under «Колбаски».
  const isWhatItIs = (term: Term): boolean => isBonyCut(term) || term.id === 'колбаса';
  if (!kind && !terms.some(isWhatItIs)) added.push(...category.terms.filter(isWhatItIs));
  // A category that the lexicon lacks may be the dish's very name: «С курицей» in «Момо».
  const isUnplaced =
    !kind && !category.course && !terms.some((term) => term.role === 'cooking' || isBonyCut(term));
  const names = withRole(category.terms, 'name').filter(({ isUnknown, suggests }) =>
    suggests ? !kind || suggests === kind.id : isUnplaced && isUnknown,
  );
  // The heading «Неаполитанская пицца» names a dough, and no recipe.
  return [...added, ...names.filter(({ id }) => id !== 'неаполитанская')];
}
