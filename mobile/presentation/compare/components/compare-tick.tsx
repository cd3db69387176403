import type { Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tick } from '@/presentation/theme/components/tick';
import { tickVenue, untickVenue } from '../lib/tick-actions';
import { useComparison, type TickedVenue } from '../store/useComparison';

interface CompareTickProps {
  venue: TickedVenue & Pick<Venue, 'cityId' | 'active'>;
  hideLabel?: boolean;
}

/** Nothing for an inactive venue or one of another city, which an old order can lead to. */
export function CompareTick({ venue, hideLabel }: CompareTickProps): ReactElement | null {
  const { t } = useTranslation('compare');
  const local = useComparison(({ cityId }) => cityId === venue.cityId);
  const checked = useComparison(({ ticked }) => ticked.some(({ id }) => id === venue.id));
  if (!local || !venue.active) return null;
  return (
    <Tick
      label={t('compare')}
      aria-label={t('compareVenue', { venue: venue.name })}
      hideLabel={hideLabel}
      checked={checked}
      onChange={(ticked) => (ticked ? tickVenue(venue) : untickVenue(venue.id))}
    />
  );
}
