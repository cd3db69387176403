import {
  groupsById,
  groupsOf,
  isSoldOut,
  needsChoice,
  type Dish,
  type OptionGroup,
} from '@yuzhny-stol/contract';

export type DishTerms = Pick<
  Dish,
  'id' | 'name' | 'portion' | 'price' | 'pointsPrice' | 'available' | 'optionGroupIds'
>;

export interface MenuTerms {
  dishes: readonly DishTerms[];
  optionGroups: readonly OptionGroup[];
}

export interface PricedDish extends Omit<DishTerms, 'available' | 'optionGroupIds'> {
  groups: OptionGroup[];
  soldOut: boolean;
}

export interface PricedMenu {
  dishes: ReadonlyMap<string, PricedDish>;
  optionGroups: readonly OptionGroup[];
  /** In stock and with no choice required: cheapest first, and in the menu's order at one price. */
  orderablePlain: readonly PricedDish[];
}

/** Works out once what every quote would otherwise ask of each dish. */
export function toPricedMenu({ dishes, optionGroups }: MenuTerms): PricedMenu {
  const allGroups = groupsById(optionGroups);
  const priced = dishes.map((dish): PricedDish => {
    const { id, name, portion, price, pointsPrice } = dish;
    const groups = groupsOf(dish, allGroups);
    return { id, name, portion, price, pointsPrice, groups, soldOut: isSoldOut(dish, groups) };
  });
  return {
    dishes: new Map(priced.map((dish) => [dish.id, dish])),
    optionGroups,
    orderablePlain: priced
      .filter(({ soldOut, groups }) => !soldOut && !needsChoice(groups))
      .sort((a, b) => a.price - b.price),
  };
}
