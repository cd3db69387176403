import { endpoints, type Page, type PointsEntry, type ShelfDish } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchLedger(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<PointsEntry>> {
  return send(endpoints.ledger, { query: { cursor }, signal });
}

export function fetchPointsShelf(
  cityId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<ShelfDish>> {
  return send(endpoints.pointsShelf, { query: { cityId, cursor }, signal });
}
