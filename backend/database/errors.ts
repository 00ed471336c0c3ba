import { DrizzleQueryError } from 'drizzle-orm';

/** The error to show or log. Drizzle's own quotes the query's parameters, and Node's for a host with several addresses is blank. */
export function plainError(error: Error): Error {
  if (error instanceof DrizzleQueryError) return plainError(error.cause ?? new Error('A query failed.'));
  return error instanceof AggregateError ? (error.errors[0] ?? error) : error;
}
