import {
  groupsById,
  groupsOf,
  readDish,
  type DinnerLine,
  type Dish,
  type DishReading,
  type GroupsById,
  type OptionGroup,
} from '@yuzhny-stol/contract';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { dishes, inStock, menuCategories, optionGroups } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { groupFields } from '../menus/menu-rows';
import { oncePer } from '../platform/once-per';
import { found } from '../platform/refusal';
import { wantedOptions, type WantedOption } from './choose-options';

/** A dish of the search index, or one that the request names. */
export interface MenuDish extends DishReading {
  price: number;
  groups: readonly OptionGroup[];
  unpack(): Pick<Dish, 'id' | 'name' | 'portion' | 'weightG' | 'photoUrl'>;
}

export interface NamedDish extends MenuDish {
  venueId: string;
  cityId: string;
  orderable: boolean;
}

/** One line of the dinner, with its dishes and options looked up. */
export interface Wish {
  dish: NamedDish;
  qty: number;
  options: WantedOption[];
  /** By venue. Null where the customer wants nothing, or the pick is sold out or not that venue's. */
  picks: ReadonlyMap<string, NamedDish | null>;
}

const { id, name, portion, weightG, photoUrl, price, venueId } = dishes;

// Not from the index, which lacks sold-out and deleted dishes: those can still be looked for elsewhere.
const namedDishesQuery = oncePer((db: Database) =>
  db
    .select({
      row: { id, name, portion, weightG, photoUrl },
      category: menuCategories.name,
      price,
      venueId,
      cityId: venues.cityId,
      orderable: sql<boolean>`${dishes.archivedAt} is null and ${inStock}`,
      optionGroupIds: dishes.optionGroupIds,
    })
    .from(dishes)
    .innerJoin(menuCategories, eq(menuCategories.id, dishes.categoryId))
    .innerJoin(venues, eq(venues.id, venueId))
    .where(sql`${id} = any(${sql.placeholder('ids')})`)
    .prepare('dinner_dishes'),
);

const groupsQuery = oncePer((db: Database) =>
  db
    .select({ group: jsonObject(groupFields) })
    .from(optionGroups)
    .where(sql`${optionGroups.id} = any(${sql.placeholder('ids')})`)
    .prepare('dinner_groups'),
);

/** Each once, however many of the dishes share it. */
async function readGroups(
  db: Database,
  named: readonly Pick<Dish, 'optionGroupIds'>[],
): Promise<GroupsById> {
  const ids = [...new Set(named.flatMap(({ optionGroupIds }) => optionGroupIds))];
  const rows = ids.length > 0 ? await groupsQuery(db).execute({ ids }) : [];
  return groupsById(rows.map(({ group }) => group));
}

export async function readWishes(db: Database, lines: readonly DinnerLine[]): Promise<Wish[]> {
  const ids = lines.flatMap(({ dishId, picks = {} }) => [dishId, ...Object.values(picks)]);
  const rows = await namedDishesQuery(db).execute({ ids: ids.filter(Boolean) });
  const groups = await readGroups(db, rows);
  const named = new Map<string | null, NamedDish>(
    rows.map(({ row, category, optionGroupIds, ...terms }) => [
      row.id,
      {
        ...terms,
        groups: groupsOf({ optionGroupIds }, groups),
        ...readDish({ ...row, category }),
        unpack: () => row,
      },
    ]),
  );

  return lines.map(({ dishId, qty, optionIds, picks = {} }) => {
    const dish = found(named.get(dishId), 'dish');
    const picked = Object.entries(picks).map(([at, pickId]) => {
      const pick = named.get(pickId);
      return [at, pick?.orderable && pick.venueId === at ? pick : null] as const;
    });
    return { dish, qty, options: wantedOptions(dish.groups, optionIds), picks: new Map(picked) };
  });
}
