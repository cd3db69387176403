import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { inWindows1251 } from '../../server/testing/menu-files';
import { callAsStranger } from '../support/api';
import { newCity, newCustomer, newVenue, type ArrangedVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { layoutFaults, smallPhone } from '../support/layout-audit';
import { cartPill, checkOut } from '../support/ordering';
import { button, somePicture } from '../support/staff-steps';

async function choose(page: Page, label: string, files: Record<string, string | Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: name.endsWith('.png') ? 'image/png' : 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(picked);
}

async function dishesOf({ id }: ArrangedVenue) {
  const { categories } = await callAsStranger(endpoints.venue, { params: { id } });
  return categories.flatMap(({ dishes }) => dishes);
}

test('an empty venue takes a file, a customer orders, and a second file brings new prices', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/422/);
  const city = await newCity();
  const venue = await newVenue(city);
  const page = await signedInPage(venue.operator, '/operator/menu');
  await button(page, 'Загрузить из файла').click();
  const table = [
    'Меню на март',
    'Блюдо;Размер;Цена',
    'Супы',
    'Борщ;;450,00 ₽',
    'Уха;;390',
    'Щи;;199,50',
    'Пицца',
    'Маргарита;25 см;430',
    ';30 см;590',
  ];
  await choose(page, 'Выбрать файл', { 'меню.csv': inWindows1251(table.join('\r\n')) });
  await button(page, 'Прочитать как Windows-1251').click();
  await expect(button(page, /^Новые\s*4$/)).toBeVisible();
  await button(page, /^Не приняты/).click();
  await expect(page.getByText('Строка 6 · Щи')).toBeVisible();
  await expect(page.getByText(/«199,50» есть копейки/)).toBeVisible();
  expect(await dishesOf(venue)).toEqual([]);
  await button(page, 'Применить').click();
  await expect(button(page, /^Борщ/)).toBeVisible();

  const customer = await newCustomer(city);
  const shop = await signedInPage(customer, `/venue/${venue.id}`);
  await button(shop, 'Добавить: Борщ').click();
  await cartPill(shop).click();
  const params = { id: await checkOut(shop) };

  await page.setViewportSize(smallPhone);
  await button(page, 'Файл меню').click();
  await choose(page, 'Выбрать файл', {
    'цены.csv': 'Блюдо,Цена в зале,Цена доставки\nБорщ,470,490\nУха,370,390',
  });
  await button(page, /^Цена в зале/).click();
  await page.getByRole('radio', { name: 'Пропустить' }).click();
  await button(page, /^Цена доставки/).click();
  await page.getByRole('radio', { name: 'Цена', exact: true }).click();
  await button(page, 'Продолжить').click();
  await expect(page.getByText(/450\s₽ → 490\s₽/)).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
  await page.getByRole('switch', { name: /нет в файле/ }).click();
  await button(page, 'Применить').click();
  await expect(button(page, /^Борщ/)).toContainText('490');

  const dishes = await dishesOf(venue);
  expect(dishes.map(({ available }) => available)).toEqual([true, true, false, false]);
  expect(await customer.call(endpoints.order, { params })).toMatchObject({
    total: 450,
    lines: [{ dishId: dishes[0]!.id }],
  });
});

test('photos find their dishes by name, and the exported menu comes back unchanged', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/400/);
  const venue = await newVenue(await newCity(), {
    dishes: {
      small: { name: 'Маргарита', price: 430, portion: '25 см' },
      large: { name: 'Маргарита', price: 590, portion: '30 см' },
      soup: { name: 'Борщ', price: 450 },
    },
  });
  const page = await signedInPage(venue.operator, '/operator/menu-file');
  const picture = readFileSync(somePicture);
  await choose(page, 'Выбрать фото', {
    'margarita.png': picture,
    'Борщ.png': 'no picture',
    'IMG_0042.png': picture,
  });
  await expect(page.getByText('Добавлено фото: 1 из 3')).toBeVisible();
  await expect(page.getByText('IMG_0042.png')).toBeVisible();
  await expect(page.getByText('Борщ.png')).toBeVisible();
  expect((await dishesOf(venue)).map(({ photoUrl }) => photoUrl !== null)).toEqual([
    true,
    true,
    false,
  ]);

  const download = page.waitForEvent('download');
  await button(page, 'Скачать XLSX').click();
  await choose(page, 'Выбрать файл', { 'menu.xlsx': readFileSync(await (await download).path()) });
  await expect(button(page, /^Без изменений\s*3$/)).toBeVisible();
  await expect(button(page, 'Применить')).toBeDisabled();
});
