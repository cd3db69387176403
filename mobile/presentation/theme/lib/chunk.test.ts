import { act, renderHook } from '@testing-library/react-native';
import { MINUTE } from '@yuzhny-stol/contract';
import { downloadedChunk, useChunk } from './chunk';

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a download that is lost on a live connection is tried again, until it comes', async () => {
  const download = jest
    .fn(async () => 'code')
    .mockRejectedValueOnce(new Error('lost'))
    .mockRejectedValueOnce(new Error('lost'));
  const chunk = downloadedChunk(download);
  const { result } = renderHook(() => useChunk(chunk));
  await pass(0);
  expect(result.current).toBeUndefined();

  await pass(MINUTE);
  expect(result.current).toBe('code');
  expect(download).toHaveBeenCalledTimes(3);
});
