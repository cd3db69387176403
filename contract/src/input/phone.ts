import { z } from 'zod';
import { refuse, type FieldRule } from './problems';
import { visibleLine } from './visible-text';

// Pasted numbers carry dashes of every width.
const separators = /[ ().\-\u2010-\u2015\u2212]/g;
// A 7 or an 8 that stands apart is the prefix. So is one before 9 or 8: no area code begins so.
const prefixed = /^(?:\+|[78][ (.\-\u2010-\u2015]|[78]9|88)/;

function readPhone(typed: string): { phone: string } | { broken: FieldRule } {
  const seen = visibleLine(typed);
  if (seen === '') return { broken: 'required' };
  const bare = seen.replace(separators, '');
  const hasPrefix = prefixed.test(seen) || bare.length > 10;
  const digits = (hasPrefix ? /^(?:\+?7|8)(\d*)$/ : /^(\d*)$/).exec(bare)?.[1];
  if (digits?.length === 10) return { phone: `+7${digits}` };
  return { broken: digits?.length === 9 ? 'phone_short' : 'phone' };
}

/** `+7` and 10 digits, or null when the text is not a Russian number. */
export function normalisePhone(typed: string): string | null {
  const reading = readPhone(typed);
  return 'phone' in reading ? reading.phone : null;
}

/** `+79000000001` as `+7 900 000-00-01`. */
export function spellPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

export const phoneField = z.string().transform((typed, context) => {
  const reading = readPhone(typed);
  return 'phone' in reading ? reading.phone : refuse(context, reading.broken);
});
