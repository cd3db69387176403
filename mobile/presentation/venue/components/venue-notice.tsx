import { openingState, orderTaking, SECOND, type Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartAccess } from '@/presentation/cart/hooks/useCartAccess';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { useCallVenue } from '@/presentation/orders/hooks/useCallVenue';
import { Notice } from '@/presentation/theme/components/notice';

const looks = {
  inactive: { tone: 'warning' },
  callOnly: { tone: 'accent', icon: 'call-outline' },
  own: { tone: 'accent', icon: 'storefront-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  paused: { tone: 'accent', icon: 'pause-circle-outline' },
  closed: { tone: 'accent', icon: 'moon-outline' },
  closedForLong: { tone: 'warning', icon: 'moon-outline' },
} as const;

/** The one thing that most stands between the customer and an order here, if anything does. */
export function VenueNotice({ venue }: { venue: Venue }): ReactElement | null {
  const { t } = useTranslation('venue');
  const access = useCartAccess(venue);
  const call = useCallVenue();
  const closure = useFromNow(10 * SECOND, (now) => {
    const state = openingState(venue, now);
    if (state.open) return null;
    if (orderTaking(venue, now) !== 'later') return 'closedForLong';
    return state.paused ? 'paused' : 'closed';
  });
  const reason = access === 'allowed' ? closure : access;
  if (!reason) return null;
  return (
    <Notice
      title={t(`notice.${reason}.title`)}
      message={t(`notice.${reason}.message`)}
      action={
        reason === 'callOnly' ? { label: t('callToOrder'), onPress: () => call(venue) } : undefined
      }
      {...looks[reason]}
    />
  );
}
