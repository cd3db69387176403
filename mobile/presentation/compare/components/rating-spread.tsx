import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Meter } from '@/presentation/theme/components/meter';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface RatingSpreadProps {
  average: number;
  /** From one star to five. */
  starCounts: readonly number[] | undefined;
}

export function RatingSpread({ average, starCounts = [] }: RatingSpreadProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reviews = starCounts.reduce((sum, votes) => sum + votes, 0);
  return (
    <View style={tw`max-w-40 gap-1`}>
      <View style={tw`flex-row items-center gap-1`}>
        <Icon name="star" size={16} tone="star" />
        <AppText variant="subheading" role="none" weight="semibold">
          {format.rating(average)}
        </AppText>
      </View>
      <View aria-hidden style={tw`flex-col-reverse`}>
        {starCounts.map((votes, at) => (
          <View key={at} style={tw`flex-row items-center gap-1.5 pr-1.5`}>
            <AppText variant="small" tabular>
              {at + 1}
            </AppText>
            <Meter
              label={t('stars', { count: at + 1 })}
              value={votes}
              max={reviews}
              style={tw`h-1 flex-1`}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
