import { foldForSearch, type Dish, type Quote, type VenuePage } from '@yuzhny-stol/contract';
import { toCartItem, withItem, type CartItem } from '@/core/cart/cart-items';
import { matchDishes } from './match-dishes';

/** One dish of the dinner, which each venue serves under a name of its own. */
export interface Course {
  id: number;
  /** As the customer typed it. */
  text: string;
  /** The plainest name that the text found, since the text may be a fragment or a typo. */
  title: string;
  qty: number;
  /** A dish by venue, or null where nothing will do. A venue that is absent gets its closest match. */
  picks: Record<string, string | null>;
}

export type VenueMenu = Pick<VenuePage, 'id' | 'categories'>;

export interface Serving {
  matches: Dish[];
  /** Undefined where the venue lacks the course. */
  dish: Dish | undefined;
}

/** What each venue offers for a course. A pick that sells out is not replaced unasked. */
export function serveCourse(
  venues: readonly VenueMenu[],
  { text, picks }: Pick<Course, 'text' | 'picks'>,
): Serving[] {
  const matchesByVenue = matchDishes(
    venues.map(({ categories }) => categories),
    text,
  );
  return venues.map(({ id, categories }, column) => {
    const matches = matchesByVenue[column] ?? [];
    if (picks[id] === undefined) return { matches, dish: matches[0] };
    const dishes = categories.flatMap((section) => section.dishes);
    return { matches, dish: dishes.find((dish) => dish.id === picks[id] && dish.available) };
  });
}

export interface ServedCourse extends Course {
  /** One for each venue. */
  servings: Serving[];
}

export interface Basket {
  items: CartItem[];
  /** False when a course is lacking, or does not fit into a cart. */
  complete: boolean;
}

export function fillBasket(dinner: readonly ServedCourse[], column: number): Basket {
  const basket: Basket = { items: [], complete: true };
  for (const { servings, qty } of dinner) {
    const dish = servings[column]?.dish;
    const items = dish && withItem(basket.items, toCartItem(dish, qty));
    if (Array.isArray(items)) basket.items = items;
    else basket.complete = false;
  }
  return basket;
}

/** True when the quote knows of a new price or a sold-out dish that the basket's menu does not. */
export function isMenuBehind({ items }: Basket, { lines, blockers }: Quote): boolean {
  return (
    blockers.some(({ code }) => code === 'dish_unavailable') ||
    items.some(({ dishId, price }) =>
      lines.some((line) => line.dishId === dishId && line.priceSnapshot !== price),
    )
  );
}

/** To the nearest rouble. It helps to choose, and is never charged. */
export function pricePer100Grams({ price, weightG }: Dish): number | null {
  return weightG ? Math.round((price * 100) / weightG) : null;
}

/** Names to start a dinner from: those on the most menus, then those that lead their sections. */
export function sharedDishNames(venues: readonly VenueMenu[]): string[] {
  const listed = venues.flatMap(({ id, categories }) =>
    categories.flatMap(({ dishes }) =>
      dishes.flatMap(({ name, available }, place) => (available ? { id, name, place } : [])),
    ),
  );
  const found = new Map<string, { name: string; venueIds: Set<string> }>();
  for (const { id, name } of listed.sort((a, b) => a.place - b.place)) {
    // «Ролл «Филадельфия»» is the next menu's «Филадельфия».
    const key = foldForSearch(name.match(/«(.+)»$/)?.[1] ?? name);
    const entry = found.get(key) ?? { name, venueIds: new Set() };
    if (name.length < entry.name.length) entry.name = name;
    entry.venueIds.add(id);
    found.set(key, entry);
  }
  return [...found.values()]
    .filter(({ venueIds }) => venueIds.size > 1)
    .sort((a, b) => b.venueIds.size - a.venueIds.size)
    .map(({ name }) => name);
}
