import {
  dateField,
  DAY,
  fromMoscowClock,
  moscowDate,
  type DateRange,
  type Statement,
} from '@yuzhny-stol/contract';

/** As many as a chart can tell apart. */
export const MOST_DAYS = 366;

function countDays({ from, to }: DateRange): number {
  return (fromMoscowClock(to) - fromMoscowClock(from)) / DAY + 1;
}

export function weekUpTo(to: string): DateRange {
  return { from: moscowDate(fromMoscowClock(to) - 6 * DAY), to };
}

export function rangeProblem(range: DateRange): 'incomplete' | 'reversed' | 'tooLong' | undefined {
  if (![range.from, range.to].every((day) => dateField.safeParse(day).success)) return 'incomplete';
  if (range.to < range.from) return 'reversed';
  return countDays(range) > MOST_DAYS ? 'tooLong' : undefined;
}

/** The money received on each day of the range, those without orders too. */
export function dailyTotals({ days }: Statement, range: DateRange): number[] {
  const totals = new Map(days.map(({ date, total }) => [date, total]));
  const first = fromMoscowClock(range.from);
  return Array.from(
    { length: countDays(range) },
    (_, day) => totals.get(moscowDate(first + day * DAY)) ?? 0,
  );
}
