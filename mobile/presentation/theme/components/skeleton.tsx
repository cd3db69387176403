import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { metrics, palette } from '@/constants/theme';
import { tw } from '../lib/tailwind';
import { Pulse } from './pulse';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  /** How many blocks to stack, one for each card that is expected. */
  count?: number;
}

export function Skeleton({ height, width, count = 1 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const block = { height, borderRadius: metrics.radius, backgroundColor: palette.line };
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')} style={{ width }}>
      <View style={tw`gap-4`}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={block} />
        ))}
      </View>
    </Pulse>
  );
}
