import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { findDivergedLines } from '@latvus/domain/proposals/reservations.ts';
import { getActionGround } from '@latvus/domain/timber/actionGround.ts';

import { createRectangle } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment } from '../compartments/boundaryThunks.ts';
import { deleteCompartment } from '../compartments/compartmentThunks.ts';
import { restoreLostValues } from '../records/noticeThunks.ts';
import { createSortedCompartmentPayload } from '../test/offerFixture.ts';
import { editConcurrently, saveFields, splitAt, SYNC_ORDERS, syncInOrder } from '../test/offlineEdits.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { assertValues, readTotals } from '../test/timber/timberTotals.ts';
import { createPrefilledAction, saveActions } from './actionThunks.ts';
import { selectCompartments, selectPlanLookup, selectProposals } from './planSelectors.ts';
import { advanceProposal, createProposal } from './proposalThunks.ts';
import { selectTimberLookup } from './timberSelectors.ts';

const test = teamTest.extend({
  compartment: async ({ anna, property }, provide) =>
    provide(await anna.save('compartment', createSortedCompartmentPayload(property.id, 0))),
  /** A thinning of 91 m³ on a compartment of 300 m³/ha, beside a larger one. */
  scenario: async ({ server, anna, device, benDevice, compartment }, provide) => {
    const { id, propertyId } = compartment;
    const payload = { ...createSortedCompartmentPayload(propertyId, 1), geometry: createRectangle(1, 2) };
    const neighbour = await anna.save('compartment', payload);
    const fields = { id: randomUUID(), propertyId, compartmentIds: [id], type: 'thinning' };
    await device.dispatch(saveActions([createPrefilledAction(device.state, fields)]));
    await syncInOrder([device, benDevice]);
    const getAction = (phone) => phone.getRecord('action', fields.id);
    await provide({
      server,
      device,
      benDevice,
      compartment,
      neighbour,
      getAction,
      editAction: (phone, changes) => phone.dispatch(saveActions([{ ...getAction(phone), ...changes }])),
      listVolumes: () =>
        [compartment, neighbour]
          .map(selectTimberLookup(benDevice.state, propertyId))
          .map(({ volumeM3Ha }) => Math.round(volumeM3Ha)),
    });
  },
});

async function restoreNotices({ device, benDevice }) {
  const notices = [...device.state.data.notices.values()];
  expect(notices).not.toEqual([]);
  await device.dispatch(restoreLostValues(notices));
  await syncInOrder([device, benDevice]);
}

/** Leaves no open action, and 100 m³/ha in the neighbour. */
async function setUnequalVolumes({ device, neighbour, editAction }) {
  await editAction(device, { status: 'cancelled' });
  await saveFields(device, 'compartment', neighbour, { volumeM3Ha: 100 });
}

function recordCutting(device, { id, propertyId }, type) {
  const fields = { id: randomUUID(), propertyId, compartmentIds: [id], type, status: 'done' };
  return device.dispatch(saveActions([createPrefilledAction(device.state, fields)]));
}

async function sellAction({ device, benDevice, getAction }) {
  const { id } = await device.dispatch(createProposal([getAction(device)]));
  await device.dispatch(advanceProposal(id, 'accepted'));
  await syncInOrder([device, benDevice]);
}

function assertSoldGroundKept({ device, benDevice, compartment: { propertyId, areaM2 }, getAction }) {
  for (const phone of [device, benDevice]) {
    expect(phone.status.rejectedCount).toBe(0);
    const ground = getActionGround(getAction(phone), selectCompartments(phone.state, propertyId));
    expect(sumAreaM2(ground)).toBeCloseTo(areaM2, 0);
    const [proposal] = selectProposals(phone.state, propertyId);
    expect(findDivergedLines(proposal, selectPlanLookup(phone.state, propertyId)).changedLines).toEqual([]);
  }
}

