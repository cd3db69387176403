import { DAY, moscowClock } from '@yuzhny-stol/contract';
import 'dayjs/locale/ru';
import type { TFunction } from 'i18next';
import { serverNow } from '@/core/api/server-clock';

/** Milliseconds, or an ISO 8601 time. Every one is shown as a clock in Moscow shows it. */
type Instant = number | string;

export interface Format {
  /** 1 250 */
  number: (value: number) => string;
  /** +54, −600 */
  signed: (value: number) => string;
  /** 1 250 ₽, −120 ₽ */
  roubles: (amount: number) => string;
  /** 1 000 баллов */
  points: (count: number) => string;
  /** 250 г, 1,2 кг */
  weight: (grams: number) => string;
  /** 4,0 */
  rating: (average: number) => string;
  /** 45 мин */
  minutes: (count: number) => string;
  /** 18:30 */
  time: (at: Instant) => string;
  /** 8 марта, with the year when it is not this one */
  date: (at: Instant) => string;
  /** вчера, сегодня, завтра, or else the date */
  day: (at: Instant) => string;
  /** сегодня 18:30, 8 марта 18:30 */
  dayAndTime: (at: Instant) => string;
  /** "до 8 марта" for an end at the midnight that follows it; otherwise with the time */
  until: (endsAt: Instant) => string;
}

const NO_BREAK = '\u00a0';

export function groupDigits(value: number): string {
  return String(value)
    .replace(/\B(?=(\d{3})+$)/g, NO_BREAK)
    .replace('-', '−');
}

const nearbyDays = ['yesterday', 'today', 'tomorrow'] as const;

/** Takes `t` and the time, so that a memoised result cannot outlive its language or its day. */
export function createFormat(t: TFunction, now = serverNow()): Format {
  const decimal = (figure: string): string => figure.replace('.', t('format.decimalMark'));
  const time: Format['time'] = (at) => moscowClock(at).format('HH:mm');

  const date: Format['date'] = (at) => {
    const clock = moscowClock(at).locale(t('format.locale'));
    const pattern = clock.year() === moscowClock(now).year() ? 'D MMMM' : 'D MMMM YYYY';
    return clock.format(pattern).replaceAll(' ', NO_BREAK);
  };

  const day: Format['day'] = (at) => {
    const dayNumber = (instant: Instant): number => Math.floor(+moscowClock(instant) / DAY);
    const word = nearbyDays[dayNumber(at) - dayNumber(now) + 1];
    return word ? t(word) : date(at);
  };

  return {
    number: groupDigits,
    signed: (value) => (value > 0 ? '+' : '') + groupDigits(value),
    roubles: (amount) => `${groupDigits(amount)}${NO_BREAK}₽`,
    points: (count) => t('points', { count }),
    weight: (grams) =>
      grams < 1000
        ? t('format.grams', { amount: grams })
        : t('format.kilograms', { amount: decimal(String(grams / 1000)) }),
    rating: (average) => decimal(average.toFixed(1)),
    minutes: (count) => t('format.minutes', { amount: count }),
    time,
    date,
    day,
    dayAndTime: (at) => `${day(at)} ${time(at)}`,
    until: (endsAt) =>
      t('format.until', {
        when:
          time(endsAt) === '00:00'
            ? date(new Date(endsAt).getTime() - DAY)
            : `${date(endsAt)}, ${time(endsAt)}`,
      }),
  };
}
