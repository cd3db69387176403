import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

const HEADER_HEIGHT = 76;
const OFFLINE_BANNER_HEIGHT = 32;

/** Toasts show under the title and its back button. At the bottom a keyboard would hide them. */
export function useToastOffset(): number {
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  return top + HEADER_HEIGHT + (online ? 0 : OFFLINE_BANNER_HEIGHT);
}
