import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The record column is json, not jsonb: it is always read whole, and jsonb converts every coordinate to numeric.
  await sql`
    create table records (
      id text collate "C" not null,
      entity text collate "C" not null,
      team_id uuid not null references teams on delete cascade,
      property_id text collate "C",
      deleted boolean not null,
      area_m2 double precision,
      server_updated_at timestamptz not null,
      byte_count integer not null,
      record json not null,
      primary key (id, entity, team_id)
    ) with (toast_tuple_target = 8160);
    create index on records (team_id, server_updated_at);
    create index on records (team_id, entity, property_id);

    create table overwrite_notices (
      id uuid primary key,
      team_id uuid not null references teams on delete cascade,
      user_id uuid not null,
      server_updated_at timestamptz not null,
      expires_at timestamptz not null,
      notice json not null
    );
    create index on overwrite_notices (team_id, server_updated_at);

    create table change_outcomes (
      change_id text collate "C" not null,
      record_id text collate "C" not null,
      team_id uuid not null references teams on delete cascade,
      status text not null check (status in ('applied', 'overwritten', 'rejected')),
      message text,
      notice_id uuid,
      expires_at timestamptz not null,
      primary key (change_id, record_id, team_id)
    );

    create table media (
      team_id uuid not null references teams on delete cascade,
      key text not null,
      record_id uuid not null,
      file_id uuid not null,
      file_name text not null,
      content_type text not null,
      byte_count integer not null,
      sha256 text not null,
      referenced_at timestamptz not null,
      primary key (team_id, key)
    );
    create index on media (record_id, sha256);
  `.execute(database);
}
