import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table layer_imports add column error_detail json, add column question json;
  `.execute(database);
}
