import { LRUCache } from 'lru-cache';
import { oncePer } from '../platform/once-per';
import type { ChangeFeed, Topic } from './change-feed';
import type { Context } from './context';

const MEGABYTE = 1024 * 1024;

export interface Loaded<Value> {
  value: Value;
  /** Roughly what it costs in memory. Objects count for more than their size: the heap needs slack. */
  bytes: number;
  /** When it goes out of date even if nothing is written. */
  until?: number;
}

interface Entry<Value> {
  version: number;
  from: number;
  /** Unknown while it is loading. */
  until?: number;
  value: Promise<Value>;
  /** The last that was loaded. */
  last?: Value;
}

export type CachedRead<Value> = (
  context: Context,
  topic: Topic,
  variant: string,
  /** `outdated` is what the entry held before, for a load that can reuse a part of it. */
  load: (now: number, outdated?: Value) => Promise<Loaded<Value>>,
) => Promise<Value>;

export type Budget = (owner: ChangeFeed) => LRUCache<string, Entry<unknown>>;

const budgetOf = (maxSize: number): Budget => oncePer(() => new LRUCache({ maxSize }));

/** Most caches share it, so that the memory goes to whatever is read. It holds about 6,000 menus. */
const commonBudget = budgetOf(320 * MEGABYTE);
/** Anyone can ask for a city's lists in countless variants, which must not push the rest out. */
export const cityListsBudget = budgetOf(12 * MEGABYTE);

let cachesMade = 0;

/** A cache whose entries last until their topic changes. Readers of one entry share one load. */
export function createCache<Value>(budget = commonBudget): CachedRead<Value> {
  const prefix = `${(cachesMade += 1)}/`;

  const read: CachedRead<Value> = (context, topic, variant, load) => {
    const entries = budget(context.changes) as LRUCache<string, Entry<Value>>;
    const key = prefix + topic + variant;
    const now = context.clock();
    // Taken before the load, so that a change during the load outdates its result.
    const version = context.changes.versionOf(topic);
    const known = entries.get(key);
    if (known?.version === version && known.from <= now) {
      if (known.until === undefined) {
        return known.value.then((value) =>
          now < (known.until ?? 0) ? value : read(context, topic, variant, load),
        );
      }
      if (now < known.until) return known.value;
    }

    const last = known && known.from <= now ? known.last : undefined;
    const value = load(now, last).then((loaded) => {
      entry.last = loaded.value;
      entry.until = loaded.until ?? Infinity;
      // A copy, since the cache weighs an entry again only when it is another object.
      if (entries.peek(key) === entry) entries.set(key, { ...entry }, { size: loaded.bytes });
      return loaded.value;
    });
    const entry: Entry<Value> = { version, from: now, value, last };
    entries.set(key, entry, { size: 1 });
    value.catch(() => entries.delete(key));
    return value;
  };
  return read;
}
