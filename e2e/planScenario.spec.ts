import { createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  getButton,
  getByTestId,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  openProperty,
  pickFiles,
  pressButton,
  receiveDocument,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { setMapCamera, tapMap } from './support/mapActions.ts';
import { openCard } from './support/planActions.ts';
import { pullRecords } from './support/pullRecords.ts';
import { captureScreen } from './support/screenCheck.ts';
import { findEstateSquare, getMapSheetFile } from './support/standFiles.ts';
import { getScenarioDevice, SCENARIO_TIMEOUT_MS } from './support/workingScenario.ts';

const POSTPONED_COUNT = 20;

test.setTimeout(SCENARIO_TIMEOUT_MS);
test.use(getScenarioDevice('phone'));

/** The numbers of some stands that have exactly POSTPONED_COUNT actions between them. The file repeats numbers. */
function chooseStandNumbers(stands, actions) {
  const numbers = actions.map(({ compartmentIds }) =>
    parseInt(stands.find(({ id }) => id === compartmentIds[0]).number),
  );
  const numbersByCount = new Map([[0, []]]);
  for (const number of new Set(numbers.toSorted((first, second) => first - second))) {
    const actionCount = numbers.filter((other) => other === number).length;
    for (const [count, chosen] of [...numbersByCount]) {
      if (!numbersByCount.has(count + actionCount)) numbersByCount.set(count + actionCount, [...chosen, number]);
    }
  }
  return numbersByCount.get(POSTPONED_COUNT);
}

test('a planner adopts the plan of 30 stands, postpones 20 actions in 6 taps, undoes that and shares it', async ({
  admin,
  openDevice,
}) => {
  await admin.save('property', createPropertyPayload());
  const prices = { unsorted: 45, 'mixed-energyWood': 20 };
  for (const species of ['pine', 'spruce', 'birch', 'other', 'mixed']) {
    Object.assign(prices, { [`${species}-sawlog`]: 78.5, [`${species}-pulpwood`]: 31.2 });
  }
  const priceList = {
    finalFellingPrices: prices,
    thinningPrices: prices,
    costsPerHa: { planting: 1150, cleaning: 480, soilPreparation: 420 },
  };
  const [{ teamId }] = await pullRecords(admin, 'property');
  await admin.save('priceList', { id: teamId, updatedAt: new Date().toISOString(), ...priceList });
  const page = await openDevice({ account: admin });
  const message = getByTestId(page, 'message');
  const pullPlan = async () =>
    new Map(
      (await pullRecords(admin, 'action')).map(({ id, plannedYear, volumeM3, pricePerM3, cost }) => [
        id,
        { plannedYear, volumeM3, pricePerM3, cost },
      ]),
    );

  await test.step('imports 30 stands of a map sheet', async () => {
    const { path } = await getMapSheetFile();
    const square = findEstateSquare((await admin.upload('/imports/preview', {}, { path })).body.features);
    await openProperty(page, 'Kuusela');
    await pressButton(page, 'Import compartments');
    await pickFiles(page, 'Choose file', path);
    await getButton(page, /Choose stands/).click({ timeout: 120_000 });
    await setMapCamera(page, square.center, square.zoom);
    for (const corner of square.corners) await tapMap(page, corner);
    await pressButton(page, 'Done');
    await pressButton(page, 'Import 30 compartments');
    await expect(getText(page, 'Imported 30 compartments.')).toBeVisible();
  });

  const adoptedPlan = await test.step('adopts the recommendations', async () => {
    await openOverviewEntry(page, 'Recommendations');
    await pressButton(page, 'Add to plan');
    const actionCount = parseInt(await getText(page, 'actions added to the plan').innerText());
    await pressButton(page, 'Back');
    await expect.poll(async () => (await pullPlan()).size).toBe(actionCount);
    return pullPlan();
  });

  await test.step('postpones the actions of some stands', async () => {
    const numbers = chooseStandNumbers(await pullRecords(admin, 'compartment'), await pullRecords(admin, 'action'));
    await openCard(page, 'overview:Actions');
    await captureScreen(page, 'plan-actions');
    await page.evaluate(() => {
      window.tapCount = 0;
      addEventListener('pointerdown', () => window.tapCount++, true);
    });
    await pressButton(page, 'Sort, filter');
    await page.getByRole('textbox', { name: 'Compartment' }).click();
    await page.keyboard.insertText(numbers.join(', '));
    await captureScreen(page, 'plan-filter');
    await pressButton(page, `Show ${POSTPONED_COUNT}`);
    await pressButton(page, 'Select all');
    await pressButton(page, 'Shift year');
    await captureScreen(page, 'plan-shift');
    await pressButton(page, '2 years later');
    await expect(message).toContainText(`Changed ${POSTPONED_COUNT}.`);
    expect(await page.evaluate(() => window.tapCount)).toBe(6);
    const listShifts = async () =>
      [...(await pullPlan())]
        .map(([id, { plannedYear }]) => plannedYear - adoptedPlan.get(id).plannedYear)
        .filter(Boolean);
    await expect.poll(listShifts).toEqual(Array(POSTPONED_COUNT).fill(2));
    await captureScreen(page, 'plan-postponed');
  });

  await test.step('undoes that offline', async () => {
    await goOffline(page);
    await pressButton(page, 'Undo');
    await expect(message).toContainText('The change was undone.');
    await pressButton(page, 'Back');
  });

  await test.step('shares a plan whose totals equal those of the screen and the export', async () => {
    await openCard(page, 'overview:Export');
    await chooseChip(page, /Actions/);
    const { features } = JSON.parse(
      String((await receiveSharedFile(page, `Export ${adoptedPlan.size} actions`)).bytes),
    );
    const rows = features
      .map(({ properties }) => properties)
      .filter(({ plannedYear }) => plannedYear < new Date().getFullYear() + 10);
    const formatSum = (column) => Math.round(rows.reduce((sum, row) => sum + row[column], 0)).toLocaleString('en');
    const totals = {
      Cut: `${formatSum('volumeM3')} m³`,
      Income: `€${formatSum('value')}`,
      Cost: `€${formatSum('cost')}`,
    };
    expect(totals.Income).not.toBe('€0');
    await pressButton(page, 'Back');

    await openCard(page, 'overview:Forest plan');
    const documentText = (await receiveDocument(page, 'Share forest plan', 'plan-document')).replace(
      /\s*<[^>]*>\s*/g,
      '',
    );
    for (const [caption, total] of Object.entries(totals)) {
      await expect(getByTestId(page, `figure:${caption}`)).toHaveText(caption + total);
      expect(documentText).toContain(caption + total);
    }
    await captureScreen(page, 'plan-outlook');
  });

  await goOnline(page);
  await expect.poll(pullPlan).toEqual(adoptedPlan);
});
