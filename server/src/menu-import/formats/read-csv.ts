import { CsvError, parse } from 'csv-parse/sync';
import { damagedFile } from '../not-a-menu';
import { isPriceLike } from '../tables/cells';
import { countHeadings } from '../tables/headers';
import { toSheet, type Sheet } from '../tables/sheet';

const separators = [';', '\t', ',', '|'];
/** Excel's own note of the separator. */
const separatorLine = /^"?sep=(.)"?(?=[\r\n])/i;
const ROWS_TO_JUDGE_BY = 60;

function split(text: string, delimiter: string, mostRows?: number): string[][] {
  return parse(text, {
    delimiter,
    to: mostRows,
    ltrim: delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  });
}

/** By the header that it reveals or, in a file without one, by the rows that get a price. */
function fitness(text: string, separator: string): number {
  let rows: string[][];
  try {
    rows = split(text, separator, ROWS_TO_JUDGE_BY);
  } catch {
    return -1;
  }
  const priced = rows.filter((cells) => cells.length > 1 && cells.some(isPriceLike));
  return Math.max(0, ...rows.map(countHeadings)) * ROWS_TO_JUDGE_BY + priced.length;
}

function bestSeparator(text: string): string {
  const scores = separators.map((separator) => fitness(text, separator));
  // Where the start of the file is damaged, only its own separator runs into the damage.
  const best = Math.max(...scores) || Math.min(...scores);
  return separators[scores.indexOf(best)] ?? ';';
}

/** Programs write rows of one width and end each. A last row that does neither may end inside its price. */
function isCutOff(text: string, grid: string[][]): boolean {
  const [last = 0, ...others] = grid
    .map((cells) => cells.length)
    .filter((width) => width > 1)
    .reverse();
  const [usual = 0] = others;
  const isEven = others.length > 2 && others.every((width) => width === usual);
  return (
    isEven && last < usual && grid.at(-1)?.length === last && !/[\r\n]\s*$/.test(text.slice(-9))
  );
}

function readGrid(text: string, separator: string): string[][] {
  let grid;
  try {
    grid = split(text, separator);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw damagedFile(`a quotation mark in row ${Number(error.records) + 1} is never closed`);
  }
  if (isCutOff(text, grid)) throw damagedFile(`it ends in the middle of row ${grid.length}`);
  return grid;
}

/** Typed between commas, «Кола 0,5» is two cells, and the price is no longer under its heading. */
function markShiftedRows({ rows }: Sheet, grid: string[][]): void {
  let headerWidth = Infinity;
  for (const row of rows) {
    if (row.cells.some(isPriceLike)) row.isShifted = row.cells.length > headerWidth;
    else if (countHeadings(row.cells) > 1) headerWidth = grid[row.number - 1]?.length ?? Infinity;
  }
}

export function readCsv(text: string): Sheet {
  const body = text.replace(separatorLine, '');
  const separator = separatorLine.exec(text)?.[1] ?? bestSeparator(body);
  const grid = readGrid(body, separator);
  const sheet = toSheet(null, grid);
  if (separator === ',') markShiftedRows(sheet, grid);
  return sheet;
}
