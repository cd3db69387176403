import { z } from 'zod';
import {
  idField,
  instantField,
  line,
  nameField,
  pictureField,
  roublesField,
  whole,
} from '../input/fields';
import { limits } from '../input/limits';
import { phoneField } from '../input/phone';
import { refuse } from '../input/problems';
import { hoursSchema, scheduleSchema } from '../rules/opening-hours';
import { dateField } from '../rules/time';
import { menuSectionSchema } from './menu';
import { optionGroupSchema } from './options';
import { promotionListingSchema } from './promotion';
import { count, id, instant, pictureUrl, roubles } from './shared';

export const cuisines = [
  'sushi',
  'pizza',
  'burgers',
  'caucasian',
  'grill',
  'russian',
  'asian',
  'italian',
  'shawarma',
  'seafood',
  'bakery',
  'desserts',
  'healthy',
] as const;
export type Cuisine = (typeof cuisines)[number];

/** A state register's number, which documents often print in groups. */
const registerNumber = (rule: 'ogrn' | 'inn', digits: RegExp): z.ZodString =>
  line(1, limits.name)
    .overwrite((value) => value.replace(/[\s-]/g, ''))
    .superRefine((value, context) => {
      if (!digits.test(value)) refuse(context, rule);
    });

/** Who sells the food. Consumer law has an aggregator show this. */
export const sellerSchema = z.object({
  legalName: line(1, limits.comment),
  address: line(1, limits.comment),
  /** ОГРН of a company, or ОГРНИП of a sole trader. */
  ogrn: registerNumber('ogrn', /^(\d{13}|\d{15})$/),
  inn: registerNumber('inn', /^(\d{10}|\d{12})$/),
});
export type Seller = z.infer<typeof sellerSchema>;

export const venueSchema = z.object({
  id,
  cityId: id,
  name: z.string(),
  logoUrl: pictureUrl,
  phone: z.string(),
  cuisines: z.array(z.enum(cuisines)),
  minOrder: roubles,
  deliveryFee: roubles,
  deliveryMinutes: count,
  ...scheduleSchema.shape,
  ratingAvg: z.number().nullable(),
  reviewCount: count,
  active: z.boolean(),
});
export type Venue = z.infer<typeof venueSchema>;

/** A venue as its operators and the administrator see it. */
export const staffVenueSchema = venueSchema.extend({
  seller: sellerSchema.nullable(),
  /** `pausedUntil` was set by the service, because orders went unanswered. */
  pausedAutomatically: z.boolean(),
});
export type StaffVenue = z.infer<typeof staffVenueSchema>;

/** Enough of a venue to name it, and its terms, beside one of its offers. */
export const venueBriefSchema = venueSchema
  .pick({
    id: true,
    name: true,
    logoUrl: true,
    minOrder: true,
    deliveryFee: true,
  })
  .extend(scheduleSchema.shape);
export type VenueBrief = z.infer<typeof venueBriefSchema>;

export const venueListingSchema = venueSchema.extend({
  /** True when it was sent. A cached screen asks `isOpenAt` instead. */
  openNow: z.boolean(),
  /** The live ones, lowest threshold first. */
  promotions: z.array(promotionListingSchema),
});
export type VenueListing = z.infer<typeof venueListingSchema>;

/** When a promotion next starts or ends, which outdates the answer that carries this. */
export const refreshAt = instant.nullable();

export const venueProfileSchema = venueListingSchema.extend({
  /** How many reviews gave one star, two stars, and so on to five. */
  starCounts: z.array(count).length(5),
});
export type VenueProfile = z.infer<typeof venueProfileSchema>;

export const venuePageSchema = venueProfileSchema.extend({
  seller: sellerSchema.nullable(),
  categories: z.array(menuSectionSchema),
  optionGroups: z.array(optionGroupSchema),
  refreshAt,
});
export type VenuePage = z.infer<typeof venuePageSchema>;

export const deliveryMinutesField = whole(1, limits.deliveryMinutes);

export const venueDraftSchema = z.object({
  cityId: idField,
  name: nameField,
  logoUrl: pictureField.nullish(),
  phone: phoneField,
  cuisines: z
    .array(z.enum(cuisines))
    .min(1)
    .overwrite((ids) => [...new Set(ids)]),
  minOrder: roublesField,
  deliveryFee: roublesField,
  deliveryMinutes: deliveryMinutesField,
  hours: hoursSchema,
  seller: sellerSchema.nullish(),
  active: z.boolean().optional(),
});
export type VenueDraft = z.infer<typeof venueDraftSchema>;

const MOST_CLOSED_DATES = 100;

/** What an operator may change of a venue. */
export const scheduleChangeSchema = z
  .object({
    /** Null ends a pause. Deadlines are counted on from it, so it stops well short of the year 9999. */
    pausedUntil: instantField.regex(/^[12]/).nullable(),
    closedDates: z
      .array(dateField)
      .max(MOST_CLOSED_DATES)
      .overwrite((dates) => [...new Set(dates)].sort()),
    hours: hoursSchema,
    deliveryMinutes: deliveryMinutesField,
  })
  .partial();
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

/** `name` is null until the linked phone signs in for the first time. */
export const linkedOperatorSchema = z.object({
  venueId: id,
  userId: id,
  phone: z.string(),
  name: z.string().nullable(),
});
export type LinkedOperator = z.infer<typeof linkedOperatorSchema>;
