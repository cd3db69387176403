import { endpoints, type Order, type OrderStatus } from '@yuzhny-stol/contract';
import { administrator, newCity, newCustomer, newOrder, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { layoutFaults } from '../support/layout-audit';
import { alertSaying, incomingCard, listenForSound } from '../support/order-steps';
import { button } from '../support/staff-steps';

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { soup: { name: 'Борщ', price: 450 } } });
  const customer = await newCustomer(city);
  const place = () => newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  const move = ({ id }: Order, status: OrderStatus) =>
    venue.operator.call(endpoints.moveOrder, { params: { id }, body: { status } });
  async function placeAndMove(...statuses: OrderStatus[]) {
    const order = await place();
    for (const status of statuses) await move(order, status);
    return order;
  }
  const statusOf = async ({ id }: Order) =>
    (await customer.call(endpoints.order, { params: { id } })).status;
  return { venue, operator: venue.operator, customer, place, move, placeAndMove, statusOf };
}

const toCourier = ['accepted', 'cooking', 'on_way'] as const;

test('a rush fits the screen, and an order opens to its lines, its delay and its courier', async ({
  signedInPage,
}) => {
  const { operator, customer, placeAndMove } = await arrange();
  const orders: Order[] = [];
  for (const steps of [0, 0, 1, 1, 2, 2, 2, 3, 3, 3, 3, 3])
    orders.push(await placeAndMove(...toCourier.slice(0, steps)));
  const page = await signedInPage(operator, '/work');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Новые · 2',
    'На кухне · 5',
    'В пути · 5',
  ]);
  for (const order of orders.slice(0, 6))
    await expect(incomingCard(page, order)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Заказы звучат, только пока приложение открыто')).toBeVisible();

  const late = orders[2]!;
  const card = incomingCard(page, late);
  const customers = await signedInPage(customer, '/account');
  await customers.waitForResponse('**/orders/pulse');
  await card.getByRole('button', { expanded: false }).click();
  await expect(card.getByRole('list', { name: 'Блюда' })).toHaveText('1 ×Борщ');
  expect(await layoutFaults(page)).toEqual([]);

  await button(card, 'Курьеру').click();
  await expect(alertSaying(page, 'скопированы')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Садовая, 1\nАнна, \+7.*\n.*450\s₽/,
  );

  await button(card, 'Опаздываем').click();
  await page.getByRole('button', { name: '+20 мин' }).click();
  await expect(alertSaying(customers, `Заказ № ${late.number}: время изменилось`)).toBeVisible();
});

test('Delivered hits the order that was aimed at, whatever has just changed, and can be undone', async ({
  signedInPage,
}) => {
  const { operator, place, move, placeAndMove, statusOf } = await arrange();
  const first = await placeAndMove(...toCourier);
  const aimed = await placeAndMove(...toCourier);
  const last = await placeAndMove(...toCourier);
  const page = await signedInPage(operator, '/work');
  const delivered = (order: Order) => button(incomingCard(page, order), 'Отметить «Доставлен»');
  await expect(delivered(aimed)).toBeEnabled();
  const box = (await delivered(aimed).boundingBox())!;

  // Just after a poll, so that the next one brings both changes.
  await page.waitForResponse('**/operator/orders');
  const changes = Promise.all([place(), move(first, 'delivered')]);
  await page.route('**/operator/orders', (route) => changes.then(() => route.continue()), {
    times: 1,
  });
  const [arrived] = await changes;
  await page.getByText(`Новый заказ № ${arrived.number}`).waitFor();
  const tap = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await tap();
  await tap();
  await expect(button(incomingCard(page, aimed), 'Вернуть')).toBeVisible();
  await expect(page.getByText(`Заказ № ${aimed.number}: «Доставлен»`)).toBeVisible();

  await expect(incomingCard(page, aimed)).toBeHidden();
  await delivered(last).click();
  await button(incomingCard(page, last), 'Вернуть').click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await page.getByRole('tab', { name: 'Работа' }).click();
  expect(await Promise.all([aimed, last, arrived].map(statusOf))).toEqual([
    'delivered',
    'on_way',
    'submitted',
  ]);

  await delivered(last).click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await expect.poll(() => statusOf(last), { timeout: 4000 }).toBe('delivered');
});

