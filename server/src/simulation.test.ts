import { expect, test } from 'vitest';
import { cancelOrder, moveOrder, placeOrder, retrySubmit } from '../testing/simulation/order-steps';
import {
  callVenue,
  deleteAccount,
  editMenu,
  editPromotions,
  passTime,
  postReview,
} from '../testing/simulation/other-steps';
import { World } from '../testing/simulation/world';
import { useTestServer } from '../testing/test-server';

// `npm run simulate` sets these.
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const steps = Number(process.env.SIMULATION_STEPS ?? 800);
const AUDITS = 10;

const weights: [(world: World) => Promise<void>, number][] = [
  [placeOrder, 24],
  [moveOrder, 36],
  [retrySubmit, 4],
  [cancelOrder, 4],
  [passTime, 12],
  [editMenu, 4],
  [editPromotions, 4],
  [postReview, 9],
  [callVenue, 1],
  [deleteAccount, 2],
];
const deck = weights.flatMap(([step, weight]) => Array<typeof step>(weight).fill(step));

const server = useTestServer();

test(`no order and no point is lost in ${steps} random steps with seed ${seed}`, async () => {
  const world = new World(server, seed);
  await world.populate();
  for (let done = 1; done <= steps; done += 1) {
    const step = world.pick(deck);
    await step(world).catch((cause) => {
      throw new Error(`Step ${done}, ${step.name}, went wrong`, { cause });
    });
    if (done % Math.ceil(steps / AUDITS) === 0 || done === steps) await world.audit();
  }
  expect([...world.seen]).toEqual(
    expect.arrayContaining([
      'delivered',
      'cancelled',
      'expired',
      'replayed',
      'illegal_move',
      'quote_changed',
      'not_enough_points',
      'with_options',
      'choice_needed',
      'option_unavailable',
      'paid_option_with_points',
      'reviewed',
      'deleted',
    ]),
  );
});
