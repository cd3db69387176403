import {
  dehydrate,
  hashKey,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { DAY } from '@yuzhny-stol/contract';
import { bulkStorage } from '@/helpers/adapters/bulk-storage';
import { joinParts, splitIntoParts, type JoinedText } from './text-parts';

/** Spread into a query's options to have its answer after a restart, offline too. */
export const persisted = { meta: { persisted: true }, gcTime: 7 * DAY } as const;

const PREFIX = 'query/';

export interface SavedAnswer {
  queryKey: QueryKey;
  data: unknown;
}

/** Brings an answer that one version of the app saved to the key and shape that the next reads. */
export type AnswerUpgrade = (answer: SavedAnswer) => SavedAnswer;

export interface SavingRules {
  /** Oldest first. Answers are saved under the version that follows the last of these. */
  upgrades: readonly AnswerUpgrade[];
  /** In characters. A longer answer is stored in parts. */
  partLength: number;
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

/** Undefined for a damaged answer, and for one that a newer app saved. */
function readEntry({ key, text }: JoinedText, { upgrades }: SavingRules): Entry | undefined {
  const upgradesDone = Number.parseInt(key.slice(PREFIX.length), 10) - 1;
  if (upgradesDone > upgrades.length) return undefined;
  try {
    const entry: Entry = JSON.parse(text);
    const saved: SavedAnswer = { queryKey: entry.queryKey, data: entry.state.data };
    const { queryKey, data } = upgrades
      .slice(upgradesDone)
      .reduce((answer, upgrade) => upgrade(answer), saved);
    const state = { ...entry.state, data, isInvalidated: true };
    return { ...entry, queryKey, queryHash: hashKey(queryKey), state };
  } catch {
    return undefined;
  }
}

interface Copy {
  partKeys: string[];
  length: number;
  /** What was written, if that was in this run. */
  data?: unknown;
}

/** Saves each `persisted` query under its own key whenever its data changes, and at no other time. */
export function saveQueries(client: QueryClient, rules: SavingRules): SavedQueries {
  const keyOf = (queryHash: string): string => `${PREFIX}${rules.upgrades.length + 1}/${queryHash}`;
  /** Oldest first. */
  const copies = new Map<string, Copy>();

  function makeRoom(): string[] {
    let total = [...copies.values()].reduce((sum, { length }) => sum + length, 0);
    const evicted: string[] = [];
    for (const [key, { length, partKeys }] of copies) {
      if (total <= rules.totalLimit) break;
      total -= length;
      copies.delete(key);
      evicted.push(...partKeys);
    }
    return evicted;
  }

  async function save(query: Query): Promise<void> {
    const key = keyOf(query.queryHash);
    const { data } = query.state;
    const last = copies.get(key);
    copies.delete(key);
    // An unchanged answer keeps its identity, and most refetches bring one.
    if (last && last.data === data) return void copies.set(key, last);

    const { queries } = dehydrate(client, { shouldDehydrateQuery: (other) => other === query });
    const text = JSON.stringify(queries[0]);
    const outdated = last?.partKeys ?? [];
    if (text.length > rules.entryLimit) return bulkStorage.remove(outdated);

    const parts = splitIntoParts(key, text, rules.partLength);
    const copy: Copy = { partKeys: parts.map(([partKey]) => partKey), length: text.length };
    copies.set(key, copy);
    // Storage takes its calls in order, so none of these can land after a later sign-out's.
    await Promise.all([
      bulkStorage.remove([...outdated, ...makeRoom()]),
      ...parts.map(([partKey, part]) => bulkStorage.write(partKey, part)),
    ]);
    copy.data = data;
  }

  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // A full disk costs only the offline copy.
    if (event.query.meta?.persisted) save(event.query).catch(() => undefined);
  });

  return {
    async restore() {
      const queries: Entry[] = [];
      const unused = new Map(await bulkStorage.readUnder(PREFIX));
      const stored = joinParts(unused)
        .map((joined) => ({ ...joined, entry: readEntry(joined, rules) }))
        .sort((a, b) => (a.entry?.dehydratedAt ?? 0) - (b.entry?.dehydratedAt ?? 0));
      for (const { text, partKeys, entry } of stored) {
        if (!entry) continue;
        // An older app's parts stay until the next answer takes their place.
        copies.set(keyOf(entry.queryHash), { partKeys, length: text.length });
        queries.push(entry);
      }
      copies.forEach(({ partKeys }) => partKeys.forEach((partKey) => unused.delete(partKey)));
      hydrate(client, { queries, mutations: [] }, { defaultOptions: { queries: persisted } });
      await bulkStorage.remove([...unused.keys()]);
    },

    async clear() {
      client.clear();
      copies.clear();
      await bulkStorage.removeUnder(PREFIX);
    },
  };
}
