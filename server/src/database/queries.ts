import type { Page } from '@yuzhny-stol/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';

export const PAGE_SIZE = 30;

/** The row of a statement that always returns one, such as an insert. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** The database's default order misplaces Cyrillic. */
export function alphabetically(column: Column): SQL {
  return sql`${column} collate "und-x-icu"`;
}

/** Newest-first pages hold the rows that arrived before this position. */
export function positionOf(cursor: string | undefined): number {
  return Number(cursor ?? Number.MAX_SAFE_INTEGER);
}

/** Expects up to `PAGE_SIZE + 1` rows: the extra one only shows that there is more. */
export function toPage<Item>(rows: { cursor: number | string; item: Item }[]): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ item }) => item),
    nextCursor: last ? String(last.cursor) : null,
  };
}

/** The constraint, or for a missing value the column, over which the database refused a write. */
export function brokenRule(error: unknown): string | undefined {
  const cause = (error as { cause?: { constraint?: string; column?: string } }).cause;
  return cause?.constraint ?? cause?.column;
}

/** For `update … set`, which needs at least one column even when a PATCH changes nothing. */
export function changesTo<Changes extends object>(
  id: string,
  changes: Changes,
): Changes & { id: string } {
  return { ...changes, id };
}
