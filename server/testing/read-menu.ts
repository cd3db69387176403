import type { FileDish } from '../src/menu-import/entries/entry';
import {
  readMenuFile,
  type MenuFile,
  type ReadingOptions,
} from '../src/menu-import/read-menu-file';

type Lines = string[] | Buffer;

export const read = (lines: Lines, options?: ReadingOptions): Promise<MenuFile> =>
  readMenuFile(Buffer.isBuffer(lines) ? lines : Buffer.from(lines.join('\r\n')), options);

const shown = ({ category, name, portion, weightG, price }: FileDish): string =>
  [category, name, portion, weightG && `${weightG}g`, price].filter(Boolean).join(' | ');

/** A line for each dish of a file, then one for each row that was not taken. */
export async function dishesOf(lines: Lines, options?: ReadingOptions): Promise<string[]> {
  const { dishes, problems } = await read(lines, options);
  return [...dishes.map(shown), ...problems.map(({ row, reason }) => `${row}: ${reason}`)];
}
