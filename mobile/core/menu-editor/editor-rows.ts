import { dishCards, matchesSearch, type DishSizes, type MenuSection } from '@yuzhny-stol/contract';

/** A category's heading, or a dish under it with all its sizes. */
export type EditorRow = { section: MenuSection; dishCount: number } | DishSizes;

/** An empty category is listed too, to be filled, except during a search that it does not match. */
export function editorRows(menu: readonly MenuSection[], search: string): EditorRow[] {
  return menu.flatMap((section) => {
    const cards = dishCards(section.dishes);
    const heading = { section, dishCount: cards.length };
    if (matchesSearch(section.name, search)) return [heading, ...cards];
    const found = cards.filter(([{ name }]) => matchesSearch(name, search));
    return found.length > 0 ? [heading, ...found] : [];
  });
}
