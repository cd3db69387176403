import { toIso, type Address, type Cart } from '@yuzhny-stol/contract';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { jsonObject, jsonOne } from '../database/json';
import { orders } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { venueOperators, venues } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';
import { onlyRow } from '../database/queries';
import { menuOfCart, withMenu, type PricedVenue } from '../quotes/priced-venue';
import type { Buyer } from '../quotes/quote-cart';
import { storedVenueFields } from '../quotes/stored-venue';

export interface SubmitFacts {
  buyer: Buyer;
  account: { blocked: boolean; deleted: boolean };
  venue: PricedVenue | null;
  /** The order that this key has already made. */
  earlier: { id: string; requestHash: string | null; address: Address | null } | null;
}

const { placeholder } = sql;

const factsQuery = oncePer((db: Database) =>
  db
    .select({
      facts: jsonObject({
        balance: users.pointsBalance,
        blocked: users.blocked,
        deleted: sql<boolean>`${users.deletedAt} is not null`,
        ownVenue: sql<boolean>`exists(select from ${venueOperators}
          where ${venueOperators.userId} = ${users.id} and ${venueOperators.venueId} = ${placeholder('venueId')})`,
        earlier: jsonOne(
          { id: orders.id, requestHash: orders.requestHash, address: orders.address },
          sql`from ${orders}
            where ${orders.userId} = ${users.id} and ${orders.idempotencyKey} = ${placeholder('key')}`,
        ),
        venue: jsonOne(
          {
            menu: menuOfCart(placeholder('dishIds'), placeholder('optionIds')),
            ...storedVenueFields,
          },
          sql`from ${venues} where ${venues.id} = ${placeholder('venueId')}`,
        ),
      }),
    })
    .from(users)
    .where(eq(users.id, placeholder('userId')))
    .prepare('submit_facts'),
);

/** All that a submit depends on, from one snapshot of the database and never from a cache. */
export async function readSubmitFacts(
  db: Database,
  { userId, key, cart }: { userId: string; key: string; cart: Cart },
  now: number,
): Promise<SubmitFacts> {
  const dishIds = cart.lines.map((line) => line.dishId);
  const optionIds = cart.lines.flatMap((line) => line.optionIds ?? []);
  const values = { userId, key, venueId: cart.venueId, dishIds, optionIds, now: toIso(now) };
  const { venue, earlier, blocked, deleted, ...buyer } = onlyRow(
    await factsQuery(db).execute(values),
  ).facts;
  return {
    buyer,
    account: { blocked, deleted },
    earlier,
    venue: venue && withMenu(venue, venue.menu),
  };
}
