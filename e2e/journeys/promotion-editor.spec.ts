import type { Locator, Page } from '@playwright/test';
import { DAY, endpoints, HOUR, limits, moscowClock, toIso } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { cartOffers, compareOffers, offerCards, offerCells } from '../support/offers';
import { cartPill, checkOut } from '../support/ordering';

const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name });
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const preview = (page: Page) => page.getByRole('group', { name: 'Так увидит покупатель' });
const listed = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function startPromotion(page: Page, kind: string, title: string, minOrder: string) {
  await press(page, 'Создать акцию');
  await page.getByRole('tab', { name: kind }).click();
  await field(page, 'Название').fill(title);
  await field(page, 'При заказе от').fill(minOrder);
}

async function save(page: Page, title: string) {
  await press(page, 'Сохранить');
  await expect(listed(page, title)).toBeVisible();
}

test('an operator creates each kind; a customer compares them, reaches one and orders with it', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const teas = Array.from({ length: 8 }, (_, index) => ({ name: `Чай ${index}`, price: 100 }));
  const venue = await newVenue(city, {
    deliveryFee: 150,
    dishes: {
      pilaf: { name: 'Плов', price: 600 },
      cake: { name: 'Тёплый медовик', price: 290 },
      ...Object.fromEntries(teas.map((tea) => [tea.name, tea])),
    },
  });
  const other = await newVenue(city, { name: 'Соседи' });
  await newPromotion(other, { title: 'Знакомство', type: 'percent', value: 15 });

  const editor = await signedInPage(venue.operator, '/operator/promotions');
  await startPromotion(editor, 'Скидка', 'Будни', '1 000 ₽');
  await field(editor, 'Размер скидки').fill('10%');
  await expect(preview(editor)).toContainText('Выгода 100 ₽');
  await save(editor, 'Будни');
  await startPromotion(editor, 'Доставка', 'Курьер', '1200,00');
  await save(editor, 'Курьер');
  await startPromotion(editor, 'Подарок', 'Десерт', '1400');
  await editor.getByRole('button', { name: /^Блюдо в подарок/ }).click();
  await field(editor, 'Поиск').fill('теплый');
  await expect(editor.getByRole('radio')).toHaveCount(1);
  await editor.getByRole('radio').click();
  await expect(preview(editor)).toContainText('В меню 290 ₽');
  await save(editor, 'Десерт');

  const customer = await newCustomer(city);
  const page = await signedInPage(customer, '/promotions');
  await expect(offerCards(page, 'Курьер')).toContainText('Нужно ещё 200 ₽');
  await compareOffers(page, 'Знакомство', 'Будни', 'Десерт');
  await field(page, 'Выгода для заказа').fill('1200');
  const cells = (row: string) => offerCells(page, row);
  await expect(cells('Выгода')).toContainText(['180 ₽', '120 ₽', 'Нужно ещё 200 ₽']);
  await expect(cells('К оплате')).toContainText(['1 020 ₽', '1 230 ₽', '1 550 ₽']);
  await expect(cells('Сработает')).toContainText(['Эта акция', 'Бесплатная доставка', 'добрать']);

  await page.getByRole('button', { name: /^Выбрать: Десерт/ }).click();
  await press(page, 'Добавить: Плов');
  await press(page, 'Больше: Плов');
  const progress = page.getByRole('progressbar', { name: 'Сумма для акции «Десерт»' });
  await expect(progress).toHaveAttribute('aria-valuenow', '85');
  await cartPill(page).click();
  await expect(cartOffers(page)).toContainText('Итог вырастет: 1 550 ₽ вместо 1 200 ₽');
  await press(page, 'Добавить для акции: Тёплый медовик');
  await expect(page.getByText('Применена акция «Десерт»')).toBeVisible();

  const params = { id: await checkOut(page) };
  const order = await customer.call(endpoints.order, { params });
  expect(order).toMatchObject({ total: 1640, saving: 290, promotion: { title: 'Десерт' } });
  expect(order.lines.filter((line) => line.isGift)).toHaveLength(1);
});

