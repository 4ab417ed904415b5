import { describe, expect, it } from 'vitest';

import type { Action } from '../records/action.ts';
import type { Proposal } from '../records/proposal.ts';
import { applyPlanRules } from './applyPlanRules.ts';
import { createAction, createProposal, createCompartment } from './test/planRecords.ts';

const compartment = createCompartment({ number: '12' });
const felling = createAction({ volumeM3: 100, pricePerM3: 50, compartmentIds: [compartment.id] });
const thinning = createAction({ type: 'thinning', volumeM3: 200, pricePerM3: 40 });
const draft = createProposal([felling, thinning]);
const sent: Proposal = { ...draft, status: 'sent' };
const accepted: Proposal = { ...draft, status: 'accepted' };
const rejected: Proposal = { ...draft, status: 'rejected' };

function applyEdits(...records: (Action | Proposal)[]) {
  const actions = new Map<string, Action>();
  const proposals = new Map<string, Proposal>();
  for (const record of records) {
    const { edit, derivedEdits } = applyPlanRules(
      'actionIds' in record ? { entity: 'proposal', record } : { entity: 'action', record },
      { proposals: [...proposals.values()], getAction: (id) => actions.get(id), getCompartment: () => compartment },
    );
    for (const stored of [edit, ...derivedEdits]) {
      if (stored.entity === 'action') actions.set(stored.record.id, stored.record);
      else proposals.set(stored.record.id, stored.record);
    }
  }
  return { actions: [...actions.values()], proposal: proposals.get(draft.id)! };
}

describe('totals', () => {
  it.each([draft, sent, accepted, rejected])('are computed for a $status proposal in any arrival order', (proposal) => {
    const totals = { totalVolumeM3: 300, totalValue: 13_000 };
    expect(applyEdits(felling, thinning, { ...proposal, totalValue: 1 }).proposal).toMatchObject(totals);
    expect(applyEdits(felling, proposal, thinning).proposal).toMatchObject(totals);
    expect(applyEdits(proposal, felling, thinning).proposal).toMatchObject(totals);
  });

  it.each([
    [{ pricePerM3: 60 }, 14_000],
    [{ deleted: true }, 8_000],
    [{ status: 'cancelled' as const }, 8_000],
  ])('follow the action edit %o in a draft only', (fields, totalValue) => {
    const edited = { ...felling, ...fields, updatedAt: '2026-06-01T00:00:00.000Z' };
    expect(applyEdits(felling, thinning, draft, edited).proposal).toMatchObject({
      totalValue,
      updatedAt: draft.updatedAt,
    });
    expect(applyEdits(felling, thinning, sent, edited, accepted).proposal.totalValue).toBe(13_000);
  });

  it('ignore repeated ids and actions of another property', () => {
    const foreignAction = createAction({ propertyId: crypto.randomUUID(), volumeM3: 5 });
    const actionIds = [felling.id, felling.id, foreignAction.id];
    const { proposal, actions } = applyEdits(felling, foreignAction, { ...accepted, actionIds });
    expect(proposal.totalVolumeM3).toBe(100);
    expect(actions.map(({ status }) => status)).toEqual(['planned', 'proposed']);
  });

  it('keep the lines that the owner saw when a colleague changed a price meanwhile', () => {
    const sentOffline = applyEdits(felling, thinning, sent).proposal;
    const { proposal } = applyEdits({ ...felling, pricePerM3: 1 }, thinning, draft, sentOffline);
    expect(proposal.totalValue).toBe(13_000);
    expect(proposal.lines?.[0]).toMatchObject({ compartmentNumbers: ['12'], areaM2: 10_000 });
  });
});

describe('status order', () => {
  it.each([
    [draft, accepted, 'must be sent before'],
    [sent, draft, 'Only a draft'],
    [sent, { ...sent, actionIds: [felling.id] }, 'Only a draft'],
    [sent, { ...accepted, note: 'Other terms' }, 'Only a draft'],
    [sent, { ...accepted, lines: [] }, 'Only a draft'],
    [accepted, { ...accepted, deleted: true }, 'cannot be deleted'],
    [accepted, rejected, 'already accepted'],
    [accepted, sent, 'already accepted'],
    [rejected, accepted, 'already rejected'],
  ])('refuses transition %#', (previous, next, message) => {
    expect(() => applyEdits(felling, thinning, previous, next)).toThrow(message);
  });

  it('accepts a decision over a draft restored from a backup', () => {
    const decidedOnPhone = applyEdits(felling, thinning, sent, accepted).proposal;
    expect(applyEdits(felling, thinning, draft, decidedOnPhone).proposal).toEqual(decidedOnPhone);
  });

  it('keeps the terms and signature when a client repeats the decision without them', () => {
    const fields = { note: 'Paid in 30 days', buyerName: 'Aino', signature: { signerName: 'Eero', path: 'M1 1L9 9' } };
    expect(applyEdits({ ...accepted, ...fields }, accepted).proposal).toMatchObject(fields);
  });
});

describe('actions', () => {
  it('become planned on acceptance, unless they are done, and a stale edit cannot undo that', () => {
    const staleEdit = { ...felling, note: 'Soft ground' };
    const { actions } = applyEdits(felling, { ...thinning, status: 'done' }, sent, accepted, staleEdit);
    expect(actions).toMatchObject([{ status: 'planned', note: 'Soft ground' }, { status: 'done' }]);
  });

  it('belong to one proposal until it is rejected or deleted', () => {
    const second = createProposal([felling]);
    expect(() => applyEdits(felling, draft, second)).toThrow('already in another proposal');
    expect(() => applyEdits(felling, rejected, second)).not.toThrow();
    expect(() => applyEdits(felling, { ...draft, deleted: true }, second)).not.toThrow();
  });

  it('have completedAt from when they are first done until they are reopened', () => {
    const done: Action = { ...felling, status: 'done' };
    expect(applyEdits(done, { ...done, updatedAt: '2027-01-01T00:00:00.000Z' }).actions[0].completedAt).toBe(
      done.updatedAt,
    );
    expect(applyEdits(done, felling).actions[0].completedAt).toBeNull();
  });
});
