import { useCityId } from '@/presentation/auth/hooks/useMe';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useCart } from '../store/useCart';

/** The city of the cart's venue, when the customer has picked another since filling the cart. */
export function useOtherCity(): string | undefined {
  const cityId = useVenuePage(useCart(({ venue }) => venue?.id)).data?.cityId;
  const ownCityId = useCityId();
  const cities = useCities().data;
  return cityId === ownCityId ? undefined : cities?.find(({ id }) => id === cityId)?.name;
}
