import type { Page } from '@playwright/test';
import { endpoints, moscowClock, HOUR, SECOND, weekdays } from '@yuzhny-stol/contract';
import { administrator } from '../support/arrange';
import { addDinnerDish, cell, openCompare, orderAt, tickVenues } from '../support/compare';
import { expect, test } from '../support/fixtures';
import { enlargeText, layoutFaults, smallPhone } from '../support/layout-audit';
import { checkOut, confirmButton, fillAddress, openedOrderId } from '../support/ordering';
import { pizzaStreet } from '../support/pizza-street';

const TOTAL = 'Итого с доставкой';
const PIZZA = 'Маргарита, 30 см';

async function layDinner(page: Page, venues: { name: string }[]): Promise<void> {
  await tickVenues(page, venues);
  await openCompare(page);
  await page.getByRole('tab', { name: /ужин/i }).click();
  await addDinnerDish(page, 'МАРГАРИТА', '30 см');
  await addDinnerDish(page, 'филадельфию');
  await page.getByRole('button', { name: /^Больше: .*Филадельфия/ }).click();
}

test('a dinner is ordered at the total shown, and a double tap stops at the cart', async ({
  signedInPage,
}) => {
  const { customer, gull, stall } = await pizzaStreet();
  const page = await signedInPage(customer);
  await page.clock.install();
  await page.reload();
  await layDinner(page, [gull, stall]);

  await expect(cell(page, PIZZA, stall)).toContainText('Другой размер');
  await expect(page.getByText('Подходит только «Чайка»')).toBeVisible();
  await expect(cell(page, TOTAL, gull)).toHaveText(/^1\s800\s₽С подарком «Морс».*1\s950\s₽/);

  await expect(orderAt(page, gull)).toBeEnabled();
  const button = (await orderAt(page, gull).boundingBox())!;
  const tap = () => page.mouse.click(button.x + button.width / 2, button.y + button.height / 2);
  // The clock is held, so that a slow machine cannot stretch the two taps apart.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5 * SECOND);
  await tap();
  await page.clock.runFor(200);
  await expect(page.getByRole('button', { name: /^К оформлению/ })).toContainText('1 800 ₽');
  await tap();
  await page.clock.runFor(SECOND);
  await expect(page).toHaveURL('/cart');

  // The same place does lead on, once the cart has been seen.
  await page.clock.resume();
  await tap();
  await fillAddress(page);
  await confirmButton(page).click();
  const id = await openedOrderId(page);
  const order = await customer.call(endpoints.order, { params: { id } });
  expect(order.total).toBe(1800);
  expect(order.lines.filter(({ isGift }) => isGift)).toEqual([]);
});

test('a stand-in counts once accepted, a later venue joins in, and nothing is dropped unsaid', async ({
  signedInPage,
  cutConnection,
}) => {
  const { customer, gull, stall, bakery } = await pizzaStreet();
  const page = await signedInPage(customer);
  await layDinner(page, [gull, stall]);
  await page.getByRole('button', { name: 'Подходит: Маргарита, Ларёк' }).click();
  await expect(page.getByText('Дешевле на 500 ₽: «Ларёк»')).toBeVisible();

  await page.getByRole('button', { name: 'Добавить заведение' }).click();
  await page.getByRole('dialog').getByRole('button', { name: bakery.name }).click();
  await expect(cell(page, PIZZA, bakery)).toContainText('580 ₽');
  await orderAt(page, bakery).click();
  await expect(page.getByText(/^Без «.*Филадельфия/)).toBeVisible();
  await page.getByRole('button', { name: 'Отмена' }).click();

  // Once neither venue's roll is left in it, the row is about the pie.
  await page.getByRole('button', { name: /^Филадельфия, Чайка/ }).click();
  await page.getByRole('button', { name: 'Ничего не подходит' }).click();
  await expect(cell(page, 'Филадельфия', gull)).toContainText('Нет такого блюда');
  await page.getByRole('button', { name: /^Филадельфия, Ларёк/ }).click();
  await page.getByRole('radio', { name: 'Пирог' }).click();
  await expect(cell(page, 'Пирог с вишней', stall)).toContainText('400 ₽');

  await cutConnection(page);
  await expect(cell(page, TOTAL, stall)).toHaveText('Нет соединения');
  await page.getByRole('button', { name: 'Очистить ужин' }).click();
  await page.getByRole('button', { name: 'Очистить', exact: true }).click();
  await expect(page.getByText('Где ваш ужин выйдет дешевле?')).toBeVisible();
});

test('at night the cheapest takes a pre-order, on a small phone with large text too', async ({
  signedInPage,
}) => {
  const { customer, gull, stove, stall } = await pizzaStreet();
  const inHours = (count: number) => moscowClock(Date.now() + count * HOUR).format('HH:00');
  const hours = Object.fromEntries(weekdays.map((day) => [day, [inHours(4), inHours(10)]]));
  const admin = await administrator();
  for (const params of [gull, stove]) {
    await admin.call(endpoints.editVenue, { params, body: { hours } });
  }
  const page = await signedInPage(customer);
  await enlargeText(page);
  await page.reload();
  await page.setViewportSize({ ...smallPhone, height: 2000 });
  await layDinner(page, [gull, stove, stall]);
  await page.setViewportSize(smallPhone);

  await expect(page.getByText('Дешевле на 146 ₽: «Печь»')).toBeVisible();
  await expect(cell(page, TOTAL, stove)).toContainText(new RegExp(`привезёт .* ${inHours(5)}`));
  expect(await layoutFaults(page)).toEqual([]);
  const room = await page.getByRole('textbox', { name: 'Добавить блюдо' }).evaluate((field) => {
    let frame: Element = field;
    while (getComputedStyle(frame).overflowY !== 'auto') frame = frame.parentElement!;
    return frame.clientHeight;
  });
  expect(room).toBeGreaterThan(smallPhone.height / 2);

  await orderAt(page, stove).click();
  const order = await customer.call(endpoints.order, { params: { id: await checkOut(page) } });
  expect(order.total).toBe(1654);
  expect(moscowClock(order.scheduledAt!).format('HH:mm')).toBe(inHours(5));
});
