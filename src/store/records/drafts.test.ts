import { expect } from 'vitest';

import { deleteDraft, selectEditedRecord, writeDraft } from './drafts.ts';
import { test } from '../test/teamFixture.ts';

test('a record that a colleague deletes stays editable while it has a draft', async ({ ben, compartment, device }) => {
  const getEditedRecord = () => selectEditedRecord(device.state, 'compartment', compartment.id, 'form');
  await device.dispatch(writeDraft({ key: 'form', title: 'Compartment', route: { name: 'Editor' }, value: {} }));
  await ben.save('compartment', { ...compartment, deleted: true });
  await device.completeSync();
  expect(getEditedRecord()).toMatchObject({ id: compartment.id, deleted: true });
  await device.dispatch(deleteDraft('form'));
  expect(getEditedRecord()).toBeUndefined();
});
