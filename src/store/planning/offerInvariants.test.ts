import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, expect, vi } from 'vitest';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';
import { createExportTable } from '@latvus/domain/exports/exportTables.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { listTimberRows } from '@latvus/domain/pricing/timberRows.ts';
import { serializeSignedTerms } from '@latvus/domain/proposals/proposalTransitions.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { recordMeasurement } from '@latvus/domain/timber/recordMeasurement.ts';
import { formatMoney, formatQuantity } from '@latvus/domain/units/format.ts';

import { createChange } from '../../../dev/test/recordPayloads.ts';
import { renderParties } from '../../services/documents/offerParts.ts';
import { saveMergedCompartment, selectRelinkableRecords } from '../compartments/boundaryThunks.ts';
import { deleteCompartment } from '../compartments/compartmentThunks.ts';
import { importRecords, saveRecords } from '../records/recordThunks.ts';
import { createSortedCompartmentPayload, extractText, PRICES, renderDocument } from '../test/offerFixture.ts';
import { test } from '../test/teamFixture.ts';
import { openDevice } from '../test/TestDevice.ts';
import { saveActions } from './actionThunks.ts';
import { selectOfferById } from './offerSelectors.ts';
import {
  selectCompartments,
  selectProposalActions,
  selectProposals,
  selectSortedCompartments,
} from './planSelectors.ts';
import { switchCuttingType } from './pricingThunks.ts';
import {
  advanceProposal,
  createHarvestProposal,
  reviseProposal,
  signProposal,
  updateProposal,
} from './proposalThunks.ts';

vi.mock('@latvus/domain/pricing/timberRows.ts', { spy: true });
vi.mock('@latvus/domain/proposals/proposalTransitions.ts', { spy: true });
vi.mock('../../services/documents/offerParts.ts', { spy: true });
afterEach(() => void vi.resetAllMocks());

const STEP_COUNT = 120;

const getTerms = ({ lines, note, vatPct, totalValue, totalCost }) => ({ lines, note, vatPct, totalValue, totalCost });
const parseCents = (text: string) => Math.round(Number(text.replaceAll(',', '').replace('–', '0')) * 100);
const sumNumbers = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Without the status and the signature, which a decision adds. */
function getFrozenContent(page: string): string {
  return page.replace(/ · (Accepted|Withdrawn)|<div class="columns signatures">.*/gs, '');
}

function listRows(page: string, classPattern: string): string[][] {
  const [table] = /<tbody>.*?<\/tbody>/s.exec(page);
  return Array.from(table.matchAll(new RegExp(`<tr class="(?:${classPattern})">.*?</tr>`, 'gs')), ([row]) =>
    Array.from(row.matchAll(/<td.*?>(.*?)<\/td>/gs), ([, cell]) => cell),
  );
}

function checkTotals(device, proposal, page: string) {
  const message = 'the screen, the PDF and the export agree';
  expect(extractText(page), message).toContain(
    `Total volume ${formatQuantity(proposal.totalVolumeM3, 'volume', 'metric')} Total value ${formatMoney(proposal.totalValue, 'EUR')}`,
  );
  const lineRows = listRows(page, 'group|');
  const [totalRow] = listRows(page, 'total');
  for (const rows of [lineRows, listRows(page, 'detail')]) {
    for (const column of [4, 6])
      expect(sumNumbers(rows.map((row) => parseCents(row[column]))), message).toBe(parseCents(totalRow[column]));
  }
  if (proposal.status !== 'draft') return;
  const compartments = selectCompartments(device.state, proposal.propertyId);
  const exportedRows = selectProposalActions(device.state, proposal)
    .filter(({ status }) => status !== 'cancelled')
    .map((action) => createExportTable('actions', { compartments, actions: [action] }).features[0].properties);
  expect(
    exportedRows.map(({ areaHa, volumeM3, value }) =>
      [areaHa, volumeM3, value].map((amount) => Math.round(amount * 100)),
    ),
    message,
  ).toEqual(lineRows.map((row) => [row[3], row[4], row[6]].map(parseCents)));
}

