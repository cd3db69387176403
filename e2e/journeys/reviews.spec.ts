import { endpoints, MINUTE, nextMoscowMidnight } from '@yuzhny-stol/contract';
import {
  administrator,
  deliver,
  newCity,
  newCustomer,
  newOrder,
  newVenue,
} from '../support/arrange';
import { expect, test } from '../support/fixtures';

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, {
    name: `Столовая, ${city.name}`,
    dishes: { soup: { name: 'Борщ', price: 450 } },
  });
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

test('a customer who is blocked while writing is told why, once, and keeps the text', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/403/);
  const { customer, order } = await (await arrange()).deliveredTo('Анна');
  const page = await signedInPage(customer, `/order/${order.id}/review`);
  const text = page.getByRole('textbox', { name: 'Ваш отзыв' });
  const publish = page.getByRole('button', { name: 'Опубликовать' });
  await page.getByRole('radio', { name: '4 звезды из 5' }).click();
  await text.fill('Вкусно и быстро');

  const body = { blocked: true, reason: 'Накрутка отзывов' };
  await (await administrator()).call(endpoints.blockUser, { params: { id: customer.id }, body });
  await publish.click();

  // Well short of a poll.
  await expect(page.getByText('Причина: Накрутка отзывов')).toBeVisible({ timeout: 8000 });
  await expect(page.getByText(/Аккаунт заблокирован/)).toHaveCount(1);
  await expect(publish).toBeDisabled();
  await expect(text).toHaveValue('Вкусно и быстро');
});

test('a long review folds and follows midnight; reported, it is listed first and hidden', async ({
  signedInPage,
}) => {
  const { venue, deliveredTo } = await arrange();
  async function post(name: string, text: string) {
    const { customer, order } = await deliveredTo(name);
    await customer.call(endpoints.postReview, { body: { orderId: order.id, stars: 1, text } });
    return customer;
  }
  await post('Повар-бездарь', `${'Всё очень плохо. '.repeat(40)}Конец`);
  const page = await signedInPage(
    await post('Анна', 'Суп был холодным'),
    `/venue/${venue.id}?tab=reviews`,
  );
  const rude = page.getByRole('article').filter({ hasText: 'Повар-бездарь' });

  await expect(rude).toContainText(/сегодня.*…/);
  await rude.getByRole('button', { name: 'Читать полностью' }).click();
  await expect(rude).toContainText('Конец');

  await page.getByRole('button', { name: 'Пожаловаться на отзыв' }).click();
  await page.getByRole('radio', { name: 'Оскорбления или угрозы' }).click();
  await page.getByRole('button', { name: 'Отправить жалобу' }).click();
  await expect(page.getByText('Жалоба отправлена')).toBeVisible();

  const desk = await signedInPage(await administrator(), '/admin/reviews');
  await desk.getByRole('button', { name: 'Заведение: Все заведения' }).click();
  await desk.getByRole('textbox').fill(venue.name);
  await desk.getByRole('radio', { name: venue.name }).click();
  await expect(desk.getByRole('article')).toHaveText([
    /Повар-бездарь.*Жалоб: 1Оскорбления/,
    /Анна/,
  ]);
  await desk.getByRole('button', { name: 'Скрыть' }).first().click();
  await desk.getByRole('textbox', { name: 'Причина' }).fill('Оскорбление');
  await desk.getByRole('dialog').getByRole('button', { name: 'Скрыть' }).click();
  await expect(desk.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/Анна.*сегодня/, /Имя скрыто.*Оскорбление/]);
  // The app takes the time from the server's answers, so none may come while its clock is ahead.
  await page.route('**/api/**', () => undefined);
  await page.clock.setSystemTime(nextMoscowMidnight(Date.now()) + MINUTE);
  await expect(page.getByRole('article')).toHaveText([/вчера/, /вчера/]);
});
