import {
  endpoints,
  type EditedPromotion,
  type Page,
  type PromotionDraft,
  type PromotionPreview,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export interface PreviewRequest {
  venueId: string;
  draft: PromotionDraft;
  /** The stored promotion that the draft changes, which is then no rival to it. */
  replaces?: string;
}

export function fetchEditedPromotions(
  venueId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<EditedPromotion>> {
  return send(endpoints.venuePromotions, { params: { id: venueId }, query: { cursor }, signal });
}

export function fetchEditedPromotion(id: string, signal: AbortSignal): Promise<EditedPromotion> {
  return send(endpoints.promotion, { params: { id }, signal });
}

export function fetchPromotionPreview(
  { venueId, draft, replaces }: PreviewRequest,
  signal?: AbortSignal,
): Promise<PromotionPreview> {
  const input = { params: { id: venueId }, query: { replaces }, body: draft, signal };
  return send(endpoints.previewPromotion, input);
}

export function addPromotion(
  venueId: string,
  body: PromotionDraft,
  headers: { 'idempotency-key': string },
): Promise<EditedPromotion> {
  return send(endpoints.addPromotion, { params: { id: venueId }, body, headers });
}

export function editPromotion(id: string, body: Partial<PromotionDraft>): Promise<EditedPromotion> {
  return send(endpoints.editPromotion, { params: { id }, body });
}
