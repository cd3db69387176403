import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';

type Stored = Record<'plain' | 'bulk', Record<string, string>>;

const fixture = new URL('../../mobile/testing/first-release-storage.json', import.meta.url);
const stateOf = ({ plain }: Stored, name: string) =>
  JSON.parse(plain[`memory/personal/${name}`]!).state;

/** The first release's storage, with the ids of its invented data swapped for this journey's. */
function storageOf(ids: Record<'user' | 'city' | 'venue' | 'soup' | 'pie', string>): Stored {
  let text = readFileSync(fixture, 'utf8');
  const stored: Stored = JSON.parse(text);
  const { venue, items } = stateOf(stored, 'cart');
  for (const [old, fresh] of [
    [stored.plain['memory/personal/owner'], ids.user],
    [stateOf(stored, 'comparison').cityId, ids.city],
    [venue.id, ids.venue],
    [items[0].dishId, ids.soup],
    [items[1].dishId, ids.pie],
  ]) {
    text = text.replaceAll(old, fresh);
  }
  return JSON.parse(text);
}

function putOnDevice(page: Page, stored: Stored) {
  return page.evaluate(async ({ plain, bulk }) => {
    Object.assign(localStorage, plain);
    const opening = indexedDB.open('keyval-store');
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore('keyval');
      for (const [key, text] of Object.entries(bulk)) store.put(text, key);
    };
    await new Promise((opened) => (opening.onsuccess = opened));
  }, stored);
}

test("the first release's storage draws offline, and its unanswered order is found, not repeated", async ({
  signedInPage,
  cutConnection,
  browserErrors,
}) => {
  // The stored user also operated a venue, and the device names others that this server lacks.
  browserErrors.allow(/403|404/);
  const city = await newCity();
  const venue = await newVenue(city, {
    dishes: {
      soup: { name: 'Борщ', price: 450 },
      pie: { name: 'Пирог', price: 300, pointsPrice: 600 },
    },
  });
  const customer = await newCustomer(city);
  const { soup, pie } = venue.dishes;
  const ids = { user: customer.id, city: city.id, venue: venue.id, soup: soup.id, pie: pie.id };
  const stored = storageOf(ids);

  const { key, unanswered } = stateOf(stored, 'submission');
  const { quoteHash } = await customer.call(endpoints.quote, { body: unanswered.request });
  const order = await customer.call(endpoints.placeOrder, {
    headers: { 'idempotency-key': key },
    body: { ...unanswered.request, quoteHash },
  });

  const page = await signedInPage(customer, '/api/health');
  await putOnDevice(page, stored);
  const reconnect = await cutConnection(page);
  const [pastOrderId] = Object.keys(stateOf(stored, 'review-drafts'));
  for (const [path, text] of [
    ['/', 'Печь'],
    ['/promotions', 'Десятка'],
    ['/compare', 'Печь'],
    ['/points', 'Пирог'],
    ['/account', '1 048 points'],
    ['/orders', 'Борщ × 2'],
    [`/order/${pastOrderId}`, '450 ₽ × 2'],
    [`/venue/${venue.id}/dish/${soup.id}`, 'In the cart: 2'],
    ['/cart', '960 ₽'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(text).filter({ visible: true }).first(), path).toBeVisible();
  }

  await reconnect();
  await expect(page).toHaveURL(`/order/${order.id}`);
  await expect(page.getByText('Речная, 7, flat 8')).toBeVisible();
  expect((await customer.call(endpoints.orders, { query: {} })).items).toHaveLength(1);
  await page.goto('/cart');
  await expect(page.getByRole('heading', { name: /cart is empty/ })).toBeVisible();
});
