import { limits, mergeLines, unitPrice, basePrice, type Blocker } from '@yuzhny-stol/contract';
import { blockersOfLine } from '@/core/receipt/line-blockers';
import type { CartItem } from './cart-items';

/** The line without those of its options that are sold out or gone. */
export function withoutLostOptions(item: CartItem, blockers: readonly Blocker[]): CartItem {
  const lost = blockersOfLine(blockers, item).flatMap((blocker) =>
    blocker.code === 'option_unavailable' ? blocker.optionId : [],
  );
  const isKept = (_: unknown, index: number): boolean =>
    !lost.includes(item.optionIds[index] ?? '');
  const options = item.options.filter(isKept);
  const dish = { price: basePrice({ priceSnapshot: item.price, options: item.options }) };
  return {
    ...item,
    options,
    optionIds: item.optionIds.filter(isKept),
    price: unitPrice(dish, options),
  };
}

function mended(item: CartItem, blockers: readonly Blocker[]): CartItem[] {
  let { paidWithPoints } = item;
  for (const blocker of blockersOfLine(blockers, item)) {
    if (blocker.code === 'dish_unavailable' && blocker.reason !== 'not_for_points') return [];
    if (blocker.code === 'dish_unavailable' || blocker.code === 'paid_option_with_points') {
      paidWithPoints = false;
    }
  }
  return [{ ...withoutLostOptions(item, blockers), paidWithPoints }];
}

/**
 * What can still be had of a cart: without the dishes and options that are gone, and with money
 * where points no longer pay. A choice that is missing stays the customer's to make.
 */
export function stillOnMenu(items: readonly CartItem[], blockers: readonly Blocker[]): CartItem[] {
  return mergeLines(items.flatMap((item) => mended(item, blockers))).map((item) => ({
    ...item,
    qty: Math.min(item.qty, limits.quantity),
  }));
}
