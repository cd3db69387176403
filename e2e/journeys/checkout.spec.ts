import type { Page, Request } from '@playwright/test';
import {
  endpoints,
  HOUR,
  MINUTE,
  moscowClock,
  weekdays,
  type OrderRequest,
  type VenueDraft,
} from '@yuzhny-stol/contract';
import { administrator, newCity, newCustomer, newOrder, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import {
  cartPill,
  confirmButton,
  fillAddress,
  fillCart,
  openCheckout,
  openedOrderId,
  receiptRow,
} from '../support/ordering';

async function arrange(draft: Partial<VenueDraft> = {}) {
  const city = await newCity();
  const soup = { name: 'Уха', price: 600, pointsPrice: 600 };
  const venue = await newVenue(city, { ...draft, dishes: { soup } });
  const customer = await newCustomer(city);
  return {
    venue,
    customer,
    orders: async () => (await customer.call(endpoints.orders, { query: {} })).items,
    /** Brings a request that the browser gave up on to the server after all. */
    deliverLate: (request: Request) =>
      customer.call(endpoints.placeOrder, {
        headers: { 'idempotency-key': request.headers()['idempotency-key']! },
        body: request.postDataJSON() as OrderRequest,
      }),
    async reachCheckout(page: Page) {
      await fillCart(page, venue, [{ dish: venue.dishes.soup }]);
      await openCheckout(page);
    },
  };
}

const isSubmit = (request: Request) =>
  request.method() === 'POST' && request.url().endsWith('/api/orders');

/** Taps Confirm, and returns the request, which the server never saw. */
async function confirmIntoTheVoid(page: Page): Promise<Request> {
  await page.route('**/api/orders', (route) => route.abort('connectionreset'), { times: 1 });
  const sent = page.waitForRequest(isSubmit);
  await confirmButton(page).click();
  await expect(page.getByRole('status').filter({ hasText: 'Заказ пока не дошёл' })).toBeVisible();
  return sent;
}

test('double taps on Add and Confirm make one order of one dish, and Back leads to neither Cart nor Checkout', async ({
  signedInPage,
}) => {
  const { venue, customer, orders } = await arrange({ deliveryFee: 150 });
  const page = await signedInPage(customer, `/venue/${venue.id}`);
  await page.getByRole('button', { name: 'Добавить: Уха', exact: true }).dblclick();
  await expect(cartPill(page)).toContainText('750 ₽');
  await cartPill(page).click();
  await openCheckout(page);
  await fillAddress(page);
  await expect(confirmButton(page)).toBeEnabled();
  const submits: Request[] = [];
  page.on('request', (request) => isSubmit(request) && submits.push(request));

  // The second tap comes as the order's screen does, whose Cancel takes Confirm's place.
  const { x, y } = (await confirmButton(page).boundingBox())!;
  await page.touchscreen.tap(x + 100, y + 30);
  await page.waitForTimeout(150);
  await page.touchscreen.tap(x + 100, y + 30);
  const id = await openedOrderId(page);
  await expect(page.getByRole('button', { name: 'Отменить заказ' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await orders()).toMatchObject([{ id }]);
  expect(submits).toHaveLength(1);
  await expect(receiptRow(page, 'Итого')).toContainText('750 ₽');

  await page.goBack();
  await expect(page).toHaveURL(`/venue/${venue.id}`);
  await expect(page.getByRole('button', { name: 'Добавить: Уха', exact: true })).toBeVisible();
  await expect(cartPill(page)).toBeHidden();
});

test('after a lost reply and a restart the app finds its order', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_RESET/);
  const { customer, orders, reachCheckout, deliverLate } = await arrange();
  const page = await signedInPage(customer);
  await reachCheckout(page);
  await fillAddress(page);
  const request = await confirmIntoTheVoid(page);

  await page.goto('about:blank');
  const { id } = await deliverLate(request);
  await page.goto('/');
  await page.getByRole('button', { name: 'Открыть заказ' }).click();
  expect(await openedOrderId(page)).toBe(id);
  expect(await orders()).toHaveLength(1);
  await page.goto('/cart');
  await expect(page.getByRole('heading', { name: 'Корзина пуста' })).toBeVisible();
});

test('a request that arrives late beats the edited one, and the customer is told', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_RESET|409/);
  const { customer, orders, reachCheckout, deliverLate } = await arrange();
  const page = await signedInPage(customer);
  await reachCheckout(page);
  await fillAddress(page, 'Садовая');
  const first = await confirmIntoTheVoid(page);

  await fillAddress(page, 'Речная');
  await page.route('**/api/orders', (route) => deliverLate(first).then(() => route.continue()), {
    times: 1,
  });
  await confirmButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('дошёл раньше ваших правок');
  await page.getByRole('button', { name: 'Открыть заказ' }).click();
  const id = await openedOrderId(page);
  expect(await orders()).toMatchObject([{ id, address: { street: 'Садовая' } }]);
});

