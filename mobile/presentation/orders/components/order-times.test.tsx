import { act, render, screen } from '@testing-library/react-native';
import { MINUTE, type Order, type OrderStatus } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import '@/core/i18n/i18n';
import { LedgerRow } from '@/presentation/points/components/ledger-row';
import { orderIn } from '@/testing/orders';
import { quoteWith } from '@/testing/quotes';
import { DeliveryFacts } from './delivery-facts';
import { HistoryEntry } from './history-entry';
import { StatusBanner } from './status-banner';

const createdAt = '2027-03-07T23:40:00+03:00';
const slot = '2027-03-08T12:00:00+03:00';

function preOrder(status: OrderStatus, fields: Partial<Order> = {}): Order {
  const venue = { id: 'venue', name: 'Чайка', logoUrl: null, phone: '+70000000000' };
  const times = { createdAt, scheduledAt: slot, dueAt: slot, dueMovedAt: null };
  return orderIn(status, { ...quoteWith(), lines: [], venue, ...times, ...fields });
}

/** An icon draws again once its font is known. */
async function show(parts: ReactElement) {
  render(parts);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function showEverywhere(order: Order) {
  return show(
    <>
      <StatusBanner order={order} />
      <DeliveryFacts order={order} />
      <HistoryEntry order={order} />
    </>,
  );
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-07T23:59:00+03:00') }));
afterEach(() => jest.useRealTimers());

test("an order and its row in History call tomorrow's slot today's after midnight", async () => {
  await showEverywhere(preOrder('accepted'));
  expect(screen.getAllByText(/завтра.*12:00/)).toHaveLength(3);

  act(() => jest.advanceTimersByTime(2 * MINUTE));
  expect(screen.getAllByText(/сегодня.*12:00/)).toHaveLength(3);
  expect(screen.getByText(/вчера 23:40/)).toBeTruthy();
});

test("the ledger's today becomes yesterday at midnight", async () => {
  const unlinked = { orderId: null, orderNumber: null, venueName: null };
  const entry = { ...unlinked, id: 'entry', userId: 'anna', amount: 1000, createdAt };
  await show(<LedgerRow entry={{ ...entry, reason: 'signup' }} />);
  expect(screen.getByText('сегодня 23:40')).toBeTruthy();

  act(() => jest.advanceTimersByTime(2 * MINUTE));
  expect(screen.getByText('вчера 23:40')).toBeTruthy();
});

test.each(['rejected', 'cancelled'] as const)(
  'a %s order shows no delivery time',
  async (status) => {
    await showEverywhere(preOrder(status));
    expect(screen.queryByText(/12:00/)).toBeNull();
  },
);

test('a time that the venue has moved is called so, and takes the place of the slot', async () => {
  await showEverywhere(
    preOrder('cooking', { dueAt: '2027-03-08T12:30:00+03:00', dueMovedAt: createdAt }),
  );
  expect(screen.getByText(/перенесло время доставки.*12:30/)).toBeTruthy();
  expect(screen.queryByText(/12:00/)).toBeNull();
});

test.each([
  ['2027-03-08T10:10:00+03:00', /ответит после открытия, завтра до 10:10/],
  ['2027-03-09T10:10:00+03:00', /в выбранное вами время не работает.*9 марта до 10:10/],
])(
  'a pre-order to be answered by %s says whether its slot still holds',
  async (respondBy, words) => {
    await show(<StatusBanner order={preOrder('submitted', { respondBy })} />);
    expect(screen.getByText(words)).toBeTruthy();
  },
);
