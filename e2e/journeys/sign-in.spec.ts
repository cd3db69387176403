import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newPhone } from '../support/arrange';
import { storedOnDevice } from '../support/device-storage';
import { expect, test } from '../support/fixtures';

async function askForCode(page: Page, phone: string) {
  await page.getByLabel('Телефон').fill(phone);
  await page.getByLabel('Имя').fill('Анна');
  await page.getByRole('button', { name: 'Получить код' }).click();
}

test('a new customer mistypes the code, then registers and gets 1000 points', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/401.*auth\/verify/);
  await page.goto('/');
  await askForCode(page, newPhone().replace(/^\+7(\d{3})/, '8 ($1) '));

  await page.getByLabel('Код из СМС').fill('1234');
  await expect(page.getByRole('alert')).toContainText('Неверный код');
  await page.getByLabel('Код из СМС').fill('00 00');

  await expect(page.getByText('Добро пожаловать, Анна!')).toBeVisible();
  await expect(page.getByText('Дарим 1 000 баллов')).toBeVisible();
  await page.getByRole('button', { name: 'Выйти' }).click();
  await expect(page.getByLabel('Телефон')).toHaveValue('');
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Анна|credentials|sign-outs|personal/);
});

test('what was typed stays after a bad phone and after "change the number"', async ({ page }) => {
  await page.goto('/');
  await askForCode(page, '900 123');
  await expect(page.getByText('Введите номер: +7 и 10 цифр')).toBeVisible();
  await expect(page.getByLabel('Телефон')).toHaveValue('900 123');

  const phone = newPhone();
  await askForCode(page, phone);
  await page.getByRole('button', { name: 'Изменить номер' }).click();
  await expect(page.getByLabel('Телефон')).toHaveValue(phone);
  await expect(page.getByLabel('Имя')).toHaveValue('Анна');
});

test('English can be chosen before sign-in, and the code step survives a restart', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByLabel('Phone').fill(newPhone());
  await page.getByLabel('Name').fill('Ann');
  await page.getByRole('button', { name: 'Get a code' }).click();
  await page.getByLabel('Code from the SMS').waitFor();

  await page.goto('/');

  await page.getByLabel('Code from the SMS').fill('0000');
  await expect(page.getByText('Welcome, Ann!')).toBeVisible();
});

test('a slow server gets a spinner, and after 15 seconds a retry', async ({ page }) => {
  // The browser times a request itself, out of reach of a fake clock, so this one is run faster.
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      Object.assign(window, { lastRequest: this });
      send.call(this, body);
    };
  });
  await page.route('**/auth/request-code', () => undefined, { times: 1 });
  await page.goto('/');
  await expect(page.getByText('Это демоверсия')).toBeVisible();
  await askForCode(page, newPhone());
  await expect(page.getByRole('button', { name: 'Получить код' })).toHaveAttribute(
    'aria-busy',
    'true',
  );

  expect(await page.evaluate('lastRequest.timeout')).toBe(15_000);
  await page.evaluate('lastRequest.timeout = 1');

  await expect(page.getByRole('alert')).toContainText('Сервер долго не отвечает');
  await page.getByRole('button', { name: 'Повторить' }).click();
  await expect(page.getByLabel('Код из СМС')).toBeVisible();
});

test('another code can be asked for once the wait is over', async ({ page }) => {
  await page.clock.install();
  await page.route('**/auth/request-code', (route) =>
    route.fulfill({ json: { codeLength: 6, resendInSeconds: 60 } }),
  );
  await page.goto('/');
  await askForCode(page, newPhone());
  await expect(page.getByRole('button', { name: /Новый код через \d+ с/ })).toBeDisabled();

  await page.clock.fastForward(60_000);
  await page.getByRole('button', { name: 'Отправить код ещё раз' }).click();

  await expect(page.getByText('Отправили новый код')).toBeVisible();
  await expect(page.getByRole('button', { name: /Новый код через/ })).toBeDisabled();
});

test('a link survives sign-in and a reload', async ({ page }) => {
  const customer = await newCustomer(await newCity());
  await page.goto('/points?from=link');
  await askForCode(page, customer.phone);
  await page.getByLabel('Код из СМС').fill('0000');
  await expect(page).toHaveURL('/points?from=link');

  await page.reload();

  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByRole('tab', { name: 'Каталог' })).toHaveAttribute('aria-selected', 'true');
});

test('a link survives a reload while the user is still being read', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/429/);
  const page = await signedInPage(await newCustomer(await newCity()), 'about:blank');
  const json = { code: 'too_many_requests', message: 'Too many requests' };
  await page.route('**/api/me', (route) => route.fulfill({ status: 429, json }));
  await page.goto('/orders');
  const retry = page.getByRole('button', { name: 'Повторить' });
  await expect(retry).toBeVisible();

  await page.reload();
  await expect(retry).toBeVisible();
  await page.unrouteAll();
  await retry.click();
  await expect(page.getByRole('tab', { name: 'Заказы' })).toHaveAttribute('aria-selected', 'true');
});

test("the demo's operator signs in with one tap, and has the staff tab", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Оператор' }).click();

  await expect(page.getByRole('tab', { name: 'Работа' })).toBeVisible();
});

test('a customer is kept out of the staff screens', async ({ signedInPage }) => {
  const page = await signedInPage(await newCustomer(await newCity()), '/admin/venues');

  await expect(page.getByRole('tab')).toHaveText([/Каталог/, /Акции/, /Заказы/, /Профиль/]);
  await expect(page).toHaveURL('/');
});

test('a session that the server has ended returns to sign-in', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/401/);
  const customer = await newCustomer(await newCity());
  const page = await signedInPage(customer);
  await expect(page.getByRole('tab', { name: 'Каталог' })).toBeVisible();

  await customer.call(endpoints.signOutOthers);
  await page.reload();

  await expect(page.getByText('Сеанс закончился. Войдите снова.')).toBeVisible();
});
