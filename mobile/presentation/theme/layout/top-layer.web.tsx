import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { useToastOffset } from '../hooks/useToastOffset';
import { DoubleTapShield } from './double-tap-shield';

const aboveModals = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;
// A browser runs only Reanimated's ready-made animations.
const fade = { enter: FadeIn.duration(150), exit: FadeOut.duration(150) };

/** Sheets and dialogs lie outside the app's root, so this must too, to lie over them. */
export function TopLayer(): ReactElement {
  const offset = useToastOffset();
  return createPortal(
    <div style={aboveModals}>
      <Toaster animation={fade} offset={offset} />
      <DoubleTapShield />
    </div>,
    document.body,
  );
}
