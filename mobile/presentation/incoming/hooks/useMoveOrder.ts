import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { IncomingOrder } from '@yuzhny-stol/contract';
import { DOUBLE_TAP_MS } from '@/constants/gestures';
import { i18n } from '@/core/i18n/i18n';
import { pollIncoming, showMoved } from '@/core/incoming/incoming-cache';
import { moveOrder, type MoveRequest } from '@/core/incoming/services/incoming.service';
import { statusAfterLostRace } from '@/core/orders/lost-race';
import { haptics } from '@/helpers/haptics';
import { showError } from '@/presentation/shared/lib/errors';
import { showToast } from '@/presentation/theme/components/toast';

interface OrderMover {
  move: (request: MoveRequest) => void;
  moving: boolean;
}

/** No move can be undone, so the second half of a double tap must not land on the next button. */
async function moveUnhurriedly(id: string, request: MoveRequest): Promise<IncomingOrder> {
  const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  return (await Promise.all([moveOrder(id, request), pause]))[0];
}

function explainFailure(error: unknown, number: number): void {
  const status = statusAfterLostRace(error);
  if (!status) return showError(error);
  const cause = status === 'cancelled' || status === 'rejected' ? status : 'moved';
  showToast(i18n.t('incoming:lostRace.title', { number }), {
    tone: 'warning',
    detail: i18n.t(`incoming:lostRace.${cause}`, { status: i18n.t(`status.${status}`) }),
  });
  void pollIncoming();
}

export function useMoveOrder({ id, number }: IncomingOrder): OrderMover {
  // Known by the order, not by the component, which the list reuses for other orders.
  const mutationKey = ['move-order', id];
  const moving = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (request: MoveRequest) => moveUnhurriedly(id, request),
    onSuccess: (moved) => {
      haptics.success();
      return showMoved(moved);
    },
    onError: (error) => explainFailure(error, number),
  });

  return { move: mutate, moving };
}
