import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { DAY, endpoints, limits } from '@yuzhny-stol/contract';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import type { TestClient } from '../../testing/test-client';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';
import { images } from '../database/tables/images';
import { clearUnusedImages } from './clear-unused';

const server = useTestServer();

const blank = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

function post(sender: TestClient, payload?: FormData | Readable | string, headers = {}) {
  const authorization = sender.accessToken ? `Bearer ${sender.accessToken}` : '';
  return server.app.inject({
    method: 'POST',
    url: '/api/images',
    headers: { authorization, ...headers },
    payload,
  });
}

function upload(file: Buffer | string, sender: TestClient = server.admin, field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([Uint8Array.from(Buffer.from(file))]), 'photo.jpg');
  return post(sender, form);
}

async function urlOf(file: Buffer, sender?: TestClient): Promise<string> {
  const response = await upload(file, sender);
  expect(response.statusCode, response.body).toBe(201);
  return response.json().url;
}

const download = async (url: string) => sharp((await server.app.inject(url)).rawPayload);

describe('a picture', () => {
  test('comes back upright, in two sizes and without metadata', async () => {
    // Stored on its side: the blue left half is the top of the scene.
    const photo = await blank(2000, 1000)
      .composite([{ input: await blank(1000, 1000, 'blue').png().toBuffer(), left: 0, top: 0 }])
      .withExif({ IFD0: { Artist: 'A private name' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });
    const url = await urlOf(photo);

    const large = await download(url);
    const { format, width, height, exif, icc, xmp, orientation } = await large.metadata();
    expect([format, width, height]).toEqual(['webp', 450, 900]);
    expect([exif, icc, xmp, orientation].filter(Boolean)).toEqual([]);
    const topRight = large.extract({ left: 440, top: 10, width: 1, height: 1 });
    const [red, , blue] = await topRight.raw().toBuffer();
    expect(blue! - red!).toBeGreaterThan(200);

    const small = await download(`${url}?size=small`);
    expect(await small.metadata()).toMatchObject({ width: 240, height: 480 });
  });

  test.each(['png', 'webp'] as const)('in %s is taken, and never enlarged', async (format) => {
    const url = await urlOf(await blank(100, 60).toFormat(format).toBuffer());
    for (const size of ['small', 'large']) {
      const picture = await download(`${url}?size=${size}`);
      expect(await picture.metadata()).toMatchObject({ width: 100, height: 60 });
    }
  });

  test("of a phone's full 8160 × 6144 is taken", async () => {
    const picture = await download(await urlOf(await blank(8160, 6144).jpeg().toBuffer()));
    expect(await picture.metadata()).toMatchObject({ width: 900, height: 678 });
  });

  test.each<[string, () => Sharp]>([
    ['CMYK', () => blank(60, 40).toColourspace('cmyk').jpeg()],
    ['a progressive JPEG', () => blank(60, 40).jpeg({ progressive: true })],
    ['16 bits a channel', () => blank(60, 40).toColourspace('rgb16').png()],
    ['an interlaced PNG', () => blank(60, 40).png({ progressive: true })],
    ['a palette', () => blank(60, 40).png({ palette: true })],
  ])('saved as %s keeps its colours', async (_, saved) => {
    const picture = await download(await urlOf(await saved().toBuffer()));
    const [red, green, blue] = await picture.raw().toBuffer();
    expect(red! - Math.max(green!, blue!)).toBeGreaterThan(150);
  });

  test('keeps its transparency, also when grey', async () => {
    const logo = blank(50, 50).ensureAlpha(0).toColourspace('b-w').png();
    const picture = await download(await urlOf(await logo.toBuffer()));
    expect((await picture.stats()).isOpaque).toBe(false);
  });

  test('sent twice has one address, which anyone may load and cache for good', async () => {
    const photo = await blank(30, 30).jpeg().toBuffer();
    const url = await urlOf(photo);
    expect(await urlOf(photo)).toBe(url);
    const { headers } = await server.app.inject({ url, headers: { origin: 'http://app.test' } });
    expect(headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
      'access-control-allow-origin': '*',
    });
  });

  test('that does not exist is a 404, which is not cached for good', async () => {
    const response = await server.app.inject(`/api/images/${'0'.repeat(32)}`);
    expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
    expect(response.headers['cache-control'] ?? '').not.toContain('immutable');
  });
});