describe.for(SYNC_ORDERS)('when the %s edit syncs first', (order) => {
  test('restoring a lost completion subtracts its timber', async ({ scenario, device, benDevice }) => {
    await editConcurrently(
      scenario,
      order,
      () => scenario.editAction(device, { status: 'done' }),
      () => scenario.editAction(benDevice, { status: 'cancelled' }),
    );
    expect(scenario.listVolumes()).toEqual([300, 300]);
    await restoreNotices(scenario);
    expect(scenario.listVolumes()).toEqual([210, 300]);
  });

  test('a corrected date that wins against a reopening keeps the timber subtracted', async ({
    scenario,
    device,
    benDevice,
  }) => {
    await scenario.editAction(device, { status: 'done' });
    await editConcurrently(
      scenario,
      order,
      () => scenario.editAction(device, { status: 'planned' }),
      () => scenario.editAction(benDevice, { completedAt: new Date().toISOString() }),
    );
    expect(scenario.getAction(device).status).toBe('done');
    expect(scenario.listVolumes()).toEqual([210, 300]);
  });

  test('a cutting that is moved while it is marked done is subtracted from its new ground', async ({
    scenario,
    device,
    benDevice,
  }) => {
    await editConcurrently(
      scenario,
      order,
      () => scenario.editAction(device, { status: 'done' }),
      () => scenario.editAction(benDevice, { compartmentIds: [scenario.neighbour.id] }),
    );
    const volumeM3Ha = 300 - (91 * 10_000) / scenario.neighbour.areaM2;
    expect(scenario.listVolumes()).toEqual([300, Math.round(volumeM3Ha)]);
  });

  test.for(['split', 'merge'])('the same %s on two phones counts once', async (kind, { scenario }) => {
    const { device, benDevice, compartment, neighbour } = scenario;
    const reshape = (phone) =>
      kind === 'split'
        ? splitAt(phone, compartment, 24.0004)
        : phone.dispatch(saveMergedCompartment([compartment, neighbour]));
    const expectedTotals = readTotals(device, compartment.propertyId);
    await editConcurrently(
      scenario,
      order,
      () => reshape(device),
      () => reshape(benDevice),
    );
    expect(selectCompartments(device.state, compartment.propertyId)).toHaveLength(kind === 'split' ? 3 : 1);
    assertValues(1, readTotals(device, compartment.propertyId), expectedTotals);
    await restoreNotices(scenario);
    assertValues(1, readTotals(device, compartment.propertyId), expectedTotals);
  });

  test('a felling on a merge that a colleague made too keeps its ground', async ({ scenario }) => {
    const { device, benDevice, compartment, neighbour } = scenario;
    const mergeParts = (phone) => phone.dispatch(saveMergedCompartment([compartment, neighbour]));
    await editConcurrently(
      scenario,
      order,
      () => mergeParts(device).then(() => recordCutting(device, neighbour, 'finalFelling')),
      () => mergeParts(benDevice),
    );
    assertValues(1, readTotals(benDevice, compartment.propertyId), { timber: 0 });
  });

  test('a merge conflicts whole with a split that was merged back', async ({ scenario }) => {
    const { device, benDevice, compartment, neighbour } = scenario;
    await setUnequalVolumes(scenario);
    const expectedTotals = readTotals(device, compartment.propertyId);
    await editConcurrently(
      scenario,
      order,
      () => device.dispatch(saveMergedCompartment([compartment, neighbour])),
      async () => {
        await splitAt(benDevice, neighbour, 24.003);
        const parts = selectCompartments(benDevice.state, neighbour.propertyId).filter(
          ({ id }) => id !== compartment.id,
        );
        await benDevice.dispatch(saveMergedCompartment(parts));
        await saveFields(benDevice, 'compartment', neighbour, { geometry: neighbour.geometry });
      },
    );
    assertValues(1, readTotals(device, compartment.propertyId), expectedTotals);
  });

  test("a felling made during a colleague's merge takes only the timber of its own part", async ({ scenario }) => {
    const { device, benDevice, compartment, neighbour } = scenario;
    await setUnequalVolumes(scenario);
    await editConcurrently(
      scenario,
      order,
      () => recordCutting(device, compartment, 'finalFelling'),
      () => benDevice.dispatch(saveMergedCompartment([compartment, neighbour])),
    );
    assertValues(1, readTotals(benDevice, compartment.propertyId), { timber: neighbour.areaM2 / 100 });
  });

  test.for(['thinning', 'finalFelling'])('a %s on a merge that loses keeps its timber', async (type, { scenario }) => {
    const { device, benDevice, compartment, neighbour } = scenario;
    await setUnequalVolumes(scenario);
    let expectedTotals;
    await editConcurrently(
      scenario,
      order,
      async () => {
        await device.dispatch(saveMergedCompartment([compartment, neighbour]));
        await recordCutting(device, neighbour, type);
        expectedTotals = readTotals(device, compartment.propertyId);
      },
      () => splitAt(benDevice, compartment, 24.0004),
    );
    expect(selectCompartments(device.state, compartment.propertyId)).toHaveLength(3);
    assertValues(1, readTotals(benDevice, compartment.propertyId), expectedTotals);
    await restoreNotices(scenario);
    expect(selectCompartments(device.state, compartment.propertyId)).toHaveLength(1);
    assertValues(1, readTotals(benDevice, compartment.propertyId), expectedTotals);
  });

  test.for([0, 1])('a felling of part %d of a split that loses keeps its ground', async (partIndex, { scenario }) => {
    const { device, benDevice, compartment } = scenario;
    let expectedTotals;
    await editConcurrently(
      scenario,
      order,
      async () => {
        await splitAt(device, compartment, 24.0004);
        const id = scenario.getAction(device).compartmentIds[partIndex];
        await recordCutting(device, { ...compartment, id }, 'finalFelling');
        expectedTotals = readTotals(device, compartment.propertyId);
      },
      () => splitAt(benDevice, compartment, 24.0014),
    );
    assertValues(1, readTotals(benDevice, compartment.propertyId), expectedTotals);
  });

  test.for(['split', 'merge'])('a lost %s of sold ground can be restored', async (kind, { scenario }) => {
    const { device, benDevice, compartment, neighbour } = scenario;
    await sellAction(scenario);
    await editConcurrently(
      scenario,
      order,
      () =>
        kind === 'split'
          ? splitAt(device, compartment, 24.0004)
          : device.dispatch(saveMergedCompartment([compartment, neighbour])),
      () => splitAt(benDevice, compartment, 24.0014),
    );
    assertSoldGroundKept(scenario);
    await restoreNotices(scenario);
    assertSoldGroundKept(scenario);
  });
});

