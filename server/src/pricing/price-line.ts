import {
  lineKey,
  readChoice,
  unitPrice,
  type Blocker,
  type CartLine,
  type Choice,
  type DishOption,
  type LineOption,
  type ReceiptLine,
} from '@yuzhny-stol/contract';
import { oncePer } from '../platform/once-per';
import type { PricedDish, PricedMenu } from './priced-menu';

export interface PricedLine {
  /** Null where the menu has no price for what was asked. */
  line: ReceiptLine | null;
  blockers: Blocker[];
}

/** Every receipt gets the same object, so that the hash reads an option once for its whole menu. */
const asOnReceipt = oncePer(({ name, price }: DishOption): LineOption => ({ name, price }));

function receiptLine(
  dish: PricedDish,
  options: readonly DishOption[],
  { qty, paidWithPoints }: CartLine,
): ReceiptLine {
  const price = unitPrice(dish, options);
  const pointsPrice = paidWithPoints ? dish.pointsPrice : null;
  return {
    dishId: dish.id,
    nameSnapshot: dish.name,
    portion: dish.portion,
    priceSnapshot: price,
    options: options.map(asOnReceipt),
    optionIds: options.map((option) => option.id),
    pointsPriceSnapshot: pointsPrice,
    qty,
    paidWithPoints,
    isGift: false,
    amount: paidWithPoints ? 0 : price * qty,
    points: (pointsPrice ?? 0) * qty,
  };
}

function nameOfOption({ optionGroups }: PricedMenu, id: string): string | null {
  for (const { options } of optionGroups) {
    const option = options.find((candidate) => candidate.id === id);
    if (option) return option.name;
  }
  return null;
}

function optionBlockers(menu: PricedMenu, asked: CartLine, choice: Choice): Blocker[] {
  const unavailable = [
    ...choice.strayIds.map((id) => ({ id, name: nameOfOption(menu, id), removed: true })),
    ...choice.options.filter(({ available }) => !available),
  ];
  return unavailable.map((option) => ({
    code: 'option_unavailable',
    ...whichLine(asked),
    optionId: option.id,
    name: option.name,
    reason: 'removed' in option ? 'removed' : 'sold_out',
  }));
}

function whichLine(line: CartLine): { dishId: string; lineKey: string } {
  return { dishId: line.dishId, lineKey: lineKey(line) };
}

/** `menu` holds one venue's dishes only, so another venue's dish counts as removed. */
export function priceLine(menu: PricedMenu, asked: CartLine): PricedLine {
  const { dishId, paidWithPoints } = asked;
  const dish = menu.dishes.get(dishId);
  if (!dish || (paidWithPoints && dish.pointsPrice === null)) {
    const reason = dish ? 'not_for_points' : 'removed';
    const name = dish?.name ?? null;
    return { line: null, blockers: [{ code: 'dish_unavailable', dishId, name, reason }] };
  }

  const choice = readChoice(dish.groups, asked.optionIds);
  const blockers = optionBlockers(menu, asked, choice);
  const paysForOption = paidWithPoints && choice.options.some(({ price }) => price > 0);
  if (paysForOption) blockers.push({ code: 'paid_option_with_points', ...whichLine(asked) });
  if (dish.soldOut) {
    blockers.unshift({ code: 'dish_unavailable', dishId, name: dish.name, reason: 'sold_out' });
  } else {
    for (const { id, name } of choice.unmet) {
      blockers.push({ code: 'choice_needed', ...whichLine(asked), groupId: id, name });
    }
  }
  const hasPrice = choice.strayIds.length === 0 && !paysForOption;
  return { line: hasPrice ? receiptLine(dish, choice.options, asked) : null, blockers };
}
