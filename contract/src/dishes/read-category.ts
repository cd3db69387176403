import { habits } from './lexicon/habits';
import { takeMeasures, type DishSize } from './measures';
import { onlyDescribes, readTerms } from './read-terms';
import { remembering } from './remembering';
import type { Role, Term } from './terms';
import { lineageOf } from './vocabulary';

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

/** «Вок и салаты» are two classes of food, while «Рис вок» and «Шашлык и гриль» are one. */
function listsAnotherKind(name: string, heads: readonly Term[]): boolean {
  const kinds = withRole(heads, 'kind').flatMap(({ id }) => lineageOf(id));
  const isAnother = ({ role, suggests }: Term): boolean =>
    role === 'cooking' && suggests !== undefined && !kinds.includes(suggests);
  return kinds.length > 0 && /\sи\s|[,&+/\\]/i.test(name) && heads.some(isAnother);
}

export const readCategory = remembering((name: string): Category => {
  const { size, rest } = takeMeasures(name);
  const said = readTerms(rest);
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
    category.kind || !terms.some(({ role, isFirm }) => role === 'kind' || isFirm);
  const reads = habits[kind?.id ?? '']?.reads;
  const isHeat = ({ id }: Term): boolean => ['горячий', 'теплый', 'холодный'].includes(id);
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
  const filed = category.kind?.id;
  const isMisplaced = filed && filed !== kind?.id && filed !== kind?.parent;
  if (category.isMixed || isMisplaced) return [];
  const added = cookingOf(category, terms, kind);
  if (terms.some(({ role }) => role === 'name')) return added;

  const animals = category.terms.filter(({ isProtein }) => isProtein);
  const isOneAnimal = animals.length === 1 && animals[0]?.parent;
  if (isOneAnimal && !terms.some(({ isProtein }) => isProtein)) added.push(...animals);
  // A category that the lexicon lacks may be the dish's very name: «С курицей» in «Момо».
  const isUnplaced = !kind && !category.course;
  const names = withRole(category.terms, 'name');
  return [...added, ...names.filter(({ suggests }) => suggests || isUnplaced)];
}
