import { expect, type Locator, type Page } from '@playwright/test';
import type { Dish, Venue } from '@yuzhny-stol/contract';

type Wanted = { dish: Dish; qty?: number; paidWithPoints?: boolean };

/** Restarts the app on Cart with these lines in it, as if they had been added on an earlier visit. */
export async function fillCart(page: Page, { id, name }: Venue, lines: Wanted[]): Promise<void> {
  const items = lines.map(({ dish, qty = 1, paidWithPoints = false }) => ({
    dishId: dish.id,
    name: dish.name,
    portion: dish.portion,
    price: dish.price,
    pointsPrice: dish.pointsPrice,
    options: [],
    optionIds: [],
    qty,
    paidWithPoints,
  }));
  // Until the app has claimed the device for this user, it would erase the cart as another's.
  await page.waitForFunction(() => localStorage.getItem('memory/personal/owner'));
  await page.evaluate(
    (saved) => localStorage.setItem('memory/personal/cart', saved),
    JSON.stringify({ version: 2, state: { venue: { id, name }, items } }),
  );
  await page.goto('/cart');
  await expect(receipt(page)).toHaveAttribute('aria-busy', 'false');
  // A browser downloads the code for swipes later, and then draws the lines anew.
  await expect(page.getByTestId('swipe-bin').first()).toBeAttached();
}

export function receipt(page: Page): Locator {
  return page.getByRole('group', { name: 'Чек' });
}

/** The row of the receipt that begins with this label: `Итого`, `Сервисный сбор`, a dish's name. */
export function receiptRow(page: Page, label: string): Locator {
  return receipt(page)
    .getByRole('listitem')
    .filter({ hasText: new RegExp(`^${label}`) });
}

/** Named `<dish>, <size> (<options>)`, and a points line ends with `за баллы`. */
export function cartLine(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function dishSheet(page: Page, name: string): Locator {
  return page.getByRole('dialog', { name });
}

export function changesSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Условия изменились' });
}

export function cartPill(page: Page): Locator {
  return page.getByRole('button', { name: /^Корзина/ });
}

export function confirmButton(scope: Page | Locator): Locator {
  return scope.getByRole('button', { name: /^Подтвердить/ });
}

export async function openCheckout(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^К оформлению/ }).click();
  await expect(page.getByRole('heading', { name: 'Оформление' })).toBeVisible();
}

export async function fillAddress(page: Page, street = 'Садовая', house = '1'): Promise<void> {
  await page.getByRole('textbox', { name: 'Улица' }).fill(street);
  await page.getByRole('textbox', { name: 'Дом' }).fill(house);
}

/** Waits for Order detail, and returns the order's id. */
export async function openedOrderId(page: Page): Promise<string> {
  await expect(page).toHaveURL(/\/order\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

/** From Cart to Order detail. Returns the order's id. */
export async function checkOut(page: Page): Promise<string> {
  await openCheckout(page);
  await fillAddress(page);
  await confirmButton(page).click();
  return openedOrderId(page);
}
