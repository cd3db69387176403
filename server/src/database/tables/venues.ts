import type { Cuisine, Hours, Seller } from '@yuzhny-stol/contract';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { cities } from './cities';
import { users } from './users';

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey().defaultRandom(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    name: text().notNull(),
    logoUrl: text(),
    phone: text().notNull(),
    cuisines: text().array().$type<Cuisine[]>().notNull(),
    minOrder: integer().notNull(),
    deliveryFee: integer().notNull(),
    deliveryMinutes: integer().notNull(),
    hours: jsonb().$type<Hours>().notNull(),
    closedDates: jsonb().$type<string[]>().notNull().default([]),
    pausedUntil: instant(),
    pausedAutomatically: boolean().notNull().default(false),
    /** Unanswered orders from before this have been paid for with a pause, and count no more. */
    lastAutomaticPauseAt: instant(),
    seller: jsonb().$type<Seller>(),
    /** Reviews with one star, two stars, and so on. The rating and the count follow from it. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    active: boolean().notNull().default(true),
  },
  (venue) => [index().on(venue.cityId)],
);

export const venueOperators = pgTable(
  'venue_operators',
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (link) => [primaryKey({ columns: [link.userId, link.venueId] }), index().on(link.venueId)],
);
