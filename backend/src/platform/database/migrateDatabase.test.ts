import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { calculateBounds, WORLD_BOUNDS } from '@latvus/domain/geometry/bounds.ts';

import { createTemporaryDatabase, queryDatabase } from '../../../../dev/server/databases.ts';
import { createTemporaryDataDirectory } from '../../../../dev/server/localServer.ts';
import { ApiClient } from '../../../../dev/test/apiClient.ts';
import { createChange } from '../../../../dev/test/recordPayloads.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';

it('opens a database of release 1.0.0 whole, from two servers that start at once', async () => {
  const database = await createTemporaryDatabase();
  const dump = await readFile(new URL('../../test/fixtures/database-1.0.0.sql', import.meta.url), 'utf8');
  await queryDatabase(database.databaseUrl, dump);
  const [{ dumpTime }] = await queryDatabase(database.databaseUrl, 'select server_updated_at as "dumpTime" from teams');
  const environment = { DATA_DIRECTORY: await createTemporaryDataDirectory() };
  // This dump has no files, and a directory must have one of those that it lists.
  const [photo] = await queryDatabase(database.databaseUrl, 'select team_id, file_id from media');
  await mkdir(join(environment.DATA_DIRECTORY, 'teams', photo.team_id, 'media', photo.file_id), { recursive: true });
  const options = { environment, database: { ...database, drop: async () => {} }, clock: { now: () => dumpTime } };
  onTestFinished(database.drop);
  const servers = await Promise.all([startTestServer(options), startTestServer(options)]);
  for (const { stop } of servers) onTestFinished(stop);

  const anna = new ApiClient(servers[0].url);
  Object.assign(
    anna,
    await anna.requestBody('POST', '/auth/login', { email: 'anna@example.com', password: 'fixture password' }),
  );
  expect(await anna.requestBody('GET', '/team')).toMatchObject({
    team: { name: 'Metsätiimi', currency: 'EUR' },
    members: [
      { displayName: 'Anna', role: 'admin' },
      { displayName: 'Ben', role: 'member' },
    ],
    invitations: [{ email: 'cecilia@example.com' }],
  });

  const { records, overwriteNotices } = await anna.pullAll();
  const listRecords = (name: string) => records.filter(({ entity }) => entity === name).map(({ record }) => record);
  expect(listRecords('property')).toMatchObject([{ name: 'Kuusela', areaHa: 1.01 }]);
  expect(listRecords('compartment')).toMatchObject([
    { number: '2', deleted: true },
    { number: '1', note: 'Kuusikko åäö 🌲', ageYears: 70 },
  ]);
  expect(listRecords('damageRecord')).toMatchObject([{ type: 'storm', photoKeys: ['damage-photo'] }]);
  expect(listRecords('action')).toMatchObject([{ status: 'planned', volumeM3: 100 }]);
  expect(listRecords('proposal')).toMatchObject([
    { status: 'accepted', totalValue: 5_000, lines: [{ compartmentNumbers: ['1'] }] },
  ]);
  expect(listRecords('flightMission')).toMatchObject([{ state: 'uploading', uploadedPhotoCount: 1 }]);
  expect(listRecords('mapLayer')).toHaveLength(2);
  expect(overwriteNotices).toMatchObject([{ editorName: 'Ben', overwrittenRecord: { note: 'Overwritten' } }]);

  const { media, missions, layers } = servers[1].context.repositories;
  const { teamId } = anna.user;
  expect(await media.findByKey(teamId, 'damage-photo')).toMatchObject({ contentType: 'image/png' });
  expect(await missions.listPhotos(teamId, listRecords('flightMission')[0].id)).toMatchObject([
    { fileName: 'DJI_0001.JPG' },
  ]);
  expect(await layers.listImports(teamId)).toMatchObject([{ name: 'Team map', state: 'ready' }]);
  expect(await layers.listShared()).toMatchObject([{ name: 'Shared image' }]);

  const [, { id, geometry }] = listRecords('compartment');
  expect(await servers[1].context.repositories.records.listCompartmentBounds(teamId, [WORLD_BOUNDS])).toEqual([
    { id, bounds: calculateBounds(geometry) },
  ]);

  const repeatedChange = createChange('compartment', overwriteNotices[0].overwrittenRecord, { id: 'fixture-change' });
  expect((await anna.push([repeatedChange])).results).toMatchObject([
    { status: 'applied', record: listRecords('compartment')[1] },
  ]);
  for (const { entity, record } of records) {
    if (entity === 'mapLayer') continue;
    const { changeId, serverUpdatedAt, updatedBy, ...content } = record;
    expect(await anna.save(entity, record)).toMatchObject(content);
  }
});
