import type { PromotionDraft, PromotionListing, VenuePage } from '@yuzhny-stol/contract';
import type { Control } from 'react-hook-form';
import type { TypedPromotion } from '@/core/promotion-editor/promotion-form';

/** What every part of the promotion's form is given. */
export interface FormPartProps {
  control: Control<TypedPromotion, unknown, PromotionDraft>;
  venue: VenuePage;
  stored?: PromotionListing;
}
