import { randomUUID } from 'node:crypto';
import { endpoints, HOUR, moscowClock, toIso } from '@yuzhny-stol/contract';
import { administrator, newCity, newCustomer, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';

const dishes = {
  borscht: { name: 'Борщ', description: 'Со свёклой и сметаной', price: 350, category: 'Супы' },
  fishSoup: { name: 'Уха', price: 400, category: 'Супы', available: false },
  pie: { name: 'Пирог', price: 250, weightG: 180, pointsPrice: 400, category: 'Выпечка' },
};

test('category chips jump exactly on a menu of 500 dishes, and follow the scroll', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const longMenu = Array.from({ length: 500 }, (_, index) => {
    const section = Math.floor(index / 25) + 1;
    // Wide letters wrap where others would not, so that the rows differ in height.
    const name = `${section % 3 === 0 ? 'ЩЩЩЩЩ ШШШШШ ЖЖЖЖ' : 'Блюдо'} ${index}`;
    return [
      index,
      { name, description: 'Вкусно. '.repeat(20), price: 100, category: `Раздел ${section}` },
    ];
  });
  const venue = await newVenue(city, { dishes: Object.fromEntries(longMenu) });
  const page = await signedInPage(await newCustomer(city), `/venue/${venue.id}`);
  const chips = page.getByRole('group', { name: 'Категории меню' });
  const chosen = chips.getByRole('button', { pressed: true });
  const drawnRows = () => page.getByTestId('dish-card').count();

  for (const section of [19, 2, 12, 20, 1, 16]) {
    const name = `Раздел ${section}`;
    await chips.getByRole('button', { name, exact: true }).click();
    const heading = page.getByRole('heading', { name, exact: true });
    const gapUnderChips = async () => {
      const [bar, title] = [await chips.boundingBox(), await heading.boundingBox()];
      return bar && title && Math.round(title.y - bar.y - bar.height);
    };
    await expect.poll(gapUnderChips).toBe(4);
    await expect(chosen).toHaveText(name);
  }

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -300);
  await expect(chosen).toHaveText('Раздел 15');
  await expect(chosen).toBeInViewport();

  // A list under a sheet or another screen neither draws all of its rows nor loses its place.
  const dish = page.getByRole('button', { name: /^Блюдо 375,/ });
  // Rows that the wheel brought near are still being measured, which moves those below them.
  let place = await dish.boundingBox();
  await expect(async () => {
    const before = place;
    await page.evaluate(async () => {
      for (let turn = 0; turn < 10; turn += 1)
        await new Promise((idle) => requestIdleCallback(idle));
    });
    place = await dish.boundingBox();
    expect(place).toEqual(before);
  }).toPass();
  await dish.click({ position: { x: 20, y: 20 } });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Добавить/ })
    .click();
  await page.getByRole('button', { name: /^Корзина/ }).click();
  await expect(page.getByRole('heading', { name: 'Корзина' })).toBeVisible();
  await expect.poll(drawnRows).toBeLessThan(40);
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect.poll(async () => (await dish.boundingBox())?.y).toBe(place!.y);
  await expect.poll(drawnRows).toBeLessThan(40);

  // A fling draws many rows ahead of itself, and they go when it ends.
  await dish.evaluate(async (row) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    for (let frame = 0; frame < 8; frame += 1) {
      list.scrollTop -= 6000;
      await new Promise(requestAnimationFrame);
    }
  });
  await expect.poll(drawnRows).toBeLessThan(40);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100_000);
  await expect(chosen).toHaveText('Раздел 20');
});

test('search finds a dish whatever the case or the е, and a sold-out one cannot be added', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  const page = await signedInPage(await newCustomer(city), `/venue/${venue.id}`);
  const search = page.getByLabel('Поиск в меню');
  const cards = page.getByTestId('dish-card');

  await search.fill('СВЕКЛОЙ');
  await expect(cards).toHaveText([/Борщ/]);

  await search.fill('уха');
  await expect(cards).toHaveText([/Уха.*Закончилось/]);
  await expect(page.getByRole('button', { name: /^Добавить/ })).toHaveCount(0);

  await search.fill('суши');
  await page.getByRole('button', { name: 'Показать всё меню' }).click();
  await expect(search).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Добавить: Борщ' })).toBeVisible();
});

