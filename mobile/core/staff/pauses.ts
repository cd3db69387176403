import {
  closingInSight,
  HOUR,
  MINUTE,
  nextMoscowMidnight,
  openingState,
  type Schedule,
} from '@yuzhny-stol/contract';

export const pauseLengths = ['halfHour', 'hour', 'restOfDay'] as const;
export type PauseLength = (typeof pauseLengths)[number];

export function isPaused({ pausedUntil }: Schedule, now: number): boolean {
  return pausedUntil !== null && Date.parse(pausedUntil) > now;
}

/** The day lasts until closing, also past midnight. With no closing in sight it ends at midnight. */
function endOfWorkingDay(venue: Schedule, now: number): number {
  const state = openingState(venue, now);
  const midnight = nextMoscowMidnight(now);
  if (state.open) return closingInSight(state, now) ?? midnight;
  return state.opensAt && state.opensAt < midnight
    ? endOfWorkingDay(venue, state.opensAt)
    : midnight;
}

export function pauseEnd(length: PauseLength, venue: Schedule, now: number): number {
  if (length === 'restOfDay') return endOfWorkingDay({ ...venue, pausedUntil: null }, now);
  // On a whole minute, so that the venue is back at the time that customers are shown.
  return Math.ceil(now / MINUTE) * MINUTE + (length === 'hour' ? HOUR : 30 * MINUTE);
}
