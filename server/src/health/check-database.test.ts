import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { endpoints } from '@yuzhny-stol/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { postgresUrl } from '../../testing/test-engine';
import { TestServer } from '../../testing/test-server';
import { openEmbeddedEngine } from '../database/embedded-engine';
import { DISK_CHECK_EVERY } from './check-database';

const folder = useScratchFolder();

/** As on a real disk, a file can still be overwritten but cannot grow. The result frees the disk. */
function fillDisk() {
  const { writeSync } = fs;
  const spy = vi.spyOn(fs, 'writeSync').mockImplementation((file, bytes, from, length, at) => {
    const stats = fs.fstatSync(file);
    if (stats.isFile() && (at ?? stats.size) + length > stats.size) {
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    }
    return writeSync(file, bytes, from, length, at);
  });
  syncBuiltinESMExports();
  return () => (spy.mockRestore(), syncBuiltinESMExports());
}

test.skipIf(postgresUrl)(
  'health is 503 while the data disk is full, though reads work',
  async () => {
    const server = new TestServer();
    await server.start(await openEmbeddedEngine(folder));
    onTestFinished(() => server.stop());
    server.app.log.level = 'silent';
    const statusOf = async (endpoint) => {
      server.now += DISK_CHECK_EVERY;
      return (await server.stranger.send(endpoint)).statusCode;
    };
    expect(await statusOf(endpoints.health)).toBe(200);

    const freeDisk = fillDisk();
    const whileFull = [await statusOf(endpoints.health), await statusOf(endpoints.cities)];
    freeDisk();
    expect(whileFull).toEqual([503, 200]);
    expect(await statusOf(endpoints.health)).toBe(200);
  },
);
