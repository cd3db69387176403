import { visibleLine } from '../input/visible-text';
import type { Dish } from '../records/menu';
import type { DishOption, OptionGroup } from '../records/options';

/** Equal for two names of dishes, categories or options that a reader takes for one. */
export function menuNameKey(name: string): string {
  return visibleLine(name).toLowerCase().replaceAll('ё', 'е');
}

type Size = Pick<Dish, 'categoryId' | 'name' | 'price'>;

/** The sizes of one dish, cheapest first. */
export type DishSizes<Item = Dish> = [Item, ...Item[]];

/** Dishes of one category with one name are one card. Cards stand where their first size stood. */
export function dishCards<Item extends Size>(dishes: readonly Item[]): DishSizes<Item>[] {
  const cards = new Map<string, DishSizes<Item>>();
  for (const dish of dishes) {
    const key = dish.categoryId + menuNameKey(dish.name);
    const sizes = cards.get(key);
    if (sizes) sizes.push(dish);
    else cards.set(key, [dish]);
  }
  return [...cards.values()].map((sizes) => sizes.sort((a, b) => a.price - b.price));
}

export type GroupsById = ReadonlyMap<string, OptionGroup>;

export function groupsById(groups: readonly OptionGroup[]): GroupsById {
  return new Map(groups.map((group) => [group.id, group]));
}

/** A dish's own groups, in the order in which they are asked. The functions below take these. */
export function groupsOf(dish: Pick<Dish, 'optionGroupIds'>, all: GroupsById): OptionGroup[] {
  return dish.optionGroupIds.flatMap((id) => all.get(id) ?? []);
}

/** Points buy a dish and its free options only. */
export function canPick(option: DishOption, paidWithPoints: boolean): boolean {
  return option.available && !(paidWithPoints && option.price > 0);
}

function canFill(groups: readonly OptionGroup[], paidWithPoints: boolean): boolean {
  return groups.every(
    ({ min, options }) => options.filter((option) => canPick(option, paidWithPoints)).length >= min,
  );
}

/** By its own switch, or because a required group has too few options left. */
export function isSoldOut(dish: Pick<Dish, 'available'>, groups: readonly OptionGroup[]): boolean {
  return !dish.available || !canFill(groups, false);
}

/** In stock, priced in points, and with a free way through every required group. */
export function pointsCanBuy(
  dish: Pick<Dish, 'available' | 'pointsPrice'>,
  groups: readonly OptionGroup[],
): boolean {
  return dish.available && dish.pointsPrice !== null && canFill(groups, true);
}

/** Whether the dish cannot be ordered plain. */
export function needsChoice(groups: readonly OptionGroup[]): boolean {
  return groups.some(({ min }) => min > 0);
}

export interface Choice {
  /** The picked options that the dish has, sold out or not, in the menu's order. */
  options: DishOption[];
  /** Picked, but deleted or not this dish's. */
  strayIds: string[];
  /** The groups with too few or too many picked. */
  unmet: OptionGroup[];
}

/** What a set of option ids comes to on a dish with these groups, and what it lacks. */
export function readChoice(
  groups: readonly OptionGroup[],
  optionIds: readonly string[] = [],
): Choice {
  const picked = new Set(optionIds);
  const options: DishOption[] = [];
  const unmet: OptionGroup[] = [];
  for (const group of groups) {
    const before = options.length;
    for (const option of group.options) if (picked.has(option.id)) options.push(option);
    const count = options.length - before;
    if (count < group.min || count > group.max) unmet.push(group);
  }
  if (options.length === picked.size) return { options, strayIds: [], unmet };
  for (const { id } of options) picked.delete(id);
  return { options, strayIds: [...picked], unmet };
}

type Priced = Pick<Dish, 'price'>;

/** The price of one of a line: the dish's and its options'. */
export function unitPrice(dish: Priced, options: readonly Priced[]): number {
  return options.reduce((sum, option) => sum + option.price, dish.price);
}

/** The dish's own part of a receipt line's `priceSnapshot`. */
export function basePrice(line: { priceSnapshot: number; options: readonly Priced[] }): number {
  return line.options.reduce((rest, option) => rest - option.price, line.priceSnapshot);
}
