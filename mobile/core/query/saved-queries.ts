import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { DAY } from '@yuzhny-stol/contract';
import { plainStorage } from '@/helpers/adapters/plain-storage';

/** Spread into a query's options to have its answer after a restart, offline too. */
export const persisted = { meta: { persisted: true }, gcTime: 7 * DAY } as const;

const PREFIX = 'query/';

export interface SavingRules {
  /** Answers saved under another version are dropped. */
  version: number;
  /** In characters. A longer answer is not saved. */
  entryLimit: number;
  /** In characters. Past it, the answers that were saved longest ago go. */
  totalLimit: number;
}

export interface SavedQueries {
  restore(): Promise<void>;
  /** Empties the cache, in memory and on the device. */
  clear(): Promise<void>;
}

type Entry = DehydratedState['queries'][number];

function parseEntry(text: string): Entry | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Saves each `persisted` query under its own key whenever it gets data, and at no other time. */
export function saveQueries(client: QueryClient, rules: SavingRules): SavedQueries {
  const keyOf = (queryHash: string): string => `${PREFIX}${rules.version}/${queryHash}`;
  /** Oldest first. */
  const lengths = new Map<string, number>();

  function makeRoom(): string[] {
    let total = [...lengths.values()].reduce((sum, length) => sum + length, 0);
    const evicted: string[] = [];
    for (const [key, length] of lengths) {
      if (total <= rules.totalLimit) break;
      total -= length;
      lengths.delete(key);
      evicted.push(key);
    }
    return evicted;
  }

  async function save(query: Query): Promise<void> {
    const key = keyOf(query.queryHash);
    const { queries } = dehydrate(client, { shouldDehydrateQuery: (other) => other === query });
    const text = JSON.stringify(queries[0]);
    lengths.delete(key);
    if (text.length > rules.entryLimit) return plainStorage.remove([key]);
    lengths.set(key, text.length);
    await Promise.all([plainStorage.remove(makeRoom()), plainStorage.write(key, text)]);
  }

  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // A full disk costs only the offline copy.
    if (event.query.meta?.persisted) save(event.query).catch(() => undefined);
  });

  return {
    async restore() {
      const queries: Entry[] = [];
      const unusable: string[] = [];
      const stored = (await plainStorage.readUnder(PREFIX))
        .map(([key, text]) => ({ key, length: text.length, entry: parseEntry(text) }))
        .sort((a, b) => (a.entry?.dehydratedAt ?? 0) - (b.entry?.dehydratedAt ?? 0));
      for (const { key, length, entry } of stored) {
        if (entry && key === keyOf(entry.queryHash)) {
          lengths.set(key, length);
          queries.push({ ...entry, state: { ...entry.state, isInvalidated: true } });
        } else {
          unusable.push(key);
        }
      }
      hydrate(client, { queries, mutations: [] }, { defaultOptions: { queries: persisted } });
      await plainStorage.remove(unusable);
    },

    async clear() {
      client.clear();
      lengths.clear();
      await plainStorage.removeUnder(PREFIX);
    },
  };
}
