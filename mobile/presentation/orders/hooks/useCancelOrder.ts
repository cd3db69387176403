import { useMutation } from '@tanstack/react-query';
import { comesAfter, type Order } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { cancelAndConfirm } from '@/core/orders/cancel-order';
import { renewAfterMove, shareOrder } from '@/core/orders/order-cache';
import { statusAfterLostRace } from '@/core/orders/lost-race';
import { showError } from '@/presentation/shared/lib/errors';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';

export function useCancelOrder(order: Order): { cancel: () => void; cancelling: boolean } {
  const { t } = useTranslation('orders', { keyPrefix: 'cancel' });
  const mutation = useMutation({
    mutationFn: cancelAndConfirm,
    onSuccess: shareOrder,
    onError: (error) => {
      const status = statusAfterLostRace(error);
      const wasAccepted = status && (status === 'accepted' || comesAfter(status, 'accepted'));
      if (wasAccepted) showToast(t('tooLate'), { tone: 'warning', detail: t('tooLateHint') });
      else showError(error);
    },
    onSettled: renewAfterMove,
  });

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: t('question', { number: order.number }),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('keep'),
      destructive: true,
    });
    if (agreed) mutation.mutate(order.id);
  }

  return { cancel: () => void cancel(), cancelling: mutation.isPending };
}
