import { expect } from 'vitest';

import { createExportTable } from '@latvus/domain/exports/exportTables.ts';
import { sumStandingVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import { createChange } from '../../../dev/test/recordPayloads.ts';
import { createAgeSection, createTimberSection, formatOutlookTotals } from '../../utils/outlookTexts.ts';
import { documentLanguagesPreference } from '../core/language.ts';
import { selectTeam } from '../core/sessionSelectors.ts';
import { setStoredValue } from '../core/storedValues.ts';
import { selectExportRecords } from '../exchange/exportThunks.ts';
import { createSortedCompartmentPayload, extractText, PRICES, renderDocument } from '../test/offerFixture.ts';
import { saveFields } from '../test/offlineEdits.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { saveActions } from './actionThunks.ts';
import { adoptRecommendations, selectRecommendedWork } from '../bulk/adoptionThunks.ts';
import { shareForestPlan } from './documentThunks.ts';
import { selectActions, selectCompartments } from './planSelectors.ts';
import { fillPlanPrices } from '../bulk/planPricingThunks.ts';
import { selectOutlook, selectTimberLookup } from './timberSelectors.ts';

const YEAR = new Date().getFullYear();
const FORMAT = { unitSystem: 'metric', currency: 'EUR' };

const test = teamTest.extend({
  /** Adopts the recommendations of 12 stands in two distant parcels, before the team has a price list. */
  propertyId: async ({ anna, device, property: { id } }, provide) => {
    const stands = Array.from({ length: 12 }, (_, index) => ({
      ...createSortedCompartmentPayload(id, index + (index < 6 ? 1 : 80)),
      growthM3Ha: 3.3 + index,
      volumeEnteredAt: `${YEAR - 2}-08-01T12:00:00.000Z`,
      recommendations: [
        { type: index % 3 ? 'thinning' : 'finalFelling', year: YEAR - 1 + (index % 8) },
        { type: 'planting', year: YEAR + (index % 8) },
      ],
    }));
    await anna.push(stands.map((stand) => createChange('compartment', stand)));
    await device.completeSync();
    await device.dispatch(
      adoptRecommendations(
        id,
        selectRecommendedWork(device.state, id).map(({ key }) => key),
      ),
    );
    await provide(id);
  },
});

test('the PDF, the screens and the export have the same totals', async ({ device, propertyId }) => {
  const thinnings = selectActions(device.state, propertyId).filter(({ type }) => type === 'thinning');
  const changes = [{ status: 'done' }, { status: 'cancelled' }, { volumeM3: 41.37, pricePerM3: 33.33 }];
  await device.dispatch(saveActions(changes.map((change, index) => ({ ...thinnings[index], ...change }))));
  expect(selectOutlook(device.state, propertyId).missingAreasM2.price).toBeGreaterThan(0);
  await device.saveRecord('priceList', {
    id: selectTeam(device.state).id,
    ...PRICES,
    updatedAt: new Date().toISOString(),
  });
  await device.dispatch(fillPlanPrices(propertyId));
  expect(device.getRecord('action', thinnings[2].id).pricePerM3).toBe(33.33);

  const listRows = (content) =>
    createExportTable(content, selectExportRecords(device.state, propertyId), new Date()).features.map(
      ({ properties }) => properties,
    );
  const openRows = listRows('actions').filter(({ status }) => status === 'planned');
  const [cut, income, cost] = ['volumeM3', 'value', 'cost'].map((column) =>
    openRows.reduce((sum, row) => sum + row[column], 0),
  );
  const formatValue = (value, digits) =>
    value.toLocaleString('en', { minimumFractionDigits: digits, maximumFractionDigits: digits });
  const outlook = selectOutlook(device.state, propertyId);
  const text = extractText(await renderDocument(device, propertyId, shareForestPlan));

  expect(outlook.missingAreasM2).toMatchObject({ price: 0, cost: 0 });
  expect(selectOutlook(device.state, undefined).totals).toEqual(outlook.totals);
  const tiles = {
    Cut: `${formatValue(cut, 2)} m³`,
    Income: `€${formatValue(income, 0)}`,
    Cost: `€${formatValue(cost, 0)}`,
    Net: `€${formatValue(income - cost, 0)}`,
  };
  expect(formatOutlookTotals(outlook, FORMAT)).toEqual(tiles);
  expect(text).toContain(Object.entries(tiles).flat().join(' '));
  const totalRow = `Total ${[cut, income, cost, income - cost].map((value) => formatValue(value, 2)).join(' ')}`;
  expect(text.split(totalRow), 'in the summary and in the programme').toHaveLength(3);
  const standingM3 = sumStandingVolumeM3(
    selectCompartments(device.state, propertyId),
    selectTimberLookup(device.state, propertyId),
  );
  expect(text).toContain(`Standing now ${formatValue(standingM3, 0)} m³`);
  for (const { number, areaHa, currentAgeYears, currentVolumeM3Ha } of listRows('compartments'))
    expect(text).toMatch(
      new RegExp(
        ` ${number} Spruce ${formatValue(areaHa, 2)} ${currentAgeYears} \\S+ \\S+ ${formatValue(currentVolumeM3Ha, 1)} `,
      ),
    );
  for (const { rows } of [createTimberSection(outlook, FORMAT), createAgeSection(outlook, FORMAT)])
    expect(text).toContain(rows.flat().filter(Boolean).join(' '));
});

test('lists the work of one year in the order in which it is done, each at the cost of its method', async ({
  device,
  propertyId,
  compartment,
}) => {
  const costsPerHa = { cleaning: 400, planting: 1200, sowing: 300, ditching: 200 };
  await device.saveRecord('priceList', {
    id: selectTeam(device.state).id,
    costsPerHa,
    updatedAt: compartment.updatedAt,
  });
  const recommendations = [
    { type: 'cleaning' },
    { type: 'planting', method: 'sowing' },
    { type: 'other', method: 'ditching' },
    { type: 'cleaning', method: 'siteClearing' },
  ].map((entry) => ({ ...entry, year: YEAR }));
  await saveFields(device, 'compartment', compartment, { recommendations });
  const keys = selectRecommendedWork(device.state, propertyId).map(({ key }) => key);
  await device.dispatch(adoptRecommendations(propertyId, keys));

  const actions = selectActions(device.state, propertyId).filter(
    (action) => action.compartmentIds[0] === compartment.id,
  );
  expect(actions.map(({ cost }) => Math.round(cost / compartment.areaHa)).toSorted()).toEqual([200, 300, 400, 400]);
  expect(extractText(await renderDocument(device, propertyId, shareForestPlan))).toContain(
    ['Site clearing', 'Ditch maintenance', 'Sowing', 'Cleaning'].map((name) => `${name} ${YEAR}`).join(' · '),
  );
});

test('numbers every stand on a map, and warns of an over-cut, in the chosen language', async ({
  device,
  propertyId,
  compartment,
}) => {
  const felling = selectActions(device.state, propertyId).find(({ type }) => type === 'finalFelling');
  await saveFields(device, 'action', felling, { volumeM3: felling.volumeM3 + 100 });
  await saveFields(device, 'compartment', compartment, { number: '<b>1', note: 'For the team only' });
  await device.dispatch(setStoredValue(documentLanguagesPreference, { [propertyId]: 'sv' }));
  const page = await renderDocument(device, propertyId, shareForestPlan);

  expect(extractText(page)).toMatch(/Skogsbruksplan.*100 m³ mer.*Karta 2 · Planerade åtgärder.*Avdelningsbeskrivning/);
  expect(page).not.toMatch(/<b>1|For the team only|Karta 3/);
  for (const { number } of selectCompartments(device.state, propertyId).filter(({ id }) => id !== compartment.id))
    expect(page).toContain(`>${number}</text>`);
});
