import { randomUUID } from 'node:crypto';
import {
  DAY,
  endpoints,
  toIso,
  weekdays,
  type Cart,
  type Dish,
  type DishDraft,
  type Hours,
  type IncomingOrder,
  type Order,
  type OrderRequest,
  type OrderStatus,
  type PromotionDraft,
  type PromotionListing,
  type Quote,
  type Venue,
  type VenueDraft,
} from '@yuzhny-stol/contract';
import type { Person, TestServer } from './test-server';

export function daily(opens: string, closes: string): Hours {
  return Object.fromEntries(weekdays.map((day) => [day, [opens, closes]]));
}

export interface TestLine {
  dishId: string;
  qty: number;
  paidWithPoints?: boolean;
}
export interface Submission {
  headers: { 'idempotency-key': string };
  body: Omit<OrderRequest, 'lines'> & { lines: TestLine[] };
}
type CartOptions = Pick<Cart, 'scheduledAt' | 'declineGift'>;

export const line = (dish: Dish, qty = 1): TestLine => ({ dishId: dish.id, qty });
export const pointsLine = (dish: Dish, qty = 1): TestLine => ({
  ...line(dish, qty),
  paidWithPoints: true,
});

/** A venue with its own operator, made through the API. */
export class TestVenue {
  private constructor(
    private readonly server: TestServer,
    readonly record: Venue,
    readonly operator: Person,
    readonly categoryId: string,
  ) {}

  /** By default in a new city, open at all hours, with no minimum and no fee. */
  static async open(server: TestServer, fields: Partial<VenueDraft> = {}): Promise<TestVenue> {
    const { admin } = server;
    const newCity = { name: `Город ${randomUUID()}`, region: 'rostov' };
    const cityId = fields.cityId ?? (await admin.call(endpoints.addCity, { body: newCity })).id;
    const record = await admin.call(endpoints.addVenue, {
      body: {
        name: 'Заведение',
        phone: '+70000000001',
        cuisines: ['russian'],
        minOrder: 0,
        deliveryFee: 0,
        deliveryMinutes: 60,
        hours: daily('00:00', '00:00'),
        ...fields,
        cityId,
      },
    });
    const params = { id: record.id };
    const operator = await server.person({ name: 'Оператор' });
    await admin.call(endpoints.linkOperator, { params, body: { phone: operator.user.phone } });
    const category = await operator.call(endpoints.addCategory, { params, body: { name: 'Меню' } });
    return new TestVenue(server, record, operator, category.id);
  }

  get id(): string {
    return this.record.id;
  }

  dish(price: number, fields: Partial<DishDraft> = {}): Promise<Dish> {
    const body = { categoryId: this.categoryId, name: `Блюдо за ${price}`, price, ...fields };
    return this.operator.call(endpoints.addDish, { params: { id: this.id }, body });
  }

  edit(body: Partial<VenueDraft>): Promise<Venue> {
    return this.server.admin.call(endpoints.editVenue, { params: { id: this.id }, body });
  }

  editDish({ id }: Dish, body: Partial<DishDraft>): Promise<Dish> {
    return this.operator.call(endpoints.editDish, { params: { id }, body });
  }

  editPromotion({ id }: { id: string }, body: Partial<PromotionDraft>): Promise<PromotionListing> {
    return this.operator.call(endpoints.editPromotion, { params: { id }, body });
  }

  /** By default live from yesterday for a week. */
  promotion(
    fields: Partial<PromotionDraft> & Pick<PromotionDraft, 'type'>,
  ): Promise<PromotionListing> {
    const { now } = this.server;
    const body = {
      title: 'Акция',
      startsAt: toIso(now - DAY),
      endsAt: toIso(now + 7 * DAY),
      ...fields,
    };
    return this.operator.call(endpoints.addPromotion, { params: { id: this.id }, body });
  }

  quote(customer: Person, lines: TestLine[], options: CartOptions = {}): Promise<Quote> {
    return customer.call(endpoints.quote, { body: { venueId: this.id, lines, ...options } });
  }

  /** Quotes the cart, and returns the submit that would order it, under a new key. */
  async submission(
    customer: Person,
    lines: TestLine[],
    options: CartOptions = {},
  ): Promise<Submission> {
    const cart = { venueId: this.id, lines, ...options };
    const { quoteHash } = await this.quote(customer, lines, options);
    return {
      headers: { 'idempotency-key': randomUUID() },
      body: { ...cart, quoteHash, payMethod: 'cash', address: { street: 'Красная', house: '1' } },
    };
  }

  async order(customer: Person, lines: TestLine[], options?: CartOptions): Promise<Order> {
    return customer.call(endpoints.placeOrder, await this.submission(customer, lines, options));
  }

  move(order: Order, status: OrderStatus, reason?: string): Promise<IncomingOrder> {
    return this.operator.call(endpoints.moveOrder, {
      params: { id: order.id },
      body: { status, reason },
    });
  }

  async deliver(order: Order): Promise<IncomingOrder> {
    for (const status of ['accepted', 'cooking', 'on_way'] as const) await this.move(order, status);
    return this.move(order, 'delivered');
  }
}
