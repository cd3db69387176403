import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

export const INSTANT_TYPE = 'timestamp (3) with time zone';

// Not `new Date`: in a zone such as Moscow's, an old date's offset has seconds, which that refuses.
const parseInstant: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

/** Read and written as ISO 8601 in UTC, the form that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: (value) => parseInstant(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
