import { expect, test } from 'vitest';

import { formatQuantity } from '@latvus/domain/units/format.ts';

import { createRectangle } from '../../../dev/test/recordPayloads.ts';
import { createField, createGeometryField } from '../entities/displayFields.ts';
import { findVersionDifferences } from './versionDifferences.ts';

const units = { formatQuantity: (value, quantity) => formatQuantity(value, quantity, 'metric') };

function listFields({ state = 'Saved', siteClass = null, geometry = createRectangle(0) }) {
  return [
    createField('Record', state),
    createGeometryField('Boundary', geometry, units),
    createField('Site class', siteClass),
  ];
}

test('lists only the differing fields', () => {
  expect(findVersionDifferences(listFields({ siteClass: 2 }), listFields({ state: 'Deleted' }))).toEqual([
    { label: 'Record', ownText: 'Saved', currentText: 'Deleted' },
    { label: 'Site class', ownText: '2', currentText: '—' },
  ]);
});

test('a moved boundary is a difference although its area is equal', () => {
  expect(findVersionDifferences(listFields({}), listFields({ geometry: createRectangle(1) }))).toEqual([
    { label: 'Boundary', ownText: '1.01 ha', currentText: '1.01 ha (changed)' },
  ]);
});
