import {
  lineKey,
  type Blocker,
  type OfferStanding,
  type Quote,
  type QuotedOffer,
} from '@yuzhny-stol/contract';
import { groupOf } from '@/testing/menu';
import { quoteWith, receiptLine } from '@/testing/quotes';
import { afterSeeing, cartChanges, lastSeenQuote, type RememberedCart } from './cart-changes';
import { toCartItem } from './cart-items';

const borscht = { id: 'borscht', name: 'Борщ', portion: null, price: 450, pointsPrice: 600 };
const fresh: RememberedCart = { items: [toCartItem(borscht)], declineGift: false, seen: null };
const doubled = (cart: RememberedCart) => ({ ...cart, items: [toCartItem(borscht, 2)] });
const offer = (standing: OfferStanding) => [{ promotionId: 'p', standing } as QuotedOffer];
const unavailable = (reason: 'sold_out' | 'not_for_points'): Blocker[] => [
  { code: 'dish_unavailable', dishId: 'borscht', name: 'Борщ', reason },
];

const tenOff = { title: 'Десятка', type: 'percent', value: 10, minOrder: 400 } as const;
const discounted = quoteWith({ promotionId: 'p', promotion: tenOff, offers: offer('applied') });
const withGift = quoteWith({
  ...discounted,
  promotion: { ...tenOff, type: 'gift_dish' },
  lines: [receiptLine(), receiptLine({ dishId: 'pie', isGift: true })],
});
const kinds = (cart: RememberedCart, quote: Quote) => cartChanges(cart, quote).map((c) => c.kind);

test('a price that differs from the menu the customer saw is told once', () => {
  const dearer = quoteWith({ lines: [receiptLine({ priceSnapshot: 490 })] });
  expect(cartChanges(fresh, dearer)).toMatchObject([{ kind: 'price', was: 450, now: 490 }]);
  expect(cartChanges(afterSeeing(fresh, dearer), dearer)).toEqual([]);
});

test('a dish with a paid line and a points line has one row for its price', () => {
  const cart = { ...fresh, items: [toCartItem(borscht), toCartItem(borscht, 1, true)] };
  const lines = [
    receiptLine({ priceSnapshot: 490 }),
    receiptLine({ priceSnapshot: 490, paidWithPoints: true, pointsPriceSnapshot: 700 }),
  ];
  expect(kinds(cart, quoteWith({ lines }))).toEqual(['price', 'pointsPrice']);
});

test('a dish that sells out is told once, and again when it is back', () => {
  const soldOut = quoteWith({ blockers: unavailable('sold_out') });
  expect(cartChanges(fresh, soldOut)).toMatchObject([{ was: 'available', now: 'sold_out' }]);
  const told = afterSeeing(fresh, soldOut);
  expect(cartChanges(told, soldOut)).toEqual([]);
  expect(cartChanges(told, quoteWith())).toMatchObject([{ was: 'sold_out', now: 'available' }]);
});

test('paying with money for a dish that lost its points price is no change', () => {
  const forPoints = { ...fresh, items: [toCartItem(borscht, 1, true)] };
  const told = afterSeeing(
    forPoints,
    quoteWith({ lines: [], blockers: unavailable('not_for_points') }),
  );
  expect(cartChanges({ ...told, items: fresh.items }, quoteWith())).toEqual([]);
});

test('a promotion that starts under an untouched cart is told', () => {
  expect(kinds(afterSeeing(fresh, quoteWith()), discounted)).toEqual(['promotion']);
});

test('an offer that ended is called so, with what applies in its place', () => {
  const other = quoteWith({ ...discounted, promotionId: 'q', offers: [] });
  expect(kinds(afterSeeing(fresh, discounted), other)).toEqual([
    'promotionEnded',
    'promotionInstead',
  ]);
});

describe('a line with options', () => {
  const { options } = groupOf('К супу', [0, 2], { Сало: 120, Лук: 45 });
  const item = toCartItem(borscht, 1, false, options);
  const cart = { ...fresh, items: [item] };
  const pricedAt = (dish: number, lard: { name: string; price: number }) =>
    quoteWith({
      lines: [
        receiptLine({
          priceSnapshot: dish + lard.price + 45,
          options: [lard, { name: 'Лук', price: 45 }],
          optionIds: item.optionIds,
        }),
      ],
    });

  test('names the part whose price moved, also when the sum stays', () => {
    const quote = pricedAt(430, { name: 'Сало', price: 140 });
    expect(cartChanges(cart, quote)).toMatchObject([
      { kind: 'price', name: 'Борщ', was: 450, now: 430 },
      { kind: 'price', name: 'Сало (Борщ)', was: 120, now: 140 },
    ]);
    expect(cartChanges(afterSeeing(cart, quote), quote)).toEqual([]);
  });

  test('tells of a renamed option', () => {
    expect(cartChanges(cart, pricedAt(450, { name: 'Шпик', price: 120 }))).toMatchObject([
      { kind: 'name', was: 'Сало', now: 'Шпик' },
    ]);
  });

  test('names a deleted option, which the quote no longer can', () => {
    const line = { dishId: 'borscht', lineKey: lineKey(item), optionId: 'К супу/Лук', name: null };
    const quote = quoteWith({
      lines: [],
      blockers: [{ code: 'option_unavailable', reason: 'removed', ...line }],
    });
    expect(cartChanges(cart, quote)).toMatchObject([{ name: 'Лук (Борщ)', now: 'removed' }]);
  });
});

describe('after an edit', () => {
  test('the old total no longer stands for the cart', () => {
    const seen = afterSeeing(fresh, discounted);
    expect(lastSeenQuote(seen)).toBe(discounted);
    expect(lastSeenQuote(doubled(seen))).toBeUndefined();
  });

  test('a promotion won, lost or declined is the customer’s doing', () => {
    expect(kinds(doubled(afterSeeing(fresh, quoteWith())), discounted)).toEqual([]);
    const lost = quoteWith({ offers: offer('needs_more') });
    expect(kinds(doubled(afterSeeing(fresh, discounted)), lost)).toEqual([]);
    const declined = { ...afterSeeing(fresh, withGift), declineGift: true };
    expect(kinds(declined, quoteWith({ offers: offer('gift_declined') }))).toEqual([]);
  });

  test('an ended promotion, new terms, a sold-out gift and a new fee are the venue’s', () => {
    const cart = doubled(afterSeeing(fresh, discounted));
    expect(kinds(cart, quoteWith({ venueDeliveryFee: 200 }))).toEqual([
      'deliveryFee',
      'promotionEnded',
    ]);
    expect(kinds(cart, { ...discounted, promotion: { ...tenOff, value: 5 } })).toEqual([
      'promotion',
    ]);
    const giftGone = quoteWith({ offers: offer('gift_sold_out') });
    expect(kinds(doubled(afterSeeing(fresh, withGift)), giftGone)).toEqual(['promotion', 'gift']);
  });
});
