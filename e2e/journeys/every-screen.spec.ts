import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import type { Actor } from '../support/api';
import * as arrange from '../support/arrange';
import { test as onOwnServer } from '../support/clocked-service';
import { expect, test } from '../support/fixtures';
import { enlargeText, smallPhone } from '../support/layout-audit';
import { auditScreens, type Language } from '../support/screen-audit';

interface Stop {
  /** The route as its file names it, without groups. */
  route: string;
  address?: (world: World) => string;
  /** Proves that the screen has its data on it. */
  shows: string | RegExp;
  /** Prepares a later stop. */
  andThen?: (page: Page) => Promise<unknown>;
}
type World = Awaited<ReturnType<typeof arrangeWorld>>;

const VENUE = 'Ролл, пицца и компания на Кубанской набережной';
const DISH = 'Филадельфия с лососем и авокадо';
const OFFER = 'Счастливые будни';
const REVIEW = 'Привезли быстро, но забыли палочки';

async function arrangeWorld() {
  const city = await arrange.newCity();
  const roll = { name: DISH, price: 1250, weightG: 280, pointsPrice: 600 };
  const dishes = { roll, cake: { name: 'Медовик', price: 290, pointsPrice: 5000 } };
  const [venue] = await Promise.all([
    arrange.newVenue(city, { name: VENUE, minOrder: 800, deliveryFee: 150, dishes }),
    arrange.newVenue(city, { dishes }),
  ]);
  await arrange.newPromotion(venue, { title: OFFER, type: 'percent', value: 10, minOrder: 1000 });
  await arrange.newPromotion(venue, { title: 'Курьер', type: 'free_delivery', minOrder: 2000 });

  const customer = await arrange.newCustomer(city, 'Александра Константинова');
  const order = () => arrange.newOrder(customer, venue, [{ dishId: venue.dishes.roll.id }]);
  const [reviewed, delivered] = await Promise.all([order(), order(), order()]);
  await Promise.all([arrange.deliver(venue, reviewed), arrange.deliver(venue, delivered)]);
  const body = { orderId: reviewed.id, stars: 3, text: REVIEW };
  await customer.call(endpoints.postReview, { body });
  return { city, venue, customer, delivered };
}

async function tickBoth(page: Page) {
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).check();
}

async function askForCode(page: Page) {
  await page.getByRole('textbox').first().fill(arrange.newPhone());
  await page.getByRole('textbox').last().fill('Anna');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/sign-in-code$/);
}

const addToCart = (page: Page) =>
  page.getByRole('button', { name: new RegExp(`^(Добавить|Add).*${DISH}$`) }).click();

const tours: Record<
  string,
  { user: (world: World) => Promise<Actor> | Actor | null; stops: Stop[] }
