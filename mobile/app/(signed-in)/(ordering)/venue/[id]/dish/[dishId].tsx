import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findDish } from '@/core/venue/menu-rows';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { DishAbsent } from '@/presentation/venue/components/dish-absent';
import { DishScreen } from '@/presentation/venue/components/dish-screen';
import { VenueAbsent } from '@/presentation/venue/components/venue-absent';

export default function DishRoute(): ReactElement {
  const { id, dishId, pay } = useLocalSearchParams<{ id: string; dishId: string; pay?: string }>();
  const page = useVenuePage(id);
  const dish = page.data && findDish(page.data.categories, dishId);
  // A saved menu may be older than the dish, so it is called gone only after the fresh one.
  if (!page.data || (!dish && page.isFetching)) {
    return <VenueAbsent query={page} skeleton={<Skeleton height={240} count={2} />} />;
  }
  if (!dish) return <DishAbsent venueId={id} />;
  return (
    <DishScreen key={dishId} venue={page.data} dish={dish} startForPoints={pay === 'points'} />
  );
}
