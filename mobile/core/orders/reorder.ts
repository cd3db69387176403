import type { CartLine, Dish, Order } from '@yuzhny-stol/contract';
import { ApiError } from '@/core/api/api-error';
import { toCartItem, toCartLine, withItem, type CartItem } from '@/core/cart/cart-items';
import { fetchQuote } from '@/core/cart/services/quote.service';
import { fetchVenuePage } from '@/core/catalogue/services/catalogue.service';
import { receiptChanges, type Change } from '@/core/receipt/changes';

export interface Reorder {
  /** What can still be had, at today's prices. */
  items: CartItem[];
  changes: Change[];
}

/** Leaves out what is gone. A dish that points no longer buy is paid for with money. */
export function itemsOnMenu(lines: readonly CartLine[], menu: readonly Dish[]): CartItem[] {
  return lines.reduce<CartItem[]>((items, line) => {
    const dish = menu.find(({ id, available }) => id === line.dishId && available);
    if (!dish) return items;
    const forPoints = line.paidWithPoints && dish.pointsPrice !== null;
    const grown = withItem(items, toCartItem(dish, line.qty, forPoints));
    return typeof grown === 'string' ? items : grown;
  }, []);
}

/** The gift is not carried over: today's promotions decide that again. */
export async function planReorder(order: Order): Promise<Reorder> {
  const lines = order.lines.filter(({ isGift }) => !isGift).map(toCartLine);
  const [quote, venue] = await Promise.all([
    fetchQuote({ venueId: order.venueId, lines }),
    fetchVenuePage(order.venueId),
  ]);
  if (!venue.takesOrders) throw new ApiError('venue_unavailable');
  const menu = venue.categories.flatMap(({ dishes }) => dishes);
  return { items: itemsOnMenu(lines, menu), changes: receiptChanges(order, quote) };
}
