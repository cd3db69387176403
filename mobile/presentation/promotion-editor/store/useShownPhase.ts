import type { PromotionPhase } from '@yuzhny-stol/contract';
import { create } from 'zustand';

/** The list's tab. The form turns it to wherever the promotion that it saved belongs. */
export const useShownPhase = create<{ phase: PromotionPhase }>(() => ({ phase: 'live' }));
