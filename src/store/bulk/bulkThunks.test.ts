import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

import { listChangedFields } from '@latvus/domain/sync/fieldGroups.ts';

import { createCompartmentPayload, createProposalPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { saveCompartmentAttributes } from '../compartments/compartmentThunks.ts';
import { createActionEdit, createPrefilledAction, saveActions } from '../planning/actionThunks.ts';
import { updateOpenActions } from '../planning/completionThunks.ts';
import { selectActions, selectCompartments } from '../planning/planSelectors.ts';
import { selectTimberLookup } from '../planning/timberSelectors.ts';
import { saveSeparately } from '../records/recordThunks.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import {
  countFollowUps,
  deleteActions,
  listExceedingCuttings,
  setActionField,
  setActionStatus,
  shiftActionYears,
} from './actionBulkThunks.ts';
import {
  deleteCompartments,
  planActionForEach,
  renumberCompartments,
  setCompartmentField,
} from './compartmentBulkThunks.ts';

const YEAR = new Date().getFullYear();
const STAND = { volumeM3Ha: 300, growthM3Ha: 10, volumeEnteredAt: new Date(Date.now() - 1000).toISOString() };

const listIds = (records) => records.map(({ id }) => id);

/** Four stands of about 1 ha, numbered from 1. */
const test = teamTest.extend({
  compartment: async ({ anna, property }, provide) =>
    provide(await anna.save('compartment', createCompartmentPayload(property.id, { ...STAND, number: '1' }))),
  plan: async ({ device, anna, compartment, property: { id: propertyId } }, provide) => {
    const addStand = (index, number = String(index + 1)) =>
      device.saveRecord(
        'compartment',
        createCompartmentPayload(propertyId, { ...STAND, number, geometry: createRectangle(index) }),
      );
    const standIds = [compartment.id];
    for (const index of [1, 2, 3]) standIds.push((await addStand(index)).id);
    await provide({
      standIds,
      addStand,
      getAction: ({ id }) => device.getRecord('action', id),
      listActions: () => selectActions(device.state, propertyId),
      listStandValues: (field) => standIds.map((id) => device.getRecord('compartment', id)?.[field]),
      listVolumes: () =>
        standIds.map((id) =>
          Math.round(selectTimberLookup(device.state, propertyId)(device.getRecord('compartment', id)).volumeM3Ha),
        ),
      async addAction(indices, fields) {
        const compartmentIds = indices.map((index) => standIds[index]);
        const action = createPrefilledAction(device.state, { id: randomUUID(), propertyId, compartmentIds, ...fields });
        await device.dispatch(saveActions([action]));
        return device.getRecord('action', action.id);
      },
      addProposal: (actions, status) =>
        device.saveRecord('proposal', createProposalPayload(propertyId, { actionIds: listIds(actions), status })),
      async editElsewhere(entity, id, fields) {
        await device.completeSync();
        const updatedAt = new Date().toISOString();
        await anna.save(entity, { ...device.getRecord(entity, id), ...fields, updatedAt });
        await device.completeSync();
      },
    });
  },
});

test('postponing grows an estimated volume, keeps a typed one, and queues one group for each', async ({
  device,
  plan,
}) => {
  const actions = [
    await plan.addAction([0], { type: 'finalFelling', plannedYear: YEAR + 2 }),
    await plan.addAction([1], { volumeM3: 123 }),
    await plan.addAction([2], { status: 'done' }),
  ];
  const expected = await plan.addAction([3], { type: 'finalFelling', plannedYear: YEAR + 5 });
  await device.completeSync();
  device.setConnected(false);

  const result = await device.dispatch(shiftActionYears(listIds(actions), 3));
  expect(result).toMatchObject({ changedCount: 2, skipReasons: ['closed'] });
  expect(expected.volumeM3).toBeGreaterThan(actions[0].volumeM3);
  expect(actions.map(plan.getAction)).toMatchObject([
    { plannedYear: YEAR + 5, volumeM3: expected.volumeM3 },
    { plannedYear: YEAR + 3, volumeM3: 123 },
    { plannedYear: YEAR },
  ]);
  expect([...device.state.data.groups.values()].map(({ changes }) => changes.length)).toEqual([1, 1]);
});

