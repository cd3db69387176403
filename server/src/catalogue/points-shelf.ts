import type { Page, ShelfDish } from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import { jsonObject } from '../database/json';
import { PAGE_SIZE, toPage } from '../database/queries';
import { dishes } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { forPoints, pointsDishFields } from '../menus/menu-rows';
import type { SharedAnswer } from '../platform/answers';
import { jsonBytes } from '../platform/json-bytes';
import { dishesOnMenu } from '../quotes/stored-venue';
import { takesOrders, toVenueBrief, venueRowJson } from '../venues/venue-rows';

const cachedShelf = createAnswerCache<Page<ShelfDish>>();

export function readPointsShelf(
  context: Context,
  { cityId, cursor = '0-0' }: { cityId: string; cursor?: string },
): SharedAnswer<Page<ShelfDish>> {
  return cachedShelf(context, `city:${cityId}`, cursor, async () => {
    const [pointsPrice, seq] = cursor.split('-').map(Number);
    const rows = await context.db
      .select({
        cursor: sql<string>`${dishes.pointsPrice} || '-' || ${dishes.seq}`,
        dish: jsonObject(pointsDishFields),
        venue: venueRowJson,
      })
      .from(dishes)
      .innerJoin(venues, dishesOnMenu)
      .where(
        and(
          eq(venues.cityId, cityId),
          takesOrders,
          forPoints,
          sql`(${dishes.pointsPrice}, ${dishes.seq}) > (${pointsPrice}, ${seq})`,
        ),
      )
      .orderBy(dishes.pointsPrice, dishes.seq)
      .limit(PAGE_SIZE + 1);
    const shelved = rows.map((row) => ({
      cursor: row.cursor,
      item: { venue: toVenueBrief(row.venue), ...row.dish },
    }));
    return { json: jsonBytes(toPage(shelved)) };
  });
}
