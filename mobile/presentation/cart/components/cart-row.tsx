import type { Blocker, Dish } from '@yuzhny-stol/contract';
import { createContext, use, type ReactElement } from 'react';
import { lineId, type CartItem } from '@/core/cart/cart-items';
import { findDishBlocker, findReceiptLine } from '@/core/receipt/changes';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import type { PricedCart } from '../hooks/usePricedCart';
import { removeFromCart } from '../lib/cart-actions';
import { CartLineCard } from './cart-line-card';
import { SwipeToRemove } from './swipe-to-remove';

interface CartFacts extends Partial<Pick<PricedCart, 'shown' | 'current'>> {
  dishes?: ReadonlyMap<string, Dish>;
  explain?: (blocker: Blocker) => ReactElement;
}

/** Not props: each quote would then redraw every row's gestures, which cost more than its card. */
export const CartFactsContext = createContext<CartFacts>({});

function PricedLine({ item }: { item: CartItem }): ReactElement {
  const { shown, current, dishes, explain } = use(CartFactsContext);
  const blocker = findDishBlocker(shown?.blockers, item);
  return (
    <CartLineCard
      item={item}
      dish={dishes?.get(item.dishId)}
      line={shown && findReceiptLine(shown, item)}
      updating={!current}
      notice={blocker && explain?.(blocker)}
    />
  );
}

export function CartRow({ item }: { item: CartItem }): ReactElement {
  const online = useOnline();
  return (
    // The key stops a list from reusing a swiped row for the next line.
    <SwipeToRemove key={lineId(item)} enabled={online} onRemove={() => removeFromCart(item)}>
      <PricedLine item={item} />
    </SwipeToRemove>
  );
}
