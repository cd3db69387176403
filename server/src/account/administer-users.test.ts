import { DAY, endpoints, type User } from '@yuzhny-stol/contract';
import { describe, expect, test } from 'vitest';
import { tablesHolding } from '../../testing/search-tables';
import { useTestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';

const server = useTestServer();
const find = async (q: string) =>
  (await server.admin.call(endpoints.findUsers, { query: { q } })).items;
const setBlock = (params: User, body: object) =>
  server.admin.call(endpoints.blockUser, { params, body });
const reason = 'Ложные заказы';

test('a user is found by phone or by order number, as people write them', async () => {
  const [venue, customer] = [await TestVenue.open(server), await server.person()];
  const { number } = await venue.order(customer, [line(await venue.dish(450))]);
  const { phone } = customer.user;
  const typed = [
    phone,
    `8 (${phone.slice(2, 5)}) ${phone.slice(5)}`,
    `${number}`,
    `Заказ № ${number}`,
    `#${number}`,
  ];
  for (const q of typed) expect(await find(q), q).toEqual([customer.user]);
  for (const q of [server.newPhone(), `${number + 1}`, `+${number}`, '9'.repeat(30), '%', 'Анна']) {
    expect(await find(q), q).toEqual([]);
  }

  await customer.call(endpoints.deleteMe);
  expect(await find(`${number}`)).toMatchObject([{ name: null, phone: null }]);
});

describe('a blocked user', () => {
  test('is told why and cannot order, from that moment until the block is lifted', async () => {
    const [venue, customer] = [await TestVenue.open(server), await server.person()];
    const submit = await venue.submission(customer, [line(await venue.dish(450))]);

    const blocked = await setBlock(customer.user, { blocked: true, reason });
    expect(blocked).toEqual({ ...customer.user, blocked: true, blockReason: reason });
    expect(await customer.call(endpoints.me)).toEqual(blocked);
    expect((await customer.refusal(endpoints.placeOrder, submit)).code).toBe('account_blocked');

    expect(await setBlock(customer.user, { blocked: false, reason })).toEqual(customer.user);
    await customer.call(endpoints.placeOrder, submit);
  });

  test('can delete the account, and is still blocked on coming back', async () => {
    const first = await server.person();
    const { phone } = first.user;
    await setBlock(first.user, { blocked: true, reason });
    await first.call(endpoints.deleteMe);
    expect(await tablesHolding(server, phone.slice(2))).toEqual([]);
    const lifting = { params: first.user, body: { blocked: false } };
    expect((await server.admin.refusal(endpoints.blockUser, lifting)).status).toBe(404);

    const second = await server.person({ phone });
    expect(second.user).toMatchObject({ blocked: true, blockReason: reason });

    await setBlock(second.user, { blocked: false });
    await second.call(endpoints.deleteMe);
    expect((await server.person({ phone })).user.blocked).toBe(false);
  });

  test('stays with a deleted phone that is linked to a venue and unlinked', async () => {
    const [venue, customer] = [await TestVenue.open(server), await server.person()];
    const { phone } = customer.user;
    await setBlock(customer.user, { blocked: true, reason });
    await customer.call(endpoints.deleteMe);
    const linking = { params: venue.record, body: { phone } };
    const { userId } = await server.admin.call(endpoints.linkOperator, linking);
    await server.admin.call(endpoints.unlinkOperator, { params: { id: venue.id, userId } });
    expect((await server.person({ phone })).user).toMatchObject({
      blocked: true,
      blockReason: reason,
    });
  });
});

test("the week's top earners come with their venues and their ledgers", async () => {
  const [friendly, usual] = [
    await TestVenue.open(server, { name: 'Своё' }),
    await TestVenue.open(server, { name: 'Обычное' }),
  ];
  const [minter, diner, former] = [
    await server.person(),
    await server.person(),
    await server.person(),
  ];
  const [feast, lunch] = [line(await friendly.dish(100_000), 99), line(await usual.dish(1000))];
  await friendly.deliver(await friendly.order(former, [feast]));
  server.now += 7 * DAY;
  for (const buyer of [diner, minter, minter])
    await usual.deliver(await usual.order(buyer, [lunch]));
  await friendly.deliver(await friendly.order(minter, [feast]));
  await friendly.order(diner, [feast]);

  const { items } = await server.admin.call(endpoints.topEarners);
  expect(items).toMatchObject([
    {
      user: { id: minter.user.id, phone: minter.user.phone, operatedVenueIds: [] },
      points: 495_100,
      venues: [
        { id: friendly.id, name: 'Своё', points: 495_000, orders: 1 },
        { id: usual.id, name: 'Обычное', points: 100, orders: 2 },
      ],
    },
    { user: { id: diner.user.id }, points: 50, venues: [{ id: usual.id }] },
  ]);
  const params = minter.user;
  expect(await server.admin.call(endpoints.administeredUser, { params })).toEqual(items[0]!.user);
  expect(await server.admin.call(endpoints.userLedger, { params })).toEqual(
    await minter.call(endpoints.ledger),
  );
});
