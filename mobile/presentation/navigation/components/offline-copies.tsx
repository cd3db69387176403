import { usePastOrders } from '@/presentation/orders/hooks/usePastOrders';
import { useSavedFeed } from '@/presentation/promotions/hooks/useSavedFeed';

/** Reads the promotions and the history before their tabs are opened, so both are there offline. */
export function OfflineCopies(): null {
  useSavedFeed();
  usePastOrders();
  return null;
}
