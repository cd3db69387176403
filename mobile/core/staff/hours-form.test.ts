import { weekdays, type Hours } from '@yuzhny-stol/contract';
import fc from 'fast-check';
import { daysFromDaily, hoursFormSchema, readTypedTime, typedHours } from './hours-form';

test.each([
  ['9', '09:00'],
  ['9:00', '09:00'],
  ['9.30', '09:30'],
  ['9,30', '09:30'],
  ['9-30', '09:30'],
  [' 9 30 ', '09:30'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['130', '01:30'],
  ['0', '00:00'],
  ['24', '24:00'],
  ['24:00', '24:00'],
])('"%s" is %s', (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

test.each(['', '25', '24:01', '9:60', '9.5', '9 pm', '-9', '09300'])('"%s" is no time', (typed) => {
  expect(readTypedTime(typed)).toBeNull();
});

const everyDay = (period: [string, string]): Hours =>
  Object.fromEntries(weekdays.map((day) => [day, period]));

test('the form opens in the simplest mode that can say the hours', () => {
  expect(typedHours(everyDay(['00:00', '24:00'])).mode).toBe('always');
  expect(typedHours(everyDay(['08:00', '08:00'])).mode).toBe('always');
  expect(typedHours(everyDay(['18:00', '02:00'])).mode).toBe('daily');
  expect(typedHours({ 5: ['00:00', '00:00'] }).mode).toBe('byDay');
});

test('hours that are opened and saved stay as they were', () => {
  const time = fc.nat(47).map((half) => `${half >> 1}:${half % 2 ? 30 : '00'}`.padStart(5, '0'));
  const week = fc.dictionary(fc.constantFrom(...weekdays), fc.tuple(time, time));
  fc.assert(
    fc.property(week, (hours) => {
      expect(hoursFormSchema.parse(typedHours(hours))).toEqual({ ...hours });
    }),
    { seed: 7 },
  );
});

test('an opening at 24:00 is midnight', () => {
  const typed = { ...typedHours(), daily: { opens: '24', closes: '6' } };
  expect(hoursFormSchema.parse(typed)).toEqual(everyDay(['00:00', '06:00']));
});

test('days start from the daily hours, and only a working day is checked', () => {
  const daily = { ...typedHours(), daily: { opens: '9', closes: '21' } };
  const days = daysFromDaily(daily);
  days[0] = { works: false, opens: 'never', closes: '' };
  const { 0: _sunday, ...sixDays } = everyDay(['09:00', '21:00']);
  expect(hoursFormSchema.parse({ ...daily, mode: 'byDay', days })).toEqual(sixDays);

  days[3] = { works: true, opens: '9', closes: '25' };
  expect(hoursFormSchema.safeParse({ ...daily, mode: 'byDay', days }).error?.issues).toMatchObject([
    { path: ['days.3.closes'], params: { rule: 'time_of_day' } },
  ]);
  expect(daysFromDaily({ ...daily, days })).toEqual(days);
});
