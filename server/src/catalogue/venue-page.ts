import type { VenuePage } from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { PreparedJson } from '../platform/prepared-json';
import { readVenueWithMenu } from '../quotes/stored-venue';
import { profileAt, shelfLife } from '../quotes/venue-at';

const cachedPage = createAnswerCache<VenuePage>(44);

export function readVenuePage(context: Context, venueId: string): Promise<PreparedJson<VenuePage>> {
  return cachedPage(context, `venue:${venueId}`, '', async (now) => {
    const venue = await readVenueWithMenu(context, venueId);
    const { refreshAt, until } = shelfLife([venue], now);
    const dishes = [...venue.dishes.values()];
    const categories = venue.categories.map((category) => ({
      ...category,
      dishes: dishes.filter((dish) => dish.categoryId === category.id),
    }));
    return { value: { ...profileAt(venue, now), categories, refreshAt }, until };
  });
}
