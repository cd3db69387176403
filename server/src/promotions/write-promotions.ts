import {
  limits,
  promotionDraftSchema,
  promotionPhase,
  toIso,
  type EditedPromotion,
  type PromotionDraft,
} from '@yuzhny-stol/contract';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { dishes } from '../database/tables/menus';
import { promotions } from '../database/tables/promotions';
import { venues } from '../database/tables/venues';
import type { Actor } from '../platform/actor';
import { parseInput } from '../platform/parse-input';
import { found, invalidInput } from '../platform/refusal';
import { isAhead } from './promotion-rows';
import { readPromotion } from './read-promotions';

async function requireGiftOnMenu(db: Database, venueId: string, dishId: string): Promise<void> {
  const onMenu = and(eq(dishes.id, dishId), eq(dishes.venueId, venueId), isNull(dishes.archivedAt));
  if (!(await db.$count(dishes, onMenu)))
    throw invalidInput({ field: 'giftDishId', rule: 'other_venue' });
}

function isOver({ active = true, startsAt, endsAt }: PromotionDraft, now: number): boolean {
  return promotionPhase({ active, startsAt, endsAt }, now) === 'ended';
}

/** The venue's row stays locked until the commit, so two calls cannot both take the last place. */
async function requireRoomForOneMore(tx: Database, venueId: string, now: number): Promise<void> {
  await tx
    .select({ id: venues.id })
    .from(venues)
    .where(eq(venues.id, venueId))
    .for('no key update');
  const limit = limits.promotionsPerVenue;
  const taken = await tx.$count(
    promotions,
    and(eq(promotions.venueId, venueId), isAhead(toIso(now))),
  );
  if (taken >= limit) throw invalidInput({ field: 'promotions', rule: 'too_many', limit });
}

export function addPromotion(
  { db, clock }: Context,
  actor: Actor,
  venueId: string,
  draft: PromotionDraft,
): Promise<EditedPromotion> {
  requireOperatorOf(actor, venueId);
  const now = clock();
  return db.transaction(async (tx) => {
    if (draft.giftDishId) await requireGiftOnMenu(tx, venueId, draft.giftDishId);
    if (!isOver(draft, now)) await requireRoomForOneMore(tx, venueId, now);
    const { id } = onlyRow(
      await tx
        .insert(promotions)
        .values({ ...draft, venueId })
        .returning({ id: promotions.id }),
    );
    return readPromotion(tx, actor, id);
  });
}

export function editPromotion(
  { db, clock }: Context,
  actor: Actor,
  id: string,
  changes: Partial<PromotionDraft>,
): Promise<EditedPromotion> {
  const thePromotion = eq(promotions.id, id);
  const now = clock();
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(promotions)
      .where(and(thePromotion, inArray(promotions.venueId, actor.operatedVenueIds)))
      .for('no key update');
    const stored = found(row, 'promotion');
    const draft = parseInput(promotionDraftSchema, { ...stored, ...changes }, 'body');
    // A gift that has since left the menu must not stop the promotion from being ended.
    if (draft.giftDishId && draft.giftDishId !== stored.giftDishId) {
      await requireGiftOnMenu(tx, stored.venueId, draft.giftDishId);
    }
    const wasOver = isOver(stored, now);
    if (wasOver && !isOver(draft, now)) await requireRoomForOneMore(tx, stored.venueId, now);

    const stoppedAt = wasOver ? stored.endedAt : toIso(now);
    await tx
      .update(promotions)
      .set({ ...draft, endedAt: draft.active ? null : stoppedAt })
      .where(thePromotion);
    return readPromotion(tx, actor, id);
  });
}
