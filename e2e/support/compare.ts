import { expect, type Locator, type Page } from '@playwright/test';
import type { Venue } from '@yuzhny-stol/contract';

type Named = Pick<Venue, 'name'>;

export function compareTick(page: Page, { name }: Named): Locator {
  return page.getByRole('checkbox', { name: `Сравнить: ${name}` });
}

export function compareTray(page: Page): Locator {
  return page.getByRole('group', { name: 'Отмечены для сравнения' });
}

export async function tickVenues(page: Page, venues: Named[]): Promise<void> {
  for (const venue of venues) await compareTick(page, venue).check();
}

export async function openCompare(page: Page): Promise<void> {
  await compareTray(page).getByRole('button', { name: 'Сравнить' }).click();
  await expect(page.getByRole('heading', { name: 'Сравнение' })).toBeVisible();
}

/** Found as a screen reader names it: by its row and its venue. */
export function cell(page: Page, row: string, { name }: Named): Locator {
  return page.getByRole('cell', { name: `${row}, ${name}:` });
}

export function bestCells(page: Page, row: string): Locator {
  return page.getByRole('cell', { name: new RegExp(`^${row}, .*лучшее в строке$`) });
}

export async function expectColumns(page: Page, venues: Named[]): Promise<void> {
  await expect(page.getByRole('link')).toHaveText(venues.map(({ name }) => new RegExp(name)));
}

/** Types the text, and takes the first dish found unless `pick` names another. */
export async function addDinnerDish(page: Page, text: string, pick?: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Добавить блюдо' }).fill(text);
  const found = page.getByRole('group', { name: 'Найденные блюда' });
  await found.getByRole('button', { name: pick }).first().click();
}

export function orderAt(page: Page, { name }: Named): Locator {
  return page.getByRole('button', { name: new RegExp(`^Заказать здесь .*, ${name}$`) });
}
