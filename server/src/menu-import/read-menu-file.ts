import {
  limits,
  type MenuColumn,
  type MenuColumnField,
  type MenuImportQuery,
  type RowProblem,
} from '@yuzhny-stol/contract';
import { invalidInput } from '../platform/refusal';
import type { Entry, FileDish } from './entries/entry';
import { gatherCards } from './entries/gather-cards';
import { Fault, rowProblem, type Findings } from './entries/problems';
import { readEntry } from './entries/read-entry';
import { hasThreeDecimals, splitPrices } from './entries/read-price';
import { decodeText } from './formats/decode-text';
import { readCsv } from './formats/read-csv';
import { readXlsx } from './formats/read-xlsx';
import { readYml } from './formats/read-yml';
import { notAMenu, unknownFormat } from './not-a-menu';
import { readSheets } from './tables/read-sheets';

export interface ReadingOptions extends Pick<MenuImportQuery, 'encoding' | 'columns'> {
  /** The `menuNameKey` of each dish that the venue has, to know one whose price was left out. */
  knownDishes?: ReadonlySet<string>;
}

export interface MenuFile {
  dishes: FileDish[];
  problems: RowProblem[];
  columns: MenuColumn[];
}

/** The format is told by the content, since a name says little: `.yml`, `.xml`, `.txt`, none. */
async function readEntries(
  bytes: Buffer,
  { encoding, columns = [], knownDishes = new Set() }: ReadingOptions,
): Promise<Findings<Entry> & Pick<MenuFile, 'columns'>> {
  const choices = new Map(columns.map((choice) => choice.split(':') as [string, MenuColumnField]));
  const start = bytes.toString('latin1', 0, 4);
  if (start === 'PK\x03\x04') return readSheets(await readXlsx(bytes), choices, knownDishes);
  if (start === '\xD0\xCF\x11\xE0') {
    throw notAMenu(
      'old_excel',
      'The file is in the old XLS format or has a password. Save it as XLSX, without one',
    );
  }
  if (start === '') throw notAMenu('no_dishes', 'The file is empty');
  if (start === '%PDF') throw unknownFormat();

  const text = decodeText(bytes, encoding);
  if (/^\s*<[?!a-z]/i.test(text)) return { items: readYml(text), problems: [], columns: [] };
  if (/^\s*(?:\{\s*"|\[\s*\{|\{\\rtf)/.test(text)) throw unknownFormat();
  return readSheets([readCsv(text)], choices, knownDishes);
}

/** What a file says, not yet compared with today's menu. Refuses one that cannot be read without guessing. */
export async function readMenuFile(bytes: Buffer, options: ReadingOptions = {}): Promise<MenuFile> {
  const { items, problems, columns } = await readEntries(bytes, options);
  const threeDecimals = items.some(hasThreeDecimals);
  const dishes: FileDish[] = [];
  for (const entry of items.flatMap(splitPrices)) {
    const dish = readEntry(entry, threeDecimals);
    if (dish instanceof Fault) problems.push(rowProblem(entry, dish));
    else dishes.push(dish);
  }
  const cards = gatherCards(dishes);
  if (cards.items.length > limits.dishesPerVenue) {
    throw invalidInput({ field: 'dishes', rule: 'too_many', limit: limits.dishesPerVenue });
  }
  if (items.length === 0) {
    const causes = problems.slice(0, 1).map(({ row, message }) => `Row ${row}: ${message}`);
    throw notAMenu('no_dishes', ['The file has no dish with a price', ...causes].join('. '));
  }

  const bySheet = new Map([...problems, ...items].map(({ sheet }) => [sheet, [] as RowProblem[]]));
  for (const problem of [...problems, ...cards.problems]) bySheet.get(problem.sheet)?.push(problem);
  const inOrder = [...bySheet.values()].flatMap((ofSheet) => ofSheet.sort((a, b) => a.row - b.row));
  return { dishes: cards.items, problems: inOrder, columns };
}
