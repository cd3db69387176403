import { z } from 'zod';
import { DAY, HOUR, MINUTE, MOSCOW_OFFSET, moscowDayNumber, nextMoscowMidnight } from './time';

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
/** This many orders in a row that run out of time pause their venue. */
export const UNANSWERED_TO_PAUSE = 3;
const SLOT_STEP = 30 * MINUTE;
const SLOT_HORIZON = 48 * HOUR;
const EPOCH_WEEKDAY = 4;

const weekdayOfDay = (day: number): Weekday => String((day + EPOCH_WEEKDAY) % 7) as Weekday;
const sinceMidnight = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

export function weekdayAt(at: number): Weekday {
  return weekdayOfDay(moscowDayNumber(at));
}

const closedDays = ({ closedDates }: Schedule): number[] =>
  closedDates.map((date) => Date.parse(date) / DAY);
const pauseEnd = ({ pausedUntil }: Schedule): number => (pausedUntil ? Date.parse(pausedUntil) : 0);

/**
 * When the venue works, over some Moscow days: its hours, less its closed dates and its pause, with
 * touching periods joined. Every badge, filter, slot and deadline is read from this.
 */
function workingPeriods(venue: Schedule, firstDay: number, lastDay: number): OpeningPeriod[] {
  const periods: OpeningPeriod[] = [];
  const closed = closedDays(venue);
  const resumes = pauseEnd(venue);
  for (let day = firstDay; day <= lastDay; day += 1) {
    const times = venue.hours[weekdayOfDay(day)];
    if (!times || closed.includes(day)) continue;
    const midnight = day * DAY - MOSCOW_OFFSET;
    const opens = midnight + sinceMidnight(times[0]);
    const closes = midnight + sinceMidnight(times[1]);
    const start = Math.max(opens, resumes);
    const end = closes <= opens ? closes + DAY : closes;
    if (end <= start) continue;
    const previous = periods.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else periods.push({ start, end });
  }
  return periods;
}

/** Whether the kitchen works. A venue that takes orders only by phone can be open too. */
export function isOpenAt(venue: Schedule, at: number): boolean {
  const today = moscowDayNumber(at);
  return workingPeriods(venue, today - 1, today).some(({ start, end }) => start <= at && at < end);
}

/**
 * `closesAt` is null for a venue that never closes, `opensAt` for one that never opens.
 * `paused` means that only its pause keeps it closed.
 */
export type OpeningState =
  | { open: true; closesAt: number | null }
  | { open: false; opensAt: number | null; paused: boolean };

/** Only a closed date stops a venue that works round the clock. */
function firstBreak(venue: Schedule, today: number): number | null {
  const day = Math.min(...closedDays(venue).filter((closed) => closed > today));
  return day === Infinity ? null : (workingPeriods(venue, day - 1, day)[0]?.end ?? null);
}

export function openingState(venue: Schedule, at: number): OpeningState {
  const from = moscowDayNumber(Math.max(at, pauseEnd(venue)));
  // A venue that opens once a week loses a week to each closed date.
  const lastDay = from + 8 + 7 * venue.closedDates.length;
  const period = workingPeriods(venue, from - 1, lastDay).find(({ end }) => at < end);
  if (!period || at < period.start) {
    const paused = at < pauseEnd(venue) && isOpenAt({ ...venue, pausedUntil: null }, at);
    return { open: false, opensAt: period?.start ?? null, paused };
  }
  const endless = moscowDayNumber(period.end) > lastDay;
  return { open: true, closesAt: endless ? firstBreak(venue, from) : period.end };
}

/** When an open venue closes, if that is at most a day away. A later closing is not today's. */
export function closingInSight(state: OpeningState, at: number): number | null {
  return state.open && state.closesAt !== null && state.closesAt - at <= DAY
    ? state.closesAt
    : null;
}

/** The start of the period after the one under way. Midnight, with no closing in sight. */
export function nextOpening(venue: Schedule, at: number): number {
  const state = openingState(venue, at);
  if (!state.open) return state.opensAt ?? nextMoscowMidnight(at);
  const closing = closingInSight(state, at);
  return closing === null ? nextMoscowMidnight(at) : nextOpening(venue, closing);
}

export type DeliverySchedule = Schedule & { deliveryMinutes: number };

export function deliverySlots(venue: DeliverySchedule, now: number): number[] {
  if (!venue.takesOrders) return [];
  const slots: number[] = [];
  const today = moscowDayNumber(now);
  for (const { start, end } of workingPeriods(venue, today - 2, today + 2)) {
    const earliest = Math.max(now, start) + venue.deliveryMinutes * MINUTE;
    let slot = Math.ceil(earliest / SLOT_STEP) * SLOT_STEP;
    for (; slot < end && slot <= now + SLOT_HORIZON; slot += SLOT_STEP) slots.push(slot);
  }
  return slots;
}

/**
 * Whether a venue takes an online order: `now` or for a slot, `later` for a slot only, `closed`
 * with no slot in reach, or `unavailable` whatever its hours.
 */
export type OrderTaking = 'now' | 'later' | 'closed' | 'unavailable';

export function orderTaking(venue: DeliverySchedule, now: number): OrderTaking {
  if (!venue.takesOrders) return 'unavailable';
  if (isOpenAt(venue, now)) return 'now';
  return deliverySlots(venue, now).length > 0 ? 'later' : 'closed';
}

/**
 * The operator's time runs only from the opening, or every pre-order would expire overnight. So
 * does that of an order for a later period which comes too near to closing.
 */
export function responseDeadline(
  venue: Schedule,
  submittedAt: number,
  scheduledAt?: string | null,
): number {
  const state = openingState(venue, submittedAt);
  const deadline = submittedAt + RESPONSE_WINDOW;
  if (!state.open)
    return state.opensAt === null ? deadline : responseDeadline(venue, state.opensAt, scheduledAt);
  const closesAt = state.closesAt ?? Infinity;
  const waits = scheduledAt && deadline > closesAt && Date.parse(scheduledAt) >= closesAt;
  return waits ? responseDeadline(venue, closesAt) : deadline;
}
