import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View, type DimensionValue } from 'react-native';
import { metrics, palette } from '@/constants/theme';
import { tw } from '../lib/tailwind';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  /** How many blocks to stack, one for each card that is expected. */
  count?: number;
}

export function Skeleton({ height, width, count = 1 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0.7));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.3), fadeTo(0.7)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  const block = { height, borderRadius: metrics.radius, backgroundColor: palette.line };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ width, opacity }}
    >
      <View style={tw`gap-4`}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={block} />
        ))}
      </View>
    </Animated.View>
  );
}
