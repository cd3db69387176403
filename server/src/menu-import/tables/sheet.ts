import { visibleText } from '@yuzhny-stol/contract';
import { invalidInput } from '../../platform/refusal';

const MOST_ROWS = 20_000;
const MOST_COLUMNS = 250;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Tidied text. The last one is not empty. */
  cells: string[];
  /** A comma outside quotation marks has moved its cells out of their columns. */
  isShifted?: boolean;
}

/** Only the rows that hold something. */
export interface Sheet {
  /** Null where the file has no other. */
  name: string | null;
  rows: Row[];
  hidden?: boolean;
}

export function toSheet(name: string | null, grid: string[][]): Sheet {
  const rows: Row[] = [];
  for (const [index, written] of grid.entries()) {
    const cells = written.map((cell) => cell && visibleText(cell));
    while (cells.at(-1) === '') cells.pop();
    if (cells.length === 0) continue;
    if (cells.length > MOST_COLUMNS) {
      throw invalidInput({ field: 'columns', rule: 'too_many', limit: MOST_COLUMNS });
    }
    if (rows.push({ number: index + 1, cells }) > MOST_ROWS) {
      throw invalidInput({ field: 'rows', rule: 'too_many', limit: MOST_ROWS });
    }
  }
  return { name, rows };
}
