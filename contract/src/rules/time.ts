import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** All three regions keep UTC+3 all year. */
export const MOSCOW_OFFSET = 3 * HOUR;

/** A day of Moscow's calendar: `2027-03-09`. */
export const dateField = z.iso.date({ abort: true }).regex(/^[1-9]/, { abort: true });

export function toIso(at: number): string {
  return new Date(at).toISOString();
}

/** What a clock in Moscow shows at that moment. For reading and formatting only. */
export function moscowClock(at: number | string): Dayjs {
  return dayjs.utc(at).add(MOSCOW_OFFSET, 'ms');
}

/** The moment at which a clock in Moscow shows `2027-03-09` or `2027-03-09T18:30`. */
export function fromMoscowClock(shown: string): number {
  return dayjs.utc(shown).valueOf() - MOSCOW_OFFSET;
}

/** Days since 1 January 1970, as Moscow counts them. */
export function moscowDayNumber(at: number): number {
  return Math.floor((at + MOSCOW_OFFSET) / DAY);
}

/** The date in Moscow at that moment: `2027-03-09`. */
export function moscowDate(at: number): string {
  return toIso(at + MOSCOW_OFFSET).slice(0, 10);
}

export function nextMoscowMidnight(at: number): number {
  return (moscowDayNumber(at) + 1) * DAY - MOSCOW_OFFSET;
}
