import type { Blocker, Offer, OfferStanding, Quote } from '@yuzhny-stol/contract';
import { quoteWith, receiptLine } from '@/testing/quotes';
import { afterSeeing, cartChanges, lastSeenQuote, type RememberedCart } from './cart-changes';
import { toCartItem } from './cart-items';

const borscht = { id: 'borscht', name: 'Борщ', price: 450, pointsPrice: 600 };
const fresh: RememberedCart = { items: [toCartItem(borscht)], declineGift: false, seen: null };
const doubled = (cart: RememberedCart) => ({ ...cart, items: [toCartItem(borscht, 2)] });
const offer = (standing: OfferStanding) => [{ promotionId: 'p', standing } as Offer];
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
    expect(kinds(cart, quoteWith({ venueDeliveryFee: 200 }))).toEqual(['deliveryFee', 'promotion']);
    expect(kinds(cart, { ...discounted, promotion: { ...tenOff, value: 5 } })).toEqual([
      'promotion',
    ]);
    const giftGone = quoteWith({ offers: offer('gift_sold_out') });
    expect(kinds(doubled(afterSeeing(fresh, withGift)), giftGone)).toEqual(['promotion', 'gift']);
  });
});
