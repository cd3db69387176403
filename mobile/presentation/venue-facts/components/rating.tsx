import type { Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface RatingProps {
  venue: Pick<Venue, 'ratingAvg' | 'reviewCount'>;
}

export function Rating({ venue: { ratingAvg, reviewCount } }: RatingProps): ReactElement {
  const { t } = useTranslation(['common', 'catalogue']);
  const format = useFormat();
  const rated = ratingAvg !== null;
  return (
    <View style={tw`shrink flex-row items-center gap-1`}>
      <Icon name={rated ? 'star' : 'star-outline'} size={14} tone={rated ? 'star' : 'outline'} />
      {rated && (
        <AppText variant="detail" weight="semibold">
          {format.rating(ratingAvg)}
        </AppText>
      )}
      <AppText variant="detail" tone="muted" style={tw`shrink`}>
        {rated ? `· ${t('reviews', { count: reviewCount })}` : t('catalogue:noReviews')}
      </AppText>
    </View>
  );
}
