import type { MenuColumnField } from '@yuzhny-stol/contract';
import { readAvailability } from '../entries/read-availability';
import { otherCurrencyIn } from '../entries/read-price';
import { isBlank, isPriceLike, isWords } from './cells';
import type { Row } from './sheet';
import { FIT, isQuantity, readHeading, unitIn, type Heading } from './headings';

export interface Column extends Heading {
  index: number;
  title: string;
  /** Its cells that say something, in rows that have more than one. */
  values: string[];
  /** The field is a guess. */
  unclear?: boolean;
}

const mostly = ({ values }: Column, test: (cell: string) => boolean): boolean =>
  values.filter(test).length * 2 > values.length;
const distinct = ({ values }: Column): number => new Set(values).size;

export const holding = (columns: Column[], ...fields: MenuColumnField[]): Column[] =>
  columns.filter(({ field }) => fields.includes(field));

function ignore(columns: Column[]): void {
  for (const column of columns) column.field = 'ignored';
}

/** A loose heading, such as «Статус», counts only if what stands under it agrees. */
function isBorneOut(column: Column): boolean {
  if (column.fit > FIT.loose || column.values.length === 0) return true;
  if (column.field === 'price') return mostly(column, isPriceLike);
  if (column.field === 'available')
    return column.values.every((cell) => readAvailability(cell) !== null);
  return mostly(column, isWords);
}

function readColumn(index: number, title: string, rows: Row[], choice?: MenuColumnField): Column {
  const values = rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell));
  const column = { ...readHeading(title), index, title, values };
  if (choice) {
    const [unit, currency] = [column.unit ?? unitIn(title), otherCurrencyIn(title)];
    return { ...column, unit, currency, field: choice, fit: FIT.chosen };
  }
  return isBorneOut(column) ? column : { ...column, field: 'ignored' };
}

/** Ignores all but the best, and returns those that tie. An empty column yields to a filled one. */
function keepBest(rivals: Column[]): Column[] {
  const rank = ({ fit, values }: Column): number => (values.length > 0 ? fit : fit - FIT.exact);
  const top = Math.max(...rivals.map(rank));
  const best = rivals.filter((column) => rank(column) === top);
  // Copies of one column leave nothing to ask.
  const tied =
    new Set(best.map(({ values }) => values.join('\n'))).size > 1 ? best : best.slice(0, 1);
  ignore(rivals.filter((column) => !tied.includes(column)));
  return tied;
}

function askWhich(tied: Column[]): void {
  if (tied.length < 2) return;
  for (const column of tied) column.unclear = true;
  ignore(tied.slice(1));
}

/** «Раздел» and «Категория» are two levels when one divides the other. */
function chooseCategories(columns: Column[], rows: Row[]): void {
  const tied = keepBest(holding(columns, 'category'));
  const [wide, narrow] = tied.toSorted((a, b) => distinct(a) - distinct(b));
  if (wide && narrow && tied.length === 2 && holding(columns, 'subcategory').length === 0) {
    const pairs = new Set(rows.map(({ cells }) => `${cells[wide.index]}\n${cells[narrow.index]}`));
    const isNested =
      distinct(wide) < distinct(narrow) && pairs.size < distinct(wide) * distinct(narrow);
    if (isNested || /родител|parent/i.test(wide.title)) return void (narrow.field = 'subcategory');
  }
  askWhich(tied);
}

/** The weight or size columns that go with the price columns, one for one: «Вес | Цена | Вес | Цена». */
export function pairedMeasures(columns: Column[]): Column[][] {
  const prices = holding(columns, 'price');
  return [holding(columns, 'size'), holding(columns, 'weight')].filter(
    (measures) => measures.length > 1 && measures.length === prices.length,
  );
}

