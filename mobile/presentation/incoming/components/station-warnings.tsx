import { SECOND, UNANSWERED_TO_PAUSE, type StaffVenue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPaused } from '@/core/staff/pauses';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useOperatedVenues } from '@/presentation/staff/hooks/useOperatedVenue';
import { Button } from '@/presentation/theme/components/button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { usePause } from '@/presentation/venue-hours/hooks/usePause';
import { useConnectionLost } from '../hooks/useConnectionLost';
import { WarningStrip } from './warning-strip';

/** Says why orders cannot come, whenever they cannot. It stands above the tab bar, on every tab. */
export function StationWarnings(): ReactElement | null {
  const { t } = useTranslation('incoming');
  const format = useFormat();
  const lost = useConnectionLost();
  const pause = usePause();
  const now = useNow(10 * SECOND);
  const venues = useOperatedVenues().data ?? [];
  const off = venues.filter((venue) => !venue.takesOrders);
  const paused = venues.filter((venue) => venue.takesOrders && isPaused(venue, now));
  if (!lost && off.length + paused.length === 0) return null;

  const named = (first: StaffVenue, { length }: StaffVenue[]): string =>
    length > 1 ? t('stopped.oneOf', { name: first.name, total: length }) : first.name;
  const [firstOff] = off;
  const firstPaused = paused.find((venue) => venue.pausedAutomatically) ?? paused[0];

  return (
    <View style={tw`w-full max-w-readable gap-1 self-center px-4 pb-2`}>
      {lost && <WarningStrip tone="danger" icon="cloud-offline-outline" message={t('lost')} />}
      {!lost && firstOff && (
        <WarningStrip
          tone="danger"
          icon="power-outline"
          message={t('stopped.off', { venue: named(firstOff, off) })}
        />
      )}
      {!lost && firstPaused?.pausedUntil && (
        <WarningStrip
          tone={firstPaused.pausedAutomatically ? 'danger' : 'warning'}
          icon="pause-circle-outline"
          message={t(firstPaused.pausedAutomatically ? 'stopped.unanswered' : 'stopped.paused', {
            venue: named(firstPaused, paused),
            day: format.day(firstPaused.pausedUntil),
            time: format.time(firstPaused.pausedUntil),
            total: UNANSWERED_TO_PAUSE,
          })}
        >
          <Button
            label={t('stopped.resume')}
            variant="outline"
            size="small"
            loading={pause.isPending}
            onPress={() => pause.mutate({ venueId: firstPaused.id, until: null })}
          />
        </WarningStrip>
      )}
    </View>
  );
}
