import {
  detailsAgree,
  type DishSize,
  type Found,
  type Hit,
  type Meaning,
} from '@yuzhny-stol/contract';
import type { IndexedDish } from './venue-menu';

/** One dish in all its sizes, wherever it is sold. */
export interface SameDishes {
  key: string;
  details: Meaning['details'];
  hits: Hit<IndexedDish>[];
}

export interface SameSize {
  key: string;
  size: DishSize;
  /** The cheapest first. */
  dishes: IndexedDish[];
}

/** A set's name does not tell what is in it, so no two venues' sets stand together. */
function byVenue(hit: Hit<IndexedDish>): Map<string, Hit<IndexedDish>> {
  const hits = new Map<string, Hit<IndexedDish>>();
  for (const dish of hit.dishes) {
    const key = hit.meaning.identity + dish.menu.venue.row.id;
    hits.set(key, { ...hit, dishes: [...(hits.get(key)?.dishes ?? []), dish] });
  }
  return hits;
}

/** The best `most` dishes among the hits, each with every hit that is the same dish. */
export function gatherSameDishes(hits: readonly Hit<IndexedDish>[], most: number): SameDishes[] {
  const gathered: SameDishes[] = [];
  const byIdentity = new Map<string, SameDishes[]>();
  const gather = (hit: Hit<IndexedDish>, identity: string): void => {
    const { details } = hit.meaning;
    const alike = byIdentity.get(identity);
    const same = alike?.find((one) => detailsAgree(one.details, details));
    if (same) {
      same.details = { ...same.details, ...details };
      same.hits.push(hit);
    } else if (gathered.length < most) {
      const first = { key: `${identity}/${alike?.length ?? 0}`, details, hits: [hit] };
      gathered.push(first);
      byIdentity.set(identity, [...(alike ?? []), first]);
    }
  };
  for (const hit of hits) {
    if (!hit.meaning.isHouseRecipe) gather(hit, hit.meaning.identity);
    else if (gathered.length < most) byVenue(hit).forEach(gather);
  }
  return gathered;
}

/** The measure that a customer picks by. Weights differ everywhere, so they stay together. */
function pickedBy({ centimetres, pieces, millilitres, grade }: DishSize): DishSize {
  if (centimetres) return { centimetres };
  if (pieces) return { pieces };
  if (millilitres) return { millilitres };
  return grade === undefined ? {} : { grade };
}

/** The size that the query names first, then the commonest. */
export function splitBySize({ hits }: SameDishes, { isAskedSize }: Found<IndexedDish>): SameSize[] {
  const groups = new Map<string, SameSize & { isAsked: boolean }>();
  // Equal sizes are one object, so each is looked at once.
  const groupOfSize = new Map<DishSize, SameSize>();
  const groupFor = (dish: IndexedDish): SameSize => {
    const size = pickedBy(dish.size);
    const isAsked = isAskedSize(dish);
    const key = `${Object.entries(size).join()}/${isAsked}`;
    const group = groups.get(key) ?? { key, size, isAsked, dishes: [] };
    groups.set(key, group);
    groupOfSize.set(dish.size, group);
    return group;
  };
  for (const { dishes } of hits) {
    for (const dish of dishes) (groupOfSize.get(dish.size) ?? groupFor(dish)).dishes.push(dish);
  }
  for (const { dishes } of groups.values()) dishes.sort((a, b) => a.price - b.price);
  return [...groups.values()].sort(
    (a, b) => Number(b.isAsked) - Number(a.isAsked) || b.dishes.length - a.dishes.length,
  );
}
