import type { Order, Quote } from '@yuzhny-stol/contract';
import { ApiError } from '@/core/api/api-error';
import { itemsOfReceipt, toCartLine, type CartItem } from '@/core/cart/cart-items';
import { stillOnMenu } from '@/core/cart/mend-items';
import { fetchQuote } from '@/core/cart/services/quote.service';
import { fetchVenuePage } from '@/core/catalogue/services/catalogue.service';
import { feeChanges, promotionChanges, type Change } from '@/core/receipt/changes';
import { dishChanges } from '@/core/receipt/dish-changes';
import { isLineBlocker } from '@/core/receipt/line-blockers';

export interface Reorder {
  /** What can still be had, at today's prices. Null when that is nothing. */
  cart: { quote: Quote; declineGift: boolean } | null;
  changes: Change[];
}

function choicesToMake({ blockers, lines }: Quote): Change[] {
  return blockers
    .filter((blocker) => blocker.code === 'choice_needed')
    .map(({ dishId, name: group }) => {
      const name = lines.find((line) => line.dishId === dishId)?.nameSnapshot ?? '';
      return { kind: 'choice', name, group };
    });
}

/** Says how today's menu differs from the order, and prices what is left of it. */
export async function planReorder(order: Order): Promise<Reorder> {
  const { venueId, declineGift } = order;
  const quoteFor = (items: CartItem[]): Promise<Quote> =>
    fetchQuote({ venueId, lines: items.map(toCartLine), declineGift });
  const ordered = itemsOfReceipt(order);
  const [asOrdered, venue] = await Promise.all([quoteFor(ordered), fetchVenuePage(venueId)]);
  if (!venue.takesOrders) throw new ApiError('venue_unavailable');

  const items = stillOnMenu(ordered, asOrdered.blockers);
  if (items.length === 0) return { cart: null, changes: dishChanges(ordered, [], asOrdered) };

  // A sold-out dish is still priced, and would count toward a promotion that the cart then misses.
  const quote = asOrdered.blockers.some(isLineBlocker) ? await quoteFor(items) : asOrdered;
  const lines = [...asOrdered.lines, ...quote.lines];
  return {
    cart: { quote, declineGift },
    changes: [
      ...dishChanges(ordered, [], { lines, blockers: asOrdered.blockers }),
      ...choicesToMake(quote),
      ...feeChanges(order, quote),
      ...promotionChanges(order, quote),
    ],
  };
}
