import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueEditor } from '@/presentation/admin/components/venue-editor';
import { useAdministeredVenue, useAllCities } from '@/presentation/admin/hooks/useAdministered';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function VenueEditorScreen(): ReactElement {
  const { t } = useTranslation('admin');
  // Read once: the editor puts a new venue's id into the address, and must stay as it is.
  const [{ venueId }] = useState(useLocalSearchParams<{ venueId?: string }>());
  const cities = useAllCities();
  const venue = useAdministeredVenue(venueId);

  if (cities.data && (venue.data || !venueId))
    return <VenueEditor opened={venue.data} cities={cities.data} />;
  return (
    <Screen title={t('venue.title')} back>
      <QueryState<unknown> query={cities.data ? venue : cities}>{() => null}</QueryState>
    </Screen>
  );
}
