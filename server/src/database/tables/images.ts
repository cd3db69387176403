import { pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';

export const images = pgTable('images', {
  /** From the content, so an address never changes its picture and can be cached for good. */
  id: text().primaryKey(),
  small: bytes().notNull(),
  large: bytes().notNull(),
  createdAt: instant().notNull(),
  /** When a sweep first found that no dish or venue shows it. */
  unusedSince: instant(),
});
