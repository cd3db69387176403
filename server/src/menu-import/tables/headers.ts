import { isSize } from '../entries/sizes';
import { isPriceLike } from './cells';
import { FIT, readHeading, unitIn, type Heading } from './headings';

const isKnown = (cell: string): boolean => readHeading(cell).fit > 0;
const filled = (cells: string[]): string[] => cells.filter(Boolean);
const isSizeAlone = ({ field, fit, size }: Heading): boolean =>
  field === 'price' && fit === FIT.loose && size !== undefined;

export function countHeadings(cells: string[]): number {
  return cells.length > 1
    ? cells.filter((cell) => isKnown(cell.trim()) && !isSize(cell.trim())).length
    : 0;
}

/** Whether a row could be a sheet's first header. */
export function isHeader(cells: string[]): boolean {
  if (filled(cells).length < 2) return false;
  const headings = cells.map(readHeading);
  const fields = new Set(
    headings
      .filter((heading) => heading.fit > 0 && !isSizeAlone(heading))
      .map(({ field }) => field),
  );
  if (fields.has('name') && fields.size > 1) return true;
  if (cells.some(isPriceLike))
    return headings.some(({ field, fit }) => field === 'name' && fit === FIT.exact);
  return fields.has('price') || headings.filter(isSizeAlone).length > (fields.has('name') ? 0 : 1);
}

const plainPrice = /^(?:цена|стоимость|price)?[\s,(]*(?:руб[а-я]*|р|₽|rub)?[.):]*$/i;

/** Further down a dish may look like a header, «Стейк | цена по весу», so a new one has to resemble the one before. */
export function isNextHeader(cells: string[], titles: string[], before: Heading[]): boolean {
  if (cells.some(isPriceLike) || filled(cells).length < 2) return false;
  const headings = cells.map(readHeading);
  const isNamed = headings.some(({ field }) => field === 'name');
  const headsSameNames = headings.some(
    ({ field, fit }, column) =>
      field === 'name' && fit === FIT.exact && before[column]?.field === 'name',
  );
  return cells.some((cell, column) => {
    const heading = headings[column] as Heading;
    if (heading.field !== 'price') return false;
    if (headsSameNames) return true;
    const isFamiliar = isSizeAlone(heading) || plainPrice.test(cell) || titles.includes(cell);
    return isFamiliar && (isNamed || before[column]?.field === 'price');
  });
}

/** Forms number their columns under the header: 1, 2, 3. */
export function numbersTheColumns(cells: string[]): boolean {
  const numbers = filled(cells);
  return numbers.length > 1 && numbers.every((cell, index) => cell === String(index + 1));
}

/** Whether `lower` is the second row of the header `upper`, and not the first row under it. */
export function continuesHeader(upper: string[], lower: string[]): boolean {
  const nameColumn = upper.findIndex((cell) => readHeading(cell).field === 'name');
  const underName = lower[nameColumn] ?? '';
  const numbers = lower.filter(isPriceLike);
  // «25», «30» and «35» under one merged «Цена» are sizes.
  const areSizes =
    numbers.length > 1 && lower.some((cell, column) => isPriceLike(cell) && !upper[column]);
  if (numbers.length > 0)
    return areSizes && filled(lower).every((cell) => isPriceLike(cell) || isKnown(cell));
  if (underName) return countHeadings(lower) > 1;
  const isDetail = (cell: string, column: number): boolean =>
    cell !== '' && (isKnown(cell) || unitIn(cell) !== undefined || !upper[column]);
  return filled(lower).length > 1
    ? lower.some(isDetail)
    : lower.some((cell) => cell.length < 6 && isKnown(cell));
}

/** One heading a column. A merged cell of the upper row is stored in its first column only. */
export function joinHeaderRows(upper: string[], lower: string[]): string[] {
  let spanning = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above = '', below = ''] = [upper[column], lower[column]];
    spanning = above || spanning;
    if (!below) return above;
    const standsAlone = isKnown(below) && !isSize(below) && !isSize(spanning);
    // «Блюдо» over «Название» and «Описание» is only a title for both.
    if (standsAlone && (!above || (readHeading(below).fit === FIT.exact && !unitIn(below))))
      return below;
    return isSize(spanning) ? `${below} ${spanning}` : `${spanning} ${below}`.trim();
  });
}
