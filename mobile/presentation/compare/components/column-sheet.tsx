import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { Button } from '@/presentation/theme/components/button';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tickVenue, untickVenue } from '../lib/tick-actions';
import { VenueChoice } from './venue-choice';

interface ColumnSheetProps {
  open: boolean;
  onClose: () => void;
  compared: readonly VenueColumn[];
  /** The column to remove or swap. Without it, one is added. */
  column: VenueColumn | undefined;
}

export function ColumnSheet({ open, onClose, compared, column }: ColumnSheetProps): ReactElement {
  const { t } = useTranslation('compare');
  return (
    <Sheet open={open} onClose={onClose} title={column?.name ?? t('column.add')}>
      {column && (
        <Button
          label={t('column.remove')}
          icon="close"
          variant="secondary"
          onPress={() => {
            untickVenue(column.id);
            onClose();
          }}
        />
      )}
      <VenueChoice
        label={t(column ? 'column.swap' : 'column.pick')}
        compared={compared}
        onPick={(venue) => {
          // The sheet can still be tapped while it slides away.
          if (open) tickVenue(venue, column?.id);
          onClose();
        }}
      />
    </Sheet>
  );
}
