import {
  DAY,
  endpoints,
  fromMoscowClock,
  MINUTE,
  toIso,
  type Order,
  type ScheduleChange,
} from '@yuzhny-stol/contract';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { daily, line, TestVenue } from '../../testing/test-venue';
import { rejectOverdueOrders } from '../orders/move-order';

const server = useTestServer();

// 5 March 2027 is a Friday.
const friday = (time: string) => fromMoscowClock(`2027-03-05T${time}`);
const saturday = (time: string) => friday(time) + DAY;

async function kitchenAt(time: string, hours = daily('10:00', '22:00')) {
  server.now = friday(time);
  const venue = await TestVenue.open(server, { hours });
  const customer = await server.person();
  const lines = [line(await venue.dish(450))];
  const params = { id: venue.id };
  const order = (slot?: number) =>
    venue.order(customer, lines, { scheduledAt: slot ? toIso(slot) : undefined });
  const passUntil = async (now: number) => {
    server.now = now;
    await rejectOverdueOrders(server.context);
  };
  return {
    venue,
    order,
    passUntil,
    change: (body: ScheduleChange) =>
      venue.operator.call(endpoints.changeSchedule, { params, body }),
    blockers: async () => (await venue.quote(customer, lines)).blockers.map(({ code }) => code),
    slots: async () => (await customer.call(endpoints.slots, { params })).items,
    reread: ({ id }: Order) => customer.call(endpoints.order, { params: { id } }),
    asOperatorSeesIt: async () => (await venue.operator.call(endpoints.operatedVenues)).items[0],
    openNow: async () => {
      const query = { cityId: venue.record.cityId, openNow: true };
      return (await customer.call(endpoints.venues, { query })).items.length === 1;
    },
    async ignore(count: number) {
      for (let sent = 0; sent < count; sent += 1) {
        await order();
        await passUntil(server.now + 10 * MINUTE);
      }
    },
  };
}

test('a pause closes the venue for the catalogue, the cart and the slots, and ends by itself', async () => {
  const kitchen = await kitchenAt('19:10');
  const sent = await kitchen.order();
  expect(await kitchen.openNow()).toBe(true);

  await kitchen.change({ pausedUntil: toIso(friday('19:40')) });
  expect(await kitchen.openNow()).toBe(false);
  expect(await kitchen.blockers()).toEqual(['venue_closed']);
  expect((await kitchen.slots())[0]).toBe(toIso(friday('21:00')));
  expect(await kitchen.reread(sent)).toEqual(sent);

  server.now = friday('19:40');
  expect(await kitchen.openNow()).toBe(true);
  expect(await kitchen.blockers()).toEqual([]);
});

test('a closed date has no slots, also for a venue that works round the clock', async () => {
  const kitchen = await kitchenAt('23:50', daily('00:00', '00:00'));
  const { closedDates } = await kitchen.change({ closedDates: ['2027-03-06', '2027-03-06'] });
  expect(closedDates).toEqual(['2027-03-06']);
  expect(await kitchen.openNow()).toBe(true);
  expect((await kitchen.slots())[0]).toBe(toIso(saturday('01:00') + DAY));

  server.now = saturday('00:00');
  expect(await kitchen.openNow()).toBe(false);
  expect(await kitchen.blockers()).toEqual(['venue_closed']);
});

test('a venue with no operator is listed, and takes no online order', async () => {
  const { venue, ...kitchen } = await kitchenAt('12:00');
  const params = { id: venue.id, userId: venue.operator.user.id };
  await server.admin.call(endpoints.unlinkOperator, { params });
  expect(await kitchen.openNow()).toBe(true);
  expect(await kitchen.blockers()).toEqual(['venue_unavailable']);
  expect(await kitchen.slots()).toEqual([]);
});

