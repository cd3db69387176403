import { endpoints, HOUR, MINUTE, promotionTypes, toIso } from '@yuzhny-stol/contract';
import { expect } from 'vitest';
import { eraseLingeringAddresses } from '../../src/account/delete-account';
import { rejectOverdueOrders } from '../../src/orders/move-order';
import type { Kitchen, World } from './world';

/** The timer does not always get its turn, so moves also meet orders that are already overdue. */
export async function passTime(world: World): Promise<void> {
  const { server } = world;
  server.now += world.oneIn(25) ? world.between(1, 30) * HOUR : world.between(1, 6) * MINUTE;
  if (world.oneIn(2)) return;
  await rejectOverdueOrders(server.context);
  await eraseLingeringAddresses(server.context);
  for (const order of world.live) world.expire(order);
}

export async function editMenu(
  world: World,
  { venue, dishes, groups }: Kitchen = world.pick(world.kitchens),
): Promise<void> {
  const dish = world.pick(dishes);
  const price = world.between(1, 1200);
  if (world.oneIn(4)) {
    await venue.edit({ deliveryFee: world.pick([0, 99, 150, 250]) });
  } else if (world.oneIn(3)) {
    const option = world.pick(world.pick(groups).options);
    await venue.editOption(option, { price: option.price && price, available: !world.oneIn(4) });
  } else if (world.oneIn(30)) {
    await venue.operator.call(endpoints.removeDish, { params: dish });
    dishes[dishes.indexOf(dish)] = await venue.dish(price);
  } else {
    const pointsPrice = world.oneIn(8) ? null : world.between(1, 600);
    await venue.editDish(dish, { price, pointsPrice, available: !world.oneIn(10) });
  }
}

export async function editPromotions(world: World): Promise<void> {
  const { venue, dishes, promotionIds } = world.pick(world.kitchens);
  if (promotionIds.length > 4) {
    await venue.editPromotion({ id: promotionIds.shift()! }, { active: false });
    return;
  }
  const startsAt = world.server.now + world.between(-120, 20) * MINUTE;
  const { id } = await venue.promotion({
    type: world.pick(promotionTypes),
    value: world.between(1, 100),
    giftDishId: world.pick(dishes).id,
    minOrder: world.between(0, 20) * 100,
    startsAt: toIso(startsAt),
    endsAt: toIso(startsAt + world.between(1, 72) * HOUR),
  });
  promotionIds.push(id);
}

export async function postReview(world: World): Promise<void> {
  const order = world.pick(world.orders.slice(-20));
  if (!order || order.customer.deleted) return;
  const stars = world.between(1, 5);
  const response = await order.customer.person.send(endpoints.postReview, {
    body: { orderId: order.placed.id, stars, text: 'Отзыв из симуляции' },
  });
  const expected = order.status !== 'delivered' ? 422 : order.reviewed ? 409 : 201;
  expect(response.statusCode, response.body).toBe(expected);
  if (expected !== 201) return;
  order.reviewed = true;
  order.kitchen.stars.push(stars);
  world.seen.add('reviewed');
  if (world.oneIn(4)) {
    const hide = { params: response.json(), body: { reason: 'Оскорбление' } };
    await world.server.admin.call(endpoints.hideReview, hide);
  }
}

export async function callVenue(world: World): Promise<void> {
  const body = { venueId: world.pick(world.kitchens).venue.id };
  await world.pick(world.customers).person.call(endpoints.logPhoneOrder, { body });
}

export async function deleteAccount(world: World): Promise<void> {
  const customer = world.pick(world.customers);
  await customer.person.call(endpoints.deleteMe);
  customer.deleted = true;
  for (const order of world.live) {
    if (order.customer === customer && order.status === 'submitted' && !world.expire(order)) {
      world.record(order, 'cancelled');
    }
  }
  const samePhone = world.oneIn(2) ? customer.person.user.phone : undefined;
  world.customers[world.customers.indexOf(customer)] = await world.register(samePhone);
  world.seen.add('deleted');
}