test('a change of type plans no cutting in a protected stand', async ({ device, plan }) => {
  const actions = [await plan.addAction([0], { type: 'cleaning' }), await plan.addAction([1], { type: 'cleaning' })];
  await device.dispatch(setCompartmentField([plan.standIds[0]], { isProtected: true }));
  const { skipReasons } = await device.dispatch(setActionField(listIds(actions), { type: 'finalFelling' }));
  expect(skipReasons).toEqual(['restricted']);
  expect(actions.map(plan.getAction)).toMatchObject([{ type: 'cleaning' }, { type: 'finalFelling' }]);
});

test('a felling whose stand is to regenerate naturally is offered no planting', async ({ device, plan }) => {
  const fellings = [await plan.addAction([0]), await plan.addAction([1])];
  const recommendation = { type: 'other', method: 'naturalRegeneration', originId: plan.standIds[0] };
  await plan.addAction([0], { type: 'other', recommendation });
  expect(device.dispatch(countFollowUps(listIds(fellings), 'done'))).toBe(1);
});

test('a disk that fills up during a step leaves a count of the unsaved records, and an Undo', async ({
  device,
  plan,
}) => {
  device.setConnected(false);
  const template = await plan.addAction([0], { type: 'cleaning' });
  const actions = Array.from({ length: 260 }, () => ({ ...template, id: randomUUID() }));
  await device.dispatch(saveSeparately(actions.map(createActionEdit)));
  const countShifted = () => plan.listActions().filter(({ plannedYear }) => plannedYear > YEAR).length;
  const { keyValueStore } = device.services;
  const { multiSet } = keyValueStore;
  vi.spyOn(keyValueStore, 'multiSet').mockImplementationOnce(async (rows) => {
    await multiSet(rows);
    device.writeError = new Error('database or disk is full');
  });

  const { changedCount, skipReasons, undoChange } = await device.dispatch(shiftActionYears(listIds(actions), 1));
  expect([changedCount, countShifted(), skipReasons]).toEqual([250, 250, Array(10).fill('unsaved')]);
  await expect(device.dispatch(shiftActionYears(listIds(actions), 1))).rejects.toMatchObject({ name: 'StorageError' });
  device.writeError = null;
  await device.dispatch(undoChange);
  expect(countShifted()).toBe(0);
});

test('a step of several storage calls changes the state once', async ({ device, plan }) => {
  device.setConnected(false);
  const template = await plan.addAction([0], { type: 'cleaning' });
  const actionCounts = new Set([1]);
  device.store.subscribe(() => actionCounts.add(plan.listActions().length));

  await device.dispatch(
    saveSeparately(Array.from({ length: 510 }, () => createActionEdit({ ...template, id: randomUUID() }))),
  );
  expect([...actionCounts]).toEqual([1, 511]);
});

test('an invalid value in one record saves none', async ({ device, plan }) => {
  const actions = [await plan.addAction([0]), await plan.addAction([1], { plannedYear: 2200 })];
  await expect(device.dispatch(shiftActionYears(listIds(actions), 1))).rejects.toThrow(/year/i);
  expect(actions.map(plan.getAction)).toMatchObject([{ plannedYear: YEAR }, { plannedYear: 2200 }]);
});

test('undo keeps later edits, deletes and offers', async ({ device, plan }) => {
  const actions = [];
  for (const index of [0, 1, 2, 3]) actions.push(await plan.addAction([index], { volumeM3: 100 }));
  const { undoChange } = await device.dispatch(shiftActionYears(listIds(actions), 1));
  await plan.editElsewhere('action', actions[0].id, { note: 'Winter only', pricePerM3: 61 });
  await plan.editElsewhere('action', actions[1].id, { plannedYear: YEAR + 7 });
  await device.dispatch(deleteActions([actions[2].id]));
  await plan.addProposal([actions[3]], 'sent');

  expect(await device.dispatch(undoChange)).toBe(3);
  await device.completeSync();
  expect(actions.map(plan.getAction)).toMatchObject([
    { plannedYear: YEAR, note: 'Winter only', pricePerM3: 61 },
    { plannedYear: YEAR + 7 },
    undefined,
    { plannedYear: YEAR + 1 },
  ]);
});

