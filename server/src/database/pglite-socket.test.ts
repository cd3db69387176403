import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openTestEngine, postgresUrl } from '../../testing/test-engine';
import type { Engine } from './engine';
import { rowsOf } from './raw-rows';

let engine: Engine;
beforeAll(async () => void (engine = await openTestEngine()));
afterAll(() => engine.close());

const quotient = () =>
  engine.db
    .select({ value: sql<number>`600 / ${sql.placeholder('by')}::int` })
    .from(sql`(select) as one`)
    .prepare('quotient');
const divide = (by: unknown) =>
  quotient()
    .execute({ by })
    .then(
      ([row]) => row!.value,
      (error) => error.cause.code,
    );

test('among statements that fail at every stage, each caller gets its own answer', async () => {
  const failing = (statement: string) =>
    engine.db
      .transaction((tx) => tx.execute(sql.raw(statement)))
      .catch((error) => error.cause.code);
  const calls = Array.from({ length: 6 }, (_, index) => [
    divide(0),
    divide(index + 1),
    divide('six'),
    failing('selec'),
    divide(-index - 1),
  ]);
  const expected = calls.map((_, index) => [
    '22012',
    600 / (index + 1),
    '22P02',
    '42601',
    -600 / (index + 1),
  ]);
  expect(await Promise.all(calls.flat())).toEqual(expected.flat());
});

test('a statement and an answer may each be megabytes long', async () => {
  const text = 'щи '.repeat(1_000_000);
  expect(await rowsOf(engine.db, sql`select ${text}::text as text`)).toEqual([{ text }]);
});

test('after a fault that drops the connection, nothing is left half done or unheard', async () => {
  const { db, changes } = engine;
  expect(await divide(2)).toBe(300);
  const interrupted = db.transaction(async (tx) => {
    await tx.execute(sql`insert into cities (name, region) values ('Недописанный', 'rostov')`);
    await tx.execute(sql`do $$ begin raise disk_full; end $$`);
  });
  await expect(interrupted).rejects.toThrow();

  expect(await divide(3)).toBe(200);
  expect(await rowsOf(db, sql`select from cities where name = 'Недописанный'`)).toEqual([]);
  const version = changes.versionOf('city:a');
  await db.execute(sql`select pg_notify('changes', 'city:a')`);
  await changes.caughtUp();
  expect(changes.versionOf('city:a')).toBeGreaterThan(version);
});

test.skipIf(postgresUrl)('PG… variables meant for another database change nothing', async () => {
  const variables = {
    PGUSER: 'someone',
    PGDATABASE: 'elsewhere',
    PGSSLMODE: 'require',
    PGSSLNEGOTIATION: 'direct',
    PGREPLICATION: 'true',
    PGOPTIONS: '-c search_path=elsewhere',
  };
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
  onTestFinished(() => void vi.unstubAllEnvs());
  const { db, close } = await openTestEngine();
  expect(await rowsOf(db, sql`select from cities`).finally(close)).toHaveLength(68);
});
