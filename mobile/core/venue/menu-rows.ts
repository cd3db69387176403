import { matchesSearch, type Dish, type MenuSection } from '@yuzhny-stol/contract';

/** The section that repeats, after the venue's own categories, the dishes that points can buy. */
export const POINTS_SECTION = 'points';

export interface HeadingRow {
  kind: 'heading';
  key: string;
  name: string;
}

export interface DishRow {
  kind: 'dish';
  key: string;
  dish: Dish;
  forPoints: boolean;
}

export type MenuRow = HeadingRow | DishRow;

export interface MenuStop {
  id: string;
  name: string;
  /** Where its heading is among the rows. */
  index: number;
}

export interface MenuLayout {
  rows: MenuRow[];
  stops: MenuStop[];
}

type Section = Pick<MenuSection, 'id' | 'name' | 'dishes'>;

function layOut(sections: readonly Section[]): MenuLayout {
  const rows: MenuRow[] = [];
  const stops: MenuStop[] = [];
  for (const { id, name, dishes } of sections) {
    if (dishes.length === 0) continue;
    stops.push({ id, name, index: rows.length });
    rows.push({ kind: 'heading', key: id, name });
    for (const dish of dishes) {
      rows.push({ kind: 'dish', key: `${id}/${dish.id}`, dish, forPoints: id === POINTS_SECTION });
    }
  }
  return { rows, stops };
}

export function wholeMenu(categories: readonly Section[], pointsTitle: string): MenuLayout {
  const dishes = categories.flatMap((category) =>
    category.dishes.filter((dish) => dish.pointsPrice !== null),
  );
  return layOut([...categories, { id: POINTS_SECTION, name: pointsTitle, dishes }]);
}

/** The category's name counts too: "пицца маргарита" finds a dish named just «Маргарита». */
export function searchMenu(categories: readonly Section[], search: string): MenuRow[] {
  const found = categories.map((category) => ({
    ...category,
    dishes: category.dishes.filter(({ name, description }) =>
      matchesSearch(`${category.name} ${name} ${description ?? ''}`, search),
    ),
  }));
  return layOut(found).rows;
}

export function findDish(categories: readonly Section[], id: string): Dish | undefined {
  return categories.flatMap(({ dishes }) => dishes).find((dish) => dish.id === id);
}
