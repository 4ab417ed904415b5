import { describe, expect } from 'vitest';

import {
  createActionPayload,
  createChange,
  createDamagePayload,
  createProposalPayload,
} from '../../../dev/test/recordPayloads.ts';
import { restoreLostValues, selectCanRestore } from '../../store/records/noticeThunks.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { advanceClocks, editConcurrently, SYNC_ORDERS, syncInOrder } from '../../store/test/offlineEdits.ts';
import { createStripPolygon } from '../../store/test/simulation/landStrip.ts';
import { getEdge, test } from '../../store/test/stripFixture.ts';

describe.for(SYNC_ORDERS)('when the %s edit syncs first', (order) => {
  test('of two equal merges the earlier loses whole', async ({ team }) => {
    const { anna, ben, device } = team;
    await editConcurrently(
      team,
      order,
      () => anna.saveMerge('1', '2'),
      () => ben.saveMerge('1', '2'),
    );
    expect([anna.getLayout(), anna.listNoticedNumbers(), ben.listNoticedNumbers()]).toEqual([
      { 1: [0, 60] },
      [['1', '2']],
      [],
    ]);
    expect(selectNoticeGroups(device.state)[0].flatMap(({ lostFields }) => lostFields)).toContain('deleted');
  });

  test('a merge and a later age both apply', async ({ team }) => {
    const { anna, ben } = team;
    await editConcurrently(
      team,
      order,
      () => anna.saveMerge('1', '2'),
      () => ben.saveDetails('1', { ageYears: 90 }),
    );
    expect(ben.getLayout()).toEqual({ 1: [0, 60] });
    expect(anna.findCompartment('1').ageYears).toBe(90);
  });

  test('a later volume of the largest part goes to a notice, not to the whole of a merge', async ({ team }) => {
    const { anna, ben, benDevice } = team;
    await anna.saveDetails('1', { volumeM3Ha: 300 });
    await anna.saveDetails('2', { volumeM3Ha: 0 });
    await editConcurrently(
      team,
      order,
      () => anna.saveMerge('1', '2'),
      () => ben.saveDetails('1', { volumeM3Ha: 330, note: 'Wet' }),
    );
    expect(ben.findCompartment('1')).toMatchObject({ volumeM3Ha: expect.closeTo(200), note: 'Wet' });
    expect(selectNoticeGroups(benDevice.state)).toMatchObject([[{ overwrittenRecord: { volumeM3Ha: 330 } }]]);
    expect(anna.listNoticedNumbers()).toEqual([]);

    await benDevice.dispatch(restoreLostValues(selectNoticeGroups(benDevice.state)[0]));
    await syncInOrder([benDevice, team.device]);
    expect([anna.getLayout(), anna.findCompartment('1').volumeM3Ha]).toEqual([{ 1: [0, 60] }, 330]);
  });

  test('a split and a later age both apply, and nobody is told', async ({ team }) => {
    const { anna, ben } = team;
    await editConcurrently(
      team,
      order,
      () => anna.saveSplit('1', 30),
      () => ben.saveDetails('1', { ageYears: 90 }),
    );
    expect(ben.getLayout()).toEqual({ 1: [0, 30], 3: [30, 40], 2: [40, 60] });
    expect(anna.findCompartment('1').ageYears).toBe(90);
    expect([anna.listNoticedNumbers(), ben.listNoticedNumbers()]).toEqual([[], []]);
  });

  test('the details of a compartment that was merged away go to a notice that names the merged one', async ({
    team,
  }) => {
    const { anna, ben, benDevice } = team;
    await editConcurrently(
      team,
      order,
      () => anna.saveMerge('1', '2'),
      () => ben.saveDetails('2', { note: 'Wet' }),
    );
    expect(ben.getLayout()).toEqual({ 1: [0, 60] });
    const groups = selectNoticeGroups(benDevice.state);
    expect(groups).toMatchObject([[{ mergedInto: { number: '1' }, overwrittenRecord: { note: 'Wet' } }]]);
    expect(selectCanRestore(benDevice.state, groups[0])).toBe(false);
  });

  test('a later boundary reverts a shared edge whole, and Restore brings it back whole', async ({ team }) => {
    const { anna, ben, device, benDevice } = team;
    await editConcurrently(
      team,
      order,
      () => anna.saveLayout({ 1: [0, 30], 2: [30, 60] }),
      () => ben.saveLayout({ 1: [5, 40] }),
    );
    expect(anna.getLayout()).toEqual({ 1: [5, 40], 2: [40, 60] });
    expect([anna.listNoticedNumbers(), ben.listNoticedNumbers()]).toEqual([[['1', '2']], []]);

    await device.dispatch(restoreLostValues(selectNoticeGroups(device.state)[0]));
    await syncInOrder([device, benDevice]);
    expect(ben.getLayout()).toEqual({ 1: [0, 30], 2: [30, 60] });
    expect([anna.listNoticedNumbers(), ben.listNoticedNumbers()]).toEqual([[['1', '2']], [['1']]]);
  });

  test('a later boundary reverts a merge with its values', async ({ team }) => {
    const { anna, ben } = team;
    await anna.saveDetails('2', { volumeM3Ha: 20 });
    await editConcurrently(
      team,
      order,
      () => anna.saveMerge('1', '2'),
      () => ben.saveLayout({ 2: [40, 70] }),
    );
    expect(anna.getLayout()).toEqual({ 1: [0, 40], 2: [40, 70] });
    expect(['1', '2'].map((number) => anna.findCompartment(number).volumeM3Ha)).toEqual([200, 20]);
    expect(anna.listNoticedNumbers()).toEqual([['1', '2']]);
  });

  test('a later boundary reverts a split with its links, and Restore brings both back', async ({ team }) => {
    const { anna, ben, device, benDevice, propertyId } = team;
    const { id } = anna.findCompartment('1');
    const action = await device.saveRecord('action', createActionPayload(propertyId, { compartmentIds: [id] }));
    const damage = createDamagePayload(propertyId, {
      geometry: { type: 'Point', coordinates: [getEdge(35), 60.0005] },
    });
    async function splitAndMarkDamage() {
      await anna.saveSplit('1', 30);
      await device.saveRecord('damageRecord', { ...damage, compartmentId: anna.findCompartment('3').id });
    }
    await editConcurrently(team, order, splitAndMarkDamage, () => ben.saveLayout({ 1: [5, 40] }));
    expect(anna.getLayout()).toEqual({ 1: [5, 40], 2: [40, 60] });
    expect(anna.listNoticedNumbers()).toEqual([['1', '3']]);
    expect(device.getRecord('action', action.id).compartmentIds).toEqual([id]);
    expect(device.getRecord('damageRecord', damage.id).compartmentId).toBe(id);

    await device.dispatch(restoreLostValues(selectNoticeGroups(device.state)[0]));
    await syncInOrder([device, benDevice]);
    expect(ben.getLayout()).toEqual({ 1: [0, 30], 3: [30, 40], 2: [40, 60] });
    const partId = ben.findCompartment('3').id;
    expect(benDevice.getRecord('action', action.id).compartmentIds).toEqual([id, partId]);
    expect(benDevice.getRecord('damageRecord', damage.id).compartmentId).toBe(partId);
  });

  test('the details that were saved with a boundary apply although the boundary loses', async ({ team }) => {
    const { anna, ben, device } = team;
    const fields = { geometry: createStripPolygon(getEdge(10), getEdge(40)), note: 'Wet' };
    await editConcurrently(
      team,
      order,
      () => anna.saveDetails('1', fields),
      () => ben.saveLayout({ 1: [5, 40] }),
    );
    expect([anna.getLayout()[1], anna.findCompartment('1').note]).toEqual([[5, 40], 'Wet']);
    expect(selectNoticeGroups(device.state)).toMatchObject([[{ lostFields: ['geometry', 'layoutChanges'] }]]);
  });
});

