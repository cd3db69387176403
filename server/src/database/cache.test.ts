import { beforeEach, expect, test, vi } from 'vitest';
import { createCache, type Loaded } from './cache';
import { ChangeFeed } from './change-feed';
import type { Context } from './context';

let now: number;
let changes: ChangeFeed;
let finish: ((loaded: Partial<Loaded<string>>) => void)[];

const cached = createCache<string>();
const read = (load = slowLoad) =>
  cached({ changes, clock: () => now } as Context, 'city:a', '', load);
const slowLoad = () =>
  new Promise<Loaded<string>>((resolve) =>
    finish.push((loaded) => resolve({ value: '', bytes: 10, ...loaded })),
  );

beforeEach(() => {
  now = 0;
  changes = new ChangeFeed(async () => undefined);
  finish = [];
});

test('readers share one load, however slow it is', async () => {
  const first = read();
  now = 60_000;
  const second = read();
  finish[0]!({ value: 'shared' });
  expect(await Promise.all([first, second, read()])).toEqual(['shared', 'shared', 'shared']);
  expect(finish).toHaveLength(1);
});

test('a reader who came after the value ran out does not get it from a shared load', async () => {
  const first = read();
  now = 100;
  const second = read();
  finish[0]!({ value: 'old', until: 100 });
  await vi.waitFor(() => finish[1]!({ value: 'new' }));
  expect(await Promise.all([first, second])).toEqual(['old', 'new']);
});

test('a change during a load outdates its result', async () => {
  const first = read();
  changes.announce('city:a');
  finish[0]!({ value: 'old' });
  await first;
  expect(await read(async () => ({ value: 'new', bytes: 10 }))).toBe('new');
});

test('a failed load is not kept', async () => {
  await expect(read(() => Promise.reject(new Error('away')))).rejects.toThrow('away');
  expect(await read(async () => ({ value: 'back', bytes: 10 }))).toBe('back');
});

test('a load is handed the value that it replaces, also across an unfinished load', async () => {
  await read(async () => ({ value: 'first', bytes: 10 }));
  changes.announce('city:a');
  void read();
  changes.announce('city:a');
  const load = vi.fn(async () => ({ value: 'third', bytes: 10 }));
  await read(load);
  expect(load).toHaveBeenCalledWith(now, 'first');
});
