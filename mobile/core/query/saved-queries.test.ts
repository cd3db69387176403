import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persisted, saveQueries, type SavingRules } from './saved-queries';

const clients: QueryClient[] = [];
afterEach(() => clients.splice(0).forEach((client) => client.clear()));

async function startApp(rules?: Partial<SavingRules>) {
  const client = new QueryClient();
  clients.push(client);
  const saved = saveQueries(client, { version: 1, entryLimit: 2000, totalLimit: 3500, ...rules });
  await saved.restore();
  return {
    client,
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

test('answers of another version, and damaged ones, are dropped', async () => {
  await (await startApp()).load('catalogue', () => ['Суши']);
  await AsyncStorage.setItem('query/2/["menu"]', '{"state":');

  expect((await startApp({ version: 2 })).names()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
