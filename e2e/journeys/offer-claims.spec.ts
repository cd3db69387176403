import { endpoints, SECOND } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { enlargeText, layoutFaults, smallPhone } from '../support/layout-audit';
import { cartOffers, compareOffers, offerCards, offerCells } from '../support/offers';
import { cartPill } from '../support/ordering';

const dishes = {
  set: { name: 'Сет', price: 1500 },
  tea: { name: 'Чай', price: 100 },
  roll: { name: 'Филадельфия', portion: '8 шт', price: 290 },
};

test('no screen claims more than checkout gives, at 320 px with large text', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { deliveryFee: 225, dishes });
  const other = await newVenue(city, { name: 'Соседи', deliveryFee: 225 });
  const gift = { type: 'gift_dish', giftDishId: venue.dishes.roll.id, minOrder: 1600 } as const;
  await newPromotion(venue, { title: 'Ужин', type: 'percent', value: 15 });
  await newPromotion(venue, { title: 'Курьер', type: 'free_delivery' });
  const roll = await newPromotion(venue, { title: 'Ролл', ...gift });
  await newPromotion(other, { title: 'Всё меню', type: 'percent', value: 10 });
  const page = await signedInPage(await newCustomer(city), '/promotions');
  await enlargeText(page);
  await page.setViewportSize({ ...smallPhone, height: 2200 });
  await page.reload();

  const amount = page.getByRole('textbox', { name: 'Выгода для заказа' });
  await amount.fill('1500');
  await expect(offerCards(page, 'Курьер')).toContainText('другая, с той же выгодой: Скидка 15%');
  await expect(offerCards(page, 'Ролл')).toContainText('Филадельфия, 8 шт в подарок');
  expect(await layoutFaults(page)).toEqual([]);

  await compareOffers(page, 'Всё меню', 'Ужин');
  await amount.fill('1600');
  await expect(offerCells(page, 'Сработает')).toContainText(['Эта акция', 'если не отказаться']);
  await expect(page.getByRole('cell', { name: /лучш/i })).toContainText(['240 ₽', '1 585 ₽']);
  expect(await layoutFaults(page)).toEqual([]);

  await page.goto(`/venue/${venue.id}?promotion=${roll.id}`);
  await page.getByRole('button', { name: 'Добавить: Сет' }).click();
  await expect(page.getByRole('group', { name: 'Акции заведения' })).toContainText(
    /заменит акцию «Ужин».*Итог вырастет: 1\s825\s₽/,
  );

  await cartPill(page).click();
  await expect(cartOffers(page)).toContainText('Вместо акции «Ужин»: выгода больше на 65 ₽');
  await expect(cartOffers(page)).toContainText('Итог вырастет: 1 825 ₽ вместо 1 500 ₽');
  await expect(cartOffers(page)).toContainText('Выгода та же: 225 ₽');
  expect(await layoutFaults(page)).toEqual([]);

  await page.getByRole('button', { name: 'Добавить для акции: Чай' }).click();
  await page.getByRole('switch', { name: /Отказаться от подарка/ }).click();
  await page.getByRole('button', { name: 'Убрать: Чай' }).click();
  await expect(cartOffers(page)).toContainText('когда наберёте сумму');
  await expect(cartOffers(page)).toContainText('Вы отказались от подарка');
  await expect(cartOffers(page)).not.toContainText('Нужно ещё');
});

test('an ended offer and a new one show within one poll, on every screen that has offers', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { deliveryFee: 50, dishes });
  await newPromotion(venue, { title: 'Курьер', type: 'free_delivery' });
  let running = await newPromotion(venue, { title: 'Минус 10', type: 'percent', value: 10 });
  const page = await signedInPage(await newCustomer(city), '/promotions');
  await page.clock.install();
  await page.reload();

  async function replaceOffer(value: number) {
    await venue.operator.call(endpoints.editPromotion, {
      params: running,
      body: { active: false },
    });
    running = await newPromotion(venue, { title: `Минус ${value}`, type: 'percent', value });
    await page.clock.fastForward(20 * SECOND);
  }
  // Well short of a poll by the real clock.
  const soon = expect.configure({ timeout: 8 * SECOND });

  await expect(offerCards(page, 'Минус 10')).toContainText('Выгода 100 ₽');
  await replaceOffer(11);
  await soon(offerCards(page, 'Минус 11')).toContainText('Выгода 110 ₽');
  await soon(offerCards(page)).toHaveCount(2);

  await compareOffers(page, 'Минус 11', 'Курьер');
  await expect(offerCells(page, 'Сработает')).toContainText(['Эта акция', 'Скидка 11%']);
  await replaceOffer(12);
  await soon(offerCells(page, 'Сработает')).toContainText(['Скидка 12%']);
  await soon(offerCells(page, 'Сработает')).toHaveCount(1);
  await soon(page.getByText('Одна из акций больше не действует')).toBeVisible();

  await page.getByRole('button', { name: /^Выбрать: Курьер/ }).click();
  const strip = page.getByRole('group', { name: 'Акции заведения' });
  await expect(strip).toContainText('Скидка 12%');
  await replaceOffer(13);
  await soon(strip).toContainText('Скидка 13%');
  await soon(strip).not.toContainText('Скидка 12%');

  await page.getByRole('button', { name: 'Добавить: Сет' }).click();
  await cartPill(page).click();
  await expect(cartOffers(page)).toContainText(/Скидка 13%.*Выгода 195\s₽/);
  // The menu's answer stays behind, and the cart's terms must not be taken from it.
  const stale = await (await page.request.get(`/api/venues/${venue.id}`)).json();
  await page.route(`**/api/venues/${venue.id}`, (route) => route.fulfill({ json: stale }));
  await replaceOffer(14);
  await soon(cartOffers(page)).toContainText(/«Минус 14».*Скидка 14%.*Выгода 210\s₽/);
});
