import type { IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nextStep } from '@/core/orders/timeline';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from '@/presentation/theme/components/button';
import { deliverSoon, sendMove, undoDelivery, useMoves } from '../store/useMoves';

interface NextStepButtonProps {
  order: IncomingOrder;
  disabled: boolean;
}

export function NextStepButton({ order, disabled }: NextStepButtonProps): ReactElement | null {
  const { t } = useTranslation(['incoming', 'common']);
  const stage = useMoves(({ stages }) => stages[order.id]);
  const online = useOnline();
  const next = nextStep(order.status);
  if (!next) return null;

  if (stage === 'undoable') {
    return (
      <Button
        label={t('undo')}
        icon="arrow-undo-outline"
        variant="outline"
        size="small"
        onPress={() => undoDelivery(order.id)}
      />
    );
  }

  const status = t(`common:status.${next}`);
  const accepts = next === 'accepted';
  return (
    <Button
      label={accepts ? t('accept') : status}
      aria-label={accepts ? t('accept') : t('markAs', { status })}
      icon={accepts ? 'checkmark' : 'arrow-forward'}
      variant={accepts ? 'primary' : 'secondary'}
      size="small"
      disabled={disabled || !online}
      loading={stage === 'sending'}
      onPress={() =>
        next === 'delivered' ? deliverSoon(order) : sendMove(order, { status: next })
      }
    />
  );
}
