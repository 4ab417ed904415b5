import { expect } from 'vitest';

import { createWorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { createActionPayload, createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { unitSystemPreference } from '../core/preferences.ts';
import { setStoredValue } from '../core/storedValues.ts';
import { shareDamageReport } from '../damage/reportThunks.ts';
import { createSortedCompartmentPayload, extractText, renderDocument } from '../test/offerFixture.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { shareWorkOrderDocument } from '../workOrders/workOrderThunks.ts';

const CLAIM = { type: null, severity: null, firstDay: null, lastDay: null, eventDay: null, claimNumber: '' };

const test = teamTest.extend({
  /** Three of 1.007 ha, or 2.489 ac. */
  compartments: async ({ device, property }, provide) => {
    const payloads = [1, 2, 3].map((index) => createSortedCompartmentPayload(property.id, index));
    await provide(await Promise.all(payloads.map((payload) => device.saveRecord('compartment', payload))));
  },
});

test("a work order's total is the sum of its printed areas", async ({ device, property, compartments }) => {
  const payloads = compartments.map(({ id }) => createActionPayload(property.id, { compartmentIds: [id] }));
  const actions = await Promise.all(payloads.map((payload) => device.saveRecord('action', payload)));
  const order = createWorkOrder(actions, compartments, []);
  const text = extractText(await renderDocument(device, property.id, (id) => shareWorkOrderDocument(id, order)));
  expect(text).toMatch(/Area 3\.03 ha.*( 1\.01 .*){3}Total 3\.03/);
});

test.for([
  ['metric', '3.02', '30.01'],
  ['imperial', '7.47', '1,059.86'],
])(
  "a damage report's %s rows add up to its totals",
  async ([unitSystem, ...totals], { device, property, compartments }) => {
    await device.dispatch(setStoredValue(unitSystemPreference, unitSystem));
    for (const { geometry } of compartments)
      await device.saveRecord('damageRecord', createDamagePayload(property.id, { geometry, damagedVolumeM3: 10.004 }));
    const text = extractText(await renderDocument(device, property.id, (id) => shareDamageReport(id, CLAIM)));
    const rows = [...text.matchAll(/ \d Storm ([\d.]+) ([\d.]+)/g)];
    const sums = [1, 2].map((column) => rows.reduce((sum, row) => sum + Number(row[column]), 0).toLocaleString('en'));
    expect(text).toContain(`Total ${totals.join(' ')}`);
    expect(sums).toEqual(totals);
  },
);

test.for([
  ['keeps a row that needs no rounding', ['storm', 'storm', 'storm'], [840, 1.003, 1.003], / \d Storm [\d.]+ 840\.00 /],
  [
    'gives a type the same volume in both tables',
    ['insect', 'storm', 'storm'],
    [10.004, 10.003, 10.003],
    /Insect [\d.]+ 10\.00 .* \d Insect [\d.]+ 10\.00 /,
  ],
] as const)('a damage report %s', async ([, types, volumesM3, expectedPattern], { device, property, compartments }) => {
  for (const [index, { geometry }] of compartments.entries()) {
    const fields = { geometry, type: types[index], damagedVolumeM3: volumesM3[index] };
    await device.saveRecord('damageRecord', createDamagePayload(property.id, fields));
  }
  const text = extractText(await renderDocument(device, property.id, (id) => shareDamageReport(id, CLAIM)));
  expect(text).toMatch(expectedPattern);
});
