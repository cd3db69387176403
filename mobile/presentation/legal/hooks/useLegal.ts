import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LegalPage, LegalSummary } from '@yuzhny-stol/contract';
import { fetchLegalPage, fetchLegalSummary } from '@/core/legal/services/legal.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';

/** Saved on the device, since the support contact is wanted most when the service is away. */
export function useLegalSummary(): LegalSummary | undefined {
  return useQuery({
    ...persisted,
    queryKey: queryKeys.legal,
    queryFn: ({ signal }) => fetchLegalSummary(signal),
    staleTime: 0,
  }).data;
}

export function useLegalPage(page: LegalPage): UseQueryResult<string> {
  return useQuery({
    queryKey: [...queryKeys.legal, page],
    queryFn: ({ signal }) => fetchLegalPage(page, signal),
  });
}
