import type { LineOption, Receipt, ReceiptLine } from '@yuzhny-stol/contract';
import { digest } from '../platform/digest';
import { oncePer } from '../platform/once-per';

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

/** Five bytes, so that the sum over the most options that a line can have is still exact. */
const fingerprintOf = oncePer(({ name, price }: LineOption): number =>
  Buffer.from(digest(`${price} ${name}`), 'base64url').readUIntBE(0, 5),
);

/** A sum is the same in any order, and costs far less than sorting and quoting the names. */
const sumOfFingerprints = (options: readonly LineOption[]): number =>
  options.reduce((sum, option) => sum + fingerprintOf(option), 0);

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
  if (line.portion !== null) values.push(line.portion);
  if (line.options.length > 0) values.push(sumOfFingerprints(line.options));
  return JSON.stringify(values);
}

/** Covers all that the customer saw and nothing else: no time, no secret, no order of lines. */
export function hashReceipt(receipt: Receipt): string {
  return digest(moneyOf(receipt) + receipt.lines.map(termsOf).sort().join());
}
