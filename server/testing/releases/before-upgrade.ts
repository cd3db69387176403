import { DAY, HOUR, toIso } from '@yuzhny-stol/contract';
import sharp from 'sharp';
import { ADMIN_PHONE, type ReleasedService, type Session } from './released-service';

const daily = (...period: string[]) =>
  Object.fromEntries([...'0123456'].map((day) => [day, period]));

async function uploadPicture(service: ReleasedService, who: Session, background: string) {
  const png = await sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('file', new Blob([png]), 'picture.png');
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  return (await service.call(who, 'POST /images', body, Object.fromEntries(encoded.headers))).url;
}

async function openVenues(service: ReleasedService) {
  const admin = await service.signIn(ADMIN_PHONE, 'Администратор');
  const operator = await service.signIn('+79000000002', 'Оператор');
  const addCity = (name: string) =>
    service.call(admin, 'POST /admin/cities', { name, region: 'rostov' });
  const city = await addCity('Тихий Плёс');
  // Twins that a later release may refuse to make, but must still open.
  await addCity('Тихий\u00a0Плёс');

  const addVenue = async (name: string, fields: object) => {
    const terms = { minOrder: 500, deliveryFee: 150, deliveryMinutes: 45, cuisines: ['russian'] };
    const body = { cityId: city.id, name, phone: '+78630000001', ...terms, ...fields };
    const venue = await service.call(admin, 'POST /admin/venues', body);
    await service.call(admin, `POST /admin/venues/${venue.id}/operators`, {
      phone: operator.user.phone,
    });
    return venue;
  };
  const logoUrl = await uploadPicture(service, admin, 'navy');
  const venue = await addVenue('Выдуманная харчевня', { logoUrl, hours: daily('10:00', '02:00') });
  const closed = await addVenue('Выдуманный ночной бар', {
    deliveryMinutes: 90,
    hours: daily('18:00', '24:00'),
  });
  await service.call(admin, `POST /admin/venues/${venue.id}/operators`, { phone: '+79000000009' });

  const add = (kind: string, body: object) =>
    service.call(operator, `POST /operator/venues/${venue.id}/${kind}`, body);
  const soups = await add('categories', { name: 'Первые блюда' });
  const twin = await add('categories', { name: 'Первые\u00a0блюда' });
  const addDish = (name: string, price: number, fields = {}) =>
    add('dishes', { categoryId: soups.id, name, price, ...fields });
  const photoUrl = await uploadPicture(service, operator, 'crimson');
  const soup = await addDish('Борщ', 450, {
    photoUrl,
    weightG: 350,
    description: 'Со сметаной.\n\n\n\nИ  с пампушкой 🍲',
  });
  const pie = await addDish('Пирожок', 90, { categoryId: twin.id, pointsPrice: 100 });
  const gift = await addDish('Морс', 290);
  const withdrawn = await addDish('Окрошка', 520);
  await addDish('Борщ', 610, { weightG: 500, available: false });

  const live = { startsAt: toIso(service.now - DAY), endsAt: toIso(service.now + 7 * DAY) };
  const promote = (title: string, terms: object) => add('promotions', { title, ...live, ...terms });
  const percent = await promote('Минус десять', { type: 'percent', value: 10, minOrder: 500 });
  await promote('Везём даром', { type: 'free_delivery', minOrder: 1200 });
  await promote('Морс в подарок', { type: 'gift_dish', giftDishId: gift.id, minOrder: 1700 });
  await promote('Прошедшая', { type: 'percent', value: 50, endsAt: toIso(service.now - HOUR) });
  return { admin, operator, city, venue, closed, soups, soup, pie, withdrawn, percent };
}

/** Fills the service with one of everything, and returns what later calls need to name. */
export async function beforeUpgrade(service: ReleasedService) {
  const opened = await openVenues(service);
  const { admin, operator, city, venue, soup, pie, withdrawn } = opened;
  const customer = await service.signIn('+79000000001', 'Анна  Ильинична');
  await service.call(customer, 'PATCH /me', { cityId: city.id });
  await service.call(customer, 'POST /me/devices', { token: 'invented', platform: 'ios' });
  const { TestAuthenticator } = await service.load('testing/test-authenticator.ts');
  const options = await service.call(customer, 'POST /me/passkeys/options');
  await service.call(
    customer,
    'POST /me/passkeys',
    new TestAuthenticator('https://stol.example').create(options),
  );
  const onLandline = await service.signIn('+78610000000', 'Борис');
  const leaver = await service.signIn('+79000000004', 'Ушедший');

  const cart = (qty: number, dish = soup) => ({
    venueId: venue.id,
    lines: [
      { dishId: dish.id, qty },
      { dishId: pie.id, qty: 1, paidWithPoints: true },
    ],
  });
  let keysUsed = 0;
  const order = async (who: Session, wanted: object, ...statuses: string[]) => {
    const placed = await service.call(
      ...(await service.submit(who, `key ${(keysUsed += 1)}`, wanted)),
    );
    for (const status of statuses) {
      const reason = status === 'rejected' ? 'Кончилась свёкла' : undefined;
      await service.call(operator, `POST /operator/orders/${placed.id}/status`, { status, reason });
    }
    return placed;
  };
  const way = ['accepted', 'cooking', 'on_way', 'delivered'];
  const review = async (who: Session, wanted: object, stars: number, text: string) =>
    service.call(who, 'POST /reviews', {
      orderId: (await order(who, wanted, ...way)).id,
      stars,
      text,
    });

  await review(customer, cart(4), 5, 'Вкусно и горячо.\n\n\n\n\nЗакажу ещё');
  await review(leaver, cart(1, withdrawn), 3, 'Окрошка как окрошка');
  const rude = await review(onLandline, cart(3), 1, 'Здесь было оскорбление');
  await service.call(admin, `POST /admin/reviews/${rude.id}/hide`, { reason: 'Оскорбление' });
  await service.call(leaver, 'DELETE /me');
  await service.call(operator, `DELETE /operator/dishes/${withdrawn.id}`);

  await order(onLandline, { ...cart(2), scheduledAt: toIso(service.now + 3 * HOUR) }, 'accepted');
  await order(onLandline, cart(2), ...way.slice(0, 2));
  await order(onLandline, cart(2), 'rejected');
  const onItsWay = await order(customer, { ...cart(4), declineGift: true }, ...way.slice(0, 3));
  await service.call(customer, `POST /orders/${(await order(customer, cart(2))).id}/cancel`);
  await service.call(customer, 'POST /orders/phone', { venueId: venue.id });

  // The replies to these two are lost. The second holds text that a later release may tidy.
  const untidy = {
    street: 'Большая\u00a0 Садовая',
    house: '1',
    flat: 'кв. 8',
    comment: 'Код  12\n\n\nЭтаж 3',
  };
  const lostSubmits = [
    await service.submit(customer, 'lost', cart(2)),
    await service.submit(customer, 'lost-untidy', cart(3), untidy),
  ];
  for (const submit of lostSubmits) await service.call(...submit);
  await service.call(operator, `PATCH /operator/dishes/${soup.id}`, { price: 490 });
  return { ...opened, customer, onLandline, leaver, onItsWay, lostSubmits, cart };
}
