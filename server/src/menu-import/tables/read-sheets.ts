import { menuNameKey, type MenuColumn, type MenuColumnField } from '@yuzhny-stol/contract';
import type { Entry } from '../entries/entry';
import { rowProblem, type Findings } from '../entries/problems';
import { groupBy } from '../group-by';
import { notAMenu } from '../not-a-menu';
import {
  chooseColumns,
  guessMissing,
  holding,
  standSideBySide,
  type Column,
} from './choose-columns';
import { findTables, type Table } from './find-tables';
import { readRows, type Run } from './read-rows';
import type { Sheet } from './sheet';

/** The tables under one header, wherever it recurs. One answer about its columns serves them all. */
interface Layout {
  runs: Run['tables'][];
  columns: Column[];
  keyOf(column: number): string;
}

/** A template's own notes and sample rows. */
const notMenus =
  /^(?:пример|образец|инструкци|справ|example|sample|manual|instruction|help|readme)/i;
const namelessSheet =
  /^(?:лист|sheet|таблица|table|страница|page|меню|menu|прайс(?:-лист)?|export|данные|data|товары)[\s_]*\d*$/i;

function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

function runsOf(sheet: Sheet): Table[][] {
  const runs: Table[][] = [];
  for (const table of findTables(sheet)) {
    const last = runs.at(-1);
    if (last && !table.headings.some(({ field }) => field === 'name')) last.push(table);
    else runs.push([table]);
  }
  return runs;
}

function findLayouts(sheets: Sheet[], choices: ReadonlyMap<string, MenuColumnField>): Layout[] {
  const byHeader = groupBy(sheets.flatMap(runsOf), ([first]) =>
    menuNameKey(first?.titles.join('|') ?? ''),
  );
  return [...byHeader.values()].map((runs, place) => {
    const keyOf = (column: number): string =>
      `${place > 0 ? place + 1 : ''}${columnLetters(column)}`;
    const titles = runs[0]?.[0]?.titles ?? [];
    const rows = runs.flat().flatMap((table) => table.rows);
    const columns = chooseColumns(titles, rows, (column) => choices.get(keyOf(column)));
    if (standSideBySide(columns)) {
      throw notAMenu(
        'side_by_side',
        'The file has several menus side by side. Put them one under another, or each on its own sheet',
      );
    }
    return { runs, columns, keyOf };
  });
}

const firstRowOf = ({ tables }: Run): number => tables[0]?.rows[0]?.number ?? 0;

const isComplete = ({ columns }: Pick<Layout, 'columns'>): boolean =>
  holding(columns, 'name').length > 0 && holding(columns, 'price').length > 0;

function describeColumns({ runs, columns, keyOf }: Layout): MenuColumn[] {
  return columns
    .filter(({ title, values }) => title || values.length > 0)
    .map(({ index, title, values, field, unclear = false }) => ({
      key: keyOf(index),
      sheet: runs[0]?.[0]?.sheet ?? null,
      heading: title.slice(0, 60),
      samples: values.slice(0, 3).map((value) => value.slice(0, 40)),
      field,
      unclear,
    }));
}

function refuseUnclear(columns: MenuColumn[]): void {
  const unclear = columns.filter((column) => column.unclear);
  if (unclear.length === 0) return;
  const named = unclear.map(({ key, heading }) => (heading ? `${key} ("${heading}")` : key));
  const guess = unclear.map(({ key, field }) => `${key}:${field}`);
  const message = `The headings do not say what to take from column ${named.join(', ')}. Say which column is which, such as columns=${guess.join()}`;
  throw notAMenu('columns', message, { columns });
}

/** Turns every table of a file into entries. A sheet that is left out is reported. */
export function readSheets(
  sheets: Sheet[],
  choices: ReadonlyMap<string, MenuColumnField>,
  knownDishes: ReadonlySet<string>,
): Findings<Entry> & { columns: MenuColumn[] } {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  const wanted = filled.filter(
    ({ name, hidden }) => filled.length === 1 || !(hidden || notMenus.test(name ?? '')),
  );
  const layouts = findLayouts(wanted, choices);
  // Beside a menu, a table without a heading of price is something else, such as a list of recipes.
  const hasMenu = layouts.some(isComplete);
  for (const { columns } of layouts) {
    if (!hasMenu || holding(columns, 'price').length > 0) guessMissing(columns);
  }
  if (!layouts.some(isComplete)) {
    throw notAMenu(
      'no_dishes',
      'The file has no table with a column of names and a column of prices',
    );
  }
  const columns = layouts.flatMap(describeColumns);
  refuseUnclear(columns);

  const runs = layouts.flatMap((layout) =>
    layout.runs.map((tables) => ({ tables, columns: layout.columns })),
  );
  const bySheet = groupBy(runs, ({ tables }) => tables[0]?.sheet ?? '');
  const menuSheets = filled.filter(({ name }) => bySheet.get(name ?? '')?.some(isComplete));
  const found: Findings<Entry> = { items: [], problems: [] };
  for (const sheet of filled) {
    const { name, rows } = sheet;
    if (menuSheets.includes(sheet)) {
      const own = (bySheet.get(name ?? '') ?? []).sort((a, b) => firstRowOf(a) - firstRowOf(b));
      const namesCategory = menuSheets.length > 1 && name && !namelessSheet.test(name);
      readRows(own, namesCategory ? name : '', knownDishes, found);
    } else {
      found.problems.push(
        rowProblem({ sheet: name, row: rows[0]?.number ?? 1, name: '' }, 'skipped_sheet'),
      );
    }
  }
  return { ...found, columns };
}