describe('the deadline of a pre-order', () => {
  test.each(['operator', 'administrator'])(
    'waits when the %s moves the opening to 12:00',
    async (who) => {
      const kitchen = await kitchenAt('08:00');
      const order = await kitchen.order(friday('14:00'));
      const hours = daily('12:00', '22:00');
      await (who === 'operator' ? kitchen.change({ hours }) : kitchen.venue.edit({ hours }));

      await kitchen.passUntil(friday('12:09'));
      expect(await kitchen.reread(order)).toMatchObject({
        status: 'submitted',
        respondBy: toIso(friday('12:10')),
        scheduledAt: order.scheduledAt,
      });
      await kitchen.passUntil(friday('12:10'));
      expect((await kitchen.reread(order)).status).toBe('rejected');
    },
  );

  test('sent at 21:58 waits for the morning', async () => {
    const kitchen = await kitchenAt('21:58');
    expect((await kitchen.order(saturday('12:00'))).respondBy).toBe(toIso(saturday('10:10')));
    expect((await kitchen.order()).respondBy).toBe(toIso(friday('22:08')));
  });

  test('starts to run when a pause is ended, and then follows nothing', async () => {
    const kitchen = await kitchenAt('12:00');
    await kitchen.change({ pausedUntil: toIso(friday('15:00')) });
    const order = await kitchen.order(friday('18:00'));
    expect(order.respondBy).toBe(toIso(friday('15:10')));

    server.now = friday('13:00');
    await kitchen.change({ pausedUntil: null });
    await kitchen.change({ closedDates: ['2027-03-05'] });
    expect((await kitchen.reread(order)).respondBy).toBe(toIso(friday('13:10')));
  });
});

describe('a venue that does not answer', () => {
  test('is paused by the third order in a row, until its next opening', async () => {
    const kitchen = await kitchenAt('18:00');
    await kitchen.ignore(2);
    expect(await kitchen.blockers()).toEqual([]);

    await kitchen.ignore(1);
    await server.context.changes.caughtUp();
    expect(await kitchen.blockers()).toEqual(['venue_closed']);
    expect(await kitchen.asOperatorSeesIt()).toMatchObject({
      pausedUntil: toIso(saturday('10:00')),
      pausedAutomatically: true,
    });

    server.now = saturday('10:00');
    await kitchen.ignore(2);
    expect(await kitchen.blockers()).toEqual([]);
  });

  test.each(['accepted', 'rejected'] as const)(
    'starts counting again once an order is %s',
    async (answer) => {
      const kitchen = await kitchenAt('18:00');
      await kitchen.ignore(2);
      await kitchen.venue.move(await kitchen.order(), answer, 'Нет курьера');
      await kitchen.ignore(2);
      expect((await kitchen.asOperatorSeesIt())?.pausedUntil).toBeNull();
      await kitchen.ignore(1);
      expect((await kitchen.asOperatorSeesIt())?.pausedAutomatically).toBe(true);
    },
  );

  test('is not blamed for orders that ran out while the service was down', async () => {
    const kitchen = await kitchenAt('18:00');
    const orders = [await kitchen.order(), await kitchen.order(), await kitchen.order()];
    await kitchen.passUntil(friday('18:30'));
    for (const order of orders) expect((await kitchen.reread(order)).status).toBe('rejected');

    await kitchen.ignore(2);
    expect((await kitchen.asOperatorSeesIt())?.pausedUntil).toBeNull();
  });

  test('is resumed by its operator, and the orders that were waiting do not pause it again', async () => {
    const kitchen = await kitchenAt('18:00');
    for (const minute of [0, 1, 2, 3, 4, 5]) {
      server.now = friday('18:00') + minute * MINUTE;
      await kitchen.order();
    }
    await kitchen.passUntil(friday('18:10'));
    await kitchen.passUntil(friday('18:12'));
    expect((await kitchen.asOperatorSeesIt())?.pausedAutomatically).toBe(true);

    await kitchen.change({ pausedUntil: null });
    for (const time of ['18:13', '18:14', '18:15']) await kitchen.passUntil(friday(time));
    expect(await kitchen.asOperatorSeesIt()).toMatchObject({
      pausedUntil: null,
      pausedAutomatically: false,
    });
  });
});
