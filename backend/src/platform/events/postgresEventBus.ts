import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from '../database/databaseSchema.ts';
import type { EventPublisher, EventSubscriber, TeamEvent } from './eventBus.ts';

const CHANNEL = 'team_events';
const RECONNECT_DELAY_MS = 250;
const PROBE_INTERVAL_MS = 10_000;

export function createPostgresEventPublisher(database: Database): EventPublisher {
  return {
    async publish(event) {
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(event)})`.execute(database);
    },
  };
}

/** Listens on a dedicated connection, which is reopened until the returned function is called. */
export async function subscribeToPostgresEvents(
  databaseUrl: string,
  logger: Logger,
  { handleEvent, handleReconnect }: EventSubscriber,
): Promise<() => Promise<void>> {
  let isSubscribed = true;
  let client: pg.Client;

  async function openConnection(): Promise<void> {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: PROBE_INTERVAL_MS,
      query_timeout: PROBE_INTERVAL_MS,
    });
    client = connection;
    connection.on('error', (error) => logger.warn({ err: error }, 'event connection lost'));
    connection.on('notification', ({ payload }) => handleEvent(JSON.parse(payload as string) as TeamEvent));
    try {
      await connection.connect();
      await connection.query(`listen ${CHANNEL}`);
    } catch (error) {
      await connection.end();
      throw error;
    }
    // A half-open connection reports no error until something is sent on it.
    const probeTimer = setInterval(() => connection.query('select 1').catch(() => connection.end()), PROBE_INTERVAL_MS);
    connection.once('end', () => {
      clearInterval(probeTimer);
      void reopenConnection();
    });
  }

  async function reopenConnection(): Promise<void> {
    while (isSubscribed) {
      try {
        await openConnection();
        return handleReconnect();
      } catch {
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  await openConnection();
  return async () => {
    isSubscribed = false;
    await client.end();
  };
}
