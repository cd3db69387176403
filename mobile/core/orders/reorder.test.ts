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
    lines: lines.map((line) => ({ ...line, id: 'line', orderId: 'order' })),
  });

function serveQuotes(price: (cart: Cart) => Partial<Quote>) {
  fakeServer(({ url, data }) => ({
    data: url === '/orders/quote' ? quoteWith(price(JSON.parse(data))) : { takesOrders: true },
  }));
}

beforeEach(() => beginSession(signedInAs('anna')));

test.each([
  ['stays declined', true, []],
  ['is given, and told of, unless it was declined', false, ['promotion', 'gift']],
])('a gift that the order lacks %s', async (_, declineGift, told) => {
  const lines = [receiptLine(), receiptLine({ dishId: 'pie', isGift: true })];
  serveQuotes((asked) => (asked.declineGift ? {} : { lines, promotionId: 'gift' }));
  const { cart, changes } = await planReorder({ ...orderOf(), declineGift });
  expect(cart?.declineGift).toBe(declineGift);
  expect(changes.map(({ kind }) => kind)).toEqual(told);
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
