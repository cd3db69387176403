import type { PromotionPhase } from '@yuzhny-stol/contract';
import { createSessionStore } from '@/presentation/shared/store/create-session-store';

/** The list's tab. The form turns it to wherever the promotion that it saved belongs. */
export const useShownPhase = createSessionStore<{ phase: PromotionPhase }>({ phase: 'live' });
