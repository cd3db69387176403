import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScreenInFrontContext } from '@/presentation/shared/hooks/useScreenInFront';

function ScreenFocus({ children }: { children: ReactNode }): ReactElement {
  return <ScreenInFrontContext value={useIsFocused()}>{children}</ScreenInFrontContext>;
}

/** A navigator's wrapper for its screens, by which only the one in front polls. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocus>{children}</ScreenFocus>;
}
