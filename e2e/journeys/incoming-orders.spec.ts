import { endpoints } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newOrder, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { alertSaying, incomingCard, listenForSound } from '../support/order-steps';

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { soup: { name: 'Борщ', price: 450 } } });
  const customer = await newCustomer(city);
  const place = () => newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  return { operator: venue.operator, customer, place };
}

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
  await expect(incomingCard(page, order).getByRole('timer')).toHaveText(/^(9:\d\d|10:00)$/);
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
  await expect(page.getByText('Браузер заблокировал звук')).toBeVisible();
  expect(await isRinging()).toBe(false);

  await page.getByRole('button', { name: 'Включить звук' }).click();
  await expect.poll(isRinging).toBe(true);
  await expect(page.getByText('Браузер заблокировал звук')).toBeHidden();
});

test('the operator is told of a lost connection, and then gets what came meanwhile', async ({
  signedInPage,
  cutConnection,
}) => {
  const { operator, place } = await arrange();
  const page = await signedInPage(operator, '/work');
  await expect(page.getByRole('heading', { name: 'Новых заказов нет' })).toBeVisible();

  const reconnect = await cutConnection(page);
  await expect(alertSaying(page, 'Нет связи с сервером')).toBeVisible();
  const order = await place();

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
  await incomingCard(page, next).getByRole('button', { name: 'Отклонить' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await customer.call(endpoints.cancelOrder, { params: { id: next.id } });
  await expect(page.getByRole('dialog')).toBeHidden();
});