test('a quiet poll brings no list, and a venue that is switched off shows on any tab', async ({
  signedInPage,
}) => {
  const { venue, operator } = await arrange();
  const body = { active: false };
  await (await administrator()).call(endpoints.editVenue, { params: { id: venue.id }, body });
  const page = await signedInPage(operator, '/account');
  await page.waitForResponse(
    (reply) => reply.url().endsWith('/operator/orders') && reply.status() === 304,
  );
  await expect(alertSaying(page, 'отключено администратором')).toBeVisible();
  await expect(alertSaying(page, 'Нет связи')).toBeHidden();
});

test('an order rings on any screen, and in a tab whose timers have stopped', async ({
  signedInPage,
}) => {
  const { operator, place } = await arrange();
  const page = await signedInPage(operator, '/orders');
  await page.addInitScript(() => {
    // What Chromium does to a tab that has long been hidden: repeating timers wait for a minute.
    const { setInterval } = window;
    Object.assign(window, { setInterval: (run: () => void) => setInterval(run, 60_000) });
  });
  const isRinging = await listenForSound(page);
  await page.getByRole('heading', { name: 'Заказов пока нет' }).click();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  const order = await place();
  await expect.poll(isRinging).toBe(true);
  await expect(page.getByRole('tab', { name: 'Новых заказов: 1. Работа' })).toBeVisible();
  await alertSaying(page, `Новый заказ № ${order.number}`).getByRole('button').click();
  await expect(incomingCard(page, order).getByRole('timer')).toHaveText(/^ещё (9:\d\d|10:00)$/);
});

test('the operator is told that sound is blocked, and turns it on', async ({ signedInPage }) => {
  const { operator, place } = await arrange();
  const order = await place();
  const page = await signedInPage(operator, '/work');
  await page.addInitScript(() => {
    // The browser's own rule, which it waives here because it counts Playwright's reads as taps.
    let tapped = false;
    addEventListener('click', () => (tapped = true), { capture: true });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return tapped ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  const isRinging = await listenForSound(page);

  await expect(incomingCard(page, order)).toBeVisible();
  await expect(page.getByText('Звук заблокирован')).toBeVisible();
  expect(await isRinging()).toBe(false);

  await page.getByRole('button', { name: 'Включить звук' }).click();
  await expect.poll(isRinging).toBe(true);
  await expect(page.getByText('Звук заблокирован')).toBeHidden();
});

test('the operator is told of a lost connection, and then gets what came meanwhile', async ({
  signedInPage,
  cutConnection,
}) => {
  const { operator, place } = await arrange();
  const page = await signedInPage(operator, '/work');
  await expect(page.getByRole('heading', { name: 'Новых заказов нет' })).toBeVisible();
  await page.getByRole('tab', { name: 'Профиль' }).click();

  const reconnect = await cutConnection(page);
  await expect(alertSaying(page, 'Нет связи с сервером')).toBeVisible();
  const order = await place();

  await page.getByRole('tab', { name: 'Работа' }).click();
  await reconnect();
  await expect(incomingCard(page, order)).toBeVisible();
  await expect(alertSaying(page, 'Нет связи с сервером')).toBeHidden();
});

test('a cancellation explains the Accept that it beat, and closes the rejection sheet', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/409/);
  const { operator, customer, place } = await arrange();
  const order = await place();
  const page = await signedInPage(operator, '/work');
  await page.route('**/operator/orders/*/status', async (route) => {
    await customer.call(endpoints.cancelOrder, { params: { id: order.id } });
    await route.continue();
  });

  await incomingCard(page, order).getByRole('button', { name: 'Принять' }).click();
  await expect(alertSaying(page, 'Клиент успел его отменить')).toBeVisible();
  await expect(incomingCard(page, order)).toBeHidden();

  const next = await place();
  await incomingCard(page, next).getByRole('button', { expanded: false }).click();
  await incomingCard(page, next).getByRole('button', { name: 'Отклонить' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await customer.call(endpoints.cancelOrder, { params: { id: next.id } });
  await expect(page.getByRole('dialog')).toBeHidden();
});
