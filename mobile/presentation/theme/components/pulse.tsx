import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { pulse } from '@/constants/theme';

/** A view that fades in and out for as long as it is shown. */
export function Pulse({ style, ...view }: ViewProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(pulse.from));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: pulse.ms, useNativeDriver: true });
    const loop = Animated.loop(Animated.sequence([fadeTo(pulse.to), fadeTo(pulse.from)]));
    loop.start();
    return () => loop.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} {...view} />;
}
