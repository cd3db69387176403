import { promotionTypes } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { dishes } from './menus';
import { venues } from './venues';

export const promotionType = pgEnum('promotion_type', promotionTypes);

export const promotions = pgTable(
  'promotions',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    title: text().notNull(),
    type: promotionType().notNull(),
    value: integer(),
    giftDishId: uuid().references(() => dishes.id),
    minOrder: integer().notNull().default(0),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    active: boolean().notNull().default(true),
    /** When an operator ended it ahead of `endsAt`. */
    endedAt: instant(),
  },
  (promotion) => [
    index().on(promotion.venueId, promotion.endsAt),
    check('promotions_end_after_start', sql`${promotion.endsAt} > ${promotion.startsAt}`),
    check('promotions_percent_in_range', sql`${promotion.value} between 1 and 100`),
  ],
);
