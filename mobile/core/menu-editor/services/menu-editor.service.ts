import {
  endpoints,
  type Dish,
  type DishCardDraft,
  type MenuCategory,
  type OptionGroup,
  type OptionGroupDraft,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';
import type { RecordWrites } from '@/core/staff/record-saver';
import type { QuickEdit } from '../quick-edit';

export function categoryWrites(venueId: string, id?: string): RecordWrites<string, MenuCategory> {
  return {
    id,
    add: (name, headers) =>
      send(endpoints.addCategory, { params: { id: venueId }, body: { name }, headers }),
    edit: (id, name) => send(endpoints.editCategory, { params: { id }, body: { name } }),
  };
}

export function removeCategory(id: string): Promise<MenuCategory> {
  return send(endpoints.removeCategory, { params: { id } });
}

export async function saveDishCard(venueId: string, body: DishCardDraft): Promise<Dish[]> {
  return (await send(endpoints.saveDishCard, { params: { id: venueId }, body })).items;
}

export async function removeDishCard(venueId: string, dishIds: string[]): Promise<Dish[]> {
  const input = { params: { id: venueId }, query: { dishIds } };
  return (await send(endpoints.removeDishCard, input)).items;
}

export function groupWrites(
  venueId: string,
  id?: string,
): RecordWrites<OptionGroupDraft, OptionGroup> {
  return {
    id,
    add: (body, headers) =>
      send(endpoints.addOptionGroup, { params: { id: venueId }, body, headers }),
    edit: (id, body) => send(endpoints.editOptionGroup, { params: { id }, body }),
  };
}

export function removeGroup(id: string): Promise<OptionGroup> {
  return send(endpoints.removeOptionGroup, { params: { id } });
}

export function sendQuickEdit(edit: QuickEdit): Promise<unknown> {
  if (edit.kind === 'order') {
    const { venueId, categoryIds } = edit;
    return send(endpoints.reorderCategories, { params: { id: venueId }, body: { categoryIds } });
  }
  const input = { params: { id: edit.id }, body: { available: edit.available } };
  return edit.kind === 'dish' ? send(endpoints.editDish, input) : send(endpoints.editOption, input);
}
