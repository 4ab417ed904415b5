import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table change_outcomes add column detail json;
  `.execute(database);
}
