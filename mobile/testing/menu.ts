import type { Dish, MenuSection } from '@yuzhny-stol/contract';

type DishSketch = string | (Partial<Dish> & Pick<Dish, 'name'>);

/** A menu from section names and dish names. A dish's id is its name. */
export function menuOf(sections: Record<string, DishSketch[]>): MenuSection[] {
  return Object.entries(sections).map(([name, sketches], sort) => ({
    id: name,
    venueId: 'venue',
    name,
    sort,
    dishes: sketches
      .map((sketch) => (typeof sketch === 'string' ? { name: sketch } : sketch))
      .map((sketch) => ({
        id: sketch.name,
        categoryId: name,
        venueId: 'venue',
        description: null,
        price: 100,
        weightG: null,
        photoUrl: null,
        available: true,
        pointsPrice: null,
        ...sketch,
      })),
  }));
}
