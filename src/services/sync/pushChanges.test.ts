import { expect } from 'vitest';

import { pushChanges } from '@latvus/backend/services/sync/pushChanges.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';

import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
  createRectangle,
} from '../../../dev/test/recordPayloads.ts';
import { selectPropertySyncState, selectRecord } from '../../store/records/recordSelectors.ts';
import { saveRecords } from '../../store/records/recordThunks.ts';
import { selectSyncItems } from '../../store/records/syncItemSelectors.ts';
import { discardRejectedGroups, retryRejectedGroups, syncImmediately } from '../../store/records/syncThunks.ts';
import { test } from '../../store/test/teamFixture.ts';
import { waitFor } from '../../store/test/TestDevice.ts';

const PUSH_PATH = { pathPrefix: '/sync/push' };

async function countServerRecords(client, entity) {
  return (await client.pullAll()).records.filter((pulled) => pulled.entity === entity).length;
}

test('a reply lost after commit makes no duplicate and no self-conflict', async ({
  server,
  anna,
  property,
  device,
}) => {
  server.faults.add({ type: 'dropReply' }, { ...PUSH_PATH, count: 1 });
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id));
  await waitFor(() => expect(device.state.sync.tasks.push.failureCount).toBe(1));
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();

  await device.saveRecord('damageRecord', { ...damage, note: 'Second edit' });
  await device.restartApp();
  await device.completeSync();

  expect(device.status).toMatchObject({ pendingCount: 0, noticeCount: 0 });
  expect(await countServerRecords(anna, 'damageRecord')).toBe(1);
  expect(await anna.findRecord('damageRecord', damage.id)).toMatchObject({ note: 'Second edit' });
});

test('one invalid change among 50 lets 49 through, survives a pull, and can be retried', async ({
  anna,
  property,
  device,
}) => {
  const unknownProperty = createPropertyPayload();
  device.setConnected(false);
  const records = [];
  for (let index = 0; index < 50; index++) {
    records.push(
      await device.saveRecord('damageRecord', createDamagePayload(index === 20 ? unknownProperty.id : property.id)),
    );
  }
  await device.completeSync();
  await device.restartApp();
  await device.completeSync();

  expect(await countServerRecords(anna, 'damageRecord')).toBe(49);
  expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect(device.getRecord('damageRecord', records[20].id)).toEqual(records[20]);
  expect(selectPropertySyncState(device.state, unknownProperty.id)).toBe('rejected');
  const [item] = selectSyncItems(device.state);
  expect(item).toMatchObject({ type: 'rejectedGroup', message: 'The property was not found.' });

  await anna.save('property', unknownProperty);
  await device.dispatch(retryRejectedGroups([item.group.id]));
  await device.completeSync();
  expect(await countServerRecords(anna, 'damageRecord')).toBe(50);
  expect(selectSyncItems(device.state)).toEqual([]);
});

test('a note keeps emoji and åäö, and NUL does not block it', async ({ anna, compartment, device }) => {
  await device.saveRecord('compartment', { ...compartment, note: 'Tuulenkaato\0 🌲 åäö' });
  await device.completeSync();
  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ note: 'Tuulenkaato 🌲 åäö' });
});

test('fixing one record of a rejected split sends the whole split, without a conflict', async ({
  server,
  anna,
  compartment,
  device,
}) => {
  const newPart = createRecord('compartment', createCompartmentPayload(compartment.propertyId, { number: '2' }));
  const keptPart = { ...compartment, geometry: createRectangle(0, 0.5) };
  server.faults.add({ type: 'refuse' }, { ...PUSH_PATH, count: 1 });
  await device.dispatch(saveRecords([keptPart, newPart].map((record) => ({ entity: 'compartment', record }))));
  await waitFor(() => expect(device.status.rejectedCount).toBe(1));

  await device.saveRecord('compartment', { ...device.getRecord('compartment', newPart.id), number: '3' });
  await device.completeSync();

  expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 0, noticeCount: 0 });
  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ areaHa: 0.5 });
  expect(await anna.findRecord('compartment', newPart.id)).toMatchObject({ number: '3' });
});

test('retrying a rejected creation does not silently replace a later edit of the record', async ({
  server,
  anna,
  property,
  device,
}) => {
  server.faults.add({ type: 'refuse' }, { ...PUSH_PATH, count: 1 });
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id));
  await waitFor(() => expect(device.status.rejectedCount).toBe(1));
  await anna.save('damageRecord', { ...damage, note: 'Later' });

  await device.dispatch(retryRejectedGroups([...device.state.data.groups.keys()]));
  await device.completeSync();
  expect(device.status).toMatchObject({ rejectedCount: 0, noticeCount: 1 });
});

