import { DAY, endpoints, HOUR, limits, toIso } from '@yuzhny-stol/contract';
import { beforeEach, expect, test } from 'vitest';
import { OPENING_SCENE, useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';
import { promotions } from '../database/tables/promotions';

const server = useTestServer();
beforeEach(() => void (server.now = OPENING_SCENE));

const delivery = (from: number, to: number) => ({
  title: 'Курьер',
  type: 'free_delivery' as const,
  startsAt: toIso(server.now + from * DAY),
  endsAt: toIso(server.now + to * DAY),
});

async function fill(
  venue: TestVenue,
  count: number,
  draft: (n: number) => ReturnType<typeof delivery>,
) {
  const rows = Array.from({ length: count }, (_, n) => ({ ...draft(n), venueId: venue.id }));
  return server.context.db.insert(promotions).values(rows).returning();
}

const tooMany = {
  status: 400,
  details: { problems: [{ field: 'promotions', rule: 'too_many', limit: 200 }] },
};

test('of six requests together for the last two places, two are taken', async () => {
  const venue = await TestVenue.open(server);
  await fill(venue, limits.promotionsPerVenue - 2, (n) => delivery(n % 2 ? -1 : 1, 5));
  await fill(venue, 5, () => delivery(-5, -1));
  const request = { params: venue.record, body: delivery(0, 1) };
  const answers = await Promise.all(
    Array.from({ length: 6 }, () => venue.operator.send(endpoints.addPromotion, request)),
  );
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([
    201, 201, 400, 400, 400, 400,
  ]);
  expect(await venue.operator.refusal(endpoints.addPromotion, request)).toMatchObject(tooMany);
});

test('resuming or prolonging needs a place; editing and ending do not, even past the cap', async () => {
  const venue = await TestVenue.open(server);
  const stopped = await venue.promotion({ ...delivery(-1, 1), active: false });
  const expired = await venue.promotion(delivery(-2, -1));
  const [first, second] = await fill(venue, limits.promotionsPerVenue + 1, () => delivery(-1, 5));
  for (const [params, body] of [
    [stopped, { active: true }],
    [expired, delivery(-2, 1)],
  ] as const) {
    const refusal = await venue.operator.refusal(endpoints.editPromotion, { params, body });
    expect(refusal).toMatchObject(tooMany);
  }

  await venue.editPromotion(first!, { title: 'Осень' });
  await venue.editPromotion(first!, { active: false });
  await venue.editPromotion(second!, { active: false });
  expect((await venue.editPromotion(stopped, { active: true })).active).toBe(true);
});

test('an early end is recorded once, and forgotten when the promotion resumes', async () => {
  const venue = await TestVenue.open(server);
  const params = await venue.promotion({ type: 'free_delivery' });
  const endedAt = toIso((server.now += HOUR));
  expect(await venue.editPromotion(params, { active: false })).toMatchObject({ endedAt });
  server.now += HOUR;
  await venue.editPromotion(params, { active: false, title: 'Осень' });
  expect(await venue.operator.call(endpoints.promotion, { params })).toMatchObject({
    endedAt,
    endsAt: params.endsAt,
  });
  expect(await venue.editPromotion(params, { active: true })).toMatchObject({ endedAt: null });
});

test("a change of type drops the other kind's field", async () => {
  const venue = await TestVenue.open(server);
  const giftDishId = (await venue.dish(90)).id;
  const stored = await venue.promotion({ type: 'percent', value: 10, giftDishId });
  expect(stored).toMatchObject({ value: 10, giftDishId: null, gift: null });
  expect(await venue.editPromotion(stored, { type: 'gift_dish', giftDishId })).toMatchObject({
    value: null,
    gift: { id: giftDishId },
  });
});

test('the first page holds all that are ahead, and the ended ones follow by their true end', async () => {
  const venue = await TestVenue.open(server);
  await fill(venue, 40, (n) => delivery(n, n + 1));
  const expired = await fill(venue, 34, (n) => delivery(-n - 2, -n - 1));
  const stopped = await venue.editPromotion(await venue.promotion(delivery(-1, 99)), {
    active: false,
  });
  const list = (cursor?: string | null) =>
    venue.operator.call(endpoints.venuePromotions, { params: venue.record, query: { cursor } });
  const first = await list();
  const rest = await list(first.nextCursor);

  expect([first.items.length, rest.nextCursor]).toEqual([70, null]);
  expect([...first.items.slice(40), ...rest.items].map(({ id }) => id)).toEqual(
    [stopped, ...expired].map(({ id }) => id),
  );
});
