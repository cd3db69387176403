import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { SideBySideHeader } from '@/presentation/shared/components/side-by-side-header';

interface ColumnHeadsProps {
  venues: readonly VenueColumn[];
  onEdit: (venue: VenueColumn) => void;
}

export function ColumnHeads({ venues, onEdit }: ColumnHeadsProps): ReactElement {
  const { t } = useTranslation('compare');
  return (
    <SideBySideHeader
      columns={venues.map((venue) => ({
        id: venue.id,
        name: venue.name,
        logoUrl: venue.logoUrl,
        onPress: () => router.push(routes.venue(venue.id)),
        action: {
          icon: 'ellipsis-horizontal',
          label: t('column.edit', { venue: venue.name }),
          onPress: () => onEdit(venue),
        },
      }))}
    />
  );
}
