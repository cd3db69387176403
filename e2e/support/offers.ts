import type { Locator, Page } from '@playwright/test';

/** The cards of the Promotions tab: each states its end. With a title, only that offer's. */
export function offerCards(page: Page, title?: string): Locator {
  const cards = page.getByRole('button', { name: / · до / });
  return title ? cards.filter({ has: page.getByText(new RegExp(`^${title}`)) }) : cards;
}
