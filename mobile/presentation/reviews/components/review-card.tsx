import type { Review } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { Stars } from '@/presentation/theme/components/stars';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface ReviewCardProps {
  review: Review;
  footer?: ReactNode;
}

export function ReviewCard({ review, footer }: ReviewCardProps): ReactElement {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  return (
    <Card role="article" footer={footer}>
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <AppText weight="medium" tone={review.authorName ? 'default' : 'muted'} numberOfLines={2}>
            {review.authorName ?? t('nameless')}
          </AppText>
          <AppText variant="small">{format.day(review.createdAt)}</AppText>
        </View>
        <View style={tw`pt-1`}>
          <Stars value={review.stars} />
        </View>
      </View>
      {review.hidden ? (
        <View style={tw`flex-row gap-2 rounded-2xl bg-surface p-3`}>
          <Icon name="eye-off-outline" size={18} tone="muted" />
          <AppText variant="detail" tone="muted" style={tw`flex-1`}>
            {t('hidden', { reason: review.hiddenReason })}
          </AppText>
        </View>
      ) : (
        <AppText>{review.text}</AppText>
      )}
    </Card>
  );
}
