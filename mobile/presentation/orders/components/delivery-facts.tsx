import type { Order } from '@yuzhny-stol/contract';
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
  const { address, scheduledAt, dueAt } = order;
  return (
    <>
      {address && (
        <ListRow
          icon="location-outline"
          label={wordAddress(common, address)}
          hint={address.comment ?? undefined}
        />
      )}
      {dueAt && (
        <ListRow
          icon={scheduledAt ? 'calendar-outline' : 'time-outline'}
          label={t(scheduledAt ? 'slot' : 'asap')}
          hint={t(scheduledAt ? 'at' : 'about', {
            day: format.day(dueAt),
            time: format.time(dueAt),
          })}
        />
      )}
    </>
  );
}
