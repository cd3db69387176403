import { endpoints } from '@yuzhny-stol/contract';
import { deliver, newCity, newCustomer, newOrder, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { soup: { name: 'Борщ', price: 450 } } });
  async function deliveredTo(name: string) {
    const customer = await newCustomer(city, name);
    const order = await newOrder(customer, venue, [{ dishId: venue.dishes.soup.id }]);
    await deliver(venue, order);
    return { customer, order };
  }
  return { venue, deliveredTo };
}

test('Acceptance check 10: Negative review', async ({ signedInPage }) => {
  const { venue, deliveredTo } = await arrange();
  const earlier = await deliveredTo('Борис');
  await earlier.customer.call(endpoints.postReview, {
    body: { orderId: earlier.order.id, stars: 5, text: 'Лучший борщ в городе' },
  });
  const { customer, order } = await deliveredTo('Анна');

  // The venue is seen first, so that the app holds an average which it must replace.
  const page = await signedInPage(customer, `/venue/${venue.id}?tab=reviews`);
  const rating = page.getByRole('group', { name: 'Рейтинг заведения' });
  await expect(rating).toContainText('5,0');
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('tab', { name: 'Заказы' }).click();
  await page.getByRole('button', { name: `№ ${order.number}` }).click();

  await page.getByRole('button', { name: 'Оставить отзыв' }).click();
  await page.getByRole('radio', { name: '1 звезда из 5' }).click();
  await page.getByRole('textbox', { name: 'Ваш отзыв' }).fill('Привезли холодный 😞!');
  await expect(page.getByText(/^20 из 1\s000$/)).toBeVisible();
  await page.getByRole('button', { name: 'Опубликовать' }).click();

  await page.getByRole('button', { name: 'Отзывы о заведении' }).click();
  await expect(page.getByRole('article')).toHaveText([/Анна.*Привезли холодный 😞!/, /Борис/]);
  await expect(rating).toContainText(/3,0.*2\sотзыва/);

  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByRole('button', { name: 'Вы оставили отзыв' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Оставить отзыв' })).toBeHidden();
});

test('a review that cannot be sent says why, and its text outlives a restart', async ({
  signedInPage,
  cutConnection,
}) => {
  const { customer, order } = await (await arrange()).deliveredTo('Анна');
  const page = await signedInPage(customer, `/order/${order.id}/review`);
  const text = page.getByRole('textbox', { name: 'Ваш отзыв' });
  const publish = page.getByRole('button', { name: 'Опубликовать' });

  await text.fill('  Вкусно     ');
  await publish.click();
  await expect(page.getByRole('alert')).toHaveText(['Поставьте оценку', 'Не меньше 10 символов']);

  await text.fill('Вкусно и быстро');
  await page.getByRole('radio', { name: '4 звезды из 5' }).click();
  const reconnect = await cutConnection(page);
  await page.reload();
  await expect(page.getByText('Нет соединения')).toBeVisible();
  await expect(publish).toBeDisabled();
  await expect(text).toHaveValue('Вкусно и быстро');

  await reconnect();
  await publish.click();
  await expect(page.getByRole('heading', { name: 'Отзыв опубликован' })).toBeVisible();
});
