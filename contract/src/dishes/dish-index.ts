import type { DishReading, Meaning } from './meaning';
import { hasAskedSize, namesSize, readQuery, type Query, type Wanted } from './read-query';
import { MOST_FOR_A_WORD, searchCostsOf } from './search-costs';
import { termOf } from './vocabulary';
import { WordList } from './word-list';

const MISSED_OPTIONAL = 10;
/**
 * «Мясо» finds a good part of a huge city, and ranking it all would hold up other requests. The
 * commonest dishes are among the first that were added, so those are the ones ranked.
 */
const MOST_ENTRIES = 12_000;
/** A query of nothing but a size has no term to go by, and looks at the dishes themselves. */
const MOST_LOOKED_AT = 40_000;
const MOST_BY_SIZE_ALONE = 200;

/** All the dishes that read alike. */
interface Entry<Dish> {
  meaning: Meaning;
  weight: number;
  dishes: Dish[];
}

type Costs<Dish> = Map<Entry<Dish>, number>;

export interface Hit<Dish> {
  meaning: Meaning;
  dishes: readonly Dish[];
  cost: number;
}

type Among<Dish> = (alike: Omit<Hit<Dish>, 'cost'>) => readonly Dish[];

export interface Found<Dish> {
  /** Best first, and of equally good ones the commonest. */
  hits: Hit<Dish>[];
  /** Whether a dish is of the size that the query names. True of all where it names none. */
  isAskedSize(dish: DishReading): boolean;
}

/** The entries that one term finds, and what finding each by it costs. */
interface Postings<Dish> {
  entries: Entry<Dish>[];
  costs: number[];
}

const isSameList = (a: readonly string[], b: readonly string[]): boolean =>
  a === b || a.join() === b.join();

/** For two of one identity. */
function readsAlike(a: Meaning, b: Meaning): boolean {
  return (
    a.course === b.course &&
    a.isHouseRecipe === b.isHouseRecipe &&
    isSameList(a.asides, b.asides) &&
    isSameList(a.implied, b.implied) &&
    isSameList(Object.values(a.details), Object.values(b.details))
  );
}

/** Finds dishes by what they are. A search costs by the meanings that it finds, not by all dishes. */
export class DishIndex<Dish extends DishReading> {
  private readonly byIdentity = new Map<string, Entry<Dish>[]>();
  private readonly byTerm = new Map<string, Postings<Dish>>();
  private readonly ownWords = new WordList();

  /** Dishes that read alike are given one `meaning` object, so that a city's take little memory. */
  add(dish: Dish): void {
    const alike = this.byIdentity.get(dish.meaning.identity) ?? [];
    const known = alike.find(({ meaning }) => readsAlike(meaning, dish.meaning));
    if (known) {
      dish.meaning = known.meaning;
      known.dishes.push(dish);
      return;
    }
    const { weight, terms } = searchCostsOf(dish.meaning);
    const entry = { meaning: dish.meaning, weight, dishes: [dish] };
    this.byIdentity.set(dish.meaning.identity, alike.concat(entry));
    for (const [term, cost] of terms) {
      const postings = this.byTerm.get(term);
      postings?.entries.push(entry);
      postings?.costs.push(cost);
      if (postings) continue;
      this.byTerm.set(term, { entries: [entry], costs: [cost] });
      if (termOf(term).isUnknown) this.ownWords.add(term);
    }
  }

  /** The dish must be in the index. */
  remove(dish: Dish): void {
    const { identity } = dish.meaning;
    const alike = this.byIdentity.get(identity) ?? [];
    const entry = alike.find(({ meaning }) => meaning === dish.meaning) as Entry<Dish>;
    entry.dishes.splice(entry.dishes.indexOf(dish), 1);
    if (entry.dishes.length > 0) return;

    alike.splice(alike.indexOf(entry), 1);
    if (alike.length === 0) this.byIdentity.delete(identity);
    for (const term of searchCostsOf(entry.meaning).terms.keys()) {
      const { entries, costs } = this.byTerm.get(term) as Postings<Dish>;
      const at = entries.indexOf(entry);
      entries.splice(at, 1);
      costs.splice(at, 1);
      if (entries.length > 0) continue;
      this.byTerm.delete(term);
      if (termOf(term).isUnknown) this.ownWords.delete(term);
    }
  }

