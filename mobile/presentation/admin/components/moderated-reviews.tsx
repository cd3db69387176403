import { reasonField, type ModeratedReview } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hideReview } from '@/core/admin/services/moderation.service';
import { ReviewCard } from '@/presentation/reviews/components/review-card';
import { QueryState } from '@/presentation/shared/components/query-state';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { useModeratedReviews } from '../hooks/useModeratedReviews';
import { ModeratedCard } from './moderated-card';

export function ModeratedReviews({ venueId }: { venueId?: string }): ReactElement {
  const { t } = useTranslation('admin');
  const query = useModeratedReviews(venueId);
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
