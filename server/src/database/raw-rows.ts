import type { SQL } from 'drizzle-orm';
import type { Database } from './engine';

/** The rows of a statement that the query builder cannot express. */
export async function rowsOf<Row = Record<string, unknown>>(
  db: Database,
  statement: SQL,
): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}
