import { fromMoscowClock, weekdays, type Hours } from '@yuzhny-stol/contract';
import { pauseEnd } from './pauses';

const march = (time: string) => fromMoscowClock(`2027-03-${time}`);

test.each([
  ['halfHour', '10:00', '22:00', '05T19:10:20', '05T19:41'],
  ['hour', '10:00', '22:00', '05T19:10', '05T20:10'],
  ['restOfDay', '10:00', '22:00', '05T19:10', '05T22:00'],
  ['restOfDay', '18:00', '02:00', '05T19:10', '06T02:00'],
  ['restOfDay', '18:00', '02:00', '05T15:00', '06T02:00'],
  ['restOfDay', '18:00', '02:00', '06T01:00', '06T02:00'],
  ['restOfDay', '00:00', '00:00', '05T19:10', '06T00:00'],
] as const)('%s at a %s–%s venue, from %s, ends at %s', (length, opens, closes, now, end) => {
  const hours: Hours = Object.fromEntries(weekdays.map((day) => [day, [opens, closes]]));
  const venue = { takesOrders: true, hours, closedDates: [], pausedUntil: null };
  expect(pauseEnd(length, venue, march(now))).toBe(march(end));
});
