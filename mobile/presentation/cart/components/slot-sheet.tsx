import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchSlots } from '@/core/cart/services/slots.service';
import { groupSlotsByDay } from '@/core/cart/slot-days';
import { queryKeys } from '@/core/query/query-keys';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Chip } from '@/presentation/theme/components/chip';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';
import { Sheet } from '@/presentation/theme/components/sheet';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { setDeliveryTime } from '../lib/cart-actions';
import { useCart } from '../store/useCart';

function SlotGrid({ slots, onPicked }: { slots: string[]; onPicked: () => void }): ReactElement {
  const { t } = useTranslation(['cart', 'orders']);
  const format = useFormat();
  const scheduledAt = useCart((cart) => cart.scheduledAt);
  const [openedDate, setOpenedDate] = useState<string>();

  function pick(time: string | null): void {
    setDeliveryTime(time);
    onPicked();
  }

  const days = groupSlotsByDay(slots);
  const day =
    days.find(({ date }) => date === openedDate) ??
    days.find((other) => other.slots.some((slot) => slot === scheduledAt)) ??
    days[0];
  if (!day) {
    return <EmptyState icon="time-outline" title={t('slots.none')} message={t('slots.noneHint')} />;
  }

  return (
    <>
      <SegmentedTabs
        label={t('slots.day')}
        options={days.map(({ date, slots: [first] }) => ({
          value: date,
          label: format.day(first).replace(/^./, (letter) => letter.toUpperCase()),
        }))}
        value={day.date}
        onChange={setOpenedDate}
      />
      <View role="group" aria-label={t('slots.time')} style={tw`-mx-1 flex-row flex-wrap`}>
        {day.slots.map((slot) => (
          <View key={slot} style={tw`min-w-1/4 px-1`}>
            <Chip
              label={format.time(slot)}
              selected={slot === scheduledAt}
              onPress={() => pick(slot)}
            />
          </View>
        ))}
      </View>
      <AppText variant="small" centred>
        {t('slots.zone')}
      </AppText>
      {scheduledAt && (
        <Button label={t('orders:delivery.asap')} variant="secondary" onPress={() => pick(null)} />
      )}
    </>
  );
}

interface SlotSheetProps {
  venueId: string;
  open: boolean;
  onClose: () => void;
}

export function SlotSheet({ venueId, open, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation('cart');
  const query = useLiveQuery({
    queryKey: queryKeys.venues.slots(venueId),
    queryFn: ({ signal }) => fetchSlots(venueId, signal),
    enabled: open,
    staleTime: 0,
  });
  return (
    <Sheet open={open} onClose={onClose} title={t('slots.title')}>
      <QueryState query={query} skeleton={<Skeleton height={44} count={5} />}>
        {(slots) => <SlotGrid slots={slots} onPicked={onClose} />}
      </QueryState>
    </Sheet>
  );
}
