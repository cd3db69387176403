import { limits, visibleLine } from '@yuzhny-stol/contract';
import type { FileDish, Measure, Unit } from './entry';
import { plainDigits } from './plain-digits';
import { Fault } from './problems';
import { measuresIn, sizeKey } from './sizes';

const calories = /[\s,;/|(]*\d+(?:[.,]\d+)? ?(?:ккал|kcal)\.?\)?/gi;
const bareNumbers = /^\d+(?:[.,]\d+)?(?: ?[/+] ?\d+(?:[.,]\d+)?)*$/;
const oneWeight = /^(\d+(?:[.,]\d+)?) ?(?:(кг|kg)|гр?|грамм[а-я]*|gr?)\.?$/i;

/** A number under a plain «Вес» or «Объём» is in the unit that a dish could have. */
function unitOf(amount: number, { field, unit }: Measure): Unit | undefined {
  const isLargeUnit = amount < 4 || (amount < 10 && !Number.isInteger(amount));
  if (unit === 'volume') return isLargeUnit ? 'л' : 'мл';
  if (unit || field === 'size') return unit;
  return isLargeUnit ? 'кг' : 'г';
}

/** The cell as a label, with the unit that its heading gave. Empty where it holds no measure. */
function labelOf(measure: Measure): string {
  const text = plainDigits(visibleLine(measure.text))
    .replace(calories, '')
    .replace(/ ?(?:±|\+\/?-) ?\d+/, '')
    // The trade's «1/250» is one portion of that weight.
    .replace(/^1\/(?=\d{2})/, '')
    .replace(/^(?:размер|size|вес|об[ъь][её]м|диаметр):\s*/i, '')
    .replace(/^(\d{1,2}) (\d{3})(?!\d)/, '$1$2')
    .replace(/^(\d+)[.,]0+(?![\d/])/, '$1');
  if (!bareNumbers.test(text)) return text;
  // Nobody weighs a dish to a thousandth of a gram, so «1,200» of them is a thousand and more.
  if (measure.unit === 'г' && /^[1-9][.,]\d{3}$/.test(text)) return `${text.replace(/[.,]/, '')} г`;
  const amount = parseFloat(text.replace(',', '.'));
  if (amount === 0) return '';
  const unit = text === '1/2' ? undefined : unitOf(amount, measure);
  const number = text.replaceAll('.', ',').replace(/(,\d*[1-9])0+$/, '$1');
  return unit ? `${number} ${unit}` : number;
}

/** One weight is `weightG`. Any other measure is the portion, as the venue writes it. */
export function readMeasures(measures: Measure[]): Pick<FileDish, 'portion' | 'weightG'> | Fault {
  const labels = new Map<string, string>();
  let weightG: number | undefined;
  for (const measure of measures) {
    const label = labelOf(measure);
    if (label === '') continue;
    const [, amount, kilograms] = oneWeight.exec(label) ?? [];
    const grams = amount
      ? Math.round(Number(amount.replace(',', '.')) * (kilograms ? 1000 : 1))
      : measuresIn(label).grams;
    if (grams && grams > limits.weightG) return new Fault('bad_weight', label);
    weightG ??= grams || undefined;
    if (!amount && !labels.has(sizeKey(label))) labels.set(sizeKey(label), label);
  }
  return { portion: [...labels.values()].join(', ') || undefined, weightG };
}
