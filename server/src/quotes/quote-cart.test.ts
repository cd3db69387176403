import { DAY, toIso, type CartLine, type Quote } from '@yuzhny-stol/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInStock, picksOf, randomScene, type Scene } from '../../testing/random-carts';
import { daily } from '../../testing/test-venue';
import { toPricedMenu } from '../pricing/priced-menu';
import { buildQuote } from './quote-cart';

const now = Date.parse('2027-03-03T12:00+03:00');
// Ids fall as the index rises, so that the order of the list cannot pass for the tie rule.
const promotionId = (index: number) => `promotion ${9 - index}`;
const dishIdAt = (place: number) => `00000000-0000-4000-8000-00000000000${place}`;

const cartOf = (scene: Scene): CartLine[] =>
  scene.lines.map((line) => ({
    dishId: dishIdAt(line.dish),
    qty: line.qty,
    paidWithPoints: line.paidWithPoints,
    optionIds: picksOf(scene, line).map(({ group, option }) => `${group}.${option}`),
  }));

function quote(scene: Scene, lines = cartOf(scene)): Quote {
  const dishes = scene.dishes.map((dish, place) => ({
    ...dish,
    id: dishIdAt(place),
    name: `Блюдо ${place}`,
    portion: null,
    optionGroupIds: dish.groups.map(String),
  }));
  const optionGroups = scene.groups.map((group, place) => ({
    ...group,
    id: String(place),
    venueId: 'venue',
    name: `Группа ${place}`,
    options: group.options.map((option, index) => ({
      ...option,
      id: `${place}.${index}`,
      name: `Вариант ${index}`,
    })),
  }));
  const venue = {
    row: {
      minOrder: scene.minOrder,
      deliveryFee: scene.deliveryFee,
      hours: daily('00:00', '00:00'),
      closedDates: [],
      pausedUntil: null,
      takesOrders: true,
    },
    menu: toPricedMenu({ dishes, optionGroups }),
    promotions: scene.promotions.map(({ startsInDays, gift, ...terms }, index) => ({
      ...terms,
      id: promotionId(index),
      active: true,
      startsAt: toIso(now + startsInDays * DAY),
      endsAt: toIso(now + (startsInDays + 3) * DAY),
      threshold: Math.max(terms.minOrder, scene.minOrder),
      gift:
        terms.type === 'gift_dish' ? { ...dishes[gift], available: isInStock(scene, gift) } : null,
    })),
  };
  const cart = { venueId: 'venue', lines, declineGift: scene.declineGift };
  return buildQuote(venue as never, { balance: 1e6, ownVenue: false }, cart, now);
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const foodOf = (scene: Scene) =>
  sum(
    scene.lines
      .filter((line) => !line.paidWithPoints)
      .flatMap((line) =>
        [scene.dishes[line.dish]!, ...picksOf(scene, line)].map(({ price }) => price * line.qty),
      ),
  );

/** The rules worked by brute force: every offer within reach, the best first. */
function ranking(scene: Scene, food: number) {
  const fee = scene.deliveryFee;
  return scene.promotions
    .map((promotion, index) => {
      const gift = scene.dishes[promotion.gift]!;
      const discount = Number((BigInt(food) * BigInt(promotion.value)) / 100n);
      const [saving, total] = {
        percent: [discount, food - discount + fee],
        free_delivery: [fee, food],
        gift_dish: [
          isInStock(scene, promotion.gift) && !scene.declineGift ? gift.price : 0,
          food + fee,
        ],
      }[promotion.type] as [number, number];
      return { ...promotion, promotionId: promotionId(index), saving, total };
    })
    .filter(({ startsInDays }) => startsInDays > -3 && startsInDays <= 0)
    .filter(({ minOrder, saving }) => food >= minOrder && food >= scene.minOrder && saving > 0)
    .sort(
      (a, b) =>
        b.saving - a.saving ||
        a.total - b.total ||
        a.startsInDays - b.startsInDays ||
        a.promotionId.localeCompare(b.promotionId),
    );
}

function forAnyCart(sentence: string, check: (scene: Scene, quoted: Quote) => void) {
  test(sentence, () => {
    const property = fc.property(randomScene, (scene) => check(scene, quote(scene)));
    fc.assert(property, { seed: 2027, numRuns: 600 });
  });
}

forAnyCart("the total is never above menu prices plus the venue's fee", (scene, { total }) => {
  expect(total).toBeLessThanOrEqual(foodOf(scene) + scene.deliveryFee);
  expect(total).toBeGreaterThanOrEqual(0);
});

forAnyCart("the receipt's rows add up to the total and to the points", (scene, quoted) => {
  const { lines, subtotal, discount, deliveryFee, total } = quoted;
  expect(subtotal).toBe(foodOf(scene));
  expect(sum(lines.map((line) => line.amount)) - discount + deliveryFee).toBe(total);
  expect(sum(lines.map((line) => line.points))).toBe(quoted.pointsSpent);
  expect(quoted.pointsEarned).toBe(Number(BigInt(total) / 20n));
});

forAnyCart(
  "every line's price is its dish's and its options', as the venue set them",
  (scene, { lines }) => {
    for (const { dishId, priceSnapshot, options, optionIds } of lines) {
      const prices = optionIds.map(
        (id) => scene.groups[Number(id[0])]!.options[Number(id[2])]!.price,
      );
      expect(options.map(({ price }) => price)).toEqual(prices);
      expect(priceSnapshot).toBe(scene.dishes[Number(dishId.at(-1))]!.price + sum(prices));
    }
  },
);

forAnyCart(
  'a cart passes exactly when the kitchen can make every line of it',
  (scene, { blockers }) => {
    const canBeMade = scene.lines.every((line) => {
      const picks = picksOf(scene, line);
      const withinBounds = scene.dishes[line.dish]!.groups.every((place) => {
        const { length } = picks.filter(({ group }) => group === place);
        return length >= scene.groups[place]!.min && length <= scene.groups[place]!.max;
      });
      return (
        isInStock(scene, line.dish) && withinBounds && picks.every(({ available }) => available)
      );
    });
    expect(blockers.some((blocker) => 'dishId' in blocker)).toBe(!canBeMade);
  },
);

forAnyCart(
  'the order of lines and options, and the splitting of a line, change nothing',
  (scene, quoted) => {
    const portions = cartOf(scene).flatMap((line) =>
      Array(line.qty).fill({ ...line, qty: 1, optionIds: line.optionIds!.toReversed() }),
    );
    const { total, quoteHash, offers, hint } = quoted;
    expect(quote(scene, portions.reverse())).toMatchObject({ total, quoteHash, offers, hint });
  },
);

forAnyCart('at most one promotion applies, and none would save more', (scene, quoted) => {
  const food = foodOf(scene);
  const none = { promotionId: null, saving: 0, total: food + scene.deliveryFee };
  const { promotionId, saving, total } = ranking(scene, food)[0] ?? none;
  expect(quoted).toMatchObject({ promotionId, saving, total });

  const gifts = quoted.lines.filter((line) => line.isGift).map((line) => line.priceSnapshot);
  const benefits = [quoted.discount, scene.deliveryFee - quoted.deliveryFee, ...gifts];
  expect(benefits.filter((worth) => worth > 0)).toEqual(saving ? [saving] : []);
  expect(quoted.offers.filter(({ standing }) => standing === 'applied')).toMatchObject(
    saving ? [{ promotionId, saving }] : [],
  );
});

forAnyCart(
  'declining gifts gives the total that was stated, never a higher one',
  (scene, quoted) => {
    expect(quote({ ...scene, declineGift: true }).total).toBe(quoted.totalWithoutGift);
    expect(quoted.totalWithoutGift).toBeLessThanOrEqual(quoted.total);
  },
);

forAnyCart('following a hint gives what it promised', (scene, { hint, subtotal, saving }) => {
  fc.pre(hint !== null);
  const { promotionId, missing, total, additions } = hint!;
  expect(hint!.saving).toBeGreaterThan(saving);
  expect(ranking(scene, subtotal + missing)[0]).toMatchObject({
    promotionId,
    total,
    saving: hint!.saving,
  });
  for (const { dishId, qty, name, portion, price, ...promised } of additions) {
    expect(quote(scene, [{ dishId, qty, paidWithPoints: false }]).blockers).not.toContainEqual(
      expect.objectContaining({ dishId }),
    );
    const followed = quote(scene, [...cartOf(scene), { dishId, qty, paidWithPoints: false }]);
    expect(followed).toMatchObject(promised);
    expect(followed.saving).toBeGreaterThanOrEqual(hint!.saving);
  }
});

forAnyCart('an offer that is reached gives what it said it would', (scene, quoted) => {
  for (const offer of quoted.offers) {
    const reached = quoted.subtotal + offer.missing;
    expect(offer.winnerWhenReached).toBe(ranking(scene, reached)[0]?.promotionId ?? null);
    const alone = ranking({ ...scene, declineGift: false }, reached).find(
      ({ promotionId }) => promotionId === offer.promotionId,
    );
    expect(offer).toMatchObject({
      saving: offer.missing > 0 ? 0 : (alone?.saving ?? 0),
      savingWhenReached: alone?.saving ?? 0,
      totalWhenReached: alone?.total ?? reached + scene.deliveryFee,
    });
  }
});

forAnyCart('a hint offers the fewest portions first, and then the cheapest', (scene, { hint }) => {
  if (!hint) return;
  const expected = scene.dishes
    .map((dish, place) => ({ ...dish, place, qty: Math.ceil(hint.missing / dish.price) }))
    .filter(({ groups }) => groups.every((group) => scene.groups[group]!.min === 0))
    .filter(({ available, qty }) => available && qty <= 3)
    .sort((a, b) => a.qty - b.qty || a.price - b.price)
    .slice(0, 3)
    .map(({ place, qty }) => ({ dishId: dishIdAt(place), qty }));
  expect(hint.additions).toMatchObject(expected);
});
