import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { pulse } from '@/constants/theme';

const { fading } = StyleSheet.create({
  fading: {
    animationKeyframes: [{ from: { opacity: pulse.from }, to: { opacity: pulse.to } }],
    animationDuration: `${pulse.ms}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});

/** A CSS animation: `Animated` would render at every frame, on the thread that draws what is awaited. */
export function Pulse({ style, ...view }: ViewProps): ReactElement {
  return <View style={[style, fading]} {...view} />;
}
