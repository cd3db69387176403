import { limits, readTypedNumber } from '@yuzhny-stol/contract';
import type { Entry } from './entry';
import { plainDigits } from './plain-digits';
import { Fault } from './problems';
import { isSize, withOneUnit } from './sizes';

const otherCurrency =
  /[$€₴₸₹£]|(?<!\p{L})(?:грн|тг|тенге|сум|сом|byn|usd|eur|kzt|uah|inr)(?!\p{L})/iu;
/** «Цена, коп.» and «тыс. руб.», but not a form's «руб. коп.». */
const otherScale = /(?<!\p{L})(?:тыс|cents|(?<!(?:\d|руб).{0,6})коп(?:ейк[а-я]+)?)(?!\p{L})/iu;
export const otherCurrencyIn = (text: string): string | undefined =>
  (otherCurrency.exec(text) ?? otherScale.exec(text))?.[0];

/** «190/100 г», «190 ₽ за 100 г», «1200 руб./кг». */
const priceByWeight = /^(\d[^/]{0,15}?) ?(?:\/|за) ?((?:50|100) ?(?:гр?|мл)|1 ?(?:кг|л))\.?$/i;
export const isPriceByWeight = (cell: string): boolean => priceByWeight.test(withOneUnit(cell));

/** «780.-», «450=», «450 руб./шт», and the «?» that Windows-1251 leaves of «₽». */
const trimmings =
  /\s?(?:[.,]?[-–—=]|\?|(?<=\D)\s?\/\s?(?:шт|порц[а-я]*)\.?)$|\s?rur$|\s?00 ?коп\.?$|^(?:руб\.?|ru[br]|р\.)\s?/i;

/** «450,000» can only be three decimals, and shows that «45,000» in the same file is too. */
export function hasThreeDecimals({ price }: Entry): boolean {
  return /^\d{3,}[.,]000$/.test(price);
}

export function readPrice(written: string, threeDecimals: boolean): number | Fault {
  if (written === '') return new Fault('no_price');
  const currency = otherCurrencyIn(written);
  if (currency) return new Fault('currency', currency);

  const text = plainDigits(written)
    .replace(trimmings, '')
    // An accountant's «450-00», and thousands parted by a dot or an apostrophe before decimals.
    .replace(/^(\d+)[-=](\d{2})$/, '$1,$2')
    .replace(/^(\d{1,3})\.(\d{3},\d+)/, '$1$2')
    .replace(/(?<=\d)['’](?=\d{3})/, '')
    .replace(threeDecimals ? /(?<=[.,]\d\d)0+(?!\d)/ : /(?<=[.,]\d\d)0{2,}(?!\d)/, '');
  const price = /^\d+[.,]\d{4,}$/.test(text) ? 'kopecks' : readTypedNumber(text);
  if (price === 'kopecks') return new Fault('kopecks', written);
  // With nothing to go by, «45,000» is as likely 45 roubles as 45 thousand.
  if (typeof price !== 'number' || /^\d\d,000$/.test(text)) {
    return new Fault(/\d\D{0,6}[/\n]\D*\d/.test(text) ? 'several_prices' : 'bad_price', written);
  }
  return price >= 1 && price <= limits.price ? price : new Fault('price_range', written);
}

const partsOf = (cell: string): string[] =>
  cell
    .split(/[/\n;|]/)
    .map((part) => part.trim())
    .filter(Boolean);

/** «30 см – 590» as its size and its price. */
function labelledPrice(part: string): { size: string; price: string } | undefined {
  const [, size = '', price = ''] = /^(.{1,40}?)\s*[-–—:=]\s*(\d.*)$/.exec(part) ?? [];
  return isSize(size) ? { size, price } : undefined;
}

/** «145/180» beside «240 мл/350 мл», or «30 см – 590; 40 см – 790», is an entry for each size. */
export function splitPrices(entry: Entry): Entry[] {
  const [, price, size] = priceByWeight.exec(withOneUnit(entry.price)) ?? [];
  if (price && size) return [{ ...entry, price, measures: [{ field: 'size', text: size }] }];

  const prices = partsOf(entry.price);
  const labelled = prices.map(labelledPrice).filter((part) => part !== undefined);
  if (prices.length < 2 && labelled.length === 0) return [entry];
  const measuresOf = (place: number): Entry['measures'] =>
    entry.measures.flatMap((measure) => {
      const parts = partsOf(measure.text);
      // «25/30 см» names its unit once.
      const unit = /(?<=\d) ?\p{L}+\.?$/u.exec(measure.text)?.[0] ?? '';
      const text = (parts[place] ?? '').replace(/\d$/, (digit) => digit + unit);
      return parts.length === prices.length ? [{ ...measure, text }] : [];
    });

  if (labelled.length === prices.length) {
    return labelled.map(({ size, price }, place) => ({
      ...entry,
      price,
      measures: [{ field: 'size', text: size }, ...measuresOf(place)],
    }));
  }
  const areSizes =
    prices.every((price) => /^\d[\d ]*(?:[.,]\d+)? ?(?:₽|р|руб)?\.?$/i.test(price)) &&
    measuresOf(0).length > 0;
  return areSizes
    ? prices.map((price, place) => ({ ...entry, price, measures: measuresOf(place) }))
    : [entry];
}
