import { matchesSearch } from '../input/search';
import { DishIndex } from './dish-index';
import type { DishFacts, DishReading } from './meaning';
import { readDish } from './read-dish';

interface MenuDish extends Omit<DishFacts, 'category'> {
  description?: string | null;
}

type Menu<Dish> = readonly { name: string; dishes: readonly Dish[] }[];

function indexOf<Dish extends MenuDish>(menu: Menu<Dish>): DishIndex<DishReading & { dish: Dish }> {
  const index = new DishIndex<DishReading & { dish: Dish }>();
  for (const { name: category, dishes } of menu) {
    for (const dish of dishes) index.add({ dish, ...readDish({ ...dish, category }) });
  }
  return index;
}

/**
 * A search of one menu, which it reads at the first query. Dishes that are what was asked come
 * first, best first. Then come those that merely mention it, in their descriptions too.
 */
export function createMenuSearch<Dish extends MenuDish>(
  menu: Menu<Dish>,
): (query: string) => Dish[] {
  let index: ReturnType<typeof indexOf<Dish>> | undefined;
  return (query) => {
    const { hits, isAskedSize } = (index ??= indexOf(menu)).search(query);
    const meant = hits.flatMap(({ dishes }) => [...dishes.filter(isAskedSize), ...dishes]);
    const mentioning = menu.flatMap(({ name: category, dishes }) =>
      dishes.filter(({ name, portion, description }) =>
        matchesSearch([category, name, portion, description].join(' '), query),
      ),
    );
    return [...new Set([...meant.map(({ dish }) => dish), ...mentioning])];
  };
}
