import { fromMoscowClock, toIso, type OrderStatus } from '@yuzhny-stol/contract';
import { orderIn } from '@/testing/orders';
import { shouldRing, triage } from './triage';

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

test('the nearest deadline comes first, and among orders under way the nearest delivery', () => {
  const { unanswered, underWay } = triage([
    order('submitted', '02:00', '16:10'),
    order('accepted', '12:00', '12:10', '19:00'),
    order('cooking', '12:30', '12:40', '13:15'),
    order('submitted', '13:00', '13:10'),
  ]);
  expect(unanswered.map(({ id }) => id)).toEqual(['13:00', '02:00']);
  expect(underWay.map(({ id }) => id)).toEqual(['12:30', '12:00']);
});
