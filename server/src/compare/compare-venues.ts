import type {
  Dish,
  EndpointInput,
  EndpointResult,
  endpoints,
  PointsDish,
} from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import { estimateAmount } from '../quotes/quote-cart';
import { readVenueWithMenu } from '../quotes/stored-venue';
import { profileAt, shelfLife } from '../quotes/venue-at';

function canBeBoughtWithPoints(dish: Dish): dish is PointsDish {
  return dish.available && dish.pointsPrice !== null;
}

export async function compareVenues(
  context: Context,
  { venueIds, amount }: EndpointInput<typeof endpoints.compare>['query'],
): Promise<EndpointResult<typeof endpoints.compare>> {
  const venues = await Promise.all(venueIds.map((id) => readVenueWithMenu(context, id)));
  const now = context.clock();
  const items = venues.map((venue) => ({
    venue: {
      ...profileAt(venue, now),
      pointsDishes: [...venue.dishes.values()]
        .filter(canBeBoughtWithPoints)
        .sort((a, b) => a.pointsPrice - b.pointsPrice),
    },
    estimate: amount === undefined ? null : estimateAmount(venue, amount, now),
  }));
  return { items, refreshAt: shelfLife(venues, now).refreshAt };
}
