import {
  isSameLine,
  limits,
  mergeLines,
  type Blocker,
  type CartLine,
  type Gift,
  type Receipt,
  type ReceiptLine,
} from '@yuzhny-stol/contract';
import { invalidInput } from '../platform/refusal';
import { bestDeal, totalsOf, type Terms } from './best-deal';
import { priceLine } from './price-line';
import type { PricedMenu } from './priced-menu';

export interface PricedCart {
  receipt: Receipt;
  /** What is wrong with the cart's dishes and options. */
  lineBlockers: Blocker[];
}

/** Merged, so that splitting a line changes nothing, not even the limit of its quantity. */
function distinctLines(asked: readonly CartLine[]): CartLine[] {
  const lines = mergeLines(asked);
  const tooMany = lines.find(({ qty }) => qty > limits.quantity);
  if (!tooMany) return lines;
  const index = asked.findLastIndex((line) => isSameLine(line, tooMany));
  throw invalidInput({ field: `lines.${index}.qty`, rule: 'too_big', limit: limits.quantity });
}

function giftLine({ id, name, portion, price }: Gift): ReceiptLine {
  return {
    dishId: id,
    nameSnapshot: name,
    portion,
    priceSnapshot: price,
    options: [],
    optionIds: [],
    pointsPriceSnapshot: null,
    qty: 1,
    paidWithPoints: false,
    isGift: true,
    amount: 0,
    points: 0,
  };
}

export function priceCart(
  terms: Terms,
  menu: PricedMenu,
  cartLines: readonly CartLine[],
  declineGift = false,
): PricedCart {
  const lines: ReceiptLine[] = [];
  const lineBlockers: Blocker[] = [];
  for (const asked of distinctLines(cartLines)) {
    const { line, blockers } = priceLine(menu, asked);
    if (line) lines.push(line);
    lineBlockers.push(...blockers);
  }

  const subtotal = lines.reduce((sum, line) => sum + line.amount, 0);
  if (subtotal > limits.amount) {
    throw invalidInput({ field: 'subtotal', rule: 'too_big', limit: limits.amount });
  }
  const pointsSpent = lines.reduce((sum, line) => sum + line.points, 0);
  const deal = bestDeal(terms, subtotal, declineGift);
  if (deal.gift) lines.push(giftLine(deal.gift));
  return { receipt: { lines, ...totalsOf(terms, deal, pointsSpent) }, lineBlockers };
}
