import type {
  EndpointInput,
  EndpointResult,
  endpoints,
  FeedPromotion,
  Offer,
  PromotionListing,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { SharedAnswer } from '../platform/answers';
import { joinJsonList, type JsonBytes } from '../platform/json-bytes';
import { offerOf } from '../pricing/offers';
import { readCityVenues, type CityVenue } from './city-venues';

type FeedQuery = EndpointInput<typeof endpoints.promotions>['query'];
type Feed = EndpointResult<typeof endpoints.promotions>;

interface FeedEntry {
  promotion: PromotionListing;
  card: JsonBytes<FeedPromotion>;
  offer?: Offer;
}

const cachedFeed = createAnswerCache<Feed>();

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

export function readPromotionsFeed(context: Context, query: FeedQuery): SharedAnswer<Feed> {
  return cachedFeed(context, `city:${query.cityId}`, `${query.type}:${query.amount}`, async () => {
    const { venues, refreshAt, until } = await readCityVenues(context, query.cityId);
    const entries = venues.flatMap((venue) => entriesOf(venue, query)).sort(byWorth);
    const cards = entries.map(({ card, offer }) => ({ ready: card, more: offer }));
    return { json: joinJsonList(cards, { refreshAt }), until };
  });
}
