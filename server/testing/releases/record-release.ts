// Records what a release stores and answers, for src/upgrade.test.ts. See docs/backup.md.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterUpgrade } from './after-upgrade';
import { beforeUpgrade } from './before-upgrade';
import { LAST_CODE, Recording, UPGRADED_AT, type RecordedCall } from './recording';
import { ReleasedService } from './released-service';

const ids = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const opaqueValues = /(?<="(?:accessToken|refreshToken|quoteHash)":")[^"]+/g;

/** Replaces what the answers made up on the spot, wherever it occurs. */
function markNewValues(calls: RecordedCall[], stored: string): RecordedCall[] {
  const answers = JSON.stringify(calls.map(({ answer }) => answer));
  const newIds = (answers.match(ids) ?? []).filter((id) => !stored.includes(id));
  let text = JSON.stringify(calls).replace(/(?<="code":")\d{6}/g, LAST_CODE);
  for (const [index, value] of [
    ...new Set([...newIds, ...answers.match(opaqueValues)!]),
  ].entries()) {
    text = text.replaceAll(value, `<new ${index}>`);
  }
  return JSON.parse(text);
}

const checkout = resolve(process.argv[2] ?? '.');
const { version } = JSON.parse(readFileSync(join(checkout, 'package.json'), 'utf8'));
const recording = new Recording(version);
mkdirSync(recording.folder);
const dataFolder = mkdtempSync(join(tmpdir(), 'yuzhny-stol-'));
const service = new ReleasedService(checkout, dataFolder);

await service.start();
const world = await beforeUpgrade(service);
await service.stop();
execFileSync('node', ['--import', 'tsx', 'server/src/cli/main.ts', 'backup', recording.backup], {
  cwd: checkout,
  env: { PATH: process.env.PATH, DATA_DIR: dataFolder, TZ: 'UTC' },
});
recording.packDataFolder(dataFolder);

service.now = UPGRADED_AT;
await service.start();
await afterUpgrade(service, world);
await service.stop();
recording.writeCalls(
  markNewValues(service.calls, String(gunzipSync(readFileSync(recording.backup)))),
);
rmSync(dataFolder, { recursive: true });
console.log(`Recorded ${service.calls.length} calls of ${version} in ${recording.folder}`);
