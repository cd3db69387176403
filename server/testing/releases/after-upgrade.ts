import { DAY, toIso } from '@yuzhny-stol/contract';
import type { beforeUpgrade } from './before-upgrade';
import type { ReleasedService } from './released-service';

type World = Awaited<ReturnType<typeof beforeUpgrade>>;

async function readEverything(service: ReleasedService, world: World): Promise<void> {
  const { admin, operator, customer, onLandline, city, venue, closed, soup } = world;
  const read = async (who: World['admin'] | null, ...paths: string[]) => {
    for (const path of paths) await service.call(who, `GET ${path}`);
  };
  const [inCity, atVenue] = [`?cityId=${city.id}`, `/venues/${venue.id}`];
  await read(
    null,
    '/health',
    '/cities',
    `/venues${inCity}&sort=deliveryMinutes`,
    `/venues${inCity}&openNow=true`,
  );
  await read(
    null,
    atVenue,
    `${atVenue}/reviews`,
    `/venues/${closed.id}/slots`,
    `/points-dishes${inCity}`,
  );
  await read(
    null,
    `/promotions${inCity}&amount=1000`,
    `/compare?venueIds=${venue.id},${closed.id}&amount=1800`,
  );
  await read(
    null,
    `${soup.photoUrl.slice('/api'.length)}?size=small`,
    venue.logoUrl.slice('/api'.length),
  );
  for (const who of [customer, onLandline]) await read(who, '/me', '/me/ledger', '/orders');
  await read(customer, '/orders/pulse', '/me/venues', `/me/addresses${inCity}`);
  await read(
    operator,
    '/me',
    '/operator/venues',
    '/operator/orders',
    `/operator${atVenue}/promotions`,
  );
  await read(
    admin,
    '/admin/cities',
    `/admin/venues${inCity}`,
    `/admin${atVenue}/operators`,
    '/admin/reviews',
  );
}

async function orderAndReview(service: ReleasedService, world: World): Promise<void> {
  const { operator, customer, onItsWay, lostSubmits, cart } = world;
  for (const submit of lostSubmits) {
    await service.call(customer, `GET /orders/by-key?key=${submit[3]['idempotency-key']}`);
    await service.call(...submit);
  }
  await service.call(customer, 'GET /orders/pulse');
  await service.call(customer, 'GET /me');

  await service.call(operator, `POST /operator/orders/${onItsWay.id}/status`, {
    status: 'delivered',
  });
  await service.call(customer, 'POST /reviews', {
    orderId: onItsWay.id,
    stars: 4,
    text: 'Доехало после обновления',
  });
  await service.attempt(...(await service.submit(customer, 'too-small', cart(1))));
  const order = await service.call(...(await service.submit(customer, 'new', cart(4))));
  await service.call(customer, `POST /orders/${order.id}/cancel`);
  await service.attempt(operator, `POST /operator/orders/${order.id}/status`, {
    status: 'accepted',
  });
  await service.call(customer, 'GET /me/ledger');
}

async function editAsStaff(service: ReleasedService, world: World): Promise<void> {
  const { admin, operator, venue, soups, soup, percent } = world;
  const ofVenue = `/operator/venues/${venue.id}`;
  const category = await service.call(operator, `POST ${ofVenue}/categories`, { name: 'Второе' });
  await service.call(operator, `POST ${ofVenue}/dishes`, {
    categoryId: category.id,
    name: 'Плов',
    price: 390,
    weightG: 300,
  });
  await service.call(operator, `PATCH /operator/dishes/${soup.id}`, { available: false });
  await service.call(operator, `PATCH /operator/categories/${soups.id}`, { name: 'Супы' });
  const dates = { startsAt: toIso(service.now), endsAt: toIso(service.now + DAY) };
  await service.call(operator, `POST ${ofVenue}/promotions`, {
    title: 'Новая',
    type: 'percent',
    value: 5,
    ...dates,
  });
  await service.call(operator, `PATCH /operator/promotions/${percent.id}`, { active: false });
  await service.call(admin, `PATCH /admin/venues/${venue.id}`, { minOrder: 600 });
}

async function signInAgain(service: ReleasedService, world: World): Promise<void> {
  const { customer, onLandline, leaver } = world;
  const renewed = await service.call(null, 'POST /auth/refresh', {
    refreshToken: customer.refreshToken,
  });
  await service.call(renewed, 'POST /auth/sign-out');
  await service.attempt(customer, 'GET /me');
  await service.signIn(onLandline.user.phone, 'Другое имя');
  // The bonus was taken before the account was deleted, and the link was made before it existed.
  await service.signIn(leaver.user.phone, 'Вернувшийся');
  await service.signIn('+79000000009', 'Сменщик');
}

/** What the released app, and programs that follow the released docs, go on to do. */
export async function afterUpgrade(service: ReleasedService, world: World): Promise<void> {
  for (const step of [readEverything, orderAndReview, editAsStaff, signInAgain]) {
    await step(service, world);
  }
}
