import { fromMoscowClock, toIso, type Hours, type OrderStatus } from '@yuzhny-stol/contract';
import { orderIn } from '@/testing/orders';
import { isOutsideHours, shouldRing, triage } from './triage';

const at = (time: string) => fromMoscowClock(`2027-03-08T${time}`);

function order(status: OrderStatus, placed: string, respondBy: string, due = '20:00') {
  const [createdAt, deadline, dueAt] = [placed, respondBy, due].map((time) => toIso(at(time)));
  return orderIn(status, { id: placed, createdAt, respondBy: deadline, dueAt });
}

test.each([
  ['12:59:59', true],
  ['13:09:59', true],
  ['13:10:00', false],
])('an order placed at 13:00, when the device says %s: rings %s', (now, rings) => {
  expect(shouldRing(order('submitted', '13:00', '13:10'), at(now))).toBe(rings);
});

test('an accepted order is silent', () => {
  expect(shouldRing(order('accepted', '13:00', '13:10'), at('13:01'))).toBe(false);
});

test('a pre-order starts to ring when the venue opens', () => {
  const preOrder = order('submitted', '02:00', '16:10');
  expect(shouldRing(preOrder, at('15:59:59'))).toBe(false);
  expect(shouldRing(preOrder, at('16:00'))).toBe(true);
});

test('orders are grouped by what they need, the most pressing first', () => {
  const slot = (time: string) => ({ scheduledAt: toIso(at(time)) });
  const groups = triage(
    [
      order('submitted', '02:00', '16:10'),
      { ...order('accepted', '11:00', '11:10', '19:00'), ...slot('19:00') },
      { ...order('accepted', '12:00', '12:10', '14:30'), ...slot('14:30') },
      order('cooking', '12:30', '12:40', '13:15'),
      order('on_way', '11:30', '11:40', '12:15'),
      order('on_way', '09:00', '09:10', '09:45'),
      order('submitted', '13:00', '13:10', '13:30'),
      order('submitted', '12:58', '13:08'),
    ],
    at('13:01'),
  );
  expect(groups.map(({ group, orders }) => [group, ...orders.map(({ id }) => id)])).toEqual([
    ['new', '12:58', '13:00'],
    ['kitchen', '12:30', '12:00'],
    ['onWay', '11:30'],
    ['later', '11:00', '02:00'],
    ['overdue', '09:00'],
  ]);
});

test.each([
  [{}, false],
  [{ closedDates: ['2027-03-08'] }, true],
  [{ pausedUntil: toIso(at('19:30')) }, true],
  [{ pausedUntil: toIso(at('18:00')) }, false],
])('after the change %j, an order for 19:00 is outside the hours: %s', (change, outside) => {
  const hours: Hours = { 1: ['10:00', '22:00'] };
  const venue = { takesOrders: true, hours, closedDates: [], pausedUntil: null, ...change };
  const asap = order('accepted', '12:00', '12:10', '19:00');
  expect(isOutsideHours({ ...asap, scheduledAt: asap.dueAt }, venue, at('13:00'))).toBe(outside);
  expect(isOutsideHours(asap, venue, at('13:00'))).toBe(false);
});
