import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { importLayer } from '../dev/test/layerFixtures.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openProperty,
  openTab,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { pullCompartments } from './support/boundaryActions.ts';
import { pullDamageRecords, takePhoto } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { toggleLayer } from './support/layerActions.ts';
import { tapMap } from './support/mapActions.ts';
import { drawSignature, openCard } from './support/planActions.ts';
import { pullRecords } from './support/pullRecords.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { getCanopyPath } from './support/standFiles.ts';
import { getScenarioDevice, seedEstate, SCENARIO_TIMEOUT_MS } from './support/workingScenario.ts';

const PROPERTIES = [
  { name: 'Haukkalampi', ownerName: 'Aino Virtanen' },
  { name: 'Kattila', ownerName: 'Eero Mäkelä' },
  {
    name: 'Mustakorven ja Holma-Saarijärven yhteismetsä, läntinen lohko',
    ownerName: 'Maria-Kristiina Hämäläinen-Söderströmin jakamaton kuolinpesä',
  },
  { name: 'Valklampi', ownerName: 'Liisa Korhonen' },
];

test.setTimeout(SCENARIO_TIMEOUT_MS);
test.use(getScenarioDevice('phone'));

async function goBack(page, screenCount) {
  for (let index = 0; index < screenCount; index++) await pressButton(page, 'Back');
}

async function shareProposal(page) {
  return String((await receiveSharedFile(page, 'Share PDF')).bytes);
}

