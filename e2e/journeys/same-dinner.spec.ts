import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newPromotion, newVenue } from '../support/arrange';
import { addDinnerDish, bestCells, cell, openCompare, tickVenues } from '../support/compare';
import { expect, test } from '../support/fixtures';
import { checkOut } from '../support/ordering';

const TOTAL = 'Итого с доставкой';

/** At «Чайка» the dinner is 1780 with a gift and 1630 without; at «Печь» 1720; «Ларёк» has no pizza. */
async function arrangeDinner() {
  const city = await newCity();
  const [gull, stove, stall] = await Promise.all([
    newVenue(city, {
      name: 'Чайка',
      deliveryFee: 150,
      dishes: {
        roll: { name: 'Филадельфия', price: 590, weightG: 260 },
        pizza: { name: 'Маргарита', price: 450 },
        gift: { name: 'Морс', price: 290 },
      },
    }),
    newVenue(city, {
      name: 'Печь',
      deliveryFee: 120,
      dishes: {
        roll: { name: 'Ролл «Филадельфия»', price: 700 },
        light: { name: 'Ролл «Филадельфия лайт»', price: 560 },
        pizza: { name: 'Пицца Маргарита', price: 480 },
      },
    }),
    newVenue(city, {
      name: 'Ларёк',
      dishes: { roll: { name: 'Филадельфия', price: 300 }, pie: { name: 'Пирог', price: 200 } },
    }),
  ]);
  await newPromotion(gull, { title: 'Даром', type: 'free_delivery', minOrder: 1000 });
  const giftDishId = gull.dishes.gift.id;
  await newPromotion(gull, { title: 'К ужину', type: 'gift_dish', giftDishId, minOrder: 1200 });
  return { gull, stove, stall, customer: await newCustomer(city) };
}

async function layDinner(page: Page, venues: { name: string }[]): Promise<void> {
  await tickVenues(page, venues);
  await openCompare(page);
  await page.getByRole('tab', { name: 'Тот же ужин' }).click();
  await page.getByRole('textbox', { name: 'Добавить блюдо' }).fill('филодельфию');
  await expect(page.getByRole('radio', { name: 'Чайка' })).toContainText('227 ₽ / 100 г');
  await page.getByRole('radio', { name: 'Филадельфия лайт' }).click();
  await page.getByRole('button', { name: 'В ужин' }).click();
  await page.getByRole('button', { name: 'Больше: Филадельфия' }).click();
  await addDinnerDish(page, 'МАРГАРИТА');
}

const orderAt = (page: Page, { name }: { name: string }) =>
  page.getByRole('button', { name: new RegExp(`^Заказать здесь .*, ${name}`) });

for (const { gift, shown, total } of [
  { gift: 'taken', shown: '1 780 ₽', total: 1780 },
  { gift: 'declined', shown: '1 630 ₽', total: 1630 },
]) {
  test(`a two-dish dinner is ordered at its column's total, gift ${gift}`, async ({
    signedInPage,
  }) => {
    const { customer, gull, stove, stall } = await arrangeDinner();
    const page = await signedInPage(customer);
    await layDinner(page, [gull, stove, stall]);

    await expect(page.getByText('Дешевле на 90 ₽: «Чайка»')).toBeVisible();
    await expect(page.getByText('если отказаться от подарка')).toBeVisible();
    await expect(cell(page, TOTAL, stove)).toHaveText('1 720 ₽');
    if (gift === 'declined') await page.getByRole('switch', { name: 'Чайка' }).click();
    await expect(orderAt(page, gull)).toContainText(shown);
    await expect(cell(page, TOTAL, gull)).toHaveAccessibleName(
      new RegExp(`Чайка: ${shown.replaceAll(' ', '\\s')}`),
    );

    await orderAt(page, gull).click();
    const order = await customer.call(endpoints.order, { params: { id: await checkOut(page) } });
    expect(order.total).toBe(total);
    expect(order.lines.map(({ qty, nameSnapshot }) => `${qty} ${nameSnapshot}`)).toEqual([
      '2 Филадельфия',
      '1 Маргарита',
      ...(gift === 'taken' ? ['1 Морс'] : []),
    ]);
  });
}

test('a venue that lacks a dish wins only with a substitute', async ({
  signedInPage,
  cutConnection,
}) => {
  const { customer, gull, stove, stall } = await arrangeDinner();
  const page = await signedInPage(customer);
  await layDinner(page, [gull, stove, stall]);
  await expect(cell(page, TOTAL, stall)).toHaveText(/600\s₽Есть не все блюда/);
  await expect(bestCells(page, TOTAL)).toHaveAccessibleName(/Чайка/);

  await page.getByRole('button', { name: 'Маргарита, Ларёк' }).click();
  await page.getByRole('radio', { name: 'Пирог' }).click();
  await expect(page.getByText('Дешевле на 830 ₽: «Ларёк»')).toBeVisible();

  // The next quote brings the news, and the dishes above it must not contradict it.
  const { editDish } = endpoints;
  await stove.operator.call(editDish, {
    params: { id: stove.dishes.pizza.id },
    body: { price: 530 },
  });
  await gull.operator.call(editDish, {
    params: { id: gull.dishes.pizza.id },
    body: { available: false },
  });
  await page.getByRole('button', { name: 'Меньше: Филадельфия' }).click();
  await expect(cell(page, 'Маргарита', stove)).toContainText('530 ₽');
  await expect(cell(page, 'Маргарита', gull)).toContainText('Выбрать замену');

  await orderAt(page, stall).click();
  await expect(page).toHaveURL('/cart');
  await page.getByRole('button', { name: 'Назад' }).click();
  await orderAt(page, stove).click();
  await expect(page.getByText('В корзине блюда из «Ларёк»')).toBeVisible();
  await page.getByRole('button', { name: 'Отмена' }).click();

  await cutConnection(page);
  await expect(cell(page, TOTAL, stall)).toHaveText('Нет соединения');
  await expect(cell(page, 'Маргарита', stall)).toContainText('Пирог');
});
