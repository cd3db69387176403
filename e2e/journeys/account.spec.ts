import type { Page } from '@playwright/test';
import { endpoints, spellPhone } from '@yuzhny-stol/contract';
import {
  administrator,
  deliver,
  newCity,
  newCustomer,
  newOrder,
  newPhone,
  newVenue,
} from '../support/arrange';
import { storedOnDevice } from '../support/device-storage';
import { expect, test } from '../support/fixtures';

async function signIn(page: Page, phone: string) {
  await page.getByLabel('Телефон').fill(phone);
  await page.getByLabel('Имя').fill('Анна');
  await page.getByRole('button', { name: 'Получить код' }).click();
  await page.getByLabel('Код из СМС').fill('0000');
}

async function register(page: Page, phone: string) {
  await signIn(page, phone);
  await page.getByRole('radio', { name: 'Таганрог' }).click();
  await page.getByRole('button', { name: /Таганрог/ }).click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
}

async function answerDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Выйти', exact: true }).click();
  await answerDialog(page, 'Выйти');
  await page.getByLabel('Телефон').waitFor();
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

  const nameField = page.getByRole('textbox', { name: 'Имя' });
  await page.getByRole('button', { name: /Анна/ }).click();
  await nameField.fill('Черновик');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: /Анна/ }).click();
  await expect(nameField).toHaveValue('Анна');
  await nameField.fill('  <b>Анюта</b> ');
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
  await expect(page.getByText('Аккаунт удалён')).toBeVisible();
  await register(page, customer.phone);

  await expect(customer.call(endpoints.me)).rejects.toThrow('unauthorized');
  await expect(page.getByRole('heading', { name: '0 баллов', exact: true })).toBeVisible();
});

test('a late reply does not reach the next user', async ({ signedInPage }) => {
  const city = await newCity();
  const [first, second] = [await newCustomer(city), await newCustomer(city, 'Борис')];
  const page = await signedInPage(first, '/account');
  const deliverReply = new Promise<() => Promise<void>>((resolve) =>
    page.route('**/api/me', async (route) => {
      if (route.request().method() !== 'PATCH') return route.fallback();
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    }),
  );
  await page.getByRole('button', { name: /Анна/ }).click();
  await page.getByRole('button', { name: 'Сохранить' }).click();
  await deliverReply;
  await page.keyboard.press('Escape');

  await signOut(page);
  await signIn(page, second.phone);
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await (
    await deliverReply
  )();

  await page.getByRole('button', { name: /Борис/ }).click();
  await expect(page.getByRole('textbox', { name: 'Имя' })).toHaveValue('Борис');
});

test('another device is signed out at once', async ({ signedInPage }) => {
  const otherDevice = await newCustomer(await newCity());
  const page = await signedInPage(otherDevice, '/account');

  await page.getByRole('button', { name: 'Вход и устройства' }).click();
  await page.getByRole('button', { name: 'Выйти на других устройствах' }).click();
  await answerDialog(page, 'Выйти');

  await expect(page.getByText('Вы вышли на 1 устройстве')).toBeVisible();
  await expect(otherDevice.call(endpoints.me)).rejects.toThrow('unauthorized');
});

test("a sign-out made offline ends the server's session once the network is back", async ({
  signedInPage,
  cutConnection,
}) => {
  const customer = await newCustomer(await newCity());
  const page = await signedInPage(customer, '/account');
  await expect(page.getByRole('button', { name: /Анна/ })).toBeVisible();
  const reconnect = await cutConnection(page);
  await signOut(page);
  await page.reload();

  const signedOut = page.waitForResponse('**/auth/sign-out');
  await reconnect();
  await signedOut;

  expect(await customer.call(endpoints.signOutOthers)).toEqual({ ended: 0 });
});

test('a deletion without a reply is followed by word of what happened', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED|401/);
  const page = await signedInPage(await newCustomer(await newCity()), '/account');
  let reachesServer = false;
  let readsGetThrough = true;
  await page.route('**/api/me', async (route) => {
    if (route.request().method() === 'GET')
      return readsGetThrough ? route.fallback() : route.abort();
    readsGetThrough = false;
    if (reachesServer) await route.fetch();
    await route.abort();
  });

  for (const outcome of ['Аккаунт не удалён', 'Аккаунт удалён']) {
    await page.getByRole('button', { name: 'Удалить аккаунт' }).click();
    await answerDialog(page, 'Удалить навсегда');
    await expect(page.getByText('Пока неизвестно, удалён ли аккаунт')).toBeVisible();
    readsGetThrough = reachesServer = true;
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Анна|personal/);
});

test('the administrator finds a user by an order and blocks them, and the user is told why', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    name: 'Своё кафе',
    dishes: { goose: { name: 'Гусь', price: 100_000 } },
  });
  const customer = await newCustomer(city, 'Накрутчик');
  const order = await newOrder(customer, venue, [{ dishId: venue.dishes.goose.id, qty: 99 }]);
  await deliver(venue, order);

  const page = await signedInPage(await administrator(), '/admin/users');
  const card = page.getByRole('button', { name: new RegExp(spellPhone(customer.phone).slice(1)) });
  await expect(card).toContainText(/Своё кафе: 495\s000\sбаллов за 1 заказ/);
  await page.getByLabel('Телефон или № заказа').fill(`№ ${order.number}`);
  await expect(card).not.toContainText('Своё кафе');
  await card.click();
  await expect(page.getByText(`За заказ № ${order.number}`)).toBeVisible();
  await page.getByRole('button', { name: 'Заблокировать' }).click();
  await page.getByLabel('Причина').fill('Накрутка баллов');
  await answerDialog(page, 'Заблокировать');
  await expect(page.getByRole('button', { name: 'Снять блокировку' })).toBeVisible();

  const own = await signedInPage(customer, '/account');
  await expect(own.getByRole('alert')).toContainText(/заблокирован.*Накрутка баллов/s);
});

test('a passkey added in Account signs in until it is removed, and is hidden where it cannot work', async ({
  page,
  baseURL,
  browserErrors,
}) => {
  browserErrors.allow(/401.*passkey\/verify/);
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
  const devices = page.getByRole('button', { name: 'Вход и устройства' });
  await devices.click();
  await page.getByRole('button', { name: /Добавить ключ доступа/ }).click();
  await expect(page.getByText('Ключ доступа добавлен')).toBeVisible();
  await expect(page.getByText('С ним ещё не входили')).toBeVisible();
  await page.keyboard.press('Escape');
  await signOut(page);

  await passkeyButton.click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await expect(page.getByRole('button', { name: /Анна/ })).toBeVisible();

  await devices.click();
  await expect(page.getByText(/^Последний вход: сегодня/)).toBeVisible();
  await page.getByRole('button', { name: /^Удалить ключ/ }).click();
  await answerDialog(page, 'Удалить');
  await expect(page.getByText('Ключей пока нет')).toBeVisible();
  await page.keyboard.press('Escape');
  await signOut(page);
  await passkeyButton.click();
  await expect(page.getByText(/Войдите по коду/)).toBeVisible();
});
