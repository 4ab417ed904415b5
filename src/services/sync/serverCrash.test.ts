import { rm } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createRecord } from '@latvus/domain/records/createRecord.ts';

import { createTemporaryDatabase, queryDatabase } from '../../../dev/server/databases.ts';
import { createTemporaryDataDirectory } from '../../../dev/server/localServer.ts';
import { spawnServer } from '../../../dev/server/spawnServer.ts';
import { createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { createCompartmentPayload, createPropertyPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { importRecords } from '../../store/records/recordThunks.ts';
import { openDevice, waitFor } from '../../store/test/TestDevice.ts';

const COMPARTMENT_COUNT = 700;

// Holds the push that contains the last compartment inside its transaction, after its records are written.
const DELAY_TRIGGER_SQL = `
  create function delay_push() returns trigger language plpgsql as $$
    begin
      if (select count(*) from records) > ${COMPARTMENT_COUNT} then perform pg_sleep(100); end if;
      return null;
    end $$;
  create trigger delay_push after insert on records execute function delay_push()`;
const SLEEPING_SESSIONS_SQL = "from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'";

test('a backend that is killed in the middle of a push loses and duplicates nothing', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const options = { databaseUrl, dataDirectory: await createTemporaryDataDirectory(), role: 'api' };
  let server = await spawnServer(options);
  onTestFinished(async () => {
    await server.kill();
    await drop();
    await rm(options.dataDirectory, { recursive: true });
  });
  const anna = await createTeamAdmin(server.url);
  const property = await anna.save('property', createPropertyPayload());
  const device = await openDevice(anna);
  await queryDatabase(databaseUrl, DELAY_TRIGGER_SQL);

  const edits = Array.from({ length: COMPARTMENT_COUNT }, (_, index) => ({
    entity: 'compartment',
    record: createRecord('compartment', createCompartmentPayload(property.id, { geometry: createRectangle(index) })),
  }));
  await device.dispatch(importRecords(edits));
  await waitFor(async () =>
    expect(await queryDatabase(databaseUrl, `select pid ${SLEEPING_SESSIONS_SQL}`)).toHaveLength(1),
  );
  await server.kill();
  await waitFor(() => expect(device.status).toMatchObject({ isOnline: false, pendingCount: 200 }));

  await queryDatabase(databaseUrl, `select pg_cancel_backend(pid) ${SLEEPING_SESSIONS_SQL}`);
  await queryDatabase(databaseUrl, 'drop trigger delay_push on records');
  server = await spawnServer({ ...options, port: Number(new URL(server.url).port) });
  device.advanceTime(1000);

  await waitFor(() =>
    expect(device.status).toMatchObject({ isOnline: true, pendingCount: 0, rejectedCount: 0, noticeCount: 0 }),
  );
  expect((await anna.pullAll()).records).toHaveLength(COMPARTMENT_COUNT + 1);
});
