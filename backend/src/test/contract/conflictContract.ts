import { beforeEach, expect, it } from 'vitest';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { openLiveSocket } from '../../../../dev/test/liveSocket.ts';
import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createRectangle,
} from '../../../../dev/test/recordPayloads.ts';
import { DAY_MS } from '../../platform/durations.ts';
import { type ContractFixture, getTimeMinutesAgo } from './contractFixture.ts';

const YEAR_MINUTES = 365 * 24 * 60;

export function defineConflictContract(fixture: ContractFixture) {
  let original: Compartment;
  beforeEach(async () => {
    const fields = { geometry: createRectangle(0, 2), updatedAt: getTimeMinutesAgo(60) };
    original = await fixture.anna.save('compartment', createCompartmentPayload(fixture.property.id, fields));
  });

  const createEdit = (minutesAgo: number, fields: object) =>
    createChange('compartment', { ...original, ...fields, updatedAt: getTimeMinutesAgo(minutesAgo) });

  function createSplit(minutesAgo: number) {
    const newPart = createCompartmentPayload(fixture.property.id, {
      geometry: createRectangle(1),
      updatedAt: getTimeMinutesAgo(minutesAgo),
    });
    const changes = [createChange('compartment', newPart), createEdit(minutesAgo, { geometry: createRectangle(0) })];
    return changes.map((change) => ({ ...change, groupId: 'split' }));
  }

  it.each(['earlier', 'later'])(
    'keeps the later boundary and notifies the other user when the %s syncs first',
    async (first) => {
      const { anna, ben } = fixture;
      const [annaSocket, benSocket] = [await openLiveSocket(anna), await openLiveSocket(ben)];
      const [earlierGeometry, laterGeometry] = [createRectangle(0, 1.5), createRectangle(0, 3)];
      const laterEdit = createEdit(10, { geometry: laterGeometry });

      if (first === 'later') await ben.push([laterEdit]);
      const earlierReply = await anna.push([createEdit(20, { geometry: earlierGeometry })]);
      const laterReply = await ben.push([laterEdit]);

      expect(laterReply).toMatchObject({ results: [{ status: 'applied' }], overwriteNotices: [] });
      expect((await anna.findRecord('compartment', original.id))?.geometry).toEqual(laterGeometry);
      const { overwriteNotices } = await anna.pullAll(original.serverUpdatedAt!);
      expect(overwriteNotices).toMatchObject([
        {
          entity: 'compartment',
          recordId: original.id,
          editorName: 'Ben',
          overwrittenRecord: { geometry: earlierGeometry },
        },
      ]);
      expect(earlierReply).toMatchObject(
        first === 'later'
          ? { results: [{ status: 'overwritten', record: { geometry: laterGeometry } }], overwriteNotices }
          : { results: [{ status: 'applied' }], overwriteNotices: [] },
      );
      const message = await annaSocket.waitForMessage(({ type }) => type === 'overwriteNotice');
      expect(message).toEqual({ type: 'overwriteNotice', overwriteNotice: overwriteNotices[0] });
      expect((await ben.pullAll()).overwriteNotices).toEqual([]);
      expect(benSocket.messages.map(({ type }) => type)).not.toContain('overwriteNotice');
    },
  );

  it('repeats the same notice for a repeated change, and keeps it for 30 days', async () => {
    const { anna, ben } = fixture;
    await ben.push([createEdit(10, { note: 'Later' })]);
    const losingEdit = createEdit(20, { note: 'Earlier' });
    const reply = await anna.push([losingEdit]);
    expect(await anna.push([losingEdit])).toEqual(reply);
    const [notice] = reply.overwriteNotices;
    expect(Date.parse(notice.expiresAt) - Date.parse(notice.createdAt)).toBe(30 * DAY_MS);

    fixture.clockOffsetDays = 29;
    const { overwriteNotices, nextSince } = await anna.pullAll();
    expect(overwriteNotices).toEqual([notice]);
    expect((await anna.pullAll(nextSince)).overwriteNotices).toEqual([]);
    fixture.clockOffsetDays = 31;
    expect((await anna.pullAll()).overwriteNotices).toEqual([]);
  });

  it('applies an edit of the current version from a clock that is a year behind', async () => {
    const { results } = await fixture.ben.push([createEdit(YEAR_MINUTES, { note: 'Slow clock' })]);
    expect(results).toMatchObject([
      { status: 'applied', record: { note: 'Slow clock', updatedAt: original.updatedAt } },
    ]);
    expect((await fixture.anna.pullAll()).overwriteNotices).toEqual([]);
  });

  it('does not let a clock that is a year ahead win against a later edit', async () => {
    await fixture.anna.push([createEdit(-YEAR_MINUTES, { note: 'Fast clock' })]);
    fixture.clockOffsetDays = 1;
    expect((await fixture.ben.push([createEdit(-5, { note: 'Later' })])).results[0].status).toBe('applied');
  });

  it('notifies a user whose two devices edit the same version', async () => {
    await fixture.anna.push([createEdit(20, { note: 'Phone' })]);
    const { overwriteNotices } = await fixture.anna.push([createEdit(10, { note: 'Tablet' })]);
    expect(overwriteNotices).toMatchObject([{ editorName: 'Anna', overwrittenRecord: { note: 'Phone' } }]);
  });

  it('treats a delete as an ordinary write', async () => {
    const { anna, ben } = fixture;
    await anna.push([{ ...createEdit(20, {}), op: 'delete' }]);
    expect((await ben.push([createEdit(30, {})])).results).toMatchObject([
      { status: 'overwritten', record: { deleted: true } },
    ]);
    expect((await ben.push([createEdit(10, {})])).results).toMatchObject([
      { status: 'applied', record: { deleted: false } },
    ]);
    expect((await anna.pullAll()).overwriteNotices).toMatchObject([{ overwrittenRecord: { deleted: true } }]);
  });

  it('lets a split lose as a whole, with a notice for each part', async () => {
    const { anna, ben } = fixture;
    await ben.push([createEdit(10, { note: 'Later' })]);
    const split = createSplit(20);
    const { results, overwriteNotices } = await anna.push(split);
    expect(results).toMatchObject([
      { status: 'overwritten', record: null },
      { status: 'overwritten', record: { geometry: original.geometry } },
    ]);
    expect(overwriteNotices).toMatchObject(split.map(() => ({ groupId: 'split', editorName: 'Ben' })));
    expect(await ben.findRecord('compartment', split[0].recordId)).toBeUndefined();
  });

  it("keeps a split when a colleague's earlier edit arrives after it", async () => {
    await fixture.anna.push(createSplit(10));
    expect(await fixture.ben.push([createEdit(20, { ageYears: 75 })])).toMatchObject({
      results: [{ status: 'overwritten', record: { geometry: createRectangle(0) } }],
      overwriteNotices: [{ editorName: 'Anna', overwrittenRecord: { ageYears: 75 } }],
    });
  });

  it("reverts a split whole when a colleague's later payload wins whole", async () => {
    const { anna, ben } = fixture;
    const split = createSplit(20);
    await anna.push(split);
    await ben.push([createEdit(10, { ageYears: 75 })]);
    expect(await anna.findRecord('compartment', original.id)).toMatchObject({
      geometry: original.geometry,
      ageYears: 75,
    });
    expect(await anna.findRecord('compartment', split[0].recordId)).toMatchObject({ deleted: true });
    const { overwriteNotices } = await anna.pullAll();
    expect(overwriteNotices).toMatchObject(split.map(() => ({ groupId: 'split', editorName: 'Ben' })));
    expect(overwriteNotices.map(({ recordId }) => recordId).sort()).toEqual(
      split.map(({ recordId }) => recordId).sort(),
    );
  });

  it('applies only changedFields, and keeps the change id, time and author of each field', async () => {
    const { anna, ben } = fixture;
    const ageEdit = { ...createEdit(10, { ageYears: 75, siteClass: 3 }), changedFields: ['ageYears', 'unknown'] };
    const noteEdit = { ...createEdit(20, { note: 'Wet' }), changedFields: ['note'] };
    await ben.push([ageEdit]);
    const fieldVersions = {
      '*': { changeId: original.changeId, updatedAt: original.updatedAt },
      ageYears: { changeId: ageEdit.id, updatedAt: ageEdit.payload.updatedAt, updatedBy: ben.user.id },
      note: { changeId: noteEdit.id, updatedAt: noteEdit.payload.updatedAt, updatedBy: anna.user.id },
    };
    expect(await anna.push([noteEdit])).toMatchObject({
      results: [{ status: 'applied', record: { ageYears: 75, siteClass: null, note: 'Wet', fieldVersions } }],
      overwriteNotices: [],
    });
    expect((await ben.pullAll()).overwriteNotices).toEqual([]);
  });

  it('ignores a name in changedFields that the payload omits or the server owns', async () => {
    const { anna, ben } = fixture;
    await ben.push([{ ...createEdit(30, { note: 'First' }), changedFields: ['note'] }]);
    const payload = { updatedAt: getTimeMinutesAgo(10), areaM2: 1 };
    await ben.push([{ ...createEdit(10, {}), payload, changedFields: ['note', 'areaM2'] }]);
    const { results } = await anna.push([{ ...createEdit(20, { note: 'Second' }), changedFields: ['note'] }]);
    expect(results).toMatchObject([{ status: 'applied', record: { note: 'Second', areaM2: original.areaM2 } }]);
  });

  it.each(['earlier', 'later'])(
    'keeps nothing of a group that loses a geometry when the %s syncs first',
    async (first) => {
      const { anna, ben, property } = fixture;
      const saveDamage = () =>
        anna.save('damageRecord', createDamagePayload(property.id, { note: 'Old', updatedAt: getTimeMinutesAgo(60) }));
      const [moved, other] = [await saveDamage(), await saveDamage()];
      const createDamageEdit = (record: typeof moved, minutesAgo: number, fields: object, groupId?: string) => ({
        ...createChange('damageRecord', { ...record, ...fields, updatedAt: getTimeMinutesAgo(minutesAgo) }),
        changedFields: Object.keys(fields),
        groupId,
      });
      const laterEdit = createDamageEdit(moved, 10, { geometry: createRectangle(2) });
      if (first === 'later') await ben.push([laterEdit]);
      await anna.push([
        createDamageEdit(moved, 20, { geometry: createRectangle(1), note: 'New' }, 'group'),
        createDamageEdit(other, 20, { note: 'New' }, 'group'),
      ]);
      await ben.push([laterEdit]);

      expect(await anna.findRecord('damageRecord', moved.id)).toMatchObject({
        geometry: createRectangle(2),
        note: 'Old',
      });
      expect(await anna.findRecord('damageRecord', other.id)).toMatchObject({ note: 'Old' });
      const notice = {
        groupId: 'group',
        overwrittenRecord: { note: 'New' },
        lostFields: expect.arrayContaining(['note']),
      };
      expect((await anna.pullAll()).overwriteNotices).toMatchObject([notice, notice]);
    },
  );

  it('keeps a split when a client without a base edits one of its parts', async () => {
    const split = createSplit(20);
    await fixture.anna.push(split);
    await fixture.ben.push([{ ...createEdit(10, { geometry: createRectangle(0.1, 0.9) }), baseChangeId: null }]);
    expect(await fixture.anna.findRecord('compartment', original.id)).toMatchObject({
      geometry: createRectangle(0.1, 0.9),
    });
    expect(await fixture.anna.findRecord('compartment', split[0].recordId)).toMatchObject({ deleted: false });
  });

  it('lets only its recipient mark a notice', async () => {
    const { anna, ben } = fixture;
    await ben.push([createEdit(10, { note: 'Later' })]);
    const [notice] = (await anna.push([createEdit(20, { note: 'Earlier' })])).overwriteNotices;
    const { nextSince } = await anna.pullAll();
    const states = { readIds: [], restoredIds: [notice.id] };
    await ben.requestBody('POST', '/sync/notices', states);
    expect((await anna.pullAll()).overwriteNotices).toEqual([notice]);
    await anna.requestBody('POST', '/sync/notices', states);
    expect((await anna.pullAll(nextSince)).overwriteNotices).toEqual([{ ...notice, isRead: true, isRestored: true }]);
  });
}
