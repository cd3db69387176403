import { toIso, type CategoryDraft, type MenuCategory } from '@yuzhny-stol/contract';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { changesTo, onlyRow } from '../database/queries';
import { dishes, menuCategories } from '../database/tables/menus';
import { found, invalidInput } from '../platform/refusal';
import { categoryFields } from './menu-rows';

function onMenuOf(venueId: string): SQL | undefined {
  return and(eq(menuCategories.venueId, venueId), isNull(menuCategories.archivedAt));
}

/** Keeps the category from being removed until the transaction ends. */
export async function holdCategory(
  tx: Database,
  venueId: string,
  categoryId: string,
): Promise<void> {
  const [category] = await tx
    .select({ id: menuCategories.id })
    .from(menuCategories)
    .where(and(onMenuOf(venueId), eq(menuCategories.id, categoryId)))
    .for('share');
  if (!category) throw invalidInput({ field: 'categoryId', rule: 'other_venue' });
}

export async function addCategory(
  db: Database,
  actor: Actor,
  venueId: string,
  { name, sort }: CategoryDraft,
): Promise<MenuCategory> {
  requireOperatorOf(actor, venueId);
  const last = sql`(select coalesce(max(sort) + 1, 0) from ${menuCategories} where ${onMenuOf(venueId)})`;
  return onlyRow(
    await db
      .insert(menuCategories)
      .values({ venueId, name, sort: sort ?? last })
      .returning(categoryFields),
  );
}

export async function editCategory(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<CategoryDraft & { archivedAt: string }>,
): Promise<MenuCategory> {
  const [category] = await db
    .update(menuCategories)
    .set(changesTo(id, changes))
    .where(
      and(
        eq(menuCategories.id, id),
        inArray(menuCategories.venueId, actor.operatedVenueIds),
        isNull(menuCategories.archivedAt),
      ),
    )
    .returning(categoryFields);
  return found(category, 'category');
}

export function removeCategory(
  { db, clock }: Context,
  actor: Actor,
  id: string,
): Promise<MenuCategory> {
  const archivedAt = toIso(clock());
  return db.transaction(async (tx) => {
    const category = await editCategory(tx, actor, id, { archivedAt });
    await tx
      .update(dishes)
      .set({ archivedAt })
      .where(
        and(
          eq(dishes.venueId, category.venueId),
          eq(dishes.categoryId, id),
          isNull(dishes.archivedAt),
        ),
      );
    return category;
  });
}

/** A category that the list lacks, added meanwhile by a colleague, keeps its place after them. */
export function reorderCategories(
  db: Database,
  actor: Actor,
  venueId: string,
  categoryIds: string[],
): Promise<MenuCategory[]> {
  requireOperatorOf(actor, venueId);
  return db.transaction(async (tx) => {
    // Locked by id: two reorderings that each locked in the order they saw could deadlock.
    const current = await tx
      .select({ id: menuCategories.id, sort: menuCategories.sort })
      .from(menuCategories)
      .where(onMenuOf(venueId))
      .orderBy(menuCategories.id)
      .for('no key update');
    current.sort((a, b) => a.sort - b.sort);
    const ids = new Set([...categoryIds, ...current.map(({ id }) => id)]);
    if (ids.size > current.length)
      throw invalidInput({ field: 'categoryIds', rule: 'other_venue' });
    const reordered: MenuCategory[] = [];
    for (const id of ids)
      reordered.push(await editCategory(tx, actor, id, { sort: reordered.length }));
    return reordered;
  });
}
