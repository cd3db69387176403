import { z } from 'zod';
import { limits } from './limits';
import { refuse } from './problems';

// PostgreSQL cannot store NUL or half of a surrogate pair; the rest would only garble a screen.
const unprintable = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F\uD800-\uDFFF]/u;
// Spaces, and marks and fillers that take no room: a name made of these would show as nothing.
const blank = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164]*$/;

export function countCodePoints(value: string): number {
  return Array.from(value).length;
}

/** Trimmed text, measured in code points. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((value, context) => {
      const length = countCodePoints(value);
      if (min > 0 && blank.test(value)) refuse(context, 'required');
      else if (length < min) refuse(context, 'too_short', { limit: min });
      else if (length > max) refuse(context, 'too_long', { limit: max });
      else if (unprintable.test(value)) refuse(context, 'control_characters');
    })
    .meta({ minLength: min, maxLength: max });
}

export function whole(min: number, max: number): z.ZodNumber {
  return z.number().min(min).max(max).int();
}

export const idField = z.guid().toLowerCase();
export const nameField = text(1, limits.name);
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
