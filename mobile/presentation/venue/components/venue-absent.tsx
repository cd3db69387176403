import type { UseQueryResult } from '@tanstack/react-query';
import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/core/api/api-error';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { QueryState } from '@/presentation/shared/components/query-state';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

interface VenueAbsentProps {
  query: UseQueryResult<VenuePage>;
  skeleton: ReactNode;
}

/** The screen while a venue is loading, cannot be loaded, or does not exist. */
export function VenueAbsent({ query, skeleton }: VenueAbsentProps): ReactElement {
  const { t } = useTranslation(['venue', 'common']);
  const toCatalogue = useWayToCatalogue();
  return (
    <Screen back>
      {hasErrorCode(query.error, 'not_found', 'invalid_input') ? (
        <EmptyState
          icon="storefront-outline"
          title={t('missing')}
          message={t('common:notFoundHint')}
          action={toCatalogue}
        />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
