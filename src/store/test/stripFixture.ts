import { randomUUID } from 'node:crypto';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';

import { createCompartmentPayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment, selectRelinkableRecords } from '../compartments/boundaryThunks.ts';
import { selectPropertyRecords } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { selectNoticeGroups } from '../records/syncSelectors.ts';
import { saveFields } from './offlineEdits.ts';
import { createSplitLine, createStripPolygon, getLongitude, getStepRange } from './simulation/landStrip.ts';
import { test as teamTest } from './teamFixture.ts';

const UNIT_STEPS = 1000;
export const getEdge = (units) => getLongitude(units * UNIT_STEPS);

/** One phone's operations on a property whose compartments lie side by side. Edges are given in UNIT_STEPS. */
function createEditor(device, propertyId) {
  const listCompartments = () => selectPropertyRecords(device.state, 'compartment', propertyId);
  const findCompartment = (number) => listCompartments().find((compartment) => compartment.number === number);
  const getRange = (compartment) => getStepRange(compartment).map((step) => step / UNIT_STEPS);
  return {
    findCompartment,
    getLayout: () =>
      Object.fromEntries(listCompartments().map((compartment) => [compartment.number, getRange(compartment)])),
    listNoticedNumbers: () =>
      selectNoticeGroups(device.state).map((group) => group.map((notice) => notice.overwrittenRecord.number).sort()),
    saveDetails: (number, fields) => saveFields(device, 'compartment', findCompartment(number), fields),
    saveMerge: (...numbers) => device.dispatch(saveMergedCompartment(numbers.map(findCompartment))),
    saveSplit(number, units) {
      const records = selectRelinkableRecords(device.state, propertyId);
      const line = createSplitLine(getEdge(units));
      return device.dispatch(
        saveRecords(splitCompartment(findCompartment(number), line, records, randomUUID, new Date())),
      );
    },
    saveLayout(rangesByNumber) {
      const edits = Object.entries(rangesByNumber).map(([number, range]) => ({
        entity: 'compartment',
        record: { ...findCompartment(number), geometry: createStripPolygon(...range.map(getEdge)) },
      }));
      return device.dispatch(saveRecords(edits));
    },
  };
}

/** Compartment 1 spans 0–40 and compartment 2 spans 40–60. */
export const test = teamTest.extend({
  team: async ({ server, anna, device, benDevice }, provide) => {
    const { id: propertyId } = await anna.save('property', createPropertyPayload());
    for (const [number, range] of Object.entries({ 1: [0, 40], 2: [40, 60] })) {
      await anna.save(
        'compartment',
        createCompartmentPayload(propertyId, { number, geometry: createStripPolygon(...range.map(getEdge)) }),
      );
    }
    await device.completeSync();
    const [annaEditor, benEditor] = [device, benDevice].map((phone) => createEditor(phone, propertyId));
    await provide({ server, device, benDevice, propertyId, anna: annaEditor, ben: benEditor });
  },
});
