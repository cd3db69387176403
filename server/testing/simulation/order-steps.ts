import { randomUUID } from 'node:crypto';
import { endpoints, orderStatuses, type Order, type OrderStatus } from '@yuzhny-stol/contract';
import { expect } from 'vitest';
import { line, pointsLine, type TestLine } from '../test-venue';
import { editMenu } from './other-steps';
import type { Kitchen, TrackedOrder, World } from './world';

const operatorMoves: Partial<Record<OrderStatus, OrderStatus[]>> = {
  submitted: ['accepted', 'rejected'],
  accepted: ['cooking'],
  cooking: ['on_way'],
  on_way: ['delivered'],
};

/** Mostly a line that the menu allows. Now and then a choice is forgotten, or points meet a paid one. */
function someLine(world: World, { dishes, groups }: Kitchen): TestLine {
  const dish = world.pick(dishes);
  const forPoints = world.oneIn(5);
  const careless = world.oneIn(25);
  const options = groups
    .filter(
      ({ id, min }) => dish.optionGroupIds.includes(id) && (min > 0 ? !careless : world.oneIn(2)),
    )
    .map(({ options }) =>
      world.pick(options.filter(({ price }) => !forPoints || price === 0 || world.oneIn(8))),
    );
  return (forPoints ? pointsLine : line)(dish, world.between(1, 3), options);
}

export async function placeOrder(world: World): Promise<void> {
  const customer = world.pick(world.customers);
  const kitchen = world.pick(world.kitchens);
  const { person } = customer;
  const { venue } = kitchen;
  const lines = Array.from({ length: world.between(1, 4) }, () => someLine(world, kitchen));
  const slots = world.oneIn(6)
    ? await person.call(endpoints.slots, { params: venue.record })
    : null;
  const options = { declineGift: world.oneIn(4), scheduledAt: slots && world.pick(slots.items) };
  const seen = await venue.quote(person, lines, options);
  const interrupted = world.oneIn(6);
  if (interrupted) await editMenu(world, kitchen);
  const current = interrupted ? await venue.quote(person, lines, options) : seen;

  const submit = {
    headers: { 'idempotency-key': randomUUID() },
    body: {
      ...options,
      venueId: venue.id,
      lines,
      quoteHash: seen.quoteHash,
      payMethod: 'cash',
      address: { street: 'Красная', house: '1' },
    },
  };
  const changed = current.quoteHash === seen.quoteHash ? undefined : 'quote_changed';
  const code = current.blockers[0]?.code ?? changed;
  expect(current.blockers.some((blocker) => blocker.code === 'not_enough_points')).toBe(
    current.pointsSpent > customer.balance,
  );
  if (code) {
    expect(await person.refusal(endpoints.placeOrder, submit)).toMatchObject({ code });
    world.seen.add(code);
    return;
  }

  const taps = Array.from({ length: world.oneIn(5) ? 3 : 1 }, () =>
    person.call(endpoints.placeOrder, submit),
  );
  const [placed, ...repeats] = (await Promise.all(taps)) as [Order, ...Order[]];
  for (const repeat of repeats) expect(repeat).toEqual(placed);
  expect(placed).toMatchObject({ total: seen.total, lines: seen.lines });
  if (placed.lines.some(({ options }) => options.length > 0)) world.seen.add('with_options');
  const order = { placed, submit, customer, kitchen, status: placed.status, reviewed: false };
  world.orders.push(order);
  world.record(order, 'submitted');
}

/** Mostly one that is under way; now and then a recent one, whatever has become of it. */
function someOrder(world: World): TrackedOrder | undefined {
  return world.pick(world.oneIn(8) ? world.orders.slice(-50) : [...world.live]);
}

export async function retrySubmit(world: World): Promise<void> {
  const order = someOrder(world);
  if (!order || order.customer.deleted) return;
  const { id, total, lines } = order.placed;
  expect(await order.customer.person.call(endpoints.placeOrder, order.submit)).toMatchObject({
    id,
    total,
    lines,
    status: order.status,
  });
  world.seen.add('replayed');
}

export async function moveOrder(world: World): Promise<void> {
  const order = someOrder(world);
  if (!order) return;
  const legal = operatorMoves[order.status] ?? [];
  const status = legal[0] && !world.oneIn(4) ? legal[0] : world.pick([...legal, ...orderStatuses]);
  const allowed = !world.expire(order) && legal.includes(status);
  const response = await order.kitchen.venue.operator.send(endpoints.moveOrder, {
    params: order.placed,
    body: { status, reason: 'Нет курьера' },
  });
  expect(response.statusCode, response.body).toBe(allowed ? 200 : 409);
  if (allowed) world.record(order, status);
  else world.seen.add('illegal_move');
}

export async function cancelOrder(world: World): Promise<void> {
  const order = someOrder(world);
  if (!order) return;
  const { person, deleted } = order.customer;
  const allowed = !deleted && !world.expire(order) && order.status === 'submitted';
  const response = await person.send(endpoints.cancelOrder, { params: order.placed });
  expect(response.statusCode, response.body).toBe(deleted ? 401 : allowed ? 200 : 409);
  if (allowed) world.record(order, 'cancelled');
}
