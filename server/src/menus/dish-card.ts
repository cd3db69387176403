import { toIso, type Dish, type DishCardDraft } from '@yuzhny-stol/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { dishes } from '../database/tables/menus';
import type { Actor } from '../platform/actor';
import { invalidInput } from '../platform/refusal';
import { lockMenu } from './lock-menu';
import { dishesOf, requireDishesWithinLimit, requireOwnParts } from './menu-checks';
import { dishFields } from './menu-rows';

/** What a field that the card leaves out becomes, since a card replaces what was stored. */
const blankDish = {
  description: null,
  photoUrl: null,
  portion: null,
  weightG: null,
  pointsPrice: null,
  available: true,
  optionGroupIds: [],
  archivedAt: null,
};

/** Takes several sizes off the menu at once. Those already gone are passed over. */
function archiveDishes(tx: Database, venueId: string, ids: string[], now: number): Promise<Dish[]> {
  return tx
    .update(dishes)
    .set({ archivedAt: toIso(now) })
    .where(and(dishesOf(venueId), inArray(dishes.id, ids)))
    .returning(dishFields);
}

/**
 * Stores every size of a dish as given, whatever became of it meanwhile, or none of them.
 * The caller names new sizes, so the same call made twice leaves the same records.
 */
export function saveDishCard(
  { db, clock }: Context,
  actor: Actor,
  venueId: string,
  { sizes, removedIds = [], ...shared }: DishCardDraft,
): Promise<Dish[]> {
  requireOperatorOf(actor, venueId);
  return db.transaction(async (tx) => {
    await lockMenu(tx, venueId);
    const optionGroupIds = sizes.flatMap((size) => size.optionGroupIds ?? []);
    await requireOwnParts(tx, venueId, { categoryId: shared.categoryId, optionGroupIds });
    await archiveDishes(tx, venueId, removedIds, clock());

    const saved: Dish[] = [];
    for (const [index, size] of sizes.entries()) {
      const fields = { ...blankDish, ...shared, ...size, venueId };
      const [dish] = await tx
        .insert(dishes)
        .values(fields)
        .onConflictDoUpdate({ target: dishes.id, set: fields, where: eq(dishes.venueId, venueId) })
        .returning(dishFields);
      if (!dish) throw invalidInput({ field: `sizes.${index}.id`, rule: 'other_venue' });
      saved.push(dish);
    }
    await requireDishesWithinLimit(tx, venueId);
    return saved;
  });
}

export function removeDishCard(
  { db, clock }: Context,
  actor: Actor,
  venueId: string,
  dishIds: string[],
): Promise<Dish[]> {
  requireOperatorOf(actor, venueId);
  return db.transaction(async (tx) => {
    await lockMenu(tx, venueId);
    return archiveDishes(tx, venueId, dishIds, clock());
  });
}
