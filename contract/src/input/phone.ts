import { z } from 'zod';
import { refuse } from './problems';

// Pasted numbers carry dashes of every width and invisible direction marks.
const separators = /[\s().\-\u2010-\u2015\u2212\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** `+7` and 10 digits, or null when the text is not a Russian number. */
export function normalisePhone(typed: string): string | null {
  const digits = /^(?:\+7|7|8)?(\d{10})$/.exec(typed.replace(separators, ''))?.[1];
  return digits ? `+7${digits}` : null;
}

/** `+79000000001` as `+7 900 000-00-01`. */
export function spellPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

export const phoneField = z
  .string()
  .transform(
    (typed, context) =>
      normalisePhone(typed) ?? refuse(context, typed.trim() ? 'phone' : 'required'),
  );
