import { replaceEqualDeep } from '@tanstack/react-query';
import type { Quote, Receipt } from '@yuzhny-stol/contract';
import { feeChanges, findReceiptLine, promotionChanges, type Change } from '@/core/receipt/changes';
import { dishChanges } from '@/core/receipt/dish-changes';
import { itemOfLine, linesSignature, type CartItem } from './cart-items';

/** The quote that the customer last took in, and the choices that it priced. */
export interface SeenQuote {
  choices: string;
  quote: Quote;
}

export interface RememberedCart {
  items: CartItem[];
  declineGift: boolean;
  seen: SeenQuote | null;
}

/** All of the customer's own doing that can move a figure. */
function choicesOf({ items, declineGift }: RememberedCart): string {
  return `${linesSignature(items)} ${declineGift}`;
}

/** Undefined once the customer has edited the cart, as that quote then priced another one. */
export function lastSeenQuote(cart: RememberedCart): Quote | undefined {
  return cart.seen?.choices === choicesOf(cart) ? cart.seen.quote : undefined;
}

/** An edit can win or lose a promotion, but cannot end one, sell out its gift or alter its terms. */
function venueAlteredPromotion({ promotionId }: Receipt, quote: Quote): boolean {
  if (!promotionId) return false;
  const offer = quote.offers.find((other) => other.promotionId === promotionId);
  return !offer || offer.standing === 'gift_sold_out' || offer.standing === 'applied';
}

/** What the venue has changed since the customer last looked. Their own edits never appear. */
export function cartChanges(cart: RememberedCart, quote: Quote): Change[] {
  const was = cart.seen?.quote;
  const dishes = dishChanges(cart.items, was?.blockers ?? [], quote);
  if (!was) return dishes;
  const venuesDoing = lastSeenQuote(cart) !== undefined || venueAlteredPromotion(was, quote);
  return [
    ...dishes,
    ...feeChanges(was, quote),
    ...(venuesDoing ? promotionChanges(was, quote) : []),
  ];
}

/** The cart once the customer has taken in this quote of it. */
export function afterSeeing(cart: RememberedCart, quote: Quote): RememberedCart {
  const items = cart.items.map((item) => {
    const line = findReceiptLine(quote, item);
    if (!line) return item;
    const pointsPrice = line.pointsPriceSnapshot ?? item.pointsPrice;
    return { ...itemOfLine(line), pointsPrice };
  });
  return {
    // Lines that the quote leaves as they were are not drawn again.
    items: replaceEqualDeep(cart.items, items),
    declineGift: cart.declineGift,
    seen: { choices: choicesOf(cart), quote },
  };
}
