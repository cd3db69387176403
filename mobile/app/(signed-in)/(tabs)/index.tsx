import type { ReactElement } from 'react';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { CatalogueHeader } from '@/presentation/catalogue/components/catalogue-header';
import { VenueList } from '@/presentation/catalogue/components/venue-list';
import { useCatalogue } from '@/presentation/venue-facts/hooks/useCatalogue';
import { CompareTray } from '@/presentation/compare/components/compare-tray';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CatalogueRoute(): ReactElement {
  const cityId = useCityId();
  const catalogue = useCatalogue();
  return (
    <Screen
      scroll={false}
      toolbar={<CatalogueHeader />}
      floating={
        <>
          <CompareTray />
          <CartPill />
        </>
      }
    >
      <QueryState query={catalogue} padded skeleton={<Skeleton height={200} count={4} />}>
        {(venues) => <VenueList key={cityId} venues={venues} onRefresh={catalogue.refetch} />}
      </QueryState>
    </Screen>
  );
}
