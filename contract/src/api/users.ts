import { z } from 'zod';
import { nameField, reasonField } from '../input/fields';
import { pointsEntrySchema } from '../records/points';
import { count, id } from '../records/shared';
import { administeredUserSchema } from '../records/user';
import { byId, listOf, paged, pageOf, type Endpoint } from './endpoint';

/** Top earners are counted over so many days, back from now. */
export const EARNING_DAYS = 7;

const blockingSchema = z.object({ blocked: z.boolean(), reason: reasonField.nullish() });
export type Blocking = z.infer<typeof blockingSchema>;

const earnerSchema = z.object({
  user: administeredUserSchema,
  points: count,
  /** The venues that gave the most, first. */
  venues: z.array(z.object({ id, name: z.string(), points: count, orders: count })),
});
export type Earner = z.infer<typeof earnerSchema>;

export const userEndpoints = {
  findUsers: {
    method: 'GET',
    path: '/admin/users',
    summary: 'The user with this phone, or the one who placed the order with this number',
    access: 'admin',
    query: z.object({ q: nameField }),
    response: listOf(administeredUserSchema),
  },
  topEarners: {
    method: 'GET',
    path: '/admin/top-earners',
    summary: `The users who earned the most points in the last ${EARNING_DAYS} days, and where`,
    access: 'admin',
    response: listOf(earnerSchema),
  },
  administeredUser: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'A user',
    access: 'admin',
    params: byId,
    response: administeredUserSchema,
  },
  userLedger: {
    method: 'GET',
    path: '/admin/users/:id/ledger',
    summary: "A user's points entries, newest first",
    access: 'admin',
    params: byId,
    query: paged,
    response: pageOf(pointsEntrySchema),
  },
  blockUser: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Bar a user from ordering and reviewing, or lift the block; the user sees the reason',
    access: 'admin',
    params: byId,
    body: blockingSchema,
    response: administeredUserSchema,
  },
} as const satisfies Record<string, Endpoint>;
