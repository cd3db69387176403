import type { VenueProfile } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Meter } from '@/presentation/theme/components/meter';
import { Stars } from '@/presentation/theme/components/stars';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

export type RatedVenue = Pick<VenueProfile, 'id' | 'ratingAvg' | 'reviewCount' | 'starCounts'>;

/** The average, beside a bar for each number of stars. */
export function RatingSpread({ venue }: { venue: RatedVenue }): ReactElement | null {
  const { t } = useTranslation(['reviews', 'common']);
  const format = useFormat();
  if (venue.ratingAvg === null) return null;

  const bars = venue.starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <Card variant="filled" role="group" aria-label={t('rating')}>
      <View style={tw`flex-row items-center gap-5`}>
        <View style={tw`items-center gap-1`}>
          <AppText variant="title" role="none" tabular>
            {format.rating(venue.ratingAvg)}
          </AppText>
          <Stars value={venue.ratingAvg} size={14} />
          <AppText variant="small">{t('common:reviews', { count: venue.reviewCount })}</AppText>
        </View>
        <View style={tw`flex-1 gap-1`}>
          {bars.map(({ stars, count }) => (
            <View key={stars} style={tw`flex-row items-center gap-2`}>
              <AppText variant="small" tabular aria-hidden>
                {stars}
              </AppText>
              <Meter
                label={t('common:stars', { count: stars })}
                value={count}
                max={venue.reviewCount}
                style={tw`flex-1`}
              />
              <AppText variant="small" tabular style={tw`min-w-6 text-right`}>
                {format.number(count)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <AppText variant="small">{t('policy')}</AppText>
    </Card>
  );
}