test('a reopened cutting that a client completes without removals changes no value', async ({
  scenario,
  anna,
  device,
  benDevice,
}) => {
  for (const status of ['done', 'planned']) await scenario.editAction(device, { status });
  await device.completeSync();
  await anna.save('action', { id: scenario.getAction(device).id, status: 'done' });
  await benDevice.completeSync();
  expect(scenario.listVolumes()).toEqual([300, 300]);
});

test('deleting a split-off part of sold ground can be undone', async ({ scenario, device, benDevice, compartment }) => {
  await scenario.editAction(device, { cost: 900 });
  await sellAction(scenario);
  await splitAt(device, compartment, 24.0006);
  const { compartmentIds, assortments, cost } = scenario.getAction(device);
  const undoDelete = await device.dispatch(deleteCompartment(device.getRecord('compartment', compartmentIds[1])));
  expect(scenario.getAction(device)).toMatchObject({ volumeM3: 61, cost: 600 });
  await device.dispatch(undoDelete);
  await syncInOrder([device, benDevice]);
  assertSoldGroundKept(scenario);
  expect(scenario.getAction(benDevice)).toMatchObject({ assortments, cost });
});

test("a done thinning leaves a deleted compartment's share with it", async ({ scenario, device, benDevice }) => {
  const { compartment, neighbour, editAction } = scenario;
  await editAction(device, { compartmentIds: [compartment.id, neighbour.id], status: 'done' });
  await device.dispatch(deleteCompartment(neighbour));
  const expectedTotals = readTotals(device, compartment.propertyId);
  await splitAt(device, compartment, 24.0004);
  await device.completeSync();
  await editAction(device, { note: 'Invoiced' });
  await syncInOrder([device, benDevice]);
  assertValues(1, readTotals(benDevice, compartment.propertyId), expectedTotals);
});
