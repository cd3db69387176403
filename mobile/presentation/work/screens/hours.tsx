import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchedOrders } from '@/presentation/incoming/components/touched-orders';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useOperatedVenue, useOperatedVenues } from '@/presentation/staff/hooks/useOperatedVenue';
import { Screen } from '@/presentation/theme/layout/screen';
import { ScheduleEditor } from '@/presentation/venue-hours/components/schedule-editor';

export function HoursScreen(): ReactElement {
  const { t } = useTranslation('venueHours');
  const { venue } = useOperatedVenue();
  // Save stores the whole form, so it must not start from a copy that the device kept.
  const venues = useOperatedVenues({ refetchOnMount: 'always' });

  if (venue && venues.isFetchedAfterMount) {
    return <ScheduleEditor key={venue.id} venue={venue} notice={<TouchedOrders venue={venue} />} />;
  }
  return (
    <Screen title={t('title')} back>
      <QueryState query={{ ...venues, data: undefined }}>{() => null}</QueryState>
    </Screen>
  );
}
