import { fromMoscowClock, weekdays, type Hours } from '@yuzhny-stol/contract';
import { i18n } from '@/core/i18n/i18n';
import { wordOpening, wordTodaysHours } from './opening-words';

const t = i18n.getFixedT('en');
const daily = (opens: string, closes: string): Hours =>
  Object.fromEntries(weekdays.map((day) => [day, [opens, closes]]));
const keeping = (hours: Hours) => ({
  takesOrders: true,
  hours,
  closedDates: [],
  pausedUntil: null,
});
const fridayNight: Hours = { 5: ['18:00', '02:00'] };

// 5 March 2027 is a Friday.
test.each([
  [daily('10:00', '23:00'), '2027-03-05T09:59', 'Opens at 10:00'],
  [daily('10:00', '23:00'), '2027-03-05T10:00', 'Open now until 23:00'],
  [daily('10:00', '23:00'), '2027-03-05T23:00', 'Opens tomorrow at 10:00'],
  [daily('00:00', '00:00'), '2027-03-05T12:00', 'Open now'],
  [fridayNight, '2027-03-06T01:30', 'Open now until 02:00'],
  [fridayNight, '2027-03-06T02:00', 'Opens 12\u00a0March at 18:00'],
  [{}, '2027-03-05T12:00', 'Closed'],
])('%j at %s reads "%s"', (hours, clock, words) => {
  expect(wordOpening(t, keeping(hours), fromMoscowClock(clock))).toBe(words);
});

test.each([
  [fridayNight, '2027-03-05T12:00', '18:00–02:00'],
  [fridayNight, '2027-03-06T12:00', 'day off'],
  [daily('00:00', '24:00'), '2027-03-05T12:00', '24 hours'],
])('the hours of %j on %s are "%s"', (hours, clock, words) => {
  expect(wordTodaysHours(t, keeping(hours), fromMoscowClock(clock))).toBe(words);
});

test.each([
  [{ pausedUntil: '2027-03-05T16:30:00.000Z' }, 'Back at 19:30', '10:00–23:00'],
  [{ pausedUntil: '2027-03-05T20:00:00.000Z' }, 'Back tomorrow at 10:00', '10:00–23:00'],
  [{ closedDates: ['2027-03-05', '2027-03-06'] }, 'Opens 7\u00a0March at 10:00', 'day off'],
  [{ takesOrders: false }, 'Orders by phone', '10:00–23:00'],
])('with %j, Friday at 19:00 reads "%s"', (change, opening, hours) => {
  const venue = { ...keeping(daily('10:00', '23:00')), ...change };
  const now = fromMoscowClock('2027-03-05T19:00');
  expect(wordOpening(t, venue, now)).toBe(opening);
  expect(wordTodaysHours(t, venue, now)).toBe(hours);
});
