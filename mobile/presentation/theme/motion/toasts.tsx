import type { ReactElement } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { useToastOffset } from '../hooks/useToastOffset';

// A browser runs only Reanimated's ready-made animations.
const fade = { enter: FadeIn.duration(150), exit: FadeOut.duration(150) };

export function Toasts(): ReactElement {
  return <Toaster animation={fade} offset={useToastOffset()} />;
}
