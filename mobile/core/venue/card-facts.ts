import {
  canPick,
  groupsOf,
  isSoldOut,
  pointsCanBuy,
  unitPrice,
  type Dish,
  type DishSizes,
  type GroupsById,
  type OptionGroup,
} from '@yuzhny-stol/contract';

export interface LowestPrice {
  amount: number;
  /** Another size, or another required choice, costs more: "from 490 ₽". */
  from: boolean;
}

export interface CardFacts {
  /** The cheapest size in stock. The sheet opens on it. */
  dish: Dish;
  soldOut: boolean;
  /** Nothing to choose, so that one tap adds it. */
  plain: boolean;
  price: LowestPrice;
  /** Null when points buy no size. */
  points: LowestPrice | null;
}

function lowest(prices: readonly number[]): LowestPrice {
  return { amount: Math.min(...prices), from: new Set(prices).size > 1 };
}

/** With the cheapest, and with the dearest, of the choices that the dish cannot go without. */
function priceRange(dish: Dish, groups: readonly OptionGroup[]): number[] {
  return [1, -1].map((direction) =>
    unitPrice(
      dish,
      groups.flatMap(({ options, min }) =>
        options
          .filter(({ available }) => available)
          .sort((a, b) => direction * (a.price - b.price))
          .slice(0, min),
      ),
    ),
  );
}

/** What a menu's card says of a dish's sizes. It quotes no price that cannot be ordered. */
export function cardFacts(sizes: DishSizes, all: GroupsById, forPoints: boolean): CardFacts {
  const byPoints = sizes.filter((size) => pointsCanBuy(size, groupsOf(size, all)));
  const inStock = forPoints
    ? byPoints
    : sizes.filter((size) => !isSoldOut(size, groupsOf(size, all)));
  const [dish = sizes[0]] = inStock;
  const priced = inStock.length > 0 ? inStock : sizes;
  const points = (forPoints ? priced : byPoints).flatMap(({ pointsPrice }) => pointsPrice ?? []);
  const options = groupsOf(dish, all).flatMap((group) => group.options);
  return {
    dish,
    soldOut: inStock.length === 0,
    plain: sizes.length === 1 && !options.some((option) => canPick(option, forPoints)),
    price: lowest(priced.flatMap((size) => priceRange(size, groupsOf(size, all)))),
    points: points.length > 0 ? lowest(points) : null,
  };
}
