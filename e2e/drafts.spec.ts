import { createDamagePayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getByTestId,
  getField,
  getText,
  openOverviewEntry,
  openProperty,
  openTab,
  pressButton,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { seedCompartments, tapCompartment } from './support/planActions.ts';

test("a draft survives a colleague's delete and a change of units", async ({ admin, openDevice }) => {
  const property = await admin.save('property', createPropertyPayload());
  const damage = await admin.save('damageRecord', createDamagePayload(property.id));
  const page = await openDevice({ account: admin });
  await openProperty(page, property.name);
  await openOverviewEntry(page, 'Damage');
  await getByTestId(page, 'damage-card').getByRole('button').click();
  await pressButton(page, 'Edit damage');
  await fillFields(page, { 'Damaged volume': '100' });
  await admin.save('damageRecord', { ...damage, deleted: true });
  await expect(getText(page, 'Saving restores it')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await chooseChip(page, /Imperial/);
  await pressButton(page, /Unfinished drafts/);
  await pressButton(page, /^Damage record/);
  await expect(getField(page, 'Damaged volume')).toHaveValue('3531.47');
  await pressButton(page, 'Save');
  await expect
    .poll(() => admin.findRecord('damageRecord', damage.id))
    .toMatchObject({ deleted: false, damagedVolumeM3: expect.closeTo(100, 2) });
});

test('an unsaved action is restored only for the same compartments', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}, {}, {}]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  async function startAction(numbers: number[]) {
    await pressButton(page, 'New action');
    for (const number of numbers) await tapCompartment(page, number);
    await pressButton(page, 'Continue');
  }
  await startAction([2, 1]);
  await fillFields(page, { Note: 'First draft' });
  await pressButton(page, 'Back');
  await startAction([2, 3]);
  await expect(getByTestId(page, 'action-compartments')).toContainText('Compartments 2, 3');
  await expect(getField(page, 'Note')).toHaveValue('');
  await pressButton(page, 'Back');
  await startAction([1, 2]);
  await expect(getField(page, 'Note')).toHaveValue('First draft');
});

test('an unsaved flight is restored only for the same area', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}, {}]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Plan flight');
  await chooseChip(page, 'Compartments');
  await tapCompartment(page, 1);
  await pressButton(page, 'Next');
  const defaultAltitude = await getField(page, 'Altitude').inputValue();
  await fillFields(page, { Altitude: '45' });
  for (const expectedAltitude of [defaultAltitude, '45']) {
    await pressButton(page, 'Back');
    await tapCompartment(page, 2);
    await pressButton(page, 'Next');
    await expect(getField(page, 'Altitude')).toHaveValue(expectedAltitude);
  }
});
