import {
  importedFields,
  limits,
  menuNameKey,
  visibleLine,
  visibleText,
  type DishChange,
  type ImportOutcome,
} from '@yuzhny-stol/contract';
import { requireCategoriesWithinLimit } from '../menus/menu-checks';
import { invalidInput } from '../platform/refusal';
import type { FileDish } from './entries/entry';
import { cardKey } from './entries/gather-cards';
import { sizeKey, splitName } from './entries/sizes';
import { groupBy } from './group-by';
import { DEFAULT_CATEGORY, pairDishes } from './pair-dishes';
import type { MenuFile } from './read-menu-file';
import type { StoredDish, StoredMenu } from './stored-menu';

/** A dish as the import leaves it. A new one has no id yet, nor has a new category. */
export type PlannedDish = Omit<StoredDish, 'id' | 'categoryId' | 'venueId'> & {
  id?: string;
  categoryId?: string;
  outcome: ImportOutcome;
  changes: DishChange[];
};

/** Text that was stored before today's tidying of input is the same as its tidy form. */
function differs({ field, from, to }: DishChange): boolean {
  if (from === to) return false;
  if (field === 'category') return menuNameKey(String(from)) !== menuNameKey(String(to));
  if (field === 'description') return visibleText(String(from ?? '')) !== (to ?? '');
  return typeof from === 'string' ? visibleLine(from) !== to : true;
}

/** A label that only repeats the weight follows it. */
function portionAfter(wanted: FileDish, stored: StoredDish): string | null | undefined {
  if (wanted.portion !== undefined || !wanted.weightG || wanted.weightG === stored.weightG)
    return wanted.portion;
  return /^\d+g$/.test(sizeKey(stored.portion)) ? `${wanted.weightG} г` : undefined;
}

/** A file with one size of a card may have it in the name. That must not take it off the card. */
function nameAfter(wanted: FileDish, stored: StoredDish): string {
  const isOnCard =
    !wanted.id &&
    stored.portion !== null &&
    menuNameKey(splitName(wanted.name).name) === menuNameKey(stored.name);
  return isOnCard && menuNameKey(wanted.name) !== menuNameKey(stored.name)
    ? stored.name
    : wanted.name;
}

function planChange(wanted: FileDish, stored: StoredDish): PlannedDish {
  const after = {
    ...wanted,
    category: wanted.category ?? undefined,
    name: nameAfter(wanted, stored),
    portion: portionAfter(wanted, stored),
  };
  const changes = importedFields
    .flatMap((field) => {
      const to = after[field];
      return to === undefined ? [] : [{ field, from: stored[field], to }];
    })
    .filter(differs);
  const changed = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  return {
    ...stored,
    ...changed,
    categoryId: 'category' in changed ? undefined : stored.categoryId,
    outcome: changes.length > 0 ? 'changed' : 'unchanged',
    changes,
  };
}

/** A new size of a dish on the menu takes what its sizes share. */
function planAddition(wanted: FileDish, sibling: PlannedDish | undefined): PlannedDish {
  return {
    category: wanted.category ?? sibling?.category ?? DEFAULT_CATEGORY,
    name: wanted.name,
    price: wanted.price,
    portion: wanted.portion ?? null,
    weightG: wanted.weightG ?? null,
    description:
      wanted.description === undefined ? (sibling?.description ?? null) : wanted.description,
    available: wanted.available ?? true,
    pointsPrice: wanted.pointsPrice ?? null,
    photoUrl: sibling?.photoUrl ?? null,
    optionGroupIds: sibling?.optionGroupIds ?? [],
    outcome: 'added',
    changes: [],
  };
}

function planAbsence(stored: StoredDish, markSoldOut: boolean): PlannedDish {
  const changes: DishChange[] =
    markSoldOut && stored.available ? [{ field: 'available', from: true, to: false }] : [];
  return { ...stored, available: stored.available && !markSoldOut, outcome: 'absent', changes };
}

/** What a file would do to a menu: its dishes in its order, then those that it lacks. Pure. */
export function planImport(
  file: MenuFile,
  menu: StoredMenu,
  markAbsentSoldOut = false,
): PlannedDish[] {
  const pairs = pairDishes(file.dishes, menu.dishes);
  if (menu.dishes.length + file.dishes.length - pairs.size > limits.dishesPerVenue) {
    throw invalidInput({ field: 'dishes', rule: 'too_many', limit: limits.dishesPerVenue });
  }
  const kept = new Map([...pairs].map(([wanted, stored]) => [wanted, planChange(wanted, stored)]));

  // A dish whose row could not be taken is in the file all the same, so it is not called absent.
  const bareName = (name: string): string => menuNameKey(splitName(name).name);
  const refused = new Set(
    file.problems.filter(({ reason }) => reason !== 'repeat').map(({ name }) => bareName(name)),
  );
  const paired = new Set(pairs.values());
  const absent = menu.dishes
    .filter((dish) => !paired.has(dish) && !refused.has(bareName(dish.name)))
    .map((dish) => planAbsence(dish, markAbsentSoldOut));

  const staying = [...kept.values(), ...absent];
  const byCard = groupBy(staying, ({ category, name }) => cardKey(category, name));
  const byName = groupBy([...kept.values()], ({ name }) => menuNameKey(name));
  const siblingOf = ({ category, name }: FileDish): PlannedDish | undefined =>
    (category === null ? byName.get(menuNameKey(name)) : byCard.get(cardKey(category, name)))?.[0];
  const plan = [
    ...file.dishes.map((dish) => kept.get(dish) ?? planAddition(dish, siblingOf(dish))),
    ...absent,
  ];
  const names = [
    ...menu.categories.map(({ name }) => name),
    ...plan.map(({ category }) => category),
  ];
  requireCategoriesWithinLimit(new Set(names.map(menuNameKey)).size);
  return plan;
}
