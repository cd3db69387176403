import { deliverySlots, isOpenAt, SECOND, type VenueProfile } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { Notice } from '@/presentation/theme/components/notice';
import { useCartAccess } from '../hooks/useCartAccess';

const looks = {
  inactive: { tone: 'warning' },
  own: { tone: 'accent', icon: 'storefront-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  closed: { tone: 'accent', icon: 'moon-outline' },
  closedForLong: { tone: 'warning', icon: 'moon-outline' },
} as const;

/** The one thing that most stands between the customer and an order here, if anything does. */
export function VenueNotice({ venue }: { venue: VenueProfile }): ReactElement | null {
  const { t } = useTranslation('venue');
  const access = useCartAccess(venue);
  const closure = useFromNow(10 * SECOND, (now) => {
    if (isOpenAt(venue, now)) return null;
    const slots = deliverySlots(venue, now);
    return slots.length > 0 ? 'closed' : 'closedForLong';
  });
  const reason = access === 'allowed' ? closure : access;
  if (!reason) return null;
  return (
    <Notice
      title={t(`notice.${reason}.title`)}
      message={t(`notice.${reason}.message`)}
      {...looks[reason]}
    />
  );
}
