import { createHmac, hash, randomBytes } from 'node:crypto';

export function digest(value: string | Buffer): string {
  return hash('sha256', value, 'base64url');
}

/** For values with so few possibilities, such as phones and codes, that a plain hash hides nothing. */
export function keyedDigest(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('base64url');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
