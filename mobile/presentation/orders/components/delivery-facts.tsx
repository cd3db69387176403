import { isLiveStatus, type Order } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordAddress } from '@/core/orders/address-line';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** Where and when to deliver. The address is gone once its customer's account has been deleted. */
export function DeliveryFacts({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'delivery' });
  const { t: common } = useTranslation();
  const format = useFormat();
  const { address, scheduledAt, dueAt, dueMovedAt, status } = order;
  // Once an order has ended nobody is expected, and only a slot that was kept to is worth stating.
  const isSlot = scheduledAt !== null && dueMovedAt === null;
  const showsTime = isLiveStatus(status) || (status === 'delivered' && isSlot);
  return (
    <>
      {address && (
        <ListRow
          icon="location-outline"
          label={wordAddress(common, address)}
          hint={address.comment ?? undefined}
        />
      )}
      {dueAt && showsTime && (
        <ListRow
          icon={scheduledAt ? 'calendar-outline' : 'time-outline'}
          label={t(isSlot ? 'slot' : dueMovedAt ? 'moved' : 'asap')}
          hint={t(isSlot ? 'at' : 'about', {
            day: format.day(dueAt),
            time: format.time(dueAt),
          })}
        />
      )}
    </>
  );
}
