import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { inject, vi } from 'vitest';
import { openEmbeddedEngine } from '../src/database/embedded-engine';
import type { Engine } from '../src/database/engine';
import { openServerEngine } from '../src/database/server-engine';

/** Set by `npm run test:postgres`. Without it the tests run on the embedded engine. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onTestServer(statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of a new, empty database on the test server. */
export async function createPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onTestServer(`create database ${name}`);
  return new URL(`/${name}`, postgresUrl).href;
}

async function openOnPostgres(): Promise<Engine> {
  const url = await createPostgresDatabase();
  const engine = await openServerEngine(url);
  const drop = () => onTestServer(`drop database ${new URL(url).pathname.slice(1)}`);
  return { ...engine, close: () => engine.close().then(drop) };
}

/** The real engine and migrations, on a database that starts from the dump. */
async function openEmbedded(): Promise<Engine> {
  const loadDataDir = new Blob([await readFile(inject('emptyDatabase'))]);
  const client = await PGlite.create({ loadDataDir });
  const create = vi.spyOn(PGlite, 'create').mockResolvedValueOnce(client);
  return openEmbeddedEngine().finally(() => create.mockRestore());
}

export function openTestEngine(): Promise<Engine> {
  return postgresUrl ? openOnPostgres() : openEmbedded();
}
