import type { Dish, MenuSection, OptionGroup } from '@yuzhny-stol/contract';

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
        portion: null,
        weightG: null,
        photoUrl: null,
        available: true,
        pointsPrice: null,
        optionGroupIds: [],
        ...sketch,
      })),
  }));
}

/** A group from its options' names and prices. An option's id is `<group>/<option>`. */
export function groupOf(
  name: string,
  [min, max]: [number, number],
  prices: Record<string, number>,
): OptionGroup {
  const options = Object.entries(prices).map(([option, price]) => ({
    id: `${name}/${option}`,
    name: option,
    price,
    available: true,
  }));
  return { id: name, venueId: 'venue', name, min, max, options };
}