test('an order that never left is sent again only by the customer, and by no other tab', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_RESET/);
  const { customer, orders, reachCheckout } = await arrange();
  const page = await signedInPage(customer);
  await reachCheckout(page);
  await fillAddress(page);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/checkout');
  await expect(confirmButton(otherTab)).toBeEnabled();
  await confirmIntoTheVoid(page);

  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'Заказ пока не дошёл' })).toBeVisible();
  await expect(confirmButton(page)).toBeEnabled();
  expect(await orders()).toEqual([]);

  await confirmButton(page).click();
  const id = await openedOrderId(page);
  expect(await orders()).toMatchObject([{ id }]);

  await otherTab.evaluate(() => dispatchEvent(new Event('focus')));
  await expect(otherTab.getByRole('heading', { name: 'Корзина пуста' })).toBeVisible();
});

test('the latest address is prefilled, a missing field is named, and typing outlives a restart', async ({
  signedInPage,
}) => {
  const { venue, customer, orders, reachCheckout } = await arrange();
  await newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  const page = await signedInPage(customer);
  const field = (name: string) => page.getByRole('textbox', { name });
  await reachCheckout(page);
  await expect(field('Улица')).toHaveValue('Садовая');

  await page.getByRole('button', { name: 'Новый' }).click();
  await field('Улица').fill('  Речная ');
  await field('Комментарий').fill('Домофон не работает');
  await page.getByRole('radio', { name: 'Картой курьеру' }).click();
  await confirmButton(page).click();
  await expect(field('Дом')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toBeInViewport();

  await page.reload();
  await field('Дом').fill('7/2');
  await confirmButton(page).click();
  await openedOrderId(page);
  expect((await orders())[0]).toMatchObject({
    address: { street: 'Речная', house: '7/2', comment: 'Домофон не работает' },
    payMethod: 'card_on_delivery',
  });
});

test('a closed venue takes an order for a slot, in Moscow time', async ({ signedInPage }) => {
  const inHours = (count: number) => moscowClock(Date.now() + count * HOUR).format('HH:00');
  const [opens, firstSlot, closes] = [inHours(3), inHours(4), inHours(8)];
  const { customer, orders, reachCheckout } = await arrange({
    deliveryMinutes: 60,
    hours: Object.fromEntries(weekdays.map((day) => [day, [opens, closes]])),
  });
  const page = await signedInPage(customer);
  await reachCheckout(page);
  await fillAddress(page);
  await expect(page.getByRole('status')).toContainText('Заведение сейчас закрыто');
  await expect(confirmButton(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Выбрать время' }).click();
  await page.getByRole('dialog').getByRole('button', { name: firstSlot }).click();
  await expect(page.getByRole('radio', { name: /^Ко времени/ })).toContainText(firstSlot);
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByRole('button', { name: 'Когда привезти' })).toContainText(firstSlot);
  await openCheckout(page);
  await confirmButton(page).click();
  await openedOrderId(page);
  expect(moscowClock((await orders())[0]!.scheduledAt!).format('HH:mm')).toBe(firstSlot);
  await page.goto('/orders');
  await expect(page.getByRole('article')).toContainText(new RegExp(`На .*${firstSlot}`));
});

test("an earlier address's comment is in sight at Confirm, and a refusal for waiting orders stays", async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/429/);
  const { customer, orders, reachCheckout } = await arrange();
  const page = await signedInPage(customer);
  await reachCheckout(page);
  await fillAddress(page);
  await page.getByRole('textbox', { name: 'Квартира' }).fill('кв. 8');
  await page.getByRole('textbox', { name: 'Комментарий' }).fill('Без лука');
  await confirmButton(page).click();
  await expect(page.getByText('Садовая, 1, кв. 8', { exact: true })).toBeVisible();

  await reachCheckout(page);
  await expect(page.getByRole('note')).toContainText('Без лука');
  await expect(page.getByRole('note')).toBeInViewport();
  await page.getByRole('button', { name: 'Убрать комментарий' }).click();

  // The demo sets no such limit.
  const json = { code: 'too_many_waiting_orders', message: '', details: { limit: 1 } };
  await page.route('**/api/orders', (route) => route.fulfill({ status: 429, json }), { times: 1 });
  await confirmButton(page).click();
  await expect(page.getByRole('status')).toContainText('Этот заказ не отправлен');
  await confirmButton(page).click();
  await openedOrderId(page);
  expect((await orders()).map(({ address }) => address?.comment ?? null)).toEqual([
    null,
    'Без лука',
  ]);
});