test('a timber buyer visits four properties offline', async ({ admin, openDevice }) => {
  await seedEstate(admin, PROPERTIES);
  const stands = await pullCompartments(admin);
  const [page] = await Promise.all([
    openDevice({ account: admin, position: findLabelPosition(stands[100].geometry) }),
    importLayer(admin, await getCanopyPath(), { attribution: '© Finnish Forest Centre' }),
  ]);

  await test.step('downloads the maps, then starts the app without a connection', async () => {
    await captureScreen(page, 'buyer-home');
    await openTab(page, 'Settings');
    await captureScreen(page, 'buyer-settings');
    await pressButton(page, /Offline maps/);
    await captureScreen(page, 'buyer-offline-maps');
    for (const { name } of PROPERTIES) await pressButton(page, new RegExp(`^Download .* for ${name}`));
    await expect(getText(page, 'Ready offline')).toHaveCount(PROPERTIES.length);
    await pressButton(page, /^Mustakorven/);
    await captureScreen(page, 'buyer-offline-map');
    await goOffline(page);
    await page.reload();
    await expect(getText(page, 'Ready offline')).toHaveCount(PROPERTIES.length);
  });

  await test.step('picks two stands on the canopy map and shares a priced proposal', async () => {
    await openProperty(page, PROPERTIES[0].name);
    await captureScreen(page, 'buyer-map');
    await pressButton(page, 'Layers');
    await toggleLayer(page, 'Tree height');
    await captureScreen(page, 'buyer-layers');
    await pressButton(page, 'Close');
    await pressButton(page, 'Harvest filter');
    for (const number of [1, 6]) await tapMap(page, findLabelPosition(stands[number].geometry));
    await expect(getText(page, 'Map not available offline')).toBeHidden();
    await captureScreen(page, 'buyer-harvest-filter');
    await pressButton(page, 'Create proposal');
    await fillFields(page, { 'Same price for all 2 actions': '68,5' });
    await captureScreen(page, 'buyer-proposal');
    const volumeM3 = [stands[1], stands[6]].reduce(
      (sum, { volumeM3Ha, areaM2 }) => sum + Math.round((volumeM3Ha * areaM2) / 10_000),
      0,
    );
    const [volumeText, valueText] = [volumeM3, 68.5 * volumeM3].map((value) => value.toLocaleString('en'));
    expect(await shareProposal(page)).toMatch(new RegExp(`Aino Virtanen.*${volumeText} m³.*€${valueText}`, 's'));
    await pressButton(page, 'Sent');
    await checkScreen(page, 'buyer-proposal-sent');
    await pressButton(page.getByRole('dialog'), 'Mark as sent');
    await goBack(page, 2);
  });

  await test.step('corrects a volume, and the owner signs', async () => {
    await openProperty(page, PROPERTIES[2].name);
    await pressButton(page, 'Overview');
    await captureScreen(page, 'buyer-overview');
    await openCard(page, 'overview:Harvest-ready');
    await captureScreen(page, 'buyer-harvest-list');
    await openCard(page, 'harvest:79');
    await captureScreen(page, 'buyer-stand');
    await pressButton(page, 'Edit details');
    await fillFields(page, { Volume: '310' });
    await captureScreen(page, 'buyer-stand-editor');
    await pressButton(page, 'Save');
    await pressButton(page, 'Create proposal');
    await fillFields(page, { 'Price per m³': '70' });
    await pressButton(page, 'Accepted');
    await checkScreen(page, 'buyer-acceptance');
    await pressButton(page, 'Owner signs on screen');
    await drawSignature(page);
    await captureScreen(page, 'buyer-signature');
    await pressButton(page, 'Accept proposal');
    await expect(getByTestId(page, 'detail:Signed by')).toBeVisible();
    await captureScreen(page, 'buyer-proposal-signed');
    expect(await shareProposal(page)).toContain('signed on screen');
    await goBack(page, 5);
  });

  await test.step('drafts a proposal for every ready stand of a property', async () => {
    await openProperty(page, PROPERTIES[1].name);
    await pressButton(page, 'Harvest filter');
    await pressButton(page, 'Show list');
    await pressButton(page, 'Select several');
    await pressButton(page, 'Select all');
    await checkScreen(page, 'buyer-selection');
    await pressButton(page, 'Create proposal');
    await expect(getField(page, 'Price per m³').first()).toHaveValue('70');
    await captureScreen(page, 'buyer-long-proposal');
    await goBack(page, 3);
  });

  await test.step('records bark beetle damage', async () => {
    await openProperty(page, PROPERTIES[3].name);
    await pressButton(page, 'Mark damage');
    await pressButton(page, 'At my position');
    await chooseChip(page, 'Insect');
    await takePhoto(page);
    await expect(getButton(page, 'Photo 1')).toBeVisible();
    await pressButton(page, 'Save');
    await expect(getText(page, 'Insect damage saved')).toBeVisible();
  });

  await test.step('restarts, and reconnects in the evening', async () => {
    await page.reload();
    await expect(getByTestId(page, 'sync-card')).toContainText(/Offline.*pending/);
    await captureScreen(page, 'buyer-home-pending');
    await openTab(page, 'Work');
    await captureScreen(page, 'buyer-work');
    await chooseChip(page, 'Proposals');
    await captureScreen(page, 'buyer-proposals');
    await openTab(page, 'Properties');
    await pressButton(getByTestId(page, 'sync-card'), /synced/);
    await captureScreen(page, 'buyer-sync');
    expect(await pullRecords(admin, 'proposal')).toEqual([]);
    await goOnline(page);
    await expect(getText(page, 'Nothing is waiting')).toBeVisible();
  });

  const proposals = Object.fromEntries((await pullRecords(admin, 'proposal')).map((record) => [record.status, record]));
  const signedVolumeM3 = Math.round((310 * stands[79].areaM2) / 10_000);
  expect(proposals).toMatchObject({
    sent: { actionIds: { length: 2 }, totalValue: 68.5 * proposals.sent.totalVolumeM3 },
    accepted: { totalValue: 70 * signedVolumeM3, signature: { signerName: PROPERTIES[2].ownerName } },
    draft: { totalValue: 70 * proposals.draft.totalVolumeM3 },
  });
  const actions = await pullRecords(admin, 'action');
  expect(actions).toHaveLength(3 + proposals.draft.actionIds.length);
  expect(actions.filter(({ status }) => status === 'planned')).toMatchObject([{ compartmentIds: [stands[79].id] }]);
  expect((await pullCompartments(admin))[79].volumeM3Ha).toBe(310);
  const [damage] = await pullDamageRecords(admin);
  expect(damage).toMatchObject({ type: 'insect', compartmentId: stands[100].id });
  expect((await admin.request('GET', `/media/${damage.photoKeys[0]}`)).status).toBe(200);
});
