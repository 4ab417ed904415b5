import { expect, it } from 'vitest';

import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';

import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createRectangle,
  createDetailedPolygon,
} from '../../../../dev/test/recordPayloads.ts';
import { PAGE_LIMITS } from '../../repositories/recordRepository.ts';
import { pushChanges } from '../../services/sync/pushChanges.ts';
import { type ContractFixture, getTimeMinutesAgo } from './contractFixture.ts';

export function defineSizeLimitContract(fixture: ContractFixture) {
  const createLargePayload = (index = 0) =>
    createCompartmentPayload(fixture.property.id, { geometry: createDetailedPolygon(index) });
  const createLateEdits = (id, length) =>
    Array.from({ length }, (_, index) =>
      createChange('compartment', { id, note: `Note ${index}`, updatedAt: getTimeMinutesAgo(60) }),
    );

  async function pullBoundedPages(client, since) {
    const { body, bytes } = await client.request('GET', `/sync/pull?since=${since}`);
    expect(bytes.length).toBeLessThan(3 * PAGE_LIMITS.byteCount);
    return body.hasMore ? [body, ...(await pullBoundedPages(client, body.nextSince))] : [body];
  }

  it('refuses a small push that would copy a large record many times, and accepts its changes in parts', async () => {
    const { anna, ben } = fixture;
    const stored = await anna.save('compartment', createLargePayload());
    const changes = createLateEdits(stored.id, 100);
    const payload = createLargePayload(1);
    for (const refused of [changes, [createChange('compartment', payload), ...createLateEdits(payload.id, 100)]]) {
      const reply = await ben.request('POST', '/sync/push', { changes: refused });
      expect(reply).toMatchObject({ status: 413, body: { code: 'requestTooLarge' } });
    }
    expect(await ben.pullAll(stored.serverUpdatedAt)).toMatchObject({ records: [], overwriteNotices: [] });

    for (const start of [0, 4, 8]) await ben.push(changes.slice(start, start + 4));
    const damage = await ben.save('damageRecord', createDamagePayload(fixture.property.id));
    const pages = await pullBoundedPages(ben, stored.serverUpdatedAt);
    const notes = pages.flatMap((page) => page.overwriteNotices.map(({ overwrittenRecord }) => overwrittenRecord.note));
    expect(notes.sort()).toEqual(
      changes
        .slice(0, 12)
        .map((change) => change.payload.note)
        .sort(),
    );
    expect(pages.flatMap(({ records }) => records)).toEqual([{ entity: 'damageRecord', record: damage }]);
  });

  it('bounds the reply and the pages of a push that deletes many large compartments', async () => {
    const { anna, ben } = fixture;
    const stored = [];
    for (let index = 0; index < 32; index++) stored.push(await anna.save('compartment', createLargePayload(index)));
    const changes = stored.map(({ id }) => ({ entity: 'compartment', recordId: id, op: 'delete' }));
    const { body, bytes } = await anna.request('POST', '/sync/push', { changes });
    expect(body.results.map(({ status }) => status)).toEqual(changes.map(() => 'applied'));
    expect([body.isTruncated, body.results[0].record.deleted, body.results.at(-1).record]).toEqual([true, true, null]);
    expect(bytes.length).toBeLessThan(1.3 * MAX_PUSH_BYTES);

    const pages = await pullBoundedPages(ben, stored.at(-1).serverUpdatedAt);
    const deletedIds = pages.flatMap(({ records }) =>
      records.flatMap(({ record }) => (record.deleted ? record.id : [])),
    );
    expect(deletedIds.sort()).toEqual(stored.map(({ id }) => id).sort());
    for (const { nextSince } of pages) {
      const check = await ben.requestBody('POST', '/sync/recovery-check', {
        latestServerUpdatedAt: nextSince,
        photoKeys: [],
      });
      expect(check.hasAllRecords).toBe(true);
    }
  });

  it('reads only the compartment under a damage point to link it', async () => {
    const { anna, property, server } = fixture;
    const payloads = Array.from({ length: 120 }, (_, index) =>
      createCompartmentPayload(property.id, { geometry: createRectangle(index) }),
    );
    await anna.push(payloads.map((payload) => createChange('compartment', payload)));
    const loadedRecords = [];
    const trackReads =
      (listRecords) =>
      async (...parameters) => {
        const records = await listRecords(...parameters);
        loadedRecords.push(...records);
        return records;
      };
    const runTransaction = (operation) =>
      server.context.runTransaction(({ repositories, ...stores }) => {
        const { findAcrossTeams, listByEntity } = repositories.records;
        const records = {
          ...repositories.records,
          findAcrossTeams: trackReads(findAcrossTeams),
          listByEntity: trackReads(listByEntity),
        };
        return operation({ ...stores, repositories: { ...repositories, records } });
      });
    const changes = [createChange('damageRecord', createDamagePayload(property.id))];
    const { results } = await pushChanges({ ...server.context, runTransaction }, anna.user, { changes });
    expect(results[0].record.compartmentId).toBe(payloads[0].id);
    expect(loadedRecords).toMatchObject([{ entity: 'property' }, { record: { id: payloads[0].id } }]);
  });
}
