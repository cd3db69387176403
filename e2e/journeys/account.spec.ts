import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { deliver, newCity, newCustomer, newOrder, newPhone, newVenue } from '../support/arrange';
import { storedOnDevice } from '../support/device-storage';
import { expect, test } from '../support/fixtures';

async function register(page: Page, phone: string) {
  await page.getByLabel('Телефон').fill(phone);
  await page.getByLabel('Имя').fill('Анна');
  await page.getByRole('button', { name: 'Получить код' }).click();
  await page.getByLabel('Код из СМС').fill('0000');
  await page.getByRole('radio', { name: 'Таганрог' }).click();
  await page.getByRole('button', { name: /Таганрог/ }).click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
}

async function answerDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('Acceptance check 1: Bonus on registration', async ({ page }) => {
  await page.goto('/');
  await register(page, newPhone());

  await expect(page.getByRole('heading', { name: '1 000 баллов' })).toBeVisible();
  await expect(page.getByText('Бонус за регистрацию')).toHaveCount(1);
  await expect(page.getByText(/^[+−]\d[\d\s]*$/)).toHaveText(['+1 000']);
});

test('a ledger entry opens its order, and the shelf shows what is within reach', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    dishes: {
      soup: { name: 'Борщ', price: 1080, pointsPrice: 1054 },
      goose: { name: 'Гусь', price: 2000, pointsPrice: 1500 },
    },
  });
  const customer = await newCustomer(city);
  const order = await newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
  await deliver(venue, order);

  const page = await signedInPage(customer, '/account');
  await page.getByRole('button', { name: new RegExp(`За заказ № ${order.number}.*\\+54`) }).click();
  await expect(page).toHaveURL(new RegExp(order.id));
  await page.goBack();

  await page.getByRole('button', { name: 'Блюда за баллы' }).click();
  await expect(page.getByRole('button', { name: /Гусь/ })).toContainText('Ещё 446 баллов');
  await expect(page.getByRole('button', { name: /Борщ/ })).not.toContainText('Ещё');
  await page.getByRole('button', { name: /Борщ/ }).click();
  await expect(page).toHaveURL(new RegExp(venue.dishes.soup.id));
});

test('the name and the language change and stay; sign-out leaves nothing personal', async ({
  signedInPage,
}) => {
  const customer = await newCustomer(await newCity());
  const page = await signedInPage(customer, '/account');

  await page.getByRole('button', { name: /Анна/ }).click();
  await page.getByRole('textbox', { name: 'Имя' }).fill('  <b>Анюта</b> ');
  await page.getByRole('button', { name: 'Сохранить' }).click();
  await expect(page.getByRole('button', { name: /^<b>Анюта<\/b>/ })).toBeVisible();
  await page.getByRole('button', { name: /Язык/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: '1 000 points' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await answerDialog(page, 'Sign out');
  await expect(page.getByLabel('Phone')).toBeVisible();
  await expect
    .poll(() => storedOnDevice(page))
    .not.toMatch(new RegExp(`Анюта|${customer.id}|${customer.phone.slice(1)}|Token`));
});

test('a deleted account is gone, and its number gets no second bonus', async ({ signedInPage }) => {
  const customer = await newCustomer(await newCity());
  const page = await signedInPage(customer, '/account');

  await page.getByRole('button', { name: 'Удалить аккаунт' }).click();
  await expect(page.getByRole('dialog')).toContainText('отпечаток номера');
  await answerDialog(page, 'Удалить навсегда');
  await register(page, customer.phone);

  await expect(customer.call(endpoints.me)).rejects.toThrow('unauthorized');
  await expect(page.getByRole('heading', { name: '0 баллов', exact: true })).toBeVisible();
});

test('a passkey added in Account signs in, and is hidden where it cannot work', async ({
  page,
  baseURL,
}) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const { port } = new URL(baseURL!);
  const passkeyButton = page.getByRole('button', { name: 'Войти с ключом доступа' });

  // Passkeys are bound to a domain, and an IP address has none.
  const domainKnown = page.waitForResponse('**/auth/passkey');
  await page.goto(`http://127.0.0.1:${port}`);
  await domainKnown;
  await expect(page.getByText('Это демоверсия')).toBeVisible();
  await expect(passkeyButton).toBeHidden();

  await page.goto(`http://localhost:${port}`);
  await register(page, newPhone());
  await page.getByRole('button', { name: /Добавить ключ доступа/ }).click();
  await expect(page.getByText('Ключ доступа добавлен')).toBeVisible();
  await page.getByRole('button', { name: 'Выйти' }).click();
  await answerDialog(page, 'Выйти');

  await passkeyButton.click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await expect(page.getByRole('button', { name: /Анна/ })).toBeVisible();
});
