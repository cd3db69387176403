import {
  isSameLine,
  type LineIdentity,
  type PromotionTerms,
  type Quote,
  type Receipt,
  type ReceiptLine,
} from '@yuzhny-stol/contract';
import type { DishChange, WasNow } from './dish-changes';

export type Change =
  | DishChange
  /** The dish now asks for a choice in this group. */
  | { kind: 'choice'; name: string; group: string }
  | WasNow<'deliveryFee', number>
  | WasNow<'promotion', PromotionTerms | null>
  | { kind: 'promotionEnded'; terms: PromotionTerms }
  /** What applies in place of a promotion that has ended. */
  | { kind: 'promotionInstead'; terms: PromotionTerms }
  | WasNow<'gift', ReceiptLine | null>;

export function findReceiptLine({ lines }: Receipt, asked: LineIdentity): ReceiptLine | undefined {
  return lines.find((line) => !line.isGift && isSameLine(line, asked));
}

export function feeChanges(was: Receipt, now: Receipt): Change[] {
  return was.venueDeliveryFee === now.venueDeliveryFee
    ? []
    : [{ kind: 'deliveryFee', was: was.venueDeliveryFee, now: now.venueDeliveryFee }];
}

export function giftOf({ lines }: Receipt): ReceiptLine | null {
  return lines.find((line) => line.isGift) ?? null;
}

function differIn<Item>(a: Item | null, b: Item | null, fields: (keyof Item)[]): boolean {
  return fields.some((field) => a?.[field] !== b?.[field]);
}

export function promotionChanges(was: Receipt, now: Quote): Change[] {
  // No promotion starts below the venue's own minimum.
  const [before, after] = [was.promotion, now.promotion].map(
    (terms) => terms && { ...terms, minOrder: Math.max(terms.minOrder, now.minOrder) },
  );
  const changes: Change[] = [];
  if (before && !now.offers.some(({ promotionId }) => promotionId === was.promotionId)) {
    changes.push({ kind: 'promotionEnded', terms: before });
    if (after) changes.push({ kind: 'promotionInstead', terms: after });
  } else if (
    was.promotionId !== now.promotionId ||
    differIn(was.promotion, now.promotion, ['title', 'type', 'value', 'minOrder'])
  ) {
    changes.push({ kind: 'promotion', was: before ?? null, now: after ?? null });
  }
  if (differIn(giftOf(was), giftOf(now), ['dishId', 'nameSnapshot', 'priceSnapshot'])) {
    changes.push({ kind: 'gift', was: giftOf(was), now: giftOf(now) });
  }
  return changes;
}
