import { act, renderHook } from '@testing-library/react-native';
import {
  endpoints,
  MINUTE,
  NO_RESPONSE_REASON,
  SECOND,
  type OrderProgress,
} from '@yuzhny-stol/contract';
import * as Notifications from 'expo-notifications';
import { router, usePathname } from 'expo-router';
import { Platform } from 'react-native';
import { routes } from '@/constants/routes';
import { beginSession, forgetSession, restoreSession } from '@/core/auth/session';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { showToast } from '@/presentation/theme/components/toast';
import { fakeServer } from '@/testing/fake-server';
import { progressOf } from '@/testing/orders';
import { signedInAs } from '@/testing/signed-in';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useOrderPushes } from './useOrderPushes';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: jest.fn() }));
jest.mock('@/presentation/theme/components/toast', () => ({ showToast: jest.fn() }));

const system = jest.mocked(Notifications);
const raised = () => system.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

let progress: OrderProgress[];
let calls: ReturnType<typeof fakeServer>;

function allowNotifications(granted: boolean) {
  system.getPermissionsAsync.mockResolvedValue({ granted } as never);
}

async function launch(...first: OrderProgress[]) {
  progress = first;
  const app = renderHook(useOrderPushes);
  await pass(0);
  return app;
}

async function moveTo(order: OrderProgress) {
  progress = [order];
  await pass(5 * SECOND);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await forgetSession();
  await beginSession(signedInAs('anna'));
  calls = fakeServer(() => ({ data: { items: progress } }));
  allowNotifications(true);
  jest.mocked(usePathname).mockReturnValue('/');
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a move raises one notification, and renews the balance', async () => {
  await launch(progressOf('on_way'));
  expect(raised()).toEqual([]);

  await moveTo(progressOf('delivered'));
  await pass(5 * MINUTE);

  expect(raised()).toEqual([
    {
      identifier: 'order',
      content: {
        title: 'Заказ № 1042 доставлен',
        body: expect.stringMatching(/^Тихий дворик\nНачислили 54\sбалла\.$/),
        sound: true,
      },
      trigger: Platform.OS === 'android' ? { channelId: 'orders' } : null,
    },
  ]);
  expect(queryClient.getQueryState(queryKeys.me)?.isInvalidated).toBe(true);
  expect(showToast).not.toHaveBeenCalled();
});

test('a restart repeats nothing, and tells of a move made while the app was closed', async () => {
  let app = await launch(progressOf('submitted'));
  await moveTo(progressOf('accepted'));

  for (const status of ['accepted', 'on_way'] as const) {
    app.unmount();
    queryClient.clear();
    await restoreSession();
    app = await launch(progressOf(status));
  }

  const titles = raised().map(({ content }) => content.title);
  expect(titles).toEqual(['Заказ № 1042 принят', 'Заказ № 1042 в пути']);
});

test('a late reply is not news, and neither is the status that follows it again', async () => {
  await launch(progressOf('cooking'));
  await moveTo(progressOf('accepted'));
  await moveTo(progressOf('cooking'));
  expect(raised()).toEqual([]);
});

test('each new expected time is told once, and none after the order has ended', async () => {
  const delayedTo = (time: string) => ({
    dueAt: `2027-01-01T${time}:00.000Z`,
    dueMovedAt: `2027-01-01T${time}:00.000Z`,
  });
  await launch(progressOf('cooking'));
  await moveTo(progressOf('cooking', delayedTo('16:20')));
  await moveTo(progressOf('cooking', { ...delayedTo('16:20'), updatedAt: 'later' }));
  await moveTo(progressOf('on_way', delayedTo('16:40')));
  await moveTo(progressOf('delivered', delayedTo('16:50')));

  expect(raised().map(({ content }) => `${content.title} ${content.body}`)).toEqual([
    expect.stringMatching(/^Заказ № 1042: время изменилось.*19:20/s),
    expect.stringMatching(/^Заказ № 1042 в пути.*19:40/s),
    expect.not.stringContaining('19:50'),
  ]);
});

test('with the permission denied, the move is shown inside the app', async () => {
  allowNotifications(false);
  await launch(progressOf('submitted'));
  await moveTo(progressOf('rejected', { rejectReason: NO_RESPONSE_REASON, pointsSpent: 600 }));

  expect(raised()).toEqual([]);
  expect(showToast).toHaveBeenCalledWith(
    'Заказ № 1042 отклонён',
    expect.objectContaining({
      detail: expect.stringMatching(/Причина: заведение не ответило\nВернули 600\sбаллов/),
    }),
  );
});

test.each([
  ['/orders', ['Открыть']],
  ['/order/order', []],
])('on %s the toasts of a move have the buttons %j', async (pathname, labels) => {
  allowNotifications(false);
  jest.mocked(usePathname).mockReturnValue(pathname);
  await launch(progressOf('submitted'));
  await moveTo(progressOf('accepted'));

  const toasts = jest.mocked(showToast).mock.calls;
  expect(toasts.map(([, options]) => options?.action?.label)).toEqual(labels);
});

test('a tap opens the order, also when it is what launched the app', async () => {
  const tapOn = (identifier: string) => ({ notification: { request: { identifier } } }) as never;
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn('first'));
  await launch();
  system.addNotificationResponseReceivedListener.mock.lastCall![0](tapOn('second'));

  expect(jest.mocked(router.navigate).mock.calls).toEqual([
    [routes.order('first')],
    [routes.order('second')],
  ]);
});

test('the device registers, and with no live order it then leaves the server in peace', async () => {
  await launch(progressOf('delivered'));
  await pass(MINUTE);

  expect(calls.map(({ url }) => url)).toEqual([
    endpoints.registerDevice.path,
    endpoints.orderProgress.path,
  ]);
  expect(JSON.parse(calls[0]!.data)).toEqual({
    token: expect.stringMatching(/^local:[\w-]{36}$/),
    platform: Platform.OS,
  });
});

test('the permission is asked for at the first live order, and never again', async () => {
  const { rerender } = renderHook(useNotificationPrompt, { initialProps: false });
  await pass(0);
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  for (const live of [true, false, true]) rerender(live);
  await pass(0);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
