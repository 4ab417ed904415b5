import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { createProposalPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getByTestId,
  getText,
  goOffline,
  openOverviewEntry,
  openProperty,
  openTab,
  pressButton,
  receiveDocument,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { openCard, seedCompartments, seedDraft } from './support/planActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test('some recommendations are adopted offline, priced afterwards, shared and proposed', async ({
  admin,
  openDevice,
}) => {
  const year = new Date().getFullYear() + 2;
  const felling = { type: 'finalFelling', year };
  await seedCompartments(admin, [
    { recommendations: [felling, { type: 'planting', year }] },
    { recommendations: [felling], isProtected: true },
    { recommendations: [{ type: 'thinning', year: year + 3 }] },
  ]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await goOffline(page);
  await openOverviewEntry(page, 'Forest plan');
  await openCard(page, 'overview:Recommendations');
  await chooseChip(page, `By ${year}`);
  await expect(getByTestId(page, 'recommendation')).toHaveCount(3);
  await checkScreen(page, 'recommendations');
  await pressButton(page, 'Add to plan');
  await expect(getText(page, '2 actions added to the plan.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getByTestId(page, 'figure:Cut')).toContainText('201 m³');
  await expect(getText(page, 'Timber on 1.01 ha lacks a price')).toBeVisible();
  await checkScreen(page, 'forest-plan');
  await pressButton(page, 'Price list');
  await fillFields(page, { Planting: '1000' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Fill in prices from the price list');
  await expect(getByTestId(page, 'figure:Net')).toContainText('-€1,010');
  expect(await receiveDocument(page, 'Share forest plan', 'forest-plan')).toContain('-€1,010');
  await pressButton(page, 'Back');

  await openCard(page, 'overview:Harvest-ready');
  await pressButton(getByTestId(page, 'harvest:1'), `Propose final felling ${year}`);
  await expect(getByTestId(page, 'figure:Total volume')).toContainText('201 m³');
});

test('Work points to the offers that expire, and names who owes the answer', async ({ admin, openDevice }) => {
  for (const dayCount of [30, 2, -3]) {
    const draft = await seedDraft(admin, [{}]);
    const validUntil = format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
    await admin.save(
      'proposal',
      createProposalPayload(draft.propertyId, { id: draft.id, actionIds: draft.actionIds, status: 'sent', validUntil }),
    );
  }
  const page = await openDevice({ account: admin });
  await openTab(page, 'Work');
  await chooseChip(page, '10 years');
  await expect(getByTestId(page, 'figure:Income')).toContainText('€15,000');
  await expect(getText(page, '1 offer expires within a week')).toBeVisible();
  await checkScreen(page, 'work-outlook');
  await pressButton(page, 'Show');
  await expect(getByTestId(page, 'proposal')).toHaveText([
    /Answer due from Aino Virtanen.*Expires in 2 days/s,
    /Expired 3 days ago/,
    /Expires in 30 days/,
  ]);
  await checkScreen(page, 'work-deadlines');
});
