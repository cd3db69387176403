import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { INSTANT_TYPE } from './columns';

// Nested records are built as JSON in SQL: one round trip, and V8 parses it faster than rows map.

type Fields = Record<string, PgColumn | SQL>;
export type RowOf<Selected extends Fields> = SelectResultFields<Selected>;

function jsonValue(field: PgColumn | SQL): SQL {
  return is(field, Column) && field.getSQLType() === INSTANT_TYPE
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

export function jsonObject<Selected extends Fields>(fields: Selected): SQL<RowOf<Selected>> {
  const pairs = Object.entries(fields).map(
    ([name, field]) => sql`${sql.raw(`'${name}'`)}, ${jsonValue(field)}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** `source` is the subquery from its `from` on. */
export function jsonOne<Selected extends Fields>(
  fields: Selected,
  source: SQL,
): SQL<RowOf<Selected> | null> {
  return sql`(select ${jsonObject(fields)} ${source})`;
}

export function jsonList<Selected extends Fields>(
  fields: Selected,
  source: SQL,
): SQL<RowOf<Selected>[]> {
  return sql`array_to_json(array(select ${jsonObject(fields)} ${source}))`;
}
