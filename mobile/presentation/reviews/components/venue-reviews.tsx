import type { Review } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { useVenueReviews } from '../hooks/useVenueReviews';
import { RatingSpread, type RatedVenue } from './rating-spread';
import { ReportSheet } from './report-sheet';
import { ReviewCard } from './review-card';

interface VenueReviewsProps {
  venue: RatedVenue;
  /** Scrolls away with the reviews. */
  header?: ReactNode;
}

/** The body of a `<Screen scroll={false}>`. */
export function VenueReviews({ venue, header }: VenueReviewsProps): ReactElement {
  const { t } = useTranslation('reviews');
  const reviews = useVenueReviews(venue.id);
  const me = useMe();
  const report = useSheetFor<Review>();
  const refresh = (): Promise<unknown> =>
    Promise.all([
      reviews.refetch(),
      queryClient.invalidateQueries({ queryKey: queryKeys.venues.page(venue.id) }),
    ]);

  return (
    <>
      <List
        data={reviews.data}
        paging={reviews}
        onRefresh={refresh}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReviewCard review={item} onReport={item.userId === me.id ? undefined : report.show} />
        )}
        ListHeaderComponent={
          <>
            {header}
            <RatingSpread venue={venue} />
          </>
        }
        ListEmptyComponent={
          <QueryState query={reviews}>
            {() => (
              <EmptyState icon="chatbubble-outline" title={t('none')} message={t('noneHint')} />
            )}
          </QueryState>
        }
      />
      {report.subject && (
        <ReportSheet key={report.opening} reviewId={report.subject.id} {...report.controls} />
      )}
    </>
  );
}
