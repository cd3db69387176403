import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { IncomingOrder } from '@yuzhny-stol/contract';
import { Share } from 'react-native';
import { beginSession } from '@/core/auth/session';
import { dismissToasts, showToast } from '@/presentation/theme/components/toast';
import { fakeServer, refusal } from '@/testing/fake-server';
import { orderIn } from '@/testing/orders';
import { signedInAs } from '@/testing/signed-in';
import { useDeliverOnLeaving } from '../hooks/useDeliverOnLeaving';
import { shareWithCourier } from '../lib/courier-note';
import { deliverSoon, sendMove, UNDO_FOR, undoDelivery, useMoves } from './useMoves';

jest.mock('@/presentation/theme/components/toast', () => ({
  showToast: jest.fn(),
  dismissToasts: jest.fn(),
}));

const order = orderIn('on_way');
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
let calls: ReturnType<typeof fakeServer>;
const sent = () => calls.filter(({ method }) => method === 'post').map(({ url }) => url);

beforeEach(async () => {
  await beginSession(signedInAs('oleg'));
  calls = fakeServer(() => ({ data: orderIn('delivered') }));
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test('Delivered is sent after the time to undo it, and is then named', async () => {
  deliverSoon(order);
  deliverSoon({ id: 'slip', number: 1043 });
  await pass(UNDO_FOR - 1);
  expect(sent()).toEqual([]);
  undoDelivery('slip');

  await pass(UNDO_FOR);
  expect(sent()).toEqual(['/operator/orders/order/status']);
  expect(useMoves.getState()).toEqual({ stages: {}, last: { number: 1042, status: 'delivered' } });
});

test.each(['leaves the screen', 'hides the app'])(
  'it is sent at once, and once, when the operator %s',
  async (exit) => {
    const screen = renderHook(useDeliverOnLeaving);
    deliverSoon(order);
    if (exit === 'hides the app') focusManager.setFocused(false);
    else screen.unmount();

    await pass(0);
    expect(sent()).toHaveLength(1);
    await pass(UNDO_FOR);
    expect(sent()).toHaveLength(1);
  },
);

test('a delivery that fails names its order, and can be made again', async () => {
  fakeServer(() => refusal('internal'));
  deliverSoon(order);
  await pass(UNDO_FOR);
  expect(showToast).toHaveBeenCalledWith(
    expect.stringContaining('1042'),
    expect.objectContaining({ tone: 'danger' }),
  );
  expect(useMoves.getState().stages).toEqual({});
});

test('the courier is given the address, the phone and the sum through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const forCourier: IncomingOrder = {
    ...order,
    address: { street: 'Красная', house: '1', flat: '8', comment: 'Код 15' },
    customer: { name: 'Анна', phone: '+79000000001' },
    payMethod: 'cash',
    total: 1250,
    changeFrom: 2000,
  };
  await shareWithCourier(forCourier);
  expect(share.mock.lastCall?.[0].message?.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Заказ № 1042',
    'Красная, 1, кв. 8',
    'Код 15',
    'Анна, +7 900 000-00-01',
    'Получить наличными: 1 250 ₽, сдача с 2 000 ₽',
  ]);
});

test('a move that works at the second try takes back the warning about the first', async () => {
  fakeServer(() => refusal('internal'));
  await sendMove(order, { status: 'delivered' });
  const [warning] = jest.mocked(showToast).mock.lastCall!;

  fakeServer(() => ({ data: orderIn('delivered') }));
  jest.mocked(dismissToasts).mockClear();
  await sendMove(order, { status: 'delivered' });
  expect(dismissToasts).toHaveBeenCalledWith(warning);
});
