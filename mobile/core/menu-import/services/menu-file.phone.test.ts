import { limits, SPREADSHEET_TYPE } from '@yuzhny-stol/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { beginSession } from '@/core/auth/session';
import { fakeServer } from '@/testing/fake-server';
import { signedInAs } from '@/testing/signed-in';
import { exportMenu, pickMenuFile, sendMenuFile } from './menu-file.service';

const mockWrite = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder: string, name: string) {
    return { uri: `${folder}/${name}`, create: () => undefined, write: mockWrite };
  },
}));

// Jest's FormData is the browser's, which would turn a phone's file into a string.
const append = jest.spyOn(FormData.prototype, 'append');

function pick(size: number) {
  const assets = [{ uri: 'file:///cache/picked', name: 'Меню.csv', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return pickMenuFile();
}

beforeEach(() => beginSession(signedInAs('oleg')));

test('a picked file is sent by its address, as a form', async () => {
  const calls = fakeServer(() => ({}));
  await sendMenuFile('venue', (await pick(1000))!, { apply: true });
  expect(append).toHaveBeenLastCalledWith(
    'file',
    expect.objectContaining({ uri: 'file:///cache/picked' }),
  );
  expect(calls[0]!.headers.getContentType()).toBe('multipart/form-data');
  expect(calls[0]).toMatchObject({
    url: '/operator/venues/venue/menu-import',
    params: { apply: true },
  });
});

test('a file past the limit is refused as it is picked', async () => {
  await expect(pick(limits.menuFileBytes + 1)).rejects.toMatchObject({ code: 'too_large' });
});

test('an exported menu is written to a file, which is shared', async () => {
  const bytes = new Uint8Array([80, 75, 3, 4]);
  fakeServer(() => ({ data: bytes.buffer, headers: { 'content-type': SPREADSHEET_TYPE } }));
  await exportMenu('venue');
  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/menu.xlsx',
    expect.objectContaining({ mimeType: SPREADSHEET_TYPE }),
  );
});
