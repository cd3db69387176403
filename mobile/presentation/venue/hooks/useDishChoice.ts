import { limits, type Dish } from '@yuzhny-stol/contract';
import { useState } from 'react';
import { toCartItem, type CartItem } from '@/core/cart/cart-items';
import { useSparePoints } from './useSparePoints';

export interface DishChoice {
  /** What Add would put in the cart. */
  item: CartItem;
  mostQty: number;
  sparePoints: number;
  /** How many the spare points would buy. */
  affordable: number;
  setQty: (qty: number) => void;
  setForPoints: (forPoints: boolean) => void;
}

/** How many, and paid with what. Points are chosen only as far as the balance allows. */
export function useDishChoice(dish: Dish, startForPoints: boolean): DishChoice {
  const [qty, setQty] = useState(1);
  const [wantsPoints, setForPoints] = useState(startForPoints);
  const sparePoints = useSparePoints(dish.venueId);
  const affordable = dish.pointsPrice ? Math.floor(sparePoints / dish.pointsPrice) : 0;
  const forPoints = wantsPoints && affordable > 0;
  const mostQty = forPoints ? Math.min(affordable, limits.quantity) : limits.quantity;
  const item = toCartItem(dish, Math.min(qty, mostQty), forPoints);
  return { item, mostQty, sparePoints, affordable, setQty, setForPoints };
}
