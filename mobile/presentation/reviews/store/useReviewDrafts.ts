import type { ReviewDraft } from '@yuzhny-stol/contract';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

/** `stars` is 0 until one is chosen. */
export type TypedReview = Omit<ReviewDraft, 'orderId'>;

/** What was typed and not yet published, by order. It outlives the editor, and a restart. */
export const useReviewDrafts = createDeviceStore<Partial<Record<string, TypedReview>>>(
  { name: 'review-drafts', version: 1 },
  () => ({}),
);
