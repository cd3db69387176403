import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';
import { useToastOffset } from '../hooks/useToastOffset';

export function ToastLayer(): ReactElement {
  return <Toaster offset={useToastOffset()} />;
}
