import {
  countByType,
  offerOrders,
  type EndpointInput,
  type EndpointResult,
  type endpoints,
  type RankedOffer,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import { cityListsBudget } from '../database/cache';
import type { Context } from '../database/context';
import type { SharedAnswer } from '../platform/answers';
import { listJson, listJsonPieces, type Json } from '../platform/json-bytes';
import { offerOf, worthOf } from '../pricing/offers';
import { readCityVenues, type CityVenues, type FeedCard } from './city-venues';
import { firstInOrder } from './first-in-order';

type FeedQuery = EndpointInput<typeof endpoints.promotions>['query'];
type Feed = EndpointResult<typeof endpoints.promotions>;
type RankedCard = FeedCard & Pick<RankedOffer, 'worth'>;

/** So few are compressed at once sooner than a stream is set up for them. */
const SHORT_LIST = 64;

const cachedFeed = createAnswerCache<Feed>(cityListsBudget);

/** Ranking needs only each offer's own worth. Its rivals are weighed for those that are sent. */
function* wantedCards(feed: readonly FeedCard[], query: FeedQuery): Generator<RankedCard> {
  const { type, ids, amount } = query;
  for (const { promotion, terms, card } of feed) {
    if ((type && promotion.type !== type) || (ids && !ids.includes(promotion.id))) continue;
    const worth = amount === undefined ? undefined : worthOf(terms, promotion, amount);
    yield { promotion, terms, card, worth };
  }
}

function feedJson({ feed, refreshAt }: CityVenues, query: FeedQuery): Json<Feed> {
  const { amount, sort = 'saving', limit = Infinity } = query;
  const cards = firstInOrder(wantedCards(feed, query), offerOrders[sort], limit).map(
    ({ promotion, terms, card }) => ({
      ready: card,
      more: amount === undefined ? undefined : offerOf(terms, promotion, amount),
    }),
  );
  const rest = { counts: countByType(feed.map(({ promotion }) => promotion)), refreshAt };
  return cards.length <= SHORT_LIST ? listJson(cards, rest) : listJsonPieces(cards, rest);
}

export function readPromotionsFeed(context: Context, query: FeedQuery): SharedAnswer<Feed> {
  const { cityId, type, amount, sort, limit, ids } = query;
  const variant = [type, amount, sort, limit, ids].join(':');
  return cachedFeed(context, `city:${cityId}`, variant, async () => {
    const city = await readCityVenues(context, cityId);
    return { json: feedJson(city, query), until: city.until };
  });
}
