import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFaces } from '@/constants/theme';

/** True once the app can draw. A font that fails to load leaves the system's in its place. */
export function useAppFonts(): boolean {
  const [loaded, failure] = useFonts({
    [fontFaces.regular]: Onest_400Regular,
    [fontFaces.medium]: Onest_500Medium,
    [fontFaces.semibold]: Onest_600SemiBold,
    ...Ionicons.font,
  });
  return loaded || failure !== null;
}
