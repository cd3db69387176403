import { menuNameKey, readDish, splitPortion, type DishSize } from '@yuzhny-stol/contract';

const SIZE_WORD =
  '(?:мал(?:еньк|)(?:ая|ий|ый|ое|ые|ие)|средн(?:яя|ий|ее|ие)|больш(?:ая|ой|ое|ие)|стандарт(?:н(?:ая|ый|ое))?' +
  '|семейн(?:ая|ый)|мал\\.?|ср(?:ед)?\\.?|бол\\.?|мини|макси|целая|половинк?а|small|medium|large|regular|half|full|xs|s|m|l|xx?l)' +
  '(?: (?:порция|размер))?';
const onlySizeWord = new RegExp(`^${SIZE_WORD}$`, 'i');
const lastSizeWord = new RegExp(`^(.+?)[\\s,(–—-]+(${SIZE_WORD})\\)?$`, 'i');
/** A stand-in for a name, so that `splitPortion` has something to leave. */
const ANY_NAME = '§';

/** Whether the text is a size and nothing else: «30 см», «0,5 л», «Большая», «S (25 см)». */
export function isSize(text: string): boolean {
  if (text.length > 40) return false;
  const beforeInches = text.replace(/[\s(]*\d{1,2} ?(?:"|″|inch|дюйм[а-я]*)\)?$/i, '');
  if (onlySizeWord.test(beforeInches) || (beforeInches === '' && text !== '')) return true;
  const { name, portion } = splitPortion(`${ANY_NAME} ${text}`);
  const rest = name.slice(ANY_NAME.length).trim();
  // Without a unit, «110/229» may as well be two prices.
  return portion !== null && /[\p{L}½]/u.test(portion) && (rest === '' || onlySizeWord.test(rest));
}

/** «за кг» and «/л» are for one of them. */
export const withOneUnit = (text: string): string =>
  text.replace(/(за |per |\/ ?)(кг|kg|л)(?!\p{L})/iu, '$11 $2');

/** «S» and «XL» are sizes, but also what sets are called. */
export const isLetterSize = (text: string): boolean => /^(?:xs|s|m|x*l)$/i.test(text);

/** The size in a heading such as «Цена 30 см, руб», «Цена (большая)», «Цена 30» or «Цена за кг». */
export function sizeIn(heading: string): string | undefined {
  const bare = heading
    .replace(/[\s,(]*(?:руб[а-я]*|₽|rub)\.?\)?/i, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const { portion } = splitPortion(bare);
  const measured = portion && !/^1 ?шт/.test(portion) ? portion : undefined;
  return (
    measured ??
    lastSizeWord.exec(bare)?.[2] ??
    /^\p{L}+[\s,(_]+(\d\d|[01][.,]\d+)\)?$/u.exec(bare)?.[1]
  );
}

/** A name without the size at its end. A measure inside it, as in «Сет из 2 пицц 30 см и колы», stays. */
export function splitName(fullName: string): { name: string; size?: string } {
  const { name, portion } = splitPortion(fullName);
  const measured = portion !== null && fullName.startsWith(name) ? portion : undefined;
  const [, beforeWord, word] = lastSizeWord.exec(measured ? name : fullName) ?? [];
  const size = [word, measured].filter(Boolean).join(', ');
  return size ? { name: beforeWord ?? name, size } : { name: fullName };
}

export function measuresIn(portion: string): DishSize {
  return readDish({ name: '', portion }).size;
}

/** Equal for two spellings of one size: «0,5 л» and «500мл». Empty for none. */
export function sizeKey(portion: string | null | undefined, weightG?: number | null): string {
  if (!portion) return weightG ? `${weightG}g` : '';
  const { name: rest, portion: measured } = splitPortion(`${ANY_NAME} ${portion}`);
  const { grams, millilitres, pieces, centimetres } = measuresIn(measured ?? '');
  const amounts = Object.entries({ cm: centimetres, pcs: pieces, ml: millilitres, g: grams });
  const known = amounts.flatMap(([unit, amount]) => (amount ? [`${amount}${unit}`] : []));
  const words = known.length > 0 ? rest.slice(ANY_NAME.length) : portion;
  return known.join() + menuNameKey(words).replace(/[^\p{L}\d]/gu, '');
}
