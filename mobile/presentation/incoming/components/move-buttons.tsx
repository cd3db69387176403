import { movesOpenTo, type IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextStep } from '@/core/orders/timeline';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useMoveOrder } from '../hooks/useMoveOrder';

interface MoveButtonsProps {
  order: IncomingOrder;
  onReject: (order: IncomingOrder) => void;
}

export function MoveButtons({ order, onReject }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation(['incoming', 'common']);
  const { move, moving } = useMoveOrder(order);
  const online = useOnline();
  const next = nextStep(order.status);
  const canReject = movesOpenTo('operator', order.status).includes('rejected');
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {canReject && (
        <Button
          label={t('reject.action')}
          variant="outline"
          size="large"
          destructive
          disabled={!online || moving}
          onPress={() => onReject(order)}
        />
      )}
      {next && (
        <Button
          label={
            next === 'accepted' ? t('accept') : t('markAs', { status: t(`common:status.${next}`) })
          }
          size="large"
          disabled={!online}
          loading={moving}
          style={tw`shrink grow`}
          onPress={() => move({ status: next })}
        />
      )}
    </View>
  );
}
