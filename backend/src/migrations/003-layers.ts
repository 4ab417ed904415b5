import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table layer_imports (
      team_id uuid not null references teams on delete cascade,
      layer_id text not null,
      upload_id text not null,
      kind text not null,
      name text not null,
      state text not null check (state in ('processing', 'ready', 'failed')),
      progress_pct integer not null,
      error_message text,
      primary key (team_id, layer_id)
    );

    create table shared_layers (
      id uuid primary key,
      record json not null
    );
  `.execute(database);
}
