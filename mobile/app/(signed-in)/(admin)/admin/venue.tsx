import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueEditor } from '@/presentation/admin/components/venue-editor';
import { useAllCities, useAllVenues } from '@/presentation/admin/hooks/useAdministered';
import { QueryState } from '@/presentation/shared/components/query-state';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export default function VenueEditorRoute(): ReactElement {
  const { t } = useTranslation('admin');
  // Read once: the editor puts a new venue's id into the address, and must stay as it is.
  const [{ venueId }] = useState(useLocalSearchParams<{ venueId?: string }>());
  const cities = useAllCities();
  const venues = useAllVenues();
  const venue = venues.data?.find(({ id }) => id === venueId);

  if (cities.data && (venue || !venueId))
    return <VenueEditor opened={venue} cities={cities.data} />;
  return (
    <Screen title={t('venue.title')} back>
      <QueryState<unknown> query={cities.data ? venues : cities}>
        {() => <EmptyState icon="storefront-outline" title={t('venue.gone')} />}
      </QueryState>
    </Screen>
  );
}
