import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';

/** Runs the demo, which is the real server, as a process of its own for the tests of one file. */
export function runRealServer(settings: Record<string, string>) {
  let stop: () => Promise<unknown>;

  beforeAll(async () => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'src/cli/main.ts', 'demo'], {
      cwd: join(__dirname, '../../../server'),
      env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT: '1000000', ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(server, 'exit');
    stop = () => (server.kill(), ended);
    process.env.E2E_URL = await new Promise((resolve, reject) => {
      void ended.then(() => reject(new Error('The server did not start')));
      server.stdout.on('data', (printed) => {
        const origin = /http:\/\/127\.0\.0\.1:\d+/.exec(printed)?.[0];
        if (origin) resolve(origin);
      });
    });
    // Node's own. Expo puts a phone's in its place, which has no native half here.
    process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
    globalThis.fetch = runInThisContext('fetch');
  }, 300_000);

  afterAll(() => stop());
}
