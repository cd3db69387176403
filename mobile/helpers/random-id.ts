import { getRandomBytes } from 'expo-crypto';

/** In a UUID's shape. Not `randomUUID`, which a browser withholds from a page served over plain HTTP. */
export function randomId(): string {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
