import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import {
  deliver,
  newCity,
  newCustomer,
  newGroup,
  newOrder,
  newPromotion,
  newVenue,
} from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { enlargeText, layoutFaults, smallPhone } from '../support/layout-audit';
import {
  cartLine,
  cartPill,
  confirmButton,
  dishSheet,
  fillAddress,
  openCheckout,
  openedOrderId,
  receipt,
  receiptRow,
} from '../support/ordering';

async function arrangePizzeria() {
  const city = await newCity();
  const venue = await newVenue(city, {
    deliveryFee: 150,
    dishes: {
      small: { name: 'Пепперони', portion: '25 см', price: 490, category: 'Пицца' },
      large: { name: 'Пепперони', portion: '30 см', price: 590, category: 'Пицца' },
      roll: { name: 'Филадельфия', portion: '8 шт', price: 1300, pointsPrice: 600 },
    },
  });
  const dishIds = [venue.dishes.small.id, venue.dishes.large.id];
  const group = (name: string, min: number, max: number, prices: Record<string, number>) => {
    const options = Object.entries(prices).map(([option, price]) => ({ name: option, price }));
    return newGroup(venue, { name, min, max, options, dishIds });
  };
  const extras = await group('Добавки', 0, 2, { 'Сырный борт': 120, Халапеньо: 45, Грибы: 60 });
  const dough = await group('Тесто', 1, 1, { Тонкое: 0, Пышное: 30 });
  return { venue, extras, dough, customer: await newCustomer(city) };
}

async function addPizza(page: Page, size: string, dough: string, extras: string[], price: string) {
  await page.getByRole('button', { name: 'Выбрать: Пепперони' }).click();
  const sheet = dishSheet(page, 'Пепперони');
  await sheet.getByRole('radio', { name: size }).click();
  for (const name of extras) await sheet.getByRole('checkbox', { name }).click();
  await sheet.getByRole('radio', { name: dough }).click();
  const add = sheet.getByRole('button', { name: /^Добавить/ });
  await expect(add).toHaveText(`Добавить${price}`);
  await add.click();
  await expect(sheet).toBeHidden();
}

test('sizes, options, a points dish and a promotion have one total, up to the points earned', async ({
  signedInPage,
}) => {
  const { venue, customer } = await arrangePizzeria();
  await newPromotion(venue, { title: 'Десятка', type: 'percent', value: 10, minOrder: 1000 });
  const page = await signedInPage(customer, `/venue/${venue.id}`);
  await expect(page.getByTestId('dish-card').first()).toHaveText(
    /^Пепперони25 см · 30 смот 490\s₽/,
  );

  await addPizza(page, '30 см', 'Тонкое', ['Халапеньо', 'Сырный борт'], '755 ₽');
  await addPizza(page, '25 см', 'Тонкое', [], '490 ₽');
  await addPizza(page, '30 см', 'Тонкое', ['Сырный борт', 'Халапеньо'], '755 ₽');
  await page.getByRole('button', { name: 'Добавить: Филадельфия за баллы' }).click();
  await cartPill(page).click();

  await cartLine(page, 'Пепперони, 25 см (Тонкое)').getByText('Изменить').click();
  await page.getByRole('radio', { name: 'Пышное' }).click();
  await page.getByRole('button', { name: /^Готово/ }).click();

  // 2 × 755 + 520, less a tenth, plus the fee.
  const total = '1 977 ₽';
  await expect(receiptRow(page, 'Итого')).toContainText(total);
  await expect(receiptRow(page, 'Пепперони')).toHaveText([
    'Пепперони, 30 смБлюдо · 590 ₽+ Сырный борт · 120 ₽+ Халапеньо · 45 ₽+ Тонкое · 0 ₽755 ₽ × 21 510 ₽',
    'Пепперони, 25 смБлюдо · 490 ₽+ Пышное · 30 ₽520 ₽ × 1520 ₽',
  ]);
  const rows = await receipt(page).getByRole('listitem').allTextContents();
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(cartPill(page)).toContainText(total);
  await cartPill(page).click();

  await openCheckout(page);
  await fillAddress(page);
  await page.getByRole('button', { name: 'С 5 000 ₽' }).click();
  await expect(receipt(page).getByRole('listitem')).toHaveText(rows);
  await expect(confirmButton(page)).toContainText(total);
  await confirmButton(page).click();
  const id = await openedOrderId(page);
  await expect(receipt(page).getByRole('listitem')).toHaveText(rows);
  await expect(page.getByText('Сдача с 5 000 ₽')).toBeVisible();

  const kitchen = await signedInPage(venue.operator, '/work');
  const card = kitchen.getByRole('article');
  await card.getByRole('button', { expanded: false }).click();
  await expect(card).toContainText('Сырный борт');
  await expect(card).toContainText(total);
  await deliver(venue, { id });
  await page.goto('/orders');
  await expect(page.getByRole('article')).toHaveText(
    /Пепперони, 30\sсм \(Сырный борт, Халапеньо, Тонкое\)\s×\s2.*\+98\sбаллов1\s977\s₽/,
  );
  expect(await customer.call(endpoints.me)).toMatchObject({ pointsBalance: 1000 - 600 + 98 });
});

