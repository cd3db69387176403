import type { Quote } from '@yuzhny-stol/contract';
import { useState } from 'react';

/** The title of an offer that ended while it was applied on this screen. */
export function useEndedOffer({ promotionId, promotion, offers }: Quote): string | undefined {
  const [last, setLast] = useState({ promotionId, title: promotion?.title });
  const [endedTitle, setEndedTitle] = useState<string>();

  if (last.promotionId !== promotionId) {
    const stillRuns = offers.some((offer) => offer.promotionId === last.promotionId);
    setEndedTitle(stillRuns ? undefined : last.title);
    setLast({ promotionId, title: promotion?.title });
  }
  return endedTitle;
}
