import {
  closingInSight,
  moscowDate,
  openingState,
  weekdayAt,
  type Schedule,
} from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';
import { createFormat } from '@/core/i18n/format';

const ns = 'venueHours';

/** "Open now until 23:00", "Opens tomorrow at 10:00", "Back at 19:30". */
export function wordOpening(t: TFunction, venue: Schedule, now: number): string {
  const state = openingState(venue, now);
  const format = createFormat(t, now);
  if (state.open) {
    if (!venue.takesOrders) return t('opening.byPhone', { ns });
    const closing = closingInSight(state, now);
    return closing === null ? t('openNow') : t('opening.until', { ns, time: format.time(closing) });
  }
  if (state.opensAt === null) return t('closed');
  const cause = state.paused ? 'paused' : 'closed';
  const time = format.time(state.opensAt);
  return moscowDate(state.opensAt) === moscowDate(now)
    ? t(`opening.${cause}.today`, { ns, time })
    : t(`opening.${cause}.onDay`, { ns, time, day: format.day(state.opensAt) });
}

/** "10:00–23:00", "24 hours". */
export function wordTodaysHours(t: TFunction, venue: Schedule, now: number): string {
  const times = venue.hours[weekdayAt(now)];
  if (!times || venue.closedDates.includes(moscowDate(now))) return t('today.dayOff', { ns });
  const [opens, closes] = times;
  return opens === closes || (opens === '00:00' && closes === '24:00')
    ? t('today.allDay', { ns })
    : `${opens}–${closes}`;
}
