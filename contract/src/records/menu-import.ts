import { z } from 'zod';
import { count, roubles } from './shared';

/** What a column of a menu file can hold. */
export const menuColumnFields = [
  'name',
  'price',
  'category',
  'subcategory',
  'description',
  'weight',
  'size',
  'unit',
  'available',
  'soldOut',
  'pointsPrice',
  'id',
  'ignored',
] as const;
export type MenuColumnField = (typeof menuColumnFields)[number];

export const menuColumnSchema = z.object({
  /** The column's letter. In a file with several kinds of table, from the second on: `2B`. */
  key: z.string(),
  /** The first sheet that has it, or null where the file has no more than one. */
  sheet: z.string().nullable(),
  heading: z.string(),
  samples: z.array(z.string()),
  field: z.enum(menuColumnFields),
  /** The field is only a guess, which the caller has to confirm or correct. */
  unclear: z.boolean(),
});
export type MenuColumn = z.infer<typeof menuColumnSchema>;

/** Why a row was not taken. */
export const rowReasons = [
  'no_name',
  'no_price',
  'kopecks',
  'bad_price',
  'several_prices',
  'price_range',
  'currency',
  'bad_weight',
  'bad_points_price',
  'bad_availability',
  'too_long',
  'date',
  'garbled',
  'repeat',
  'total',
  'above_header',
  'stray_comma',
  'skipped_sheet',
] as const;
export type RowReason = (typeof rowReasons)[number];

export const rowProblemSchema = z.object({
  /** As a spreadsheet numbers it. In a feed, the offer's place among the offers. */
  row: count,
  sheet: z.string().nullable(),
  name: z.string(),
  reason: z.enum(rowReasons),
  /** The text at fault. For a repeat, the number of the row that was taken. */
  value: z.string(),
  limit: count.optional(),
  message: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const notAMenuCauses = [
  'encoding',
  'format',
  'old_excel',
  'damaged',
  'no_dishes',
  'side_by_side',
  'columns',
] as const;
export type NotAMenuCause = (typeof notAMenuCauses)[number];

/** The `details` of a `not_a_menu` error. */
export const notAMenuSchema = z.object({
  cause: z.enum(notAMenuCauses),
  /** The encoding to try next. */
  encoding: z.string().optional(),
  columns: z.array(menuColumnSchema).optional(),
});
export type NotAMenu = z.infer<typeof notAMenuSchema>;

export const importedFields = [
  'price',
  'name',
  'category',
  'portion',
  'weightG',
  'description',
  'available',
  'pointsPrice',
] as const;
export type ImportedField = (typeof importedFields)[number];

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export const dishChangeSchema = z.object({
  field: z.enum(importedFields),
  from: fieldValue,
  to: fieldValue,
});
export type DishChange = z.infer<typeof dishChangeSchema>;

export const importOutcomes = ['changed', 'added', 'absent', 'unchanged'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

/** A dish as the import leaves it. */
export const previewedDishSchema = z.object({
  outcome: z.enum(importOutcomes),
  category: z.string(),
  name: z.string(),
  portion: z.string().nullable(),
  weightG: count.nullable(),
  price: roubles,
  available: z.boolean(),
  changes: z.array(dishChangeSchema),
});
export type PreviewedDish = z.infer<typeof previewedDishSchema>;

/** The counts are of dishes, each size apart. `absent` ones are on the menu but not in the file. */
export const menuImportSchema = z.object({
  added: count,
  changed: count,
  unchanged: count,
  absent: count,
  problems: z.array(rowProblemSchema),
  dishes: z.array(previewedDishSchema),
  columns: z.array(menuColumnSchema),
});
export type MenuImport = z.infer<typeof menuImportSchema>;
