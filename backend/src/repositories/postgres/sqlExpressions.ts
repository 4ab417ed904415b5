import { type RawBuilder, sql } from 'kysely';

/** The right side of `column = any(values)`. Unlike `in`, it takes an array of any length as one parameter. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}
