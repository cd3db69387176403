import { expect } from '../support/fixtures';
import { cartPill, checkOut, receiptRow } from '../support/ordering';
import { ADMIN_PHONE, test } from '../support/real-service';
import { button, choosePicture, fillIn, somePicture } from '../support/staff-steps';

const phones = { admin: ADMIN_PHONE, operator: '+70000000102', customer: '+79000000103' };

test('A service is launched from an empty database, with acceptance check 5 through the real editor', async ({
  register,
}) => {
  test.slow();

  await test.step('the administrator adds a venue and links its operator', async () => {
    const page = await register(phones.admin, 'Мария');
    await page.getByRole('tab', { name: 'Работа' }).click();
    await button(page, /^Заведения/).click();
    await expect(page.getByText('Заведений пока нет')).toBeVisible();
    await button(page, 'Добавить заведение').click();
    await choosePicture(page, somePicture);
    await fillIn(page, {
      Название: 'Тихий дворик',
      'Телефон для заказов': '8 (000) 000-01-00',
      'Минимальный заказ': '0',
      'Стоимость доставки': '0 ₽',
      'Время доставки': '40 мин',
    });
    await button(page, 'Русская').click();
    await button(page, 'Круглосуточно').click();
    await button(page, 'Сохранить').click();

    await button(page, 'Привязать оператора').click();
    await fillIn(page, { 'Телефон оператора': '8 000 000 01 02' });
    await button(page, 'Привязать').click();
    await expect(button(page, 'Отвязать: +7 000 000-01-02')).toBeVisible();
    await button(page, 'Назад').click();
    await expect(button(page, /^Тихий дворик/)).toContainText('Таганрог');
  });

  const operator = await register(phones.operator, 'Олег');
  await test.step('the operator enters a menu', async () => {
    await operator.getByRole('tab', { name: 'Работа' }).click();
    await button(operator, 'Меню').click();
    await button(operator, 'Добавить раздел').click();
    await fillIn(operator, { 'Название раздела': 'Супы' });
    await button(operator, 'Добавить').click();
    await button(operator, 'Добавить блюдо в раздел «Супы»').click();
    await choosePicture(operator, somePicture);
    await fillIn(operator, { Название: 'Уха', Цена: '450' });
    await button(operator, 'Сохранить').click();
    await expect(button(operator, /^Уха/)).toContainText('450 ₽');
  });

  await test.step('a customer orders the dish, and the total is 450', async () => {
    const page = await register(phones.customer, 'Анна');
    await button(page, /^Тихий дворик/).click();
    await expect(page.getByTestId('dish-card').locator('img')).toHaveJSProperty(
      'naturalWidth',
      240,
    );
    await button(page, /^Добавить.*Уха/).click();
    await cartPill(page).click();
    await checkOut(page);
    await expect(receiptRow(page, 'Итого')).toHaveText(/^Итого\s*450\s₽$/);
  });

  await test.step('the order reaches the operator', async () => {
    await button(operator, 'Назад').click();
    await expect(button(operator, /^Принять/)).toBeVisible({ timeout: 30_000 });
  });
});
