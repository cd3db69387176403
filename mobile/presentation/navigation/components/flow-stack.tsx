import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { palette } from '@/constants/theme';
import { screenLayout } from './screen-layout';

/** Each screen draws its own title and back button. */
export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.canvas },
} as const;

export function FlowStack(): ReactElement {
  return <Stack screenOptions={stackOptions} screenLayout={screenLayout} />;
}
