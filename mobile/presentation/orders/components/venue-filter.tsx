import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { useOrderedVenues } from '../hooks/usePastOrders';

interface VenueFilterProps {
  value: string | null;
  onChange: (venueId: string | null) => void;
}

export function VenueFilter({ value, onChange }: VenueFilterProps): ReactElement | null {
  const { t } = useTranslation(['orders', 'common']);
  const venues = useOrderedVenues().data ?? [];
  if (venues.length < 2) return null;
  return (
    <ChipRow
      label={t('history.filter')}
      options={[
        { value: null, label: t('common:all') },
        ...venues.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
