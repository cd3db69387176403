import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/presentation/theme/components/toast';
import { useCatalogue } from '@/presentation/venue-facts/hooks/useCatalogue';
import { retireVenue } from '../lib/tick-actions';
import { useComparison } from '../store/useComparison';

/** A venue that has left the catalogue has no card to untick it on, so it gives its tick back. */
export function useTicksFollowCatalogue(): void {
  const { t } = useTranslation('compare');
  const { data: listed, dataUpdatedAt } = useCatalogue();
  const [mountedAt] = useState(Date.now);

  const retireUnlisted = useEffectEvent(() => {
    for (const venue of useComparison.getState().ticked) {
      if (listed?.some(({ id }) => id === venue.id)) continue;
      retireVenue(venue);
      showToast(t('departed', { name: venue.name }));
    }
  });
  // A saved catalogue may be older than the venue, so only a new answer counts.
  useEffect(() => {
    if (dataUpdatedAt >= mountedAt) retireUnlisted();
  }, [dataUpdatedAt, mountedAt]);
}
