import {
  menuNameKey,
  type DishOption,
  type OptionDraft,
  type OptionGroup,
  type OptionGroupDraft,
} from '@yuzhny-stol/contract';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { changesTo } from '../database/queries';
import { options } from '../database/tables/menus';
import type { Actor } from '../platform/actor';
import { found } from '../platform/refusal';
import { optionFields } from './menu-rows';

type Drafts = OptionGroupDraft['options'];

/** For each draft, the stored option that it stands for, so that carts which hold it stay good. */
function matchStored(drafts: Drafts, stored: readonly DishOption[]): (DishOption | undefined)[] {
  const unmatched = [...stored];
  const take = (fits: (option: DishOption) => boolean): DishOption | undefined => {
    const place = unmatched.findIndex(fits);
    return place < 0 ? undefined : unmatched.splice(place, 1)[0];
  };
  const byId = drafts.map(({ id }) => take((option) => option.id === id));
  return drafts.map(({ name }, index) => {
    const key = menuNameKey(name);
    return byId[index] ?? take((option) => menuNameKey(option.name) === key);
  });
}

/** Makes the group's options these, in this order. The menu must be locked. */
export async function replaceOptions(
  tx: Database,
  group: Pick<OptionGroup, 'id' | 'venueId' | 'options'>,
  drafts: Drafts,
): Promise<void> {
  const stored = matchStored(drafts, group.options);
  const keptIds = stored.flatMap((option) => option?.id ?? []);
  await tx
    .delete(options)
    .where(and(eq(options.groupId, group.id), notInArray(options.id, keptIds)));
  await tx
    .insert(options)
    .values(
      drafts.map(({ name, price, available }, position) => ({
        id: stored[position]?.id,
        groupId: group.id,
        venueId: group.venueId,
        position,
        name,
        price,
        available: available ?? stored[position]?.available,
      })),
    )
    .onConflictDoUpdate({
      target: options.id,
      set: {
        position: sql`excluded.position`,
        name: sql`excluded.name`,
        price: sql`excluded.price`,
        available: sql`excluded.available`,
      },
    });
}

export async function editOption(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<OptionDraft>,
): Promise<DishOption> {
  const [option] = await db
    .update(options)
    .set(changesTo(id, changes))
    .where(and(eq(options.id, id), inArray(options.venueId, actor.operatedVenueIds)))
    .returning(optionFields);
  return found(option, 'option');
}
