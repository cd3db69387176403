import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MINUTE } from '@yuzhny-stol/contract';
import type { FastifyBaseLogger } from 'fastify';
import { writeLiveBackup } from '../database/backup/write-live-backup';
import type { Database } from '../database/engine';
import { digest, randomToken } from '../platform/digest';
import { OWNER_ONLY } from '../platform/durable-files';

// Only the running server can open its embedded database, so `backup` asks it for the copy.
// It answers at a secret address on the loopback, which only the data folder's owner can read.

const BACKUP_TYPE = 'application/x-yuzhny-stol-backup';

const addressFile = (dataFolder: string): string => join(dataFolder, 'backup-address');

/** The result stops the offer. */
export async function offerBackups(
  db: Database,
  dataFolder: string,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const path = `/${randomToken()}`;
  const server = createServer((request, response) => {
    if (digest(request.url ?? '') !== digest(path)) return void response.writeHead(404).end();
    // A backup holds copies of the tables on the disk, so a reader that has stalled is dropped.
    response.setTimeout(10 * MINUTE, () => response.destroy());
    writeLiveBackup(db, response.setHeader('content-type', BACKUP_TYPE)).catch((err: unknown) => {
      log.error({ err }, 'backup failed');
      response.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(addressFile(dataFolder), `http://127.0.0.1:${port}${path}`, {
    mode: OWNER_ONLY.file,
  });
  return async () => {
    server.close().closeAllConnections();
    await rm(addressFile(dataFolder), { force: true });
  };
}

export async function fetchLiveBackup(dataFolder: string, target: Writable): Promise<void> {
  const address = await readFile(addressFile(dataFolder), 'utf8');
  const [response] = (await once(get(address, { agent: false }), 'response')) as [IncomingMessage];
  // After a crash the address is left behind, and its port may have passed to another program.
  if (response.headers['content-type'] !== BACKUP_TYPE) throw new Error('the address is outdated');
  await pipeline(response, target);
}
