import { createRectangle } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  openProperty,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  drawSignature,
  openCard,
  openFirstProposal,
  seedDraft,
  seedCompartments,
  tapCompartment,
} from './support/planActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test('acceptance check 6: an accepted proposal of 300 m³ and 13,000 plans its actions', async ({
  admin,
  openDevice,
}) => {
  await seedCompartments(admin, [{}, {}]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await openOverviewEntry(page, 'Proposals');
  await pressButton(page, 'New proposal');
  for (const [number, volume, price] of [
    ['1', '100', '50'],
    ['2', '200', '40'],
  ]) {
    await pressButton(page, 'New action');
    await fillFields(page, { 'Estimated volume': volume, 'Price per m³': price });
    await openCard(page, 'action-compartments');
    await getByTestId(page, `compartment:${number}`).getByRole('checkbox').click();
    if (number === '1') await checkScreen(page, 'compartment-picker');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');
  }
  await expect(getText(page, '2 selected')).toBeVisible();
  await checkScreen(page, 'proposal-actions');
  await pressButton(page, 'Create proposal');
  await expect(getByTestId(page, 'figure:Total volume')).toContainText('300 m³');
  await expect(getByTestId(page, 'figure:Total value')).toContainText('13,000');

  await pressButton(page, 'Accepted');
  await expect(page.getByRole('dialog')).toContainText('recorded as sent first');
  await pressButton(page, 'Mark as accepted');
  await expect(getByTestId(page, 'proposal-line')).toContainText(['Planned', 'Planned']);
  await expect(getButton(page, 'Rejected')).toBeDisabled();
  expect((await receiveSharedFile(page, 'Share PDF')).bytes.toString()).toMatch(/300 m³.*€13,000/s);
  const readActions = async () => (await admin.pullAll()).records.filter(({ entity }) => entity === 'action');
  await expect.poll(readActions).toMatchObject([{ record: { status: 'planned' } }, { record: { status: 'planned' } }]);
});

test('a priced proposal is shared in five taps from the map, and its price is remembered', async ({
  admin,
  openDevice,
}) => {
  await seedCompartments(admin, [{}, {}, { isProtected: true }, { ageYears: 20 }]);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Harvest filter');
  await checkScreen(page, 'harvest-filter');
  await tapCompartment(page, 1);
  await checkScreen(page, 'harvest-filter-selection');
  await pressButton(page, 'Create proposal');
  await getField(page, 'Price per m³').click();
  await page.keyboard.type('62,5');
  const { fileName, bytes } = await receiveSharedFile(page, 'Share PDF');
  expect(fileName).toMatch(/^Proposal-\w{6}-Kuusela/);
  expect(bytes.toString()).toMatch(/Metsätiimi.*Aino Virtanen.*Anna.*201 m³.*€12,562\.50/s);
  await checkScreen(page, 'proposal-draft');

  await pressButton(page, 'Back');
  await tapCompartment(page, 2);
  await pressButton(page, 'Create proposal');
  await expect(getField(page, 'Price per m³')).toHaveValue('62.5');
  await fillFields(page, { 'Price per m³': 'sixty' });
  await pressButton(page, 'Share PDF');
  await expect(getByTestId(page, 'message')).toHaveText('Price must be a number.');
  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Delete draft and actions');
  await expect(getText(page, '1 harvest-ready')).toBeVisible();
});

test('the owner signs offline, and the signed price survives a colleague’s edit', async ({ admin, openDevice }) => {
  const proposal = await seedDraft(admin, [{}]);
  const page = await openDevice({ account: admin });
  await openFirstProposal(page);
  await goOffline(page);
  await fillFields(page, { Terms: 'Paid in 30 days' });
  await pressButton(page, 'Accepted');
  await pressButton(page, 'Owner signs on screen');
  await pressButton(page, 'Accept proposal');
  await expect(getText(page, 'Sign in the box first.')).toBeVisible();

  await drawSignature(page);
  await checkScreen(page, 'signature');
  await pressButton(page, 'Accept proposal');
  await expect(getByTestId(page, 'detail:Signed by')).toContainText('Aino Virtanen');

  await page.reload();
  await openFirstProposal(page);
  await expect(getByTestId(page, 'proposal-line')).toContainText('Planned');
  await checkScreen(page, 'proposal-accepted');
  expect((await receiveSharedFile(page, 'Share PDF')).bytes.toString()).toMatch(
    /Paid in 30 days.*d="M\d+ \d+(L\d+ \d+){5,}".*signed on screen/s,
  );

  const readAction = async () => (await admin.findRecord('action', proposal.actionIds[0]))!;
  await admin.save('action', { ...(await readAction()), pricePerM3: 10 });
  await goOnline(page);
  await expect.poll(readAction).toMatchObject({ status: 'planned', pricePerM3: 10 });
  expect(await admin.findRecord('proposal', proposal.id)).toMatchObject({
    totalValue: 5000,
    signature: { signerName: 'Aino Virtanen' },
  });
});

test('a sent proposal is frozen, and a rejected one is copied or its actions cancelled', async ({
  admin,
  openDevice,
}) => {
  await seedDraft(admin, [{}, { geometry: createRectangle(0.5) }]);
  const page = await openDevice({ account: admin });
  await openFirstProposal(page);
  await expect(getText(page, 'Compartments 1, 2: the boundaries overlap')).toBeVisible();
  await pressButton(page, 'Sent');
  await pressButton(page, 'Mark as sent');
  await expect(getField(page, 'Price per m³')).toHaveCount(0);
  await openCard(page, 'proposal-line');
  await fillFields(page, { 'Price per m³': '55' });
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'figure:Total value')).toContainText('€10,000');

  await pressButton(page, 'Rejected');
  await pressButton(page, 'Mark as rejected');
  await checkScreen(page, 'proposal-rejected');
  await pressButton(page, 'Copy to a new draft');
  await expect(getByTestId(page, 'figure:Total value')).toContainText('€10,500');
  await getButton(page, 'Remove from proposal').last().click();
  await expect(getByTestId(page, 'figure:Total value')).toContainText('€5,500');

  await pressButton(page, 'Rejected');
  await pressButton(page, 'Mark as rejected');
  await pressButton(page, 'Cancel the actions');
  await pressButton(page.getByRole('dialog'), 'Cancel the actions');
  await expect(getByTestId(page, 'proposal-line')).toContainText('Cancelled');
  await pressButton(page, 'Back');
  await chooseChip(page, 'Harvest-ready');
  await expect(getButton(getByTestId(page, 'harvest:1'), 'Create proposal')).toBeVisible();
});
