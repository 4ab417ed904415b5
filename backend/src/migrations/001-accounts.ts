import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table teams (
      id uuid primary key,
      name text not null,
      currency text not null,
      created_at timestamptz not null,
      server_updated_at timestamptz not null
    );

    create table users (
      id uuid primary key,
      email text not null unique,
      display_name text not null,
      password_hash text not null,
      team_id uuid references teams,
      role text check (role in ('admin', 'member')),
      created_at timestamptz not null default clock_timestamp(),
      check ((team_id is null) = (role is null))
    );
    create index on users (team_id);

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      generation integer not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table invitations (
      id uuid primary key,
      team_id uuid not null references teams on delete cascade,
      email text not null,
      invitation_code text not null,
      invited_by uuid not null,
      expires_at timestamptz not null
    );
    create index on invitations (team_id);
    create index on invitations (email);
  `.execute(database);
}
