import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { getActionGround } from '@latvus/domain/timber/actionGround.ts';

import { createRectangle } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment } from '../compartments/boundaryThunks.ts';
import { selectTeam } from '../core/sessionSelectors.ts';
import { deleteRecord } from '../records/recordThunks.ts';
import { createSortedCompartmentPayload, PRICES } from '../test/offerFixture.ts';
import { editConcurrently, saveFields, splitAt, SYNC_ORDERS, syncInOrder } from '../test/offlineEdits.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { createPrefilledAction, saveActions } from '../planning/actionThunks.ts';
import { adoptRecommendations, selectRecommendedWork } from './adoptionThunks.ts';
import { selectActions, selectCompartments } from '../planning/planSelectors.ts';
import { createHarvestProposal, createProposal } from '../planning/proposalThunks.ts';

const YEAR = new Date().getFullYear();
const SPLIT_LONGITUDE = 24.0004;
const RECOMMENDATIONS = [
  { type: 'thinning', year: YEAR + 1, volumeM3Ha: 80 },
  { type: 'other', method: 'soilPreparation', year: YEAR + 2 },
  { type: 'planting', year: YEAR + 3 },
];

const test = teamTest.extend({
  compartment: async ({ anna, property }, provide) =>
    provide(
      await anna.save('compartment', {
        ...createSortedCompartmentPayload(property.id, 0),
        recommendations: RECOMMENDATIONS,
      }),
    ),
  scenario: async ({ server, device, benDevice, compartment: { propertyId } }, provide) => {
    const listOpen = (phone) => selectRecommendedWork(phone.state, propertyId);
    const listActions = (phone) =>
      selectActions(phone.state, propertyId).toSorted((first, second) => first.plannedYear - second.plannedYear);
    await provide({
      server,
      device,
      benDevice,
      listOpen,
      listActions,
      adoptAll: (phone) =>
        phone.dispatch(
          adoptRecommendations(
            propertyId,
            listOpen(phone).map(({ key }) => key),
          ),
        ),
      deleteFirstAction: (phone) => phone.dispatch(deleteRecord({ entity: 'action', record: listActions(phone)[0] })),
    });
  },
});

test('plans each recommendation once, with its year, volume, price and cost', async ({
  scenario,
  device,
  compartment,
}) => {
  await device.saveRecord('priceList', {
    id: selectTeam(device.state).id,
    ...PRICES,
    updatedAt: compartment.updatedAt,
  });
  const keys = scenario.listOpen(device).map(({ key }) => key);
  await device.dispatch(adoptRecommendations(compartment.propertyId, keys.slice(0, 1)));
  expect(await device.dispatch(adoptRecommendations(compartment.propertyId, keys))).toMatchObject({ changedCount: 2 });
  expect(scenario.listActions(device)).toMatchObject([
    {
      type: 'thinning',
      status: 'planned',
      plannedYear: YEAR + 1,
      volumeM3: Math.round(0.008 * compartment.areaM2),
      assortments: [{ pricePerM3: 70 }, { pricePerM3: 20 }],
    },
    { type: 'other', plannedYear: YEAR + 2, note: 'Soil preparation', volumeM3: 0 },
    { type: 'planting', plannedYear: YEAR + 3, cost: 1200 * compartment.areaHa },
  ]);
  expect(scenario.listOpen(device)).toEqual([]);
});

test('takes no more than stands, and marks work on a protected stand', async ({ scenario, device, compartment }) => {
  await saveFields(device, 'compartment', compartment, { volumeM3Ha: 50, isProtected: true });
  expect(scenario.listOpen(device)[0]).toMatchObject({
    volumeM3: Math.round(0.005 * compartment.areaM2),
    isRestricted: true,
  });
});

test.for(['thinning', 'finalFelling'])(
  'a %s planned by hand replaces the thinning',
  async (type, { scenario, device, compartment: { id, propertyId } }) => {
    await device.dispatch(
      saveActions([createPrefilledAction(device.state, { id: randomUUID(), propertyId, compartmentIds: [id], type })]),
    );
    expect(scenario.listOpen(device).map((work) => work.type)).toEqual(['other', 'planting']);
  },
);

test('a planting by hand still replaces the recommended one when it is done', async ({
  scenario,
  device,
  compartment: { id, propertyId },
}) => {
  const fields = { id: randomUUID(), propertyId, compartmentIds: [id], type: 'planting', status: 'done' };
  await device.dispatch(saveActions([createPrefilledAction(device.state, fields)]));
  expect(scenario.listOpen(device).map((work) => work.type)).toEqual(['thinning', 'other']);
});

