import type { Page } from '@playwright/test';
import { newCity, newCustomer, newOrder, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import {
  cartPill,
  confirmButton,
  fillAddress,
  fillCart,
  openCheckout,
  openedOrderId,
} from '../support/ordering';

const banner = (page: Page) => page.getByRole('status').filter({ hasText: 'Офлайн' });
const onScreen = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { soup: { name: 'Борщ', price: 450 } } });
  return { venue, customer: await newCustomer(city) };
}

test('Acceptance check 12: Offline', async ({ signedInPage, browserErrors }) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const { venue, customer } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: venue.dishes.soup }]);
  await page.goto('/');
  const card = page.getByRole('button', { name: new RegExp(`^${venue.name}`) });
  await expect(card).toBeVisible();

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await expect(card).toBeVisible();
  await cartPill(page).click();
  await openCheckout(page);
  await expect(onScreen(page, 'Нет соединения').first()).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();

  await fillAddress(page);
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await confirmButton(page).click();
  await openedOrderId(page);
});

test('the catalogue, promotions and history show offline after a restart', async ({
  signedInPage,
  cutConnection,
}) => {
  const { venue, customer } = await arrange();
  await newPromotion(venue, { title: 'Весенняя скидка', type: 'percent', value: 10 });
  const order = await newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  const page = await signedInPage(customer);

  // Only the catalogue is ever opened online: the other tabs must not depend on an earlier visit.
  await page.waitForFunction(
    (saved) => saved.every((text) => JSON.stringify(localStorage).includes(text)),
    ['promotion-feed', order.id],
  );
  await cutConnection(page);
  await page.reload();

  for (const [tab, text] of [
    ['Акции', 'Весенняя скидка'],
    ['Заказы', String(order.number)],
    ['Каталог', venue.name],
  ] as const) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('button', { name: new RegExp(text) }).first()).toBeVisible();
    await expect(banner(page)).toBeVisible();
  }
});
