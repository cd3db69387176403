import type { OrderRequest } from '@yuzhny-stol/contract';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

interface Submission {
  /**
   * The idempotency key. It is kept, whatever is edited, until an order is known to hold it.
   * So of all the requests that may be in flight, the server lets at most one become an order.
   */
  key: string | null;
  /** The last request that may have made an order. It is looked for, and never sent again. */
  unanswered: { request: OrderRequest; sentAt: number } | null;
  /** The search for it has ended with no order, and the customer has yet to take that in. */
  neverArrived: boolean;
}

export const noSubmission: Submission = { key: null, unanswered: null, neverArrived: false };

export const useSubmission = createDeviceStore<Submission>(
  { name: 'submission', version: 1 },
  () => noSubmission,
);
