import { isClassic } from './classics';
import { accompaniments, garnishes } from './lexicon/fillings';
import { habits, usualWays } from './lexicon/habits';
import { SAUCE } from './read-terms';
import { listed, type Term } from './terms';
import { lineageOf, termOf } from './vocabulary';

const GARNISHES = listed(garnishes);
const ACCOMPANIMENTS = listed(accompaniments);

export const isGarnish = ({ id }: Term): boolean => GARNISHES.includes(id);

/** «Овощи» themselves may be all that a dish is made of. */
export const isAccompaniment = ({ id }: Term): boolean =>
  id !== 'овощи' && lineageOf(id).some((wider) => ACCOMPANIMENTS.includes(wider));

export const isBonyCut = ({ role, animal }: Term): boolean =>
  role === 'filling' && animal !== undefined;

/** A name that says what the food is made of: «Цезарь», but not «Осетинский» or «Латте». */
const isRecipe = ({ suggests, usual }: Term): boolean =>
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

/** «Говяжьи щёчки» and «Судак» are dishes, while «Курица» is only the start of one. */
const isDishByItself = (term: Term): boolean =>
  isBonyCut(term) || term.parent === 'рыба' || term.id === 'утка' || term.id === 'сало';

/** Whether the name has said what the food is before any «с», so that the rest comes on the side. */
function isSaidWhole(
  kind: Term | undefined,
  names: readonly Term[],
  main: readonly Term[],
): boolean {
  if (!kind) return main.some(isDishByItself);
  if (kind.course === 'напиток') return false;
  if (habits[kind.id]?.isPlated && main.some(({ isProtein }) => isProtein)) return true;
  const hasFilling = main.some(({ role }) => role === 'filling');
  const isCreamSoup = kind.id === 'суп' && names.some(({ id }) => id === 'крем');
  return isCreamSoup || kind.id === 'тарелка' ? hasFilling : isClassic(kind, names);
}

/** «Кутаб с зеленью» is filled with them, while «Пюре с зеленью» is only sprinkled. */
const isFilledByGarnish = (kind: Term | undefined): boolean =>
  !kind || kind.course === 'напиток' || (kind.rank === 'holder' && kind.id !== SAUCE);

/**
 * Those that only go with the main thing: the cucumber of «Салат с тунцом и огурцом».
 * @param main What the name says the dish is made of.
 */
export function trimmingsAmong(
  fillings: readonly Term[],
  kind: Term | undefined,
  names: readonly Term[],
  main: readonly Term[],
): Term[] {
  const { trimmings, servedWith } = habits[kind?.id ?? ''] ?? {};
  const hasMain = names.some(isRecipe) || fillings.some(({ isProtein }) => isProtein);
  const minor = [...listed(servedWith), ...(hasMain ? listed(trimmings) : [])];
  const isWhole = isSaidWhole(kind, names, main);
  const isOnTheSide = (term: Term): boolean => {
    if (main.includes(term)) return false;
    if (isGarnish(term)) return isWhole || !isFilledByGarnish(kind);
    return isWhole && (isAccompaniment(term) || (term.id === 'овощи' && hasMain));
  };
  return fillings.filter((term) => minor.includes(term.id) || isOnTheSide(term));
}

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
  const main = unusual.filter((term) => !isGarnish(term) && !plain.includes(term.id));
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
