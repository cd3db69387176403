import { SECOND } from '@yuzhny-stol/contract';
import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { Connection, PATIENCE, unavailable } from './connection';
import { drizzleOptions, type BareDatabase } from './engine';

const dialect = new PgDialect(drizzleOptions);

/** Outside a pool, `query` is all that Drizzle asks of its client. */
function sessionOn(
  client: Pick<Connection, 'query'>,
): NodePgSession<Record<string, never>, Record<string, never>> {
  return new NodePgSession(client as pg.Client, dialect, undefined);
}

/** A pool of connections. Without `patience`, statements and transactions may take any time. */
export function openServerDatabase(connectionString: string, patience?: number): BareDatabase {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: PATIENCE,
    keepAlive: true,
    // The server gives up too, so that nothing abandoned or frozen keeps its locks.
    statement_timeout: patience,
    idle_in_transaction_session_timeout: patience && 15 * SECOND,
  });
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
