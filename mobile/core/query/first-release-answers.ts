import { countByType, type PromotionListing } from '@yuzhny-stol/contract';
import type { SavedAnswer } from './saved-queries';

/** Brings one saved record, or a list of them, to today's shape. */
type Upgrade = (saved: unknown) => unknown;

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

function unlessNull(upgrade: Upgrade): Upgrade {
  return (saved) => saved && upgrade(saved);
}

const listOf = (item: Upgrade): Upgrade => record({}, { items: each(item) });
const pagesOf = (item: Upgrade): Upgrade => record({}, { pages: each(listOf(item)) });

const schedule = { takesOrders: true, closedDates: [], pausedUntil: null };
const gift = unlessNull(record({ portion: null }));
const promotion = record({}, { gift });
const venue = record(schedule);
const listing = record(schedule, { promotions: each(promotion) });
const dish = { portion: null, optionGroupIds: [] };

const comparedVenue = record(schedule, {
  promotions: each(promotion),
  pointsDishes: each(record(dish)),
});

export const plainLine = { portion: null, options: [], optionIds: [] };
const lines = each(record(plainLine));
export const upgradeReceipt = record({}, { lines });
const order = record({ changeFrom: null, declineGift: false, dueMovedAt: null }, { lines });

const feed: Upgrade = (saved) => {
  const { items } = saved as { items: PromotionListing[] };
  return record(
    { counts: countByType(items) },
    { items: each(record({}, { venue, gift })) },
  )(saved);
};

/** By the start of the query's key. An answer that is not here is read as it was saved. */
const upgrades: Record<string, Upgrade> = {
  me: record({ blocked: false, blockReason: null }),
  'orders/history': pagesOf(order),
  'orders/one': order,
  'venues/catalogue': listOf(listing),
  'venues/page': record(
    { ...schedule, seller: null, optionGroups: [] },
    { promotions: each(promotion), categories: each(record({}, { dishes: each(record(dish)) })) },
  ),
  'venues/promotion-feed': feed,
  'venues/comparison': listOf(record({}, { venue: comparedVenue })),
  'venues/points-shelf': pagesOf(record(dish, { venue })),
  'venues/operated': each(record({ ...schedule, seller: null, pausedAutomatically: false })),
};

export function fromFirstRelease({ queryKey, data }: SavedAnswer): SavedAnswer {
  const upgrade = upgrades[queryKey.slice(0, 2).join('/')];
  return { queryKey, data: upgrade ? upgrade(data) : data };
}
