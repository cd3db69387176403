import type { Receipt, ReceiptLine } from '@yuzhny-stol/contract';
import { digest } from '../platform/digest';

// A hash outlives an upgrade, so these lists only ever grow at the end, by values that can be absent.

function moneyOf(receipt: Receipt): string {
  const { promotion } = receipt;
  return JSON.stringify([
    receipt.subtotal,
    receipt.discount,
    receipt.deliveryFee,
    receipt.total,
    receipt.pointsSpent,
    receipt.pointsEarned,
    receipt.promotionId,
    promotion && {
      title: promotion.title,
      type: promotion.type,
      value: promotion.value,
      minOrder: promotion.minOrder,
    },
    receipt.venueDeliveryFee,
    receipt.saving,
  ]);
}

function termsOf(line: ReceiptLine): string {
  const values = [
    line.dishId,
    line.nameSnapshot,
    line.priceSnapshot,
    line.pointsPriceSnapshot,
    line.qty,
    line.paidWithPoints,
    line.isGift,
    line.amount,
    line.points,
  ];
  if (line.portion !== null || line.options.length > 0) {
    values.push(line.portion, ...line.options.map(({ name, price }) => `${price} ${name}`).sort());
  }
  return JSON.stringify(values);
}

/** Covers all that the customer saw and nothing else: no time, no secret, no order of lines. */
export function hashReceipt(receipt: Receipt): string {
  return digest(moneyOf(receipt) + receipt.lines.map(termsOf).sort().join());
}
