import { expect, type Page } from '@playwright/test';

/** All that the app keeps in this browser, in localStorage and IndexedDB, as one text. */
export async function storedOnDevice(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}

/** Saving takes a moment, which a journey that restarts the app must give it. */
export async function untilStored(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) await expect.poll(() => storedOnDevice(page)).toContain(text);
}
