import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { callAsStranger } from '../support/api';
import {
  deliver,
  newCity,
  newCustomer,
  newOrder,
  newPromotion,
  newVenue,
} from '../support/arrange';
import { storedOnDevice } from '../support/device-storage';
import { expect, test } from '../support/fixtures';

/** From the top down. The list reuses its elements, so their order in the page says nothing. */
async function expectVenues(page: Page, names: string[]) {
  const shown = () =>
    page
      .getByTestId('venue-card')
      .getByRole('heading')
      .evaluateAll((headings) =>
        headings
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((heading) => heading.textContent),
      );
  await expect.poll(shown).toEqual(names);
}

async function applyFilters(page: Page, ...labels: (string | RegExp)[]) {
  await page.getByRole('button', { name: /^Фильтры/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Фильтры' });
  for (const label of labels) await sheet.getByText(label).click();
  await sheet.getByRole('button', { name: 'Применить' }).click();
  await expect(sheet).toBeHidden();
}

test('Acceptance check 2: Filter', async ({ signedInPage }) => {
  const { items } = await callAsStranger(endpoints.cities);
  const stavropol = items.find(({ name }) => name === 'Ставрополь');
  const page = await signedInPage(await newCustomer(stavropol));
  await expect(page.getByText('5 заведений')).toBeVisible();

  await applyFilters(page, 'Суши');

  const cards = page.getByTestId('venue-card');
  await expect(cards).toHaveCount(2);
  await expect(cards.locator('img').first()).toHaveCSS('object-fit', 'contain');
  await expect(cards.filter({ hasText: 'Суши на 45-й параллели' })).toBeVisible();
  await expect(cards.filter({ hasText: 'Карп и васаби' })).toBeVisible();
});

test('every filter and sort works offline, and outlives a restart', async ({
  signedInPage,
  cutConnection,
}) => {
  const city = await newCity();
  const customer = await newCustomer(city);
  const [rated, offering] = await Promise.all([
    newVenue(city, {
      name: 'Лучшее',
      minOrder: 900,
      deliveryFee: 100,
      deliveryMinutes: 60,
      dishes: { pie: { name: 'Пирог', price: 900 } },
    }),
    newVenue(city, { name: 'Быстрое', minOrder: 500, deliveryFee: 150, deliveryMinutes: 20 }),
    newVenue(city, { name: 'Анонс', hours: {} }),
  ]);
  await newPromotion(offering, { title: 'Скидка', type: 'percent', value: 5, minOrder: 600 });
  await newPromotion(offering, { title: 'Привезём даром', type: 'free_delivery', minOrder: 1300 });
  const order = await newOrder(customer, rated, [{ dishId: rated.dishes.pie.id }]);
  await deliver(rated, order);
  await customer.call(endpoints.postReview, {
    body: { orderId: order.id, stars: 5, text: 'Очень вкусный пирог' },
  });

  const page = await signedInPage(customer);
  await expect(page.getByText('3 заведения')).toBeVisible();
  await cutConnection(page);
  await page.reload();
  await expect(page.getByRole('status').getByText('Офлайн')).toBeVisible();

  async function sortBy(name: string) {
    await page.getByRole('button', { name: /^Сортировка/ }).click();
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expectVenues(page, ['Лучшее', 'Быстрое', 'Анонс']);
  await sortBy('По времени доставки');
  await expectVenues(page, ['Быстрое', 'Анонс', 'Лучшее']);
  await sortBy('По минимальному заказу');
  await expectVenues(page, ['Анонс', 'Быстрое', 'Лучшее']);

  await applyFilters(page, 'Бесплатная доставка');
  await expectVenues(page, ['Анонс', 'Быстрое']);
  await storedOnDevice(page);
  await page.reload();
  await expectVenues(page, ['Анонс', 'Быстрое']);
  await expect(page.getByText(/Бесплатная доставка от\s1\s300\s₽/)).toBeVisible();

  await applyFilters(page, 'Без минимума');
  await expectVenues(page, ['Анонс']);

  await applyFilters(page, 'Открыто сейчас');
  await expect(page.getByText('Ничего не подошло — сбросьте фильтры')).toBeVisible();
  await page.getByRole('button', { name: 'Сбросить фильтры' }).click();

  await applyFilters(page, 'Есть акции');
  await expectVenues(page, ['Быстрое']);
  await applyFilters(page, 'Есть акции', 'от 4,5');
  await expectVenues(page, ['Лучшее']);

  await page.getByRole('button', { name: /^Фильтры/ }).click();
  await page.getByRole('button', { name: 'Сбросить', exact: true }).click();
  await expectVenues(page, ['Анонс', 'Быстрое', 'Лучшее']);
});

test('the sorting stays after a short pull down, and closes after a long one', async ({
  signedInPage,
}) => {
  const city = await newCity();
  await newVenue(city);
  const page = await signedInPage(await newCustomer(city));
  const sortButton = page.getByRole('button', { name: 'Сортировка: Сначала открытые' });
  await sortButton.click();

  async function pullDown(by: number) {
    const option = page.getByRole('radio', { name: 'По рейтингу' });
    await option.hover();
    const { x, y, width, height } = (await option.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + by, { steps: 8 });
    // A flick closes the sheet from any height, so the finger comes to rest before it is lifted.
    await page.waitForTimeout(400);
    await page.mouse.move(x + width / 2 + 1, y + height / 2 + by);
    await page.mouse.up();
  }
  await pullDown(40);
  await expect(page.getByRole('radio', { name: 'Сначала открытые' })).toBeChecked();
  await pullDown(190);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(sortButton).toBeVisible();
});

test('a city without venues says so, and leads to another', async ({ signedInPage }) => {
  const page = await signedInPage(await newCustomer(await newCity()));
  await expect(page.getByText('В этом городе пока нет заведений')).toBeVisible();

  await page.getByRole('button', { name: 'Выбрать другой город' }).click();
  await page.getByLabel('Найти город').fill('Ставрополь');
  await page.getByRole('radio', { name: 'Ставрополь' }).click();
  await page.getByRole('button', { name: 'Выбрать: Ставрополь' }).click();

  await expect(page.getByRole('button', { name: 'Ставрополь. Сменить город' })).toBeVisible();
  await expect(page.getByText('5 заведений')).toBeVisible();
});
