import type { Quote, QuotedOffer } from '@yuzhny-stol/contract';

export function quotedOffer(
  { offers }: Pick<Quote, 'offers'>,
  promotionId: string | null,
): QuotedOffer | undefined {
  return offers.find((offer) => offer.promotionId === promotionId);
}
