import { SECOND } from '@yuzhny-stol/contract';
import { PATIENCE } from './connection';
import type { BareDatabase } from './engine';
import { openPooledDatabase } from './pooled-database';

/** Without `patience`, statements and transactions may take any time. */
export function openServerDatabase(connectionString: string, patience?: number): BareDatabase {
  const config = {
    connectionString,
    connectionTimeoutMillis: PATIENCE,
    keepAlive: true,
    // The server gives up too, so that nothing abandoned or frozen keeps its locks.
    statement_timeout: patience,
    idle_in_transaction_session_timeout: patience && 15 * SECOND,
  };
  return openPooledDatabase(config, patience);
}