test('discarding a rejected edit shows the server version again', async ({ server, compartment, device }) => {
  server.faults.add({ type: 'refuse' }, PUSH_PATH);
  await device.saveRecord('compartment', { ...compartment, ageYears: 5 });
  await waitFor(() => expect(device.status.rejectedCount).toBe(1));
  expect(device.getRecord('compartment', compartment.id).ageYears).toBe(5);

  await device.dispatch(discardRejectedGroups([...device.state.data.groups.keys()]));
  expect(device.getRecord('compartment', compartment.id)).toEqual(compartment);
});

test('a batch that is refused for its size is split until it passes', async ({ server, anna, property, device }) => {
  device.setConnected(false);
  for (let index = 0; index < 8; index++) await device.saveRecord('damageRecord', createDamagePayload(property.id));
  server.faults.add({ type: 'refuse', status: 413 }, { ...PUSH_PATH, count: 2 });
  await device.completeSync();
  expect(await countServerRecords(anna, 'damageRecord')).toBe(8);
});

test.for([
  { trigger: 'a tap', resume: (device) => device.dispatch(syncImmediately()) },
  { trigger: 'a new save', resume: (device) => device.saveRecord('property', createPropertyPayload()) },
  {
    trigger: 'the next answer from the server',
    resume: (_device, anna) => anna.request('PATCH', '/team', { name: 'Renamed' }),
  },
  { trigger: 'foreground', resume: (device) => device.services.appLifecycle.enterForeground() },
  {
    trigger: 'reconnect',
    resume: (device) => [false, true].forEach((isConnected) => device.setConnected(isConnected)),
  },
])(
  'push pauses after 5 retries, still receives, and resumes on $trigger',
  async ({ resume }, { server, anna, property, compartment, device }) => {
    server.faults.add({ type: 'fail' }, PUSH_PATH);
    await device.saveRecord('damageRecord', createDamagePayload(property.id));
    for (let attemptCount = 1; attemptCount <= 6; attemptCount++) {
      await waitFor(() => expect(device.state.sync.tasks.push.failureCount).toBe(attemptCount));
      expect(device.status.isPaused).toBe(attemptCount === 6);
      // The live message also restarts the socket's idle timeout.
      const change = createChange('compartment', { id: compartment.id, siteClass: attemptCount });
      await pushChanges(server.context, anna.user, { changes: [change] });
      await waitFor(() => expect(device.getRecord('compartment', compartment.id).siteClass).toBe(attemptCount));
      // The poll falls within these delays. If it ended after the pause, it would cause one more attempt.
      await waitFor(() => expect(device.state.sync.tasks.pull.state).toBe('idle'));
      if (attemptCount < 6) device.advanceTime(16_000);
    }
    device.advanceTime(32_000);
    expect(device.state.sync.tasks.push).toMatchObject({ state: 'paused', failureCount: 6 });

    server.faults.clear();
    await resume(device, anna);
    await waitFor(() => expect(device.status).toMatchObject({ isPaused: false, pendingCount: 0 }));
  },
);

test('time without a network uses up no retries', async ({ property, device }) => {
  device.setConnected(false);
  await device.saveRecord('damageRecord', createDamagePayload(property.id));
  for (let tapCount = 0; tapCount < 10; tapCount++) {
    await device.dispatch(syncImmediately());
    device.advanceTime(60_000);
  }
  expect(device.state.sync.tasks.push.failureCount).toBe(0);
  expect(device.status).toMatchObject({ isOnline: false, isPaused: false, pendingCount: 1 });
});

test('a geometry keeps its identity through a push and a pull, until it changes', async ({
  anna,
  property,
  device,
}) => {
  const { id, geometry } = await device.saveRecord('compartment', createCompartmentPayload(property.id));
  async function receiveEdit(fields) {
    await device.completeSync();
    await anna.save('compartment', { ...(await anna.findRecord('compartment', id)), ...fields });
    await device.completeSync();
    return selectRecord(device.state, 'compartment', id);
  }

  const renumbered = await receiveEdit({ number: '7' });
  expect(renumbered.number).toBe('7');
  expect(renumbered.geometry).toBe(geometry);
  expect((await receiveEdit({ geometry: createRectangle(3) })).geometry).toEqual(createRectangle(3));
});
