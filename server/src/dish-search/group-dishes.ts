import {
  detailsAgree,
  joinDetails,
  type DishSize,
  type Found,
  type Hit,
  type Meaning,
} from '@yuzhny-stol/contract';
import { oncePer } from '../platform/once-per';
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
      same.details = joinDetails(same.details, details);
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
const pickedBy = oncePer((size: DishSize): Pick<SameSize, 'key' | 'size'> => {
  const measures = ['centimetres', 'pieces', 'millilitres', 'grade'] as const;
  const measure = measures.find((name) => size[name] !== undefined);
  if (!measure) return { key: '', size: {} };
  return { key: measure.charAt(0) + size[measure], size: { [measure]: size[measure] } };
});

/** The size that the query names first, then the commonest. */
export function splitBySize({ hits }: SameDishes, { isAskedSize }: Found<IndexedDish>): SameSize[] {
  const asked = new Map<string, SameSize>();
  const others = new Map<string, SameSize>();
  for (const { dishes } of hits) {
    for (const dish of dishes) {
      const { key, size } = pickedBy(dish.size);
      const groups = isAskedSize(dish) ? asked : others;
      const group = groups.get(key);
      if (group) group.dishes.push(dish);
      else groups.set(key, { key: groups === asked ? key : `${key}x`, size, dishes: [dish] });
    }
  }
  return [asked, others].flatMap((groups) =>
    [...groups.values()].sort((a, b) => b.dishes.length - a.dishes.length),
  );
}

/** The `count` cheapest, in order. A popular dish has thousands, of which a few are shown. */
export function cheapestOf(dishes: readonly IndexedDish[], count: number): IndexedDish[] {
  const cheapest: IndexedDish[] = [];
  for (const dish of dishes) {
    if (dish.price >= (cheapest[count - 1]?.price ?? Infinity)) continue;
    cheapest.splice(cheapest.findLastIndex(({ price }) => price <= dish.price) + 1, 0, dish);
    if (cheapest.length > count) cheapest.pop();
  }
  return cheapest;
}
