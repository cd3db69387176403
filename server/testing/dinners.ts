import {
  endpoints,
  type Dinner,
  type DinnerLine,
  type DinnerRequest,
  type Dinners,
  type Dish,
  type VenueDraft,
} from '@yuzhny-stol/contract';
import type { TestClient } from './test-client';
import type { TestServer } from './test-server';
import { TestVenue } from './test-venue';

/** A venue for each of these terms, all in one new city. */
export async function openStreet<const Terms extends readonly Partial<VenueDraft>[]>(
  server: TestServer,
  ...terms: Terms
): Promise<{ [Place in keyof Terms]: TestVenue }> {
  const venues: TestVenue[] = [];
  for (const fields of terms) {
    venues.push(await TestVenue.open(server, { ...fields, cityId: venues[0]?.record.cityId }));
  }
  return venues as { [Place in keyof Terms]: TestVenue };
}

export const margherita = (venue: TestVenue, price: number, portion = '30 см'): Promise<Dish> =>
  venue.dish(price, { name: 'Пицца Маргарита', portion });

export type Compared = Dinners & { at(venue: TestVenue): Dinner; order: string[] };

export async function compareDinner(
  client: TestClient,
  lines: DinnerLine[],
  rest: Omit<DinnerRequest, 'lines'> = {},
): Promise<Compared> {
  const answer = await client.call(endpoints.compareDinner, { body: { lines, ...rest } });
  return {
    ...answer,
    at: ({ id }) => answer.items.find(({ venue }) => venue.id === id)!,
    order: answer.items.map(({ venue }) => venue.id),
  };
}
