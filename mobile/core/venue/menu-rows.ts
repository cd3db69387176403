import { dishCards, type Dish, type DishSizes, type MenuSection } from '@yuzhny-stol/contract';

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
  sizes: DishSizes;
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

interface CardSection {
  id: string;
  name: string;
  cards: DishSizes[];
}

function toCards({ id, name, dishes }: Section): CardSection {
  return { id, name, cards: dishCards(dishes) };
}

function layOut(sections: readonly CardSection[]): MenuLayout {
  const rows: MenuRow[] = [];
  const stops: MenuStop[] = [];
  for (const { id, name, cards } of sections) {
    if (cards.length === 0) continue;
    stops.push({ id, name, index: rows.length });
    rows.push({ kind: 'heading', key: id, name });
    for (const sizes of cards) {
      const key = `${id}/${sizes[0].id}`;
      rows.push({ kind: 'dish', key, sizes, forPoints: id === POINTS_SECTION });
    }
  }
  return { rows, stops };
}

export function wholeMenu(categories: readonly Section[], pointsTitle: string): MenuLayout {
  const dishes = categories.flatMap((category) =>
    category.dishes.filter((dish) => dish.pointsPrice !== null),
  );
  return layOut([...categories, { id: POINTS_SECTION, name: pointsTitle, dishes }].map(toCards));
}

/** The cards of the dishes that a search found. Cards and categories stand by their best find. */
export function foundRows(categories: readonly Section[], found: readonly Dish[]): MenuRow[] {
  const places = new Map(found.map(({ id }, place) => [id, place]));
  const placeOf = (sizes: readonly Dish[] = []): number =>
    Math.min(...sizes.map(({ id }) => places.get(id) ?? Infinity));
  const sections = categories
    .filter(({ dishes }) => dishes.some(({ id }) => places.has(id)))
    .map(toCards)
    .map(({ cards, ...category }) => ({
      ...category,
      cards: cards
        .filter((sizes) => placeOf(sizes) < Infinity)
        .sort((a, b) => placeOf(a) - placeOf(b)),
    }));
  return layOut(sections.sort((a, b) => placeOf(a.cards[0]) - placeOf(b.cards[0]))).rows;
}

/** Every size of the dish, itself among them. */
export function findSizes(categories: readonly Section[], dishId: string): DishSizes | undefined {
  const isSought = ({ id }: Dish): boolean => id === dishId;
  const category = categories.find(({ dishes }) => dishes.some(isSought));
  return dishCards(category?.dishes ?? []).find((sizes) => sizes.some(isSought));
}