test('a step and its undo made offline keep a colleague’s concurrent edit', async ({ device, benDevice, plan }) => {
  await device.completeSync();
  await benDevice.completeSync();
  device.setConnected(false);
  const { undoChange } = await device.dispatch(setCompartmentField(plan.standIds, { volumeM3Ha: 80 }));
  const stand = benDevice.getRecord('compartment', plan.standIds[1]);
  await benDevice.dispatch(saveCompartmentAttributes(stand, { ...stand, note: 'Wet' }));
  await benDevice.completeSync();
  await device.dispatch(undoChange);
  await device.completeSync();
  expect(plan.listStandValues('note')[1]).toBe('Wet');
  expect(plan.listVolumes()).toEqual([300, 300, 300, 300]);
});

test('done writes removals and plans planting, and reopening takes both back', async ({ device, plan }) => {
  const actions = [
    await plan.addAction([0], { type: 'finalFelling' }),
    await plan.addAction([1, 2], { type: 'thinning' }),
    await plan.addAction([3], { status: 'cancelled' }),
  ];
  const result = await device.dispatch(setActionStatus(listIds(actions), 'done', true));
  expect(result).toMatchObject({ changedCount: 2, skipReasons: ['closed'] });
  expect(plan.listVolumes()).toEqual([0, 210, 210, 300]);
  expect(plan.listActions().filter(({ type }) => type === 'planting')).toMatchObject([
    { plannedYear: YEAR + 1, precedingActionId: actions[0].id },
  ]);

  await device.dispatch(setActionStatus(listIds(actions), 'planned', true));
  expect(plan.listVolumes()).toEqual([300, 300, 300, 300]);
  expect(plan.listActions()).toHaveLength(3);
});

test('done adjusts the other cuttings of its stands, and undo restores them', async ({ device, plan }) => {
  const others = [await plan.addAction([0], { pricePerM3: 50 }), await plan.addAction([1])];
  const ids = listIds([
    await plan.addAction([0], { type: 'thinning', volumeM3: 60 }),
    await plan.addAction([0], { type: 'thinning', volumeM3: 40 }),
    await plan.addAction([1], { volumeM3: 300 }),
  ]);
  const remainderM3 = others[0].volumeM3 - 100;
  const exceeding = device.dispatch(listExceedingCuttings(ids, 'done'));
  expect(exceeding.map(({ availableM3 }) => availableM3)).toEqual([remainderM3, 0]);

  const adjustmentsById = new Map(others.map(({ id }) => [id, 'adjust' as const]));
  const { changedCount, undoChange } = await device.dispatch(setActionStatus(ids, 'done', false, adjustmentsById));
  await device.completeSync();
  expect(changedCount).toBe(ids.length + others.length);
  expect(others.map(plan.getAction)).toMatchObject([
    { volumeM3: remainderM3, pricePerM3: 50 },
    { status: 'cancelled' },
  ]);
  expect(await device.dispatch(undoChange)).toBe(0);
  expect(others.map((other) => listChangedFields('action', plan.getAction(other), other))).toEqual([[], []]);
});

test('done cancels neither an offered cutting nor one that was added after the question', async ({ device, plan }) => {
  const [listed, offered] = [await plan.addAction([0]), await plan.addAction([1])];
  await plan.addProposal([offered], 'sent');
  const ids = listIds([await plan.addAction([0, 1, 2], { type: 'thinning', volumeM3: 180 })]);
  const exceedingIds = device.dispatch(listExceedingCuttings(ids, 'done')).map(({ action }) => action.id);
  expect(exceedingIds).toEqual([listed.id]);

  const unlisted = await plan.addAction([2], { volumeM3: 300 });
  await device.dispatch(setActionStatus(ids, 'done', false, new Map(exceedingIds.map((id) => [id, 'cancel']))));
  const statuses = [listed, offered, unlisted].map((action) => plan.getAction(action).status);
  expect(statuses).toEqual(['cancelled', 'proposed', 'proposed']);
});

