import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchedOrders } from '@/presentation/incoming/components/touched-orders';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useOnceFresh } from '@/presentation/staff/hooks/useOnceFresh';
import { useOperatedVenue, useOperatedVenues } from '@/presentation/staff/hooks/useOperatedVenue';
import { Screen } from '@/presentation/theme/layout/screen';
import { ScheduleEditor } from '@/presentation/venue-hours/components/schedule-editor';

export function HoursScreen(): ReactElement {
  const { t } = useTranslation('venueHours');
  const { venue } = useOperatedVenue();
  const venues = useOnceFresh(useOperatedVenues());

  if (venue && venues.data) {
    return <ScheduleEditor key={venue.id} venue={venue} notice={<TouchedOrders venue={venue} />} />;
  }
  return (
    <Screen title={t('title')} back>
      <QueryState query={venues}>{() => null}</QueryState>
    </Screen>
  );
}
