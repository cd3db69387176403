import { LRUCache } from 'lru-cache';
import { oncePer } from '../platform/once-per';
import type { ChangeFeed, Topic } from './change-feed';
import type { Context } from './context';

const BUDGET_BYTES = 50 * 1024 * 1024;
const SHARED_LOAD_MS = 1000;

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
  until: number;
  value: Promise<Value>;
}

export type CachedRead<Value> = (
  context: Context,
  topic: Topic,
  variant: string,
  load: (now: number) => Promise<Loaded<Value>>,
) => Promise<Value>;

// One budget for every cache, so that the memory goes to whatever is being read.
const entriesOf = oncePer<ChangeFeed, LRUCache<string, Entry<unknown>>>(
  () => new LRUCache({ maxSize: BUDGET_BYTES }),
);
let cachesMade = 0;

/** A cache whose entries last until their topic changes. Readers of one entry share one load. */
export function createCache<Value>(): CachedRead<Value> {
  const prefix = `${(cachesMade += 1)}/`;

  return ({ changes, clock }, topic, variant, load) => {
    const entries = entriesOf(changes) as LRUCache<string, Entry<Value>>;
    const key = prefix + topic + variant;
    const now = clock();
    // Taken before the load, so that a change during the load outdates its result.
    const version = changes.versionOf(topic);
    const known = entries.get(key);
    if (known?.version === version && known.from <= now && now < known.until) return known.value;

    const loading = load(now);
    const value = loading.then((loaded) => loaded.value);
    // How long it will last is not known yet, so only readers within a moment may share it.
    const pending = { version, from: now, until: now + SHARED_LOAD_MS, value };
    entries.set(key, pending, { size: 1 });
    loading.then(
      ({ bytes, until = Infinity }) => {
        if (entries.peek(key) === pending) entries.set(key, { ...pending, until }, { size: bytes });
      },
      () => entries.delete(key),
    );
    return value;
  };
}
