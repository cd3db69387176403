import { z } from 'zod';
import { refuse, type FieldRule } from './problems';
import { visibleLine } from './visible-text';

export type NumberUnit = 'roubles' | 'other';

const unitSuffix = / ?(?:₽|%|руб[а-я]*|р|rub|гр?|g|мин[а-я]*|min|балл[а-я]*|б|points?)\.?$/i;
const thousands = /^-?[1-9]\d{0,2}(?:(?: \d{3})+(?=$|[.,])|(?:,\d{3})+(?=$|\.))/;

/** Reads `1 250`, `1,250`, `1250,00` and `1250 ₽` alike, or names the rule that the text breaks. */
export function readTypedNumber(typed: string, unit: NumberUnit = 'roubles'): number | FieldRule {
  const seen = visibleLine(typed);
  if (seen === '') return 'required';
  const bare = seen
    .replace(unitSuffix, '')
    .replace(/^₽ ?/, '')
    .replace(thousands, (grouped) => grouped.replace(/[ ,]/g, ''))
    .replace(/([.,]) /, '$1');
  if (/^\d+( \d+)+$/.test(bare)) return 'stray_space';
  // Three digits after a dot could be thousands or a fraction, so "1.000" is refused.
  const [, integer, fraction = ''] = /^(-?\d+)(?:[.,](\d{0,2}))?$/.exec(bare) ?? [];
  if (integer === undefined) return 'not_a_number';
  if (Number(fraction) > 0) return unit === 'roubles' ? 'kopecks' : 'not_whole';
  return Number(integer);
}

/** A form's text field for a number that the API takes as `field`. */
export function typedNumber(field: z.ZodNumber, unit?: NumberUnit): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed, context) => {
      const reading = readTypedNumber(typed, unit);
      return typeof reading === 'number' ? reading : refuse(context, reading);
    })
    .pipe(field);
}

/** The same, where an empty field means "none". */
export function optionalTypedNumber(
  field: z.ZodNumber,
  unit?: NumberUnit,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((typed): string | null => visibleLine(typed) || null)
    .pipe(typedNumber(field, unit).nullable());
}
