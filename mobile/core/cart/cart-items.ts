import { limits, type CartLine, type Dish } from '@yuzhny-stol/contract';

/** A line of the cart, with the dish as the customer saw it. The server never gets those figures. */
export type CartItem = CartLine & Pick<Dish, 'name' | 'price' | 'pointsPrice'>;
export type CartDish = Pick<Dish, 'id' | 'name' | 'price' | 'pointsPrice'>;
export type LineKey = Pick<CartLine, 'dishId' | 'paidWithPoints'>;

export function toCartItem(dish: CartDish, qty = 1, paidWithPoints = false): CartItem {
  const { id: dishId, name, price, pointsPrice } = dish;
  return { dishId, name, price, pointsPrice, qty, paidWithPoints };
}

export function toCartLine({ dishId, qty, paidWithPoints }: CartLine): CartLine {
  return { dishId, qty, paidWithPoints };
}

export function isSameLine(a: LineKey, b: LineKey): boolean {
  return a.dishId === b.dishId && a.paidWithPoints === b.paidWithPoints;
}

export function quantityOf(items: readonly CartItem[], line: LineKey): number {
  return items.find((item) => isSameLine(item, line))?.qty ?? 0;
}

/** A quantity of 0 removes the line. */
export function withQuantity(items: readonly CartItem[], line: LineKey, qty: number): CartItem[] {
  return items.flatMap((item) =>
    !isSameLine(item, line) ? item : qty > 0 ? { ...item, qty } : [],
  );
}

/** The items with one more, or the name of the limit that it would pass. */
export function withItem(
  items: readonly CartItem[],
  added: CartItem,
): CartItem[] | 'quantity' | 'cartLines' {
  const held = quantityOf(items, added);
  if (held + added.qty > limits.quantity) return 'quantity';
  if (held > 0) return withQuantity(items, added, held + added.qty);
  return items.length < limits.cartLines ? [...items, added] : 'cartLines';
}

export function lineId({ dishId, paidWithPoints }: LineKey): string {
  return `${dishId}/${paidWithPoints ? 'points' : 'money'}`;
}

/** Equal for the same dishes, quantities and ways of paying, in whatever order. */
export function linesSignature(lines: readonly CartLine[]): string {
  return lines
    .map((line) => `${lineId(line)}×${line.qty}`)
    .sort()
    .join();
}

/** Moves `qty` of a line to the other way of paying. A line moved whole keeps its place. */
export function withPaymentSwitched(
  items: readonly CartItem[],
  line: CartItem,
  qty: number,
): ReturnType<typeof withItem> {
  const moved = { ...line, qty, paidWithPoints: !line.paidWithPoints };
  const left = quantityOf(items, line) - qty;
  if (left < 0) return [...items];
  if (left === 0 && quantityOf(items, moved) === 0) {
    return items.map((item) => (isSameLine(item, line) ? moved : item));
  }
  return withItem(withQuantity(items, line, left), moved);
}
