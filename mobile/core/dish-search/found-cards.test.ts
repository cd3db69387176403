import type { DishGroup, FoundDish } from '@yuzhny-stol/contract';
import { foundCards } from './found-cards';

const group = (dishKey: string, centimetres?: number): DishGroup => ({
  id: `${dishKey} ${centimetres ?? '?'}`,
  dishKey,
  name: dishKey,
  size: { centimetres },
  dishCount: 1,
});

test("a dish's sizes share a card, from the smallest, and it opens on the best match", () => {
  const groups = [group('a', 30), group('b'), group('a'), group('a', 25)];
  const items = groups.map(({ id }) => ({ id, groupId: id }) as FoundDish);
  const [first, second] = foundCards({ groups, items });
  expect(first?.sizes.map(({ dishes }) => dishes[0]?.id)).toEqual(['a 25', 'a 30', 'a ?']);
  expect(first?.best.id).toBe('a 30');
  expect(second?.key).toBe('b');
});
