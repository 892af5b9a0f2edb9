import { DatabaseUnreachableError } from './databases.js';

/** Replaces the stack trace of a missing PostgreSQL server with the one line that says what to set. */
export function exitIfUnreachable(error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
