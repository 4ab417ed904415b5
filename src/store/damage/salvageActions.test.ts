import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { divideDamage } from '@latvus/domain/damage/damageTotals.ts';
import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { createPosition, createRectangle } from '@latvus/domain/geometry/test/shapes.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import { findOverCuts } from '@latvus/domain/timber/projectPlan.ts';

import { createCompartmentPayload, createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment } from '../compartments/boundaryThunks.ts';
import { createPrefilledAction, saveActions } from '../planning/actionThunks.ts';
import { selectPlanRecords, selectTimberLookup } from '../planning/timberSelectors.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { selectDamageByCompartment, selectDamageRecords, selectUnsalvagedDamage } from './damageSelectors.ts';
import { saveDamageLocation } from './damageThunks.ts';
import { resolveSalvageAction } from './salvageActions.ts';

const WINDTHROW = createRectangle(72, 0, 142, 100);

/** A hectare at 300 m³/ha beside a treeless one. */
const test = teamTest.extend({
  forest: async ({ device, property: { id: propertyId } }, provide) => {
    device.setConnected(false);
    const saveStand = (number, west, volumeM3Ha) =>
      device.saveRecord(
        'compartment',
        createCompartmentPayload(propertyId, {
          number,
          volumeM3Ha,
          geometry: createRectangle(west, 0, west + 100, 100),
        }),
      );
    const [wooded, treeless] = [await saveStand('2', 0, 300), await saveStand('3', 100, 0)];
    await provide({
      wooded,
      treeless,
      saveDamage: (geometry, damagedVolumeM3) =>
        device.saveRecord(
          'damageRecord',
          createDamagePayload(propertyId, { geometry, damagedVolumeM3, compartmentId: wooded.id }),
        ),
      resolveAction: (...records) =>
        resolveSalvageAction(device.state, { id: randomUUID(), propertyId, damageIds: records.map(({ id }) => id) }),
      saveAction: (action, status = action.status) =>
        device.dispatch(saveActions([{ ...(device.getRecord('action', action.id) ?? action), status }])),
      divideAll: () =>
        divideDamage(selectDamageRecords(device.state, propertyId), selectPlanRecords(device.state, propertyId)),
      getStandDamageM3: () => sumVolumeM3(selectDamageByCompartment(device.state, propertyId).get(wooded.id) ?? []),
    });
  },
});

const createPoint = (eastM: number) => ({ type: 'Point', coordinates: createPosition(eastM, 50) });

test('an area without a volume is salvaged with the timber under it', async ({ forest }) => {
  const action = forest.resolveAction(await forest.saveDamage(WINDTHROW, null));
  expect(action).toMatchObject({ type: 'salvageCutting', volumeM3: 84, area: WINDTHROW });
});

test('damage that has a salvage action, or repeats such damage, gets no second one', async ({ forest }) => {
  const damage = await forest.saveDamage(WINDTHROW, 84);
  const action = forest.resolveAction(damage);
  await forest.saveAction(action);
  const repeats = [damage, await forest.saveDamage(WINDTHROW, 80), await forest.saveDamage(createPoint(80), 5)];
  expect(repeats.map((record) => forest.resolveAction(record).id)).toEqual(Array(3).fill(action.id));

  const other = await forest.saveDamage(createPoint(20), 5);
  expect(forest.resolveAction(damage, other)).toMatchObject({ damageIds: [other.id], volumeM3: 5 });
  await forest.saveAction(action, 'cancelled');
  expect(forest.resolveAction(damage).id).not.toBe(action.id);
});

