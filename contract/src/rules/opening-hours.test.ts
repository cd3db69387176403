import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  deliverySlots,
  hoursSchema,
  isOpenAt,
  nextOpening,
  openingState,
  orderTaking,
  responseDeadline,
  weekdayAt,
  weekdays,
  type Hours,
} from './opening-hours';
import { fromMoscowClock, moscowClock, toIso } from './time';

const days = { Thu: '04', Fri: '05', Sat: '06', Sun: '07', Mon: '08' };
const at = (day: keyof typeof days, time: string) =>
  Date.parse(`2027-03-${days[day]}T${time}+03:00`);
const daily = (opens: string, closes: string): Hours =>
  Object.fromEntries(weekdays.map((day) => [day, [opens, closes]]));
const venue = (hours: Hours, more = {}) => ({
  takesOrders: true,
  hours,
  closedDates: [],
  pausedUntil: null,
  deliveryMinutes: 60,
  ...more,
});

describe.each([
  ['Europe/Moscow', -180],
  ['Asia/Novosibirsk', -420],
  ['America/Los_Angeles', 480],
])('on a device set to %s', (zone, offset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(at('Fri', '12:00')).getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test('clocks and weekdays are those of Moscow', () => {
    expect(moscowClock(at('Sun', '00:30')).format('DD HH:mm')).toBe('07 00:30');
    expect(fromMoscowClock('2027-03-07T00:30')).toBe(at('Sun', '00:30'));
    expect(weekdayAt(at('Sun', '00:00'))).toBe('0');
    expect(weekdayAt(at('Sat', '23:59'))).toBe('6');
  });

  test('Friday 18:00–02:00 is open on Saturday at 01:30, and a missing day is closed', () => {
    const hours: Hours = { 5: ['18:00', '02:00'] };
    expect(isOpenAt(venue(hours), at('Sat', '01:30'))).toBe(true);
    expect(isOpenAt(venue(hours), at('Fri', '01:30'))).toBe(false);
    expect(isOpenAt(venue(hours), at('Sat', '19:00'))).toBe(false);
  });

  test('opening is inclusive and closing exclusive', () => {
    const hours = daily('16:00', '23:00');
    const times = ['15:59:59.999', '16:00', '22:59:59.999', '23:00'];
    expect(times.map((time) => isOpenAt(venue(hours), at('Fri', time)))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('equal times mean 24 hours from the opening', () => {
    const hours: Hours = { 5: ['10:00', '10:00'] };
    expect(openingState(venue(hours), at('Fri', '10:00'))).toEqual({
      open: true,
      closesAt: at('Sat', '10:00'),
    });
  });

  test.each(['24:00', '00:00'])(
    'a venue that closes at %s is closed at 00:01, with slots',
    (close) => {
      const hours = hoursSchema.parse(daily('10:00', close));
      expect(isOpenAt(venue(hours), at('Fri', '23:59'))).toBe(true);
      expect(isOpenAt(venue(hours), at('Sat', '00:01'))).toBe(false);
      expect(deliverySlots(venue(hours), at('Sat', '00:01'))[0]).toBe(at('Sat', '11:00'));
    },
  );

  test('periods that touch are one period', () => {
    const hours: Hours = { 5: ['18:00', '24:00'], 6: ['00:00', '02:00'] };
    expect(openingState(venue(hours), at('Fri', '19:00'))).toEqual({
      open: true,
      closesAt: at('Sat', '02:00'),
    });
    expect(deliverySlots(venue(hours), at('Fri', '22:45'))).toEqual(
      ['00:00', '00:30', '01:00', '01:30'].map((time) => at('Sat', time)),
    );
  });

  test('at 13:00 a 16:00–23:00 venue has its first slot at 17:00 and answers by 16:10', () => {
    const hours = daily('16:00', '23:00');
    const now = at('Fri', '13:00');
    expect(openingState(venue(hours), now)).toMatchObject({
      open: false,
      opensAt: at('Fri', '16:00'),
    });
    expect(deliverySlots(venue(hours), now)[0]).toBe(at('Fri', '17:00'));
    expect(deliverySlots(venue(hours), now)).not.toContain(at('Fri', '23:00'));
    expect(responseDeadline(venue(hours), now)).toBe(at('Fri', '16:10'));
  });

  test("an open venue's ten minutes start at submit, even just before closing", () => {
    expect(responseDeadline(venue(daily('16:00', '23:00')), at('Fri', '22:58'))).toBe(
      at('Fri', '23:08'),
    );
  });

  test('open 24 hours, at 22:10 the slots run from 23:30 through midnight to 48 hours ahead', () => {
    const slots = deliverySlots(venue(daily('00:00', '00:00')), at('Fri', '22:10'));
    expect(slots.slice(0, 3)).toEqual([at('Fri', '23:30'), at('Sat', '00:00'), at('Sat', '00:30')]);
    expect(slots.at(-1)).toBe(at('Sun', '22:00'));
    expect(slots).toHaveLength(94);
  });

  test('a slot is at least the delivery time away', () => {
    const hours = daily('10:00', '23:00');
    expect(deliverySlots(venue(hours), at('Fri', '19:50'))[0]).toBe(at('Fri', '21:00'));
    expect(deliverySlots(venue(hours), at('Fri', '19:00'))[0]).toBe(at('Fri', '20:00'));
  });

  test('a venue may never close, never open, or open beyond the last slot', () => {
    const now = at('Thu', '12:00');
    expect(openingState(venue(daily('00:00', '24:00')), now)).toEqual({
      open: true,
      closesAt: null,
    });
    expect(openingState(venue({}), now)).toMatchObject({ open: false, opensAt: null });
    const mondays: Hours = { 1: ['10:00', '20:00'] };
    expect(openingState(venue(mondays), now)).toMatchObject({
      open: false,
      opensAt: at('Mon', '10:00'),
    });
    expect(deliverySlots(venue(mondays, { deliveryMinutes: 30 }), now)).toEqual([]);
  });
});

const tenToTen = daily('10:00', '22:00');

describe('a closed date', () => {
  test('removes the period that opens on it, and leaves the night before', () => {
    const nights = venue(daily('18:00', '02:00'), { closedDates: ['2027-03-06'] });
    expect(isOpenAt(nights, at('Sat', '01:30'))).toBe(true);
    expect(isOpenAt(nights, at('Sun', '01:30'))).toBe(false);
    expect(openingState(nights, at('Sat', '19:00'))).toEqual({
      open: false,
      opensAt: at('Sun', '18:00'),
      paused: false,
    });
    expect(deliverySlots(nights, at('Sat', '12:00'))[0]).toBe(at('Sun', '19:00'));
  });

  test('is skipped however long the holiday', () => {
    const closedDates = ['2027-03-08', '2027-03-15', '2027-03-22'];
    const mondays = venue({ 1: ['10:00', '20:00'] }, { closedDates });
    expect(openingState(mondays, at('Thu', '12:00'))).toMatchObject({
      opensAt: fromMoscowClock('2027-03-29T10:00'),
    });
    expect(orderTaking(mondays, at('Sun', '12:00'))).toBe('closed');
  });

  test.each(['2027-03-06', '2027-03-18', '2027-03-19', '2027-03-20', '2099-01-01'])(
    'on %s closes a venue that works round the clock',
    (date) => {
      const always = venue(daily('00:00', '00:00'), { closedDates: ['2027-01-01', date] });
      expect(openingState(always, at('Thu', '12:00'))).toEqual({
        open: true,
        closesAt: fromMoscowClock(date),
      });
    },
  );
});

describe('a pause', () => {
  const pausedUntil = (end: number) => venue(tenToTen, { pausedUntil: toIso(end) });

  test('removes the time until it ends', () => {
    const paused = pausedUntil(at('Fri', '19:40'));
    const now = at('Fri', '19:10');
    expect(openingState(paused, now)).toEqual({
      open: false,
      opensAt: at('Fri', '19:40'),
      paused: true,
    });
    expect(orderTaking(paused, now)).toBe('later');
    expect(deliverySlots(paused, now)[0]).toBe(at('Fri', '21:00'));
    expect(responseDeadline(paused, now)).toBe(at('Fri', '19:50'));
    expect(orderTaking(paused, at('Fri', '19:40'))).toBe('now');
  });

  test("that ends just before closing leaves tomorrow's pre-order to the morning", () => {
    const paused = pausedUntil(at('Fri', '21:55'));
    expect(responseDeadline(paused, at('Fri', '21:30'), toIso(at('Sat', '12:00')))).toBe(
      at('Sat', '10:10'),
    );
  });

  test('that outlasts the day ends at the opening after it', () => {
    const state = openingState(
      pausedUntil(fromMoscowClock('2027-06-01T23:00')),
      at('Fri', '12:00'),
    );
    expect(state).toMatchObject({ opensAt: fromMoscowClock('2027-06-02T10:00') });
  });
});

test('a venue with nobody to answer is open for calls, and takes no online order', () => {
  const unstaffed = venue(tenToTen, { takesOrders: false });
  expect(isOpenAt(unstaffed, at('Fri', '12:00'))).toBe(true);
  expect(orderTaking(unstaffed, at('Fri', '12:00'))).toBe('unavailable');
  expect(deliverySlots(unstaffed, at('Fri', '12:00'))).toEqual([]);
});

test.each([
  ['21:58', at('Sat', '10:10')],
  ['21:50', at('Fri', '22:00')],
])('a pre-order for tomorrow, sent at %s to a venue that closes at 22:00', (sent, deadline) => {
  expect(responseDeadline(venue(tenToTen), at('Fri', sent), toIso(at('Sat', '12:00')))).toBe(
    deadline,
  );
});

test('the next opening follows the period under way, or is midnight where none ends', () => {
  expect(nextOpening(venue(tenToTen), at('Fri', '12:00'))).toBe(at('Sat', '10:00'));
  expect(nextOpening(venue(tenToTen), at('Fri', '09:00'))).toBe(at('Fri', '10:00'));
  expect(nextOpening(venue(daily('00:00', '24:00')), at('Fri', '12:00'))).toBe(at('Sat', '00:00'));
});

test.each([
  ['2027-12-31', at('Sat', '00:00')],
  ['2027-03-06', at('Sun', '00:00')],
])('round the clock but for %s, the next opening is the first working midnight', (date, opens) => {
  const always = venue(daily('00:00', '00:00'), { closedDates: [date] });
  expect(nextOpening(always, at('Fri', '12:00'))).toBe(opens);
});

test.each([
  { 7: ['10:00', '20:00'] },
  { 1: ['24:00', '02:00'] },
  { 1: ['10:00', '24:30'] },
  { 1: ['10:00'] },
])('%j are not opening hours', (hours) => expect(hoursSchema.safeParse(hours).success).toBe(false));