  /** @param among Narrows the dishes that read alike, such as to those of one venue. */
  search(text: string, among: Among<Dish> = ({ dishes }) => dishes): Found<Dish> {
    const query = readQuery(text, this.ownWords);
    const isAnySize = !namesSize(query);
    const isAskedSize = ({ size }: DishReading): boolean => isAnySize || hasAskedSize(query, size);
    const hits = query.wanted.every(({ isOptional }) => isOptional)
      ? this.bySizeAlone(query, among)
      : this.byWords(query.wanted, among);
    hits.sort((a, b) => a.cost - b.cost || b.dishes.length - a.dishes.length);
    return { hits, isAskedSize };
  }

  /** The wanted entries that answer one word of a query, each at its lowest cost. */
  private answering({ terms }: Wanted, isWanted: (entry: Entry<Dish>) => boolean): Costs<Dish> {
    const lowest: Costs<Dish> = new Map();
    // The nearest meanings of the word first, in case there is no room for all.
    for (const [term, extra] of [...terms].sort((a, b) => a[1] - b[1])) {
      const { entries = [], costs = [] } = this.byTerm.get(term) ?? {};
      for (let at = 0; at < entries.length; at += 1) {
        const entry = entries[at] as Entry<Dish>;
        if (!isWanted(entry)) continue;
        const known = lowest.get(entry);
        if (known === undefined && lowest.size === MOST_ENTRIES) return lowest;
        lowest.set(entry, Math.min((costs[at] ?? 0) + extra, known ?? Infinity));
      }
    }
    return lowest;
  }

  private byWords(wanted: Wanted[], among: Among<Dish>): Hit<Dish>[] {
    const breadth = ({ terms }: Wanted): number =>
      [...terms.keys()].reduce(
        (sum, term) => sum + (this.byTerm.get(term)?.entries.length ?? 0),
        0,
      );
    const [rarest, ...required] = wanted
      .filter(({ isOptional }) => !isOptional)
      .sort((a, b) => breadth(a) - breadth(b));
    const found = this.answering(rarest as Wanted, (entry) => among(entry).length > 0);
    for (const word of [...required, ...wanted.filter(({ isOptional }) => isOptional)]) {
      if (found.size === 0) break;
      const costs = this.answering(word, (entry) => found.has(entry));
      found.forEach((cost, entry) => {
        const more = costs.get(entry) ?? (word.isOptional ? MISSED_OPTIONAL : undefined);
        if (more === undefined) found.delete(entry);
        else found.set(entry, cost + more);
      });
    }

    const hits: Hit<Dish>[] = [];
    const most = MOST_FOR_A_WORD * (1 + required.length);
    found.forEach((ofWords, entry) => {
      const cost = entry.weight + ofWords;
      if (cost < most) hits.push({ meaning: entry.meaning, dishes: among(entry), cost });
    });
    return hits;
  }

  private *allEntries(): Generator<Entry<Dish>> {
    for (const alike of this.byIdentity.values()) yield* alike;
  }

  private bySizeAlone(query: Query, among: Among<Dish>): Hit<Dish>[] {
    const hits: Hit<Dish>[] = [];
    if (!namesSize(query)) return hits;
    let lookedAt = 0;
    for (const entry of this.allEntries()) {
      const dishes = among(entry).filter(({ size }) => hasAskedSize(query, size));
      if (dishes.length > 0) hits.push({ meaning: entry.meaning, dishes, cost: entry.weight });
      lookedAt += among(entry).length;
      if (hits.length === MOST_BY_SIZE_ALONE || lookedAt > MOST_LOOKED_AT) break;
    }
    return hits;
  }
}
