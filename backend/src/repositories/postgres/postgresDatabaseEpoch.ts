import { sql } from 'kysely';

import type { Database } from '../../platform/database/databaseSchema.ts';

/**
 * The epoch changes on restore without an operator's action. A restored dump has a new table oid, row xmin or cluster
 * identifier. A base backup, a promoted standby and a snapshot of a running server all start with unlogged tables empty.
 */
export async function getPostgresDatabaseEpoch(database: Database): Promise<string> {
  const { rows } = await sql<{ epoch: string }>`
    select md5(concat_ws(':', nonce, database_epoch.tableoid, database_epoch.xmin, system_identifier)) as epoch
    from database_epoch, pg_control_system()
  `.execute(database);
  if (rows.length > 0) return rows[0].epoch;
  await sql`insert into database_epoch default values on conflict do nothing`.execute(database);
  return getPostgresDatabaseEpoch(database);
}
