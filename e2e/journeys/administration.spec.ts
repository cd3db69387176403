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
  const page = await signedInPage(await administrator(), '/admin/venues');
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
  const edit = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Сохранить').click();
  const day = ['09:00', '21:30'];
  expect((await edit).postDataJSON()).toEqual({
    active: false,
    hours: { 1: day, 2: day, 3: day, 4: day, 5: day, 6: ['09:30', '24:00'] },
  });
  await expect(button(page, new RegExp(venue.name))).toContainText('Отключено');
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
