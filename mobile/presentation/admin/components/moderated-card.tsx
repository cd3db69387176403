import type { ModeratedReview } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keepReview } from '@/core/admin/services/moderation.service';
import { ReviewCard } from '@/presentation/reviews/components/review-card';
import { useConfirmedWrite } from '@/presentation/staff/hooks/useConfirmedWrite';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';

interface ModeratedCardProps {
  review: ModeratedReview;
  onHide: (review: ModeratedReview) => void;
}

export function ModeratedCard({ review, onHide }: ModeratedCardProps): ReactElement {
  const { t } = useTranslation(['admin', 'reviews']);
  const keep = useConfirmedWrite({
    title: t('reviews:moderation.keepTitle'),
    message: t('reviews:moderation.keepMessage', {
      author: review.authorName ?? t('reviews:nameless'),
      venue: review.venueName,
    }),
    confirmLabel: t('reviews:moderation.keepConfirm'),
    write: () => keepReview(review.id),
  });
  const isReported = review.reportCount > 0;

  return (
    <ReviewCard
      review={review}
      footer={
        <>
          <AppText variant="detail" tone="muted" numberOfLines={2}>
            {review.venueName}
          </AppText>
          {isReported && (
            <Notice
              tone="warning"
              icon="flag-outline"
              title={t('reviews:moderation.reports', { number: review.reportCount })}
              message={[...new Set(review.reports.map(({ reason }) => reason))].join('\n')}
            />
          )}
          {!review.hidden && (
            <View style={tw`flex-row flex-wrap gap-2`}>
              <Button
                label={t('reviews.hide')}
                icon="eye-off-outline"
                variant="secondary"
                size="small"
                onPress={() => onHide(review)}
              />
              {isReported && (
                <Button
                  label={t('reviews:moderation.keep')}
                  variant="outline"
                  size="small"
                  loading={keep.isPending}
                  onPress={keep.ask}
                />
              )}
            </View>
          )}
        </>
      }
    />
  );
}
