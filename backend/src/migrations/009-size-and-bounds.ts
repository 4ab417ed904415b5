import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Only undeleted compartments have bounds.
  await sql`
    alter table records
      add column west double precision,
      add column south double precision,
      add column east double precision,
      add column north double precision;
    update records set (west, south, east, north) = (
      select min((vertex -> 0)::float8), min((vertex -> 1)::float8), max((vertex -> 0)::float8), max((vertex -> 1)::float8)
      from jsonb_path_query((record -> 'geometry' -> 'coordinates')::jsonb, 'strict $.** ? (@[0].type() == "number")') as vertex
    ) where entity = 'compartment' and not deleted;
    create index on records (team_id, property_id, west, east, south, north) where west is not null;

    alter table overwrite_notices add column byte_count integer;
    update overwrite_notices set byte_count = octet_length(notice::text);
    alter table overwrite_notices alter column byte_count set not null;
  `.execute(database);
}
