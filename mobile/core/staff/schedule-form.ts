import {
  deliveryMinutesField,
  moscowDate,
  scheduleChangeSchema,
  typedNumber,
  DAY,
  type Venue,
} from '@yuzhny-stol/contract';
import { z } from 'zod';
import { hoursFormSchema, typedHours } from './hours-form';

export const scheduleFormSchema = z.object({
  hours: hoursFormSchema,
  closedDates: scheduleChangeSchema.shape.closedDates.unwrap(),
  deliveryMinutes: typedNumber(deliveryMinutesField, 'other'),
});
export type TypedSchedule = z.input<typeof scheduleFormSchema>;
export type ParsedSchedule = z.output<typeof scheduleFormSchema>;

/** Past closed dates are dropped, but not yesterday's: its period may run into today. */
export function typedSchedule(venue: Venue, now: number): TypedSchedule {
  return {
    hours: typedHours(venue.hours),
    closedDates: venue.closedDates.filter((date) => date >= moscowDate(now - DAY)),
    deliveryMinutes: String(venue.deliveryMinutes),
  };
}
