import * as v from 'valibot';

const LOWERCASE_UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** Lowercase only, so that SQLite's text comparison agrees with PostgreSQL's `uuid`. */
export const idSchema = v.custom<string>(
  (input) => typeof input === 'string' && LOWERCASE_UUID_PATTERN.test(input),
  'Expected a lowercase UUID',
);

/** Epoch milliseconds. */
export const timestampSchema = v.custom<number>(
  (input) =>
    typeof input === 'number' && Number.isInteger(input) && input >= 0 && input <= MAX_TIMESTAMP,
  'Expected whole epoch milliseconds between the years 1970 and 9999',
);
