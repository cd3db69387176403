import {
  deliveryMinutesField,
  roublesField,
  spellPhone,
  typedNumber,
  venueDraftSchema,
  type Venue,
} from '@yuzhny-stol/contract';
import type { z } from 'zod';
import { hoursFormSchema, typedHours } from './hours-form';

export const venueFormSchema = venueDraftSchema.extend({
  minOrder: typedNumber(roublesField),
  deliveryFee: typedNumber(roublesField),
  deliveryMinutes: typedNumber(deliveryMinutesField, 'other'),
  hours: hoursFormSchema,
});
export type TypedVenue = z.input<typeof venueFormSchema>;
export type ParsedVenue = z.output<typeof venueFormSchema>;

export function typedVenue(venue: Partial<Venue>): TypedVenue {
  return {
    cityId: venue.cityId ?? '',
    name: venue.name ?? '',
    logoUrl: venue.logoUrl ?? null,
    phone: spellPhone(venue.phone ?? ''),
    cuisines: venue.cuisines ?? [],
    minOrder: String(venue.minOrder ?? ''),
    deliveryFee: String(venue.deliveryFee ?? ''),
    deliveryMinutes: String(venue.deliveryMinutes ?? ''),
    hours: typedHours(venue.hours),
    active: venue.active ?? true,
  };
}
