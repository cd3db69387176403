import { z } from 'zod';
import { refuse } from '../input/problems';
import { count, roubles } from '../records/shared';
import { dateField } from '../rules/time';
import { byId, type Endpoint } from './endpoint';
import { spreadsheetFile } from './files';

/** Moscow dates, both included. */
export const dateRangeSchema = z
  .object({ from: dateField, to: dateField })
  .superRefine(({ from, to }, context) => {
    if (to < from) refuse(context, 'ends_before_start', { field: 'to' });
  });
export type DateRange = z.infer<typeof dateRangeSchema>;

/** Orders by outcome, and the sums of the delivered ones. */
export const statementFiguresSchema = z.object({
  delivered: count,
  rejected: count,
  cancelled: count,
  subtotal: roubles,
  discount: roubles,
  deliveryFee: roubles,
  total: roubles,
  /** The two parts of `total`. */
  cash: roubles,
  card: roubles,
  /** Dishes given as gifts, and for points, at their menu prices. */
  gifts: roubles,
  dishesForPoints: roubles,
  pointsSpent: count,
  pointsEarned: count,
});
export type StatementFigures = z.infer<typeof statementFiguresSchema>;

const statementDaySchema = statementFiguresSchema.extend({ date: dateField });
export type StatementDay = z.infer<typeof statementDaySchema>;

export const statementSchema = statementFiguresSchema.extend({
  /** The days on which an order ended, earliest first. */
  days: z.array(statementDaySchema),
});
export type Statement = z.infer<typeof statementSchema>;

export const statementEndpoints = {
  statement: {
    method: 'GET',
    path: '/operator/venues/:id/statement',
    summary: "A venue's sums over some days. An order counts on the day that it ended",
    access: 'operator',
    params: byId,
    query: dateRangeSchema,
    response: statementSchema,
  },
  statementFile: {
    method: 'GET',
    path: '/operator/venues/:id/statement/file',
    summary: 'The same statement as XLSX, with a row for each day',
    access: 'operator',
    params: byId,
    query: dateRangeSchema,
    response: spreadsheetFile,
  },
} as const satisfies Record<string, Endpoint>;
