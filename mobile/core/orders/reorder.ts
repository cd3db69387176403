import type { Order, Quote, VenuePage } from '@yuzhny-stol/contract';
import { ApiError } from '@/core/api/api-error';
import { itemsOfReceipt, toCartLine, type CartItem } from '@/core/cart/cart-items';
import { stillOnMenu } from '@/core/cart/mend-items';
import { fetchQuote } from '@/core/cart/services/quote.service';
import { fetchVenuePage } from '@/core/catalogue/services/catalogue.service';
import { feeChanges, giftOf, promotionChanges, type Change } from '@/core/receipt/changes';
import { dishChanges } from '@/core/receipt/dish-changes';
import { isLineBlocker } from '@/core/receipt/line-blockers';

export interface Reorder {
  /** What can still be had, at today's prices. Null when that is nothing. */
  cart: { quote: Quote; declineGift: boolean } | null;
  changes: Change[];
}

/**
 * An order does not record that its gift was declined. One without a gift is repeated without,
 * where today's was on offer then too, or would raise the total.
 */
function forgoesGift(order: Order, today: Quote, { promotions }: VenuePage): boolean {
  if (giftOf(order) || !giftOf(today)) return false;
  const wasOnOffer = promotions.some(
    ({ id, startsAt }) => id === today.promotionId && startsAt <= order.createdAt,
  );
  return wasOnOffer || today.totalWithoutGift < today.total;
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
  const { venueId } = order;
  const quoteFor = (items: CartItem[], declineGift = false): Promise<Quote> =>
    fetchQuote({ venueId, lines: items.map(toCartLine), declineGift });
  const ordered = itemsOfReceipt(order);
  const [asOrdered, venue] = await Promise.all([quoteFor(ordered), fetchVenuePage(venueId)]);
  if (!venue.takesOrders) throw new ApiError('venue_unavailable');

  const items = stillOnMenu(ordered, asOrdered.blockers);
  if (items.length === 0) return { cart: null, changes: dishChanges(ordered, [], asOrdered) };

  // A sold-out dish is still priced, and would count toward a promotion that the cart then misses.
  const withGift = asOrdered.blockers.some(isLineBlocker) ? await quoteFor(items) : asOrdered;
  const declineGift = forgoesGift(order, withGift, venue);
  const quote = declineGift ? await quoteFor(items, true) : withGift;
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
