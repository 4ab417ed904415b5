import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import {
  findExceedingCuttings,
  findFollowUpActions,
  findUnplantedCompartmentIds,
} from '@latvus/domain/actions/followUps.ts';
import { calculateYearlyVolumes } from '@latvus/domain/actions/yearlyVolumes.ts';

import { createActionPayload, createCompartmentPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment } from '../compartments/boundaryThunks.ts';
import { deleteCompartment } from '../compartments/compartmentThunks.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { createPrefilledAction, saveActions } from './actionThunks.ts';
import { splitOffFelledParts } from './completionThunks.ts';
import { selectHarvestCandidates, selectPlanRecords, selectTimberLookup } from './timberSelectors.ts';

const test = teamTest.extend({
  compartment: async ({ anna, property }, provide) =>
    provide(
      await anna.save('compartment', createCompartmentPayload(property.id, { volumeM3Ha: 300, meanHeightM: 24 })),
    ),
  plan: async ({ device, compartment: { id: compartmentId, propertyId } }, provide) => {
    const getRecords = () => selectPlanRecords(device.state, propertyId);
    const listTimber = () => getRecords().compartments.map(selectTimberLookup(device.state, propertyId));
    async function saveAction(action) {
      await device.dispatch(saveActions([action]));
      return device.getRecord('action', action.id);
    }
    await provide({
      getRecords,
      listTimber,
      addAction: (fields) =>
        saveAction(
          createPrefilledAction(device.state, {
            id: randomUUID(),
            propertyId,
            compartmentIds: [compartmentId],
            ...fields,
          }),
        ),
      updateAction: ({ id }, fields) => saveAction({ ...device.getRecord('action', id), ...fields }),
    });
  },
});

test('reopening a final felling brings the stand back and finds its planting', async ({ plan }) => {
  const felling = await plan.addAction({ status: 'done' });
  expect(plan.listTimber()).toMatchObject([{ ageYears: 0, meanHeightM: 0, volumeM3Ha: 0 }]);
  expect(findUnplantedCompartmentIds(felling, plan.getRecords().actions)).toEqual(felling.compartmentIds);
  const planting = await plan.addAction({ type: 'planting', precedingActionId: felling.id });
  expect(findUnplantedCompartmentIds(felling, plan.getRecords().actions)).toEqual([]);

  await plan.updateAction(felling, { status: 'planned' });
  expect(plan.listTimber()).toMatchObject([{ ageYears: 70, meanHeightM: 24, volumeM3Ha: 300 }]);
  expect(findFollowUpActions(felling, plan.getRecords().actions)).toMatchObject([{ id: planting.id }]);
});

test('a thinning that is done, reopened, done and corrected counts once', async ({ plan }) => {
  const thinning = await plan.addAction({ type: 'thinning' });
  const volumesM3Ha = [];
  for (const fields of [{ status: 'done' }, { status: 'planned' }, { status: 'done' }, { volumeM3: 20 }]) {
    await plan.updateAction(thinning, fields);
    volumesM3Ha.push(Math.round(plan.listTimber()[0].volumeM3Ha));
  }
  expect([thinning.volumeM3, volumesM3Ha]).toEqual([91, [210, 300, 210, 280]]);
});

test('an API client corrects a cutting that was done without a volume', async ({ plan, anna, device }) => {
  const { id } = await plan.addAction({ type: 'thinning', status: 'done', volumeM3: 0 });
  expect(plan.listTimber()[0].volumeM3Ha).toBe(300);
  await device.completeSync();
  await anna.save('action', { ...(await anna.findRecord('action', id)), volumeM3: 20 });
  await device.completeSync();
  expect(plan.listTimber()[0].volumeM3Ha).toBeCloseTo(280, 0);
});

test.for([
  ['thinning', 91, 'finalFelling', 211],
  ['finalFelling', 302, 'thinning', 0],
  ['thinning', 91, 'thinning', 63],
])('a done %s of %d m³ leaves an open %s %d m³', async ([doneType, volumeM3, openType, availableM3], { plan }) => {
  const { id } = await plan.addAction({ type: openType });
  const cutting = await plan.addAction({ type: doneType, volumeM3, status: 'done' });
  expect(findExceedingCuttings(cutting, plan.getRecords(), new Date())).toMatchObject([
    { action: { id }, availableM3 },
  ]);
});

test('a felling planned before a merge cuts only its own part', async ({ plan, device, compartment }) => {
  const felling = await plan.addAction({ status: 'planned' });
  const fields = { number: '2', geometry: createRectangle(1, 2), volumeM3Ha: 100 };
  const larger = await device.saveRecord('compartment', createCompartmentPayload(compartment.propertyId, fields));
  await device.dispatch(saveMergedCompartment([compartment, larger]));
  const doneFelling = await plan.updateAction(felling, { status: 'done' });
  expect(plan.listTimber()).toMatchObject([{ ageYears: 70, volumeM3: expect.closeTo(larger.areaM2 / 100) }]);

  await device.dispatch(splitOffFelledParts(doneFelling));
  const [standing, felled] = plan.listTimber().sort((first, second) => second.areaM2 - first.areaM2);
  expect(standing).toMatchObject({ ageYears: 70, volumeM3Ha: expect.closeTo(100) });
  expect(felled).toMatchObject({ ageYears: 0, volumeM3Ha: 0 });
  expect(device.getRecord('action', felling.id)).toMatchObject({ compartmentIds: [felled.compartment.id], area: null });
});

