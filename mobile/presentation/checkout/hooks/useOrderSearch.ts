import { skipToken, useIsMutating, useQuery } from '@tanstack/react-query';
import { MINUTE, SECOND, type Order, type OrderRequest } from '@yuzhny-stol/contract';
import { findOrderByKey } from '@/core/checkout/services/checkout.service';
import { queryKeys } from '@/core/query/query-keys';
import { submitting } from '../lib/submit-order';
import { useSubmission } from '@/presentation/cart/store/useSubmission';

const ASK_EVERY = 3 * SECOND;
/** Longer than any request stays in flight. One that comes later still cannot make a second order. */
const SEARCH_FOR = 2 * MINUTE;

interface OrderSearch {
  order: Order | null;
  /** The request that got no reply. Undefined while another is being sent. */
  request: OrderRequest | undefined;
  /** `not_yet`: the server had no such order when last asked, but it may still arrive. */
  finding: 'unknown' | 'not_yet' | 'never_arrived';
}

/** Asks whether a request without a reply made an order. It only reads. */
export function useOrderSearch(): OrderSearch {
  const { key, unanswered } = useSubmission();
  const sending = useIsMutating(submitting) > 0;
  const awaited = sending ? null : unanswered;
  const { data, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.orders.byKey(key ?? ''),
    queryFn: key && awaited ? ({ signal }) => findOrderByKey(key, signal) : skipToken,
    staleTime: 0,
    refetchInterval: ASK_EVERY,
  });

  const searchedFor = awaited && data === null ? dataUpdatedAt - awaited.sentAt : -1;
  return {
    order: data ?? null,
    request: awaited?.request,
    finding: searchedFor < 0 ? 'unknown' : searchedFor < SEARCH_FOR ? 'not_yet' : 'never_arrived',
  };
}
