import {
  countCodePoints,
  idField,
  limits,
  readTypedNumber,
  visibleLine,
  visibleText,
} from '@yuzhny-stol/contract';
import type { Entry, FileDish } from './entry';
import { plainText } from './plain-text';
import { Fault } from './problems';
import { readAvailability } from './read-availability';
import { readMeasures } from './read-measures';
import { readPrice } from './read-price';

/** The marks that a wrong encoding leaves in Russian text, also one applied long before this file. */
const garbled = new RegExp(
  [
    '\uFFFD',
    String.raw`(?<![\p{L}?!])\?{3}`,
    // UTF-8 read as Windows-1251 or as Latin-1, and Windows-1251 read as Latin-1.
    '(?:[РС][^\\0-\\x7F«»А-я]){2}',
    '(?:[ÐÑ][^\\0-\\x7F]){2}',
    '[À-ÿ]{4}',
    // DOS and KOI8 text read as Windows-1251.
    '[ЂЃѓЉЊЌЋЏђљњќћџЈјЅѕ¤¦¬]',
    String.raw`(?<!\p{L})[а-я][А-Я]{3}`,
  ].join('|'),
  'u',
);

function faultIn(
  text: string | null | undefined,
  limit: number,
  isOurs: boolean,
): Fault | undefined {
  if (!text) return undefined;
  if (text.length > limit && countCodePoints(text) > limit)
    return new Fault('too_long', text, limit);
  if (/[\p{Cs}\0-\x08\x0E-\x1F\x7F]/u.test(text))
    return new Fault('garbled', text.replace(/[\p{Cs}\p{Cc}]/gu, '�'));
  if (isOurs) return undefined;
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return new Fault('date', text);
  return garbled.test(text) ? new Fault('garbled', text) : undefined;
}

function readAvailable({ available, soldOut }: Entry): boolean | undefined | Fault {
  // Under «Стоп-лист» any mark but a plain no takes the dish off.
  const isStopped = soldOut ? !/^(?:нет|no|false|ложь|0|[-–—])$/i.test(soldOut) : false;
  if (isStopped) return false;
  if (available) return readAvailability(available) ?? new Fault('bad_availability', available);
  return soldOut === undefined ? undefined : true;
}

function readPointsPrice({ pointsPrice }: Entry): number | null | undefined | Fault {
  if (pointsPrice === undefined) return undefined;
  if (/^(?:0?|нет|no)$/i.test(pointsPrice)) return null;
  const points = readTypedNumber(pointsPrice, 'other');
  const isValid = typeof points === 'number' && points >= 1 && points <= limits.price;
  return isValid ? points : new Fault('bad_points_price', pointsPrice);
}

/** In a row of our own export the portion is a label whatever it says, and an empty cell is none. */
function readOwnMeasures({ measures }: Entry): Pick<FileDish, 'portion' | 'weightG'> | Fault {
  const size = measures.find(({ field }) => field === 'size');
  const weights = measures.filter(({ field }) => field === 'weight');
  const read = readMeasures(weights);
  if (read instanceof Fault) return read;
  return {
    portion: size ? visibleLine(size.text) || read.portion || null : read.portion,
    weightG: read.weightG ?? (weights.length > 0 ? null : undefined),
  };
}

export function readEntry(entry: Entry, threeDecimals: boolean): FileDish | Fault {
  const { sheet, row, category } = entry;
  const id = entry.id ? idField.safeParse(entry.id).data : undefined;
  const tidy = id ? (text: string): string => text : plainText;
  const name = visibleLine(tidy(entry.name));
  if (name === '') return new Fault('no_name');
  const price = entry.currency
    ? new Fault('currency', entry.currency)
    : readPrice(entry.price, threeDecimals);
  if (price instanceof Fault) return price;
  const size = id ? readOwnMeasures(entry) : readMeasures(entry.measures);
  if (size instanceof Fault) return size;
  const available = readAvailable(entry);
  if (available instanceof Fault) return available;
  const pointsPrice = readPointsPrice(entry);
  if (pointsPrice instanceof Fault) return pointsPrice;
  const description =
    entry.description === undefined ? undefined : visibleText(tidy(entry.description)) || null;

  const isOurs = id !== undefined;
  return (
    faultIn(name, limits.name, isOurs) ??
    faultIn(category, limits.name, isOurs) ??
    faultIn(size.portion, limits.portion, isOurs) ??
    faultIn(description, limits.description, isOurs) ?? {
      sheet,
      row,
      id,
      category,
      name,
      price,
      ...size,
      description,
      available,
      pointsPrice,
    }
  );
}
