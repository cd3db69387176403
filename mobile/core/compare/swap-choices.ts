import { groupsById, groupsOf, isSoldOut, type Dish, type VenuePage } from '@yuzhny-stol/contract';

/** What is in stock, nearest first: the dish itself, its other sizes, its section, then the rest. */
export function swapChoices(
  { categories, optionGroups }: Pick<VenuePage, 'categories' | 'optionGroups'>,
  currentId: string | undefined,
): Dish[] {
  const groups = groupsById(optionGroups);
  const dishes = categories.flatMap((section) => section.dishes);
  const current = dishes.find(({ id }) => id === currentId);
  const distance = (dish: Dish): number => {
    if (dish === current) return 0;
    if (dish.categoryId !== current?.categoryId) return 3;
    return dish.name === current.name ? 1 : 2;
  };
  return dishes
    .filter((dish) => !isSoldOut(dish, groupsOf(dish, groups)))
    .sort((a, b) => distance(a) - distance(b));
}
