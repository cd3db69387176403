import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persisted, saveQueries, type AnswerUpgrade, type SavingRules } from './saved-queries';

const clients: QueryClient[] = [];
afterEach(() => clients.splice(0).forEach((client) => client.clear()));

async function startApp(rules?: Partial<SavingRules>) {
  const client = new QueryClient();
  clients.push(client);
  const saved = saveQueries(client, {
    upgrades: [],
    partLength: 300,
    entryLimit: 2000,
    totalLimit: 3500,
    ...rules,
  });
  await saved.restore();
  return {
    client,
    saved,
    load: (name: string, queryFn: () => unknown, options: object = persisted) =>
      client.prefetchQuery({ ...options, queryKey: [name], queryFn }),
    names: () =>
      client
        .getQueryCache()
        .getAll()
        .map((query) => query.queryKey[0])
        .sort(),
  };
}

test('only answers that opted in survive a restart, and they come back stale', async () => {
  const before = await startApp();
  await before.load('catalogue', () => ['Суши']);
  await before.load('quote', () => 450, {});

  const after = await startApp();

  expect(after.names()).toEqual(['catalogue']);
  expect(after.client.getQueryState(['catalogue'])).toMatchObject({
    data: ['Суши'],
    isInvalidated: true,
  });
});

test('a failed refetch leaves the saved answer', async () => {
  const before = await startApp();
  await before.load('catalogue', () => ['Суши']);
  await before.load('catalogue', () => Promise.reject(new Error('offline')));

  expect((await startApp()).client.getQueryData(['catalogue'])).toEqual(['Суши']);
});

test('an answer past the size limit is not saved, nor is its outdated copy kept', async () => {
  const before = await startApp();
  await before.load('menu', () => 'short');
  await before.load('menu', () => 'x'.repeat(2000));

  expect((await startApp()).names()).toEqual([]);
});

test('the oldest answers make room, also those of an earlier run', async () => {
  const long = () => 'x'.repeat(1000);
  const first = await startApp();
  await first.load('a', long);
  await first.load('b', long);
  const second = await startApp();
  await second.load('a', long);
  await second.load('c', long);

  expect((await startApp()).names()).toEqual(['a', 'c']);
});

const intoList: AnswerUpgrade = ({ data }) => ({ queryKey: ['venues'], data: [data] });
const intoPage: AnswerUpgrade = ({ queryKey, data }) => ({ queryKey, data: { items: data } });

test("an older app's answer takes each upgrade that it has missed, and yields to a new one", async () => {
  await (await startApp()).load('catalogue', () => 'Суши');
  const second = await startApp({ upgrades: [intoList] });
  expect(second.client.getQueryData(['venues'])).toEqual(['Суши']);
  const upgrades = [intoList, intoPage];
  expect((await startApp({ upgrades })).client.getQueryData(['venues'])).toEqual({
    items: ['Суши'],
  });

  await second.load('venues', () => ['Пицца']);
  expect((await storedParts()).join()).not.toContain('Суши');
  expect((await startApp({ upgrades })).client.getQueryData(['venues'])).toEqual({
    items: ['Пицца'],
  });
});

test("a newer app's answers, and damaged ones, are dropped", async () => {
  await (await startApp({ upgrades: [intoList] })).load('catalogue', () => ['Суши']);
  await AsyncStorage.setItem('query/1/["menu"]#0', '{"state":');

  expect((await startApp()).names()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

async function storedParts() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, text]) => text!);
}

test.each(['', 'x'])(
  'a long answer is kept in parts that split no emoji (%j first)',
  async (lead) => {
    const menu = lead + '🍣'.repeat(600);
    await (await startApp()).load('menu', () => menu);

    const parts = await storedParts();
    expect(parts.length).toBeGreaterThan(4);
    for (const part of parts) {
      expect(part.length).toBeLessThanOrEqual(300);
      expect(Buffer.from(part).toString()).toBe(part);
    }
    expect((await startApp()).client.getQueryData(['menu'])).toBe(menu);
  },
);

test('a shorter answer leaves no part of the longer one, also of an earlier run', async () => {
  await (await startApp()).load('menu', () => 'z'.repeat(1500));
  await (await startApp()).load('menu', () => 'short');

  expect((await storedParts()).join()).not.toContain('zz');
  expect((await startApp()).client.getQueryData(['menu'])).toBe('short');
});

test('an answer that lacks a part is dropped whole', async () => {
  await (await startApp()).load('menu', () => 'x'.repeat(1500));
  await AsyncStorage.removeItem('query/1/["menu"]#2');

  expect((await startApp()).names()).toEqual([]);
  expect(await storedParts()).toEqual([]);
});

test('an unchanged answer is not written again, unless writing it failed', async () => {
  const { load } = await startApp({ partLength: 2000 });
  const write = jest.mocked(AsyncStorage.setItem).mockClear();
  write.mockRejectedValueOnce(new Error('The disk is full'));
  for (let refetch = 0; refetch < 3; refetch++) {
    await load('catalogue', () => ['Суши']);
    await new Promise(setImmediate);
  }

  expect(write).toHaveBeenCalledTimes(2);
  expect((await startApp()).names()).toEqual(['catalogue']);
});

test('clearing removes every part', async () => {
  const { load, saved } = await startApp();
  await load('menu', () => 'x'.repeat(1500));
  await saved.clear();

  expect(await storedParts()).toEqual([]);
});
