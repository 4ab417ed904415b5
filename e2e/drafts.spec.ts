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
