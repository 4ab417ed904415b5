import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // data_directory is null until a directory has been given the id.
  await sql`
    create table installation (
      is_singleton boolean primary key default true check (is_singleton),
      id uuid not null default gen_random_uuid(),
      data_directory text
    );
    insert into installation default values;
  `.execute(database);
}
