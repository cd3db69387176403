import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { tw } from '../lib/tailwind';
import { Toasts } from '../motion';
import { DoubleTapShield } from './double-tap-shield';

/** The app's ground, and what lies over every screen and sheet. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-canvas`}>
      <SafeAreaProvider>
        {children}
        <Toasts />
        <DoubleTapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
