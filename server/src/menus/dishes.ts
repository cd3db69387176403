import { toIso, type Dish, type DishDraft } from '@yuzhny-stol/contract';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { changesTo, onlyRow } from '../database/queries';
import { dishes } from '../database/tables/menus';
import { found } from '../platform/refusal';
import { lockMenu, lockMenuOf } from './lock-menu';
import { requireDishesWithinLimit, requireOwnParts } from './menu-checks';
import { dishFields } from './menu-rows';

export function addDish(
  db: Database,
  actor: Actor,
  venueId: string,
  draft: DishDraft,
): Promise<Dish> {
  requireOperatorOf(actor, venueId);
  return db.transaction(async (tx) => {
    await lockMenu(tx, venueId);
    await requireOwnParts(tx, venueId, draft);
    const added = await tx
      .insert(dishes)
      .values({ ...draft, venueId })
      .returning(dishFields);
    await requireDishesWithinLimit(tx, venueId);
    return onlyRow(added);
  });
}

async function updateDish(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<typeof dishes.$inferInsert>,
): Promise<Dish> {
  const [dish] = await db
    .update(dishes)
    .set(changesTo(id, changes))
    .where(
      and(
        eq(dishes.id, id),
        inArray(dishes.venueId, actor.operatedVenueIds),
        isNull(dishes.archivedAt),
      ),
    )
    .returning(dishFields);
  return found(dish, 'dish');
}

export function editDish(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<DishDraft>,
): Promise<Dish> {
  if (!changes.categoryId && !changes.optionGroupIds) return updateDish(db, actor, id, changes);
  return db.transaction(async (tx) => {
    const venueId = await lockMenuOf(tx, actor, dishes, { id, what: 'dish' });
    await requireOwnParts(tx, venueId, changes);
    return updateDish(tx, actor, id, changes);
  });
}

export function removeDish({ db, clock }: Context, actor: Actor, id: string): Promise<Dish> {
  return updateDish(db, actor, id, { archivedAt: toIso(clock()) });
}
