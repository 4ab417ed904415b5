import { expect, test } from 'vitest';

import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';

import { createCompartmentPayload, createPropertyPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { findVersionDifferences } from './versionDifferences.ts';

const units = { formatQuantity: (value, quantity) => formatQuantity(value, quantity, 'metric') };
const payload = createCompartmentPayload(createPropertyPayload().id);

function compareVersions(ownFields, currentFields) {
  const [own, current] = [ownFields, currentFields].map((fields) => ({
    entity: 'compartment',
    record: prepareRecord('compartment', { ...payload, ...fields }),
  }));
  return findVersionDifferences(own, current, units);
}

test('lists the differing fields and ignores sync metadata', () => {
  expect(compareVersions({ siteClass: 2, changeId: 'a' }, { deleted: true, changeId: 'b' })).toEqual([
    { label: 'Record', ownText: 'Saved', currentText: 'Deleted' },
    { label: 'Site class', ownText: '2', currentText: '—' },
  ]);
});

test('a moved boundary is a difference although its area is equal', () => {
  expect(compareVersions({}, { geometry: createRectangle(1) })).toEqual([
    { label: 'Boundary', ownText: '1.01 ha', currentText: '1.01 ha (changed)' },
  ]);
});
