import type { OrderRequest } from '@yuzhny-stol/contract';
import { ApiError } from '@/core/api/api-error';
import { placeOrder } from '@/core/checkout/services/checkout.service';
import { deviceMemory } from '@/core/device/device-memory';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { randomId } from '@/helpers/random-id';
import { useSubmission } from '@/presentation/cart/store/useSubmission';

export const submitting = { mutationKey: ['submit-order'] } as const;

/** No reply, a failure on the way back, or an earlier request that got there first. */
export function mayHavePlacedOrder(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status >= 500 || error.code === 'idempotency_conflict')
  );
}

/** The order is handed to `useOrderArrival`, which treats a reply and a later find alike. */
export async function submitOrder(request: OrderRequest): Promise<void> {
  const before = useSubmission.getState();
  const key = before.key ?? randomId();
  useSubmission.setState({ key, unanswered: { request, sentAt: Date.now() }, neverArrived: false });
  try {
    await deviceMemory.saved();
    queryClient.setQueryData(queryKeys.orders.byKey(key), await placeOrder(key, request));
  } catch (error) {
    // A refusal settles this request only: an earlier one may still be on its way.
    if (!mayHavePlacedOrder(error) && useSubmission.getState().key === key) {
      useSubmission.setState({ unanswered: before.unanswered });
    }
    throw error;
  }
}
