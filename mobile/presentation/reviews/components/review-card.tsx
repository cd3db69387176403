import type { Review } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Stars } from '@/presentation/theme/components/stars';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { ReviewText } from './review-text';

interface ReviewCardProps {
  review: Review;
  /** Offers to report it. */
  onReport?: (review: Review) => void;
  footer?: ReactNode;
}

export function ReviewCard({ review, onReport, footer }: ReviewCardProps): ReactElement {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const author = review.authorName ?? t(review.hidden ? 'nameHidden' : 'nameless');
  return (
    <Card
      role="article"
      footer={footer}
      corner={
        onReport &&
        !review.hidden && (
          <RoundButton
            icon="flag-outline"
            label={t('report.named', { author })}
            variant="text"
            onPress={() => onReport(review)}
          />
        )
      }
    >
      <View style={tw`gap-0.5 pr-9`}>
        <AppText weight="medium" tone={review.authorName ? 'default' : 'muted'} numberOfLines={2}>
          {author}
        </AppText>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <Stars value={review.stars} />
          <AppText variant="small">{format.day(review.createdAt)}</AppText>
        </View>
      </View>
      {review.text === null ? (
        <View style={tw`flex-row gap-2 rounded-2xl bg-surface p-3`}>
          <Icon name="eye-off-outline" size={18} tone="muted" />
          <AppText variant="detail" tone="muted" style={tw`flex-1`}>
            {t('hidden', { reason: review.hiddenReason })}
          </AppText>
        </View>
      ) : (
        <ReviewText text={review.text} />
      )}
    </Card>
  );
}
