import { regions } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { boolean, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

export const region = pgEnum('region', regions);

export const cities = pgTable(
  'cities',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: integer().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    region: region().notNull(),
    active: boolean().notNull().default(true),
  },
  (city) => [
    uniqueIndex('cities_one_name_per_region').on(
      city.region,
      sql`translate(lower(${city.name} collate "und-x-icu"), 'ё', 'е')`,
    ),
  ],
);
