import type { Quote } from '@yuzhny-stol/contract';
import { plainLine, upgradeReceipt } from '@/core/query/first-release-answers';
import type { RememberedCart, SeenQuote } from './cart-changes';
import type { CartItem } from './cart-items';

/** Its lines had no size and no options. */
export interface FirstReleaseCart {
  items: Omit<CartItem, keyof typeof plainLine>[];
  seen?: { choices: string; quote: unknown } | null;
}

function upgradeSeen({ choices, quote }: NonNullable<FirstReleaseCart['seen']>): SeenQuote {
  // A line was `<dish>/money` or `<dish>/points`.
  const [lines = '', declineGift] = choices.split(' ');
  const keyed = lines.replaceAll('/money', '').replaceAll('/points', ':points');
  return {
    choices: `${keyed.split(',').sort().join()} ${declineGift}`,
    // What it said of other offers comes again with the next quote.
    quote: { ...(upgradeReceipt(quote) as Quote), offers: [], hint: null },
  };
}

export function upgradeCart(saved: FirstReleaseCart): Partial<RememberedCart> {
  return {
    ...saved,
    items: saved.items.map((item) => ({ ...item, ...plainLine })),
    seen: saved.seen ? upgradeSeen(saved.seen) : null,
  };
}
