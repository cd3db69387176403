import { SECOND, type IncomingOrder } from '@yuzhny-stol/contract';
import { i18n } from '@/core/i18n/i18n';
import { pollIncoming, showMoved } from '@/core/incoming/incoming-cache';
import { moveOrder, type MoveRequest } from '@/core/incoming/services/incoming.service';
import { statusAfterLostRace } from '@/core/orders/lost-race';
import { haptics } from '@/helpers/haptics';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { createSessionStore } from '@/presentation/shared/store/create-session-store';
import { dismissToasts, showToast } from '@/presentation/theme/components/toast';

type Numbered = Pick<IncomingOrder, 'id' | 'number'>;

interface Moves {
  /** By order. They are kept here because a move outlives the row, and the screen, that began it. */
  stages: Record<string, 'undoable' | 'sending' | undefined>;
  /** The move that this device made last. */
  last?: Pick<IncomingOrder, 'number' | 'status'>;
}

export const UNDO_FOR = 5 * SECOND;

export const useMoves = createSessionStore<Moves>({ stages: {} });

const deliveries = new Map<string, { order: Numbered; timer: ReturnType<typeof setTimeout> }>();

function setStage(id: string, stage?: 'undoable' | 'sending'): void {
  useMoves.setState(({ stages: { [id]: _ended, ...others } }) => ({
    stages: stage ? { ...others, [id]: stage } : others,
  }));
}

export function explainFailure(error: unknown, { number }: Numbered): void {
  const status = statusAfterLostRace(error);
  const cause = status === 'cancelled' || status === 'rejected' ? status : 'moved';
  showToast(i18n.t(status ? 'incoming:lostRace.title' : 'incoming:notMoved', { number }), {
    tone: status ? 'warning' : 'danger',
    detail: status
      ? i18n.t(`incoming:lostRace.${cause}`, { status: i18n.t(`status.${status}`) })
      : errorMessage(error),
  });
  void pollIncoming();
}

/** After a second try has worked, the doubt about the first would only mislead. */
export function dismissFailure({ number }: Numbered): void {
  dismissToasts(i18n.t('incoming:notMoved', { number }));
}

export async function sendMove(order: Numbered, request: MoveRequest): Promise<void> {
  setStage(order.id, 'sending');
  try {
    const moved = await moveOrder(order.id, request);
    haptics.success();
    dismissFailure(order);
    await showMoved(moved);
    useMoves.setState({ last: { number: moved.number, status: moved.status } });
  } catch (error) {
    explainFailure(error, order);
  }
  setStage(order.id);
}

export function undoDelivery(id: string): void {
  clearTimeout(deliveries.get(id)?.timer);
  if (deliveries.delete(id)) setStage(id);
}

function sendDelivery(order: Numbered): void {
  undoDelivery(order.id);
  void sendMove(order, { status: 'delivered' });
}

/** Delivery pays out points and ends the order for good, so it waits a moment for an Undo. */
export function deliverSoon(order: Numbered): void {
  deliveries.set(order.id, { order, timer: setTimeout(() => sendDelivery(order), UNDO_FOR) });
  setStage(order.id, 'undoable');
}

export function sendWaitingDeliveries(): void {
  for (const { order } of [...deliveries.values()]) sendDelivery(order);
}
