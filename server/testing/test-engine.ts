import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openEmbeddedEngine } from '../src/database/embedded-engine';
import type { Engine } from '../src/database/engine';
import { openServerEngine } from '../src/database/server-engine';

/** Set by `npm run test:postgres`. Without it the tests run on the embedded engine. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** The address of a new, empty database on the test server. */
export async function createPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, postgresUrl).href;
}

export async function openTestEngine(): Promise<Engine> {
  return postgresUrl ? openServerEngine(await createPostgresDatabase()) : openEmbeddedEngine();
}
