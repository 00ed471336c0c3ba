import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code sees as epoch milliseconds. */
export const moment = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (at) => new Date(at).toISOString(),
  fromDriver: (stored) => new Date(stored).getTime(),
});
