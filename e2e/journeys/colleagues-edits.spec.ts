import type { Page } from '@playwright/test';
import { DAY, endpoints, SECOND, spellPhone, toIso } from '@yuzhny-stol/contract';
import { administrator, newCity, newPhone, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { button, fillIn } from '../support/staff-steps';

// Well short of a poll by the real clock.
const soon = expect.configure({ timeout: 8 * SECOND });
const passOnePoll = (page: Page) => page.clock.fastForward(20 * SECOND);

test("the administrator's operators and cities follow a colleague within one poll", async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city);
  const admin = await administrator();
  const page = await signedInPage(admin, 'about:blank');
  await page.clock.install();

  await page.goto(`/admin/venue?venueId=${venue.id}`);
  await page.getByRole('tab', { name: 'Операторы' }).click();
  await expect(button(page, `Отвязать: ${spellPhone(venue.operator.phone)}`)).toBeVisible();
  const phone = newPhone();
  await admin.call(endpoints.linkOperator, { params: { id: venue.id }, body: { phone } });
  await passOnePoll(page);
  await soon(button(page, `Отвязать: ${spellPhone(phone)}`)).toBeVisible();

  // Other journeys add cities too, so this one is shown alone.
  await page.route('**/api/admin/cities', async (route) => {
    const { items } = await admin.call(endpoints.allCities);
    await route.fulfill({ json: { items: items.filter(({ id }) => id === city.id) } });
  });
  await page.goto('/admin/cities');
  await expect(button(page, `Закрыть: ${city.name}`)).toBeVisible();
  await admin.call(endpoints.editCity, { params: { id: city.id }, body: { active: false } });
  await passOnePoll(page);
  await soon(button(page, `Вернуть: ${city.name}`)).toBeVisible();
});

test("an open form's warnings follow a colleague's new offer within one poll", async ({
  signedInPage,
}) => {
  const venue = await newVenue(await newCity(), { dishes: { pie: { name: 'Пирог', price: 300 } } });
  const { pie } = venue.dishes;
  const page = await signedInPage(venue.operator, 'about:blank');
  await page.clock.install();

  await page.goto('/operator/promotion');
  await fillIn(page, { Название: 'Будни', 'Размер скидки': '10' });
  await expect(page.getByText('Выгода 100 ₽')).toBeVisible();
  const endsAt = toIso(Date.now() + 30 * DAY);
  await newPromotion(venue, { title: 'Щедрая', type: 'percent', value: 30, endsAt });
  await passOnePoll(page);
  await soon(page.getByText(/«Щедрая»/)).toBeVisible();

  const editor = await signedInPage(venue.operator, 'about:blank');
  await editor.clock.install();
  const offersRead = () => editor.waitForResponse(`**/venues/${venue.id}/promotions*`);
  await Promise.all([offersRead(), editor.goto(`/operator/dish?dishId=${pie.id}`)]);
  await newPromotion(venue, { title: 'К чаю', type: 'gift_dish', giftDishId: pie.id });
  await Promise.all([offersRead(), passOnePoll(editor)]);
  await button(editor, 'Удалить блюдо').click();
  await expect(editor.getByRole('dialog')).toContainText('«К чаю»');
});
