import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create unlogged table database_epoch (
      is_singleton boolean primary key default true check (is_singleton),
      nonce uuid not null default gen_random_uuid()
    );

    -- The columns, in this order, are those that rate-limiter-flexible expects.
    create unlogged table rate_limits (
      key text primary key,
      points integer not null default 0,
      expire bigint
    );

    create table worker_heartbeats (
      worker_id text primary key,
      expires_at timestamptz not null
    );
  `.execute(database);
}
