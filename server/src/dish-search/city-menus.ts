import { DishIndex } from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { venues } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';
import { weighVenue } from '../quotes/stored-venue';
import { isListed } from '../venues/venue-rows';
import { loadMenu, loadMenus } from './load-menu';
import type { IndexedDish, VenueMenu } from './venue-menu';

/** In all cities together. Past it, the city that was searched longest ago is dropped. */
const MOST_DISHES = 1_000_000;

const listedVenues = oncePer((db: Database) =>
  db
    .select({ id: venues.id })
    .from(venues)
    .where(and(eq(venues.cityId, sql.placeholder('cityId')), isListed))
    .prepare('searchable_venues'),
);

/** The menus of a city's listed venues. It is brought up to date in place, a venue at a time. */
export class CityMenus {
  readonly menus = new Map<string, VenueMenu>();
  readonly index = new DishIndex<IndexedDish>();
  dishCount = 0;
  /** The city's version that the last finished update started from. */
  private version = -1;
  private updating: Promise<void> | undefined;

  constructor(private readonly cityId: string) {}

  /** Resolves once it holds every change announced so far. Callers share one update. */
  async catchUp(context: Context): Promise<void> {
    const wanted = context.changes.versionOf(`city:${this.cityId}`);
    while (this.version < wanted) {
      this.updating ??= this.update(context).finally(() => (this.updating = undefined));
      await this.updating;
    }
  }

  private async update(context: Context): Promise<void> {
    const { db, changes } = context;
    const version = changes.versionOf(`city:${this.cityId}`);
    // A commit that changes several venues announces the city before the last of them.
    if (this.menus.size > 0) await changes.caughtUp();
    const rows = await listedVenues(db).execute({ cityId: this.cityId });
    const listed = new Set(rows.map(({ id }) => id));
    for (const id of this.menus.keys()) if (!listed.has(id)) this.replace(id);
    const outdated = [...listed].filter(
      (id) => changes.versionOf(`venue:${id}`) > (this.menus.get(id)?.version ?? -1),
    );
    for await (const menu of loadMenus(context, outdated)) this.replace(menu.venue.row.id, menu);
    this.version = version;
  }

  private replace(venueId: string, menu?: VenueMenu): void {
    const old = this.menus.get(venueId);
    this.dishCount += (menu?.dishes.length ?? 0) - (old?.dishes.length ?? 0);
    // In this order, a meaning that both have stays in the index.
    for (const dish of menu?.dishes ?? []) this.index.add(dish);
    for (const dish of old?.dishes ?? []) this.index.remove(dish);
    if (menu) this.menus.set(venueId, menu);
    else this.menus.delete(venueId);
  }
}

const keptCities = oncePer(
  (_changes: Context['changes']) =>
    new LRUCache<string, { city: CityMenus }>({ maxSize: MOST_DISHES }),
);

export async function readCityMenus(context: Context, cityId: string): Promise<CityMenus> {
  const cities = keptCities(context.changes);
  const known = cities.get(cityId)?.city;
  const city = known ?? new CityMenus(cityId);
  if (!known) cities.set(cityId, { city }, { size: 1 });
  try {
    await city.catchUp(context);
  } finally {
    // Anyone can ask for a city that does not exist, and those must not pile up.
    if (city.menus.size === 0) cities.delete(cityId);
    // In a new wrapper, since the cache weighs an entry again only when it is another object.
    else cities.set(cityId, { city }, { size: Math.min(MOST_DISHES, city.dishCount + 1) });
  }
  return city;
}

/** Roughly what a dish weighs in memory with a meaning of its own, for the cache's budget. */
const DISH_BYTES = 900;

const cachedMenu = createCache<VenueMenu>();

/** One venue's menu, whether or not it is listed, and without reading its city. */
export function readVenueMenu(context: Context, venueId: string): Promise<VenueMenu> {
  return cachedMenu(context, `venue:${venueId}`, '', async () => {
    const menu = await loadMenu(context, venueId);
    return { value: menu, bytes: weighVenue(menu.venue) + DISH_BYTES * menu.dishes.length };
  });
}
