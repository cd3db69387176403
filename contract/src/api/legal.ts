import { z } from 'zod';
import { text } from '../input/fields';
import { limits } from '../input/limits';
import type { Endpoint } from './endpoint';

export const legalPages = ['terms', 'privacy'] as const;
export type LegalPage = (typeof legalPages)[number];

/** All that the administrator enters. An empty text is one that the service does not have. */
export const legalTextsSchema = z.object({
  terms: text(0, limits.legalText),
  privacy: text(0, limits.legalText),
  support: text(0, limits.name),
});
export type LegalTexts = z.infer<typeof legalTextsSchema>;

const legalSummarySchema = z.object({
  /** Those that have a text. */
  pages: z.array(z.enum(legalPages)),
  support: z.string().nullable(),
});
export type LegalSummary = z.infer<typeof legalSummarySchema>;

export const legalEndpoints = {
  legal: {
    method: 'GET',
    path: '/legal',
    summary: 'The support contact, and which legal pages exist',
    access: 'public',
    response: legalSummarySchema,
  },
  legalPage: {
    method: 'GET',
    path: '/legal/:page',
    summary: 'The terms or the privacy policy, as plain text',
    access: 'public',
    params: z.object({ page: z.enum(legalPages) }),
    response: z.object({ text: z.string().nullable() }),
  },
  editLegal: {
    method: 'PATCH',
    path: '/admin/legal',
    summary: 'Set the terms, the privacy policy or the support contact; an empty text removes it',
    access: 'admin',
    body: legalTextsSchema.partial(),
    response: legalSummarySchema,
  },
} as const satisfies Record<string, Endpoint>;