test('the cart outlives a restart, and another venue asks before clearing it', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const first = await newVenue(city, { name: 'Первое', deliveryFee: 100, dishes });
  await newVenue(city, { name: 'Второе', dishes: { tea: { name: 'Чай', price: 90 } } });
  const page = await signedInPage(await newCustomer(city), `/venue/${first.id}`);
  const pill = page.getByRole('button', { name: /Корзина/ });

  await page.getByRole('button', { name: 'Добавить: Борщ' }).click();
  await page.getByRole('button', { name: 'Больше: Борщ' }).click();
  await expect(pill).toContainText(/2\sблюда.*800\s₽/);

  await page.goto('/');
  await expect(pill).toContainText(/2\sблюда.*800\s₽/);

  await page.getByRole('heading', { name: 'Второе' }).click();
  await page.getByRole('button', { name: 'Добавить: Чай' }).click();
  await expect(page.getByText('В корзине блюда из «Первое»')).toBeVisible();
  await page.getByRole('button', { name: 'Отмена' }).click();
  await expect(pill).toContainText(/2\sблюда.*800\s₽/);

  await page.getByRole('button', { name: 'Добавить: Чай' }).click();
  await page.getByRole('button', { name: 'Очистить и добавить' }).click();
  await expect(pill).toContainText(/1\sблюдо.*90\s₽/);

  await page.getByRole('button', { name: 'Меньше: Чай' }).click();
  await expect(pill).toBeHidden();
});

test('a dish is added for points as far as the balance allows, and for roubles after that', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  const page = await signedInPage(await newCustomer(city), `/venue/${venue.id}`);
  const openPie = () => page.getByRole('button', { name: /^Пирог.*250\s₽/ }).click();
  const more = page.getByRole('button', { name: 'Больше: Пирог', exact: true });

  await openPie();
  await page.getByRole('radio', { name: 'За баллы' }).click();
  await expect(page.getByText('хватит на 2 шт.')).toBeVisible();
  await more.click();
  await expect(more).toBeDisabled();
  await page.getByRole('button', { name: /^Взять/ }).click();

  await openPie();
  await expect(page.getByText('В корзине за баллы: 2 шт.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'За баллы' })).toBeDisabled();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Добавить/ })
    .click();
  await expect(page.getByRole('button', { name: /Корзина/ })).toContainText(/3\sблюда.*250\s₽/);
});

test('a venue says why it cannot be ordered from', async ({
  signedInPage,
  cutConnection,
  browserErrors,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes });
  const path = `/venue/${venue.id}`;
  const page = await signedInPage(await newCustomer(city), path);
  const add = page.getByRole('button', { name: 'Добавить: Борщ' });
  await expect(add).toBeEnabled();

  const reconnect = await cutConnection(page);
  await expect(page.getByRole('status').getByText('Нет соединения')).toBeVisible();
  await expect(add).toBeDisabled();

  const own = await signedInPage(venue.operator, path);
  await expect(own.getByText('Это ваше заведение')).toBeVisible();
  await expect(own.getByRole('button', { name: /^Добавить/ })).toHaveCount(0);

  await (
    await administrator()
  ).call(endpoints.editVenue, { params: { id: venue.id }, body: { active: false } });
  await reconnect();
  await expect(page.getByText('Заведение не принимает заказы')).toBeVisible();
  await expect(add).toBeHidden();

  browserErrors.allow(/404/);
  await page.goto(`/venue/${randomUUID()}`);
  await expect(page.getByText('Такого заведения нет')).toBeVisible();
  await page.getByRole('button', { name: 'В каталог' }).click();
  await expect(page.getByRole('tab', { name: 'Каталог' })).toBeVisible();
});

test('a venue names its seller, says when a pause ends, and without an operator offers Call only', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const seller = {
    legalName: 'ООО «Пример»',
    address: 'Азов',
    ogrn: '1'.repeat(13),
    inn: '2'.repeat(10),
  };
  const venue = await newVenue(city, { dishes, seller });
  const params = { id: venue.id };
  const pausedUntil = toIso(Date.now() + HOUR);
  await venue.operator.call(endpoints.changeSchedule, { params, body: { pausedUntil } });
  const page = await signedInPage(await newCustomer(city), `/venue/${venue.id}`);
  await expect(page.getByRole('status')).toContainText('Заведение на перерыве');
  const back = page.getByText(moscowClock(pausedUntil).format('HH:mm'));
  await expect(back.filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Продавец' })).toContainText(
    `ООО «Пример» Азов ОГРН ${seller.ogrn} ИНН ${seller.inn}`,
  );

  const admin = await administrator();
  await admin.call(endpoints.unlinkOperator, { params: { ...params, userId: venue.operator.id } });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Заказать по телефону' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Добавить/ })).toHaveCount(0);
});
