import { endpoints, SECOND } from '@yuzhny-stol/contract';
import { administrator, newCity, newCustomer } from '../support/arrange';
import { expect, test } from '../support/fixtures';

test('a new customer finds a city, and later changes it', async ({ signedInPage }) => {
  const customer = await newCustomer();
  const page = await signedInPage(customer);
  await expect(page.getByRole('radio', { name: 'Ростов-на-Дону' })).toBeChecked();

  await page.getByLabel('Найти город').fill('москва');
  await expect(page.getByText('Мы работаем только в Ростовской области')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await page.getByLabel('Найти город').fill('БУДЁН');
  await expect(page.getByRole('heading', { name: 'Ставропольский край' })).toBeVisible();
  await page.getByRole('radio', { name: 'Буденновск' }).click();
  await page.getByRole('button', { name: 'Выбрать: Буденновск' }).click();
  await expect(page.getByRole('tab', { name: 'Каталог' })).toBeVisible();

  await page.goto('/city');
  await expect(page.getByRole('button', { name: 'Выбрать: Буденновск' })).toBeVisible();
  await page.getByRole('radio', { name: 'Таганрог' }).click();
  await page.getByRole('button', { name: 'Выбрать: Таганрог' }).click();
  await expect(page.getByRole('tab', { name: 'Каталог' })).toBeVisible();

  const { cityId } = await customer.call(endpoints.me);
  const { items } = await customer.call(endpoints.cities);
  expect(items.find((city) => city.id === cityId)?.name).toBe('Таганрог');
});

test('with the server down the list shows after a restart, and recovers by itself', async ({
  signedInPage,
  cutConnection,
}) => {
  const page = await signedInPage(await newCustomer());
  await expect(page.getByRole('radio', { name: 'Таганрог' })).toBeVisible();

  const reconnect = await cutConnection(page);
  await page.reload();
  await expect(page.getByRole('status').getByText('Офлайн')).toBeVisible();
  await page.getByRole('radio', { name: 'Таганрог' }).click();
  await page.getByRole('button', { name: 'Выбрать: Таганрог' }).click();
  await expect(page.getByRole('alert')).toContainText('Нет соединения');

  await reconnect();
  await expect(page.getByRole('status').getByText('Офлайн')).toBeHidden();
  await page.getByRole('button', { name: 'Выбрать: Таганрог' }).click();
  await expect(page.getByRole('tab', { name: 'Каталог' })).toBeVisible();
});

test('airplane mode brings the banner, and leaving it takes the banner away', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const page = await signedInPage(await newCustomer());
  await expect(page.getByRole('radio', { name: 'Таганрог' })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('status').getByText('Офлайн')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('status').getByText('Офлайн')).toBeHidden();
});

test('a city is renamed, then retired, and its user is taken to the picker and told why', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const name = `${city.name} на Дону`;
  const page = await signedInPage(await newCustomer(city));
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('heading', { name: city.name })).toBeVisible();

  const admin = await administrator();
  const desk = await signedInPage(admin, '/admin/cities');
  await desk.getByLabel('Найти город').fill(city.name);
  await desk.getByRole('button', { name: `Переименовать: ${city.name}` }).click();
  await desk.getByRole('textbox', { name: 'Название города' }).fill(name);
  await desk.getByRole('button', { name: 'Сохранить' }).click();
  await expect(desk.getByRole('button', { name: `Закрыть: ${name}` })).toBeVisible();
  await page.clock.fastForward(20 * SECOND);
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await admin.call(endpoints.editCity, { params: city, body: { active: false } });
  await page.clock.fastForward(20 * SECOND);
  await expect(page.getByText('В вашем городе мы больше не работаем')).toBeVisible();
  await page.getByRole('radio', { name: 'Таганрог' }).click();
  await page.getByRole('button', { name: 'Выбрать: Таганрог' }).click();
  await expect(page.getByRole('heading', { name: 'Таганрог' })).toBeVisible();
});

test('the picker closes though it learns of the saved city before the rest of the app', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const page = await signedInPage(await newCustomer(city));
  await (await administrator()).call(endpoints.editCity, { params: city, body: { active: false } });
  await page.clock.install();
  await page.reload();
  await page.getByRole('radio', { name: 'Таганрог' }).click();

  // With timers stopped no screen is told of the reply, and only typing redraws this one.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5 * SECOND);
  const choose = page.getByRole('button', { name: 'Выбрать: Таганрог' });
  await choose.click();
  await expect(async () => {
    await page.getByLabel('Найти город').press('Space');
    await expect(page.getByRole('button', { name: 'Назад' })).toBeVisible({ timeout: 200 });
  }).toPass();
  await page.getByLabel('Найти город').press('Space');
  await page.clock.resume();
  await expect(page.getByRole('heading', { name: 'Таганрог' })).toBeVisible();
});
