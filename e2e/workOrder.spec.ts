import { offsetPosition } from '../dev/support/offsetPosition.ts';
import { importLayer, writeVectorBasemap } from '../dev/test/layerFixtures.ts';
import { createRectangle } from '../dev/test/recordPayloads.ts';
import { getByTestId, getText, openProperty, pressButton, receiveDocument } from './support/appActions.ts';
import { setGpsPosition } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { downloadMapAndGoOffline } from './support/layerActions.ts';
import { openFirstProposal, seedDraft } from './support/planActions.ts';
import { captureScreen } from './support/screenCheck.ts';

const START_POSITION = [24.0005, 60.0004];

test('an accepted proposal gives a work order with a walked road, and a vector map of each site', async ({
  admin,
  openDevice,
}) => {
  const draft = await seedDraft(admin, [{}, { geometry: createRectangle(20), isProtected: true }]);
  for (const status of ['sent', 'accepted'])
    await admin.save('proposal', { ...(await admin.findRecord('proposal', draft.id)), status });
  await importLayer(admin, await writeVectorBasemap(test.info().outputPath()), { kind: 'basemap', name: 'Roads' });
  const page = await openDevice({ account: admin, position: START_POSITION });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Legend');
  await expect(getByTestId(page, 'marker-legend')).toContainText('Protected stand');
  await captureScreen(page, 'legend');

  await pressButton(page, 'Field tools');
  await pressButton(page, 'Add site marker');
  await pressButton(page, 'Walk a track');
  for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
    await setGpsPosition(page, offsetPosition(START_POSITION, 180, 15 * stepIndex), 5 + stepIndex);
    await expect(getText(page, `GPS ±${5 + stepIndex} m`)).toBeVisible();
  }
  await pressButton(page, 'Save as line');
  await expect(getByTestId(page, 'record-location')).toContainText('60 m');
  await pressButton(page, 'Save');
  await captureScreen(page, 'walked-marker');
  await downloadMapAndGoOffline(page);

  await openFirstProposal(page);
  await pressButton(page, 'Work order');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await captureScreen(page, 'proposal-work-order');
  const document = await receiveDocument(page, 'Share work order', 'work-order-sites');
  expect(document).toContain('M1 Haul road');
  const figures = document.split('<figure>').slice(1);
  expect(figures.map((figure) => figure.includes('<image href="data:image/svg+xml'))).toEqual([true, true]);
});
