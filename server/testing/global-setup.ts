import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    /** The path of an empty embedded database's dump. */
    emptyDatabase: string;
  }
}

/** Loading a dump takes a quarter of the work of making a new embedded database. */
export default async function dumpEmptyDatabase(project: TestProject) {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'yuzhny-stol-tests-'));
  const file = join(folder, 'empty.tar');
  const client = await PGlite.create();
  await writeFile(file, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
  await client.close();
  project.provide('emptyDatabase', file);
  return () => rm(folder, { recursive: true });
}
