import {
  DAY,
  fromMoscowClock,
  moscowClock,
  toIso,
  type PromotionListing,
} from '@yuzhny-stol/contract';

export type StartOrEnd = keyof Pick<PromotionListing, 'startsAt' | 'endsAt'>;

/** A day in Moscow as a date field holds it, such as `2027-03-08`. */
export const dayPattern = /^2\d{3}-\d{2}-\d{2}$/;

/** The first or the last day on which a promotion runs. Its end is exclusive. */
export function promotionDay(which: StartOrEnd, at: string): string {
  return moscowClock(Date.parse(at) - (which === 'endsAt' ? 1 : 0)).format('YYYY-MM-DD');
}

/** The midnight that opens the first day or closes the last. A stored time stays while its day does. */
export function promotionInstant(which: StartOrEnd, day: string, stored?: string): string {
  if (stored && promotionDay(which, stored) === day) return stored;
  return toIso(fromMoscowClock(day) + (which === 'endsAt' ? DAY : 0));
}
