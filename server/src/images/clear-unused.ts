import { DAY, toIso } from '@yuzhny-stol/contract';
import { inArray, lt, sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import { images } from '../database/tables/images';
import { dishes } from '../database/tables/menus';
import { promotions } from '../database/tables/promotions';
import { venues } from '../database/tables/venues';

/** Time enough to save the form that a picture was uploaded for, or to put it back. */
const KEPT_UNUSED = DAY;
const BATCH = 100;

/**
 * Notes which pictures nothing shows, and deletes those that stay so for a day. A deleted dish is
 * still shown as a promotion's gift. Orders show no dish's picture.
 */
export async function clearUnusedImages({ db, clock }: Context): Promise<void> {
  await db.execute(sql`
    with shown (id) as (
      select right(${dishes.photoUrl}, 32) from ${dishes} where ${dishes.archivedAt} is null
      union select right(${dishes.photoUrl}, 32)
        from ${promotions} join ${dishes} on ${dishes.id} = ${promotions.giftDishId}
      union select right(${venues.logoUrl}, 32) from ${venues})
    update ${images}
    set unused_since = case when shown.id is null then ${toIso(clock())}::timestamptz end
    from ${images} as stored left join shown using (id)
    where ${images.id} = stored.id and (shown.id is null) = (${images.unusedSince} is null)`);

  const isOverdue = lt(images.unusedSince, toIso(clock() - KEPT_UNUSED));
  const batch = db.select({ id: images.id }).from(images).where(isOverdue).limit(BATCH);
  // Asked again of each row, in case it is being uploaded anew at this moment.
  const clear = db.delete(images).where(sql`${inArray(images.id, batch)} and ${isOverdue}`);
  while ((await clear.returning({ id: images.id })).length === BATCH);
}