function choosePrices(columns: Column[]): void {
  const prices = holding(columns, 'price');
  const alike = (a: Column, b: Column): boolean =>
    a.title.replace(/\d/g, '') === b.title.replace(/\d/g, '');
  if (
    pairedMeasures(columns).length > 0 &&
    prices.every((price) => alike(price, prices[0] as Column))
  )
    return;

  // Beside a plain price, «Цена за 100 г» is another way to state it and not a size.
  const hasPlain = prices.some(({ size }) => !size);
  const plain = prices.filter(({ size, title }) => !size || (hasPlain && /за |per /i.test(title)));
  const tied = keepBest(plain);
  if (tied.length > 1 && tied.every(({ fit }) => fit === FIT.chosen)) {
    for (const column of tied)
      column.size ??= column.title.replace(/цена|price/i, '').replace(/^[\s,:]+/, '') || undefined;
  } else {
    askWhich(tied);
  }
  const sized = prices.filter((column) => !plain.includes(column) && column.fit < FIT.chosen);
  for (const size of new Set(sized.map((column) => column.size))) {
    askWhich(keepBest(sized.filter((column) => column.size === size)));
  }
}

/** «350 | грамм», as a map service's price list has it. */
function takeQuantityWithUnits(columns: Column[]): void {
  const [units] = holding(columns, 'unit');
  const quantity = columns.find(({ title, fit }) => fit < FIT.chosen && isQuantity(title));
  const areMeasures = units?.values.some((cell) => unitIn(cell) === 'г' || unitIn(cell) === 'мл');
  if (quantity && areMeasures) quantity.field = 'size';
}

/** Says what each column holds, by the caller's choice or else by its heading. */
export function chooseColumns(
  titles: string[],
  allRows: Row[],
  choiceFor: (index: number) => MenuColumnField | undefined,
): Column[] {
  const rows = allRows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), titles.length);
  const columns = Array.from({ length: width }, (_, index) =>
    readColumn(index, titles[index] ?? '', rows, choiceFor(index)),
  );
  for (const field of [
    'name',
    'subcategory',
    'available',
    'soldOut',
    'pointsPrice',
    'id',
  ] as const) {
    askWhich(keepBest(holding(columns, field)));
  }
  takeQuantityWithUnits(columns);
  chooseCategories(columns, rows);
  choosePrices(columns);
  return columns;
}

/** Offers a column for the name and for the price where no heading names one, if both can be had. */
export function guessMissing(columns: Column[]): void {
  const free = columns.filter(({ field, fit }) =>
    field === 'ignored' ? fit < FIT.chosen : field === 'category' && fit === FIT.loose,
  );
  const couldBeNames = (column: Column): boolean =>
    mostly(column, isWords) && distinct(column) * 4 > column.values.length;
  const couldBePrices = (column: Column): boolean =>
    mostly(column, (cell) => isPriceLike(cell) && /[1-9]/.test(cell));
  const name = holding(columns, 'name')[0] ?? free.find(couldBeNames);
  const price = holding(columns, 'price')[0] ?? free.findLast(couldBePrices);
  if (!name || !price) return;
  // Beside a heading of price, the only column of words leaves nothing to ask.
  const unclear = price.field !== 'price' || free.filter(couldBeNames).length > 1;
  if (name.field !== 'name') Object.assign(name, { field: 'name', unclear });
  if (price.field !== 'price') Object.assign(price, { field: 'price', unclear: true });
}

/** Several menus across one sheet: after a price come more names, under the same heading of price. */
export function standSideBySide(columns: Column[]): boolean {
  const firstPrice = columns.find(({ title }) => readHeading(title).field === 'price');
  const marks = columns.map((column) => {
    const isPrice = firstPrice ? column.title === firstPrice.title : mostly(column, isPriceLike);
    if (isPrice) return 'p';
    const { field } = readHeading(column.title);
    if (field === 'name' || (field === 'ignored' && mostly(column, isWords))) return 'n';
    return column.values.length === 0 ? ' ' : '-';
  });
  // Without headings only a gap tells a second menu from a description and a weight.
  return (firstPrice ? /n.*p.*n.*p/ : /np+ +p?np/).test(marks.join(''));
}
