import { expect } from '../support/fixtures';
import { ADMIN_PHONE, askForCode, pickCity, test } from '../support/real-service';
import { button, fillIn } from '../support/staff-steps';

const [NEWCOMER, CLUMSY] = ['+79000000104', '+79000000105'];

test('sign-in with real codes says what happened, and asks a new user for consent', async ({
  page,
  service,
  register,
  browserErrors,
}) => {
  test.slow();
  browserErrors.allow(/(400|401|422|429).*api\/auth\//);
  const code = page.getByLabel('Код из СМС');

  await test.step('the administrator enters the documents', async () => {
    const admin = await register(ADMIN_PHONE, 'Мария');
    await admin.getByRole('tab', { name: 'Работа' }).waitFor();
    await admin.goto(`${service.url}/admin/legal`);
    await fillIn(admin, {
      Поддержка: 'help@stol.example',
      'Условия сервиса': 'Выдуманные условия',
      'Политика обработки данных': 'Выдуманная политика\n\n<b>Второй абзац</b>',
    });
    await button(admin, 'Сохранить').click();
    await expect(admin.getByText('Сохранено')).toBeVisible();
  });

  await test.step('a stranger reads them, and a landline gets no code', async () => {
    await page.goto(service.url);
    await button(page, 'Условия сервиса').click();
    await expect(page.getByText('Выдуманные условия')).toBeVisible();
    await button(page, 'Назад').click();
    await askForCode(page, '+7 863 200-00-00', 'Вера');
    await expect(page.getByText('Введите российский мобильный номер')).toBeVisible();
  });

  await test.step('after five misses the right code is not called wrong', async () => {
    await askForCode(page, CLUMSY, 'Вера');
    await code.waitFor();
    const right = await service.codeFor(CLUMSY);
    const misses = [1, 2, 3, 4, 5].map(
      (step) => `${(Number(right[0]) + step) % 10}${right.slice(1)}`,
    );
    for (const [index, typed] of [...misses, right].entries()) {
      await Promise.all([page.waitForResponse('**/auth/verify'), code.fill(typed)]);
      await expect(page.getByRole('alert')).toContainText(
        index < 4 ? 'Неверный код' : 'Запросите новый',
      );
    }
    await button(page, 'Изменить номер').click();
  });

  await test.step('a name corrected within the minute counts, with the same code', async () => {
    await askForCode(page, NEWCOMER, 'Вреа');
    await expect(page.getByText('Отправили СМС')).toBeVisible();
    await button(page, 'Назад').click();
    await askForCode(page, NEWCOMER, 'Вера');
    await expect(page.getByText('Введите тот, что уже пришёл')).toBeVisible();
    await code.fill(await service.codeFor(NEWCOMER));
  });

  await test.step('the account is made only once the box is ticked', async () => {
    await expect(page.getByRole('checkbox')).not.toBeChecked();
    await expect(button(page, 'Создать аккаунт')).toBeDisabled();
    await button(page, 'Политика обработки данных').click();
    await expect(page.getByText('<b>Второй абзац</b>')).toBeVisible();
    await button(page, 'Назад').click();
    await page.getByRole('checkbox').check();
    await button(page, 'Создать аккаунт').click();
    await expect(page.getByText('Добро пожаловать, Вера!')).toBeVisible();
  });

  await test.step('Account shows all three; a code asked for right after sign-out is not sent', async () => {
    await pickCity(page);
    await page.getByRole('tab', { name: 'Профиль' }).click();
    await expect(button(page, /Условия сервиса|Политика обработки|help@stol/)).toHaveCount(3);
    await button(page, 'Выйти').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
    // The minute may be over on a slow machine, so the server's refusal is played back.
    await page.route('**/auth/request-code', (route) =>
      route.fulfill({
        status: 429,
        json: { code: 'too_many_requests', message: '', details: { retryInSeconds: 40 } },
      }),
    );
    await askForCode(page, NEWCOMER, 'Вера');
    await expect(page.getByRole('alert')).toContainText('Код не отправлен');
  });
});
