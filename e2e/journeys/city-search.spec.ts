import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { cartPill } from '../support/ordering';
import { pizzaStreet } from '../support/pizza-street';

const FIELD = { name: 'Блюдо или заведение' };

for (const { size, rows, total } of [
  { size: '25 см', rows: [/^Ларёк.*400\s₽/, /^Печь.*430\s₽/], total: '400 ₽' },
  // The cheapest of these asks for a choice of dough first.
  { size: '30 см', rows: [/^Печь.*555\s₽/, /^Пекарня.*580\s₽/, /^Чайка.*620\s₽/], total: '654 ₽' },
]) {
  test(`the cheapest ${size} Margherita is in the cart in five taps and a word`, async ({
    signedInPage,
  }) => {
    const { customer } = await pizzaStreet();
    const page = await signedInPage(customer);
    let taps = 0;
    async function tap(control: Locator): Promise<void> {
      taps += 1;
      await control.click();
    }

    await tap(page.getByRole('textbox', FIELD));
    await page.keyboard.type('маргарита');
    await tap(page.getByRole('button', { name: size, exact: true }));
    await expect(page.getByTestId('found-dish')).toHaveText(rows);
    await tap(page.getByRole('button', { name: /^В корзину/ }).first());
    if (size === '30 см') {
      await tap(page.getByRole('radio', { name: 'Тонкое' }));
      await tap(page.getByRole('dialog').getByRole('button', { name: /^Добавить/ }));
    }

    await expect(cartPill(page)).toContainText(total);
    expect(taps).toBeLessThanOrEqual(5);
  });
}

test('a dish shows what an order of it costs, and venues are found offline too', async ({
  signedInPage,
  cutConnection,
}) => {
  const { customer } = await pizzaStreet();
  const page = await signedInPage(customer);
  const field = page.getByRole('textbox', FIELD);
  await field.fill('маргарита 30');
  await expect(page.getByTestId('found-dish').first()).toHaveText(
    /30 см · 111\s₽ \/ 100\sгДоставка 99\s₽ · заказ от 500\s₽.*Открыто/,
  );

  await field.fill('фуагра');
  await page.getByRole('button', { name: 'Ко всем заведениям' }).click();
  await expect(field).toHaveValue('');

  await cutConnection(page);
  await field.fill('чайка');
  await expect(page.getByTestId('venue-card')).toHaveText([/Чайка/]);
  await expect(page.getByText('Без сети ищем только заведения')).toBeVisible();
});
