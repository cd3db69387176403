import {
  isGiftSoldOut,
  toIso,
  type FeedPromotion,
  type PromotionListing,
  type VenueListing,
} from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import { createCache, type Loaded } from '../database/cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { alphabetically } from '../database/queries';
import { venues } from '../database/tables/venues';
import { jsonBytes, type JsonBytes } from '../platform/json-bytes';
import { oncePer } from '../platform/once-per';
import type { Terms } from '../pricing/best-deal';
import { storedVenueFields, weighVenue, type StoredVenue } from '../quotes/stored-venue';
import { listingAt, refreshAtOf, validUntil } from '../quotes/venue-at';
import { isListed, toVenueBrief } from '../venues/venue-rows';

export interface FeedCard {
  promotion: PromotionListing;
  /** Its venue's. */
  terms: Terms;
  card: JsonBytes<FeedPromotion>;
}

/** A venue with its catalogue card and its feed cards already serialised. */
export interface CityVenue extends VenueListing {
  card: JsonBytes<VenueListing>;
  feedCards: FeedCard[];
  stored: StoredVenue;
  until: number;
}

export interface CityVenues {
  /** Those that customers see, by name. None for an unknown or retired city. */
  venues: CityVenue[];
  /** Their live promotions, but for those whose gift is sold out. */
  feed: FeedCard[];
  refreshAt: string | null;
  /** They hold from `from` to `until`. A caller's own, earlier reading of the clock may lie outside. */
  from: number;
  until: number;
  /** The last change that had been announced when they were read. */
  version: number;
}

const cityQuery = oncePer((db: Database) =>
  db
    .select({
      id: venues.id,
      stored: sql<StoredVenue | null>`case
        when ${venues.id} not in (select unnest(${sql.placeholder('knownIds')}::uuid[]))
        then ${jsonObject(storedVenueFields)} end`,
    })
    .from(venues)
    .where(and(eq(venues.cityId, sql.placeholder('cityId')), isListed))
    .orderBy(alphabetically(venues.name), venues.id)
    .prepare('city_venues'),
);

function withCards(stored: StoredVenue, now: number): CityVenue {
  const listing = listingAt(stored, now);
  const venue = toVenueBrief(listing);
  const feedCards = listing.promotions
    .filter((promotion) => !isGiftSoldOut(promotion))
    .map((promotion) => ({
      promotion,
      terms: listing,
      card: jsonBytes({ venue, ...promotion }),
    }));
  return {
    card: jsonBytes(listing),
    feedCards,
    stored,
    until: validUntil(stored, now),
    ...listing,
  };
}

function stillTrue({ changes }: Context, city: CityVenues, now: number): CityVenue[] {
  return city.venues.filter(
    ({ id, until }) => now < until && changes.versionOf(`venue:${id}`) <= city.version,
  );
}

/** Some venue of a large city is always being edited or reviewed, so only those are read again. */
async function loadCity(
  context: Context,
  cityId: string,
  now: number,
  outdated?: CityVenues,
): Promise<Loaded<CityVenues>> {
  // A commit that changes several venues announces the city before the last of them.
  if (outdated) await context.changes.caughtUp();
  const version = context.changes.latestVersion;
  const kept = outdated ? stillTrue(context, outdated, now) : [];
  const known = new Map(kept.map((venue) => [venue.id, venue]));
  const values = { cityId, knownIds: [...known.keys()], now: toIso(now) };
  const rows = await cityQuery(context.db).execute(values);

  const listed = rows.flatMap(({ id, stored }) =>
    stored ? withCards(stored, now) : (known.get(id) ?? []),
  );
  const records = listed.map(({ stored }) => stored);
  const until = listed.reduce((soonest, venue) => Math.min(soonest, venue.until), Infinity);
  return {
    value: {
      venues: listed,
      feed: listed.flatMap(({ feedCards }) => feedCards),
      refreshAt: refreshAtOf(records, now),
      from: now,
      until,
      version,
    },
    // The cards weigh about as much again as the records.
    bytes: records.reduce((sum, venue) => sum + 2 * weighVenue(venue), 1000),
    until,
  };
}

const cachedCity = createCache<CityVenues>();

export function readCityVenues(context: Context, cityId: string): Promise<CityVenues> {
  return cachedCity(context, `city:${cityId}`, '', (now, outdated) =>
    loadCity(context, cityId, now, outdated),
  );
}
