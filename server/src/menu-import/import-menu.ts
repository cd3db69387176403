import {
  menuNameKey,
  type ImportOutcome,
  type MenuImport,
  type MenuImportQuery,
} from '@yuzhny-stol/contract';
import { requireOperatorOf } from '../auth/caller';
import type { Database } from '../database/engine';
import { lockMenu } from '../menus/lock-menu';
import type { Actor } from '../platform/actor';
import { applyPlan } from './apply-plan';
import { planImport, type PlannedDish } from './plan-import';
import type { MenuFile } from './read-menu-file';
import { readInOwnProcess } from './reader-process';
import { readStoredMenu, type StoredMenu } from './stored-menu';

function describePlan(plan: PlannedDish[], { problems, columns }: MenuFile): MenuImport {
  const countOf = (wanted: ImportOutcome): number =>
    plan.filter(({ outcome }) => outcome === wanted).length;
  return {
    added: countOf('added'),
    changed: countOf('changed'),
    unchanged: countOf('unchanged'),
    absent: countOf('absent'),
    problems,
    columns,
    dishes: plan.map(
      ({ outcome, category, name, portion, weightG, price, available, changes }) => ({
        outcome,
        category,
        name,
        portion,
        weightG,
        price,
        available,
        changes,
      }),
    ),
  };
}

/** A name that is a category's too says nothing about a row. */
function dishNamesOf({ dishes, categories }: StoredMenu): Set<string> {
  const names = new Set(dishes.map(({ name }) => menuNameKey(name)));
  for (const { name } of categories) names.delete(menuNameKey(name));
  return names;
}

/** Says what a file would do to the menu and, with `apply`, does all of it or nothing. */
export async function importMenu(
  db: Database,
  actor: Actor,
  venueId: string,
  bytes: Buffer,
  { apply, markAbsentSoldOut, ...options }: MenuImportQuery,
): Promise<MenuImport> {
  requireOperatorOf(actor, venueId);
  const stored = await readStoredMenu(db, venueId);
  const file = await readInOwnProcess(bytes, { ...options, knownDishes: dishNamesOf(stored) });
  if (!apply) return describePlan(planImport(file, stored, markAbsentSoldOut), file);

  return db.transaction(async (tx) => {
    await lockMenu(tx, venueId);
    const menu = await readStoredMenu(tx, venueId, true);
    const plan = planImport(file, menu, markAbsentSoldOut);
    await applyPlan(tx, venueId, menu.categories, plan);
    return describePlan(plan, file);
  });
}
