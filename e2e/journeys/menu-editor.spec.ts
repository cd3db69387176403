import { endpoints, limits } from '@yuzhny-stol/contract';
import { callAsStranger } from '../support/api';
import {
  administrator,
  newCity,
  newPromotion,
  newVenue,
  type ArrangedVenue,
} from '../support/arrange';
import { untilStored } from '../support/device-storage';
import { expect, test } from '../support/fixtures';
import { button, choosePicture, fillIn, somePicture, textbox } from '../support/staff-steps';

async function canteen() {
  return newVenue(await newCity(), {
    dishes: {
      borsch: { name: 'Борщ', price: 300, category: 'Супы' },
      fishSoup: { name: 'Уха', price: 350, category: 'Супы' },
      juice: { name: 'Морс', price: 90, category: 'Напитки' },
    },
  });
}

async function menuOf({ id }: ArrangedVenue) {
  return (await callAsStranger(endpoints.venue, { params: { id } })).categories;
}

test("a dish takes numbers as typed, names kopecks, and is saved as shown over a colleague's edit", async ({
  signedInPage,
}) => {
  const venue = await canteen();
  const page = await signedInPage(venue.operator, '/operator/menu');
  await button(page, /^Борщ/).click();
  await fillIn(page, { Цена: '199,50', Вес: '350 г' });
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Укажите сумму в целых рублях, без копеек')).toBeVisible();

  await fillIn(page, { Цена: '1 250,00 ₽' });
  await venue.operator.call(endpoints.editDish, {
    params: venue.dishes.borsch,
    body: { name: 'Щи' },
  });
  await button(page, 'Сохранить').click();
  await expect(button(page, /^Борщ/)).toContainText('1 250 ₽ · 350 г');

  await button(page, /^Уха/).click();
  await button(page, 'Удалить блюдо').click();
  await button(page, 'Удалить').click();
  await expect(button(page, /^Борщ/)).toBeVisible();
  await expect(button(page, /^Уха/)).toBeHidden();
});

test("a form never starts from the device's copy, which would undo a colleague's edit", async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/429/);
  const venue = await canteen();
  const { borsch } = venue.dishes;
  const page = await signedInPage(venue.operator, `/operator/dish?dishId=${borsch.id}`);
  await untilStored(page, borsch.id, 'operated');
  await venue.operator.call(endpoints.editDish, { params: borsch, body: { price: 340 } });
  await page.reload();
  await expect(textbox(page, 'Цена')).toHaveValue('340');

  const json = { code: 'too_many_requests', message: 'Too many requests' };
  await page.route('**/api/operator/venues', (route) => route.fulfill({ status: 429, json }));
  await page.goto('/operator/hours');
  await expect(button(page, 'Повторить')).toBeVisible();
  await expect(button(page, 'Сохранить')).toBeHidden();
  await page.unrouteAll();
  await button(page, 'Повторить').click();
  await expect(button(page, 'Сохранить')).toBeVisible();
});

