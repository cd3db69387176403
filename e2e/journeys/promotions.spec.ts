import type { Page } from '@playwright/test';
import { DAY, endpoints, HOUR, SECOND, toIso } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { cartOffers, offerCards } from '../support/offers';
import { cartPill, checkOut, fillCart, receiptRow } from '../support/ordering';

const dishes = {
  pilaf: { name: 'Плов', price: 600 },
  tea: { name: 'Чай', price: 100 },
  cake: { name: 'Медовик', price: 290 },
};

async function sortBy(page: Page, name: string) {
  await page.getByRole('button', { name: /^Сортировка/ }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
}

/** The list reuses its rows, so their order on the screen is not their order in the page. */
async function expectOrder(page: Page, titles: string[]) {
  const topToBottom = () =>
    offerCards(page).evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.textContent),
    );
  await expect.poll(topToBottom).toEqual(titles.map((title) => expect.stringContaining(title)));
}

test('the feed values, sorts and filters offers, and keeps all that over a restart offline', async ({
  signedInPage,
  cutConnection,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    minOrder: 500,
    deliveryFee: 150,
    dishes: { cake: { ...dishes.cake, price: 40 }, tea: { ...dishes.tea, available: false } },
  });
  const inDays = (days: number) => toIso(Date.now() + days * DAY);
  const giftDishId = venue.dishes.cake.id;
  await newPromotion(venue, { title: 'Десерт', type: 'gift_dish', giftDishId, endsAt: inDays(1) });
  await newPromotion(venue, { title: 'Чай', type: 'gift_dish', giftDishId: venue.dishes.tea.id });
  await newPromotion(venue, { title: 'Будни', type: 'percent', value: 5, endsAt: inDays(3) });
  await newPromotion(venue, { title: 'Курьер', type: 'free_delivery', minOrder: 1300 });
  await newPromotion(venue, {
    title: 'Компания',
    type: 'percent',
    value: 20,
    minOrder: 2000,
    endsAt: inDays(2),
  });
  const page = await signedInPage(await newCustomer(city), '/promotions');
  await page.setViewportSize({ width: 390, height: 1300 });

  await expect(offerCards(page, 'Будни')).toContainText(/Открыто.*от\s500\s₽.*Выгода 50\s₽/);
  await expect(offerCards(page, 'Курьер')).toContainText('Нужно ещё 300 ₽');
  await expect(offerCards(page, 'Десерт')).toContainText(/В меню 40\s₽/);
  await expect(offerCards(page, 'Чай')).toHaveCount(0);

  const amount = page.getByRole('textbox', { name: 'Выгода для заказа' });
  await amount.fill('2 500,50');
  await expect(page.getByRole('alert')).toContainText('без копеек');
  await amount.fill('2 500 ₽');
  await expect(offerCards(page, 'Курьер')).toContainText(
    'Вместо неё сработает более выгодная: Скидка 20%',
  );
  await expectOrder(page, ['Компания', 'Курьер', 'Будни', 'Десерт']);
  await sortBy(page, 'С низким порогом');
  await expectOrder(page, ['Будни', 'Десерт', 'Курьер', 'Компания']);
  await sortBy(page, 'Скоро закончатся');
  await expectOrder(page, ['Десерт', 'Компания', 'Будни', 'Курьер']);

  for (const title of ['Будни', 'Курьер', 'Компания', 'Десерт']) {
    await page.getByRole('checkbox', { name: title }).click();
  }
  await expect(page.getByRole('alert')).toContainText('до 3 акций');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);

  await page.getByRole('button', { name: 'Скидка 2', exact: true }).click();
  await expectOrder(page, ['Компания', 'Будни']);

  await cutConnection(page);
  await page.reload();
  await expect(page.getByText('Выгоду посчитаем, когда появится связь')).toBeVisible();
  await expectOrder(page, ['Компания', 'Будни']);
  await page.getByRole('button', { name: 'Все 4' }).click();
  await expect(offerCards(page)).toHaveCount(4);
  await expect(offerCards(page, 'Будни')).not.toContainText('Выгода');

  await page.clock.setSystemTime(Date.now() + DAY + HOUR);
  await expect(offerCards(page, 'Десерт')).toHaveCount(0);
  await expect(offerCards(page)).toHaveCount(3);
});

