import { fileURLToPath } from 'node:url';
import type { FileChooser, Locator, Page } from '@playwright/test';

export const somePicture = fileURLToPath(
  new URL('../../mobile/assets/images/icon.png', import.meta.url),
);

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function textbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillIn(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await textbox(page, name).fill(text);
}

export async function choosePicture(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Выбрать|Заменить): /).click();
  await (await chooser).setFiles(file);
}
