import { useIsFetching } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useChunk } from '../lib/chunk';
import { motion } from '../lib/motion';
import { tw } from '../lib/tailwind';
import { DoubleTapShield } from './double-tap-shield';

const aboveModals = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;
const SETTLED_MS = 200;

/** Fetches the moving parts once the first screen has its data, so that the first tap finds them. */
function Toasts(): ReactElement | undefined {
  const idle = useIsFetching() === 0;
  useEffect(() => {
    if (!idle) return;
    const timer = setTimeout(motion.load, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [idle]);
  const parts = useChunk(motion, false);
  return parts && <parts.Toasts />;
}

/** Sheets and dialogs lie outside the app's root, so what lies over them must too. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider style={tw`bg-canvas`}>
      {children}
      {createPortal(
        <div style={aboveModals}>
          <Toasts />
          <DoubleTapShield />
        </div>,
        document.body,
      )}
    </SafeAreaProvider>
  );
}
