import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData } from '@tanstack/react-query';
import { endpoints, quoteSchema, type Endpoint, type Order } from '@yuzhny-stol/contract';
import { restoreSession, sessionStore } from '@/core/auth/session';
import { cartChanges, lastSeenQuote } from '@/core/cart/cart-changes';
import { queryClient } from '@/core/query/query-client';
import { secretStorage } from '@/helpers/adapters/secret-storage';
import { toCart } from '@/presentation/cart/hooks/useQuote';
import { useCart } from '@/presentation/cart/store/useCart';
import { useSubmission } from '@/presentation/cart/store/useSubmission';
import { settleOrder } from '@/presentation/checkout/lib/settle-order';
import { submitOrder } from '@/presentation/checkout/lib/submit-order';
import { useCheckoutDraft } from '@/presentation/checkout/store/useCheckoutDraft';
import { useComparison } from '@/presentation/compare/store/useComparison';
import { useOfferShortlist } from '@/presentation/promotions/store/useOfferShortlist';
import { useReviewDrafts } from '@/presentation/reviews/store/useReviewDrafts';
import { usePreferences } from '@/presentation/shared/store/usePreferences';
import { fakeServer } from '@/testing/fake-server';
import stored from '@/testing/first-release-storage.json';
import '@/testing/signed-in';

beforeEach(async () => {
  await secretStorage.write('credentials', stored.credentials);
  await AsyncStorage.multiSet(Object.entries({ ...stored.plain, ...stored.bulk }));
  await restoreSession();
});

test('the session, preferences, drafts and ticks are as they were left', () => {
  expect(sessionStore.getState().userId).toBe(JSON.parse(stored.credentials).userId);
  expect(usePreferences.getState().language).toBe('en');
  expect(useCheckoutDraft.getState()).toMatchObject({
    address: { street: 'Речная', house: '7', comment: 'Домофон не работает' },
    payMethod: 'card_on_delivery',
  });
  expect(Object.values(useReviewDrafts.getState())).toEqual([
    { stars: 4, text: 'Борщ горячий, а' },
  ]);
  expect(useComparison.getState()).toMatchObject({
    ticked: [{ name: 'Чайка' }, { name: 'Печь' }],
    dinner: [{ qty: 1 }],
  });
  expect(useOfferShortlist.getState().tickedIds).toHaveLength(1);
});

test('the cart keeps its lines, and the total that the customer last saw', () => {
  const cart = useCart.getState();
  expect(cart.items).toMatchObject([
    { name: 'Борщ', qty: 2, paidWithPoints: false, portion: null, optionIds: [] },
    { name: 'Пирог', qty: 1, paidWithPoints: true, portion: null, optionIds: [] },
  ]);
  const seen = quoteSchema.parse(lastSeenQuote(cart));
  expect(seen.total).toBe(960);
  const offers = [{ promotionId: seen.promotionId, standing: 'applied' }] as typeof seen.offers;
  expect(cartChanges(cart, { ...seen, offers })).toEqual([]);
});

const sources: Record<string, Endpoint> = {
  me: endpoints.me,
  ledger: endpoints.ledger,
  'cities/active': endpoints.cities,
  'orders/history': endpoints.orders,
  'orders/one': endpoints.order,
  'orders/venues': endpoints.orderedVenues,
  'venues/catalogue': endpoints.venues,
  'venues/comparison': endpoints.compare,
  'venues/operated': endpoints.operatedVenues,
  'venues/page': endpoints.venue,
  'venues/points-shelf': endpoints.pointsShelf,
  'venues/promotion-feed': endpoints.promotions,
};

/** A query may keep a list's items alone, or several pages. */
function repliesIn(data: unknown): unknown[] {
  if (Array.isArray(data)) return [{ items: data, nextCursor: null }];
  return (data as Partial<InfiniteData<unknown>>).pages ?? [data];
}

test("every offline copy comes back in the shape of today's answer", () => {
  const queries = queryClient.getQueryCache().getAll();
  expect(queries).toHaveLength(Object.keys(stored.bulk).length);

  const faults = queries.flatMap(({ queryKey, state }) => {
    const name = queryKey.slice(0, 2).join('/');
    return repliesIn(state.data)
      .flatMap((reply) => sources[name]!.response.safeParse(reply).error?.issues ?? [])
      .map(({ path }) => `${name}: ${path.join('.')}`);
  });
  expect(faults).toEqual([]);
});

test('an order whose reply was lost is confirmed again under its key, and leaves the cart', async () => {
  const { key, unanswered } = JSON.parse(stored.plain['memory/personal/submission']).state;
  const { address, payMethod, quoteHash } = unanswered.request;
  const cart = useCart.getState();
  const order = { ...unanswered.request, ...lastSeenQuote(cart), id: 'order' } as Order;
  const calls = fakeServer(() => ({ data: order }));

  await submitOrder({ ...toCart(cart)!, address, payMethod, quoteHash });
  expect(calls.map(({ headers, data }) => [headers['idempotency-key'], JSON.parse(data)])).toEqual([
    [key, unanswered.request],
  ]);

  expect(settleOrder(order)).toEqual({ edited: false });
  expect(useCart.getState().items).toEqual([]);
  expect(useSubmission.getState().key).toBeNull();
});
