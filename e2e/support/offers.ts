import type { Locator, Page } from '@playwright/test';

/** The cards of the Promotions tab: each states its end. With a title, only that offer's. */
export function offerCards(page: Page, title?: string): Locator {
  const cards = page.getByRole('button', { name: / · до / });
  return title ? cards.filter({ has: page.getByText(new RegExp(`^${title}`)) }) : cards;
}

export function cartOffers(page: Page): Locator {
  return page.getByRole('group', { name: 'Акции', exact: true });
}

/** The cells of one row of the offer comparison. */
export function offerCells(page: Page, row: string): Locator {
  return page.getByRole('cell', { name: new RegExp(`^${row}`) });
}

export async function compareOffers(page: Page, ...titles: string[]) {
  for (const name of titles) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Сравнить', exact: true }).click();
}
