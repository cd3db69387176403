import { matchesSearch } from '../input/search';
import type { DishFacts } from './meaning';

interface MenuDish extends Omit<DishFacts, 'category'> {
  description?: string | null;
}

/** Reads a menu once. The function that it returns finds the dishes for a query, best first. */
export function createMenuSearch<Dish extends MenuDish>(
  categories: readonly { name: string; dishes: readonly Dish[] }[],
): (query: string) => Dish[] {
  return (query) =>
    categories.flatMap(({ name: category, dishes }) =>
      dishes.filter(({ name, portion, description }) =>
        matchesSearch([category, name, portion, description].join(' '), query),
      ),
    );
}