test('the adjustment after a single done spares a cutting that was offered meanwhile', async ({ device, plan }) => {
  const cuttings = [await plan.addAction([0]), await plan.addAction([1])];
  await plan.addProposal([cuttings[1]], 'sent');
  await device.dispatch(updateOpenActions(cuttings.map(({ id }) => ({ id, status: 'cancelled' }))));
  expect(cuttings.map((action) => plan.getAction(action).status)).toEqual(['cancelled', 'proposed']);
});

test('a felling that is marked done together with its planting gets no second one', async ({ device, plan }) => {
  const actions = [
    await plan.addAction([0]),
    await plan.addAction([0], { type: 'planting' }),
    await plan.addAction([1]),
  ];
  expect(device.dispatch(countFollowUps(listIds(actions), 'done'))).toBe(1);
});

test('a set volume is a measurement that postdates a done thinning', async ({ device, plan }) => {
  await plan.addAction([0], { type: 'thinning', status: 'done' });
  await device.completeSync();
  const { skipReasons, undoChange } = await device.dispatch(setCompartmentField(plan.standIds, { volumeM3Ha: 300 }));
  expect(skipReasons).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect(plan.listVolumes()).toEqual([300, 300, 300, 300]);
  expect(plan.listStandValues('earlierMeasurements')[0]).toHaveLength(1);
  await device.dispatch(undoChange);
  expect(plan.listVolumes()).toEqual([210, 300, 300, 300]);
});

test('an offered action and its compartment are locked, but it can be marked done', async ({ device, plan }) => {
  const action = await plan.addAction([0]);
  await plan.addProposal([action], 'sent');
  const ids = [action.id];
  for (const thunk of [
    shiftActionYears(ids, 1),
    setActionField(ids, { type: 'thinning' }),
    setActionField(ids, { pricePerM3: 5 }),
    setActionStatus(ids, 'cancelled'),
    deleteActions(ids),
    deleteCompartments(action.compartmentIds),
  ]) {
    expect(await device.dispatch(thunk)).toMatchObject({ changedCount: 0, skipReasons: ['offered'] });
  }
  const { undoChange } = await device.dispatch(setActionStatus(ids, 'done'));
  expect(plan.listVolumes()[0]).toBe(0);
  expect(await device.dispatch(undoChange)).toBe(0);
  expect(plan.listVolumes()[0]).toBe(300);
});

test('the totals of a draft follow every changed action while offline', async ({ device, plan }) => {
  const actions = [await plan.addAction([0], { volumeM3: 100 }), await plan.addAction([1], { volumeM3: 200 })];
  const draft = await plan.addProposal(actions, 'draft');
  await device.completeSync();
  device.setConnected(false);
  await device.dispatch(setActionField(listIds(actions), { pricePerM3: 50 }));
  expect(device.getRecord('proposal', draft.id).totalValue).toBe(15_000);
});

test('planning skips banned cuttings, and adds nothing the second time', async ({ device, plan }) => {
  await device.dispatch(setCompartmentField([plan.standIds[0]], { isProtected: true }));
  await device.dispatch(setCompartmentField([plan.standIds[1]], { cuttingRestriction: 'noThinning' }));
  // Growth ends after 15 seasons, so the expected volume does not depend on today's month.
  const thunk = planActionForEach(plan.standIds, { type: 'thinning', plannedYear: YEAR + 20, status: 'planned' });
  expect(await device.dispatch(thunk)).toMatchObject({ changedCount: 2, skipReasons: ['restricted', 'restricted'] });
  expect((await device.dispatch(thunk)).changedCount).toBe(0);
  const expectedVolumeM3 = Math.round((0.3 * 450 * plan.listStandValues('areaM2')[2]) / 10_000);
  expect(plan.listActions().map(({ volumeM3 }) => volumeM3)).toEqual([expectedVolumeM3, expectedVolumeM3]);
});

