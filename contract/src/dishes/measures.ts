/** What is known of how large a dish is. Each measure is for the whole portion. */
export interface DishSize {
  grams?: number;
  millilitres?: number;
  pieces?: number;
  /** Across a pizza or a pie. */
  centimetres?: number;
  /** A size in words, from -3 (a slice) and -2 (mini, a half) through 0 (standard) to 2 (XL, family). */
  grade?: number;
}

type Measure = Exclude<keyof DishSize, 'grade'>;

/** Latin look-alikes are listed too, since menus mix the alphabets: «30 cм». */
const units: [spellings: string, measure: Measure, factor: number][] = [
  ['килограмм[а-я]*|[кk]г|kg', 'grams', 1000],
  ['грамм?[а-я]*|г[рp]?|gr?', 'grams', 1],
  ['миллилитр[а-я]*|мл|ml', 'millilitres', 1],
  ['литр[а-я]*|лт?|lt?', 'millilitres', 1000],
  ['штук[аи]?|штуч[а-я]+|шт|кусоч[а-я]+|куск[а-я]+|кус|шарик(?:а|ов)?|pcs?', 'pieces', 1],
  ['сантиметр[а-я]*|[сc][мm]|sm', 'centimetres', 1],
];

const NUMBER = String.raw`\d{1,5}(?:[.,]\d{1,3})?`;
const NO_LETTER = '(?![a-zа-яё])';
const unitPatterns = units.map(([spellings]) => new RegExp(`^(?:${spellings})$`, 'i'));
/** «2 × 0,5 л», «250/50 г», «Ø 30 см». */
const measurePattern = new RegExp(
  String.raw`(?:[ø⌀]\s?)?(?:(\d{1,2})\s?[xх×*]\s?)?(${NUMBER}(?:\s?[/+]\s?${NUMBER}){0,4})[\s-]?` +
    `(${units.map(([spellings]) => spellings).join('|')})${NO_LETTER}\\.?`,
  'gi',
);
const halfPattern = /(?<![\d/])(?:1[/⁄]2|½|0[.,]5(?=\s?порц))(?![\d/])(?:\s?порц[а-я]*\.?)?/gi;
const caloriesPattern = /\d+\s?(?:к?кал|kcal)[а-я]*/gi;
/** The trade's «250/50» and «1/250», which leave out the grams. */
const yieldPattern = /(?<![\d.,])(?:\d{2,4}(?:\/\d{1,3}){1,4}|1\/\d{2,4})(?![\d.,])/g;

const parseNumber = (text: string): number => Number(text.replace(',', '.'));

const sumOf = (list: string): number =>
  list
    .replace(/^1\//, '')
    .split(/[/+]/)
    .reduce((sum, part) => sum + parseNumber(part), 0);

interface Measured {
  size: DishSize;
  /** The measures as they were written. */
  labels: string[];
  /** The text without them. */
  rest: string;
}

/** Takes the measures out of a name or a portion. Of two in one unit, the first counts. */
export function takeMeasures(text: string): Measured {
  const size: DishSize = {};
  const labels: string[] = [];
  if (!/[\d½]/.test(text)) return { size, labels, rest: text };

  const take = (label: string): string => {
    labels.push(label);
    return ' ';
  };
  const rest = text
    .replace(caloriesPattern, ' ')
    .replace(halfPattern, (label) => {
      size.grade = -2;
      return take(label);
    })
    .replace(measurePattern, (label, times: string | undefined, list: string, unit: string) => {
      const [, measure, factor] = units[unitPatterns.findIndex((one) => one.test(unit))] ?? [];
      // «250/50 г» is a dish and its sauce, but «25/30 см» is a choice that the name leaves open.
      const isChoice = measure !== 'grams' && /^(?!1\/).*\//.test(list);
      const amount = Math.round(sumOf(list) * (factor ?? 1) * Number(times ?? 1));
      if (measure && !isChoice && amount > 0) size[measure] ??= amount;
      return take(label);
    })
    .replace(yieldPattern, (label) => {
      size.grams ??= sumOf(label);
      return take(label);
    });
  return { size, labels, rest };
}

/** «Маргарита (30 см)» is «Маргарита» in the portion «30 см». The portion is null if it has none. */
export function splitPortion(fullName: string): { name: string; portion: string | null } {
  const { labels, rest } = takeMeasures(fullName);
  const name = rest
    .replace(/[([][\s,;/]*[)\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ([,;)\]])/g, '$1')
    .replace(/^[\s,;:/|–—-]+|[\s,;:/|–—-]+$/g, '');
  if (labels.length === 0 || name === '') return { name: fullName, portion: null };
  const inOrder = labels.sort((a, b) => fullName.indexOf(a) - fullName.indexOf(b));
  return { name, portion: inOrder.join(', ') };
}
