import pg from 'pg';
import { vi } from 'vitest';

/** How many statements reach the database's driver during the action. */
export async function countStatements(action: () => Promise<unknown>): Promise<number> {
  const spy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return spy.mock.calls.length;
  } finally {
    spy.mockRestore();
  }
}
