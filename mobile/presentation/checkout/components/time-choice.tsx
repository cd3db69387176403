import { isOpenAt, MINUTE, SECOND, type Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordOpening } from '@/core/catalogue/opening-words';
import { setDeliveryTime } from '@/presentation/cart/lib/cart-actions';
import { useCart } from '@/presentation/cart/store/useCart';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { Card } from '@/presentation/theme/components/card';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

interface TimeChoiceProps {
  venue: Venue | undefined;
  onPickSlot: () => void;
}

export function TimeChoice({ venue, onPickSlot }: TimeChoiceProps): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const { t: common } = useTranslation();
  const format = useFormat();
  const now = useNow(10 * SECOND);
  const scheduledAt = useCart((cart) => cart.scheduledAt);

  function wordAsap(known: Venue): string {
    if (!isOpenAt(known, now)) return wordOpening(common, known, now);
    return t('time.about', {
      duration: format.minutes(known.deliveryMinutes),
      time: format.time(now + known.deliveryMinutes * MINUTE),
    });
  }

  return (
    <Card rows role="radiogroup" aria-label={t('time.title')}>
      <OptionRow
        icon="flash-outline"
        label={t('orders:delivery.asap')}
        hint={venue && wordAsap(venue)}
        selected={scheduledAt === null}
        onPress={() => setDeliveryTime(null)}
      />
      <OptionRow
        icon="time-outline"
        label={t('orders:delivery.slot')}
        hint={scheduledAt ? t('time.chosen', { when: format.dayAndTime(scheduledAt) }) : undefined}
        selected={scheduledAt !== null}
        onPress={onPickSlot}
      />
    </Card>
  );
}
