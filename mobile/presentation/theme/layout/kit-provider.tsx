import { PortalProvider } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmDialogHost } from '../components/confirm-dialog';
import { AppFrame } from './app-frame';
import { ScreenBannerContext } from './screen-banner';

interface KitProviderProps {
  /** Shown under the status bar on every screen. */
  banner?: ReactNode;
  children: ReactNode;
}

/** Mount it inside the data providers: on a phone, a sheet's content is drawn from here. */
export function KitProvider({ banner, children }: KitProviderProps): ReactElement {
  return (
    <AppFrame>
      <StatusBar style="dark" />
      <ScreenBannerContext value={banner}>
        <PortalProvider>{children}</PortalProvider>
      </ScreenBannerContext>
      <ConfirmDialogHost />
    </AppFrame>
  );
}
