import type { DishGroup, FoundDish } from '@yuzhny-stol/contract';
import type { FoundDishes } from './services/dish-search.service';

export interface FoundSize extends DishGroup {
  /** The cheapest first. */
  dishes: FoundDish[];
}

/** One dish across the city, in each size that somebody makes. */
export interface FoundCard {
  key: string;
  /** The size that matches the query best, and shows first. */
  best: FoundSize;
  /** From the smallest. Those whose size is unknown come last. */
  sizes: FoundSize[];
}

function bySize({ size: a }: DishGroup, { size: b }: DishGroup): number {
  for (const measure of ['centimetres', 'pieces', 'millilitres', 'grams', 'grade'] as const) {
    if (a[measure] !== b[measure]) return (a[measure] ?? Infinity) - (b[measure] ?? Infinity);
  }
  return 0;
}

/** The cards stand in the order of the answer, the best match first. */
export function foundCards({ groups, items }: FoundDishes): FoundCard[] {
  const cards = new Map<string, FoundCard>();
  for (const group of groups) {
    const size = { ...group, dishes: items.filter(({ groupId }) => groupId === group.id) };
    const card = cards.get(group.dishKey) ?? { key: group.dishKey, best: size, sizes: [] };
    cards.set(card.key, { ...card, sizes: [...card.sizes, size].sort(bySize) });
  }
  return [...cards.values()];
}
