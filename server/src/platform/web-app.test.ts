import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { compressBuild } from './compress-build';
import { webApp } from './web-app';

const scratch = useScratchFolder();
const folder = join(scratch, 'dist');
const bundle = `/_expo/entry-${'0a'.repeat(16)}.js`;
const script = 'console.log(1);'.repeat(500);
mkdirSync(join(folder, '_expo'), { recursive: true });
writeFileSync(join(folder, 'index.html'), '<p>app</p>');
writeFileSync(join(folder, 'favicon.ico'), 'icon');
writeFileSync(join(folder, bundle), script);
writeFileSync(join(scratch, 'private.txt'), 'private');
await compressBuild(folder);

const app = Fastify().register(webApp, { folder });

test.each(['/', '/index.html', '/cart', '/venue/7?from=a.b'])(
  '%s gets the app, never cached',
  async (url) => {
    const { statusCode, body, headers } = await app.inject(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, '<p>app</p>', 'no-store']);
    expect(headers['content-security-policy']).toContain("script-src 'self';");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers['strict-transport-security']).toBeUndefined();
  },
);

test('a hashed asset is compressed and cached for good, and a plain one is not', async () => {
  const response = await app.inject({ url: bundle, headers: { 'accept-encoding': 'gzip' } });
  expect(String(gunzipSync(response.rawPayload))).toBe(script);
  expect(response.headers['cache-control']).toMatch(/max-age=31536000, immutable/);
  expect((await app.inject('/favicon.ico')).headers['cache-control']).toMatch(/max-age=0/);
});

test('requests get the bytes that the build compressed, and nothing is compressed again', async () => {
  const ask = (url: string, encoding: string) =>
    app.inject({ url, headers: { 'accept-encoding': encoding } });
  const responses = await Promise.all(Array.from({ length: 100 }, () => ask(bundle, 'gzip, br')));
  const built = readFileSync(join(folder, `${bundle}.br`));
  expect(String(brotliDecompressSync(built))).toBe(script);
  expect(responses.every(({ rawPayload }) => rawPayload.equals(built))).toBe(true);
  expect(responses[0]!.headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect((await ask(bundle, 'identity')).body).toBe(script);

  writeFileSync(join(folder, '_expo/late.js'), script);
  expect((await ask('/_expo/late.js', 'gzip, br')).body).toBe(script);
});

test.each(['assetlinks.json', 'apple-app-site-association', 'acme-challenge/x', ''])(
  '/.well-known/%s is not the app',
  async (name) => {
    expect((await app.inject(`/.well-known/${name}`)).statusCode).toBe(404);
  },
);

test.each([
  '/_expo/gone.js',
  '/assets/gone',
  '/_expo/',
  '/robots.txt',
  '/assets/..%2f..%2fprivate.txt',
  '/assets/a%00.js',
])('%s is refused', async (url) => {
  expect([400, 403, 404]).toContain((await app.inject(url)).statusCode);
});

test('an https service tells browsers to keep to https', async () => {
  const secure = Fastify().register(webApp, { folder, publicUrl: 'https://stol.example' });
  expect((await secure.inject('/')).headers['strict-transport-security']).toMatch(/max-age/);
});

test('without a build, the page says how to make one', async () => {
  const response = await Fastify()
    .register(webApp, { folder: join(scratch, 'none') })
    .inject('/');
  expect(response.statusCode).toBe(503);
  expect(response.body).toContain('npm run build:web');
});
