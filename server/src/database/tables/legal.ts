import type { LegalTexts } from '@yuzhny-stol/contract';
import { pgTable, text } from 'drizzle-orm/pg-core';

/** A row for each text that the administrator has entered. */
export const legalTexts = pgTable('legal_texts', {
  name: text().$type<keyof LegalTexts>().primaryKey(),
  text: text().notNull(),
});
