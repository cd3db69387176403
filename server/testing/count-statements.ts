import pg from 'pg';
import { vi } from 'vitest';

/** How many statements reach the database's driver during the action, apart from signs of life. */
export async function countStatements(action: () => Promise<unknown>): Promise<number> {
  const spy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    const texts = spy.mock.calls.map(([statement]: [string | pg.QueryConfig, ...unknown[]]) =>
      typeof statement === 'string' ? statement : statement.text,
    );
    return texts.filter((text) => text !== 'select').length;
  } finally {
    spy.mockRestore();
  }
}