test('a refused picture and the Back buttons lose nothing that was typed', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/400.*api\/images/);
  const page = await signedInPage((await canteen()).operator, '/operator/menu');
  await button(page, 'Добавить блюдо').click();
  await fillIn(page, { Название: 'Солянка' });

  const jpeg = { name: 'photo.jpg', mimeType: 'image/jpeg' };
  for (const [file, refusal] of [
    [{ name: 'menu.txt', mimeType: 'text/plain', buffer: Buffer.from('меню') }, 'не изображение'],
    [{ ...jpeg, buffer: Buffer.alloc(limits.photoBytes + 1) }, 'слишком большой'],
    [{ ...jpeg, buffer: Buffer.from('only named like a picture') }, 'не изображение'],
  ] as const) {
    await choosePicture(page, file);
    await expect(page.getByRole('alert')).toContainText(refusal);
  }
  await choosePicture(page, somePicture);
  await expect(page.getByRole('img', { name: 'Фото' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await button(page, 'Назад').click();
  await button(page, 'Остаться').click();
  await page.goBack();
  await button(page, 'Остаться').click();
  await expect(page).toHaveURL(/operator\/dish/);
  await expect(textbox(page, 'Название')).toHaveValue('Солянка');

  await page.goBack();
  await button(page, 'Не сохранять').click();
  await expect(button(page, 'Разделы')).toBeVisible();
});

test('availability changes before the server answers, and goes back if it fails', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED/);
  const venue = await canteen();
  const page = await signedInPage(venue.operator, '/operator/menu');
  const borsch = page.getByRole('switch', { name: 'В наличии: Борщ' });

  await borsch.click();
  await expect.poll(async () => (await menuOf(venue))[0]!.dishes[0]!.available).toBe(false);

  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/operator/dishes/*', (route) => resolve(() => route.abort()));
  });
  await borsch.click();
  await expect(borsch).toBeChecked();
  const fail = await held;
  await fail();
  await expect(page.getByRole('alert')).toContainText('«Борщ»: наличие не изменилось');
  await expect(borsch).not.toBeChecked();
});

test('availability fetches no catalogue until the operator returns to it', async ({
  signedInPage,
}) => {
  const page = await signedInPage((await canteen()).operator, '/operator/menu');
  const borsch = page.getByRole('switch', { name: 'В наличии: Борщ' });
  await expect(borsch).toBeChecked();
  await page.waitForLoadState('networkidle');
  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));

  const menuRenewed = page.waitForResponse('**/api/venues/*');
  await borsch.click();
  await menuRenewed;
  expect(asked.filter((path) => /^\/api\/(venues|promotions)$/.test(path))).toEqual([]);

  await button(page, 'Назад').click();
  await expect.poll(() => asked).toContain('/api/venues');
});

test('categories are added, reordered, renamed and removed', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/409/);
  const venue = await canteen();
  await newPromotion(venue, {
    title: 'Обед',
    type: 'gift_dish',
    giftDishId: venue.dishes.fishSoup.id,
  });
  const page = await signedInPage(venue.operator, '/operator/menu');
  const order = async () => (await menuOf(venue)).map(({ name }) => name);
  await button(page, 'Разделы').click();
  await button(page, 'Добавить раздел').click();
  await fillIn(page, { 'Название раздела': 'супы' });
  await button(page, 'Добавить').click();
  await expect(page.getByText('Раздел с таким названием уже есть')).toBeVisible();
  await fillIn(page, { 'Название раздела': 'Салаты' });
  await button(page, 'Добавить').click();

  await button(page, 'Выше: Салаты').click();
  await button(page, 'Выше: Салаты').click();
  await expect(button(page, 'Выше: Салаты')).toBeDisabled();
  await expect.poll(order).toEqual(['Салаты', 'Супы', 'Напитки']);

  await button(page, /^Напитки/).click();
  await fillIn(page, { 'Название раздела': 'Морсы' });
  await button(page, 'Сохранить').click();
  await button(page, /^Супы/).click();
  await button(page, 'Удалить раздел').click();
  await expect(
    page.getByText('Вместе с ним из меню пропадут 2 блюда. «Уха» — подарок по акции «Обед»'),
  ).toBeVisible();
  await button(page, 'Удалить').click();
  await expect.poll(order).toEqual(['Салаты', 'Морсы']);
});

test('an operator of two venues switches between their menus', async ({ signedInPage }) => {
  const first = await canteen();
  const second = await newVenue(await newCity(), {
    name: 'Пышечная',
    dishes: { doughnut: { name: 'Пышка', price: 40 } },
  });
  await (
    await administrator()
  ).call(endpoints.linkOperator, {
    params: { id: second.id },
    body: { phone: first.operator.phone },
  });
  const page = await signedInPage(first.operator, '/operator/menu');

  for (const [venue, dish] of [
    [first.name, /^Борщ/],
    [second.name, /^Пышка/],
  ] as const) {
    await button(page, /^Сменить заведение/).click();
    await page.getByRole('radio', { name: venue }).click();
    await expect(button(page, dish)).toBeVisible();
  }
  await expect(button(page, /^Борщ/)).toBeHidden();
});
