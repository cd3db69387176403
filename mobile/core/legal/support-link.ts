import { normalisePhone } from '@yuzhny-stol/contract';
import { z } from 'zod';

/** Where a tap on the support contact leads. Null for free text, which is only shown. */
export function supportLink(contact: string): string | null {
  const phone = normalisePhone(contact);
  if (phone) return `tel:${phone}`;
  if (z.email().safeParse(contact).success) return `mailto:${contact}`;
  return /^https?:\/\/\S+$/i.test(contact) ? contact : null;
}
