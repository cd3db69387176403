import { closesField, refuse, weekdays, type Hours } from '@yuzhny-stol/contract';
import { z } from 'zod';

/** Reads `9`, `9:00`, `9.30`, `0930` and `24:00` as `HH:mm`. Null for anything else. */
export function readTypedTime(typed: string): string | null {
  const [, hour = '', minute = '00'] = /^(\d\d?)(?:[\s:.,-]*(\d\d))?$/.exec(typed.trim()) ?? [];
  return (hour && closesField.safeParse(`${hour.padStart(2, '0')}:${minute}`).data) || null;
}

export const hoursModes = ['daily', 'always', 'byDay'] as const;

const typedPeriodSchema = z.object({ opens: z.string(), closes: z.string() });
type TypedPeriod = z.infer<typeof typedPeriodSchema>;

/** Keeps what was typed in every mode, so that looking at another one loses nothing. */
const typedHoursSchema = z.object({
  mode: z.enum(hoursModes),
  daily: typedPeriodSchema,
  /** By weekday, Sunday first. */
  days: z.array(typedPeriodSchema.extend({ works: z.boolean() })),
});
export type TypedHours = z.infer<typeof typedHoursSchema>;

type Period = [opens: string, closes: string];

const MIDNIGHT = '00:00';
const USUAL_PERIOD: Period = ['10:00', '22:00'];

function everyDay(period: Period): Hours {
  return Object.fromEntries(weekdays.map((day) => [day, period]));
}

export const hoursFormSchema = typedHoursSchema.transform(({ mode, daily, days }, context) => {
  function readPeriod(typed: TypedPeriod, path: string): Period {
    const read = (end: keyof TypedPeriod): string =>
      readTypedTime(typed[end]) ?? refuse(context, 'time_of_day', { field: `${path}.${end}` });
    const opens = read('opens');
    return [opens === '24:00' ? MIDNIGHT : opens, read('closes')];
  }

  if (mode === 'always') return everyDay([MIDNIGHT, MIDNIGHT]);
  if (mode === 'daily') return everyDay(readPeriod(daily, 'daily'));
  return Object.fromEntries(
    days.flatMap((day, index) => (day.works ? [[index, readPeriod(day, `days.${index}`)]] : [])),
  ) as Hours;
});

/** Opens in the simplest mode that can say these hours. */
export function typedHours(hours: Hours = everyDay(USUAL_PERIOD)): TypedHours {
  const [first = USUAL_PERIOD] = Object.values(hours);
  const isSameDaily = weekdays.every((day) => String(hours[day]) === String(first));
  const isAlways = isSameDaily && first[0] === first[1].replace('24:00', MIDNIGHT);
  const [opens, closes] = isAlways ? USUAL_PERIOD : first;
  return {
    mode: isAlways ? 'always' : isSameDaily ? 'daily' : 'byDay',
    daily: { opens, closes },
    days: weekdays.map((day) => {
      const period = isSameDaily ? ['', ''] : (hours[day] ?? first);
      return { works: day in hours, opens: period[0] ?? '', closes: period[1] ?? '' };
    }),
  };
}

/** Days with nothing typed start from the daily hours, so that only the exceptions need typing. */
export function daysFromDaily({ daily, days }: TypedHours): TypedHours['days'] {
  return days.map((day) => (day.opens || day.closes ? day : { ...day, ...daily }));
}
