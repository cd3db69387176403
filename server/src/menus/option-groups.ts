import {
  limits,
  optionGroupDraftSchema,
  type OptionGroup,
  type OptionGroupDraft,
} from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { onlyRow } from '../database/queries';
import { optionGroups } from '../database/tables/menus';
import type { Actor } from '../platform/actor';
import { parseInput } from '../platform/parse-input';
import { found, invalidInput } from '../platform/refusal';
import { placeGroup } from './group-dishes';
import { lockMenu, lockMenuOf } from './lock-menu';
import { groupFields } from './menu-rows';
import { replaceOptions } from './options';

async function readGroup(tx: Database, id: string): Promise<OptionGroup> {
  const [row] = await tx
    .select({ group: jsonObject(groupFields) })
    .from(optionGroups)
    .where(eq(optionGroups.id, id));
  return found(row, 'option group').group;
}

async function lockGroup(tx: Database, actor: Actor, id: string): Promise<OptionGroup> {
  await lockMenuOf(tx, actor, optionGroups, { id, what: 'option group' });
  return readGroup(tx, id);
}

/** Writes the group's options and its dishes, where the draft has them. */
async function fillGroup(
  tx: Database,
  group: Pick<OptionGroup, 'id' | 'venueId' | 'options'>,
  draft: Partial<OptionGroupDraft>,
): Promise<OptionGroup> {
  if (draft.options) await replaceOptions(tx, group, draft.options);
  if (draft.dishIds || draft.categoryIds) await placeGroup(tx, group, draft);
  return readGroup(tx, group.id);
}

export function addOptionGroup(
  db: Database,
  actor: Actor,
  venueId: string,
  draft: OptionGroupDraft,
): Promise<OptionGroup> {
  requireOperatorOf(actor, venueId);
  const { name, min, max } = draft;
  return db.transaction(async (tx) => {
    await lockMenu(tx, venueId);
    const limit = limits.groupsPerVenue;
    if ((await tx.$count(optionGroups, eq(optionGroups.venueId, venueId))) >= limit) {
      throw invalidInput({ field: 'optionGroups', rule: 'too_many', limit });
    }
    const added = await tx.insert(optionGroups).values({ venueId, name, min, max }).returning();
    return fillGroup(tx, { ...onlyRow(added), options: [] }, draft);
  });
}

export function editOptionGroup(
  db: Database,
  actor: Actor,
  id: string,
  changes: Partial<OptionGroupDraft>,
): Promise<OptionGroup> {
  return db.transaction(async (tx) => {
    const group = await lockGroup(tx, actor, id);
    // Judged as a whole, since the bounds depend on each other and on the number of options.
    const { name, min, max } = parseInput(optionGroupDraftSchema, { ...group, ...changes }, 'body');
    await tx.update(optionGroups).set({ name, min, max }).where(eq(optionGroups.id, id));
    return fillGroup(tx, group, changes);
  });
}

export function removeOptionGroup(db: Database, actor: Actor, id: string): Promise<OptionGroup> {
  return db.transaction(async (tx) => {
    const group = await lockGroup(tx, actor, id);
    await placeGroup(tx, group, { dishIds: [] });
    await tx.delete(optionGroups).where(eq(optionGroups.id, id));
    return group;
  });
}
