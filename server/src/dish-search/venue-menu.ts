import {
  groupsById,
  groupsOf,
  matchDish,
  readDish,
  type DishMatch,
  type DishReading,
  type DishSize,
  type FoundDish,
  type Meaning,
  type OptionGroup,
} from '@yuzhny-stol/contract';
import { LRUCache } from 'lru-cache';
import type { StoredVenue } from '../quotes/stored-venue';

export type DishRow = Omit<
  FoundDish,
  'venueId' | 'available' | 'size' | 'unitPrice' | 'groupId' | 'needsChoice' | 'venue'
>;

type Category = Pick<DishRow, 'categoryId' | 'categoryName'>;
type PackedDish = [
  id: string,
  name: string,
  portion: string | null,
  weightG: number | null,
  photoUrl: string | null,
  pointsPrice: number | null,
  category: number,
];

/** A city has few sizes and many dishes, so equal sizes are one object. */
const sharedSizes = new LRUCache<string, DishSize, DishSize>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) => context,
});

/** Only what ranking needs is on the heap. The rest stays packed in its menu's buffer. */
export class IndexedDish implements DishReading {
  constructor(
    readonly menu: VenueMenu,
    private readonly packedAt: number,
    readonly price: number,
    public meaning: Meaning,
    readonly size: DishSize,
    readonly groups: readonly OptionGroup[],
  ) {}

  unpack(): DishRow {
    return this.menu.unpack(this.packedAt, this.price);
  }
}

export interface MenuMatch extends DishMatch {
  dish: IndexedDish;
}

type StoredRow = DishRow & { optionGroupIds: string[] };
export type ReadRow = StoredRow & DishReading;

export function readRow(row: StoredRow): ReadRow {
  const { name, portion, weightG, categoryName: category } = row;
  return Object.assign(row, readDish({ name, category, portion, weightG }));
}

function nearest(
  dishes: readonly IndexedDish[],
  asked: DishReading,
  qty: number,
): MenuMatch | undefined {
  let best: MenuMatch | undefined;
  for (const dish of dishes) {
    const match = matchDish(asked, dish, qty);
    if (!match) continue;
    const order =
      best &&
      (match.distance - best.distance || dish.price * match.qty - best.dish.price * best.qty);
    if (order === undefined || order < 0) best = Object.assign(match, { dish });
  }
  return best;
}

/** The dishes that a venue has in stock, by what they are. */
export class VenueMenu {
  readonly dishes: readonly IndexedDish[];
  private readonly byKind = new Map<string | null, IndexedDish[]>();
  private readonly categories: Category[] = [];
  /** A line of JSON for each dish. */
  private readonly packed: Buffer;

  /** @param version The last change that had been announced when the rows were read. */
  constructor(
    readonly venue: StoredVenue,
    readonly version: number,
    rows: readonly ReadRow[],
    optionGroups: readonly OptionGroup[],
  ) {
    const allGroups = groupsById(optionGroups);
    // Dishes with the same option groups share one list of them.
    const groupLists = new Map<string, OptionGroup[]>();
    const lines: string[] = [];
    let bytes = 0;
    this.dishes = rows.map((row) => {
      const size = sharedSizes.memo(JSON.stringify(row.size), { context: row.size });
      const groups = groupLists.get(row.optionGroupIds.join()) ?? groupsOf(row, allGroups);
      groupLists.set(row.optionGroupIds.join(), groups);
      const dish = new IndexedDish(this, bytes, row.price, row.meaning, size, groups);
      const line = `${JSON.stringify(this.pack(row))}\n`;
      lines.push(line);
      bytes += Buffer.byteLength(line);
      return dish;
    });
    for (const dish of this.dishes) {
      const ofKind = this.byKind.get(dish.meaning.kind) ?? [];
      ofKind.push(dish);
      this.byKind.set(dish.meaning.kind, ofKind);
    }
    this.packed = Buffer.alloc(bytes, lines.join(''));
  }

  /** What best stands in for `qty` of the asked dish: the nearest, and of those the cheapest. */
  bestMatch(asked: DishReading, qty: number): MenuMatch | undefined {
    const { kind, identity } = asked.meaning;
    const ofKind = this.byKind.get(kind) ?? [];
    const alike = ofKind.filter(({ meaning }) => meaning.identity === identity);
    const best = nearest(alike, asked, qty);
    if (best && best.likeness !== 'similar') return best;
    // A dish of no kind may stand in for any other, and any for it.
    return nearest(kind ? ofKind.concat(this.byKind.get(null) ?? []) : this.dishes, asked, qty);
  }

  private pack(row: DishRow): PackedDish {
    const { id, name, portion, weightG, photoUrl, pointsPrice, categoryId, categoryName } = row;
    let category = this.categories.findLastIndex((known) => known.categoryId === categoryId);
    if (category < 0) category = this.categories.push({ categoryId, categoryName }) - 1;
    return [id, name, portion, weightG, photoUrl, pointsPrice, category];
  }

  unpack(at: number, price: number): DishRow {
    const line = this.packed.toString('utf8', at, this.packed.indexOf(10, at));
    const [id, name, portion, weightG, photoUrl, pointsPrice, category] = JSON.parse(
      line,
    ) as PackedDish;
    const { categoryId, categoryName } = this.categories[category] as Category;
    return { id, name, portion, price, weightG, photoUrl, pointsPrice, categoryId, categoryName };
  }
}
