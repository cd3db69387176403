import type { Page } from '@playwright/test';
import { newCity, newCustomer, newOrder, newPromotion, newVenue } from '../support/arrange';
import { untilStored } from '../support/device-storage';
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
  await untilStored(page, 'promotion-feed', order.id);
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

  // The catalogue knows enough of a venue that was never opened to name it and to call it.
  await page.getByRole('heading', { name: venue.name }).click();
  await expect(page.getByRole('heading', { name: venue.name, level: 1 })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Позвонить' })).toBeVisible();
});

test('offline, an order says why it cannot be cancelled, and asks nothing', async ({
  signedInPage,
  cutConnection,
}) => {
  const { venue, customer } = await arrange();
  const order = await newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  const page = await signedInPage(customer, `/order/${order.id}`);
  const cancel = page.getByRole('button', { name: 'Отменить заказ' });
  await expect(cancel).toBeEnabled();

  const reconnect = await cutConnection(page);
  await expect(page.getByRole('button', { name: 'Нет соединения' })).toBeDisabled();
  await expect(cancel).toBeHidden();

  await reconnect();
  await expect(cancel).toBeEnabled();
});

test('a Wi-Fi login page brings the banner at the first request that meets it', async ({
  signedInPage,
}) => {
  const { venue, customer } = await arrange();
  const page = await signedInPage(customer);
  const name = page.getByRole('heading', { name: venue.name });
  await expect(name).toBeVisible();

  const loginPage = { contentType: 'text/html', body: '<html>Войдите в сеть</html>' };
  await page.route('**/api/**', (route) => route.fulfill(loginPage));
  await name.click();
  await expect(banner(page)).toBeVisible({ timeout: 5000 });

  await page.unrouteAll();
  await expect(banner(page)).toBeHidden();
  await expect(onScreen(page, 'Борщ')).toBeVisible();
});

test('a catalogue of millions of characters shows offline after a restart', async ({
  signedInPage,
  cutConnection,
}) => {
  const { venue, customer } = await arrange();
  const page = await signedInPage(customer, '/account');
  await page.route('**/api/venues?*', async (route) => {
    const json = await (await route.fetch()).json();
    const items = Array.from({ length: 6000 }, (_, id) => ({ ...json.items[0], id: `copy-${id}` }));
    expect(JSON.stringify(items).length).toBeGreaterThan(2_500_000);
    await route.fulfill({ json: { ...json, items } });
  });
  await page.goto('/');
  await untilStored(page, 'copy-5999');

  await cutConnection(page);
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText(/6\s000\sзаведений/)).toBeVisible();
  await expect(page.getByRole('heading', { name: venue.name }).first()).toBeVisible();
});
