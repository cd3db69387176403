import { sql } from 'drizzle-orm';
import type { Database } from '../engine';
import { rowsOf } from '../raw-rows';

/** Asked of the database, so that no new table is left out. Each follows those it refers to. */
export async function listTables(db: Database): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`with recursive chain (id, path) as (
        select oid, array[oid] from pg_class
        where relkind = 'r' and relnamespace = 'public'::regnamespace
        union all
        select conrelid, path || conrelid from chain join pg_constraint on confrelid = id
        where conrelid <> all (path)
      )
      select relname as name from chain join pg_class on oid = id
      group by relname order by max(cardinality(path)), relname`,
  );
  return tables.map(({ name }) => name);
}
