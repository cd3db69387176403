import type { Venue } from '@yuzhny-stol/contract';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

/** Whether this user can put the venue's dishes in the cart now, and if not, why. */
export type CartAccess = 'allowed' | 'inactive' | 'callOnly' | 'own' | 'offline';

export function useCartAccess(venue: Pick<Venue, 'id' | 'active' | 'takesOrders'>): CartAccess {
  const { operatedVenueIds } = useMe();
  const online = useOnline();
  if (!venue.takesOrders) return venue.active ? 'callOnly' : 'inactive';
  if (operatedVenueIds.includes(venue.id)) return 'own';
  return online ? 'allowed' : 'offline';
}
