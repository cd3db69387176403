import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LegalTexts } from '@yuzhny-stol/contract';
import { fetchLegalTexts } from '@/core/legal/services/legal.service';
import { queryKeys } from '@/core/query/query-keys';

/** Never kept, so that the form starts from what is stored now. */
export function useLegalTexts(): UseQueryResult<LegalTexts> {
  return useQuery({
    queryKey: [...queryKeys.legal, 'edited'],
    queryFn: ({ signal }) => fetchLegalTexts(signal),
    gcTime: 0,
  });
}
