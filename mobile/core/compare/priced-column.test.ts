import { fromMoscowClock, weekdays, type Blocker, type ComparedVenue } from '@yuzhny-stol/contract';
import { quoteWith } from '@/testing/quotes';
import { canGoToCart, estimateColumn } from './priced-column';

const night = fromMoscowClock('2027-03-04T02:00');
const venue = {
  takesOrders: true,
  hours: Object.fromEntries(weekdays.map((day) => [day, ['10:00', '22:00']])),
  closedDates: [],
  pausedUntil: null,
  deliveryMinutes: 60,
  promotions: [],
} as unknown as ComparedVenue['venue'];

const columnWith = (blockers: Blocker[], ownVenue = false) =>
  estimateColumn(venue, quoteWith({ blockers, total: 1780, totalWithoutGift: 1630 }), {
    ownVenue,
    now: night,
  });

test('an estimate competes with its total without the gift', () => {
  expect(columnWith([])).toMatchObject({ readiness: 'now', total: 1630 });
});

test('at night a venue competes for its first slot', () => {
  expect(columnWith([{ code: 'venue_closed' }])).toMatchObject({
    readiness: 'later',
    firstSlot: fromMoscowClock('2027-03-04T11:00'),
  });
});

test("an operator's own venue neither competes nor leads to the cart", () => {
  const column = columnWith([], true);
  expect(column.readiness).toBe('blocked');
  expect(canGoToCart(column)).toBe(false);
  expect(canGoToCart(columnWith([{ code: 'below_min_order', missing: 50 }]))).toBe(true);
});
