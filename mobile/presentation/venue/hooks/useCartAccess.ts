import type { VenueProfile } from '@yuzhny-stol/contract';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

/** Whether this user can put the venue's dishes in the cart now, and if not, why. */
export type CartAccess = 'allowed' | 'inactive' | 'own' | 'offline';

export function useCartAccess(venue: Pick<VenueProfile, 'id' | 'takesOrders'>): CartAccess {
  const { operatedVenueIds } = useMe();
  const online = useOnline();
  if (!venue.takesOrders) return 'inactive';
  if (operatedVenueIds.includes(venue.id)) return 'own';
  return online ? 'allowed' : 'offline';
}
