import { endpoints, spellPhone } from '@yuzhny-stol/contract';
import {
  deliver,
  newCity,
  newCustomer,
  newOrder,
  newPromotion,
  newVenue,
} from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { alertSaying, incomingCard } from '../support/order-steps';
import { receipt } from '../support/ordering';

const dishes = {
  soup: { name: 'Борщ', price: 450 },
  pie: { name: 'Пирог', price: 300, pointsPrice: 600 },
};

test('Acceptance check 9: Phone order', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  const customer = await newCustomer(city);
  const page = await signedInPage(customer, `/venue/${venue.id}`);
  const call = page.getByRole('button', { name: 'Позвонить' });
  await call.waitFor();
  // A desktop has no dialer, so the address is caught as the page leaves for it.
  await page.evaluate(`navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('tel:')) return;
    window.dialled = event.destination.url;
    event.preventDefault();
  })`);

  await call.dblclick();
  await expect(alertSaying(page, spellPhone(venue.phone))).toBeVisible();
  await expect.poll(() => page.evaluate('window.dialled')).toBe(`tel:${venue.phone}`);

  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('tab', { name: 'Заказы' }).click();
  await expect(page.getByRole('article')).toHaveText([/Тихий дворик.*По телефону.*Без баллов/]);
  await page.getByRole('article').click();
  await expect(page.getByRole('heading', { name: 'Заказ по телефону' })).toBeVisible();
  const { items } = await customer.call(endpoints.orders, { query: {} });
  expect(items).toMatchObject([{ status: 'logged', pointsEarned: 0 }]);
});

test('Acceptance check 11: History across venues', async ({ signedInPage, cutConnection }) => {
  const city = await newCity();
  const customer = await newCustomer(city);
  const first = await newVenue(city, { name: 'Первая столовая', dishes });
  const second = await newVenue(city, { name: 'Вторая пекарня', dishes });
  await deliver(first, await newOrder(customer, first, [{ dishId: first.dishes.soup.id }]));
  await newOrder(customer, second, [{ dishId: second.dishes.pie.id, qty: 2 }]);

  const page = await signedInPage(customer, '/orders');
  const entries = page.getByRole('article');
  await expect(entries).toHaveText([
    /Вторая пекарня.*Пирог\s×\s2.*Отправлен.*600\s₽/,
    /Первая столовая.*Борщ.*Доставлен.*\+22\sбалла.*450\s₽/,
  ]);

  // The history, its filter and an order that was never opened all work offline, after a restart.
  await cutConnection(page);
  await page.reload();
  await page.getByRole('button', { name: 'Первая столовая', exact: true }).click();
  await expect(entries).toHaveText([/Первая столовая/]);
  await entries.click();
  await expect(page.getByRole('heading', { name: 'Заказ доставлен' })).toBeVisible();
});

test('a customer cancels, gets the points back, and the operator is told', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  const customer = await newCustomer(city);
  const order = await newOrder(customer, venue, [
    { dishId: venue.dishes.pie.id, paidWithPoints: true },
  ]);
  const page = await signedInPage(customer, `/order/${order.id}`);
  const kitchen = await signedInPage(venue.operator, '/work');
  await expect(incomingCard(kitchen, order)).toBeVisible();

  await page.getByRole('button', { name: 'Отменить заказ' }).click();
  await page.getByRole('button', { name: 'Да, отменить' }).click();
  await expect(page.getByRole('status')).toContainText(/Заказ отменён.*Вернули 600\sбаллов/);
  await expect(page.getByRole('button', { name: 'Отменить заказ' })).toBeHidden();

  await expect(kitchen.getByText(`Клиент отменил заказ № ${order.number}`)).toBeVisible();
  await expect(incomingCard(kitchen, order)).toBeHidden();
});

test("ordering again names what changed, and fills the cart at today's prices", async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  const { soup, pie } = venue.dishes;
  await newPromotion(venue, { title: 'Обед', type: 'percent', value: 10, minOrder: 1000 });
  const customer = await newCustomer(city);
  const order = await newOrder(customer, venue, [{ dishId: soup.id, qty: 2 }, { dishId: pie.id }]);
  await deliver(venue, order);
  await venue.operator.call(endpoints.editDish, { params: { id: soup.id }, body: { price: 490 } });
  await venue.operator.call(endpoints.editDish, {
    params: { id: pie.id },
    body: { available: false },
  });

  const page = await signedInPage(customer, `/order/${order.id}`);
  await page.getByRole('button', { name: 'Повторить заказ' }).click();
  await expect(page.getByRole('list', { name: 'Что изменилось' }).getByRole('listitem')).toHaveText(
    [/Борщ.*450\s₽ → 490\s₽/, /Пирог.*закончилось/, /Акция.*Обед.*→ нет/, /Итого.*980\s₽/],
  );

  await page.getByRole('button', { name: 'В корзину' }).click();
  await expect(page.getByRole('heading', { name: 'Корзина' })).toBeVisible();
  await expect(receipt(page)).toContainText(/Итого\s*980\s₽/);
  await expect(receipt(page)).not.toContainText('Пирог');
});
