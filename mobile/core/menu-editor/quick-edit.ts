import type { MenuSection, VenuePage } from '@yuzhny-stol/contract';

export type EditedMenu = Pick<VenuePage, 'categories' | 'optionGroups'>;

/** `name` is for the message, should it fail. */
export interface StockChange {
  kind: 'dish' | 'option';
  id: string;
  name: string;
  available: boolean;
}

/** A change made with one tap, which the editor shows before the server has answered. */
export type QuickEdit = { venueId: string } & (
  StockChange | { kind: 'order'; categoryIds: string[] }
);

function switched<Item extends { id: string }>(
  items: Item[],
  { id, available }: StockChange,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, available } : item));
}

/** Untouched dishes and options keep their identity, so that their rows are not drawn again. */
export function applyQuickEdit<Menu extends EditedMenu>(menu: Menu, edit: QuickEdit): Menu {
  const { categories, optionGroups } = menu;
  switch (edit.kind) {
    case 'dish':
      return {
        ...menu,
        categories: categories.map((section) => ({
          ...section,
          dishes: switched(section.dishes, edit),
        })),
      };
    case 'option':
      return {
        ...menu,
        optionGroups: optionGroups.map((group) => ({
          ...group,
          options: switched(group.options, edit),
        })),
      };
    case 'order':
      return {
        ...menu,
        categories: [
          ...edit.categoryIds.flatMap((id) => categories.filter((section) => section.id === id)),
          ...categories.filter(({ id }) => !edit.categoryIds.includes(id)),
        ],
      };
  }
}

/** The order of the categories once one of them has moved a step up (−1) or down (1). */
export function orderAfterMove(menu: MenuSection[], index: number, step: -1 | 1): string[] {
  const ids = menu.map(({ id }) => id);
  ids.splice(index + step, 0, ...ids.splice(index, 1));
  return ids;
}
