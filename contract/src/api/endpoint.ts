import { z } from 'zod';
import { idempotencyKeyField, idField } from '../input/fields';

/**
 * `optional` needs no token, but reads one that is sent. `operator` means an operator of any
 * venue; the call itself checks which.
 */
export type Access = 'public' | 'optional' | 'user' | 'operator' | 'admin';

/** One HTTP call. The server mounts it, the app calls it, and OpenAPI describes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`: a multipart form with one file of at most this many bytes. */
  uploadLimit?: number;
  response: z.ZodType;
  /** 200 unless it says otherwise. */
  status?: 201;
}

type Part = 'params' | 'query' | 'headers' | 'body';

/** The parts of a request that the endpoint declares, once parsed. */
export type EndpointInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type EndpointResult<E extends Endpoint> = z.output<E['response']>;

export const byId = z.object({ id: idField });
/** The headers of a staff call that creates a record. With a key, a retry creates no second one. */
export const retryable = z.object({ 'idempotency-key': idempotencyKeyField.optional() });
export const nothing = z.object({});

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const paged = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export function numberInQuery(field: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value ? Number(value) : value),
    field,
  );
}

/** Takes `a,b` as well as a repeated parameter. */
export function listInQuery<List extends z.ZodArray>(list: List): z.ZodType<z.output<List>> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? value.split(',').filter(Boolean) : value),
    list,
  );
}
