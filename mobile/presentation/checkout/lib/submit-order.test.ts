import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Order, OrderRequest } from '@yuzhny-stol/contract';
import { beginSession } from '@/core/auth/session';
import { toCartItem } from '@/core/cart/cart-items';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';
import { emptyCart, useCart } from '@/presentation/cart/store/useCart';
import { dropConnection, fakeServer, refusal } from '@/testing/fake-server';
import { receiptLine } from '@/testing/quotes';
import { signedInAs } from '@/testing/signed-in';
import { useCheckoutDraft } from '../store/useCheckoutDraft';
import { useSubmission } from '@/presentation/cart/store/useSubmission';
import { settleOrder } from './settle-order';
import { submitOrder } from './submit-order';

const borscht = { id: 'borscht', name: 'Борщ', portion: null, price: 450, pointsPrice: null };
const request: OrderRequest = {
  venueId: 'venue',
  lines: [{ dishId: 'borscht', qty: 1, paidWithPoints: false }],
  address: { street: 'Садовая', house: '1' },
  payMethod: 'cash',
  quoteHash: 'hash',
};
const edited = { ...request, address: { street: 'Речная', house: '2' } };
const order = {
  ...request,
  id: 'order',
  scheduledAt: null,
  lines: [receiptLine()],
} as unknown as Order;

function holdInCart(qty: number) {
  const venue = { id: 'venue', name: 'Дворик' };
  useCart.setState({ ...emptyCart, venue, items: [toCartItem(borscht, qty)] });
}

beforeEach(() => beginSession(signedInAs('anna')));

test('the key and the request are on the device before the server hears of them', async () => {
  let stored: string | null = null;
  const calls = fakeServer(async () => {
    stored = await AsyncStorage.getItem(memoryKey('personal', 'submission'));
    return { data: order };
  });
  await submitOrder(request);
  expect(JSON.parse(stored!).state).toMatchObject({
    key: calls[0]!.headers['idempotency-key'],
    unanswered: { request },
  });
});

test('nothing is sent when the key cannot be stored', async () => {
  const calls = fakeServer(() => ({ data: order }));
  jest.spyOn(deviceMemory, 'saved').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(submitOrder(request)).rejects.toThrow('The disk is full');
  expect(calls).toEqual([]);
});

test('a key outlives a lost reply, a restart, an edit and a refusal, but not its order', async () => {
  const replies = [dropConnection, () => refusal('venue_closed'), () => ({ data: order })];
  const calls = fakeServer(() => (replies.shift() ?? dropConnection)());

  await expect(submitOrder(request)).rejects.toThrow('offline');
  await deviceMemory.load();
  await expect(submitOrder(edited)).rejects.toThrow('venue_closed');
  expect(useSubmission.getState().unanswered?.request).toEqual(request);
  await submitOrder(edited);
  settleOrder(order);
  await expect(submitOrder(request)).rejects.toThrow('offline');

  const keys = calls.map((call) => call.headers['idempotency-key']);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, false]);
});

test.each([
  ['quote_changed', false],
  ['too_many_requests', false],
  ['internal', true],
  ['idempotency_conflict', true],
] as const)('after %s, looking for the order is %s', async (code, looks) => {
  fakeServer(() => refusal(code));
  await expect(submitOrder(request)).rejects.toThrow(code);
  expect(useSubmission.getState().unanswered !== null).toBe(looks);
});

test('an order clears the cart that it was made from', () => {
  holdInCart(1);
  useCheckoutDraft.setState({
    address: { street: ' Садовая ', house: '1', flat: '', cityId: 'c' },
  });
  expect(settleOrder(order)).toEqual({ edited: false });
  expect(useCart.getState().items).toEqual([]);
});

test('a cart edited since the order was sent keeps only what was added', () => {
  holdInCart(3);
  expect(settleOrder(order)).toEqual({ edited: true });
  expect(useCart.getState().items).toMatchObject([{ qty: 2 }]);
});

test('an ordered dish leaves the cart though its line was switched to points meanwhile', () => {
  holdInCart(1);
  const pie = toCartItem({ ...borscht, id: 'pie' });
  useCart.setState({ items: [pie, toCartItem(borscht, 1, true)] });
  expect(settleOrder(order)).toEqual({ edited: true });
  expect(useCart.getState().items).toEqual([pie]);
});
