import {
  existsSync,
  fstatSync,
  fsyncSync,
  mkdirSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { postgresUrl } from '../../testing/test-engine';
import { openDurablePglite } from './durable-pglite';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const folder = join(useScratchFolder(), 'database');

test.skipIf(postgresUrl)(
  'after a first start that was cut short, every commit syncs the log',
  async () => {
    mkdirSync(`${folder}.draft`);
    writeFileSync(join(`${folder}.draft`, 'PG_VERSION'), '17');
    const client = await openDurablePglite(folder);
    expect(existsSync(`${folder}.draft`)).toBe(false);
    await client.exec('create table notes (text text)');

    const log = join(folder, 'pg_wal');
    const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);
    for (let commit = 0; commit < 3; commit += 1) {
      fsyncSync.mockClear();
      await client.exec(`insert into notes values ('kept')`);
      expect(logFiles).toContain(fstatSync(fsyncSync.mock.lastCall[0]).ino);
    }
    await client.close();
  },
);
