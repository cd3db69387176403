import { z } from 'zod';
import { DAY, HOUR, MINUTE, MOSCOW_OFFSET } from './time';

export const weekdays = ['0', '1', '2', '3', '4', '5', '6'] as const;
export type Weekday = (typeof weekdays)[number];

const opensField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const closesField = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** Moscow time by weekday, `"0"` being Sunday. A missing day is closed. */
export const hoursSchema = z.partialRecord(z.enum(weekdays), z.tuple([opensField, closesField]));
export type Hours = z.infer<typeof hoursSchema>;

/** All that decides when a venue takes orders. */
export const scheduleSchema = z.object({
  /** False when the venue is inactive, has no operator, or its city is retired. */
  takesOrders: z.boolean(),
  hours: hoursSchema,
  /** Moscow dates. Each removes the period that opens on it. */
  closedDates: z.array(z.iso.date()),
  pausedUntil: z.iso.datetime().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** From `start` inclusive to `end` exclusive, in epoch milliseconds. */
export interface OpeningPeriod {
  start: number;
  end: number;
}

export const RESPONSE_WINDOW = 10 * MINUTE;
const SLOT_STEP = 30 * MINUTE;
const SLOT_HORIZON = 48 * HOUR;
const EPOCH_WEEKDAY = 4;

const moscowDayNumber = (at: number): number => Math.floor((at + MOSCOW_OFFSET) / DAY);
const weekdayOfDay = (day: number): Weekday => String((day + EPOCH_WEEKDAY) % 7) as Weekday;
const sinceMidnight = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

export function weekdayAt(at: number): Weekday {
  return weekdayOfDay(moscowDayNumber(at));
}

/** The periods that open from `daysBack` days ago to `daysAhead`, with touching ones joined. */
function periodsAround(
  { hours }: Schedule,
  at: number,
  daysBack: number,
  daysAhead: number,
): OpeningPeriod[] {
  const periods: OpeningPeriod[] = [];
  const today = moscowDayNumber(at);
  for (let day = today - daysBack; day <= today + daysAhead; day += 1) {
    const times = hours[weekdayOfDay(day)];
    if (!times) continue;
    const midnight = day * DAY - MOSCOW_OFFSET;
    const start = midnight + sinceMidnight(times[0]);
    const close = midnight + sinceMidnight(times[1]);
    const end = close <= start ? close + DAY : close;
    const previous = periods[periods.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else periods.push({ start, end });
  }
  return periods;
}

export function isOpenAt(venue: Schedule, at: number): boolean {
  return periodsAround(venue, at, 1, 0).some(({ start, end }) => start <= at && at < end);
}

/** `closesAt` is null for a venue that never closes, `opensAt` for one that never opens. */
export type OpeningState =
  { open: true; closesAt: number | null } | { open: false; opensAt: number | null };

export function openingState(venue: Schedule, at: number): OpeningState {
  const period = periodsAround(venue, at, 1, 8).find(({ end }) => at < end);
  if (!period || at < period.start) return { open: false, opensAt: period?.start ?? null };
  return { open: true, closesAt: period.end - at > 7 * DAY ? null : period.end };
}

export function deliverySlots(
  venue: Schedule & { deliveryMinutes: number },
  now: number,
): number[] {
  const slots: number[] = [];
  for (const { start, end } of periodsAround(venue, now, 2, 2)) {
    const earliest = Math.max(now, start) + venue.deliveryMinutes * MINUTE;
    let slot = Math.ceil(earliest / SLOT_STEP) * SLOT_STEP;
    for (; slot < end && slot <= now + SLOT_HORIZON; slot += SLOT_STEP) slots.push(slot);
  }
  return slots;
}

/** The operator's time runs only from the opening, or every pre-order would expire overnight. */
export function responseDeadline(venue: Schedule, submittedAt: number): number {
  const state = openingState(venue, submittedAt);
  return (state.open ? submittedAt : (state.opensAt ?? submittedAt)) + RESPONSE_WINDOW;
}
