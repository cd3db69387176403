import { randomInt } from 'node:crypto';
import { endpoints, spellPhone } from '@yuzhny-stol/contract';
import { callAsStranger } from '../support/api';
import {
  administrator,
  deliver,
  newCity,
  newCustomer,
  newOrder,
  newVenue,
} from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { button, fillIn } from '../support/staff-steps';

test('a venue gets hours as people type them, is deactivated and loses its operator', async ({
  signedInPage,
}) => {
  const venue = await newVenue(await newCity(), { name: `Дворик ${randomInt(1e9)}` });
  const admin = await administrator();
  const page = await signedInPage(admin, '/admin/venues');
  await fillIn(page, { 'Название или город': venue.name });
  await button(page, new RegExp(venue.name)).click();

  await button(page, 'Ежедневно').click();
  await fillIn(page, { Открытие: '9', Закрытие: '21.30' });
  await button(page, 'По дням').click();
  await page.getByRole('switch', { name: 'Воскресенье' }).click();
  await fillIn(page, { 'Суббота: Открытие': '0930', 'Суббота: Закрытие': '25' });
  await page.getByRole('switch', { name: 'Принимает заказы' }).click();
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Введите время, например 9:30')).toBeVisible();
  await fillIn(page, { 'Суббота: Закрытие': '24:00' });

  await page.getByRole('tab', { name: 'Операторы' }).click();
  await button(page, `Отвязать: ${spellPhone(venue.operator.phone)}`).click();
  await button(page, 'Отвязать').click();
  await expect(page.getByText('Операторов пока нет')).toBeVisible();
  expect((await venue.operator.call(endpoints.me)).role).toBe('customer');

  await page.getByRole('tab', { name: 'Данные' }).click();
  const params = { id: venue.id };
  // A colleague's change, made while the form is open, does not outlive "Saved".
  await admin.call(endpoints.editVenue, { params, body: { deliveryFee: 999 } });
  await button(page, 'Сохранить').click();
  await expect(button(page, new RegExp(venue.name))).toContainText('Отключено');
  const day = ['09:00', '21:30'];
  const { hours, deliveryFee } = await admin.call(endpoints.administeredVenue, { params });
  expect(hours).toEqual({ 1: day, 2: day, 3: day, 4: day, 5: day, 6: ['09:30', '24:00'] });
  expect(deliveryFee).toBe(0);
});

test('a new venue whose reply is lost is made once, with its seller as last typed', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED|409/);
  const name = `Чайная ${randomInt(1e9)}`;
  const admin = await administrator();
  const page = await signedInPage(admin, '/admin/venue');
  await fillIn(page, {
    Название: name,
    'Телефон для заказов': '8 861 000-00-00',
    'Минимальный заказ': '500',
    'Стоимость доставки': '0',
    'Время доставки': '45',
    ИНН: '000 000 000',
  });
  await button(page, 'Пицца').click();
  await button(page, 'Сохранить').click();
  await expect(page.getByText('В ИНН 10 цифр')).toBeVisible();
  await fillIn(page, {
    'Юридическое лицо или ИП': 'ООО «Чайная»',
    'Юридический адрес': 'Красная, 1',
    'ОГРН или ОГРНИП': '1000000000000',
    ИНН: '0000 000 000',
  });

  await page.route('**/api/admin/venues', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const lost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, 'Сохранить').click();
  await lost;
  await fillIn(page, { 'Юридический адрес': 'Красная, 2' });
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Операторов пока нет')).toBeVisible();

  const { items } = await admin.call(endpoints.allVenues, { query: { q: name } });
  expect(items).toMatchObject([{ seller: { address: 'Красная, 2', inn: '0000000000' } }]);
});

test('a city is added, retired and brought back', async ({ signedInPage, browserErrors }) => {
  browserErrors.allow(/409.*admin\/cities/);
  const name = `Станица ${randomInt(1e9)}`;
  const offered = async () =>
    (await callAsStranger(endpoints.cities)).items.find((city) => city.name === name);
  const page = await signedInPage(await administrator(), '/admin/cities');

  await button(page, 'Добавить город').click();
  await fillIn(page, { 'Название города': 'Пятигорск' });
  await page.getByRole('radio', { name: 'Ставропольский край' }).click();
  await button(page, 'Добавить').click();
  await expect(page.getByRole('alert')).toContainText('уже есть такой город');
  await fillIn(page, { 'Название города': name });
  await button(page, 'Добавить').click();

  await button(page, `Закрыть: ${name}`).click();
  await button(page, 'Закрыть город').click();
  await expect.poll(offered).toBeUndefined();
  await button(page, `Вернуть: ${name}`).click();
  await expect.poll(offered).toMatchObject({ region: 'stavropol' });
});

test('a review is hidden only with a reason, and still counts in the rating', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    name: `Дворик ${randomInt(1e9)}`,
    dishes: { soup: { name: 'Борщ', price: 300 } },
  });
  const customer = await newCustomer(city);
  const order = await newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  await deliver(venue, order);
  const text = 'Курьер живёт на Садовой, 5';
  await customer.call(endpoints.postReview, { body: { orderId: order.id, stars: 1, text } });

  const page = await signedInPage(await administrator(), '/admin/reviews');
  const card = page.getByRole('article').filter({ hasText: venue.name });
  const confirm = button(page.getByRole('dialog'), 'Скрыть');
  await button(card, 'Скрыть').click();
  await confirm.click();
  await expect(page.getByRole('alert')).toHaveText('Заполните это поле');
  await fillIn(page, { Причина: 'Личные данные' });
  await confirm.click();

  await expect(card).toContainText('Личные данные');
  await expect(card).not.toContainText(text);
  const shown = await callAsStranger(endpoints.venue, { params: { id: venue.id } });
  expect(shown).toMatchObject({ ratingAvg: 1, reviewCount: 1 });
});
