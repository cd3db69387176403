import {
  toIso,
  type EndpointInput,
  type endpoints,
  type Gift,
  type PromotionListing,
  type PromotionPreview,
} from '@yuzhny-stol/contract';
import { and, eq } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { onlyRow } from '../database/queries';
import { dishes } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { invalidInput } from '../platform/refusal';
import { whyNeverWins } from '../pricing/never-wins';
import { offerOf } from '../pricing/offers';
import { giftFields, promotionsAhead } from './promotion-rows';

/** The greatest id there is, so that an exact copy of another promotion loses the tie to it. */
const UNSAVED_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const TYPICAL_ORDER = 1000;

/** A dish that has left the menu is still found, and counts as sold out. */
async function readGift(db: Database, venueId: string, dishId: string): Promise<Gift> {
  const [gift] = await db
    .select(giftFields)
    .from(dishes)
    .where(and(eq(dishes.id, dishId), eq(dishes.venueId, venueId)));
  if (!gift) throw invalidInput({ field: 'giftDishId', rule: 'other_venue' });
  return gift;
}

export async function previewPromotion(
  { db, clock }: Context,
  actor: Actor,
  { params, query, body }: EndpointInput<typeof endpoints.previewPromotion>,
): Promise<PromotionPreview> {
  requireOperatorOf(actor, params.id);
  const now = clock();
  const { minOrder, deliveryFee } = venues;
  const { venue } = onlyRow(
    await db
      .select({
        venue: jsonObject({ minOrder, deliveryFee, promotions: promotionsAhead(toIso(now)) }),
      })
      .from(venues)
      .where(eq(venues.id, params.id)),
  );
  const rivals = venue.promotions.filter(({ id }) => id !== query.replaces);

  const draft = { minOrder: 0, active: true, ...body };
  const promotion = {
    ...draft,
    id: query.replaces ?? UNSAVED_ID,
    venueId: params.id,
    threshold: Math.max(draft.minOrder, venue.minOrder),
    gift: draft.giftDishId ? await readGift(db, params.id, draft.giftDishId) : null,
  } as PromotionListing;
  const amount = Math.max(promotion.threshold, TYPICAL_ORDER);
  return {
    promotion,
    amount,
    offer: offerOf({ ...venue, promotions: [promotion] }, promotion, amount),
    warning: whyNeverWins(venue, promotion, rivals, now),
  };
}
