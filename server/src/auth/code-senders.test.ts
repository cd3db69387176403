import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { fileSender, gatewaySender } from './code-senders';

const folder = useScratchFolder();
const received = [];
const gateway = createServer(async (request, response) => {
  received.push({ login: request.headers.authorization, body: await json(request) });
  if (request.url === '/hang') return;
  if (request.url === '/cut') return response.destroy();
  response.writeHead(Number(request.url.slice(1)), { location: '/200' }).end();
}).listen(0, '127.0.0.1');
await once(gateway, 'listening');
const host = `127.0.0.1:${gateway.address().port}`;
afterAll(() => gateway.close().closeAllConnections());

test('the gateway gets the phone and the code, with the login of its address', async () => {
  await gatewaySender(`http://stol:p%40ss@${host}/204`)('+79001234567', '123456');
  expect(received).toEqual([
    { login: `Basic ${btoa('stol:p@ss')}`, body: { phone: '+79001234567', code: '123456' } },
  ]);
});

test('a password with a bare percent sign is sent as it was typed', async () => {
  await gatewaySender(`http://stol:50%@${host}/204`)('+79001234567', '123456');
  expect(received.at(-1).login).toBe(`Basic ${btoa('stol:50%')}`);
});

test.each([
  ['500', 'answered 500', undefined],
  ['307', 'answered 307', undefined],
  ['cut', 'out of reach', undefined],
  ['hang', 'timed out', 20],
])('a gateway that fails with %s is a clear refusal', async (path, why, timeout) => {
  await expect(
    gatewaySender(`http://${host}/${path}`, timeout)('+79001234567', '1'),
  ).rejects.toMatchObject({
    code: 'code_not_sent',
    cause: { message: expect.stringContaining(why) },
  });
});

test('the file is private, and holds only the end of the phone', async () => {
  const file = join(folder, 'codes.txt');
  await fileSender(file, () => 0)('+79001234567', '000123');
  expect(readFileSync(file, 'utf8')).toBe('1970-01-01T00:00:00Z  ***4567  000123\n');
  expect(statSync(file).mode & 0o777).toBe(0o600);
});
