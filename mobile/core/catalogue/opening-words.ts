import { DAY, moscowClock, openingState, weekdayAt, type Schedule } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';
import { createFormat } from '@/core/i18n/format';

const dayNumber = (at: number): number => Math.floor(+moscowClock(at) / DAY);

/** "Open now until 23:00", "Opens tomorrow at 10:00". */
export function wordOpening(t: TFunction, venue: Schedule, now: number): string {
  const state = openingState(venue, now);
  const format = createFormat(t);
  if (state.open) {
    // A closing time more than a day away would be read as today's.
    return state.closesAt === null || state.closesAt - now > DAY
      ? t('openNow')
      : t('opening.until', { ns: 'catalogue', time: format.time(state.closesAt) });
  }
  if (state.opensAt === null) return t('closed');
  const time = format.time(state.opensAt);
  return dayNumber(state.opensAt) === dayNumber(now)
    ? t('opening.at', { ns: 'catalogue', time })
    : t('opening.onDay', { ns: 'catalogue', time, day: format.day(state.opensAt, now) });
}

/** "10:00–23:00", "24 hours". */
export function wordTodaysHours(t: TFunction, venue: Schedule, now: number): string {
  const times = venue.hours[weekdayAt(now)];
  if (!times) return t('hours.dayOff', { ns: 'catalogue' });
  const [opens, closes] = times;
  return opens === closes || (opens === '00:00' && closes === '24:00')
    ? t('hours.allDay', { ns: 'catalogue' })
    : `${opens}–${closes}`;
}
