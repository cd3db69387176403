import { Share } from 'react-native';

export type Sharing = 'offered' | 'copied';

/** Opens the system's share sheet. */
export async function shareText(message: string): Promise<Sharing> {
  await Share.share({ message });
  return 'offered';
}
