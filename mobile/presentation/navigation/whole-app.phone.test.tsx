import { endpoints } from '@yuzhny-stol/contract';
import { Platform } from 'react-native';
import { device, SERVICE_ORIGIN } from '@/testing/phone/device';
import { launchApp } from '@/testing/phone/launch-app';
import { runRealServer } from '@/testing/phone/real-server';
import * as arrange from '../../../e2e/support/arrange';

// Metro leaves a style sheet out of a phone's bundle.
jest.mock('./covered-screens.css', () => ({}));

runRealServer({ PUBLIC_URL: SERVICE_ORIGIN });

const TAB = Platform.OS === 'ios' ? 'button' : 'tab';

async function arrangePizzeria() {
  const city = await arrange.newCity();
  const venue = await arrange.newVenue(city, {
    name: 'Тихий дворик',
    deliveryFee: 150,
    dishes: {
      small: { name: 'Пепперони', portion: '25 см', price: 490 },
      large: { name: 'Пепперони', portion: '30 см', price: 590 },
    },
  });
  await arrange.newGroup(venue, {
    name: 'Добавки',
    min: 0,
    max: 2,
    options: [{ name: 'Сырный борт', price: 120 }],
    dishIds: [venue.dishes.large.id],
  });
  return { venue, customer: await arrange.newCustomer(city) };
}

// The long limit is for a first run, in which Jest compiles the whole app inside the test.
test('on a phone, from sign-in through an order to its points, and on without a signal', async () => {
  const { venue, customer } = await arrangePizzeria();
  const errors = jest.spyOn(console, 'error');
  let app = launchApp();

  await app.type('Телефон', `8${customer.phone.slice(2)}`);
  await app.type('Имя', 'Анна');
  await app.press('Получить код');
  await app.type('Код из СМС', '0000');
  await app.press(/Тихий дворик/);
  expect(device.keychain.get('credentials')?.value).toContain(customer.id);

  await app.press('Позвонить');
  expect(device.dialed).toEqual([`tel:${venue.phone}`]);

  await app.press('Выбрать: Пепперони');
  await app.press(/30.см/, 'radio');
  await app.press(/Сырный борт/, 'checkbox');
  await app.see('710 ₽');
  await app.press('Добавить');
  await app.press(/^Корзина/);
  await app.press(/К оформлению/);
  await app.type('Улица', 'Садовая');
  await app.type('Дом', '12');
  await app.see('860 ₽');
  await app.wait(1000);
  await app.press('Подтвердить');
  await app.until(() => expect(app.path()).toMatch(/^\/order\//));

  const [order, call] = (await customer.call(endpoints.orders, { query: {} })).items;
  expect([order!.total, call!.status]).toEqual([860, 'logged']);
  await app.until(() => expect(device.allowsNotifications).toBe(true));
  await app.press('Назад');
  await app.act(() => arrange.deliver(venue, order!));
  await app.until(() => expect(device.tray.get(order!.id)?.title).toMatch(/доставлен$/));
  await app.act(async () => device.tapNotification(order!.id));
  await app.see(/Сырный борт/);
  await app.press('Назад');
  await app.press('Назад');
  await app.press('Профиль', TAB);
  await app.see(/^1\s043/);

  await app.press(/Вход и устройства/);
  await app.press(/Добавить ключ доступа/);
  await app.see(/^Добавлен /);
  await app.quit();

  device.hasSignal = false;
  app = launchApp();
  await app.see(/^Офлайн/);
  await app.press(/Тихий дворик/);
  await app.see('Пепперони');
  await app.press('Назад');
  await app.press('Заказы', TAB);
  await app.see(/^860\s₽/);

  device.hasSignal = true;
  await app.press('Профиль', TAB);
  await app.press('Выйти');
  await app.press('Выйти');
  await app.until(() => expect(app.path()).toBe('/sign-in'));
  expect([device.keychain.has('credentials'), device.tray.size]).toEqual([false, 0]);

  await app.press('Войти с ключом доступа');
  await app.see('Тихий дворик');
  await app.quit();
  expect(errors).not.toHaveBeenCalled();
}, 600_000);
