import type { MenuSection, VenuePage } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import { jsonList, jsonObject } from '../database/json';
import { dishes, menuCategories } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { categoryFields, dishFields, groupsOfVenue } from '../menus/menu-rows';
import type { SharedAnswer } from '../platform/answers';
import { jsonBytes } from '../platform/json-bytes';
import { dishesOnMenu, venueReader } from '../quotes/stored-venue';
import { profileAt, refreshAtOf, validUntil } from '../quotes/venue-at';

const loadVenue = venueReader(
  'venue_page',
  jsonObject({
    categories: jsonList(
      categoryFields,
      sql`from ${menuCategories}
        where ${menuCategories.venueId} = ${venues.id} and ${menuCategories.archivedAt} is null
        order by ${menuCategories.sort}, ${menuCategories.id}`,
    ),
    dishes: jsonList(dishFields, sql`from ${dishes} where ${dishesOnMenu} order by ${dishes.seq}`),
    optionGroups: groupsOfVenue,
  }),
);

const cachedPage = createAnswerCache<VenuePage>();

export function readVenuePage(context: Context, venueId: string): SharedAnswer<VenuePage> {
  return cachedPage(context, `venue:${venueId}`, '', async (now) => {
    const { venue, menu } = await loadVenue(context.db, venueId, now);
    const sections = new Map<string, MenuSection>(
      menu.categories.map((category) => [category.id, { dishes: [], ...category }]),
    );
    for (const dish of menu.dishes) sections.get(dish.categoryId)?.dishes.push(dish);
    const page: VenuePage = {
      refreshAt: refreshAtOf([venue], now),
      seller: venue.row.seller,
      ...profileAt(venue, now),
      categories: [...sections.values()],
      optionGroups: menu.optionGroups,
    };
    return { json: jsonBytes(page), until: validUntil(venue, now) };
  });
}
