import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Order } from '@yuzhny-stol/contract';
import { beginSession } from '@/core/auth/session';
import { i18n } from '@/core/i18n/i18n';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { fakeServer, refusal } from '@/testing/fake-server';
import { orderIn } from '@/testing/orders';
import { quoteWith } from '@/testing/quotes';
import { signedInAs } from '@/testing/signed-in';
import { HistoryList } from './history-list';

function order(number: number, venueId: string): Order {
  const venue = { id: venueId, name: venueId, logoUrl: null, phone: '+70000000000' };
  const fields = { id: String(number), number, venueId, venue, createdAt: '2027-01-01T12:00:00Z' };
  return orderIn('cooking', { ...quoteWith(), lines: [], ...fields });
}

function keep(venueId: string | undefined, items: Order[], nextCursor: string | null = null) {
  const pages = { pages: [{ items, nextCursor }], pageParams: [undefined] };
  queryClient.setQueryData(queryKeys.orders.history(venueId), pages);
}

/** The list measures itself in the frames that follow a change. */
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function showHistory(venueId?: string) {
  render(
    <QueryClientProvider client={queryClient}>
      <HistoryList venueId={venueId} />
    </QueryClientProvider>,
  );
  await settle();
}

const numbers = () => screen.getAllByText(/^№/).map(({ props }) => props.children.match(/\d+/)[0]);

beforeEach(async () => {
  await beginSession(signedInAs('anna'));
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([undefined, 'gull'])(
  'offline, the start of a history says so (venue %s)',
  async (venueId) => {
    keep(undefined, [order(3, 'gull'), order(2, 'stove')], '2');
    onlineManager.setOnline(false);
    await showHistory(venueId);
    expect(numbers()).toEqual(venueId ? ['3'] : ['3', '2']);
    expect(screen.getByText(i18n.t('restOffline'))).toBeTruthy();
  },
);

test("a venue's old list gains the live order that the whole history has", async () => {
  keep('gull', [order(1, 'gull')]);
  keep(undefined, [order(3, 'gull'), order(2, 'stove'), order(1, 'gull')]);
  onlineManager.setOnline(false);
  await showHistory('gull');
  expect(numbers()).toEqual(['3', '1']);
  expect(screen.queryByText(i18n.t('restOffline'))).toBeNull();
});

test('a page that fails says so, and comes at a retry', async () => {
  keep(undefined, [order(3, 'gull')], '3');
  fakeServer(() => refusal('too_many_requests'));
  await showHistory();
  expect(screen.getByText(i18n.t('restFailed'))).toBeTruthy();

  fakeServer(() => ({ data: { items: [order(2, 'gull')], nextCursor: null } }));
  fireEvent.press(screen.getByRole('button', { name: i18n.t('retry') }));
  await settle();
  expect(numbers()).toEqual(['3', '2']);
});
