import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Toaster } from 'sonner-native';

const aboveModals = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;

/** Sheets and dialogs lie outside the app's root, so toasts must too, to show over them. */
export function ToastLayer(): ReactElement {
  return createPortal(
    <div style={aboveModals}>
      <Toaster />
    </div>,
    document.body,
  );
}
