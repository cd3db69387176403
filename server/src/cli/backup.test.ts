import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { ServerProcess } from '../../testing/server-process';
import { postgresUrl } from '../../testing/test-engine';
import { lockFolder } from '../database/folder-lock';

const scratch = useScratchFolder();

/** Holds a data folder as the service does, and sends only the start of a backup. */
async function stalledService() {
  const DATA_DIR = mkdtempSync(join(scratch, 'data-'));
  mkdirSync(join(DATA_DIR, 'database'));
  onTestFinished(await lockFolder(DATA_DIR));
  const service = createServer((_request, response) => {
    response.setHeader('content-type', 'application/x-yuzhny-stol-backup').write('start');
  });
  await once(service.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void service.close());
  writeFileSync(join(DATA_DIR, 'backup-address'), `http://127.0.0.1:${service.address().port}`);
  return { DATA_DIR, service };
}

test.skipIf(postgresUrl).each([
  ['the service dies', ({ service }) => service.closeAllConnections()],
  ['the command is stopped', ({ command }) => command.stop('SIGTERM')],
])('no draft is left when %s half-way', async (_, interrupt) => {
  const { DATA_DIR, service } = await stalledService();
  const folder = mkdtempSync(join(scratch, 'backups-'));
  const command = new ServerProcess(['backup', join(folder, 'stol.backup')], { DATA_DIR });
  await once(service, 'request');
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/\.draft$/)]);

  interrupt({ service, command });
  expect(await command.exitCode).toBe(1);
  expect(readdirSync(folder)).toEqual([]);
});
