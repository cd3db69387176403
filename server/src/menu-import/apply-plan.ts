import { randomUUID } from 'node:crypto';
import { menuNameKey, type MenuCategory } from '@yuzhny-stol/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { dishes, menuCategories } from '../database/tables/menus';
import type { PlannedDish } from './plan-import';

/** The embedded database works in this process, which serves other requests between statements. */
const DISHES_A_STATEMENT = 250;

const imported = [
  'category_id',
  'name',
  'description',
  'price',
  'portion',
  'weight_g',
  'available',
  'points_price',
];
const columns = sql.raw(imported.join());
const assignments = sql.raw(imported.map((column) => `${column} = given.${column}`).join());

/** Adds the categories that the plan needs, after the others. Returns each category's id by its name's key. */
async function addCategories(
  tx: Database,
  venueId: string,
  stored: MenuCategory[],
  plan: PlannedDish[],
): Promise<Map<string, string>> {
  // Reversed, so that the first of two namesakes gets the new dishes.
  const ids = new Map(stored.toReversed().map(({ id, name }) => [menuNameKey(name), id]));
  const firstSort = (stored.at(-1)?.sort ?? -1) + 1;
  const added: MenuCategory[] = [];
  for (const { category: name } of plan) {
    if (ids.has(menuNameKey(name))) continue;
    const id = randomUUID();
    ids.set(menuNameKey(name), id);
    added.push({ id, venueId, name, sort: firstSort + added.length });
  }
  if (added.length > 0) await tx.insert(menuCategories).values(added);
  return ids;
}

/** Writes a plan that was made from these categories, inside the caller's transaction. */
export async function applyPlan(
  tx: Database,
  venueId: string,
  categories: MenuCategory[],
  plan: PlannedDish[],
): Promise<void> {
  const categoryIds = await addCategories(tx, venueId, categories, plan);
  const toRow = (dish: PlannedDish): object => ({
    id: dish.id,
    category_id: dish.categoryId ?? categoryIds.get(menuNameKey(dish.category)),
    name: dish.name,
    description: dish.description,
    price: dish.price,
    portion: dish.portion,
    weight_g: dish.weightG,
    available: dish.available,
    points_price: dish.pointsPrice,
    photo_url: dish.photoUrl,
    option_group_ids: dish.optionGroupIds,
  });
  const inBatches = async (all: PlannedDish[], statement: (rows: SQL) => SQL): Promise<void> => {
    for (let from = 0; from < all.length; from += DISHES_A_STATEMENT) {
      const json = JSON.stringify(all.slice(from, from + DISHES_A_STATEMENT).map(toRow));
      await tx.execute(
        statement(sql`json_populate_recordset(null::${dishes}, ${json}::text::json)`),
      );
    }
  };

  await inBatches(
    plan.filter(({ changes }) => changes.length > 0),
    (rows) => sql`update ${dishes} set ${assignments}
      from ${rows} as given where ${dishes.id} = given.id`,
  );
  await inBatches(
    plan.filter(({ outcome }) => outcome === 'added'),
    (rows) => sql`insert into ${dishes} (venue_id, photo_url, option_group_ids, ${columns})
      select ${venueId}::uuid, photo_url, option_group_ids, ${columns} from ${rows}`,
  );
}
