import type { Dish, MenuSection } from '@yuzhny-stol/contract';

/** A change made with one tap, which the editor shows before the server has answered. */
export type QuickEdit = { venueId: string } & (
  { dish: Pick<Dish, 'id' | 'name'>; available: boolean } | { categoryIds: string[] }
);

/** Untouched dishes keep their identity, so that their rows are not drawn again. */
export function applyQuickEdit(menu: MenuSection[], edit: QuickEdit): MenuSection[] {
  if ('dish' in edit) {
    return menu.map((section) => ({
      ...section,
      dishes: section.dishes.map((dish) =>
        dish.id === edit.dish.id ? { ...dish, available: edit.available } : dish,
      ),
    }));
  }
  return [
    ...edit.categoryIds.flatMap((id) => menu.filter((section) => section.id === id)),
    ...menu.filter(({ id }) => !edit.categoryIds.includes(id)),
  ];
}

/** The order of the categories once one of them has moved a step up (−1) or down (1). */
export function orderAfterMove(menu: MenuSection[], index: number, step: -1 | 1): string[] {
  const ids = menu.map(({ id }) => id);
  ids.splice(index + step, 0, ...ids.splice(index, 1));
  return ids;
}
