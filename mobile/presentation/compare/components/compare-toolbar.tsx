import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { SideBySideHeader } from '@/presentation/shared/components/side-by-side-header';
import { useStackedColumns } from '@/presentation/shared/hooks/useStackedColumns';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';

const modes = ['terms', 'amount', 'dinner'] as const;
export type CompareMode = (typeof modes)[number];

interface CompareToolbarProps {
  venues: readonly VenueColumn[];
  mode: CompareMode;
  onMode: (mode: CompareMode) => void;
  onEditColumn: (venue: VenueColumn) => void;
}

/** What stays pinned: the three ways to compare, and the heads of the columns. */
export function CompareToolbar({
  venues,
  mode,
  onMode,
  onEditColumn,
}: CompareToolbarProps): ReactElement {
  const { t } = useTranslation('compare');
  const names = useStackedColumns(modes.length) ? 'shortModes' : 'modes';
  return (
    <>
      <SegmentedTabs
        label={t('modes.label')}
        options={modes.map((value) => ({ value, label: t(`${names}.${value}`) }))}
        value={mode}
        onChange={onMode}
      />
      <SideBySideHeader
        columns={venues.map((venue) => ({
          id: venue.id,
          name: venue.name,
          logoUrl: venue.logoUrl,
          onPress: () => router.push(routes.venue(venue.id)),
          action: {
            icon: 'ellipsis-horizontal',
            label: t('column.edit', { venue: venue.name }),
            onPress: () => onEditColumn(venue),
          },
        }))}
      />
    </>
  );
}