test('one action takes many records, and removes their timber only when it is done', async ({
  device,
  property,
  forest,
}) => {
  const records = [
    await forest.saveDamage(createRectangle(60, 0, 80, 20), 12),
    await forest.saveDamage(createRectangle(80, 20, 100, 40), 12),
    await forest.saveDamage(createPoint(5), 40),
  ];
  const action = forest.resolveAction(...records);
  const getStandingM3 = () => selectTimberLookup(device.state, property.id)(forest.wooded).volumeM3;
  await forest.saveAction(action);
  expect(action.volumeM3).toBe(64);
  expect(calculateAreaHa(forest.resolveAction(records[0]).area)).toBeGreaterThan(0.08);
  expect(findOverCuts(selectPlanRecords(device.state, property.id), new Date())).toEqual([]);
  expect([getStandingM3(), forest.getStandDamageM3()]).toEqual([expect.closeTo(300, 1), 64]);

  await forest.saveAction(action, 'done');
  expect([getStandingM3(), forest.getStandDamageM3()]).toEqual([expect.closeTo(236, 1), 0]);
  await forest.saveAction(action, 'planned');
  expect(forest.getStandDamageM3()).toBe(64);
});

test('a done salvage takes from each stand what was damaged in it', async ({ device, property, forest }) => {
  const light = await device.saveRecord(
    'compartment',
    createCompartmentPayload(property.id, {
      number: '4',
      volumeM3Ha: 300,
      geometry: createRectangle(200, 0, 300, 100),
    }),
  );
  const records = [await forest.saveDamage(forest.wooded.geometry, 270), await forest.saveDamage(light.geometry, 30)];
  await forest.saveAction(forest.resolveAction(...records), 'done');
  const timbers = [forest.wooded, light].map(selectTimberLookup(device.state, property.id));
  expect(timbers.map(({ volumeM3 }) => Math.round(volumeM3))).toEqual([30, 270]);
});

test.for(['salvageCutting', 'finalFelling'])(
  'a done %s clears the stand’s damage, and changes no figure of the claim',
  async (type, { device, property, forest }) => {
    const damage = await forest.saveDamage(WINDTHROW, 84);
    const listVolumes = () => forest.divideAll().map(({ volumeM3 }) => volumeM3);
    const volumes = listVolumes();
    const felling = createPrefilledAction(device.state, {
      id: randomUUID(),
      propertyId: property.id,
      compartmentIds: [forest.wooded.id],
      type,
    });
    device.clockErrorMs += 1000;
    await forest.saveAction(type === 'finalFelling' ? felling : forest.resolveAction(damage), 'done');
    expect(forest.getStandDamageM3()).toBe(0);
    expect(listVolumes()).toEqual(volumes);
  },
);

test('damage that is observed after a salvage of the same ground is new', async ({ device, property, forest }) => {
  await forest.saveAction(forest.resolveAction(await forest.saveDamage(WINDTHROW, 20)), 'done');
  const observedAt = new Date(Date.now() + 60_000).toISOString();
  const later = await device.saveRecord(
    'damageRecord',
    createDamagePayload(property.id, { geometry: WINDTHROW, observedAt }),
  );
  expect(selectUnsalvagedDamage(device.state, property.id)).toMatchObject([{ id: later.id }]);
});

test('a merge changes no total of overlapping damage', async ({ device, forest }) => {
  await forest.saveDamage(WINDTHROW, 84);
  await forest.saveDamage(createRectangle(72, 0, 100, 100), 84);
  await device.dispatch(saveMergedCompartment([forest.wooded, forest.treeless]));
  expect(sumVolumeM3(forest.divideAll())).toBeCloseTo(84);
});

test('a reshaped outline takes its volume along, and Undo restores both', async ({ device, forest }) => {
  const damage = await forest.saveDamage(WINDTHROW, 84);
  const undo = await device.dispatch(
    saveDamageLocation(damage, { geometry: createRectangle(50, 0, 100, 100), accuracyM: null }),
  );
  expect(forest.getStandDamageM3()).toBe(150);
  await device.dispatch(undo);
  expect(device.getRecord('damageRecord', damage.id)).toMatchObject({ geometry: damage.geometry, damagedVolumeM3: 84 });
});
