import { menuNameKey, toIso, type CategoryDraft, type MenuCategory } from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { changesTo, onlyRow } from '../database/queries';
import { dishes, menuCategories } from '../database/tables/menus';
import { found, invalidInput, Refusal } from '../platform/refusal';
import { lockMenu, lockMenuOf } from './lock-menu';
import { categoriesOf, dishesOf, requireCategoriesWithinLimit } from './menu-checks';
import { categoryFields } from './menu-rows';

function readCategories(tx: Database, venueId: string): Promise<MenuCategory[]> {
  return tx
    .select(categoryFields)
    .from(menuCategories)
    .where(categoriesOf(venueId))
    .orderBy(menuCategories.sort, menuCategories.id);
}

/** Namesakes that were stored before this rule may keep their name. */
async function requireFreeName(
  tx: Database,
  venueId: string,
  { id, name }: { id?: string; name: string },
): Promise<void> {
  const key = menuNameKey(name);
  const all = await readCategories(tx, venueId);
  const namesakes = all.filter((category) => menuNameKey(category.name) === key);
  if (namesakes.length > 0 && !namesakes.some((category) => category.id === id)) {
    throw new Refusal('already_exists', 'The menu already has a category of this name');
  }
}

async function updateCategory(
  tx: Database,
  venueId: string,
  id: string,
  changes: Partial<typeof menuCategories.$inferInsert>,
): Promise<MenuCategory> {
  const [category] = await tx
    .update(menuCategories)
    .set(changesTo(id, changes))
    .where(and(eq(menuCategories.id, id), categoriesOf(venueId)))
    .returning(categoryFields);
  return found(category, 'category');
}

export function addCategory(
  db: Database,
  actor: Actor,
  venueId: string,
  { name, sort }: CategoryDraft,
): Promise<MenuCategory> {
  requireOperatorOf(actor, venueId);
  const last = sql`(select coalesce(max(sort) + 1, 0) from ${menuCategories} where ${categoriesOf(venueId)})`;
  return db.transaction(async (tx) => {
    await lockMenu(tx, venueId);
    await requireFreeName(tx, venueId, { name });
    requireCategoriesWithinLimit(1 + (await tx.$count(menuCategories, categoriesOf(venueId))));
    return onlyRow(
      await tx
        .insert(menuCategories)
        .values({ venueId, name, sort: sort ?? last })
        .returning(categoryFields),
    );
  });
}

export function editCategory(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<CategoryDraft>,
): Promise<MenuCategory> {
  return db.transaction(async (tx) => {
    const venueId = await lockMenuOf(tx, actor, menuCategories, { id, what: 'category' });
    if (changes.name) await requireFreeName(tx, venueId, { id, name: changes.name });
    return updateCategory(tx, venueId, id, changes);
  });
}

export function removeCategory(
  { db, clock }: Context,
  actor: Actor,
  id: string,
): Promise<MenuCategory> {
  const archivedAt = toIso(clock());
  return db.transaction(async (tx) => {
    const venueId = await lockMenuOf(tx, actor, menuCategories, { id, what: 'category' });
    await tx
      .update(dishes)
      .set({ archivedAt })
      .where(and(dishesOf(venueId), eq(dishes.categoryId, id)));
    return updateCategory(tx, venueId, id, { archivedAt });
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
    await lockMenu(tx, venueId);
    const current = await readCategories(tx, venueId);
    const ids = new Set([...categoryIds, ...current.map(({ id }) => id)]);
    if (ids.size > current.length)
      throw invalidInput({ field: 'categoryIds', rule: 'other_venue' });
    const sort = sql`array_position(${sql.param([...ids])}::uuid[], ${menuCategories.id}) - 1`;
    await tx.update(menuCategories).set({ sort }).where(categoriesOf(venueId));
    return readCategories(tx, venueId);
  });
}
