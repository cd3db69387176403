import {
  canPick,
  groupsById,
  groupsOf,
  isSoldOut,
  limits,
  pointsCanBuy,
  readChoice,
  type Dish,
  type DishSizes,
  type OptionGroup,
  type VenuePage,
} from '@yuzhny-stol/contract';
import { useState } from 'react';
import { toCartItem, type CartItem } from '@/core/cart/cart-items';
import { pointsLeft } from '@/core/cart/cart-points';
import { afterTapOn, picksOnOtherSize } from '@/core/cart/dish-picks';
import { useSparePoints } from './useSparePoints';

/** What the dish sheet opens on. */
export interface DishStart {
  dishId: string;
  forPoints?: boolean;
  /** The cart's line that the sheet changes. Without one it adds a line. */
  edited?: CartItem;
}

export interface DishChoice {
  /** The chosen size. */
  dish: Dish;
  groups: OptionGroup[];
  isSoldOut: (size: Dish) => boolean;
  /** The groups that still need a choice. */
  unmet: OptionGroup[];
  /** What the sheet's button would put in the cart. */
  item: CartItem;
  mostQty: number;
  /** Null where points do not buy this size. */
  points: { price: number; spare: number; affordable: number } | null;
  pickSize: (size: Dish) => void;
  tapOption: (optionId: string, group: OptionGroup) => void;
  setQty: (qty: number) => void;
  setForPoints: (forPoints: boolean) => void;
}

/** Only the taps are kept. The line follows from them and today's menu, so it is never stale. */
export function useDishChoice(venue: VenuePage, sizes: DishSizes, start: DishStart): DishChoice {
  const { edited } = start;
  const [sizeId, setSizeId] = useState(start.dishId);
  const [tappedIds, setTappedIds] = useState(edited?.optionIds ?? []);
  const [qty, setQty] = useState(edited?.qty ?? 1);
  const [wantsPoints, setForPoints] = useState(edited?.paidWithPoints ?? start.forPoints ?? false);

  const all = groupsById(venue.optionGroups);
  const dish = sizes.find(({ id }) => id === sizeId) ?? sizes[0];
  const groups = groupsOf(dish, all);

  // The points that the edited line holds are its own to spend again.
  const spare = useSparePoints(venue.id) - pointsLeft(edited ? [edited] : [], 0);
  const price = pointsCanBuy(dish, groups) ? dish.pointsPrice : null;
  const affordable = price ? Math.floor(spare / price) : 0;
  const forPoints = wantsPoints && affordable > 0;
  const mostQty = forPoints ? Math.min(affordable, limits.quantity) : limits.quantity;

  const options = readChoice(groups, tappedIds).options.filter((one) => canPick(one, forPoints));
  const item = toCartItem(dish, Math.min(qty, mostQty), forPoints, options);

  return {
    dish,
    groups,
    isSoldOut: (size) => isSoldOut(size, groupsOf(size, all)),
    unmet: readChoice(groups, item.optionIds).unmet,
    item,
    mostQty,
    points: price ? { price, spare, affordable } : null,
    pickSize(size) {
      setSizeId(size.id);
      setTappedIds(picksOnOtherSize(item.optionIds, groups, groupsOf(size, all)));
    },
    tapOption: (optionId, group) => setTappedIds(afterTapOn(optionId, group, item.optionIds)),
    setQty,
    setForPoints,
  };
}
