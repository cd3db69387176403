import { lineKey, type Cart, type Quote } from '@yuzhny-stol/contract';
import { beginSession } from '@/core/auth/session';
import { fakeServer } from '@/testing/fake-server';
import { orderIn } from '@/testing/orders';
import { quoteWith, receiptLine } from '@/testing/quotes';
import { signedInAs } from '@/testing/signed-in';
import { planReorder } from './reorder';

const orderOf = (lines = [receiptLine()]) =>
  orderIn('delivered', {
    ...quoteWith(),
    venueId: 'venue',
    createdAt: '2027-01-05T12:00:00.000Z',
    lines: lines.map((line) => ({ ...line, id: 'line', orderId: 'order' })),
  });

function serveQuotes(price: (cart: Cart) => Partial<Quote>, giftStartsAt = '') {
  const venue = { takesOrders: true, promotions: [{ id: 'gift', startsAt: giftStartsAt }] };
  fakeServer(({ url, data }) => ({
    data: url === '/orders/quote' ? quoteWith(price(JSON.parse(data))) : venue,
  }));
}

beforeEach(() => beginSession(signedInAs('anna')));

test.each([
  ['was on offer then', '2027-01-01', 600, true],
  ['is new, and would raise the total', '2027-01-08', 450, true],
  ['is new, and costs nothing', '2027-01-08', 600, false],
])('a gift that the order lacks and that %s', async (_, startsAt, totalWithoutGift, declined) => {
  const lines = [receiptLine(), receiptLine({ dishId: 'pie', isGift: true })];
  serveQuotes(
    ({ declineGift }) => (declineGift ? {} : { lines, promotionId: 'gift', totalWithoutGift }),
    startsAt,
  );
  const { cart, changes } = await planReorder(orderOf());
  expect(cart?.declineGift).toBe(declined);
  expect(changes.map(({ kind }) => kind)).toEqual(declined ? [] : ['promotion', 'gift']);
});

test('a deleted option is named with the new price of its dish, and the choice is asked again', async () => {
  const dishId = 'borscht';
  const ordered = receiptLine({ options: [{ name: 'Сметана', price: 0 }], optionIds: ['cream'] });
  const gone = { dishId, lineKey: lineKey(ordered), optionId: 'cream', name: null };
  serveQuotes(({ lines: [line] }) =>
    line?.optionIds
      ? { lines: [], blockers: [{ code: 'option_unavailable', reason: 'removed', ...gone }] }
      : {
          lines: [receiptLine({ priceSnapshot: 490 })],
          blockers: [
            { code: 'choice_needed', dishId, lineKey: dishId, groupId: 'g', name: 'Соус' },
          ],
        },
  );

  const { cart, changes } = await planReorder(orderOf([ordered]));
  expect(changes).toMatchObject([
    { kind: 'price', name: 'Борщ', was: 450, now: 490 },
    { kind: 'availability', name: 'Сметана (Борщ)', now: 'removed' },
    { kind: 'choice', name: 'Борщ', group: 'Соус' },
  ]);
  expect(cart?.quote.lines).toMatchObject([{ dishId, optionIds: [] }]);
});

test('an order of which nothing is left makes no cart', async () => {
  serveQuotes(() => ({
    blockers: [{ code: 'dish_unavailable', dishId: 'borscht', name: 'Борщ', reason: 'sold_out' }],
  }));
  expect(await planReorder(orderOf())).toMatchObject({
    cart: null,
    changes: [{ now: 'sold_out' }],
  });
});
