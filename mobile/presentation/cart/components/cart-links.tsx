import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Card } from '@/presentation/theme/components/card';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useCart } from '../store/useCart';

/** When the order is for, and the way to this dinner's price at the city's other venues. */
export function CartLinks({ onPickSlot }: { onPickSlot: () => void }): ReactElement {
  const { t } = useTranslation(['cart', 'orders']);
  const format = useFormat();
  const online = useOnline();
  const slot = useCart(({ scheduledAt }) => scheduledAt);
  const paysMoney = useCart(({ items }) => items.some(({ paidWithPoints }) => !paidWithPoints));
  return (
    <Card rows>
      <ListRow
        icon="time-outline"
        label={t('slots.title')}
        hint={slot ? format.dayAndTime(slot) : t('orders:delivery.asap')}
        disabled={!online}
        onPress={onPickSlot}
      />
      {paysMoney && (
        <ListRow
          icon="pricetags-outline"
          label={t('elsewhere.title')}
          hint={t('elsewhere.hint')}
          disabled={!online}
          onPress={() => router.push(routes.cheaperElsewhere)}
        />
      )}
    </Card>
  );
}
