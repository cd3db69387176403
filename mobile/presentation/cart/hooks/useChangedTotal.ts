import type { Quote } from '@yuzhny-stol/contract';
import { linesSignature, type CartItem } from '@/core/cart/cart-items';
import { stillOnMenu } from '@/core/cart/mend-items';
import { useCart } from '../store/useCart';
import { toCart, useQuote } from './useQuote';

export interface ChangedTotal {
  /** The quote of what can be ordered. Undefined while it is asked for, or if that is nothing. */
  orderable: Quote | undefined;
  /** The cart without what is sold out or gone, where it has such and something is left. */
  rest: CartItem[] | undefined;
}

/** A sold-out dish is still on its quote, whose total nobody could then be asked to pay. */
export function useChangedTotal(quote: Quote | undefined): ChangedTotal {
  const cart = useCart();
  const items = stillOnMenu(cart.items, quote?.blockers ?? []);
  const isWhole = linesSignature(items) === linesSignature(cart.items);
  const rest = isWhole || items.length === 0 ? undefined : items;
  const { data, isPlaceholderData } = useQuote(rest ? toCart({ ...cart, items: rest }) : null);
  return { rest, orderable: isWhole ? quote : isPlaceholderData ? undefined : data };
}
