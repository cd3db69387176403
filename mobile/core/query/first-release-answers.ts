import type { SavedAnswer } from './saved-queries';

/** Brings one saved record, or a list of them, to today's shape. */
export type Upgrade = (saved: unknown) => unknown;

/** A record that has gained the `added` fields, and whose `inner` ones need upgrades of their own. */
function record(added: object, inner: Record<string, Upgrade> = {}): Upgrade {
  return (saved) => {
    const fields = saved as Record<string, unknown>;
    const upgraded = Object.entries(inner).map(([name, upgrade]) => [name, upgrade(fields[name])]);
    return { ...added, ...fields, ...Object.fromEntries(upgraded) };
  };
}

function each(upgrade: Upgrade): Upgrade {
  return (saved) => (saved as unknown[]).map(upgrade);
}

const listOf = (item: Upgrade): Upgrade => record({}, { items: each(item) });
const pagesOf = (item: Upgrade): Upgrade => record({}, { pages: each(listOf(item)) });

const schedule = { takesOrders: true, closedDates: [], pausedUntil: null };
const venue = record(schedule);

/** By the start of the query's key. An answer that is not here is read as it was saved. */
const upgrades: Record<string, Upgrade> = {
  me: record({ blocked: false, blockReason: null }),
  'venues/catalogue': listOf(venue),
  'venues/page': venue,
  'venues/promotion-feed': listOf(record({}, { venue })),
  'venues/comparison': listOf(record({}, { venue })),
  'venues/points-shelf': pagesOf(record({}, { venue })),
  'venues/operated': each(venue),
};

export function fromFirstRelease({ queryKey, data }: SavedAnswer): SavedAnswer {
  const upgrade = upgrades[queryKey.slice(0, 2).join('/')];
  return { queryKey, data: upgrade ? upgrade(data) : data };
}
