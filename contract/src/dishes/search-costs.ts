import { SET } from './choose-kind';
import { DRINK, EXTRA } from './courses';
import type { Meaning } from './meaning';
import { SAUCE } from './read-terms';
import { listed } from './terms';
import { isOf, lineageOf, termOf } from './vocabulary';

// A search ranks dishes by cost. Each thing about a dish that the query did not ask for costs its
// weight, so «цезарь» finds the plain one first. A term that is found only indirectly costs more.

const weights = {
  kind: 10,
  set: 30,
  /** «Шашлык» is of meat before it is of fish or vegetables. */
  meatlessGrill: 5,
  extra: 40,
  name: 7,
  /** «Лимонад» is a house lemonade before it is a cola. */
  soda: 20,
  unknownName: 16,
  houseRecipe: 16,
  filling: 7,
  /** Only enough to put the plain dish first. */
  plate: 1,
  cooking: 9,
  /** «Креветки» are cooked somehow, while a roll need not be. */
  cookingOfNoKind: 4,
};
const costs = {
  guessedKind: 3,
  wider: 25,
  fowlAsMeat: 10,
  implied: 20,
  /** «Овощной салат» is «Шакароб» before it is a salad of one vegetable. */
  madeOfVegetables: 12,
  course: 10,
  borrowedName: 30,
  side: 40,
};
/** «Кофейный торт» is found by «кофейный торт», but «кофе» alone never finds it. */
const ONLY_A_FLAVOUR = 500;
export const MOST_FOR_A_WORD = 400;

/** Stands for any flavour of a drink whose name gives none: «Сок в ассортименте». */
export const anyFlavourOf = (kind: string): string => `${kind}*`;

/** Stands for any main course of meat or fish, which is what a bare «рыба» or «курица» asks for. */
export const MAIN_COURSE = '*';

export interface SearchCosts {
  /** The cost if the query asked for none of it. */
  weight: number;
  /** For each term that finds the dish, what finding it by that adds. */
  terms: Map<string, number>;
}

function kindWeight({ kind, course, fillings }: Meaning): number {
  // «Терияки» is the sauce itself, but «сырный» is more likely a soup or a pizza.
  if (kind === SAUCE && fillings.some((id) => termOf(id).role === 'sauce')) return 0;
  if (course === EXTRA) return weights.extra;
  if (kind === SET) return weights.set;
  return weights.kind;
}

function nameWeight(id: string): number {
  const { isUnknown, isFirm, suggests } = termOf(id);
  if (isFirm && suggests === 'лимонад') return weights.soda;
  return isUnknown ? weights.unknownName : weights.name;
}

/** What it costs that the term is not what the dish is: «Цезарь» as a pizza, rice as a side. */
function costOfPlace(id: string, kind: string | null): number {
  const { role, rank, course, suggests, isFirm } = termOf(id);
  if (role === 'course') return costs.implied;
  if (role === 'name' && suggests && suggests !== kind)
    return costs.borrowedName * (isFirm ? 2 : 1);
  if (role !== 'kind' || lineageOf(kind ?? '').includes(id)) return 0;
  // «Соки и лимонады» is one line of a short menu.
  if (course === DRINK && kind && termOf(kind).course === DRINK) return costs.side;
  const isOneOfSeveral = !kind || kind === SET || kind === 'тарелка';
  return id !== SAUCE && (rank === 'part' || isOneOfSeveral) ? costs.side : ONLY_A_FLAVOUR;
}

function isMainCourse({ kind, course, fillings }: Meaning): boolean {
  const isAboutFilling = kind ? kind === 'шашлык' || kind === 'стейк' : course !== EXTRA;
  return isAboutFilling && fillings.some((id) => termOf(id).isProtein);
}

export function searchCostsOf(meaning: Meaning): SearchCosts {
  const { kind, course, ownName, fillings, cooking, details, asides, implied } = meaning;
  const terms = new Map<string, number>();
  let weight = meaning.isHouseRecipe && ownName.length === 0 ? weights.houseRecipe : 0;
  const add = (id: string, cost: number, ownWeight = 0): void => {
    weight += ownWeight;
    lineageOf(id).forEach((term, steps) => {
      const unlikely = id === 'курица' && term === 'мясо' ? costs.fowlAsMeat : 0;
      const total = cost + steps * costs.wider + unlikely - ownWeight;
      terms.set(term, Math.min(total, terms.get(term) ?? Infinity));
    });
  };

  if (kind) add(kind, asides.includes(kind) ? 0 : costs.guessedKind, kindWeight(meaning));
  else if (course === EXTRA) weight += weights.extra;
  if (kind === 'шашлык' && !fillings.some((id) => isOf('мясо', id)))
    weight += weights.meatlessGrill;
  for (const id of ownName) add(id, costOfPlace(id, kind), nameWeight(id));
  // A dish of no kind is its fillings: «Креветки в кляре».
  const fillingWeight = weights.filling + (kind ? 0 : Math.ceil(weights.kind / fillings.length));
  for (const id of fillings) add(id, costOfPlace(id, kind), fillingWeight);
  if (details.plate) weight += weights.plate;
  for (const id of listed(details.trimmings)) add(id, costOfPlace(id, kind), weights.filling);
  for (const id of cooking) add(id, 0, kind ? weights.cooking : weights.cookingOfNoKind);
  for (const id of asides) add(id, costOfPlace(id, kind));
  for (const id of implied) {
    const { role, isProtein } = termOf(id);
    const isSide = kind && !isProtein && (role === 'filling' || role === 'kind');
    if (id === 'овощи') add(id, costs.madeOfVegetables);
    else add(id, isSide ? ONLY_A_FLAVOUR : costs.implied);
  }
  if (course) add(course, costs.course);
  if (isMainCourse(meaning)) terms.set(MAIN_COURSE, -costs.implied);
  const isPlain = ownName.length + fillings.length + cooking.length === 0;
  if (kind && course === DRINK && isPlain && !meaning.isHouseRecipe && !details[kind])
    add(anyFlavourOf(kind), 0);
  return { weight, terms };
}
