import { expect, test } from 'vitest';

import { applyFormChanges } from './formChanges.ts';

const base = { values: { note: '', heightM: '21.46' }, changeId: 'opened' };
const edit = {
  base,
  formValues: { note: 'Wet ground', heightM: '21.46' },
  output: { note: 'Wet ground', heightM: 21.46 },
};

test('an untouched number keeps its precision', () => {
  const record = { note: '', heightM: 21.4567, changeId: 'opened' };
  expect(applyFormChanges({ ...edit, record, recordValues: base.values })).toEqual({ ...record, note: 'Wet ground' });
});

test("a colleague's edit of another field survives without a conflict", () => {
  const record = { note: '', heightM: 25, changeId: 'colleague' };
  expect(applyFormChanges({ ...edit, record, recordValues: { note: '', heightM: '25' } })).toEqual({
    ...record,
    note: 'Wet ground',
  });
});

test('an edit of the same field is based on the version that the form opened', () => {
  const record = { note: 'Dry', heightM: 21.46, changeId: 'colleague' };
  expect(applyFormChanges({ ...edit, record, recordValues: { note: 'Dry', heightM: '21.46' } })).toEqual({
    note: 'Wet ground',
    heightM: 21.46,
    changeId: 'opened',
  });
});

test('an edit restores a record that a colleague has deleted', () => {
  const record = { note: '', heightM: 21.46, changeId: 'colleague', deleted: true };
  expect(applyFormChanges({ ...edit, record, recordValues: base.values })).toMatchObject({
    note: 'Wet ground',
    deleted: false,
  });
});
