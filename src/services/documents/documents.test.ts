import { describe, expect, it } from 'vitest';

import { assignDamageNumbers } from '@latvus/domain/damage/damageNumbers.ts';
import { divideDamage } from '@latvus/domain/damage/damageTotals.ts';
import { getOfferedGround } from '@latvus/domain/proposals/offeredGround.ts';
import { createActionLines } from '@latvus/domain/proposals/proposalLines.ts';
import { findProposalWarnings } from '@latvus/domain/proposals/proposalWarnings.ts';
import {
  createAction,
  createDamage,
  createGridSquare,
  createProposal,
  createCompartment,
} from '@latvus/domain/proposals/test/planRecords.ts';
import { calculateTotals } from '@latvus/domain/proposals/totals.ts';

import { renderDamageReport } from './damageReport.ts';
import { createMapShapes } from './offerMap.ts';
import { renderProposalDocument } from './proposalDocument.ts';

const MARKUP_TEXT = '=1+1 <script>"&';
const ESCAPED_TEXT = '=1+1 &#60;script&#62;&#34;&#38;';

function createContext(compartments, name = 'Kuusela') {
  const names = {
    propertyName: name,
    teamName: name,
    ownerName: name,
    buyerName: name,
    authorName: name,
    ownerContact: name,
    registerNumber: name,
    companyDetails: name,
  };
  return { ...names, compartments, currency: 'EUR', unitSystem: 'metric' as const, printedAt: '2026-05-04T12:00:00Z' };
}

function renderDamage(context, records, photoUris = new Map()) {
  return renderDamageReport({
    ...context,
    claim: { type: null, severity: null, firstDay: null, lastDay: null, eventDay: null, claimNumber: context.teamName },
    records,
    photoUris,
    numbers: assignDamageNumbers(records),
    parts: divideDamage(records, { compartments: context.compartments, actions: [] }),
    salvageIndex: new Map(),
  });
}

function renderProposal(context, actions, fields = {}) {
  const lines = actions.flatMap((action) =>
    createActionLines(action, (id) => context.compartments.find((stand) => stand.id === id)),
  );
  const { compartments } = context;
  const ground = getOfferedGround(lines, {
    getAction: () => undefined,
    getCompartment: (id) => compartments.find((compartment) => compartment.id === id),
  });
  const snapshot = {
    ...context,
    areaM2: ground.areaM2,
    warnings: findProposalWarnings(lines, compartments),
    mapShapes: createMapShapes(
      ground.parts.map(({ compartment }) => compartment),
      compartments,
    ),
  };
  return renderProposalDocument(
    { ...createProposal(actions, fields), ...context, ...calculateTotals(lines), lines, snapshot },
    context,
  );
}

function extractText(page) {
  return page.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('the proposal document', () => {
  it('shows each line and the totals', () => {
    const stand = createCompartment({ number: '12' });
    const actions = [
      createAction({ compartmentIds: [stand.id], volumeM3: 100, pricePerM3: 50 }),
      createAction({ type: 'thinning', volumeM3: 200, pricePerM3: 40 }),
    ];
    const text = extractText(renderProposal(createContext([stand]), actions));
    expect(text).toContain('Total volume 300 m³ Total value €13,000');
    expect(text).toContain(
      '12 Final felling 2026 1.00 100 50.00 5,000.00 – Thinning 2026 – 200 40.00 8,000.00 Total 1.00 300 13,000.00',
    );
  });

  it('numbers all of 60 compartments on the map', () => {
    const stands = Array.from({ length: 60 }, (_, index) =>
      createCompartment({ number: String(index + 1), geometry: createGridSquare(index) }),
    );
    const page = renderProposal(
      createContext(stands),
      stands.map(({ id }) => createAction({ compartmentIds: [id] })),
    );
    expect(page.match(/<text class="shape"/g)).toHaveLength(60);
  });

  it('flags overlapping, repeated and protected compartments', () => {
    const stands = [createCompartment({ isProtected: true }), createCompartment({ number: '2' })];
    const compartmentIds = [stands[0].id];
    const text = extractText(
      renderProposal(createContext(stands), [createAction({ compartmentIds }), createAction({ compartmentIds })]),
    );
    expect(text).toMatch(
      /Compartments 1, 2: the boundaries overlap.*Compartment 1: in more than one final felling.*Compartment 1: protected/,
    );
  });
});

describe('the damage report', () => {
  it('lists compartments in number order, each with its own figures', () => {
    const stands = ['10', '2'].map((number, column) =>
      createCompartment({ number, geometry: createGridSquare(column) }),
    );
    const records = [createDamage({ geometry: createGridSquare(0.25), damagedVolumeM3: 100 })];
    const page = renderDamage(createContext(stands), records);
    expect(extractText(page)).toContain('2 Storm 0.25 25 10 Storm 0.75 75 Total 1.00 100');
  });

  it('keeps the number of a stand that is damaged all over clear of the observation’s', () => {
    const page = renderDamage(createContext([createCompartment({ number: '7' })]), [createDamage({ number: 12 })]);
    const [standY, damageY] = ['7', '12'].map((text) =>
      Number(new RegExp(`y="([\\d.]+)" dy="0.35em">${text}<`).exec(page)[1]),
    );
    expect(Math.abs(standY - damageY)).toBeGreaterThanOrEqual(11);
  });

  it('shows totals, the position and the photos of a single point', () => {
    const stand = createCompartment({ number: '7' });
    const records = [
      createDamage({
        compartmentId: stand.id,
        geometry: { type: 'Point', coordinates: [24.501, 60.0005] },
        damagedVolumeM3: 12,
        photoKeys: ['loaded', 'missing'],
      }),
    ];
    const page = renderDamage(createContext([stand]), records, new Map([['loaded', 'data:image/jpeg;base64,AA==']]));
    expect(extractText(page)).toMatch(/7 Storm – 12 .*60\.00050.*24\.50100.*1 photo not included/);
    expect(page).toContain('<img src="data:image/jpeg;base64,AA=="');
    expect(page).not.toMatch(/NaN|Infinity/);
  });
});

it('keeps markup in names and notes as text', () => {
  const stand = createCompartment({ number: MARKUP_TEXT });
  const context = createContext([stand], MARKUP_TEXT);
  const pages = [
    renderProposal(context, [createAction({ compartmentIds: [stand.id] })], {
      note: MARKUP_TEXT,
      signature: { signerName: MARKUP_TEXT, path: 'M1 1L2 2' },
    }),
    renderDamage(context, [createDamage({ compartmentId: stand.id, note: MARKUP_TEXT })]),
  ];
  for (const page of pages) {
    expect(page).toContain(ESCAPED_TEXT);
    expect(page.replaceAll(ESCAPED_TEXT, '')).not.toContain('=1+1');
  }
});
