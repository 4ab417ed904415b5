import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
  createRectangle,
} from '../../../../dev/test/recordPayloads.ts';
import type { ContractFixture } from './contractFixture.ts';

const BOW_TIE = {
  type: 'Polygon',
  coordinates: [[0, 2, 1, 3, 0].map((index) => createRectangle().coordinates[0][index])],
};

export function definePushContract(fixture: ContractFixture) {
  it('makes no duplicate and no self-conflict when a reply is lost after the commit', async () => {
    const { anna, ben, property, server } = fixture;
    const creation = createChange('damageRecord', createDamagePayload(property.id));
    const edit = createChange('damageRecord', { ...creation.payload, changeId: creation.id, note: 'Edited' });
    server.faults.add({ type: 'dropReply' }, { pathPrefix: '/sync/push', count: 1 });
    await expect(anna.push([creation, edit])).rejects.toThrow();
    const committed = await ben.findRecord('damageRecord', creation.recordId);
    const latest = await ben.save('damageRecord', { ...committed!, severity: 3 });

    const { results, overwriteNotices } = await anna.push([creation, edit]);
    expect(results).toEqual([creation, edit].map(({ id }) => ({ id, status: 'applied', record: latest })));
    expect(overwriteNotices).toEqual([]);
    expect(await anna.pullAll(property.serverUpdatedAt!)).toMatchObject({
      records: [{ record: { note: 'Edited', severity: 3 } }],
      overwriteNotices: [],
    });
  });

  it('applies a change once when it arrives twice at the same time', async () => {
    const change = createChange('property', { ...fixture.property, name: 'Renamed' });
    const [first, second] = await Promise.all([
      fixture.anna.push([change, change]),
      fixture.anna.push([change, change]),
    ]);
    expect(first).toMatchObject({ results: [{ status: 'applied' }, { status: 'applied' }], overwriteNotices: [] });
    expect(second).toEqual(first);
  });

  it.each([
    ['payload', { payload: { severity: 9 } }],
    ['entity', { entity: 'mapLayer' }],
    ['record id', { recordId: 17 }],
  ])('lets 49 of 50 changes through when one has an invalid %s', async (_name, fields) => {
    const changes = Array.from({ length: 50 }, (_, index) =>
      createChange('damageRecord', createDamagePayload(fixture.property.id), index === 20 ? fields : {}),
    );
    const { results } = await fixture.anna.push(changes);
    expect(results.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
    expect(results.filter(({ status }) => status !== 'applied')).toEqual([
      { id: changes[20].id, status: 'rejected', record: null, message: expect.any(String) },
    ]);
    expect((await fixture.ben.pullAll(fixture.property.serverUpdatedAt!)).records).toHaveLength(49);
  });

  it('rejects a whole group for one invalid geometry, and keeps the stored version', async () => {
    const { anna, property } = fixture;
    const stored = await anna.save('compartment', createCompartmentPayload(property.id));
    const { results } = await anna.push([
      createChange('compartment', { ...stored, geometry: createRectangle(0, 0.5) }, { groupId: 'split' }),
      createChange('compartment', createCompartmentPayload(property.id, { geometry: BOW_TIE }), { groupId: 'split' }),
    ]);
    expect(results).toMatchObject([
      { status: 'rejected', record: stored },
      { status: 'rejected', record: null, message: expect.stringMatching(/cross/) },
    ]);
    expect(await anna.findRecord('compartment', stored.id)).toEqual(stored);
  });

  it('keeps emoji, åäö and quotes in a note, and drops NUL', async () => {
    const note = `Myrsky\0 åäö ÅÄÖ 🌲👩‍🌾 '"; \\u0000 \ud83c`;
    const { id } = await fixture.anna.save('damageRecord', createDamagePayload(fixture.property.id, { note }));
    expect((await fixture.ben.findRecord('damageRecord', id))?.note).toBe(`Myrsky åäö ÅÄÖ 🌲👩‍🌾 '"; \\u0000 \ufffd`);
  });

  it('keeps work on a property that was deleted meanwhile, and brings it back with the property', async () => {
    const { anna, ben, property } = fixture;
    await anna.push([createChange('property', property, { op: 'delete' })]);
    const compartment = await ben.save('compartment', createCompartmentPayload(property.id));
    const deletedProperty = await ben.findRecord('property', property.id);
    expect(deletedProperty).toMatchObject({ deleted: true, name: property.name });
    expect(await ben.save('property', { ...deletedProperty!, deleted: false })).toMatchObject({
      areaHa: compartment.areaHa,
    });
    expect(await anna.findRecord('compartment', compartment.id)).toEqual(compartment);
  });

  it('rejects a record of an unknown property, and a move to another property', async () => {
    const { anna, property } = fixture;
    const otherProperty = await anna.save('property', createPropertyPayload());
    const damage = await anna.save('damageRecord', createDamagePayload(property.id));
    const { results } = await anna.push([
      createChange('damageRecord', createDamagePayload(randomUUID())),
      createChange('damageRecord', { ...damage, propertyId: otherProperty.id }),
    ]);
    expect(results.map(({ message }) => message)).toEqual([
      'The property was not found.',
      'A record cannot be moved to another property.',
    ]);
  });

  it('accepts changes without ids, bases or times, with children before their parent', async () => {
    const [propertyId, damageId, actionId, proposalId] = [1, 2, 3, 4].map(() => randomUUID());
    const createUpsert = (entity: string, recordId: string, payload: object) => ({
      entity,
      recordId,
      op: 'upsert',
      payload,
    });
    const action = { propertyId, type: 'thinning', plannedYear: 2030, volumeM3: 10, pricePerM3: 40 };
    const { results, overwriteNotices } = await fixture.anna.push([
      createUpsert('proposal', proposalId, { propertyId, actionIds: [actionId] }),
      createUpsert('action', actionId, action),
      createUpsert('damageRecord', damageId, { propertyId, type: 'fire', severity: 1, geometry: createRectangle() }),
      createUpsert('property', propertyId.toUpperCase(), { name: 'First' }),
      createUpsert('property', propertyId, { name: 'Second' }),
      { entity: 'damageRecord', recordId: damageId, op: 'delete' },
      { id: 7, entity: 'action', recordId: randomUUID(), op: 'delete', payload: null },
    ]);
    expect(results.map(({ status }) => status)).toEqual(Array(7).fill('applied'));
    expect(overwriteNotices).toEqual([]);
    expect(results[0].record).toMatchObject({ id: proposalId, totalValue: 400, createdAt: expect.any(String) });
    expect(results[4].record).toMatchObject({ name: 'Second' });
    expect(results[5].record).toMatchObject({ type: 'fire', deleted: true, observedAt: expect.any(String) });
  });

  it('keeps the fields that a payload omits', async () => {
    const fields = { isProtected: true, note: 'Nesting site', inventoryYear: 2020 };
    const payload = createCompartmentPayload(fixture.property.id);
    await fixture.anna.save('compartment', { ...payload, ...fields });
    expect(await fixture.anna.save('compartment', { ...payload, volumeM3Ha: null })).toMatchObject({
      ...fields,
      volumeM3Ha: null,
    });
    const remeasured = await fixture.anna.save('compartment', { ...payload, ageYears: 80 });
    expect(remeasured.inventoryYear).toBe(new Date().getUTCFullYear());
  });

  it('applies nothing from a push for another database epoch', async () => {
    const { anna, property } = fixture;
    const changes = [createChange('property', { ...property, name: 'Renamed' })];
    const refusal = await anna.request('POST', '/sync/push', { changes, databaseEpoch: 'previous' });
    expect(refusal).toMatchObject({ status: 409, body: { code: 'databaseEpochChanged' } });
    const { databaseEpoch, records } = await anna.pullAll();
    expect(records).toEqual([{ entity: 'property', record: property }]);
    expect((await anna.requestBody('POST', '/sync/push', { changes, databaseEpoch })).results[0].status).toBe(
      'applied',
    );
  });
}
