import {
  deliveryMinutesField,
  roublesField,
  sellerSchema,
  spellPhone,
  typedNumber,
  venueDraftSchema,
  type StaffVenue,
} from '@yuzhny-stol/contract';
import { z } from 'zod';
import { hoursFormSchema, typedHours } from '@/core/staff/hours-form';

/** All four of its fields, or none. */
const sellerFormSchema = z
  .record(sellerSchema.keyof(), z.string())
  .transform((typed) => (Object.values(typed).join('').trim() ? typed : null))
  .pipe(sellerSchema.nullable());

export const venueFormSchema = venueDraftSchema.extend({
  minOrder: typedNumber(roublesField),
  deliveryFee: typedNumber(roublesField),
  deliveryMinutes: typedNumber(deliveryMinutesField, 'other'),
  hours: hoursFormSchema,
  seller: sellerFormSchema,
});
export type TypedVenue = z.input<typeof venueFormSchema>;
export type ParsedVenue = z.output<typeof venueFormSchema>;

export function typedVenue(venue: Partial<StaffVenue>): TypedVenue {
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
    seller: venue.seller ?? { legalName: '', address: '', ogrn: '', inn: '' },
    active: venue.active ?? true,
  };
}
