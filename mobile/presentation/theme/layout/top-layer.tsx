import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';
import { useToastOffset } from '../hooks/useToastOffset';
import { DoubleTapShield } from './double-tap-shield';

/** What lies over every screen and sheet. */
export function TopLayer(): ReactElement {
  return (
    <>
      <Toaster offset={useToastOffset()} />
      <DoubleTapShield />
    </>
  );
}
