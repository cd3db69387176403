import { limits, type OptionGroupDraft } from '@yuzhny-stol/contract';
import { and, arrayContains, eq, inArray, not, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { dishes, menuCategories } from '../database/tables/menus';
import { invalidInput } from '../platform/refusal';
import { dishesOf } from './menu-checks';

type Placement = Pick<OptionGroupDraft, 'dishIds' | 'categoryIds'>;

/** A dish or a category that a colleague has just deleted still counts as the venue's. */
async function requireOwn(
  tx: Database,
  venueId: string,
  table: typeof dishes | typeof menuCategories,
  { field, ids }: { field: keyof Placement; ids: string[] },
): Promise<void> {
  const own = await tx.$count(table, and(eq(table.venueId, venueId), inArray(table.id, ids)));
  if (own < new Set(ids).size) throw invalidInput({ field, rule: 'other_venue' });
}

/** Leaves the group on these dishes and categories, and on no others. The menu must be locked. */
export async function placeGroup(
  tx: Database,
  { id, venueId }: { id: string; venueId: string },
  { dishIds = [], categoryIds = [] }: Placement,
): Promise<void> {
  await requireOwn(tx, venueId, dishes, { field: 'dishIds', ids: dishIds });
  await requireOwn(tx, venueId, menuCategories, { field: 'categoryIds', ids: categoryIds });

  const chosen = sql`(${inArray(dishes.id, dishIds)} or ${inArray(dishes.categoryId, categoryIds)})`;
  const hasGroup = arrayContains(dishes.optionGroupIds, [id]);
  await tx
    .update(dishes)
    .set({ optionGroupIds: sql`array_remove(${dishes.optionGroupIds}, ${id})` })
    .where(and(eq(dishes.venueId, venueId), hasGroup, not(chosen)));
  const grown = await tx
    .update(dishes)
    .set({ optionGroupIds: sql`array_append(${dishes.optionGroupIds}, ${id})` })
    .where(and(dishesOf(venueId), not(hasGroup), chosen))
    .returning({ groups: sql<number>`cardinality(${dishes.optionGroupIds})` });
  if (grown.some(({ groups }) => groups > limits.groupsPerDish)) {
    throw invalidInput({ field: 'optionGroupIds', rule: 'too_many', limit: limits.groupsPerDish });
  }
}