test('an empty feed says so, and shows an offer as soon as it starts', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city);
  const page = await signedInPage(await newCustomer(city), '/promotions');
  await expect(page.getByText('В вашем городе сейчас нет акций')).toBeVisible();

  const startsAt = toIso(Date.now() + 5 * SECOND);
  await newPromotion(venue, { title: 'Полдень', type: 'percent', value: 10, startsAt });
  await page.reload();
  await expect(offerCards(page, 'Полдень')).toContainText('Выгода 100 ₽', { timeout: 30_000 });
});

test('the cart says why a gift beat the chosen offer, and lets it be declined', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { deliveryFee: 150, dishes });
  const { pilaf, cake } = venue.dishes;
  const gift = { type: 'gift_dish', giftDishId: cake.id, minOrder: 1200 } as const;
  await newPromotion(venue, { title: 'Десерт', ...gift });
  await newPromotion(venue, { title: 'Курьер', type: 'free_delivery', minOrder: 700 });
  const customer = await newCustomer(city);
  const page = await signedInPage(customer, '/promotions');
  await offerCards(page, 'Курьер').click();
  await expect(page.getByRole('button', { pressed: true, name: /доставка/ })).toBeVisible();

  await fillCart(page, venue, [{ dish: pilaf }]);
  await expect(cartOffers(page)).toContainText(/добавить ещё на 100\s₽.*доставка.*Выгода 150\s₽/);
  await expect(cartOffers(page)).toContainText('итог меньше: 700 ₽ вместо 750 ₽');

  await page.getByRole('button', { name: 'Больше: Плов' }).click();
  await expect(receiptRow(page, 'Медовик')).toContainText('подарок');
  await expect(cartOffers(page)).toContainText('Вы выбрали «Курьер»');
  await expect(cartOffers(page)).toContainText('Выгода меньше: 150 ₽');
  await page.getByRole('button', { name: 'Меньше: Плов' }).click();
  await expect(receiptRow(page, 'Медовик')).toHaveCount(0);
  await page.getByRole('button', { name: 'Больше: Плов' }).click();

  const decline = page.getByRole('switch', { name: /Отказаться от подарка/ });
  await expect(decline).toContainText('итог 1 200 ₽ вместо 1 350 ₽');
  await decline.click();
  await expect(cartOffers(page)).toContainText('Применена акция «Курьер»');
  await expect(cartOffers(page)).toContainText('Вы отказались от подарка');

  const params = { id: await checkOut(page) };
  expect(await customer.call(endpoints.order, { params })).toMatchObject({
    total: 1200,
    lines: [{ nameSnapshot: 'Плов', qty: 2 }],
  });
});

test('an offer ends while it is in the cart, and the next best takes over', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  await newPromotion(venue, { title: 'Будни', type: 'percent', value: 5 });
  const { id } = await newPromotion(venue, { title: 'Час пик', type: 'percent', value: 20 });
  const page = await signedInPage(await newCustomer(city), `/venue/${venue.id}`);
  await page.getByRole('button', { name: 'Добавить: Плов' }).click();
  await cartPill(page).click();
  await expect(receiptRow(page, 'Итого')).toContainText('480 ₽');
  await expect(cartOffers(page)).toContainText('Выгода меньше: 30 ₽');

  // The end is set only now, so that a slow start cannot miss it. The next quote learns of it.
  const body = { endsAt: toIso(Date.now() + 5 * SECOND) };
  await venue.operator.call(endpoints.editPromotion, { params: { id }, body });
  await page.getByRole('button', { name: 'Больше: Плов' }).click();

  await expect(page.getByText(/«Час пик».*закончилась/)).toBeVisible({ timeout: 30_000 });
  await expect(cartOffers(page)).toContainText('Применена акция «Будни»');
  await expect(receiptRow(page, 'Итого')).toContainText('1 140 ₽');
});

test('a long feed is read as it is scrolled, and only the offers in sight are drawn', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city);
  for (let value = 1; value <= 70; value += 1) {
    await newPromotion(venue, { title: `Акция ${71 - value}`, type: 'percent', value });
  }
  const page = await signedInPage(await newCustomer(city), '/promotions');
  await expect(page.getByRole('button', { name: 'Все 70' })).toBeVisible();

  await offerCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(offerCards(page, 'Акция 70')).toBeInViewport({ timeout: 1000 });
    await expect(offerCards(page, 'Акция 70')).toContainText('Выгода 10 ₽', { timeout: 1000 });
  }).toPass();
  await expect.poll(() => offerCards(page).count()).toBeLessThan(30);
});
