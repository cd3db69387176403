import { lineKey, type Dish } from '@yuzhny-stol/contract';
import { createContext, use, type ReactElement } from 'react';
import type { CartItem } from '@/core/cart/cart-items';
import { findReceiptLine } from '@/core/receipt/changes';
import { blockersOfLine } from '@/core/receipt/line-blockers';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { SwipeToRemove } from '@/presentation/theme/components/swipe-to-remove';
import type { CartEditors } from '../hooks/useCartSheets';
import type { PricedCart } from '../hooks/usePricedCart';
import { removeFromCart } from '../lib/cart-actions';
import { BlockerNotice } from './blocker-notice';
import { CartLineCard } from './cart-line-card';

interface CartFacts extends Pick<PricedCart, 'shown' | 'current'> {
  dishes: ReadonlyMap<string, Dish>;
  editors: CartEditors;
}

/** Not props: each quote would then redraw every row's gestures, which cost more than its card. */
export const CartFactsContext = createContext<CartFacts | null>(null);

function PricedLine({ item }: { item: CartItem }): ReactElement | null {
  const facts = use(CartFactsContext);
  if (!facts) return null;
  const { shown, current, dishes, editors } = facts;
  const blockers = blockersOfLine(shown?.blockers, item);
  return (
    <CartLineCard
      item={item}
      dish={dishes.get(item.dishId)}
      line={shown && findReceiptLine(shown, item)}
      updating={!current}
      notice={
        blockers[0] && <BlockerNotice blocker={blockers[0]} among={blockers} editors={editors} />
      }
      onEdit={() => editors.editLine(item)}
    />
  );
}

export function CartRow({ item }: { item: CartItem }): ReactElement {
  const online = useOnline();
  return (
    // The key stops a list from reusing a swiped row for the next line.
    <SwipeToRemove key={lineKey(item)} enabled={online} onRemove={() => removeFromCart(item)}>
      <PricedLine item={item} />
    </SwipeToRemove>
  );
}