test('an overdue action counts as planned for this year', async ({ device, plan }) => {
  await plan.addAction([0], { type: 'thinning', plannedYear: YEAR - 1 });
  const thunk = planActionForEach(plan.standIds, { type: 'thinning', plannedYear: YEAR, status: 'planned' });
  expect(await device.dispatch(thunk)).toMatchObject({ changedCount: 3, skipReasons: ['alreadyPlanned'] });
});

test('renumbering and its undo keep the numbers unique', async ({ device, plan }) => {
  const [first, second, , fourth] = plan.standIds;
  const numbering = { firstNumber: 2, order: 'number' };
  const { undoChange } = await device.dispatch(renumberCompartments([fourth, first, second], numbering));
  expect(plan.listStandValues('number')).toEqual(['2', '4', '3', '5']);
  const added = await plan.addStand(4, '1');
  expect(await device.dispatch(undoChange)).toBe(3);
  expect(plan.listStandValues('number')).toEqual(['2', '4', '3', '5']);
  await device.dispatch(deleteCompartments([added.id]));
  expect(await device.dispatch(undoChange)).toBe(0);
  expect(plan.listStandValues('number')).toEqual(['1', '2', '3', '4']);
});

test('deleting compartments cancels or reduces their actions, and undo counts no ground twice', async ({
  device,
  plan,
}) => {
  const shared = await plan.addAction([0, 1, 3], { volumeM3: 300, cost: 90 });
  const own = await plan.addAction([1, 2]);
  const { undoChange } = await device.dispatch(deleteCompartments(plan.standIds.slice(0, 3)));
  expect([shared, own].map(plan.getAction)).toMatchObject([
    { compartmentIds: [plan.standIds[3]], volumeM3: 100, cost: 30 },
    { status: 'cancelled' },
  ]);
  await plan.addStand(2, '9');
  expect(await device.dispatch(undoChange)).toBe(2);
  expect(plan.listStandValues('number')).toEqual(['1', '2', undefined, '4']);
  expect([shared, own].map(plan.getAction)).toMatchObject([{ volumeM3: 300, cost: 90 }, { status: 'cancelled' }]);
});

test('undoing every kind of step after a sync restores every field', async ({ device, plan, property }) => {
  await plan.addAction([0, 1], { type: 'thinning', plannedYear: YEAR + 1 });
  await plan.addAction([1], { type: 'finalFelling', plannedYear: YEAR + 4, pricePerM3: 55 });
  await plan.addAction([2], { type: 'thinning', status: 'done' });
  const actionIds = listIds(plan.listActions());
  await device.completeSync();
  const originals = { action: plan.listActions(), compartment: selectCompartments(device.state, property.id) };
  for (const thunk of [
    shiftActionYears(actionIds, 2),
    setActionField(actionIds, { type: 'cleaning' }),
    setActionField(actionIds, { note: 'Checked' }),
    setActionStatus(actionIds, 'done', true),
    setActionStatus(actionIds, 'cancelled'),
    deleteActions(actionIds),
    setCompartmentField(plan.standIds, { ageYears: 12 }),
    planActionForEach(plan.standIds, { type: 'planting', plannedYear: YEAR, status: 'planned' }),
    renumberCompartments(plan.standIds, { firstNumber: 3, order: 'northToSouth' }),
    deleteCompartments(plan.standIds.slice(1)),
  ]) {
    const { changedCount, undoChange } = await device.dispatch(thunk);
    expect(changedCount).toBeGreaterThan(1);
    await device.completeSync();
    expect([await device.dispatch(undoChange), await device.dispatch(undoChange)]).toEqual([0, 0]);
    await device.completeSync();
    expect(device.state.data.groups.size).toBe(0);
    expect(plan.listActions()).toHaveLength(3);
    const changedFields = Object.entries(originals).flatMap(([entity, records]) =>
      records.flatMap((record) => listChangedFields(entity, device.getRecord(entity, record.id), record)),
    );
    expect(changedFields).toEqual([]);
  }
});
