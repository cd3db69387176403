import { endpoints, type Dish, type DishDraft, type MenuCategory } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';
import type { QuickEdit } from '../quick-edit';

export function addCategory(venueId: string, name: string): Promise<MenuCategory> {
  return send(endpoints.addCategory, { params: { id: venueId }, body: { name } });
}

export function renameCategory(id: string, name: string): Promise<MenuCategory> {
  return send(endpoints.editCategory, { params: { id }, body: { name } });
}

export function removeCategory(id: string): Promise<MenuCategory> {
  return send(endpoints.removeCategory, { params: { id } });
}

export function addDish(venueId: string, draft: DishDraft): Promise<Dish> {
  return send(endpoints.addDish, { params: { id: venueId }, body: draft });
}

export function editDish(id: string, changes: Partial<DishDraft>): Promise<Dish> {
  return send(endpoints.editDish, { params: { id }, body: changes });
}

export function removeDish(id: string): Promise<Dish> {
  return send(endpoints.removeDish, { params: { id } });
}

export function sendQuickEdit(edit: QuickEdit): Promise<unknown> {
  if ('dish' in edit) return editDish(edit.dish.id, { available: edit.available });
  const { venueId, categoryIds } = edit;
  return send(endpoints.reorderCategories, { params: { id: venueId }, body: { categoryIds } });
}
