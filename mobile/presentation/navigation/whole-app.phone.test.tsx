import type { VenuePage } from '@yuzhny-stol/contract';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { fakeServer, refusal } from '@/testing/fake-server';
import { keychain } from '@/testing/keychain';
import { menuOf } from '@/testing/menu';
import { quoteWith } from '@/testing/quotes';
import { signedInAs } from '@/testing/signed-in';

// The libraries' source, as Metro takes it. Worklets cannot run from their CommonJS builds.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Metro leaves a style sheet out of a phone's bundle.
jest.mock('./covered-screens.css', () => ({}));
// Jest has no native half for sound and notifications, and lays nothing out for a list to measure.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(100),
  };
});

const session = signedInAs('anna');
const venue: VenuePage = {
  id: 'venue',
  cityId: 'city',
  name: 'Тихий дворик',
  logoUrl: null,
  phone: '+78610000000',
  cuisines: ['russian'],
  minOrder: 0,
  deliveryFee: 150,
  deliveryMinutes: 40,
  hours: {},
  ratingAvg: null,
  reviewCount: 0,
  starCounts: [0, 0, 0, 0, 0],
  active: true,
  openNow: false,
  takesOrders: true,
  closedDates: [],
  pausedUntil: null,
  promotions: [],
  categories: menuOf({ Супы: [{ id: 'borscht', name: 'Борщ', price: 450 }] }),
  refreshAt: null,
};
const nothing = { items: [], nextCursor: null, refreshAt: null };

const replies: Record<string, unknown> = {
  '/health': { demo: false },
  '/auth/passkey': { domain: 'example.org' },
  '/auth/request-code': { codeLength: 6, resendInSeconds: 60 },
  '/auth/verify': session,
  '/me': session.user,
  '/me/devices': {},
  '/me/addresses': nothing,
  '/cities': { items: [{ id: 'city', name: 'Азов', region: 'rostov', active: true }] },
  '/venues': { ...nothing, items: [venue] },
  '/venues/venue': venue,
  '/venues/venue/slots': nothing,
  '/promotions': nothing,
  '/orders': nothing,
  '/orders/pulse': nothing,
  '/orders/quote': quoteWith(),
};

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

// The long limit is for a first run, in which Jest compiles the whole app inside the test.
test('the real screens lead from sign-in to checkout on a phone', async () => {
  const errors = jest.spyOn(console, 'error');
  const calls = fakeServer(({ url = '' }) =>
    url in replies ? { data: replies[url] } : refusal('not_found'),
  );
  renderRouter('./app');

  await type('Телефон', '8 (900) 000-00-01');
  await type('Имя', 'Анна');
  await press('Получить код');
  await type('Код из СМС', '123456');

  await press(/Тихий дворик/);
  expect([...keychain.values()][0]?.value).toContain(session.refreshToken);
  await press('Добавить: Борщ');
  await press(/^Корзина/);
  await press('К оформлению');

  expect(await screen.findByLabelText('Улица')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Подтвердить' })).toHaveTextContent(/600\s₽/);
  expect(JSON.parse(calls.find(({ url }) => url === '/orders/quote')?.data)).toMatchObject({
    venueId: 'venue',
    lines: [{ dishId: 'borscht', qty: 1 }],
  });
  expect(calls.map(({ url = '' }) => url).filter((url) => !(url in replies))).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
}, 600_000);
