import { PortalProvider } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialogHost } from '../components/confirm-dialog';
import { tw } from '../lib/tailwind';
import { ScreenBannerContext } from './screen-banner';
import { TopLayer } from './top-layer';

interface KitProviderProps {
  /** Shown under the status bar on every screen. */
  banner?: ReactNode;
  children: ReactNode;
}

/** Mount it inside the data providers: on a phone, a sheet's content is drawn from here. */
export function KitProvider({ banner, children }: KitProviderProps): ReactElement {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-canvas`}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ScreenBannerContext value={banner}>
          <PortalProvider>{children}</PortalProvider>
        </ScreenBannerContext>
        <ConfirmDialogHost />
        <TopLayer />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
