import { MINUTE, type Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutsideHours } from '@/core/incoming/triage';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { Notice } from '@/presentation/theme/components/notice';
import { useIncoming } from '../hooks/useIncoming';

/** The orders already sent for a time at which the venue no longer works. */
export function TouchedOrders({ venue }: { venue: Venue }): ReactElement | null {
  const { t } = useTranslation('incoming');
  const now = useNow(MINUTE);
  const numbers = (useIncoming().data?.items ?? [])
    .filter((order) => order.venueId === venue.id && isOutsideHours(order, venue, now))
    .map(({ number }) => t('number', { number }));
  if (numbers.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('touched.title', { numbers: numbers.join(', ') })}
      message={t('touched.message')}
    />
  );
}
