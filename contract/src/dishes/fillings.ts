import { garnishes } from './lexicon/fillings';
import { habits, usualWays } from './lexicon/habits';
import { SAUCE } from './read-terms';
import { listed, type Term } from './terms';
import { lineageOf, termOf } from './vocabulary';

const GARNISHES = listed(garnishes);

export const isGarnish = ({ id }: Term): boolean => GARNISHES.includes(id);

export const isBonyCut = ({ role, animal }: Term): boolean =>
  role === 'filling' && animal !== undefined;

/** A name that says what the food is made of: «Цезарь», but not «Осетинский» or «Латте». */
export const isRecipe = ({ suggests, usual }: Term): boolean =>
  suggests !== undefined && usual.length > 0 && termOf(suggests).course !== 'напиток';

/** «Крылья» are a chicken's, and «сыр сулугуни» or «рыба сибас» is one filling. */
export function fillingsIn(terms: readonly Term[], kind: Term | undefined): Term[] {
  const kinds = lineageOf(kind?.id ?? '');
  const fillings = terms.filter(
    ({ id, role }) =>
      role === 'filling' || (role === 'kind' && id !== SAUCE && !kinds.includes(id)),
  );
  const animal = terms.find((term) => term.animal)?.animal;
  if (animal && !fillings.some(({ isProtein }) => isProtein)) fillings.push(termOf(animal));
  // «Мясная с ветчиной» and «овощи с баклажаном» are more than what they go on to name.
  const wider = fillings.flatMap(({ id }) => lineageOf(id).slice(1)).filter((id) => id !== 'овощи');
  const isMeatFeast = (id: string): boolean => id === 'мясо' && kind?.id === 'пицца';
  return fillings.filter(({ id }) => !wider.includes(id) || isMeatFeast(id));
}

/** What a dish of this kind has anyway. A dish of no kind goes by what it is made of. */
export const usualOf = (kind: Term | undefined, fillings: readonly Term[]): readonly string[] =>
  kind?.usual ?? fillings.flatMap(({ id }) => listed(usualWays[id]));

/** The fillings that set it apart from others of its kind and name. */
export function tellingFillings(
  fillings: Term[],
  kind: Term | undefined,
  names: readonly Term[],
): Term[] {
  const ofName = names.flatMap(({ usual }) => usual);
  const ofKind = usualOf(kind, fillings);
  const plain = listed(habits[kind?.id ?? '']?.plain);
  const isUsual = ({ id }: Term): boolean => ofName.includes(id) || ofKind.includes(id);

  const unusual = fillings.filter((term) => term.isProtein || !isUsual(term));
  // «Курица с овощами» is chicken, but «грибы с овощами» are not just mushrooms.
  if (fillings.some(({ isProtein }) => isProtein)) plain.push('овощи');
  // Vegetables are assorted anyway.
  if (fillings.some(({ id }) => id === 'овощи')) plain.push('тарелка');
  // Garlic only seasons a dish, but it makes a sauce. Herbs that are named first make a platter.
  const ids = fillings.map(({ id }) => id);
  const isOfHerbs = kind?.id === 'тарелка' && ids[0] === 'зелень' && !ids.includes('овощи');
  const makesIt = ({ id }: Term): boolean =>
    id === 'чеснок' ? kind?.id === SAUCE : id === 'зелень' && isOfHerbs;
  const isSeasoning = (term: Term): boolean => isGarnish(term) && !makesIt(term);
  const main = unusual.filter((term) => !isSeasoning(term) && !plain.includes(term.id));
  const telling =
    main.length > 0 ? main : unusual.filter((term) => !(isGarnish(term) && names.some(isRecipe)));
  const proteins = telling.filter(({ isProtein }) => isProtein);
  if (!proteins.every(isUsual)) return telling;
  // «Филадельфия с авокадо» still has its salmon, but «Хинкали с сыром» have no meat.
  const isImplied =
    habits[kind?.id ?? '']?.keepsMeat ||
    proteins.length === telling.length ||
    proteins.every(({ id }) => ofName.includes(id));
  return isImplied ? telling.filter(({ isProtein }) => !isProtein) : telling;
}
