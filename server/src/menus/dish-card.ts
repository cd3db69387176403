import { menuNameKey, toIso, type Dish, type DishCardDraft } from '@yuzhny-stol/contract';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { dishes } from '../database/tables/menus';
import type { Actor } from '../platform/actor';
import { invalidInput, Refusal } from '../platform/refusal';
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

const labelOf = ({ name, portion, weightG }: Pick<Dish, 'name' | 'portion' | 'weightG'>): string =>
  [menuNameKey(name), menuNameKey(portion ?? '').replaceAll(' ', ''), weightG].join('\n');

/**
 * A customer has to tell sizes apart by more than the price. The calls for a single dish take such
 * twins, as they always have, so those of other cards are let be.
 */
async function requireDistinctSizes(
  tx: Database,
  venueId: string,
  categoryId: string,
  saved: Dish[],
): Promise<void> {
  const { name, portion, weightG, id } = dishes;
  const savedIds = saved.map((size) => size.id);
  const others = await tx
    .select({ name, portion, weightG })
    .from(dishes)
    .where(and(dishesOf(venueId), eq(dishes.categoryId, categoryId), notInArray(id, savedIds)));
  const taken = new Set(others.map(labelOf));
  for (const [index, label] of saved.map(labelOf).entries()) {
    if (taken.has(label)) {
      const message = 'The category already has this dish in this size';
      throw new Refusal('already_exists', message, { size: index });
    }
    taken.add(label);
  }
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
    await requireDistinctSizes(tx, venueId, shared.categoryId, saved);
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
