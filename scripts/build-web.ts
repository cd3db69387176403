// Builds the web app into mobile/dist, unless it is up to date: a restart should take seconds.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { compressBuild } from '../server/src/platform/compress-build';
import { appFolder, expoCommand, root, run } from './project';

const notSource = /^\.|^(node_modules|dist|ios|android|expo-env\.d\.ts)$|\.test\.tsx?$/;

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !notSource.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });
}

function fingerprint(): string {
  const hash = createHash('sha256');
  const sources = [appFolder, join(root, 'contract')].flatMap(sourcesIn).sort();
  for (const file of [...sources, import.meta.filename, join(root, 'package-lock.json')]) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const build = join(appFolder, 'dist');
const stamp = join(build, '.sources');
const current = fingerprint();

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== current) {
  // A server may be running on the last build, so that one stays until this one is whole.
  const draft = join(appFolder, '.expo', 'web-draft');
  run(process.execPath, [expoCommand(), 'export', '--platform', 'web', '--output-dir', draft], {
    cwd: appFolder,
    // Standard output belongs to `npm pack`, which names its file there.
    stdio: ['ignore', 2, 2],
    // The web app calls the origin that served it, whatever address the phone build is given.
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '', EXPO_NO_TELEMETRY: '1' },
  });
  await compressBuild(draft);
  rmSync(build, { recursive: true, force: true });
  renameSync(draft, build);
  writeFileSync(stamp, current);
}
