import { toIso, type Dish, type DishDraft } from '@yuzhny-stol/contract';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { changesTo, onlyRow } from '../database/queries';
import { dishes } from '../database/tables/menus';
import { found } from '../platform/refusal';
import { holdCategory } from './categories';
import { dishFields } from './menu-rows';

export function addDish(
  db: Database,
  actor: Actor,
  venueId: string,
  draft: DishDraft,
): Promise<Dish> {
  requireOperatorOf(actor, venueId);
  return db.transaction(async (tx) => {
    await holdCategory(tx, venueId, draft.categoryId);
    return onlyRow(
      await tx
        .insert(dishes)
        .values({ ...draft, venueId })
        .returning(dishFields),
    );
  });
}

export function editDish(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<DishDraft & { archivedAt: string }>,
): Promise<Dish> {
  const theDish = and(
    eq(dishes.id, id),
    inArray(dishes.venueId, actor.operatedVenueIds),
    isNull(dishes.archivedAt),
  );
  return db.transaction(async (tx) => {
    if (changes.categoryId) {
      const [dish] = await tx.select({ venueId: dishes.venueId }).from(dishes).where(theDish);
      await holdCategory(tx, found(dish, 'dish').venueId, changes.categoryId);
    }
    const [dish] = await tx
      .update(dishes)
      .set(changesTo(id, changes))
      .where(theDish)
      .returning(dishFields);
    return found(dish, 'dish');
  });
}

export function removeDish({ db, clock }: Context, actor: Actor, id: string): Promise<Dish> {
  return editDish(db, actor, id, { archivedAt: toIso(clock()) });
}
