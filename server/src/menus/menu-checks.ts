import { limits } from '@yuzhny-stol/contract';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { dishes, menuCategories, optionGroups } from '../database/tables/menus';
import { invalidInput } from '../platform/refusal';

// What these find stays true only while the menu is locked.

export function categoriesOf(venueId: string): SQL | undefined {
  return and(eq(menuCategories.venueId, venueId), isNull(menuCategories.archivedAt));
}

export function dishesOf(venueId: string): SQL | undefined {
  return and(eq(dishes.venueId, venueId), isNull(dishes.archivedAt));
}

/** Refuses a dish that points at a category or a group which the venue does not have. */
export async function requireOwnParts(
  tx: Database,
  venueId: string,
  { categoryId, optionGroupIds }: { categoryId?: string; optionGroupIds?: string[] },
): Promise<void> {
  if (categoryId) {
    const own = and(categoriesOf(venueId), eq(menuCategories.id, categoryId));
    if (!(await tx.$count(menuCategories, own))) {
      throw invalidInput({ field: 'categoryId', rule: 'other_venue' });
    }
  }
  if (optionGroupIds?.length) {
    const own = and(eq(optionGroups.venueId, venueId), inArray(optionGroups.id, optionGroupIds));
    if ((await tx.$count(optionGroups, own)) < new Set(optionGroupIds).size) {
      throw invalidInput({ field: 'optionGroupIds', rule: 'other_venue' });
    }
  }
}

export function requireCategoriesWithinLimit(count: number): void {
  const limit = limits.categoriesPerVenue;
  if (count > limit) throw invalidInput({ field: 'categories', rule: 'too_many', limit });
}

/** For after dishes were added: the refusal rolls them back. */
export async function requireDishesWithinLimit(tx: Database, venueId: string): Promise<void> {
  if ((await tx.$count(dishes, dishesOf(venueId))) > limits.dishesPerVenue) {
    throw invalidInput({ field: 'dishes', rule: 'too_many', limit: limits.dishesPerVenue });
  }
}
