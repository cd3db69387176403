import { setImmediate } from 'node:timers/promises';
import {
  byReadinessAndTotal,
  findCheapest,
  limits,
  type Contender,
  type Dinner,
  type DinnerRequest,
  type Dinners,
} from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import { readCityMenus, readVenueMenu } from '../dish-search/city-menus';
import type { VenueMenu } from '../dish-search/venue-menu';
import type { Actor } from '../platform/actor';
import { readPricedVenue } from '../quotes/priced-venue';
import { refreshAtOf } from '../quotes/venue-at';
import { priceDinner, weighDinner, type Occasion } from './price-dinner';
import { serveWishes, type Serving } from './serve-wishes';
import { readWishes, type Wish } from './wishes';

/** Other requests get their turn this often while a city is ranked. */
const TURN_MS = 5;

interface Candidate extends Contender {
  menu: VenueMenu;
  servings: (Serving | null)[];
  lacking: number;
  /** The dinner's dishes come from here. */
  isHome: boolean;
}

/** At one total the home venue goes first, since there is nothing to move for. Then the quicker. */
function bestFirst(a: Candidate, b: Candidate): number {
  const [first, second] = [a.menu.venue.row, b.menu.venue.row];
  return (
    a.lacking - b.lacking ||
    byReadinessAndTotal(a, b) ||
    Number(b.isHome) - Number(a.isHome) ||
    first.deliveryMinutes - second.deliveryMinutes ||
    (first.id < second.id ? -1 : 1)
  );
}

async function readMenus(context: Context, venueIds: Iterable<string>): Promise<VenueMenu[]> {
  const menus: VenueMenu[] = [];
  for (const id of new Set(venueIds)) menus.push(await readVenueMenu(context, id));
  return menus;
}

/** The city of the first dish, and the dishes' own venues even where those take no orders. */
async function readMenusAround(context: Context, wishes: readonly Wish[]): Promise<VenueMenu[]> {
  const { menus } = await readCityMenus(context, (wishes[0] as Wish).dish.cityId);
  const unlisted = wishes.map(({ dish }) => dish.venueId).filter((id) => !menus.has(id));
  return [...menus.values(), ...(await readMenus(context, unlisted))];
}

async function rank(
  menus: readonly VenueMenu[],
  wishes: readonly Wish[],
  occasion: Occasion,
): Promise<Candidate[]> {
  let turnEnds = performance.now() + TURN_MS;
  const candidates: Candidate[] = [];
  for (const menu of menus) {
    const servings = serveWishes(wishes, menu);
    const { readiness, total } = weighDinner(menu.venue, servings, occasion);
    const lacking = servings.filter((serving) => !serving).length;
    const isHome = wishes.some(({ dish }) => dish.venueId === menu.venue.row.id);
    candidates.push({ menu, servings, readiness, total, lacking, isHome });
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  return candidates.sort(bestFirst);
}

/** The best that have any of it, the home venue, and those where the customer has swapped a dish. */
function shortlist(ranked: readonly Candidate[], wishes: readonly Wish[]): Candidate[] {
  const swappedAt = new Set(wishes.flatMap(({ picks }) => [...picks.keys()]));
  const lists = [
    ranked.filter(({ lacking }) => lacking < wishes.length),
    ranked.filter(({ isHome }) => isHome),
    ranked.filter(({ menu }) => swappedAt.has(menu.venue.row.id)),
  ];
  return [...new Set(lists.flatMap((list) => list.slice(0, limits.dinners)))];
}

export async function compareDinner(
  context: Context,
  actor: Actor | null,
  { lines, venueIds = [], scheduledAt = null }: DinnerRequest,
): Promise<Dinners> {
  const wishes = await readWishes(context.db, lines);
  const wholeCity = venueIds.length === 0;
  const menus = await (wholeCity ? readMenusAround(context, wishes) : readMenus(context, venueIds));
  const now = context.clock();
  const occasion = { now, scheduledAt, operatedVenueIds: actor?.operatedVenueIds ?? [] };
  const ranked = await rank(menus, wishes, occasion);

  const quoted: (Candidate & { dinner: Dinner })[] = [];
  for (const candidate of wholeCity ? shortlist(ranked, wishes) : ranked) {
    const venue = await readPricedVenue(context, candidate.menu.venue.row.id);
    const dinner = priceDinner(venue, candidate.servings, occasion);
    // The quote has the last word, should the venue have been edited since it was ranked.
    quoted.push({ ...candidate, dinner, readiness: dinner.readiness, total: dinner.quote.total });
    await setImmediate();
  }
  quoted.sort(bestFirst);

  const venues = quoted.map(({ menu }) => menu.venue);
  return {
    items: quoted.map(({ dinner }) => dinner),
    cheapestVenueId: findCheapest(quoted).winners[0]?.dinner.venue.id ?? null,
    venueCount: menus.length,
    refreshAt: refreshAtOf(venues, now),
  };
}