> = {
  stranger: {
    user: () => null,
    stops: [
      { route: '/+not-found', address: () => '/nowhere', shows: /Такой страницы|no such page/ },
      {
        route: '/legal',
        address: () => '/legal?page=privacy',
        shows: /не опубликован|not been published/,
      },
      { route: '/sign-in', shows: /0000/, andThen: askForCode },
      { route: '/sign-in-code', shows: /\+7\s000/ },
    ],
  },
  customer: {
    user: ({ customer }) => customer,
    stops: [
      { route: '/', shows: VENUE, andThen: tickBoth },
      { route: '/compare', shows: VENUE },
      { route: '/promotions', shows: OFFER, andThen: tickBoth },
      { route: '/promotions-compare', shows: OFFER },
      {
        route: '/venue/[id]',
        address: ({ venue }) => `/venue/${venue.id}`,
        shows: DISH,
        andThen: addToCart,
      },
      {
        route: '/venue/[id]',
        address: ({ venue }) => `/venue/${venue.id}?tab=reviews`,
        shows: REVIEW,
      },
      {
        route: '/venue/[id]/dish/[dishId]',
        address: ({ venue }) => `/venue/${venue.id}/dish/${venue.dishes.roll.id}`,
        shows: DISH,
      },
      { route: '/cart', shows: OFFER },
      { route: '/cheaper-elsewhere', shows: DISH },
      { route: '/checkout', shows: /1\s275/ },
      { route: '/orders', shows: VENUE },
      { route: '/order/[id]', address: ({ delivered }) => `/order/${delivered.id}`, shows: DISH },
      {
        route: '/order/[id]/review',
        address: ({ delivered }) => `/order/${delivered.id}/review`,
        shows: VENUE,
      },
      { route: '/account', shows: '+63' },
      { route: '/points', shows: DISH },
      { route: '/city', shows: /Ростовская область|Rostov Oblast/ },
    ],
  },
  operator: {
    user: ({ venue }) => venue.operator,
    stops: [
      { route: '/work', shows: DISH },
      { route: '/operator/hours', shows: /Нерабочие даты|Closed dates/ },
      { route: '/operator/ended-orders', shows: /^(Доставлен|Delivered)$/ },
      { route: '/operator/statement', shows: /Лучший день|Best day/ },
      { route: '/operator/menu', shows: DISH },
      { route: '/operator/categories', shows: 'Горячее' },
      { route: '/operator/menu-file', shows: /Скачать XLSX|Download XLSX/ },
      {
        route: '/operator/dish',
        address: ({ venue }) => `/operator/dish?dishId=${venue.dishes.roll.id}`,
        shows: 'Горячее',
      },
      { route: '/operator/options', shows: /Добавить группу|Add group/ },
      { route: '/operator/option-group', shows: /Новая группа|New group/ },
      { route: '/operator/promotions', shows: OFFER },
      { route: '/operator/promotion', shows: /Новая акция|New promotion/ },
    ],
  },
  administrator: {
    async user({ city }) {
      const admin = await arrange.administrator();
      await admin.call(endpoints.editMe, { body: { cityId: city.id } });
      return admin;
    },
    stops: [
      { route: '/work', shows: /^(Города|Cities)$/ },
      { route: '/admin/venues', shows: VENUE },
      {
        route: '/admin/venue',
        address: ({ venue }) => `/admin/venue?venueId=${venue.id}`,
        shows: VENUE,
      },
      { route: '/admin/users', shows: /: .* (за|for) \d/ },
      {
        route: '/admin/user',
        address: ({ customer }) => `/admin/user?userId=${customer.id}`,
        shows: '+63',
      },
      { route: '/admin/legal', shows: /^(Поддержка|Support)$/ },
      { route: '/admin/cities', shows: 'Таганрог' },
      { route: '/admin/reviews', shows: REVIEW },
    ],
  },
};

/** As a link inside the app does, which is several times quicker than loading the app again. */
function moveTo(page: Page, address: string) {
  return page.evaluate((to) => {
    if (location.pathname + location.search === to) return;
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}

test('every route file has a stop on a tour', () => {
  const routes = readdirSync(new URL('../../mobile/app', import.meta.url), { recursive: true })
    .map((file) => `/${file}`.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('/_layout.tsx'))
    .map((file) => file.replace(/\/\([\w-]+\)|(\/index)?\.tsx$/g, '') || '/');
  const visited = Object.values(tours).flatMap(({ stops }) => stops.map(({ route }) => route));
  expect(new Set(visited)).toEqual(new Set(routes));
});

test.use({ viewport: smallPhone, reducedMotion: 'reduce' });

// Russian words are the longer, so they take the large text.
const readers: { language: Language; largeText: boolean }[] = [
  { language: 'ru', largeText: true },
  { language: 'en', largeText: false },
];

const besideOthers = test.extend<{ world: World }>({
  world: async ({}, use) => use(await arrangeWorld()),
});
// The administrator's lists hold everyone's data, so theirs is a server with this world alone on it.
const alone = onOwnServer.extend<object, { world: World }>({
  world: [async ({ service: _started }, use) => use(await arrangeWorld()), { scope: 'worker' }],
});

for (const { language, largeText } of readers) {
  for (const [role, { user, stops }] of Object.entries(tours)) {
    const tour = role === 'administrator' ? alone : besideOthers;
    tour(
      `the ${role}'s screens are whole and accessible in ${language}${largeText ? ', in large text' : ''}`,
      async ({ signedInPage, context, world }) => {
        const actor = await user(world);
        const page = actor ? await signedInPage(actor, 'about:blank') : await context.newPage();
        const listFaults = await auditScreens(page, language);
        if (largeText) await enlargeText(page);
        await page.addInitScript(
          (saved) => localStorage.setItem('memory/device/preferences', saved),
          JSON.stringify({ version: 1, state: { language } }),
        );

        for (const [index, { route, address, shows, andThen }] of stops.entries()) {
          await test.step(route, async () => {
            const to = address?.(world) ?? route;
            await (index === 0 ? page.goto(to) : moveTo(page, to));
            await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
            expect.soft(await listFaults(), `faults of ${to}`).toEqual([]);
            await andThen?.(page);
          });
        }
        await expect(page.locator('html')).toHaveAttribute('lang', language);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      },
    );
  }
}