/** Each step takes the acting device, one record of each kind, and a random amount with two decimals. */
const STEPS = {
  propose: ({ device, compartment }) => device.dispatch(createHarvestProposal([compartment])),
  price: ({ device, action, amount }) =>
    device.dispatch(
      saveActions([
        {
          ...action,
          cost: amount,
          assortments: action.assortments.map((line, index) => ({
            ...line,
            volumeM3: amount + index,
            pricePerM3: amount + index / 4,
          })),
        },
      ]),
    ),
  scale: ({ device, action, amount }) =>
    device.dispatch(saveActions([{ ...action, volumeM3: action.assortments.length > 0 ? amount : 0 }])),
  switchType: ({ device, action }) => device.dispatch(switchCuttingType(action, 'thinning')),
  complete: ({ device, action }) =>
    device.dispatch(saveActions([{ ...action, status: action.status === 'done' ? 'planned' : 'done' }])),
  move: ({ device, action, compartment }) =>
    device.dispatch(saveActions([{ ...action, compartmentIds: [compartment.id] }])),
  editTerms: ({ device, proposal, amount }) =>
    device.dispatch(updateProposal(proposal.id, () => ({ note: `Advance ${amount}`, vatPct: amount }))),
  editOwner: ({ device, compartment, amount }) =>
    device.saveRecord('property', {
      ...device.getRecord('property', compartment.propertyId),
      ownerContact: String(amount),
    }),
  protect: ({ device, compartment }) =>
    device.saveRecord('compartment', { ...compartment, isProtected: !compartment.isProtected }),
  split({ device, compartment }) {
    const [west, south, east, north] = calculateBounds(compartment.geometry);
    const line = [south - 0.001, north + 0.001].map((latitude) => [(2 * west + east) / 3, latitude]);
    const records = selectRelinkableRecords(device.state, compartment.propertyId);
    return device.dispatch(saveRecords(splitCompartment(compartment, line, records, randomUUID, new Date())));
  },
  merge({ device, compartment }) {
    const east = calculateBounds(compartment.geometry)[2];
    const neighbour = selectCompartments(device.state, compartment.propertyId).find(
      ({ geometry }) => Math.abs(calculateBounds(geometry)[0] - east) < 1e-9,
    );
    return neighbour && device.dispatch(saveMergedCompartment([compartment, neighbour]));
  },
  async delete({ device, compartment, amount }) {
    const undoDelete = await device.dispatch(deleteCompartment(compartment));
    if (amount > 30 || selectCompartments(device.state, compartment.propertyId).length < 5)
      await device.dispatch(undoDelete);
  },
  import({ device, compartment, amount }) {
    const record = recordMeasurement(compartment, { volumeM3Ha: 200 + amount }, { source: 'file', now: new Date() });
    return device.dispatch(importRecords([{ entity: 'compartment', record }]));
  },
  send: ({ device, proposal }) => device.dispatch(advanceProposal(proposal.id, 'sent')),
  revise: ({ device, proposal }) => device.dispatch(reviseProposal(proposal)),
  async sign(step) {
    const { device, proposal, action, amount, termsBySigner } = step;
    const shownOffer = selectOfferById(device.state, proposal.id);
    if (action && amount > 50) await STEPS.price(step);
    const signerName = `Owner ${termsBySigner.size}`;
    termsBySigner.set(signerName, getTerms(shownOffer));
    await device.dispatch(signProposal(shownOffer, { signerName, path: 'M1 1L9 9' }));
  },
};

async function runScenario({ anna, property }, seed: number, deviceCount: number) {
  const payloads = [0, 1, 2, 3, 4, 5, 6, 7].map((index) => createSortedCompartmentPayload(property.id, index));
  await anna.push([
    createChange('priceList', { id: anna.user.teamId, ...PRICES }),
    ...payloads.map((payload) => createChange('compartment', payload)),
  ]);
  const devices = await Promise.all(Array.from({ length: deviceCount }, () => openDevice(anna)));
  for (const device of devices) device.setConnected(false);
  const termsBySigner = new Map();
  const sentPagesById = new Map();
  const signedIds = new Set();
  const stepArbitrary = fc.record({
    name: fc.constantFrom('propose', 'price', ...Object.keys(STEPS)),
    index: fc.nat(1000),
    deviceIndex: fc.nat(deviceCount - 1),
    amount: fc.integer({ min: 100, max: 9_999 }).map((hundredths) => hundredths / 100),
    isOnline: fc.boolean(),
  });
  for (const { name, index, deviceIndex, amount, isOnline } of fc.sample(fc.noBias(stepArbitrary), {
    seed,
    numRuns: STEP_COUNT,
  })) {
    const device = devices[deviceIndex];
    const pickItem = (items) => items[index % items.length];
    const proposal = pickItem(
      selectProposals(device.state, property.id)
        .toSorted((first, second) => first.createdAt.localeCompare(second.createdAt))
        .slice(-3),
    );
    const action = proposal && selectProposalActions(device.state, proposal)[0];
    const compartment = pickItem(selectSortedCompartments(device.state, property.id));
    try {
      await STEPS[action ? name : 'propose']({ device, proposal, action, compartment, amount, termsBySigner });
    } catch (error) {
      if (!(error instanceof RuleError) || (['split', 'merge', 'delete'].includes(name) && error.code === 'actionSold'))
        throw error;
    }
    if (isOnline) await device.completeSync();
    device.setConnected(false);

    for (const current of selectProposals(device.state, property.id)) {
      const page = await renderDocument(device, current.id);
      checkTotals(device, current, page);
      if (current.signature) {
        expect(getTerms(current), 'a signature belongs to the shown terms').toEqual(
          termsBySigner.get(current.signature.signerName),
        );
        signedIds.add(current.id);
      }
      // Of two versions sent offline, only the first to reach the server is the sent one.
      if (current.status === 'draft' || (deviceCount > 1 && !isOnline)) continue;
      if (!sentPagesById.has(current.id)) sentPagesById.set(current.id, getFrozenContent(page));
      expect(getFrozenContent(page), 'a sent document never changes').toBe(sentPagesById.get(current.id));
    }
  }
  expect(Math.min(sentPagesById.size, signedIds.size), 'the scenario sends and signs').toBeGreaterThan(1);
}

test.for([
  [1, 1],
  [3, 3],
  [4, 3],
])('figures agree, and sent and signed terms hold (seed %i, %i devices)', ([seed, deviceCount], { anna, property }) =>
  runScenario({ anna, property }, seed, deviceCount),
);

const PLANTED_BUGS = {
  'the screen, the PDF and the export agree': () =>
    vi.mocked(listTimberRows).mockImplementation(({ assortments }) =>
      assortments.map((line) => ({
        ...line,
        key: 'unsorted',
        value: Math.round(line.volumeM3 * line.pricePerM3 * 100) / 100,
      })),
    ),
  'a sent document never changes': () =>
    vi.mocked(renderParties).mockImplementation(({ updatedAt }) => ({ markup: updatedAt })),
  'a signature belongs to the shown terms': () => vi.mocked(serializeSignedTerms).mockReturnValue(''),
};

test.for(Object.keys(PLANTED_BUGS))('a planted bug breaks the rule that %s', async (invariant, { anna, property }) => {
  PLANTED_BUGS[invariant]();
  await expect(runScenario({ anna, property }, 1, 1)).rejects.toThrow(invariant);
});
