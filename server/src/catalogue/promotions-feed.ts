import type {
  EndpointInput,
  EndpointResult,
  endpoints,
  FeedPromotion,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { PreparedJson } from '../platform/prepared-json';
import { offerOf } from '../pricing/offers';
import type { StoredVenue } from '../quotes/stored-venue';
import { shelfLife, termsAt } from '../quotes/venue-at';
import { toVenueBrief } from '../venues/venue-rows';
import { readCityVenues } from './city-venues';

type FeedQuery = EndpointInput<typeof endpoints.promotions>['query'];
type Feed = EndpointResult<typeof endpoints.promotions>;

const cachedFeed = createAnswerCache<Feed>(20);

function promotionsOf(
  stored: StoredVenue,
  { type, amount }: FeedQuery,
  now: number,
): FeedPromotion[] {
  const terms = termsAt(stored, now);
  const venue = toVenueBrief(stored.row);
  return terms.promotions
    .filter((promotion) => !type || promotion.type === type)
    .map((promotion) => ({
      ...promotion,
      venue,
      ...(amount !== undefined && offerOf(terms, promotion, amount)),
    }));
}

const soldOut = ({ gift }: FeedPromotion): number => Number(gift?.available === false);

/** The greatest saving first, then the lowest threshold; a sold-out gift goes last. */
function byWorth(a: FeedPromotion, b: FeedPromotion): number {
  return soldOut(a) - soldOut(b) || (b.saving ?? 0) - (a.saving ?? 0) || a.threshold - b.threshold;
}

export function readPromotionsFeed(
  context: Context,
  query: FeedQuery,
): Promise<PreparedJson<Feed>> {
  return cachedFeed(
    context,
    `city:${query.cityId}`,
    `${query.type}:${query.amount}`,
    async (now) => {
      const venues = await readCityVenues(context, query.cityId);
      const { refreshAt, until } = shelfLife(venues, now);
      const items = venues.flatMap((venue) => promotionsOf(venue, query, now)).sort(byWorth);
      return { value: { items, refreshAt }, until };
    },
  );
}
