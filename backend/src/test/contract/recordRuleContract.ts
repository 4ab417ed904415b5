import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { MAX_COMPARTMENTS_PER_PROPERTY } from '@latvus/domain/limits.ts';

import {
  createActionPayload,
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createMissionPayload,
  createProposalPayload,
  createRectangle,
} from '../../../../dev/test/recordPayloads.ts';
import { updateServerFields } from '../../services/serverWrites.ts';
import { runTeamTransaction, type TeamTransaction } from '../../services/teamTransaction.ts';
import type { ContractFixture } from './contractFixture.ts';

export function defineRecordRuleContract(fixture: ContractFixture) {
  const writeAsServer = (operation: (transaction: TeamTransaction) => Promise<unknown>) =>
    runTeamTransaction(fixture.server.context, fixture.anna.user.teamId, operation);

  async function createDraftProposal() {
    const { anna, property } = fixture;
    const compartmentIds = [
      (await anna.save('compartment', createCompartmentPayload(property.id, { number: '42b' }))).id,
    ];
    const actions = [
      await anna.save('action', createActionPayload(property.id, { compartmentIds })),
      await anna.save('action', createActionPayload(property.id, { volumeM3: 200, pricePerM3: 40 })),
    ];
    const fields = { actionIds: actions.map(({ id }) => id), totalValue: 1 };
    return { actions, draft: await anna.save('proposal', createProposalPayload(property.id, fields)) };
  }

  it("ignores a client's area, team and authors", async () => {
    const { anna, ben, property } = fixture;
    const forged = { areaHa: 99, teamId: randomUUID(), updatedBy: 'someone', createdBy: 'someone' };
    expect(await anna.save('property', { ...property, ...forged })).toMatchObject({
      areaHa: 0,
      teamId: anna.user.teamId,
    });
    expect((await anna.save('compartment', createCompartmentPayload(property.id, forged))).areaHa).toBe(1.01);
    const damage = await anna.save('damageRecord', createDamagePayload(property.id, forged));
    expect(await ben.save('damageRecord', { ...damage, ...forged })).toMatchObject({
      createdBy: anna.user.id,
      updatedBy: ben.user.id,
    });
  });

  it('keeps the area of a property without a boundary equal to the sum of its compartments', async () => {
    const { anna, ben, property } = fixture;
    const getAreaHa = async () => (await anna.findRecord('property', property.id))?.areaHa;
    const first = await ben.save('compartment', createCompartmentPayload(property.id));
    const second = await ben.save(
      'compartment',
      createCompartmentPayload(property.id, { geometry: createRectangle(1) }),
    );
    // Each compartment is 1.007 ha, so summing rounded areas would give 2.02.
    expect(await getAreaHa()).toBe(2.01);
    await ben.save('compartment', { ...second, geometry: createRectangle(1, 2) });
    expect(await getAreaHa()).toBe(3.02);
    const bounded = await anna.save('property', { ...property, boundary: createRectangle(0, 10) });
    await ben.push([{ entity: 'compartment', recordId: first.id, op: 'delete' }]);
    expect(await getAreaHa()).toBe(10.07);
    expect((await anna.save('property', { ...bounded, boundary: null })).areaHa).toBe(2.01);
    await ben.push([{ entity: 'compartment', recordId: second.id, op: 'delete' }]);
    expect(await getAreaHa()).toBe(0);
  });

  it('rejects the compartment that exceeds the limit of its property', async () => {
    const { anna, property } = fixture;
    const template = await anna.save('compartment', createCompartmentPayload(property.id));
    const createCopy = () => ({ entity: 'compartment' as const, record: { ...template, id: randomUUID() } });
    await writeAsServer(({ saveRecords }) =>
      saveRecords(Array.from({ length: MAX_COMPARTMENTS_PER_PROPERTY - 2 }, createCopy)),
    );
    const payloads = [createCopy().record, createCopy().record, { ...template, note: 'Still editable' }];
    expect((await anna.push(payloads.map((payload) => createChange('compartment', payload)))).results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', message: 'A property can have at most 5,000 compartments.' },
      { status: 'applied' },
    ]);
  });

  it('keeps the raster height through an edit without a conflict, and clears it for a new boundary', async () => {
    const { anna, ben, property } = fixture;
    const opened = await anna.save('compartment', createCompartmentPayload(property.id, { rasterHeightM: 99 }));
    expect(opened.rasterHeightM).toBeNull();
    await writeAsServer((transaction) =>
      updateServerFields(transaction, 'compartment', [opened.id], () => ({ rasterHeightM: 21 })),
    );
    expect((await ben.pullAll(opened.serverUpdatedAt!)).records).toMatchObject([
      { record: { rasterHeightM: 21, updatedAt: opened.updatedAt, changeId: opened.changeId } },
    ]);
    const edited = await ben.save('compartment', { ...opened, ageYears: 71, rasterHeightM: 'tall' });
    expect(edited.rasterHeightM).toBe(21);
    expect((await ben.save('compartment', { ...edited, geometry: createRectangle(1) })).rasterHeightM).toBeNull();
    expect((await anna.pullAll()).overwriteNotices).toEqual([]);
  });

  it('lets a client set a mission to planned or exported only, and only before the first upload', async () => {
    const { anna, property } = fixture;
    const forged = { state: 'ready', orthophotoKey: 'forged', errorMessage: 'forged' };
    const planned = await anna.save('flightMission', createMissionPayload(property.id, forged));
    expect(planned).toMatchObject({ state: 'planned', orthophotoKey: null, errorMessage: null });
    const exported = await anna.save('flightMission', { ...planned, state: 'exported' });
    expect(exported.state).toBe('exported');
    const serverFields = { state: 'uploading', uploadedPhotoCount: 3 } as const;
    await writeAsServer((transaction) =>
      updateServerFields(transaction, 'flightMission', [planned.id], () => serverFields),
    );
    expect(await anna.save('flightMission', { ...exported, name: 'North' })).toMatchObject({
      ...serverFields,
      name: 'North',
    });
  });

  it("computes a draft's totals, and updates them when an action changes", async () => {
    const { actions, draft } = await createDraftProposal();
    expect(draft).toMatchObject({ totalVolumeM3: 300, totalValue: 13_000 });
    const { derivedRecords } = await fixture.ben.push([createChange('action', { ...actions[0], pricePerM3: 60 })]);
    expect(derivedRecords).toMatchObject([
      { entity: 'proposal', record: { totalValue: 14_000, changeId: draft.changeId } },
    ]);
    expect(await fixture.anna.findRecord('proposal', draft.id)).toEqual(derivedRecords[0].record);
  });

  it("plans an accepted proposal's actions, and lets neither a stale edit nor a second decision undo it", async () => {
    const { anna, ben } = fixture;
    const { actions, draft } = await createDraftProposal();
    const sent = await anna.save('proposal', { ...draft, status: 'sent' });
    expect(JSON.stringify(sent.lines)).toContain('"42b"');
    await anna.save('proposal', { ...sent, status: 'accepted' });
    for (const { id } of actions) expect((await ben.findRecord('action', id))?.status).toBe('planned');

    expect(await ben.save('action', { ...actions[0], note: 'Stale' })).toMatchObject({
      status: 'planned',
      note: 'Stale',
    });
    const rejection = createChange('proposal', { ...sent, status: 'rejected', updatedAt: new Date().toISOString() });
    expect((await ben.push([rejection])).results).toMatchObject([
      { status: 'rejected', record: { status: 'accepted' }, message: expect.stringMatching(/accepted/i) },
    ]);
  });
}
