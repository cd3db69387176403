import type { CartLine, Dish, Order, Quote } from '@yuzhny-stol/contract';
import { ApiError } from '@/core/api/api-error';
import { toCartItem, toCartLine, withItem, type CartItem } from '@/core/cart/cart-items';
import { fetchQuote } from '@/core/cart/services/quote.service';
import { fetchVenuePage } from '@/core/catalogue/services/catalogue.service';
import { dishChanges, feeChanges, promotionChanges, type Change } from '@/core/receipt/changes';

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
  const { venueId } = order;
  const quoteFor = (lines: CartLine[]): Promise<Quote> =>
    fetchQuote({ venueId, lines: lines.map(toCartLine) });
  const ordered = order.lines.filter(({ isGift }) => !isGift);
  const [asOrdered, venue] = await Promise.all([quoteFor(ordered), fetchVenuePage(venueId)]);
  if (!venue.takesOrders) throw new ApiError('venue_unavailable');

  const menu = venue.categories.flatMap(({ dishes }) => dishes);
  const items = itemsOnMenu(ordered, menu);
  const changes: Change[] = dishChanges(ordered, undefined, asOrdered);
  if (items.length === 0) return { items, changes };

  // A sold-out dish is still priced, and would count toward a promotion that the cart then misses.
  const today = changes.length > 0 ? await quoteFor(items) : asOrdered;
  return {
    items,
    changes: [...changes, ...feeChanges(order, today), ...promotionChanges(order, today)],
  };
}
