import { randomUUID } from 'node:crypto';
import { endpoints, type Dinner } from '@yuzhny-stol/contract';
import { describe, expect, test } from 'vitest';
import { compareDinner, margherita, openStreet } from '../../testing/dinners';
import { useTestServer } from '../../testing/test-server';
import { line } from '../../testing/test-venue';

const server = useTestServer();
const { stranger } = server;

const optionsOf = ({ matches }: Dinner) =>
  matches[0]?.options.map(({ name, byDefault }) => (byDefault ? `${name}, by default` : name));

describe('dishes', () => {
  test('a pizza is set against the same size, and a smaller one cannot win', async () => {
    const [home, both, small] = await openStreet(server, {}, {}, {});
    const pizza = await margherita(home, 620);
    await margherita(both, 430, '25 см');
    const large = await margherita(both, 590);
    await margherita(small, 430, '25 см');

    const dinners = await compareDinner(stranger, [line(pizza)]);
    expect(dinners.order).toEqual([both.id, home.id, small.id]);
    expect(dinners.cheapestVenueId).toBe(both.id);
    expect(dinners.at(both).matches).toMatchObject([
      { dishId: large.id, qty: 1, likeness: 'same', portion: '30 см', amount: 590 },
    ]);
    expect(dinners.at(small)).toMatchObject({
      matches: [{ likeness: 'other_size', confirmed: false }],
      readiness: 'stand_ins',
      quote: { total: 430 },
    });
  });

  test('pieces are evened out by quantity', async () => {
    const [home, other] = await openStreet(server, {}, {});
    const five = await home.dish(450, { name: 'Манты', portion: '5 шт' });
    await other.dish(80, { name: 'Манты', portion: '1 шт' });
    expect((await compareDinner(stranger, [line(five)])).items[0]).toMatchObject({
      matches: [{ qty: 5, likeness: 'same' }],
      quote: { total: 400 },
    });
  });

  test('a venue with none of the dinner is listed only when it is asked for', async () => {
    const [home, teaHouse] = await openStreet(server, {}, {});
    const coffee = await home.dish(200, { name: 'Кофе' });
    await teaHouse.dish(90, { name: 'Чай' });
    const city = await compareDinner(stranger, [line(coffee)]);
    expect(city).toMatchObject({ order: [home.id], venueCount: 2 });

    const asked = await compareDinner(stranger, [line(coffee)], { venueIds: [teaHouse.id] });
    expect(asked).toMatchObject({
      items: [{ matches: [null], readiness: 'incomplete' }],
      cheapestVenueId: null,
    });
  });

  test('the home venue serves the very dish, though it has a cheaper twin', async () => {
    const [home] = await openStreet(server, {});
    await home.dish(400, { name: 'Маргарита пицца', portion: '30 см' });
    const pizza = await margherita(home, 620);
    const dinners = await compareDinner(stranger, [line(pizza)]);
    expect(dinners.at(home).matches[0]?.dishId).toBe(pizza.id);
  });

  test('a dish that is sold out or deleted is still looked for elsewhere', async () => {
    const [home, other] = await openStreet(server, {}, {});
    const pizza = await margherita(home, 500);
    await margherita(other, 600);
    const outcome = async () => {
      const dinners = await compareDinner(stranger, [line(pizza)]);
      return [dinners.at(home).matches[0]?.dishId, dinners.cheapestVenueId];
    };
    expect(await outcome()).toEqual([pizza.id, home.id]);
    await home.editDish(pizza, { available: false });
    expect(await outcome()).toEqual([undefined, other.id]);
    await home.editDish(pizza, { available: true });
    await home.operator.call(endpoints.removeDish, { params: { id: pizza.id } });
    expect(await outcome()).toEqual([undefined, other.id]);
  });

  test('two lines that find one dish share a line of the cart, as far as it holds them', async () => {
    const [home, other] = await openStreet(server, {}, {});
    const [small, large] = [await margherita(home, 400, '25 см'), await margherita(home, 600)];
    await margherita(other, 500);
    const fits = (await compareDinner(stranger, [line(small, 40), line(large, 59)])).at(other);
    expect(fits.quote.lines).toMatchObject([{ qty: 99 }]);
    const over = (await compareDinner(stranger, [line(small, 40), line(large, 60)])).at(other);
    expect(over).toMatchObject({ matches: [{ qty: 40 }, null], readiness: 'incomplete' });
  });

  test('an unknown dish or venue is refused', async () => {
    const [home] = await openStreet(server, {});
    const lines = [line(await margherita(home, 500))];
    for (const body of [
      { lines: [{ dishId: randomUUID(), qty: 1 }] },
      { lines, venueIds: [randomUUID()] },
    ]) {
      expect((await stranger.refusal(endpoints.compareDinner, { body })).status).toBe(404);
    }
  });
});

