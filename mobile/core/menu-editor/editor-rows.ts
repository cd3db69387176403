import { matchesSearch, type Dish, type MenuSection } from '@yuzhny-stol/contract';

/** A category's heading, or a dish under it. */
export type EditorRow = MenuSection | Dish;

/** An empty category is listed too, to be filled, except during a search that it does not match. */
export function editorRows(menu: readonly MenuSection[], search: string): EditorRow[] {
  return menu.flatMap((section) => {
    if (matchesSearch(section.name, search)) return [section, ...section.dishes];
    const found = section.dishes.filter(({ name }) => matchesSearch(name, search));
    return found.length > 0 ? [section, ...found] : [];
  });
}
