import { expect, vi } from 'vitest';

import { deleteDraft, selectDraft, writeDraft } from '../records/drafts.ts';
import { appendToStoredList, clearStoredList, defineStoredList, selectStoredList } from './storedLists.ts';
import { defineStoredValue, defineTransientValue, selectStoredValue, setStoredValue } from './storedValues.ts';
import { test } from '../test/teamFixture.ts';

test('a stored value survives a restart, and a transient one does not', async ({ device }) => {
  const definitions = [defineStoredValue('count', 1), defineTransientValue('progress', 1)];
  const readValues = () => definitions.map((definition) => selectStoredValue(device.state, definition));
  const writes = definitions.map((definition) => device.dispatch(setStoredValue(definition, (count) => count + 1)));
  expect(readValues()).toEqual([2, 2]);
  await Promise.all(writes);
  await device.restartApp();
  expect(readValues()).toEqual([2, 1]);
});

test('rapid draft changes are written once, and a deletion is not overtaken by them', async ({ device }) => {
  device.setConnected(false);
  const writeValue = (value) =>
    device.dispatch(writeDraft({ key: 'note', title: 'Note', route: { name: 'Map' }, value }));
  const multiSet = vi.spyOn(device.services.keyValueStore, 'multiSet');
  await Promise.all(['a', 'ab', 'abc'].map(writeValue));
  expect(multiSet).toHaveBeenCalledOnce();
  await device.restartApp();
  expect(selectDraft(device.state, 'note').value).toBe('abc');

  await Promise.all([writeValue('abcd'), device.dispatch(deleteDraft('note'))]);
  await device.restartApp();
  expect(selectDraft(device.state, 'note')).toBeUndefined();
});

test('a stored list keeps the order of concurrent appends across a restart', async ({ device }) => {
  const list = defineStoredList('track');
  const items = Array.from({ length: 1050 }, (_, index) => index);
  await Promise.all(items.map((item) => device.dispatch(appendToStoredList(list, [item]))));
  await device.restartApp();
  expect(selectStoredList(device.state, list)).toEqual(items);
  expect(device.state.data.listChunks.size).toBe(11);

  await device.dispatch(clearStoredList(list));
  await device.restartApp();
  expect(selectStoredList(device.state, list)).toEqual([]);
});