describe("the customer's picks", () => {
  async function arrange() {
    const [home, other] = await openStreet(server, {}, {});
    const pizza = await margherita(home, 620);
    const small = await margherita(other, 430, '25 см');
    const pie = await other.dish(300, { name: 'Пирог с вишней' });
    const picking = (pick: string | null) =>
      compareDinner(stranger, [{ ...line(pizza, 2), picks: { [other.id]: pick } }]);
    return { home, other, pizza, small, pie, picking };
  }

  test('an accepted stand-in, or any other dish, lets its venue win', async () => {
    const { other, small, pie, picking } = await arrange();
    for (const [dish, likeness] of [
      [small, 'other_size'],
      [pie, 'similar'],
    ] as const) {
      const dinners = await picking(dish.id);
      expect(dinners.cheapestVenueId).toBe(other.id);
      expect(dinners.at(other).matches).toMatchObject([
        { dishId: dish.id, qty: 2, likeness, confirmed: true },
      ]);
    }
  });

  test("a refusal, a sold-out pick and another venue's dish leave the line empty", async () => {
    const { home, other, pizza, pie, picking } = await arrange();
    await other.editDish(pie, { available: false });
    for (const pick of [null, pie.id, pizza.id]) {
      const dinners = await picking(pick);
      expect(dinners.at(other).matches).toEqual([null]);
      expect(dinners.cheapestVenueId).toBe(home.id);
    }
  });
});

describe('options', () => {
  async function noodles() {
    const [home, other] = await openStreet(server, {}, {});
    const name = 'Вок с курицей';
    const [wok, theirs] = [await home.dish(400, { name }), await other.dish(300, { name })];
    const one = { name: 'Лапша', min: 1, max: 1 };
    const base = await home.group({ Удон: 0, Соба: 40 }, { ...one, dishIds: [wok.id] });
    const extras = await home.group({ Халапеньо: 45, Арахис: 30 }, { dishIds: [wok.id] });
    const theirBase = await other.group(
      { Фунчоза: 30, Рисовая: 10, удон: 20 },
      { ...one, dishIds: [theirs.id] },
    );
    await other.group({ 'Доп. халапеньо': 60 }, { dishIds: [theirs.id] });
    return { home, other, wok, theirBase, ...base.named, ...extras.named };
  }

  test('a choice and an extra take the matching options, at their prices', async () => {
    const { home, other, wok, Удон, Халапеньо } = await noodles();
    const dinners = await compareDinner(stranger, [line(wok, 2, [Халапеньо, Удон])]);
    expect(optionsOf(dinners.at(other))).toEqual(['удон', 'Доп. халапеньо']);
    expect(dinners.at(other)).toMatchObject({ readiness: 'now', quote: { total: 760 } });
    expect(dinners.at(home).matches[0]).toMatchObject({ optionIds: [Удон.id, Халапеньо.id] });
  });

  test('a required choice with no match takes the cheapest in stock, and says so', async () => {
    const { other, wok, theirBase, Соба } = await noodles();
    const there = async () => (await compareDinner(stranger, [line(wok, 1, [Соба])])).at(other);
    expect(optionsOf(await there())).toEqual(['Рисовая, by default']);
    expect((await there()).matches).toMatchObject([{ likeness: 'same', missingOptions: ['Соба'] }]);
    await other.editOption(theirBase.named.Рисовая, { available: false });
    expect(optionsOf(await there())).toEqual(['удон, by default']);
  });

  test('a line with no choice made gets the cheapest, at home too', async () => {
    const { home, wok } = await noodles();
    const dinner = (await compareDinner(stranger, [line(wok)])).at(home);
    expect(optionsOf(dinner)).toEqual(['Удон, by default']);
    expect(dinner.quote.blockers).toEqual([]);
  });

  test('an extra with no match makes the dish similar', async () => {
    const { home, other, wok, Удон, Арахис } = await noodles();
    const dinners = await compareDinner(stranger, [line(wok, 1, [Удон, Арахис])]);
    expect(dinners.at(other).matches).toMatchObject([
      { likeness: 'similar', missingOptions: ['Арахис'] },
    ]);
    expect(dinners.cheapestVenueId).toBe(home.id);
  });

  test('where nothing can be chosen, a free choice is no loss and a paid one is', async () => {
    const [home, other] = await openStreet(server, {}, {});
    const pizza = await margherita(home, 600);
    await margherita(other, 500);
    const { named } = await home.group(
      { 'Обычный борт': 0, 'Сырный борт': 120 },
      { min: 1, max: 1, dishIds: [pizza.id] },
    );
    const likenessWith = async (crust: keyof typeof named) =>
      (await compareDinner(stranger, [line(pizza, 1, [named[crust]])])).at(other).matches[0]
        ?.likeness;
    expect(await likenessWith('Обычный борт')).toBe('same');
    expect(await likenessWith('Сырный борт')).toBe('similar');
  });
});
