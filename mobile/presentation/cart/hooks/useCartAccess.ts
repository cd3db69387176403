import type { Venue } from '@yuzhny-stol/contract';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

/** Whether this user can put the venue's dishes in the cart now, and if not, why. */
export type CartAccess = 'allowed' | 'inactive' | 'callOnly' | 'own' | 'offline';

export function useCartAccess(venue: Venue): CartAccess {
  const { operatedVenueIds } = useMe();
  const online = useOnline();
  const isCityRetired = useCities().data?.every(({ id }) => id !== venue.cityId);
  if (!venue.takesOrders) return venue.active && !isCityRetired ? 'callOnly' : 'inactive';
  if (operatedVenueIds.includes(venue.id)) return 'own';
  return online ? 'allowed' : 'offline';
}
