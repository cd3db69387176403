import { SECOND, type Venue } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPaused, pauseEnd, pauseLengths } from '@/core/staff/pauses';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Sheet } from '@/presentation/theme/components/sheet';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { usePause } from '../hooks/usePause';

function PauseChoices({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('venueHours', { keyPrefix: 'pause' });
  const format = useFormat();
  const now = useNow(10 * SECOND);
  const { venue, venues, choose } = useOperatedVenue();
  const cities = useCities().data;
  const { mutate, isPending } = usePause();
  if (!venue) return <Skeleton height={48} count={3} />;

  // The branches of a chain share a name.
  const labelOf = ({ name, cityId }: Venue): string => {
    const isShared = venues.some((other) => other.name === name && other.cityId !== cityId);
    const city = cities?.find(({ id }) => id === cityId);
    return isShared && city ? `${name}, ${city.name}` : name;
  };
  const pauseUntil = (until: number | null): void =>
    mutate({ venueId: venue.id, until }, { onSuccess: onDone });
  return (
    <>
      {venues.length > 1 && (
        <ChipRow
          label={t('venue')}
          options={venues.map((one) => ({ value: one.id, label: labelOf(one) }))}
          value={venue.id}
          onChange={choose}
        />
      )}
      <AppText variant="detail" tone="muted">
        {t('hint')}
      </AppText>
      <View>
        {pauseLengths.map((length) => {
          const end = pauseEnd(length, venue, now);
          return (
            <ListRow
              key={length}
              label={t(length)}
              value={t('until', { time: format.time(end) })}
              disabled={isPending}
              onPress={() => pauseUntil(end)}
            />
          );
        })}
        {isPaused(venue, now) && (
          <ListRow label={t('resume')} disabled={isPending} onPress={() => pauseUntil(null)} />
        )}
      </View>
    </>
  );
}

/** A pause in two taps: this chip, and then how long. */
export function PauseChip(): ReactElement {
  const { t } = useTranslation('venueHours', { keyPrefix: 'pause' });
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip label={t('action')} icon="pause" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={close} title={t('title')}>
        <PauseChoices onDone={close} />
      </Sheet>
    </>
  );
}
