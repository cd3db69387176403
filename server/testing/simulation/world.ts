import {
  endpoints,
  type Dish,
  type OptionGroup,
  type Order,
  type OrderStatus,
} from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { expectSoundBooks } from '../audit';
import type { CallInput } from '../test-client';
import type { Person, TestServer } from '../test-server';
import { daily, TestVenue } from '../test-venue';

export interface Customer {
  person: Person;
  balance: number;
  deleted: boolean;
}

export interface Kitchen {
  venue: TestVenue;
  dishes: Dish[];
  /** As they were made. Their options' prices and stock change behind this list. */
  groups: OptionGroup[];
  promotionIds: string[];
  stars: number[];
}

export interface TrackedOrder {
  placed: Order;
  submit: CallInput;
  customer: Customer;
  kitchen: Kitchen;
  status: OrderStatus;
  reviewed: boolean;
}

const underWay: OrderStatus[] = ['submitted', 'accepted', 'cooking', 'on_way'];

/** What the simulation expects the server to hold, kept by the rules and apart from the server. */
export class World {
  readonly customers: Customer[] = [];
  readonly kitchens: Kitchen[] = [];
  readonly orders: TrackedOrder[] = [];
  readonly live = new Set<TrackedOrder>();
  /** What has happened at least once, so that a run that tries nothing cannot pass. */
  readonly seen = new Set<string>();

  private readonly everyone: Customer[] = [];
  private readonly rolls: Iterator<number>;

  constructor(
    readonly server: TestServer,
    seed: number,
  ) {
    this.rolls = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 })[0]!;
  }

  between(least: number, most: number): number {
    return least + (this.rolls.next().value % (most - least + 1));
  }

  oneIn(odds: number): boolean {
    return this.between(1, odds) === 1;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)]!;
  }

  async populate(): Promise<void> {
    for (const terms of [
      { minOrder: 0, deliveryFee: 0 },
      { minOrder: 500, deliveryFee: 150 },
      { minOrder: 800, deliveryFee: 99, hours: daily('11:00', '02:00') },
    ]) {
      const venue = await TestVenue.open(this.server, terms);
      const dishes = [];
      const groups = [
        await venue.group({ Удон: 0, Соба: 0, Фунчоза: 30 }, { min: 1, max: 1 }),
        await venue.group({ Сыр: 120, Халапеньо: 45, 'Без лука': 0 }),
      ];
      for (const [place, price] of [19, 199, 350, 450, 700, 1200].entries()) {
        const optionGroupIds = groups.slice(place % 3).map(({ id }) => id);
        dishes.push(await venue.dish(price, { pointsPrice: price, optionGroupIds }));
      }
      this.kitchens.push({ venue, dishes, groups, promotionIds: [], stars: [] });
    }
    while (this.customers.length < 8) this.customers.push(await this.register());
  }

  /** A phone that is given has had its bonus already. */
  async register(phone?: string): Promise<Customer> {
    const person = await this.server.person({ phone });
    const customer = { person, balance: phone ? 0 : 1000, deleted: false };
    this.everyone.push(customer);
    return customer;
  }

  record(order: TrackedOrder, status: OrderStatus): void {
    const { customer, placed } = order;
    order.status = status;
    if (status === 'submitted') customer.balance -= placed.pointsSpent;
    if (status === 'rejected' || status === 'cancelled') customer.balance += placed.pointsSpent;
    if (status === 'delivered') customer.balance += Math.floor(placed.total / 20);
    if (underWay.includes(status)) this.live.add(order);
    else this.live.delete(order);
    this.seen.add(status);
  }

  /** Rejects the order if its time to be answered has run out, and says whether it has. */
  expire(order: TrackedOrder): boolean {
    const overdue =
      order.status === 'submitted' && this.server.now >= Date.parse(order.placed.respondBy!);
    if (overdue) {
      this.record(order, 'rejected');
      this.seen.add('expired');
    }
    return overdue;
  }

  async audit(): Promise<void> {
    const { server } = this;
    await expectSoundBooks(server);

    const balances = await server.rows<{ id: string; balance: number }>(
      sql`select id, points_balance::int as balance from users`,
    );
    const balanceById = new Map(balances.map(({ id, balance }) => [id, balance]));
    expect(this.everyone.map(({ person }) => balanceById.get(person.user.id))).toEqual(
      this.everyone.map(({ balance }) => balance),
    );

    expect(
      await server.rows(sql`select id, status, total, address is null as erased
        from orders where channel = 'online' order by number`),
    ).toEqual(
      this.orders.map((order) => ({
        id: order.placed.id,
        status: order.status,
        total: order.placed.total,
        erased:
          order.customer.deleted && this.live.has(order)
            ? expect.any(Boolean)
            : order.customer.deleted,
      })),
    );

    for (const { venue, stars } of this.kitchens) {
      const sum = stars.reduce((total, given) => total + given, 0);
      expect(await server.stranger.call(endpoints.venue, { params: venue.record })).toMatchObject({
        reviewCount: stars.length,
        ratingAvg: stars.length ? Math.round((sum * 10) / stars.length) / 10 : null,
      });
    }
  }
}
