import {
  endpoints,
  type PromotionDraft,
  type PromotionListing,
  type PromotionPreview,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export interface PreviewRequest {
  venueId: string;
  draft: PromotionDraft;
  /** The stored promotion that the draft changes, which is then no rival to it. */
  replaces?: string;
}

export async function fetchEditedPromotions(
  venueId: string,
  signal: AbortSignal,
): Promise<PromotionListing[]> {
  return (await send(endpoints.venuePromotions, { params: { id: venueId }, signal })).items;
}

export function fetchPromotionPreview(
  { venueId, draft, replaces }: PreviewRequest,
  signal?: AbortSignal,
): Promise<PromotionPreview> {
  const input = { params: { id: venueId }, query: { replaces }, body: draft, signal };
  return send(endpoints.previewPromotion, input);
}

export function addPromotion(venueId: string, body: PromotionDraft): Promise<PromotionListing> {
  return send(endpoints.addPromotion, { params: { id: venueId }, body });
}

export function editPromotion(
  id: string,
  body: Partial<PromotionDraft>,
): Promise<PromotionListing> {
  return send(endpoints.editPromotion, { params: { id }, body });
}
