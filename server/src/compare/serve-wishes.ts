import { limits, lineKey, matchDish, type CartLine, type Likeness } from '@yuzhny-stol/contract';
import type { VenueMenu } from '../dish-search/venue-menu';
import { chooseOptions, type OptionChoice } from './choose-options';
import type { MenuDish, Wish } from './wishes';

/** What one venue would bring for one line of the dinner. */
export interface Serving {
  dish: MenuDish;
  qty: number;
  likeness: Likeness;
  confirmed: boolean;
  choice: OptionChoice;
}

function findDish(
  wish: Wish,
  menu: VenueMenu,
): Pick<Serving, 'dish' | 'qty' | 'likeness'> | undefined {
  const { dish, qty, picks } = wish;
  const venueId = menu.venue.row.id;
  const own = dish.venueId === venueId && dish.orderable ? dish : undefined;
  // A pick that sells out is not replaced unasked.
  const picked = picks.has(venueId) ? picks.get(venueId) : own;
  if (picked === undefined) return menu.bestMatch(dish, qty);
  if (picked === null) return undefined;
  if (picked === dish) return { dish, qty, likeness: 'same' };
  return { dish: picked, ...(matchDish(dish, picked, qty) ?? { qty, likeness: 'similar' }) };
}

function serveWish(wish: Wish, menu: VenueMenu): Serving | null {
  const match = findDish(wish, menu);
  if (!match) return null;
  const choice = chooseOptions(wish.options, match.dish.groups);
  return {
    dish: match.dish,
    qty: match.qty,
    likeness: choice.lacksExtra ? 'similar' : match.likeness,
    confirmed: wish.picks.has(menu.venue.row.id),
    choice,
  };
}

export function toCartLine({ dish, qty, choice }: Serving): CartLine {
  const optionIds = choice.options.map(({ id }) => id);
  return { dishId: dish.unpack().id, qty, paidWithPoints: false, optionIds };
}

/** Two lines may find one dish, and a cart merges them. What no longer fits in it is lacking. */
function withinCartLimit(servings: (Serving | null)[]): (Serving | null)[] {
  const total = servings.reduce((sum, serving) => sum + (serving?.qty ?? 0), 0);
  if (total <= limits.quantity) return servings;
  const held = new Map<string, number>();
  return servings.map((serving) => {
    if (!serving) return null;
    const key = lineKey(toCartLine(serving));
    const qty = (held.get(key) ?? 0) + serving.qty;
    if (qty > limits.quantity) return null;
    held.set(key, qty);
    return serving;
  });
}

/** An entry for each wish: the customer's pick, else the very dish, else the nearest, else null. */
export function serveWishes(wishes: readonly Wish[], menu: VenueMenu): (Serving | null)[] {
  return withinCartLimit(wishes.map((wish) => serveWish(wish, menu)));
}
