import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A record gets its history, and its fields their own versions, when it is first edited.
  await sql`
    alter table change_outcomes add column detail json;

    create table record_histories (
      team_id uuid not null references teams on delete cascade,
      record_key text collate "C" not null,
      history json not null,
      primary key (team_id, record_key)
    );

    create table reshapes (
      id uuid primary key,
      team_id uuid not null references teams on delete cascade,
      property_id text collate "C" not null,
      expires_at timestamptz not null,
      reshape json not null
    );
    create index on reshapes (team_id, property_id);

    create table team_commits (
      team_id uuid not null references teams on delete cascade,
      server_updated_at timestamptz not null,
      primary key (team_id, server_updated_at)
    );
    insert into team_commits select id, server_updated_at from teams;
  `.execute(database);
}
