import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The id follows from the time of the first migration, so a restored dump of release 1.0.0 gets the same one again.
  // data_directory is null until a directory has been given the id.
  await sql`
    create table installation (
      is_singleton boolean primary key default true check (is_singleton),
      id uuid not null,
      data_directory text
    );
    insert into installation (id) select md5(min(timestamp))::uuid from kysely_migration;
  `.execute(database);
}
