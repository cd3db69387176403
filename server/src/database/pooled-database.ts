import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { Connection, unavailable } from './connection';
import type { BareDatabase } from './engine';

const dialect = new PgDialect({ casing: 'snake_case' });

/** Outside a pool, `query` is all that Drizzle asks of its client. */
function sessionOn(
  client: Pick<Connection, 'query'>,
): NodePgSession<Record<string, never>, Record<string, never>> {
  return new NodePgSession(client as pg.Client, dialect, undefined);
}

/** `patience` is how long a statement may take. Without it, any time. */
export function openPooledDatabase(config: pg.PoolConfig, patience?: number): BareDatabase {
  const pool = new pg.Pool(config);
  // A lost connection fails the query that uses it. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  async function borrow<Result>(use: (connection: Connection) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch((error: unknown) => {
      throw unavailable(error);
    });
    const connection = new Connection(client as pg.PoolClient & pg.Client, patience);
    try {
      return await use(connection);
    } finally {
      client.release(connection.broken);
    }
  }

  const session = sessionOn({
    query: (statement, values) => borrow((connection) => connection.query(statement, values)),
  });
  // Drizzle's own pooled transaction never returns its client when `begin` fails.
  session.transaction = (work, config) =>
    borrow((connection) => sessionOn(connection).transaction(work, config));
  return { db: new NodePgDatabase(dialect, session, undefined), close: () => pool.end() };
}
