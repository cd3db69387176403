import { reasonField, type ModeratedReview } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hideReview } from '@/core/admin/services/moderation.service';
import { ReviewCard } from '@/presentation/reviews/components/review-card';
import { QueryState } from '@/presentation/shared/components/query-state';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useAllReviews } from '../hooks/useAdministered';

interface ModeratedCardProps {
  review: ModeratedReview;
  onHide: (review: ModeratedReview) => void;
}

function ModeratedCard({ review, onHide }: ModeratedCardProps): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <ReviewCard
      review={review}
      footer={
        <View style={tw`flex-row items-center gap-3`}>
          <AppText variant="detail" tone="muted" numberOfLines={2} style={tw`flex-1`}>
            {review.venueName}
          </AppText>
          {!review.hidden && (
            <Button
              label={t('reviews.hide')}
              icon="eye-off-outline"
              variant="secondary"
              size="small"
              onPress={() => onHide(review)}
            />
          )}
        </View>
      }
    />
  );
}

export function ModeratedReviews(): ReactElement {
  const { t } = useTranslation('admin');
  const query = useAllReviews();
  const { subject, opening, controls, show } = useSheetFor<ModeratedReview>();
  return (
    <>
      <QueryState query={query} padded>
        {(reviews) => (
          <List
            data={reviews}
            keyExtractor={({ id }) => id}
            paging={query}
            onRefresh={query.refetch}
            ListHeaderComponent={<Notice message={t('reviews.rule')} />}
            ListEmptyComponent={
              <EmptyState icon="chatbubbles-outline" title={t('reviews.empty')} />
            }
            renderItem={({ item }) => <ModeratedCard review={item} onHide={show} />}
          />
        )}
      </QueryState>
      {subject && (
        <PromptSheet
          key={opening}
          {...controls}
          title={t('reviews.hideTitle')}
          field={{ label: t('reviews.reason'), hint: t('reviews.reasonHint'), multiline: true }}
          rule={reasonField}
          submitLabel={t('reviews.hide')}
          write={(reason) => hideReview(subject.id, reason)}
        >
          <ReviewCard review={subject} />
        </PromptSheet>
      )}
    </>
  );
}
