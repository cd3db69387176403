import { SET } from './choose-kind';
import { DRINK } from './courses';
import { habits } from './lexicon/habits';
import type { DishFacts, DishReading } from './meaning';
import { takeMeasures, type DishSize } from './measures';
import { readCategory } from './read-category';
import { readMeaning } from './read-meaning';
import { readName } from './read-name';
import { readTerms, type Said } from './read-terms';
import { remembering } from './remembering';
import type { Term } from './terms';
import { termOf } from './vocabulary';

const oneSlice = /(?:кусок|кусочек|слайс)(?![а-я])/i;
const SLICE_GRADE = -3;

/** An omelette's size. It stays in the name on a menu, so it is none of the measures. */
const eggsAsPieces = (name: string): string =>
  name
    .replace(/двух(?= яиц)/i, '2')
    .replace(/тр[её]х(?= яиц)/i, '3')
    .replace(/(?:\sиз\s)?(\d)-?х?\s?(?:яиц|яйца(?![а-я]))/i, ' $1 шт ');

const within = (number: number, low: number, high: number): boolean =>
  number >= low && number <= high;

/** What a number without a unit measures: «Маргарита 30», «Морс 0,5», «Наггетсы 9». */
function bareMeasure(
  number: number,
  kind: Term | undefined,
  course?: string,
): DishSize | undefined {
  const isDrink = (kind?.course ?? course) === DRINK;
  const amount = isDrink ? 'millilitres' : 'grams';
  if (number >= 100) return { [amount]: Math.round(number) };
  if (number <= 3 && (isDrink || !Number.isInteger(number)))
    return { [amount]: Math.round(number * 1000) };
  const unit = habits[kind?.id ?? '']?.number;
  if (unit === 'centimetres') return within(number, 15, 60) ? { centimetres: number } : undefined;
  // «Сет 3» is the third set.
  if (unit === 'pieces' && number >= (kind?.id === SET ? 12 : 1))
    return { pieces: Math.round(number) };
  return number === 1 && kind?.id !== SET ? {} : undefined;
}

/** The one number that may be a size: the last thing said, or the count in «6 наггетсов». */
function bareNumber(said: readonly Said[]): Said | undefined {
  const telling = said.filter(({ term }) => term.role !== 'aside' && term.role !== 'grade');
  const numbers = telling.filter(({ term }) => term.role === 'number');
  const [number] = numbers;
  if (!number || numbers.length > 1) return undefined;
  const countsKind = number === telling[0] && telling[1]?.term.role === 'kind';
  const endsName = number === telling.at(-1) && telling.length > 1;
  return endsName || countsKind || number.term.id.includes('.') ? number : undefined;
}

function read(name: string, categoryName: string, portion: string): DishReading {
  const category = readCategory(categoryName);
  const inName = takeMeasures(eggsAsPieces(name));
  const inPortion = takeMeasures(portion);
  const size = { ...category.size, ...inName.size, ...inPortion.size };
  const { kind, said: ofName } = readName(inName.rest, category, size);
  // A portion may be more than a size: «большая, с курицей».
  const ofPortion = readTerms(inPortion.rest);
  const isNumber = ({ term }: Said): boolean => term.role === 'number';

  let said = [...ofName, ...ofPortion.filter((one) => !isNumber(one))];
  for (const number of [ofPortion.find(isNumber), bareNumber(ofName)]) {
    const measure = number && bareMeasure(Number(number.term.id), kind, category.course);
    if (!measure) continue;
    Object.assign(size, { ...measure, ...size });
    said = said.filter((other) => other !== number);
  }
  const reads = habits[kind?.id ?? '']?.reads;
  const grade = said
    .map(({ term }) => (term.role === 'name' ? termOf(reads?.[term.id] ?? term.id) : term).grade)
    .findLast((one) => one !== undefined);
  if (grade !== undefined) size.grade = grade;
  const meaning = readMeaning(said, kind, category);
  if (kind?.id !== 'пицца') return { meaning, size };
  // A pizza's slices are not portions to be evened out, and one is not as wide as the whole.
  delete size.pieces;
  const isSlice = oneSlice.test(name) || oneSlice.test(portion);
  return { meaning, size: isSlice ? { grams: size.grams, grade: SLICE_GRADE } : size };
}

const readOnce = remembering((texts) => read(...(JSON.parse(texts) as Parameters<typeof read>)));

/** Reads what a dish is, and how large, from all that its menu says of it. */
export function readDish({ name, category = '', portion, weightG }: DishFacts): DishReading {
  const { meaning, size } = readOnce(JSON.stringify([name, category, portion ?? '']));
  return { meaning, size: weightG ? { ...size, grams: weightG } : size };
}
