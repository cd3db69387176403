import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { endpoints, weekdays, type Page } from '@yuzhny-stol/contract';
import { ADMIN_PHONE, type Service } from './service';

const SIGNUP_BONUS = 1000;
const PRICE = 500;
const POINTS_PRICE = 10;
const EARNED = 25;

export interface Shop {
  venueId: string;
  dishId: string;
  operator: string;
}

export async function openShop(service: Service): Promise<Shop> {
  const token = await service.signIn(ADMIN_PHONE);
  const { items: cities } = await service.call(endpoints.cities, {});
  const { id } = await service.call(endpoints.addVenue, {
    token,
    body: {
      cityId: cities[0]?.id,
      name: 'Учебная тревога',
      phone: '+70000000001',
      cuisines: ['russian'],
      minOrder: 0,
      deliveryFee: 0,
      deliveryMinutes: 30,
      hours: Object.fromEntries(weekdays.map((day) => [day, ['00:00', '00:00']])),
    },
  });
  await service.call(endpoints.linkOperator, { token, id, body: { phone: ADMIN_PHONE } });
  const category = await service.call(endpoints.addCategory, { token, id, body: { name: 'Меню' } });
  const body = { categoryId: category.id, name: 'Борщ', price: PRICE, pointsPrice: POINTS_PRICE };
  const dish = await service.call(endpoints.addDish, { token, id, body });
  return { venueId: id, dishId: dish.id, operator: token };
}

async function everything<Item>(
  read: (query: Record<string, string>) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await read(cursor ? { cursor } : {});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Orders one after another, each spending and earning points, and remembers what it was told. */
export class Customer {
  readonly acknowledged: string[] = [];

  constructor(
    private readonly service: Service,
    private readonly shop: Shop,
    private readonly token: string,
  ) {}

  async orderOnce(): Promise<void> {
    const { service, token } = this;
    const { venueId, dishId, operator } = this.shop;
    const lines = [false, true].map((paidWithPoints) => ({ dishId, qty: 1, paidWithPoints }));
    const { quoteHash } = await service.call(endpoints.quote, { token, body: { venueId, lines } });
    const address = { street: 'Красная', house: '1' };
    const body = { venueId, lines, quoteHash, address, payMethod: 'cash' };
    const { id } = await service.call(endpoints.placeOrder, { token, body, key: randomUUID() });
    this.acknowledged.push(id);
    for (const status of ['accepted', 'cooking', 'on_way', 'delivered']) {
      await service
        .call(endpoints.moveOrder, { token: operator, id, body: { status } })
        .catch(async (refusal) => {
          // A move whose answer was lost may be refused the second time, but then it was made.
          if ((await service.call(endpoints.order, { token, id })).status !== status) throw refusal;
        });
    }
  }

  /** The server must hold just the orders that it acknowledged, and their points, once each. */
  async audit(): Promise<void> {
    const { service, token, acknowledged } = this;
    const orders = await everything((query) => service.call(endpoints.orders, { token, query }));
    assert.deepEqual(
      orders.map(({ id, status }) => `${id} ${status}`).sort(),
      acknowledged.map((id) => `${id} delivered`).sort(),
    );
    const ledger = await everything((query) => service.call(endpoints.ledger, { token, query }));
    const owed = SIGNUP_BONUS + acknowledged.length * (EARNED - POINTS_PRICE);
    assert.equal(ledger.length, 1 + 2 * acknowledged.length);
    assert.equal(
      ledger.reduce((sum, { amount }) => sum + amount, 0),
      owed,
    );
    assert.equal((await service.call(endpoints.me, { token })).pointsBalance, owed);
  }
}
