import { z } from 'zod';
import { limits } from './limits';
import { refuse } from './problems';
import { visibleLine, visibleText } from './visible-text';

// PostgreSQL cannot store NUL or half of a surrogate pair; the rest would only garble a screen.
const unprintable = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F\uD800-\uDFFF]/u;

export function countCodePoints(value: string): number {
  return Array.from(value).length;
}

function tidied(tidy: (typed: string) => string, min: number, max: number): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .superRefine((value, context) => {
      const length = countCodePoints(value);
      if (min > 0 && length === 0) refuse(context, 'required');
      else if (length < min) refuse(context, 'too_short', { limit: min });
      else if (length > max) refuse(context, 'too_long', { limit: max });
      else if (unprintable.test(value)) refuse(context, 'control_characters');
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text as it can be seen, measured in code points. */
export function text(min: number, max: number): z.ZodString {
  return tidied(visibleText, min, max);
}

/** The same, on one line. */
export function line(min: number, max: number): z.ZodString {
  return tidied(visibleLine, min, max);
}

/** «кв. 8» as `8`: an address is shown with its own word for the flat. */
export function flatNumber(typed: string): string {
  return visibleLine(typed).replace(/^(?:кв(?:артира)?|apt|flat)?[\s.:№#]*(?=\d)/i, '');
}

export function whole(min: number, max: number): z.ZodNumber {
  return z.number().min(min).max(max).int();
}

export const idField = z.guid().toLowerCase();
export const nameField = line(1, limits.name);
export const flatField = tidied(flatNumber, 0, limits.name);
export const idempotencyKeyField = line(1, 200);
export const commentField = text(0, limits.comment);
export const reasonField = text(1, limits.comment);
export const priceField = whole(1, limits.price);
export const roublesField = whole(0, limits.price);
export const amountField = whole(0, limits.amount);

/** An ISO 8601 time with any offset, rewritten in UTC so that two of them compare as strings. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  // Judged after the rewrite, which can carry a time into another year.
  .regex(/^[1-9]\d{3}-/, { abort: true });

/** A picture uploaded to this server. Other hosts would learn who looks at a menu. */
export const pictureField = z.string().regex(/^\/api\/images\/[0-9a-f]{32}$/);
