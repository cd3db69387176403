import { isPriceLike, isWords } from './cells';
import {
  continuesHeader,
  isHeader,
  isNextHeader,
  joinHeaderRows,
  numbersTheColumns,
} from './headers';
import { readHeading, type Heading } from './headings';
import type { Row, Sheet } from './sheet';

/** A header and the rows under it. A sheet has several where its header is repeated. */
export interface Table {
  sheet: string | null;
  /** By column. Empty where the table has no header. */
  titles: string[];
  headings: Heading[];
  /** The rows above a sheet's first header. */
  preamble: Row[];
  rows: Row[];
}

const isDishLike = ({ cells }: Row): boolean => cells.some(isPriceLike) && cells.some(isWords);

function newTable(sheet: Sheet, titles: string[], preamble: Row[] = []): Table {
  return { sheet: sheet.name, titles, headings: titles.map(readHeading), preamble, rows: [] };
}

/** With no heading that is known, the header is the last full row above the first dish, if any. */
function tableWithoutKnownHeader(sheet: Sheet): Table[] {
  const first = sheet.rows.findIndex(isDishLike);
  if (first < 0) return [];
  const header = sheet.rows
    .slice(0, first)
    .findLastIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const table = newTable(
    sheet,
    sheet.rows[header]?.cells ?? [],
    sheet.rows.slice(0, Math.max(0, header)),
  );
  return [{ ...table, rows: sheet.rows.slice(header + 1) }];
}

/** «Цены на 1 марта | Кафе „Ромашка“» can pass for a header, until the real one follows. */
function wasOnlyATitle({ headings, rows }: Table, next: Row): boolean {
  const fields = headings.map(({ field }) => field);
  const hasDishes = [...rows, next].some(({ cells }) =>
    cells.some((cell, column) => fields[column] === 'price' && isPriceLike(cell)),
  );
  return !hasDishes && !(fields.includes('name') && fields.includes('price') && rows.length > 0);
}

export function findTables(sheet: Sheet): Table[] {
  const { rows } = sheet;
  const tables: Table[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    const [row, next] = [rows[index] as Row, rows[index + 1]];
    const table = tables.at(-1);
    const startsOver =
      tables.length === 1 &&
      table &&
      table.rows.length < 10 &&
      wasOnlyATitle(table, row) &&
      isHeader(row.cells) &&
      row.cells.some((cell) => readHeading(cell).field === 'name');

    if (
      !table
        ? !isHeader(row.cells)
        : !startsOver && !isNextHeader(row.cells, table.titles, table.headings)
    ) {
      if (!numbersTheColumns(row.cells)) table?.rows.push(row);
      continue;
    }
    if (startsOver) tables.pop();
    const preamble = tables.length === 0 ? rows.slice(0, index) : [];
    const hasTwoRows =
      next && !numbersTheColumns(next.cells) && continuesHeader(row.cells, next.cells);
    if (hasTwoRows) index += 1;
    tables.push(
      newTable(sheet, hasTwoRows ? joinHeaderRows(row.cells, next.cells) : row.cells, preamble),
    );
  }
  return tables.length > 0 ? tables : tableWithoutKnownHeader(sheet);
}
