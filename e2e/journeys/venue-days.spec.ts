import { endpoints, fromMoscowClock, toIso, weekdays, type Hours } from '@yuzhny-stol/contract';
import { readSheet } from 'read-excel-file/node';
import { deliver, newCity, newCustomer, newOrder, newVenue } from '../support/arrange';
import { test } from '../support/clocked-service';
import { expect } from '../support/fixtures';
import { alertSaying, incomingCard } from '../support/order-steps';
import { button, fillIn } from '../support/staff-steps';

// They share one server and its clock. 5 March 2027 is a Friday.
test.describe.configure({ mode: 'default' });

async function arrange(opens: string, closes: string) {
  const city = await newCity();
  const hours: Hours = Object.fromEntries(weekdays.map((day) => [day, [opens, closes]]));
  const venue = await newVenue(city, { hours, dishes: { soup: { name: 'Борщ', price: 450 } } });
  const customer = await newCustomer(city);
  const place = (qty = 1, slot?: string) =>
    newOrder(customer, venue, [{ dishId: venue.dishes.soup.id, qty }], {
      scheduledAt: slot && toIso(fromMoscowClock(slot)),
    });
  return { venue, customer, place };
}

test('a customer sees when a paused venue is back, and "opens at" skips a closed date', async ({
  service,
  signedInPage,
  browserErrors,
}) => {
  // The evening passes in an instant, and access tokens run out with it.
  browserErrors.allow(/401/);
  await service.setClock('2027-03-05T19:00');
  const { venue, customer, place } = await arrange('10:00', '22:00');
  const saturdays = await place(1, '2027-03-06T13:00');
  const kitchen = await signedInPage(venue.operator, '/work');
  const page = await signedInPage(customer);
  const catalogueSays = async (words: string | RegExp) => {
    await page.reload();
    await expect(page.getByText(words)).toBeVisible({ timeout: 30_000 });
  };

  await button(kitchen, 'Пауза').click();
  await kitchen.getByRole('button', { name: '30 минут' }).click();
  await expect(kitchen.getByText(/пауза закончится сегодня в 19:3\d/)).toBeVisible();
  await catalogueSays(/Перерыв до 19:3\d/);

  await button(kitchen, 'Часы').click();
  await button(kitchen, 'Добавить дату').click();
  await kitchen.getByLabel('Дата', { exact: true }).fill('2027-03-06');
  await button(kitchen, 'Добавить').click();
  await button(kitchen, 'Сохранить').click();
  await expect(kitchen.getByText(`Вне часов работы: № ${saturdays.number}`)).toBeVisible();

  await service.setClock('2027-03-05T22:30');
  await catalogueSays('Откроется 7 марта в 10:00');
});

test('three unanswered orders pause the venue, and the operator is told why on any tab', async ({
  service,
  signedInPage,
}) => {
  await service.setClock('2027-03-05T19:00');
  const { venue, customer, place } = await arrange('10:00', '22:00');
  await Promise.all([place(), place(), place()]);
  await service.setClock('2027-03-05T19:10:30');
  const isOpen = async () =>
    (await customer.call(endpoints.venue, { params: { id: venue.id } })).openNow;
  await expect.poll(isOpen).toBe(false);

  const page = await signedInPage(venue.operator, '/orders');
  const warning = alertSaying(page, '3 заказа подряд без ответа. Пауза закончится завтра в 10:00');
  await button(warning, 'Снять паузу').click();
  await expect(warning).toBeHidden();
  expect(await isOpen()).toBe(true);
});

test('across Moscow midnight, «завтра» becomes today and orders fall on two days of the statement', async ({
  service,
  signedInPage,
}) => {
  await service.setClock('2027-03-05T23:56');
  const { venue, place } = await arrange('00:00', '00:00');
  const [fridays, saturdays, lunch] = [
    await place(1),
    await place(2),
    await place(1, '2027-03-06T13:00'),
  ];
  await deliver(venue, fridays);
  const body = { status: 'accepted' } as const;
  await venue.operator.call(endpoints.moveOrder, { params: { id: lunch.id }, body });
  const page = await signedInPage(venue.operator, '/work');
  const card = incomingCard(page, lunch);
  await card.getByRole('button', { expanded: false }).click();
  await expect(card).toContainText(/завтра 13:00.*завтра/);

  await service.setClock('2027-03-06T00:01');
  await deliver(venue, saturdays);
  await expect(card).toContainText(/к 13:00.*сегодня/);
  await expect(card).not.toContainText('завтра');

  await button(page, 'Отчёт').click();
  const totals = page.getByRole('list', { name: 'Итоги' });
  await expect(totals).toContainText(/Доставлено заказов2.*Получено1\s350\s₽/);
  await expect(page.getByTestId('2027-03-05')).toContainText('450 ₽');
  await expect(page.getByTestId('2027-03-06')).toContainText('900 ₽');
  await page.getByLabel('Последний день').fill('2027-03-05');
  await expect(totals).toContainText(/Доставлено заказов1.*Получено450\s₽/);

  const download = page.waitForEvent('download');
  await button(page, 'Скачать XLSX').click();
  const rows = await readSheet(await (await download).path());
  expect(rows.map(([day]) => day)).toEqual(['День', '2027-03-05', 'Итого']);

  await button(page, 'Назад').click();
  await button(page, 'Завершённые').click();
  await fillIn(page, { 'Номер заказа': `№ ${fridays.number}` });
  await expect(incomingCard(page, saturdays)).toBeHidden();
  await expect(incomingCard(page, fridays)).toContainText(/вчера 23:5.*Доставлен/);
});
