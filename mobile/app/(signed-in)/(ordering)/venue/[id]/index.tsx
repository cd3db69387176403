import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { VenueAbsent } from '@/presentation/venue/components/venue-absent';
import { VenueScreen } from '@/presentation/venue/components/venue-screen';

export default function VenueRoute(): ReactElement {
  const { id, promotion, tab } = useLocalSearchParams<{
    id: string;
    promotion?: string;
    tab?: string;
  }>();
  const page = useVenuePage(id);
  if (!page.data) return <VenueAbsent id={id} query={page} />;
  return (
    <VenueScreen
      key={id}
      venue={page.data}
      chosenPromotionId={promotion}
      opensOnReviews={tab === 'reviews'}
      onRefresh={page.refetch}
    />
  );
}
