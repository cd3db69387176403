import { SECOND } from '@yuzhny-stol/contract';
import type pg from 'pg';
import { Connection, PATIENCE } from './connection';
import type { BareDatabase } from './engine';
import { openPooledDatabase } from './pooled-database';

/**
 * The server gives up too, so that nothing abandoned or frozen keeps its locks. These are set after
 * connecting, because PgBouncer refuses them as start-up parameters.
 */
function setTimeLimits(client: pg.ClientBase, patience: number): Promise<unknown> {
  return new Connection(client as pg.Client, patience).query(
    `set statement_timeout = ${patience}; set idle_in_transaction_session_timeout = ${15 * SECOND}`,
  );
}

/** Without `patience`, statements and transactions may take any time. */
export function openServerDatabase(connectionString: string, patience?: number): BareDatabase {
  const config: pg.PoolConfig = {
    connectionString,
    connectionTimeoutMillis: PATIENCE,
    keepAlive: true,
    onConnect: patience ? (client) => setTimeLimits(client, patience) : undefined,
  };
  return openPooledDatabase(config, patience);
}
