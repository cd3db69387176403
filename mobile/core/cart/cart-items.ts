import {
  isSameLine,
  limits,
  lineKey,
  unitPrice,
  type CartLine,
  type Dish,
  type DishOption,
  type LineIdentity,
  type Receipt,
  type ReceiptLine,
} from '@yuzhny-stol/contract';

/** A line of the cart, with the dish as the customer saw it. The server never gets those figures. */
export interface CartItem
  extends
    Pick<ReceiptLine, 'dishId' | 'qty' | 'paidWithPoints' | 'portion' | 'options' | 'optionIds'>,
    Pick<Dish, 'name' | 'pointsPrice'> {
  /** Of one, with its options. */
  price: number;
}

export type CartDish = Pick<Dish, 'id' | 'name' | 'portion' | 'price' | 'pointsPrice'>;

/** The items after an edit, or the name of the limit that the edit would pass. */
export type EditedItems = CartItem[] | 'quantity' | 'cartLines';

export function toCartItem(
  dish: CartDish,
  qty = 1,
  paidWithPoints = false,
  options: readonly DishOption[] = [],
): CartItem {
  return {
    dishId: dish.id,
    name: dish.name,
    portion: dish.portion,
    price: unitPrice(dish, options),
    pointsPrice: dish.pointsPrice,
    options: options.map(({ name, price }) => ({ name, price })),
    optionIds: options.map(({ id }) => id),
    qty,
    paidWithPoints,
  };
}

export function itemOfLine(line: ReceiptLine): CartItem {
  const { dishId, portion, options, optionIds, qty, paidWithPoints } = line;
  const { nameSnapshot: name, priceSnapshot: price, pointsPriceSnapshot: pointsPrice } = line;
  return { dishId, name, portion, price, pointsPrice, options, optionIds, qty, paidWithPoints };
}

/** What the customer asked for on a quote or an order, which leaves out the gift. */
export function itemsOfReceipt({ lines }: Pick<Receipt, 'lines'>): CartItem[] {
  return lines.filter(({ isGift }) => !isGift).map(itemOfLine);
}

export function toCartLine({ dishId, qty, paidWithPoints, optionIds }: CartLine): CartLine {
  return { dishId, qty, paidWithPoints, ...(optionIds?.length && { optionIds }) };
}

export function quantityOf(items: readonly CartItem[], line: LineIdentity): number {
  return items.find((item) => isSameLine(item, line))?.qty ?? 0;
}

/** A quantity of 0 removes the line. */
export function withQuantity(
  items: readonly CartItem[],
  line: LineIdentity,
  qty: number,
): CartItem[] {
  return items.flatMap((item) =>
    !isSameLine(item, line) ? item : qty > 0 ? { ...item, qty } : [],
  );
}

export function withItem(items: readonly CartItem[], added: CartItem): EditedItems {
  const held = quantityOf(items, added);
  if (held + added.qty > limits.quantity) return 'quantity';
  if (held > 0) return withQuantity(items, added, held + added.qty);
  return items.length < limits.cartLines ? [...items, added] : 'cartLines';
}

/** The new line takes the old one's place, unless it joins a twin. */
export function withLineReplaced(
  items: readonly CartItem[],
  old: LineIdentity,
  next: CartItem,
): EditedItems {
  const others = withQuantity(items, old, 0);
  if (others.length < items.length && quantityOf(others, next) > 0) return withItem(others, next);
  return items.map((item) => (isSameLine(item, old) ? next : item));
}

/** Moves `qty` of a line to the other way of paying. */
export function withPaymentSwitched(
  items: readonly CartItem[],
  line: CartItem,
  qty: number,
): EditedItems {
  const moved = { ...line, qty, paidWithPoints: !line.paidWithPoints };
  const left = quantityOf(items, line) - qty;
  return left > 0
    ? withItem(withQuantity(items, line, left), moved)
    : withLineReplaced(items, line, moved);
}

/** Equal for the same lines and quantities, in whatever order. */
export function linesSignature(lines: readonly CartLine[]): string {
  return lines
    .map((line) => `${lineKey(line)}×${line.qty}`)
    .sort()
    .join();
}
