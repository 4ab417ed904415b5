import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table mission_photos (
      team_id uuid not null,
      key text not null,
      metadata json not null,
      primary key (team_id, key),
      foreign key (team_id, key) references media on delete cascade
    );
  `.execute(database);
}