test('on a small phone with large text, a missing choice is pointed at and nothing overlaps', async ({
  signedInPage,
}) => {
  const { venue, customer } = await arrangePizzeria();
  const page = await signedInPage(customer, '/api/health');
  await page.setViewportSize(smallPhone);
  await enlargeText(page);
  await page.goto(`/venue/${venue.id}/dish/${venue.dishes.large.id}`);
  const sheet = dishSheet(page, 'Пепперони');
  const add = sheet.getByRole('button', { name: /^Добавить/ });

  await expect(sheet.getByRole('radio', { checked: true })).toHaveText(['30 см590 ₽']);
  await add.click();
  await expect(sheet.getByRole('alert')).toHaveText(/Выберите 1/);
  await expect(sheet.getByRole('alert')).toBeInViewport();
  await sheet.getByRole('radio', { name: 'Тонкое' }).click();
  for (const name of ['Грибы', 'Халапеньо']) await sheet.getByRole('checkbox', { name }).click();
  await expect(sheet.getByRole('checkbox', { name: 'Сырный борт' })).toBeDisabled();
  expect(await layoutFaults(page)).toEqual([]);
  await add.click();
  await expect(sheet).toBeHidden();

  await page.getByLabel('Поиск в меню').fill('филадельфия');
  await page.getByRole('button', { name: 'Добавить: Филадельфия', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Больше: Филадельфия' })).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);

  await cartPill(page).click();
  await page.getByRole('button', { name: /^Убрать: Пепперони/ }).click();
  await expect(page.getByRole('button', { name: 'Вернуть' })).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
});

test('at 360 px the quantity and the button of a dish share one row', async ({ signedInPage }) => {
  const { venue, customer } = await arrangePizzeria();
  const page = await signedInPage(customer, `/venue/${venue.id}/dish/${venue.dishes.roll.id}`);
  await page.setViewportSize({ width: 360, height: 640 });
  const sheet = dishSheet(page, 'Филадельфия');
  const more = sheet.getByRole('button', { name: /^Больше/ });
  await more.click({ clickCount: 9 });

  const add = sheet.getByRole('button', { name: /^Добавить/ });
  await expect(add).toContainText('13 000 ₽');
  const [stepper, button] = await Promise.all([more.boundingBox(), add.boundingBox()]);
  expect(stepper!.x + stepper!.width).toBeLessThan(button!.x);
  expect(await layoutFaults(page)).toEqual([]);
});

test('Repeat says which options differ and asks again, and one tap mends a line', async ({
  signedInPage,
}) => {
  const { venue, customer, extras, dough } = await arrangePizzeria();
  const [crust, pepper] = extras.options;
  const [thin] = dough.options;
  const optionIds = [crust!.id, pepper!.id, thin!.id];
  const order = await newOrder(customer, venue, [{ dishId: venue.dishes.large.id, optionIds }]);
  await deliver(venue, order);
  const { call } = venue.operator;
  await call(endpoints.editOption, { params: { id: crust!.id }, body: { price: 140 } });
  await call(endpoints.editOption, { params: { id: thin!.id }, body: { available: false } });

  const page = await signedInPage(customer, `/order/${order.id}`);
  await page.getByRole('button', { name: 'Повторить заказ' }).click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText([
    'Сырный борт (Пепперони)120 ₽ → 140 ₽',
    'Тонкое (Пепперони)в наличии → закончилось',
    'Пепперонинужно выбрать: Тесто',
  ]);
  await page.getByRole('button', { name: 'В корзину' }).click();
  await page.getByRole('button', { name: 'Выбрать', exact: true }).click();
  await page.getByRole('radio', { name: 'Пышное' }).click();
  await page.getByRole('button', { name: /^Готово/ }).click();
  await expect(receiptRow(page, 'Итого')).toContainText('955 ₽');

  await call(endpoints.editDish, {
    params: { id: venue.dishes.large.id },
    body: { optionGroupIds: [dough.id] },
  });
  await page.reload();
  await page
    .getByRole('status')
    .filter({ hasText: 'Больше нет в меню: «Сырный борт, Халапеньо»' })
    .getByRole('button', { name: 'Оставить без этого' })
    .click();
  await expect(cartLine(page, 'Пепперони, 30 см (Пышное)')).toBeVisible();
  await expect(page.getByRole('button', { name: /^К оформлению/ })).toContainText('770 ₽');
});
