import type { Quote, ReceiptLine } from '@yuzhny-stol/contract';

export function receiptLine(line: Partial<ReceiptLine> = {}): ReceiptLine {
  return {
    dishId: 'borscht',
    nameSnapshot: 'Борщ',
    portion: null,
    priceSnapshot: 450,
    options: [],
    optionIds: [],
    pointsPriceSnapshot: null,
    qty: 1,
    paidWithPoints: false,
    isGift: false,
    amount: 450,
    points: 0,
    ...line,
  };
}

/** One borscht and no promotion. Nothing is recomputed from what is overridden. */
export function quoteWith(quote: Partial<Quote> = {}): Quote {
  return {
    lines: [receiptLine()],
    subtotal: 450,
    discount: 0,
    deliveryFee: 150,
    venueDeliveryFee: 150,
    total: 600,
    totalWithoutGift: 600,
    saving: 0,
    pointsSpent: 0,
    pointsEarned: 30,
    promotionId: null,
    promotion: null,
    minOrder: 0,
    offers: [],
    hint: null,
    blockers: [],
    quoteHash: 'hash',
    refreshAt: null,
    ...quote,
  };
}
