import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { ServerProcess } from '../../testing/server-process';
import { postgresUrl } from '../../testing/test-engine';

const scratch = useScratchFolder();
const DATA_DIR = join(scratch, 'data');
const phone = '+79001234567';

function launch(words, settings = {}, command = undefined) {
  const launched = new ServerProcess(words, { DATA_DIR, ADMIN_PHONE: phone, ...settings }, command);
  onTestFinished(() => launched.stop('SIGKILL'));
  return launched;
}

const post = (url, body) => fetch(url, { method: 'POST', body: JSON.stringify(body) });

test('PostgreSQL without a secret stops the start', async () => {
  const refused = launch(['start'], { DATABASE_URL: 'postgres://localhost/stol' });
  expect(await refused.exitCode).toBe(1);
  expect(refused.output).toMatch(/^SECRET is required/);
});

test.skipIf(postgresUrl)('the life of one machine', { timeout: 240_000 }, async () => {
  const first = launch(['start']);
  let api = `${await first.origin()}/api`;
  await post(`${api}/auth/request-code`, { phone, name: 'Вера' });
  expect((await post(`${api}/auth/verify`, { phone, code: '0000' })).status).toBe(401);
  const code = readFileSync(join(DATA_DIR, 'codes.txt'), 'utf8').trim().slice(-6);
  const { accessToken, user } = await (await post(`${api}/auth/verify`, { phone, code })).json();
  expect(user).toMatchObject({ role: 'admin', pointsBalance: 1000 });

  const file = join(scratch, 'live.backup');
  const [rival, backup] = [launch(['start']), launch(['backup', file])];
  expect([await rival.exitCode, await backup.exitCode]).toEqual([1, 0]);
  expect(rival.output).toContain(`${DATA_DIR} is in use`);
  expect(String(gunzipSync(readFileSync(file)))).toContain(user.id);
  expect(first.output).toContain(join(DATA_DIR, 'codes.txt'));
  expect(first.output).not.toMatch(new RegExp(`${code}|1234567|${accessToken}`));
  // The running database may drop a temporary file between the listing and the look at it.
  const shared = readdirSync(scratch, { recursive: true }).filter(
    (path) => (statSync(join(scratch, path), { throwIfNoEntry: false })?.mode ?? 0) & 0o077,
  );
  expect(shared).toEqual([]);

  await first.stop('SIGKILL');
  const second = launch(['start']);
  api = `${await second.origin()}/api`;
  const headers = { authorization: `Bearer ${accessToken}` };
  expect(await (await fetch(`${api}/me`, { headers })).json()).toEqual(user);

  // The request has begun when the signal comes, and its body arrives once the port has closed.
  const slow = request(`${api}/me`, {
    method: 'PATCH',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = second.stop();
  await expect
    .poll(
      () =>
        fetch(`${api}/health`).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 10_000 },
    )
    .toBe('closed');
  const [response] = await once(slow.end(JSON.stringify({ name: 'Надежда' })), 'response');
  expect([response.resume().statusCode, await stopped]).toEqual([200, 0]);

  // npm's output closes only when the server, which shares it, has gone too.
  const underNpm = launch(
    ['start'],
    {},
    { words: ['npm'], cwd: join(import.meta.dirname, '../..') },
  );
  api = `${await underNpm.origin()}/api`;
  await underNpm.stop();
  await expect(fetch(`${api}/health`)).rejects.toThrow('fetch failed');
});
