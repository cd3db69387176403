import type { PointsEntry, PointsReason } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { AppText } from '@/presentation/theme/components/app-text';
import type { IconName } from '@/presentation/theme/components/icon';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

const icons: Record<PointsReason, IconName> = {
  signup: 'gift-outline',
  earn: 'bag-check-outline',
  spend: 'restaurant-outline',
  refund: 'return-down-back-outline',
};

export function LedgerRow({ entry }: { entry: PointsEntry }): ReactElement {
  const { t } = useTranslation('points');
  const format = useFormat();
  const { reason, amount, orderId, orderNumber, venueName, createdAt } = entry;
  return (
    <ListRow
      icon={icons[reason]}
      label={t(`reason.${reason}`, { number: orderNumber })}
      hint={[format.dayAndTime(createdAt), venueName].filter(Boolean).join(' · ')}
      trailing={
        <AppText weight="medium" tone={amount > 0 ? 'success' : 'default'}>
          {format.signed(amount)}
        </AppText>
      }
      onPress={orderId ? () => router.push(routes.order(orderId)) : undefined}
    />
  );
}