test('the editor refuses by field, warns of a hopeless offer, and keeps Moscow time', async ({
  signedInPage,
}) => {
  const venue = await newVenue(await newCity());
  const life = { startsAt: toIso(Date.now() - HOUR), endsAt: toIso(Date.now() + 800 * DAY) };
  await newPromotion(venue, { title: 'Весна', type: 'percent', value: 15, ...life });
  const stored = async (title: string) => {
    const params = { id: venue.id };
    const { items } = await venue.operator.call(endpoints.venuePromotions, { params, query: {} });
    return items.find((promotion) => promotion.title === title);
  };
  const page = await signedInPage(venue.operator, '/operator/promotions');
  const nextYear = moscowClock(Date.now()).year() + 1;

  await startPromotion(page, 'Скидка', 'Март', '199,50');
  await field(page, 'Размер скидки').fill('101');
  await press(page, 'Сохранить');
  await expect(field(page, 'Размер скидки')).toHaveAccessibleDescription('Не больше 100');
  await expect(field(page, 'При заказе от')).toHaveAccessibleDescription(/без копеек/);
  await field(page, 'При заказе от').fill('');
  await page.getByRole('tab', { name: 'Доставка' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Скидка' }).click();
  await field(page, 'Размер скидки').fill('10');
  await page.getByLabel('Первый день').fill(`${nextYear}-03-01`);
  await expect(page.getByText('Окончание должно быть позже начала')).toBeVisible();
  await page.getByLabel('Последний день').fill(`${nextYear}-03-08`);
  await expect(preview(page)).toContainText('вместо неё применится другая: «Весна»');
  await page.getByRole('tab', { name: 'Доставка' }).click();
  await expect(preview(page)).toContainText('и так бесплатная');

  await press(page, 'Назад');
  await page.getByRole('dialog').getByRole('button').first().click();
  await press(page, 'Сохранить');
  await press(page, 'Всё равно сохранить');
  await expect(page.getByRole('tab', { name: 'Будущие 1', selected: true })).toBeVisible();
  await expect(listed(page, 'Март')).toContainText('до 8 марта');
  expect(await stored('Март')).toMatchObject({ endsAt: `${nextYear}-03-08T21:00:00.000Z` });

  await page.getByRole('tab', { name: 'Идут 1' }).click();
  await press(page, 'Изменить: Весна');
  await field(page, 'Название').fill('Оттепель');
  await save(page, 'Оттепель');
  expect(await stored('Оттепель')).toMatchObject(life);

  await press(page, 'Завершить: Оттепель');
  await press(page, 'Завершить');
  await page.getByRole('tab', { name: 'Прошли 1' }).click();
  await expect(listed(page, 'Оттепель')).toContainText('Завершена досрочно');
  const today = moscowClock(Date.now()).date();
  await expect(listed(page, 'Оттепель')).toContainText(new RegExp(`до\\s${today}\\s\\S+, \\d\\d:`));
});

test("a lost reply makes one promotion, and a colleague's edit does not undo my save", async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED/);
  const venue = await newVenue(await newCity(), { deliveryFee: 150 });
  const stored = async () =>
    (await venue.operator.call(endpoints.venuePromotions, { params: venue, query: {} })).items;
  const page = await signedInPage(venue.operator, '/operator/promotions');

  await startPromotion(page, 'Скидка', 'Будни', '');
  await field(page, 'Размер скидки').fill('10');
  let lost = false;
  await page.route(`**/operator/venues/${venue.id}/promotions`, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await press(page, 'Сохранить');
  await expect(page.getByRole('alert')).toContainText('Нет соединения');
  await save(page, 'Будни');
  const [made, ...copies] = await stored();
  expect(copies).toEqual([]);

  await press(page, 'Изменить: Будни');
  await field(page, 'Название').fill('Все дни');
  const body = { type: 'free_delivery', minOrder: 900 } as const;
  await venue.operator.call(endpoints.editPromotion, { params: made!, body });
  await save(page, 'Все дни');
  expect(await stored()).toMatchObject([
    { title: 'Все дни', type: 'percent', value: 10, minOrder: 0 },
  ]);
});

test('a venue with the most promotions allowed is told so, and keeps its draft', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/400/);
  const venue = await newVenue(await newCity());
  for (let made = 0; made < limits.promotionsPerVenue; made += 1) {
    await newPromotion(venue, { title: `Акция ${made}`, type: 'percent', value: 5 });
  }
  const page = await signedInPage(venue.operator, '/operator/promotions');
  const notice = page
    .getByText(`уже ${limits.promotionsPerVenue} идущих`)
    .filter({ visible: true });
  await expect(notice).toBeVisible();

  await startPromotion(page, 'Скидка', 'Ещё одна', '');
  await field(page, 'Размер скидки').fill('20');
  await expect(notice).toBeHidden();
  await press(page, 'Сохранить');
  await expect(notice).toBeVisible();
  await expect(field(page, 'Название')).toHaveValue('Ещё одна');
});
