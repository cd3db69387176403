import type { Dish, MenuCategory } from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { dishes, menuCategories } from '../database/tables/menus';
import { categoriesOf, dishesOf } from '../menus/menu-checks';
import { categoryFields, dishFields } from '../menus/menu-rows';

export type StoredDish = Dish & { category: string };

export interface StoredMenu {
  categories: MenuCategory[];
  /** In the menu's order. */
  dishes: StoredDish[];
}

/** @param toChange Keeps a colleague's switch of a dish waiting until the transaction ends. */
export async function readStoredMenu(
  db: Database,
  venueId: string,
  toChange = false,
): Promise<StoredMenu> {
  const { id, sort } = menuCategories;
  const categories = await db
    .select(categoryFields)
    .from(menuCategories)
    .where(categoriesOf(venueId))
    .orderBy(sort, id);
  const query = db
    .select({ ...dishFields, category: menuCategories.name })
    .from(dishes)
    .innerJoin(menuCategories, eq(id, dishes.categoryId))
    .where(dishesOf(venueId))
    .orderBy(sort, id, dishes.seq);
  return {
    categories,
    dishes: await (toChange ? query.for('no key update', { of: dishes }) : query),
  };
}
