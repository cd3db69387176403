import { customType } from 'drizzle-orm/pg-core';

export const INSTANT_TYPE = 'timestamp (3) with time zone';

/** Read and written as ISO 8601 in UTC, the form that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});
