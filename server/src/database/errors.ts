import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, then SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown). */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|(08|53|57)\w{3})$/;

/** The pg driver raises these errors without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns the driver's error, without the SQL text and parameters that Drizzle adds. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns true when the same query may succeed once PostgreSQL accepts connections again. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  return 'code' in cause
    ? UNAVAILABLE_CODE_PATTERN.test(String(cause.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(cause.message);
}
