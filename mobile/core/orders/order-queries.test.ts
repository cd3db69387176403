import { QueryObserver } from '@tanstack/react-query';
import { SECOND, type OrderStatus } from '@yuzhny-stol/contract';
import { beginSession } from '@/core/auth/session';
import { queryClient } from '@/core/query/query-client';
import { fakeServer, type Reply } from '@/testing/fake-server';
import { orderIn } from '@/testing/orders';
import { signedInAs } from '@/testing/signed-in';
import { shareOrder } from './order-cache';
import { orderQuery, readHistoryPage } from './order-queries';

let shown: OrderStatus[];
let closeScreen: () => void;

async function openScreen() {
  shown = [];
  closeScreen = new QueryObserver(queryClient, orderQuery('order')).subscribe(({ data }) => {
    if (data && data.status !== shown.at(-1)) shown.push(data.status);
  });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  await beginSession(signedInAs('anna'));
  jest.useFakeTimers();
});
afterEach(() => {
  closeScreen();
  jest.useRealTimers();
});

test('an open order is read again every 20 seconds, until it has ended', async () => {
  const statuses: OrderStatus[] = ['cooking', 'on_way', 'delivered'];
  const calls = fakeServer(() => ({ data: orderIn(statuses.shift()!) }));
  await openScreen();

  await jest.advanceTimersByTimeAsync(19 * SECOND);
  expect(shown).toEqual(['cooking']);
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(shown).toEqual(['cooking', 'on_way']);
  await jest.advanceTimersByTimeAsync(100 * SECOND);
  expect(shown).toEqual(['cooking', 'on_way', 'delivered']);
  expect(calls).toHaveLength(3);
});

test('a poll reply that comes late does not take the status back', async () => {
  fakeServer(() => ({ data: orderIn('submitted') }));
  await openScreen();
  let reply!: (late: Reply) => void;
  fakeServer(() => new Promise((resolve) => (reply = resolve)));
  await jest.advanceTimersByTimeAsync(20 * SECOND);

  shareOrder(orderIn('cancelled'));
  reply({ data: orderIn('submitted') });
  await jest.advanceTimersByTimeAsync(0);

  expect(shown).toEqual(['submitted', 'cancelled']);
});

test('the history and an opened order each take the later status of the two', async () => {
  fakeServer(() => ({ data: orderIn('cooking') }));
  await openScreen();
  async function listedAs(status: OrderStatus) {
    fakeServer(() => ({ data: { items: [orderIn(status)], nextCursor: null } }));
    return (await readHistoryPage({}, new AbortController().signal)).items[0]!.status;
  }

  expect(await listedAs('accepted')).toBe('cooking');
  expect(await listedAs('on_way')).toBe('on_way');
  expect(shown).toEqual(['cooking', 'on_way']);
});
