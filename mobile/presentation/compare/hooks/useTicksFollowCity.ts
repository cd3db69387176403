import { useEffect } from 'react';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useComparison } from '../store/useComparison';

/** A comparison belongs to one city, and starts afresh in another. */
export function useTicksFollowCity(): void {
  const { cityId } = useMe();
  const tickedIn = useComparison((comparison) => comparison.cityId);
  useEffect(() => {
    if (tickedIn === cityId) return;
    useComparison.setState({ ...useComparison.getInitialState(), cityId });
  }, [tickedIn, cityId]);
}
