import {
  promotionDraftSchema,
  type PromotionDraft,
  type PromotionListing,
} from '@yuzhny-stol/contract';
import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Actor } from '../platform/actor';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { dishes } from '../database/tables/menus';
import { promotions } from '../database/tables/promotions';
import { venues } from '../database/tables/venues';
import { parseInput } from '../platform/parse-input';
import { found, invalidInput } from '../platform/refusal';
import { listingFields } from './promotion-rows';

function listings(db: Database, which: SQL): Promise<PromotionListing[]> {
  return db
    .select(listingFields)
    .from(promotions)
    .innerJoin(venues, eq(venues.id, promotions.venueId))
    .where(which)
    .orderBy(desc(promotions.endsAt), promotions.id);
}

/** Drops what belongs to another type, as a form leaves it behind when the type is switched. */
export function ownFieldsOnly(draft: PromotionDraft): PromotionDraft {
  return {
    ...draft,
    value: draft.type === 'percent' ? draft.value : null,
    giftDishId: draft.type === 'gift_dish' ? draft.giftDishId : null,
  };
}

async function requireGiftOnMenu(db: Database, venueId: string, dishId: string): Promise<void> {
  const onMenu = and(eq(dishes.id, dishId), eq(dishes.venueId, venueId), isNull(dishes.archivedAt));
  if (!(await db.$count(dishes, onMenu)))
    throw invalidInput({ field: 'giftDishId', rule: 'other_venue' });
}

export function listVenuePromotions(
  db: Database,
  actor: Actor,
  venueId: string,
): Promise<PromotionListing[]> {
  requireOperatorOf(actor, venueId);
  return listings(db, eq(promotions.venueId, venueId));
}

export async function addPromotion(
  db: Database,
  actor: Actor,
  venueId: string,
  draft: PromotionDraft,
): Promise<PromotionListing> {
  requireOperatorOf(actor, venueId);
  const fields = ownFieldsOnly(draft);
  if (fields.giftDishId) await requireGiftOnMenu(db, venueId, fields.giftDishId);
  const { id } = onlyRow(
    await db
      .insert(promotions)
      .values({ ...fields, venueId })
      .returning(),
  );
  return onlyRow(await listings(db, eq(promotions.id, id)));
}

export function editPromotion(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<PromotionDraft>,
): Promise<PromotionListing> {
  const thePromotion = eq(promotions.id, id);
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(promotions)
      .where(and(thePromotion, inArray(promotions.venueId, actor.operatedVenueIds)))
      .for('no key update');
    const stored = found(row, 'promotion');
    const fields = ownFieldsOnly(
      parseInput(promotionDraftSchema, { ...stored, ...changes }, 'body'),
    );
    // A gift that has since left the menu must not stop the promotion from being ended.
    if (fields.giftDishId && fields.giftDishId !== stored.giftDishId) {
      await requireGiftOnMenu(tx, stored.venueId, fields.giftDishId);
    }
    await tx.update(promotions).set(fields).where(thePromotion);
    return onlyRow(await listings(tx, thePromotion));
  });
}
