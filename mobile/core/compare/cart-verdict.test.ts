import { dinnerAt } from '@/testing/dinners';
import { judgeCart, lowerWithStandIns } from './cart-verdict';

test('the saving is counted from the cart, not from the runner-up', () => {
  const dinners = [dinnerAt('a', 1084), dinnerAt('b', 1100), dinnerAt('home', 1230)];
  expect(judgeCart(dinners, 'home')).toEqual({
    outcome: 'cheaper',
    winner: dinners[0],
    saving: 146,
  });
});

test('a cart that leads, ties or stands alone is already the cheapest', () => {
  const home = dinnerAt('home', 900);
  const already = { outcome: 'already', winner: home };
  const against = (...others: ReturnType<typeof dinnerAt>[]) =>
    judgeCart([...others, home], 'home');
  expect(against(dinnerAt('a', 950))).toEqual({ ...already, margin: 50, tied: false });
  expect(against(dinnerAt('a', 900))).toEqual({ ...already, margin: null, tied: true });
  expect(against(dinnerAt('a', 500, { readiness: 'stand_ins' }))).toEqual({
    ...already,
    margin: null,
    tied: false,
  });
});

test('no saving is claimed against a cart that is refused, or that costs less but must wait', () => {
  const other = dinnerAt('a', 800);
  for (const home of [
    dinnerAt('home', 900, { readiness: 'blocked' }),
    dinnerAt('home', 700, { readiness: 'later' }),
  ]) {
    expect(judgeCart([other, home], 'home')).toEqual({ outcome: 'instead', winner: other });
  }
  expect(judgeCart([dinnerAt('home', 1, { readiness: 'blocked' })], 'home').outcome).toBe('nobody');
});

test('stand-ins are mentioned only where accepting them would win', () => {
  const winner = dinnerAt('a', 800);
  const withStandIns = (total: number, firstSlot: string | null = null) =>
    lowerWithStandIns([dinnerAt('b', total, { readiness: 'stand_ins', firstSlot })], winner);
  expect(withStandIns(700)).toBe(700);
  expect(withStandIns(800)).toBeNull();
  expect(withStandIns(700, '2027-03-04T14:00:00.000Z')).toBeNull();
});