test('a reshape that builds on one that lost brings it back whole', async ({ team }) => {
  const { anna, ben, device, benDevice } = team;
  await editConcurrently(
    team,
    'later',
    () => anna.saveLayout({ 1: [0, 30], 2: [30, 60] }),
    async () => {
      await ben.saveLayout({ 1: [5, 40] });
      device.clockErrorMs += 30_000;
      await anna.saveLayout({ 1: [10, 30] });
    },
  );
  expect(ben.getLayout()).toEqual({ 1: [10, 30], 2: [30, 60] });
  expect([device.status.noticeCount, benDevice.status.noticeCount]).toEqual([0, 1]);
});

test.for(['split', 'sent in a proposal'])(
  'a split whose result has been %s stands against a later boundary',
  async (use, { team }) => {
    const { anna, ben, device, propertyId } = team;
    async function splitAndUseResult() {
      await anna.saveSplit('1', 30);
      if (use === 'split') return anna.saveSplit('3', 36);
      const action = await device.saveRecord(
        'action',
        createActionPayload(propertyId, { compartmentIds: [anna.findCompartment('3').id] }),
      );
      return device.saveRecord(
        'proposal',
        createProposalPayload(propertyId, { actionIds: [action.id], status: 'sent' }),
      );
    }
    await editConcurrently(team, 'earlier', splitAndUseResult, () => ben.saveLayout({ 1: [5, 40] }));
    expect(ben.getLayout()[1]).toEqual([0, 30]);
    expect([anna.listNoticedNumbers(), ben.listNoticedNumbers()]).toEqual([[], [['1']]]);
  },
);

