import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../platform/database/databaseSchema.ts';
import type { PageLimits } from '../recordRepository.ts';

/** The right side of `column = any(values)`. Unlike `in`, it takes an array of any length as one parameter. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}

/** Returns the serverUpdatedAt at which the matching rows reach one of `limits`, or undefined if they reach neither. */
export async function findPageEnd(
  database: Database,
  tableName: 'records' | 'overwriteNotices',
  condition: RawBuilder<boolean>,
  limits: PageLimits,
): Promise<string | undefined> {
  const { rows } = await sql<{ serverUpdatedAt: string }>`
    select server_updated_at from (
      select server_updated_at, row_number() over page as record_count, sum(byte_count) over page as byte_count
      from ${sql.table(tableName)}
      where ${condition}
      window page as (order by server_updated_at rows unbounded preceding)
    ) as running_totals
    where record_count >= ${limits.recordCount} or byte_count >= ${limits.byteCount}
    order by server_updated_at
    limit 1
  `.execute(database);
  return rows.at(0)?.serverUpdatedAt;
}
