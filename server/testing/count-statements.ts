import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { vi } from 'vitest';
import { postgresUrl } from './test-engine';

/** How many statements reach the database's driver during the action. */
export async function countStatements(action: () => Promise<unknown>): Promise<number> {
  const spy = postgresUrl
    ? vi.spyOn(pg.Client.prototype, 'query')
    : vi.spyOn(PGlite.prototype, 'query');
  try {
    await action();
    return spy.mock.calls.length;
  } finally {
    spy.mockRestore();
  }
}
