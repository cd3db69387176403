import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { tw } from '../lib/tailwind';

export interface SheetLayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Not a native modal: iOS shows one of those at a time, and Android hides toasts behind it. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps): ReactElement {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // A keyboard left open by the screen underneath would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={tw`absolute inset-0`}
      >
        {children}
      </View>
    </Portal>
  );
}
