import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findSizes } from '@/core/venue/menu-rows';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { VenueAbsent } from '@/presentation/venue/components/venue-absent';
import { VenueScreen } from '@/presentation/venue/components/venue-screen';

export default function DishRoute(): ReactElement {
  const { id, dishId, pay } = useLocalSearchParams<{ id: string; dishId: string; pay?: string }>();
  const page = useVenuePage(id);
  // A saved menu may be older than the dish, so it is called gone only after the fresh one.
  const awaitsMenu = page.isFetching && !page.isFetchedAfterMount;
  if (!page.data || (awaitsMenu && !findSizes(page.data.categories, dishId))) {
    return <VenueAbsent id={id} query={page} />;
  }
  return (
    <VenueScreen
      key={dishId}
      venue={page.data}
      opensOnDish={{ dishId, forPoints: pay === 'points' }}
      onRefresh={page.refetch}
    />
  );
}
