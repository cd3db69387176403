import { randomUUID } from 'node:crypto';
import {
  DAY,
  endpoints,
  toIso,
  weekdays,
  type Cart,
  type Dish,
  type DishOption,
  type OptionDraft,
  type DishDraft,
  type Hours,
  type IncomingOrder,
  type MenuCategory,
  type OptionGroup,
  type OptionGroupDraft,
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
  optionIds?: string[];
}
export interface Submission {
  headers: { 'idempotency-key': string };
  body: Omit<OrderRequest, 'lines'> & { lines: TestLine[] };
}
type CartOptions = Pick<Cart, 'scheduledAt' | 'declineGift'>;

export const line = (dish: Dish, qty = 1, options?: DishOption[]): TestLine => ({
  dishId: dish.id,
  qty,
  ...(options && { optionIds: options.map(({ id }) => id) }),
});
export const pointsLine = (dish: Dish, qty = 1, options?: DishOption[]): TestLine => ({
  ...line(dish, qty, options),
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

  /** As customers see it, with the dishes of all categories in one list. */
  async menu(): Promise<{ dishes: Dish[]; optionGroups: OptionGroup[] }> {
    const { categories, optionGroups } = await this.server.stranger.call(endpoints.venue, {
      params: this.record,
    });
    return { dishes: categories.flatMap(({ dishes }) => dishes), optionGroups };
  }

  category(name: string): Promise<MenuCategory> {
    return this.operator.call(endpoints.addCategory, { params: { id: this.id }, body: { name } });
  }

  dish(price: number, fields: Partial<DishDraft> = {}): Promise<Dish> {
    const body = { categoryId: this.categoryId, name: `Блюдо за ${price}`, price, ...fields };
    return this.operator.call(endpoints.addDish, { params: { id: this.id }, body });
  }

  /** Takes the options' prices by name, and gives the options by name too. By default, any or none. */
  async group<Name extends string>(
    prices: Record<Name, number>,
    fields: Partial<OptionGroupDraft> = {},
  ): Promise<OptionGroup & { named: Record<Name, DishOption> }> {
    const options = Object.entries<number>(prices).map(([name, price]) => ({ name, price }));
    const body = { name: 'Добавки', min: 0, max: options.length, options, ...fields };
    const group = await this.operator.call(endpoints.addOptionGroup, {
      params: { id: this.id },
      body,
    });
    const named = Object.fromEntries(group.options.map((option) => [option.name, option]));
    return { ...group, named: named as Record<Name, DishOption> };
  }

  editGroup({ id }: { id: string }, body: Partial<OptionGroupDraft>): Promise<OptionGroup> {
    return this.operator.call(endpoints.editOptionGroup, { params: { id }, body });
  }

  editOption({ id }: DishOption, body: Partial<OptionDraft>): Promise<DishOption> {
    return this.operator.call(endpoints.editOption, { params: { id }, body });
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
