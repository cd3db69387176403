import {
  toIso,
  type EditedPromotion,
  type EndpointResult,
  type endpoints,
} from '@yuzhny-stol/contract';
import { and, desc, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { PAGE_SIZE, toPage } from '../database/queries';
import { promotions } from '../database/tables/promotions';
import { venues } from '../database/tables/venues';
import type { Actor } from '../platform/actor';
import { found } from '../platform/refusal';
import { editedPromotionJson, isAhead } from './promotion-rows';

type VenuePromotions = EndpointResult<typeof endpoints.venuePromotions>;

/** Latest end first. */
async function readPromotions(
  db: Database,
  which: SQL | undefined,
  page?: { offset: number; limit: number },
): Promise<EditedPromotion[]> {
  const query = db
    .select({ promotion: editedPromotionJson })
    .from(promotions)
    .innerJoin(venues, eq(venues.id, promotions.venueId))
    .where(which)
    .orderBy(desc(sql`coalesce(${promotions.endedAt}, ${promotions.endsAt})`), promotions.id);
  const rows = await (page ? query.limit(page.limit).offset(page.offset) : query);
  return rows.map(({ promotion }) => promotion);
}

export async function readPromotion(
  db: Database,
  actor: Actor,
  id: string,
): Promise<EditedPromotion> {
  const mine = inArray(promotions.venueId, actor.operatedVenueIds);
  const [promotion] = await readPromotions(db, and(eq(promotions.id, id), mine));
  return found(promotion, 'promotion');
}

/** The live and planned ones are capped, so the first page holds them all. Ended ones are paged. */
export async function readVenuePromotions(
  { db, clock }: Context,
  actor: Actor,
  venueId: string,
  cursor?: string,
): Promise<VenuePromotions> {
  requireOperatorOf(actor, venueId);
  const ofVenue = eq(promotions.venueId, venueId);
  const ahead = isAhead(toIso(clock()));
  const offset = Number(cursor ?? 0);
  const [running, ended] = await Promise.all([
    cursor ? [] : readPromotions(db, and(ofVenue, ahead)),
    readPromotions(db, and(ofVenue, not(ahead)), { offset, limit: PAGE_SIZE + 1 }),
  ]);
  const page = toPage(ended.map((item, index) => ({ item, cursor: offset + index + 1 })));
  return { items: [...running, ...page.items], nextCursor: page.nextCursor };
}
