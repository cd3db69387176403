import type { UseQueryResult } from '@tanstack/react-query';
import type { VenueListing, VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/core/api/api-error';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { useCallVenue } from '@/presentation/orders/hooks/useCallVenue';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';
import { useCatalogue } from '@/presentation/venue-facts/hooks/useCatalogue';
import { VenueHead } from './venue-head';

function CallButton({ venue }: { venue: VenueListing }): ReactElement {
  const { t } = useTranslation('venue');
  const call = useCallVenue();
  return <Button label={t('call')} icon="call-outline" size="large" onPress={() => call(venue)} />;
}

interface VenueAbsentProps {
  id: string;
  query: UseQueryResult<VenuePage>;
}

/** While a venue is loading, cannot be loaded, or does not exist. The catalogue may still know it. */
export function VenueAbsent({ id, query }: VenueAbsentProps): ReactElement {
  const { t } = useTranslation(['venue', 'common']);
  const toCatalogue = useWayToCatalogue();
  const outOfReach = !useOnline() || query.isError;
  const catalogue = useCatalogue().data;
  const listed = outOfReach ? catalogue?.find((venue) => venue.id === id) : undefined;

  if (hasErrorCode(query.error, 'not_found', 'invalid_input')) {
    return (
      <Screen back>
        <EmptyState
          icon="storefront-outline"
          title={t('missing')}
          message={t('common:notFoundHint')}
          action={toCatalogue}
        />
      </Screen>
    );
  }
  return (
    <Screen back footer={listed && <CallButton venue={listed} />}>
      {listed && <VenueHead venue={listed} />}
      <QueryState query={query} skeleton={<Skeleton height={120} count={5} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
