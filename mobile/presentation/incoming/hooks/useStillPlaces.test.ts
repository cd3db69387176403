import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { toIso, type IncomingOrder, type OrderStatus } from '@yuzhny-stol/contract';
import { toPlaces } from '@/core/incoming/places';
import { orderIn } from '@/testing/orders';
import { STILL_FOR, TIME_TO_NOTICE, useStillPlaces } from './useStillPlaces';

const order = (id: string, status: OrderStatus): IncomingOrder => ({
  ...orderIn(status, { id, createdAt: toIso(0), respondBy: toIso(600_000), dueAt: toIso(0) }),
  customer: null,
});
const [a, b, c] = [order('a', 'on_way'), order('b', 'on_way'), order('c', 'on_way')];
const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));

function show(...orders: IncomingOrder[]) {
  const { result, rerender } = renderHook(
    (live: IncomingOrder[]) => useStillPlaces(toPlaces(live, 0)),
    {
      initialProps: orders,
    },
  );
  return { result, poll: rerender, ids: () => result.current.places.map(({ id }) => id) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a new order is named at once and placed later, and what it moves takes no tap at first', () => {
  const { result, poll, ids } = show(a, b);
  poll([a, b, order('n', 'submitted')]);
  expect(ids()).toEqual(['onWay', 'a', 'b']);
  expect(result.current).toMatchObject({ arrivals: [{ id: 'n' }], freshIds: [] });

  pass(STILL_FOR);
  expect(ids()).toEqual(['new', 'n', 'onWay', 'a', 'b']);
  expect(result.current.freshIds).toEqual(expect.arrayContaining(['n', 'a', 'b']));
  pass(TIME_TO_NOTICE);
  expect(result.current).toMatchObject({ held: false, arrivals: [], freshIds: [] });
});

test('an order that a colleague ends keeps its place for as long as the list is being touched', () => {
  const { result, poll, ids } = show(a, b, c);
  poll([a, c]);
  for (let touch = 0; touch < 3; touch += 1) {
    pass(STILL_FOR - 1);
    act(() => result.current.hold());
  }
  expect(ids()).toEqual(['onWay', 'a', 'b', 'c']);
  expect(result.current.endedIds).toEqual(['b']);

  pass(STILL_FOR);
  expect(ids()).toEqual(['onWay', 'a', 'c']);
  expect(result.current.freshIds).toEqual(['c']);
});

test('a button that a colleague turns into Delivered takes no tap at first, and nothing moves', () => {
  const { result, poll, ids } = show(order('k', 'cooking'), a);
  poll([a, order('k', 'on_way')]);
  expect(ids()).toEqual(['kitchen', 'k', 'onWay', 'a']);
  expect(result.current.places[1]).toMatchObject({ status: 'on_way' });
  expect(result.current.freshIds).toEqual(['k']);
});

test('when the offline banner leaves and the list moves up, no order takes a tap at first', () => {
  onlineManager.setOnline(false);
  const { result } = show(a, b);
  act(() => onlineManager.setOnline(true));
  expect(result.current.freshIds).toEqual(expect.arrayContaining(['a', 'b']));
  pass(TIME_TO_NOTICE);
  expect(result.current.freshIds).toEqual([]);
});

test('a change that moves no order shows at once', () => {
  const { poll, ids } = show();
  poll([order('n', 'submitted')]);
  expect(ids()).toEqual(['new', 'n']);
  poll([order('n', 'accepted'), a]);
  expect(ids()).toEqual(['kitchen', 'n', 'onWay', 'a']);
});