test('points that a lost order took are not called missing, and its dishes leave an edited cart', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_RESET/);
  const { venue, customer } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: venue.dishes.soup, paidWithPoints: true }]);
  await openCheckout(page);
  await fillAddress(page);
  let answer!: () => void;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/by-key?*', (route) => answered.then(() => route.continue()));
  await page.route('**/api/orders', (route) =>
    route.fetch().then(() => route.abort('connectionreset')),
  );
  await confirmButton(page).click();
  await expect(page.getByText('Ответ не пришёл').last()).toBeVisible();

  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Больше: Уха за баллы' }).click();
  await expect(receiptRow(page, 'Уха')).toContainText('× 2');
  await expect(page.getByText(/^Не хватает/)).toBeHidden();

  answer();
  await expect(page.getByRole('dialog')).toContainText('Заказанные блюда мы убрали из корзины');
  await page.getByRole('button', { name: 'Закрыть' }).click();
  await expect(receiptRow(page, 'Уха')).toContainText('× 1');
});

test('an order that never arrives is said not to have, until the customer has read it', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_RESET/);
  const { customer, reachCheckout } = await arrange();
  const page = await signedInPage(customer);
  await page.clock.install();
  await reachCheckout(page);
  await fillAddress(page);
  await confirmIntoTheVoid(page);

  await page.clock.fastForward(3 * MINUTE);
  const notice = page.getByRole('status').filter({ hasText: 'Заказ не дошёл до заведения' });
  await expect(notice).toBeVisible();
  await page.goto('/cart');
  await notice.getByRole('button', { name: 'Понятно' }).click();
  await expect(notice).toBeHidden();
});

test('a customer who is blocked during checkout is told why, and cannot confirm', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/403/);
  const { customer, reachCheckout } = await arrange();
  const page = await signedInPage(customer);
  await reachCheckout(page);
  await fillAddress(page);
  await page.route('**/api/orders', async (route) => {
    const body = { blocked: true, reason: 'Ложные заказы' };
    await (await administrator()).call(endpoints.blockUser, { params: { id: customer.id }, body });
    await route.continue();
  });

  await confirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Ложные заказы');
  await expect(confirmButton(page)).toBeDisabled();
});