test.for([[[0, 1]], [[0], [1]], [[1], [0]]])(
  'a final felling takes what the recommended thinning leaves, when %j is adopted first',
  async (steps, { scenario, device, compartment }) => {
    const recommendations = [
      { type: 'thinning', year: YEAR },
      { type: 'finalFelling', year: YEAR + 8 },
    ];
    await saveFields(device, 'compartment', compartment, { recommendations });
    const keys = scenario.listOpen(device).map(({ key }) => key);
    for (const indexes of steps)
      await device.dispatch(
        adoptRecommendations(
          compartment.propertyId,
          indexes.map((index) => keys[index]),
        ),
      );
    expect(scenario.listActions(device).map(({ volumeM3 }) => volumeM3)).toEqual([91, 211]);
  },
);

test('Undo frees the recommendations, and keeps actions that were edited or offered', async ({
  scenario,
  device,
  benDevice,
}) => {
  const { undoChange } = await scenario.adoptAll(device);
  await syncInOrder([device, benDevice]);
  const [thinning, preparation] = scenario.listActions(benDevice);
  await benDevice.dispatch(createProposal([thinning]));
  await saveFields(benDevice, 'action', preparation, { cost: 400 });
  await syncInOrder([benDevice, device]);
  expect(await device.dispatch(undoChange)).toBe(2);
  await syncInOrder([device, benDevice]);
  expect(scenario.listOpen(benDevice).map(({ type }) => type)).toEqual(['planting']);
  await scenario.adoptAll(benDevice);
  await syncInOrder([benDevice, device]);
  expect(scenario.listActions(device)).toHaveLength(3);
  expect(scenario.listOpen(device)).toEqual([]);
  expect(device.state.data.notices.size).toBe(0);
});

test('a proposal from the stand takes its planned cutting, for this year if it is overdue', async ({
  scenario,
  device,
  compartment,
}) => {
  await scenario.adoptAll(device);
  await saveFields(device, 'action', scenario.listActions(device)[0], { plannedYear: YEAR - 1 });
  await splitAt(device, compartment, SPLIT_LONGITUDE);
  const proposal = await device.dispatch(
    createHarvestProposal(selectCompartments(device.state, compartment.propertyId)),
  );
  const [thinning, ...others] = scenario.listActions(device);
  expect([proposal.actionIds, thinning.plannedYear]).toEqual([[thinning.id], YEAR]);
  expect(others).toHaveLength(2);
});

test('an adoption that is undone offline stays undone', async ({ scenario, device, benDevice }) => {
  device.setConnected(false);
  for (let count = 0; count < 2; count++) await device.dispatch((await scenario.adoptAll(device)).undoChange);
  await syncInOrder([device, benDevice]);
  expect(scenario.listActions(benDevice)).toEqual([]);
  expect(scenario.listOpen(benDevice)).toHaveLength(3);
});

test('the removal of seed trees gets no volume, since their felling leaves none', async ({
  scenario,
  device,
  compartment,
}) => {
  const recommendations = [
    { type: 'finalFelling', method: 'seedTrees', year: YEAR, volumeM3Ha: 260 },
    { type: 'thinning', method: 'overstoreyRemoval', year: YEAR + 6, volumeM3Ha: 40 },
  ];
  await saveFields(device, 'compartment', compartment, { recommendations });
  expect(scenario.listOpen(device).map(({ volumeM3 }) => volumeM3)).toEqual([262, 0]);
});

test('a newer file that moves the years adds only the new work', async ({ scenario, device, compartment }) => {
  await scenario.adoptAll(device);
  await scenario.deleteFirstAction(device);
  const moved = RECOMMENDATIONS.map((recommendation) => ({ ...recommendation, year: recommendation.year + 2 }));
  await saveFields(device, 'compartment', compartment, {
    recommendations: [...moved, { type: 'thinning', year: YEAR + 9 }],
  });
  expect(scenario.listOpen(device)).toMatchObject([{ type: 'thinning', plannedYear: YEAR + 9 }]);
});

