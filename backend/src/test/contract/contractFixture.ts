import { afterAll, beforeAll, beforeEach } from 'vitest';

import type { Property } from '@latvus/domain/records/property.ts';

import type { ApiClient } from '../../../../dev/test/apiClient.ts';
import { createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { seedTeamClients } from '../../../../dev/test/seedTeamClients.ts';
import { startTestServer, type TestServer } from '../../../../dev/test/testServer.ts';
import { createLogger } from '../../platform/createLogger.ts';
import { DAY_MS } from '../../platform/durations.ts';

export const TOKEN_LIFETIME_DAYS = 100;

export interface ContractFixture {
  server: TestServer;
  /** The team's admin. */
  anna: ApiClient;
  ben: ApiClient;
  property: Property;
  logLines: string[];
  /** Added to the server's clock until the test ends. */
  clockOffsetDays: number;
}

export function getTimeMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

/** Starts one server for the enclosing suite, and gives each test a new team with one property. */
export function setUpContractFixture(storage: 'postgres' | 'memory'): ContractFixture {
  const fixture = { logLines: [] as string[], clockOffsetDays: 0 } as ContractFixture;
  beforeAll(async () => {
    fixture.server = await startTestServer({
      storage,
      hasWorker: true,
      clock: { now: () => new Date(Date.now() + fixture.clockOffsetDays * DAY_MS) },
      tokenLifetimeSeconds: (TOKEN_LIFETIME_DAYS * DAY_MS) / 1000,
      logger: createLogger('info', { write: (line) => fixture.logLines.push(line) }),
    });
  });
  beforeEach(async () => {
    Object.assign(fixture, { logLines: [], clockOffsetDays: 0 });
    [fixture.anna, fixture.ben] = await seedTeamClients(fixture.server, ['Anna', 'Ben']);
    fixture.property = await fixture.anna.save(
      'property',
      createPropertyPayload({ updatedAt: getTimeMinutesAgo(120) }),
    );
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}
