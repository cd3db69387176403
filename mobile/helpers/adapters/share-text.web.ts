import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from './share-text';

/** Desktop browsers have no share sheet, and every messenger takes a paste. */
export async function shareText(message: string): Promise<Sharing> {
  if (!(await setStringAsync(message))) throw new Error('The browser refused to copy');
  return 'copied';
}