test('a boundary that is pushed without a base, and keeps a moved shared edge, does not revert it', async ({
  team,
  ben,
}) => {
  const { anna, device } = team;
  await anna.saveLayout({ 1: [0, 42], 2: [42, 60] });
  await device.completeSync();
  const geometry = createStripPolygon(getEdge(3), getEdge(42));
  const payload = { id: anna.findCompartment('1').id, geometry };
  await ben.push([createChange('compartment', payload, { baseChangeId: null })]);
  await device.completeSync();
  expect([anna.getLayout()[1], anna.getLayout()[2]]).toEqual([
    [3, 42],
    [42, 60],
  ]);
});

test('Restore is refused until all notices of a lost shared edge have arrived', async ({ team }) => {
  const { anna, ben, device } = team;
  await editConcurrently(
    team,
    'earlier',
    () => anna.saveLayout({ 1: [0, 30], 2: [30, 60] }),
    () => ben.saveLayout({ 1: [5, 40] }),
  );
  const [notices] = selectNoticeGroups(device.state);
  await expect(device.dispatch(restoreLostValues(notices.slice(1)))).rejects.toMatchObject({ code: 'noticesMissing' });
  await device.dispatch(restoreLostValues(notices));
  expect(anna.getLayout()).toEqual({ 1: [0, 30], 2: [30, 60] });
});

test('a boundary that lost to a merge returns with the details that were saved with it', async ({ team }) => {
  const { server, anna, ben, device, benDevice } = team;
  await benDevice.completeSync();
  benDevice.setConnected(false);
  const edits = [
    () => ben.saveDetails('2', { note: 'Wet', geometry: createStripPolygon(getEdge(40), getEdge(70)) }),
    () => anna.saveMerge('1', '2'),
    () => ben.saveLayout({ 2: [40, 80] }),
  ];
  for (const saveEdit of edits) {
    await saveEdit();
    advanceClocks(server, [device, benDevice], 60_000);
  }
  await syncInOrder([device, benDevice]);
  expect([anna.getLayout(), anna.findCompartment('2').note]).toEqual([{ 1: [0, 40], 2: [40, 80] }, 'Wet']);
});

test('a split after a form has revived a merged-away compartment builds on the boundary that it shows', async ({
  team,
}) => {
  const { anna, device } = team;
  const opened = anna.findCompartment('2');
  await anna.saveLayout({ 1: [0, 50], 2: [50, 60] });
  await anna.saveMerge('1', '2');
  await device.completeSync();
  device.setConnected(false);
  const current = selectRecordVersion(device.state, 'compartment', opened.id);
  await device.saveRecord('compartment', { ...current, deleted: false, note: 'Wet', changeId: opened.changeId });
  await anna.saveSplit('2', 56);
  await device.completeSync();
  expect(anna.getLayout()).toEqual({ 1: [0, 50], 2: [50, 56], 3: [56, 60] });
});
