import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { User } from '@yuzhny-stol/contract';
import { openSession } from './api';
import { storedOnDevice } from './device-storage';

interface BrowserErrors {
  /** Chromium logs every refused request, so a journey that provokes one allows it: `/409/`. */
  allow(pattern: RegExp): void;
  watch(context: BrowserContext): void;
}

interface Fixtures {
  /** Fails the journey on any console error or page error that it did not allow. */
  browserErrors: BrowserErrors;
  /** Opens a window of its own, past the sign-in form. Call it again for another role. */
  signedInPage: (user: Pick<User, 'id' | 'phone'>, path?: string) => Promise<Page>;
  /** Puts our server out of the page's reach, over a reload too. Returns how to bring it back. */
  cutConnection: (page: Page) => Promise<() => Promise<void>>;
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(process.env.E2E_URL),

  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    const allowed: RegExp[] = [];
    await use({
      allow: (pattern) => allowed.push(pattern),
      watch(context) {
        context.on('weberror', (event) => errors.push(String(event.error().stack)));
        context.on('console', (message) => {
          if (message.type() === 'error')
            errors.push(`${message.text()} ${message.location().url}`);
        });
      },
    });
    expect(errors.filter((error) => !allowed.some((pattern) => pattern.test(error)))).toEqual([]);
  },

  context: async ({ context, browserErrors }, use) => {
    browserErrors.watch(context);
    await use(context);
  },

  signedInPage: async ({ browser, baseURL, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path = '/') => {
      const { accessToken, refreshToken } = await openSession(user.phone);
      const value = JSON.stringify({ userId: user.id, accessToken, refreshToken });
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL!, localStorage: [{ name: 'credentials', value }] }],
        },
      });
      contexts.push(context);
      browserErrors.watch(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  cutConnection: ({ browserErrors }, use) =>
    use(async (page) => {
      browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
      await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
      // A read waits for the writes before it, which a reload would otherwise cut short.
      await storedOnDevice(page);
      // As when a phone is taken out of a pocket: the app checks its connection at once.
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      return () => page.unroute('**/api/**');
    }),
});

export { expect };