test('neither a split nor a merge brings adopted or deleted work back', async ({
  scenario,
  anna,
  device,
  compartment,
}) => {
  const payload = createSortedCompartmentPayload(compartment.propertyId, 1);
  await anna.save('compartment', { ...payload, geometry: createRectangle(1, 2), recommendations: RECOMMENDATIONS });
  await device.completeSync();
  await scenario.adoptAll(device);
  await scenario.deleteFirstAction(device);
  await scenario.deleteFirstAction(device);
  await splitAt(device, compartment, SPLIT_LONGITUDE);
  expect(scenario.listOpen(device)).toEqual([]);
  await device.dispatch(saveMergedCompartment(selectCompartments(device.state, compartment.propertyId)));
  expect(scenario.listOpen(device)).toEqual([]);
  expect(scenario.listActions(device)).toHaveLength(4);
});

describe.for(SYNC_ORDERS)('when the %s adoption syncs first', (order) => {
  test('a second phone neither revives a deleted action nor overwrites an edit', async ({
    scenario,
    device,
    benDevice,
  }) => {
    async function adoptAndEdit() {
      await scenario.adoptAll(device);
      await scenario.deleteFirstAction(device);
      await saveFields(device, 'action', scenario.listActions(device)[1], { plannedYear: YEAR + 6 });
    }
    await editConcurrently(scenario, order, adoptAndEdit, () => scenario.adoptAll(benDevice));
    for (const phone of [device, benDevice]) {
      expect(scenario.listActions(phone).map(({ plannedYear }) => plannedYear)).toEqual([YEAR + 2, YEAR + 6]);
      expect([phone.state.data.notices.size, phone.status.rejectedCount, scenario.listOpen(phone)]).toEqual([0, 0, []]);
    }
  });

  test.for(['earlier', 'later'])(
    'undoing the %s adoption leaves the other one',
    async (undone, { scenario, device, benDevice }) => {
      async function adoptOn(phone, isUndone) {
        const { undoChange } = await scenario.adoptAll(phone);
        if (isUndone) await phone.dispatch(undoChange);
        else await saveFields(phone, 'action', scenario.listActions(phone)[2], { plannedYear: YEAR + 6 });
      }
      await editConcurrently(
        scenario,
        order,
        () => adoptOn(device, undone === 'earlier'),
        () => adoptOn(benDevice, undone === 'later'),
      );
      for (const phone of [device, benDevice]) {
        expect(
          scenario.listActions(phone).map(({ plannedYear, recommendation }) => plannedYear - recommendation.year),
        ).toEqual([0, 0, 3]);
        expect(phone.state.data.notices.size).toBe(0);
      }
    },
  );

  test.for([false, true])(
    'stands that one phone has merged are planned once (undone there: %s)',
    async (isUndone, { scenario, anna, device, benDevice, compartment: { propertyId } }) => {
      const payload = { ...createSortedCompartmentPayload(propertyId, 1), geometry: createRectangle(1, 2) };
      await anna.save('compartment', { ...payload, recommendations: RECOMMENDATIONS });
      async function mergeAndAdopt() {
        await device.dispatch(saveMergedCompartment(selectCompartments(device.state, propertyId)));
        const { undoChange, changedCount } = await scenario.adoptAll(device);
        expect(changedCount).toBe(3);
        if (isUndone) await device.dispatch(undoChange);
      }
      await editConcurrently(scenario, order, mergeAndAdopt, () => scenario.adoptAll(benDevice));
      for (const phone of [device, benDevice]) {
        const compartments = selectCompartments(phone.state, propertyId);
        const ground = scenario.listActions(phone).flatMap((action) => getActionGround(action, compartments));
        expect(sumAreaM2(ground) / sumAreaM2(compartments)).toBeCloseTo(RECOMMENDATIONS.length);
        expect([compartments.length, phone.state.data.notices.size, phone.status.rejectedCount]).toEqual([1, 0, 0]);
      }
    },
  );

  test('a stand that one phone has split is planned once', async ({ scenario, device, benDevice, compartment }) => {
    const splitAndAdopt = () => splitAt(device, compartment, SPLIT_LONGITUDE).then(() => scenario.adoptAll(device));
    await editConcurrently(scenario, order, splitAndAdopt, () => scenario.adoptAll(benDevice));
    for (const phone of [device, benDevice]) {
      expect(scenario.listActions(phone).map(({ compartmentIds }) => compartmentIds.length)).toEqual([2, 2, 2]);
      expect(scenario.listOpen(phone)).toEqual([]);
    }
  });
});
