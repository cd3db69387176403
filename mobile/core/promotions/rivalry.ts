import type { Offer } from '@yuzhny-stol/contract';

/** A `gift` is worth more but leaves more to pay, and may be declined. An `equal` won a tie. */
export function whyOutranked({
  rival,
  savingWhenReached,
  totalWhenReached,
}: Offer): 'better' | 'gift' | 'equal' | null {
  if (!rival) return null;
  if (rival.saving === savingWhenReached) return 'equal';
  return rival.total > totalWhenReached ? 'gift' : 'better';
}
