import { menuNameKey, readDish, splitPortion, type Meaning } from '@yuzhny-stol/contract';
import { inCapitals } from './sections';

// What the words of a row without a price say of it: a section, a dish or a note.

const LONGEST_SECTION = 60;
const remark = /^\(.*\)$|^\*[^*]+$|^(?:все|при|только|пода[её]тся|подаются|served) .+ /i;

/** «(подаются с хлебом)», «* только после 18:00». */
export const isNote = (text: string): boolean => text.length > LONGEST_SECTION || remark.test(text);

const meaningOf = (name: string, category?: string): Meaning =>
  readDish({ name, category }).meaning;
/** Fried rice has a name of its own, but comes with as many fillings as noodles do. */
const isParticular = ({ ownName, fillings, details }: Meaning): boolean =>
  fillings.length > 0 || 'plate' in details || ownName.some((id) => id !== 'тяхан');

/** «Холодные супы», «Роллы с лососем», «Детское меню», «Рыба на мангале», «Кофе и чай». */
export function namesMany(text: string): boolean {
  const { asides, ownName, details } = meaningOf(text);
  const ending = /^(?:\S+ )?\p{L}{3,}?([ыи]е?)(?: |$)/u.exec(text)?.[1];
  // «Пепперони» only looks like a plural, and «Оладьи с кремом» are one dish.
  const isOneDish = ownName.length > 0 || 'plate' in details;
  const isPlural = ending !== undefined && (ending.length > 1 || !isOneDish);
  const isBroad = /^\S+(?: и |,| на (?:мангале|гриле|углях)$)/.test(text);
  return isPlural || isBroad || asides.some((id) => id === 'меню' || id === 'фаст фуд');
}

/** «Завтраки» above anything, and «Пицца» above pizzas. */
export function namesClassOf(text: string, dishes: string[]): boolean {
  const meaning = meaningOf(text);
  if (isParticular(meaning)) return false;
  return meaning.kind === null ? meaning.course !== null : includesKind(text, dishes);
}

function includesKind(section: string, dishes: string[]): boolean {
  const { kind } = meaningOf(section);
  return dishes.some((dish) => meaningOf(dish, section).kind === kind);
}

/** «Пельмени» above «С мясом», and «Филадельфия» above «Филадельфия лайт». */
export function headsItsKind(text: string, dishes: string[]): boolean {
  const start = `${menuNameKey(text)} `;
  const extending = dishes.filter((dish) => menuNameKey(dish).startsWith(start));
  return extending.length * 2 > dishes.length || namesClassOf(text, dishes);
}

/** «Борщ» and «Ролл с тунцом», but not «Супы», «Баранина» or «Осень». */
export function namesOneDish(text: string, below: string[]): boolean {
  const meaning = meaningOf(text);
  const isNamed = meaning.kind !== null && isParticular(meaning);
  return isNamed && !namesMany(text) && !headsItsKind(text, below);
}

/** «Чай фруктовый» after «Чай зелёный». */
function isSibling(text: string, section: string): boolean {
  const [own, other] = [text.split(' '), section.split(' ')];
  return other.length > 1 && own.length === other.length && own[0] === other[0];
}

export interface Neighbours {
  section: string;
  /** The dish just above, if there is one. */
  above: string | undefined;
  /** The first few dishes under it. */
  below: string[];
}

/** Whether a name is one more dish of its section. In doubt it is not, since sections are far more common. */
export function soundsLikeDish(text: string, { section, above, below }: Neighbours): boolean {
  const [own, wide] = [meaningOf(text), meaningOf(section)];
  const before = above ? meaningOf(above, section) : wide;
  if (isSibling(text, section)) return false;
  if (!isParticular(own)) {
    // «Компот» between «Морс» and «Квас».
    const [next] = below;
    if (!next || !own.kind || own.isHouseRecipe || namesMany(text)) return false;
    return !includesKind(text, below) && meaningOf(next, section).course === before.course;
  }

  // «Солянка» in «Супы», and «Хинкали с сыром» in «Хинкали».
  const isOfSection = own.kind !== null && own.kind === wide.kind && !isParticular(wide);
  if (isOfSection && !/[ыи]е(?: |$)/.test(text)) return true;
  if (namesMany(text)) return false;
  if (/ с |["«]/.test(text) || splitPortion(text).portion !== null) return true;
  if (above && inCapitals(section)) return true;
  if (own.kind === null) return false;

  // «Пицца римская» opens a section after salads, and «Филадельфия» where dishes are called so.
  const opensKind =
    own.kind !== before.kind && own.asides.includes(own.kind) && includesKind(text, below);
  const namesakes = below.flatMap((dish) => meaningOf(dish).ownName);
  return !opensKind && !own.ownName.some((word) => namesakes.includes(word));
}
