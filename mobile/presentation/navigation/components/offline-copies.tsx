import { usePastOrders } from '@/presentation/orders/hooks/usePastOrders';
import { usePromotionFeed } from '@/presentation/promotions/hooks/usePromotionFeed';

/** Reads the promotions and the history before their tabs are opened, so both are there offline. */
export function OfflineCopies(): null {
  usePromotionFeed(null);
  usePastOrders();
  return null;
}
