import { endpoints, SECOND } from '@yuzhny-stol/contract';
import { administrator, newCity, newCustomer, newPromotion, newVenue } from '../support/arrange';
import {
  bestCells,
  cell,
  compareTick,
  compareTray,
  expectColumns,
  openCompare,
  tickVenues,
} from '../support/compare';
import { expect, test } from '../support/fixtures';

async function threeVenues() {
  const city = await newCity();
  const [gull, stove, night] = await Promise.all([
    newVenue(city, { name: 'Чайка', minOrder: 800, deliveryFee: 150 }),
    newVenue(city, { name: 'Печь', minOrder: 500, deliveryFee: 99, cuisines: ['pizza'] }),
    newVenue(city, { name: 'Ночлег', minOrder: 500, deliveryFee: 0, hours: {} }),
  ]);
  return { city, gull, stove, night, customer: await newCustomer(city) };
}

test('Acceptance check 3: Compare', async ({ signedInPage }) => {
  const { city, customer, gull, stove, night } = await threeVenues();
  const fourth = await newVenue(city, { name: 'Дворик' });
  const page = await signedInPage(customer);
  await tickVenues(page, [gull, stove, night]);

  await compareTick(page, fourth).click();
  await expect(page.getByRole('alert').filter({ hasText: 'до 3' })).toBeVisible();
  await expect(compareTick(page, fourth)).not.toBeChecked();

  await openCompare(page);
  await expectColumns(page, [gull, stove, night]);
  await expect(cell(page, 'Доставка', gull)).toHaveText('150 ₽');
  await expect(bestCells(page, 'Доставка')).toHaveText([/Бесплатно/]);
  await expect(bestCells(page, 'Минимальный заказ')).toHaveText([/500/, /500/]);
  await expect(bestCells(page, 'Время доставки')).toHaveCount(0);

  await expect(cell(page, 'Время доставки', gull)).toBeVisible();
  await page.getByRole('switch', { name: 'Только различия' }).click();
  await expect(page.getByRole('rowheader')).toHaveText([
    'Минимальный заказ',
    'Доставка',
    'Часы работы',
    'Кухня',
  ]);

  await page.getByRole('link', { name: stove.name }).click();
  await expect(page).toHaveURL(new RegExp(`/venue/${stove.id}`));
  await page.getByRole('button', { name: 'Назад' }).click();
  await cell(page, 'Доставка', gull).click();
  await expect(page).toHaveURL(new RegExp(`/venue/${gull.id}`));
});

test('ticks outlive a filter and a restart, can be swapped, and go with the city', async ({
  signedInPage,
}) => {
  const { customer, gull, stove, night } = await threeVenues();
  const page = await signedInPage(customer);
  await tickVenues(page, [gull]);
  await expect(compareTray(page)).toContainText('Отметьте ещё одно');
  await page.getByRole('button', { name: 'Пицца', exact: true }).click();
  await expect(compareTick(page, gull)).toBeHidden();
  await tickVenues(page, [stove]);
  await openCompare(page);

  await page.getByRole('button', { name: `Заменить или убрать: ${gull.name}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: night.name }).click();
  await expectColumns(page, [night, stove]);
  await page.reload();
  await expectColumns(page, [night, stove]);

  await page.getByRole('button', { name: `Заменить или убрать: ${stove.name}` }).click();
  await page.getByRole('button', { name: 'Убрать из сравнения' }).click();
  await expectColumns(page, [night]);

  await customer.call(endpoints.editMe, { body: { cityId: (await newCity()).id } });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Пока нечего сравнивать' })).toBeVisible();
});

test('a venue that is closed or short of its minimum is never the cheapest, nor an offer that has ended', async ({
  signedInPage,
}) => {
  const { customer, gull, stove, night } = await threeVenues();
  const offer = await newPromotion(gull, {
    title: 'Ужин',
    type: 'percent',
    value: 10,
    minOrder: 1000,
  });
  const page = await signedInPage(customer);
  await page.clock.install();
  await page.reload();
  await tickVenues(page, [gull, stove, night]);
  await openCompare(page);
  await page.getByRole('tab', { name: 'Мой счёт' }).click();
  const amount = page.getByRole('textbox', { name: 'Закажу еды на сумму' });

  await amount.fill('1 200 ₽');
  await expect(page.getByText('Дешевле на 69 ₽: «Чайка»')).toBeVisible();
  await expect(cell(page, 'Итого с доставкой', gull)).toContainText('1 230 ₽');
  await expect(cell(page, 'Скидка', gull)).toHaveText('−120 ₽');
  await expect(cell(page, 'Начислим баллов', gull)).toHaveText('+61');
  await expect(cell(page, 'Итого с доставкой', night)).toHaveText(/1\s200\s₽Сейчас закрыто/);

  await gull.operator.call(endpoints.editPromotion, { params: offer, body: { active: false } });
  await page.clock.fastForward(21 * SECOND);
  await expect(page.getByText('Дешевле на 51 ₽: «Печь»')).toBeVisible();
  await expect(cell(page, 'Лучшая акция', gull)).toHaveText('Нет');

  await amount.fill('600');
  await expect(page.getByText('Подходит только «Печь»')).toBeVisible();
  await expect(cell(page, 'Итого с доставкой', gull)).toHaveText('До минимума ещё 200 ₽');
});

test('offline, venues never compared before come from the catalogue', async ({
  signedInPage,
  cutConnection,
}) => {
  const { customer, gull, stove } = await threeVenues();
  const page = await signedInPage(customer);
  await tickVenues(page, [gull, stove]);
  const reconnect = await cutConnection(page);
  await page.reload();
  await openCompare(page);

  await expect(page.getByRole('status').filter({ hasText: 'Офлайн' })).toBeVisible();
  await expect(cell(page, 'Минимальный заказ', gull)).toHaveText('800 ₽');
  await page.getByRole('tab', { name: 'Мой счёт' }).click();
  await expect(cell(page, 'Итого с доставкой', gull)).toHaveText('Нет соединения');

  await reconnect();
  await expect(cell(page, 'Итого с доставкой', gull)).toHaveText('1 650 ₽');
});

test('a venue that goes inactive leaves the table and the ticks', async ({ signedInPage }) => {
  const { customer, gull, stove, night } = await threeVenues();
  const page = await signedInPage(customer);
  await tickVenues(page, [gull, stove, night]);
  const admin = await administrator();
  await admin.call(endpoints.editVenue, { params: { id: stove.id }, body: { active: false } });

  await openCompare(page);
  await expect(page.getByText('«Печь» больше не принимает заказы')).toBeVisible();
  await expectColumns(page, [gull, night]);
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(compareTray(page).getByRole('img')).toHaveAccessibleName('Чайка; Ночлег');
});

test('an inactive venue gives its tick back in the catalogue', async ({ signedInPage }) => {
  const { city, customer, gull, stove, night } = await threeVenues();
  const fourth = await newVenue(city, { name: 'Дворик' });
  const page = await signedInPage(customer);
  await page.clock.install();
  await page.reload();
  await tickVenues(page, [gull, stove, night]);
  const admin = await administrator();
  await admin.call(endpoints.editVenue, { params: { id: stove.id }, body: { active: false } });

  await page.clock.fastForward(21 * SECOND);
  await expect(page.getByRole('alert')).toContainText('«Печь» больше не принимает заказы');
  await tickVenues(page, [fourth]);
  await expect(compareTray(page).getByRole('img')).toHaveAccessibleName('Чайка; Ночлег; Дворик');
});
