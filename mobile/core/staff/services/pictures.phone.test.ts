import { limits } from '@yuzhny-stol/contract';
import { beginSession } from '@/core/auth/session';
import { fakeServer, refusal } from '@/testing/fake-server';
import { signedInAs } from '@/testing/signed-in';
import { uploadPicture } from './pictures.service';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: () => undefined,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

// Jest's FormData is the browser's, which would turn a phone's file into a string.
const append = jest.spyOn(FormData.prototype, 'append');

const url = `/api/images/${'a'.repeat(32)}`;
const picked = (mimeType: string, fileSize = 1000) => ({
  uri: 'file:///photo',
  width: 4032,
  height: 3024,
  mimeType,
  fileSize,
});

beforeEach(() => beginSession(signedInAs('oleg')));

test.each([
  ['image/heic', { uri: 'file:///photo.jpeg', type: 'image/jpeg' }],
  ['image/png', { uri: 'file:///photo', type: 'image/png' }],
])('a picked %s is sent as %j', async (mimeType, part) => {
  const calls = fakeServer(() => ({ status: 201, data: { url } }));
  expect(await uploadPicture(picked(mimeType))).toBe(url);
  expect(calls[0]!.headers.getContentType()).toBe('multipart/form-data');
  expect(append).toHaveBeenLastCalledWith('file', expect.objectContaining(part));
});

test('an expired token is renewed, and the upload sent again with its longer time-out', async () => {
  const calls = fakeServer((call) => {
    if (call.url === '/auth/refresh') return { data: { accessToken: 'new', refreshToken: 'r' } };
    return call.headers.Authorization === 'Bearer new'
      ? { data: { url } }
      : refusal('unauthorized');
  });
  expect(await uploadPicture(picked('image/jpeg'))).toBe(url);
  expect(calls.map((call) => [call.url, call.timeout])).toEqual([
    ['/images', 120_000],
    ['/auth/refresh', 15_000],
    ['/images', 120_000],
  ]);
});

test.each([
  ['bytes', picked('image/jpeg', limits.photoBytes + 1)],
  ['pixels', { ...picked('image/jpeg'), width: 12_000, height: 9000 }],
])("a camera's photo past the limit of %s is made smaller, not refused", async (_, photo) => {
  fakeServer(() => ({ status: 201, data: { url } }));
  expect(await uploadPicture(photo)).toBe(url);
  const part = expect.objectContaining({ uri: 'file:///photo.jpeg' });
  expect(append).toHaveBeenLastCalledWith('file', part);
});
