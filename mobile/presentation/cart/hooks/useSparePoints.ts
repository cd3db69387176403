import { pointsLeft } from '@/core/cart/cart-points';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useCart } from '../store/useCart';

/** What is left to spend here. Another venue's cart holds nothing back, since adding clears it. */
export function useSparePoints(venueId: string): number {
  const { pointsBalance } = useMe();
  return useCart(({ venue, items }) =>
    venue?.id === venueId ? pointsLeft(items, pointsBalance) : pointsBalance,
  );
}
