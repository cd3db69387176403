import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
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
  const opacity = useSharedValue(0.7);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.3, { duration: 800 }), -1, true)), [opacity]);

  const block = { height, borderRadius: metrics.radius, backgroundColor: palette.line };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ width }, pulse]}
    >
      <View style={tw`gap-4`}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={block} />
        ))}
      </View>
    </Animated.View>
  );
}
