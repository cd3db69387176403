import { endpoints, type Order, type Review } from '@yuzhny-stol/contract';
import type { TestClient } from './test-client';
import { ADMIN_PHONE, type Person, type TestServer } from './test-server';
import { line, TestVenue } from './test-venue';

export const parts = [
  'stranger',
  'customer',
  'otherCustomer',
  'operator',
  'otherOperator',
  'admin',
] as const;
export type Part = (typeof parts)[number];

/** One of everybody, around one venue. Its orders are the customer's. */
export interface Cast {
  server: TestServer;
  people: Record<Part, TestClient>;
  customer: Person;
  venue: TestVenue;
  otherVenue: TestVenue;
  order(): Promise<Order>;
  deliveredOrder(): Promise<Order>;
  review(): Promise<Review>;
}

export async function assembleCast(server: TestServer): Promise<Cast> {
  // The last cast's administrator may have signed out, or deleted the account.
  server.admin = await server.person({ phone: ADMIN_PHONE });
  const venue = await TestVenue.open(server);
  const otherVenue = await TestVenue.open(server, { cityId: venue.record.cityId });
  const customer = await server.person();
  const people = {
    stranger: server.stranger,
    customer,
    otherCustomer: await server.person(),
    operator: venue.operator,
    otherOperator: otherVenue.operator,
    admin: server.admin,
  };
  const order = async () => venue.order(customer, [line(await venue.dish(450))]);
  const deliveredOrder = async () => venue.deliver(await order());
  const review = async () =>
    customer.call(endpoints.postReview, {
      body: { orderId: (await deliveredOrder()).id, stars: 1, text: 'Привезли холодным' },
    });
  return { server, people, customer, venue, otherVenue, order, deliveredOrder, review };
}
