import { sql } from 'drizzle-orm';
import type { TestServer } from './test-server';

/** The names of the tables that have this text anywhere in any row. */
export async function tablesHolding(server: TestServer, text: string): Promise<string[]> {
  const tables = await server.rows<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { name } of tables) {
    const found = await server.rows(
      sql`select 1 from ${sql.identifier(name)} as whole where strpos(whole::text, ${text}) > 0`,
    );
    if (found.length > 0) holding.push(name);
  }
  return holding;
}
