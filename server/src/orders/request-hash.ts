import { addressSchema, optionSet, type Address, type OrderRequest } from '@yuzhny-stol/contract';
import { digest } from '../platform/digest';

/** A field that is absent, and one that is null, false or empty, ask for the same order. */
export function hashRequest(request: OrderRequest): string {
  const lines = request.lines.map(({ dishId, qty, paidWithPoints, optionIds }) => ({
    dishId,
    qty,
    paidWithPoints,
    optionIds: optionSet(optionIds).join(),
  }));
  return digest(
    JSON.stringify({ ...request, lines }, (_key, value: unknown) => value || undefined),
  );
}

/**
 * Whether this is the request that made the order. Its address may have been stored, and hashed,
 * by a release that tidied text less than this one does.
 */
export function madeOrder(
  request: OrderRequest,
  order: { requestHash: string | null; address: Address | null },
): boolean {
  if (!order.address) return false;
  const { street, house, flat, comment } = order.address;
  const stored = { street, house, flat, comment };
  const tidied = addressSchema.safeParse(stored).data ?? stored;
  return (
    hashRequest({ ...request, address: stored }) === order.requestHash &&
    hashRequest({ ...request, address: tidied }) === hashRequest(request)
  );
}
