import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { CartPill } from '@/presentation/cart/components/cart-pill';
import { CatalogueHeader } from '@/presentation/catalogue/components/catalogue-header';
import { SearchResults } from '@/presentation/catalogue/components/search-results';
import { VenueList } from '@/presentation/catalogue/components/venue-list';
import { CompareTray } from '@/presentation/compare/components/compare-tray';
import { CitySearchField } from '@/presentation/dish-search/components/city-search-field';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useTrailing } from '@/presentation/theme/hooks/useTrailing';
import { Screen } from '@/presentation/theme/layout/screen';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCatalogue } from '@/presentation/venue-facts/hooks/useCatalogue';

export default function CatalogueRoute(): ReactElement {
  const cityId = useCityId();
  const catalogue = useCatalogue();
  const [typed, setTyped] = useState('');
  // The letters show at once, and the results follow.
  const search = useTrailing(typed.trim());
  return (
    <Screen
      scroll={false}
      toolbar={
        <>
          {search ? <View style={tw`h-1`} /> : <CatalogueHeader />}
          <CitySearchField value={typed} onChange={setTyped} />
        </>
      }
      floating={
        <>
          <CompareTray />
          <CartPill />
        </>
      }
    >
      <QueryState query={catalogue} padded skeleton={<Skeleton height={200} count={4} />}>
        {(venues) =>
          search ? (
            <SearchResults text={search} venues={venues} onClear={() => setTyped('')} />
          ) : (
            <VenueList key={cityId} venues={venues} onRefresh={catalogue.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}