describe('an upload is refused', () => {
  const cutInHalf = (file: Buffer) => file.subarray(0, file.length / 2);
  test.each<[string, () => Promise<Buffer | string>]>([
    ['text', async () => 'Меню на завтра'],
    ['empty', async () => ''],
    ['SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['HEIF', () => blank(64, 64).avif().toBuffer()],
    ['a truncated JPEG', async () => cutInHalf(await blank(1200, 1200).jpeg().toBuffer())],
    ['only the start of a PNG', async () => (await blank(9, 9).png().toBuffer()).subarray(0, 14)],
  ])('when the file is %s', async (_, makeFile) => {
    const response = await upload(await makeFile());
    expect([response.statusCode, response.json().code]).toEqual([400, 'not_a_picture']);
  });

  test('past the limit of bytes, which it names', async () => {
    const response = await upload(Buffer.alloc(11 * 1024 * 1024));
    expect(response.statusCode).toBe(413);
    expect(response.json().details).toEqual({ limit: limits.photoBytes });
  });

  test('past the limit of bytes, when the excess arrives later', async () => {
    async function* slowForm() {
      yield '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
      yield Buffer.alloc(limits.photoBytes);
      await setImmediate();
      yield 'excess\r\n--x--\r\n';
    }
    const response = await post(server.admin, Readable.from(slowForm()), {
      'content-type': 'multipart/form-data; boundary=x',
    });
    expect(response.statusCode).toBe(413);
  });

  test('past the limit of pixels, which it names', async () => {
    const response = await upload(await blank(10_000, 6401).jpeg().toBuffer());
    expect(response.statusCode).toBe(413);
    expect(response.json().details).toEqual({ pixels: limits.photoPixels });
  });

  test('past the lower limit of an interlaced PNG, which is decoded whole', async () => {
    const response = await upload(await blank(4000, 4001).png({ progressive: true }).toBuffer());
    expect(response.json()).toMatchObject({
      code: 'interlaced_too_large',
      details: { pixels: limits.interlacedPixels },
    });
  });

  test.each([
    [2_000_000, 24],
    [24, limits.photoSide + 1],
  ])('at %i × %i, from its header alone', async (width, height) => {
    // The rest of the file is a 9 × 9 picture's, so decoding it would give another refusal.
    const file = await blank(9, 9).png().toBuffer();
    file.writeUInt32BE(width, 16);
    file.writeUInt32BE(height, 20);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
    const response = await upload(file);
    expect([response.statusCode, response.json().details]).toEqual([
      413,
      { side: limits.photoSide },
    ]);
  });

  test('without a whole form that holds the file', async () => {
    const textOnly = new FormData();
    textOnly.set('file', 'photo.jpg');
    const cutOff = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    for (const response of [
      await post(server.admin),
      await post(server.admin, textOnly),
      await upload('abc', server.admin, 'photo'),
      await post(server.admin, '{}', { 'content-type': 'application/json' }),
      await post(server.admin, 'abc', { 'content-type': 'multipart/form-data' }),
      await post(server.admin, cutOff, { 'content-type': 'multipart/form-data; boundary=x' }),
    ]) {
      expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_input']);
    }
  });

  test('from a stranger or a customer, but not from an operator', async () => {
    const photo = await blank(20, 20).jpeg().toBuffer();
    expect((await upload(photo, server.stranger)).statusCode).toBe(401);
    expect((await upload(photo, await server.person())).statusCode).toBe(403);

    const venue = await TestVenue.open(server);
    const photoUrl = await urlOf(photo, venue.operator);
    expect(await venue.dish(300, { photoUrl })).toMatchObject({ photoUrl });
  });
});

test('pictures that nothing has shown for a day are cleared', async () => {
  const venue = await TestVenue.open(server);
  const colours = ['#101', '#202', '#303', '#404', '#505', '#606', '#707'];
  const files = await Promise.all(colours.map((colour) => blank(8, 8, colour).png().toBuffer()));
  const urls = await Promise.all(files.map((file) => urlOf(file)));
  const [logoUrl, shown, takenLate, sentAgain, ofDeletedGift, ofDeletedDish] = urls;
  await venue.edit({ logoUrl });
  await venue.dish(100, { photoUrl: shown, available: false });
  const gift = await venue.dish(150, { photoUrl: ofDeletedGift });
  await venue.promotion({ type: 'gift_dish', giftDishId: gift.id });
  for (const { id } of [gift, await venue.dish(200, { photoUrl: ofDeletedDish })]) {
    await venue.operator.call(endpoints.removeDish, { params: { id } });
  }
  const keptAfterSweep = async (): Promise<string[]> => {
    await clearUnusedImages(server.context);
    const rows = await server.context.db.select({ id: images.id }).from(images);
    return urls.filter((url) => rows.some((row) => url.endsWith(row.id)));
  };

  expect(await keptAfterSweep()).toEqual(urls);
  await venue.dish(300, { photoUrl: takenLate });
  await urlOf(files[3]!);
  server.now += DAY + 1;
  expect(await keptAfterSweep()).toEqual([logoUrl, shown, takenLate, sentAgain, ofDeletedGift]);
});

test('OpenAPI describes both calls', async () => {
  const { paths } = (await server.app.inject('/api/openapi.json')).json();
  const form = paths['/api/images'].post.requestBody.content['multipart/form-data'];
  expect(form.schema.properties.file.format).toBe('binary');
  expect(paths['/api/images/{id}'].get.responses[200].content).toHaveProperty(['image/webp']);
});
