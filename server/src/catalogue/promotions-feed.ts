import type {
  EndpointInput,
  EndpointResult,
  endpoints,
  FeedPromotion,
  Offer,
  PromotionListing,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import { cityListsBudget } from '../database/cache';
import type { Context } from '../database/context';
import type { SharedAnswer } from '../platform/answers';
import { listJsonPieces, type JsonBytes, type JsonPieces } from '../platform/json-bytes';
import { offerOf } from '../pricing/offers';
import { readCityVenues, type CityVenue, type CityVenues } from './city-venues';

type FeedQuery = EndpointInput<typeof endpoints.promotions>['query'];
type Feed = EndpointResult<typeof endpoints.promotions>;

interface FeedEntry {
  promotion: PromotionListing;
  card: JsonBytes<FeedPromotion>;
  offer?: Offer;
}

const cachedFeed = createAnswerCache<Feed>(cityListsBudget);

function entriesOf(venue: CityVenue, { type, amount }: FeedQuery): FeedEntry[] {
  const entries = venue.feedCards.filter(({ promotion }) => !type || promotion.type === type);
  if (amount === undefined) return entries;
  return entries.map(({ promotion, card }) => ({
    promotion,
    card,
    offer: offerOf(venue, promotion, amount),
  }));
}

const soldOut = ({ promotion }: FeedEntry): number => Number(promotion.gift?.available === false);
const saving = ({ offer }: FeedEntry): number => offer?.saving ?? 0;

/** The greatest saving first, then the lowest threshold; a sold-out gift goes last. */
function byWorth(a: FeedEntry, b: FeedEntry): number {
  return (
    soldOut(a) - soldOut(b) ||
    saving(b) - saving(a) ||
    a.promotion.threshold - b.promotion.threshold
  );
}

function* feedJson({ venues, refreshAt }: CityVenues, query: FeedQuery): JsonPieces<Feed> {
  const entries = venues.flatMap((venue) => entriesOf(venue, query)).sort(byWorth);
  const cards = entries.map(({ card, offer }) => ({ ready: card, more: offer }));
  yield* listJsonPieces(cards, { refreshAt });
}

export function readPromotionsFeed(context: Context, query: FeedQuery): SharedAnswer<Feed> {
  return cachedFeed(context, `city:${query.cityId}`, `${query.type}:${query.amount}`, async () => {
    const city = await readCityVenues(context, query.cityId);
    return { json: feedJson(city, query), until: city.until };
  });
}