test('a felling that is reopened after a merge cuts its new ground', async ({ plan, device, compartment }) => {
  const felling = await plan.addAction({ status: 'done' });
  const fields = { number: '2', geometry: createRectangle(1, 2), volumeM3Ha: 100 };
  const larger = await device.saveRecord('compartment', createCompartmentPayload(compartment.propertyId, fields));
  await device.dispatch(saveMergedCompartment([compartment, larger]));
  for (const [changes, expectedM3] of [
    [{}, larger.areaM2 / 100],
    [{ area: null }, 0],
  ]) {
    await plan.updateAction(felling, { status: 'planned', ...changes });
    await plan.updateAction(felling, { status: 'done' });
    expect(plan.listTimber()).toMatchObject([{ volumeM3: expect.closeTo(expectedM3) }]);
  }
});

test('a thinning that is done again is subtracted only where no merge includes it', async ({
  plan,
  device,
  compartment,
}) => {
  const addCompartment = (index) =>
    device.saveRecord(
      'compartment',
      createCompartmentPayload(compartment.propertyId, {
        number: String(index + 1),
        geometry: createRectangle(index),
        volumeM3Ha: 300,
      }),
    );
  const [second, third] = [await addCompartment(1), await addCompartment(2)];
  const thinning = await plan.addAction({
    type: 'thinning',
    compartmentIds: [compartment.id, third.id],
    status: 'done',
  });
  await device.dispatch(saveMergedCompartment([compartment, second]));
  await plan.updateAction(thinning, { status: 'planned' });
  await device.dispatch(saveMergedCompartment(plan.getRecords().compartments));
  const [{ volumeM3 }] = plan.listTimber();
  await plan.updateAction(thinning, { status: 'done' });
  // The third compartment holds 302 of the 513 m³ on the thinning's ground.
  expect(volumeM3 - plan.listTimber()[0].volumeM3).toBeCloseTo((182 * 302) / 513, 0);
});

test('deleting a compartment takes its timber out of the plan, until undone', async ({ plan, device, compartment }) => {
  const fields = { number: '2', geometry: createRectangle(1), volumeM3Ha: 100 };
  const other = await device.saveRecord('compartment', createCompartmentPayload(compartment.propertyId, fields));
  await plan.addAction({ type: 'thinning', compartmentIds: [compartment.id, other.id] });
  const felling = await plan.addAction({ status: 'planned' });
  const getYearTotalM3 = () => calculateYearlyVolumes(plan.getRecords().actions)[0].totalVolumeM3;
  const undoDeletion = await device.dispatch(deleteCompartment(compartment));
  expect([device.getRecord('action', felling.id).status, getYearTotalM3()]).toEqual(['cancelled', 30]);
  await device.dispatch(undoDeletion);
  expect([device.getRecord('action', felling.id).status, getYearTotalM3()]).toEqual(['planned', 332]);
});

test('a thinning that release 1.0.0 subtracted is not subtracted again', async ({
  plan,
  anna,
  device,
  compartment,
}) => {
  const fields = { type: 'thinning', status: 'done', volumeM3: 91, compartmentIds: [compartment.id] };
  const thinning = await anna.save('action', createActionPayload(compartment.propertyId, fields));
  await anna.save('compartment', { ...compartment, volumeM3Ha: 209.6 });
  await device.completeSync();
  for (const changes of [{ note: 'Measured at the mill', volumeM3: 95 }, { status: 'planned' }, { status: 'done' }]) {
    await plan.updateAction(thinning, changes);
    expect(selectHarvestCandidates(device.state, compartment.propertyId)).toMatchObject([{ volumeM3Ha: 209.6 }]);
  }
});

test.for([
  ['only the changed values', ({ id, changeId }) => ({ id, changeId })],
  ['the pulled record', (record) => record],
])(
  'a volume that an API client pushes in %s postdates a done cutting',
  async ([, pickFields], { plan, anna, device, compartment }) => {
    await plan.addAction({ type: 'thinning', status: 'done' });
    await device.completeSync();
    await anna.save('compartment', {
      ...pickFields(compartment),
      volumeM3Ha: 250,
      updatedAt: new Date().toISOString(),
    });
    await device.completeSync();
    expect(plan.listTimber()).toMatchObject([
      { volumeM3Ha: 250, compartment: { earlierMeasurements: [{ volumeM3Ha: 300 }] } },
    ]);
  },
);
