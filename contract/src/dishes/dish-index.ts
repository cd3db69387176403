import type { DishReading, Meaning } from './meaning';
import { hasAskedSize, readQuery, type Query, type Wanted } from './read-query';
import { ONLY_A_FLAVOUR, searchCostsOf } from './search-costs';
import { termOf } from './vocabulary';

const MISSED_OPTIONAL = 1;
/** A query of nothing but a size fits a good part of any city. */
const MOST_BY_SIZE_ALONE = 200;

/** All the dishes that read alike. */
interface Entry<Dish> {
  meaning: Meaning;
  weight: number;
  dishes: Dish[];
}

export interface Hit<Dish> {
  meaning: Meaning;
  dishes: readonly Dish[];
  cost: number;
}

export interface Found<Dish> {
  /** Best first, and of equally good ones the commonest. */
  hits: Hit<Dish>[];
  /** Whether a dish is of the size that the query names. True of all where it names none. */
  isAskedSize(dish: DishReading): boolean;
}

function keyOf({ identity, course, details, asides, implied, isHouseRecipe }: Meaning): string {
  return [identity, course, Object.entries(details), asides, implied, isHouseRecipe].join('|');
}

/** Finds dishes by what they are. A search costs by the meanings that it finds, not by all dishes. */
export class DishIndex<Dish extends DishReading> {
  private readonly entries = new Map<string, Entry<Dish>>();
  /** For each term, the entries that it finds, and what finding them by it costs. */
  private readonly byTerm = new Map<string, Map<Entry<Dish>, number>>();
  private readonly ownWords = new Set<string>();

  /** Dishes that read alike are given one `meaning` object, so that a city's take little memory. */
  add(dish: Dish): void {
    const key = keyOf(dish.meaning);
    const entry = this.entries.get(key) ?? this.addEntry(key, dish.meaning);
    dish.meaning = entry.meaning;
    entry.dishes.push(dish);
  }

  remove(dish: Dish): void {
    const key = keyOf(dish.meaning);
    const entry = this.entries.get(key);
    const at = entry?.dishes.indexOf(dish) ?? -1;
    if (!entry || at < 0) return;
    entry.dishes.splice(at, 1);
    if (entry.dishes.length > 0) return;
    this.entries.delete(key);
    for (const term of searchCostsOf(entry.meaning).terms.keys()) {
      const found = this.byTerm.get(term);
      found?.delete(entry);
      if (found?.size !== 0) continue;
      this.byTerm.delete(term);
      this.ownWords.delete(term);
    }
  }

  search(text: string): Found<Dish> {
    const query = readQuery(text, this.ownWords);
    const isAskedSize = ({ size }: DishReading): boolean => hasAskedSize(query, size);
    const hits = query.wanted.every(({ isOptional }) => isOptional)
      ? this.bySizeAlone(query)
      : this.byWords(query.wanted);
    hits.sort((a, b) => a.cost - b.cost || b.dishes.length - a.dishes.length);
    return { hits, isAskedSize };
  }

  private addEntry(key: string, meaning: Meaning): Entry<Dish> {
    const { weight, terms } = searchCostsOf(meaning);
    const entry = { meaning, weight, dishes: [] };
    this.entries.set(key, entry);
    for (const [term, cost] of terms) {
      const found = this.byTerm.get(term) ?? new Map<Entry<Dish>, number>();
      this.byTerm.set(term, found.set(entry, cost));
      if (termOf(term).isUnknown) this.ownWords.add(term);
    }
    return entry;
  }

  /** The entries that answer one word of a query, each at its lowest cost. */
  private answering({ terms }: Wanted): ReadonlyMap<Entry<Dish>, number> {
    const known = [...terms].filter(([term]) => this.byTerm.has(term));
    const [only] = known;
    if (only?.[1] === 0 && known.length === 1) return this.byTerm.get(only[0]) ?? new Map();
    const lowest = new Map<Entry<Dish>, number>();
    for (const [term, extra] of known) {
      this.byTerm.get(term)?.forEach((cost, entry) => {
        if (cost + extra < (lowest.get(entry) ?? Infinity)) lowest.set(entry, cost + extra);
      });
    }
    return lowest;
  }

  private byWords(wanted: Wanted[]): Hit<Dish>[] {
    const words = wanted.map((word) => ({
      found: this.answering(word),
      isOptional: word.isOptional,
    }));
    const required = words
      .filter(({ isOptional }) => !isOptional)
      .sort((a, b) => a.found.size - b.found.size);
    const hits: Hit<Dish>[] = [];
    for (const entry of required[0]?.found.keys() ?? []) {
      let cost = entry.weight;
      for (const { found, isOptional } of words) {
        cost += found.get(entry) ?? (isOptional ? MISSED_OPTIONAL : Infinity);
      }
      if (cost < (ONLY_A_FLAVOUR - 10) * required.length)
        hits.push({ meaning: entry.meaning, dishes: entry.dishes, cost });
    }
    return hits;
  }

  private bySizeAlone(query: Query): Hit<Dish>[] {
    const hits: Hit<Dish>[] = [];
    if (query.numbers.length + Object.keys(query.size).length === 0) return hits;
    for (const entry of this.entries.values()) {
      const dishes = entry.dishes.filter(({ size }) => hasAskedSize(query, size));
      if (dishes.length > 0) hits.push({ meaning: entry.meaning, dishes, cost: entry.weight });
      if (hits.length === MOST_BY_SIZE_ALONE) break;
    }
    return hits;
  }
}
