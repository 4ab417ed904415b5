import { expect, it } from 'vitest';

import { pullChanges } from '../../../../dev/test/pullChanges.ts';
import { createChange, createDamagePayload } from '../../../../dev/test/recordPayloads.ts';
import type { Member } from '../../repositories/userRepository.ts';
import { type ContractFixture, getTimeMinutesAgo } from './contractFixture.ts';

export function definePullContract(fixture: ContractFixture) {
  const createDamageChanges = (length: number) =>
    Array.from({ length }, () => createChange('damageRecord', createDamagePayload(fixture.property.id)));

  it('delivers an edit that was made before the last pull but pushed after it', async () => {
    const { anna, ben, property } = fixture;
    const { nextSince } = await ben.pullAll();
    const record = await anna.save(
      'damageRecord',
      createDamagePayload(property.id, { updatedAt: getTimeMinutesAgo(480) }),
    );
    const reply = await ben.pullAll(nextSince);
    expect(reply.records).toEqual([{ entity: 'damageRecord', record }]);
    expect(await ben.pullAll(reply.nextSince)).toMatchObject({ records: [], nextSince: reply.nextSince });
  });

  it.each([
    [{ recordCount: 3, byteCount: 1_000_000 }, [5, 3, 1]],
    [{ recordCount: 1_000, byteCount: 1 }, [1, 4, 1, 2, 1, 0]],
  ])('never splits one push between pages with limits %j', async (limits, expectedPageSizes) => {
    for (const changeCount of [4, 1, 2, 1]) await fixture.anna.push(createDamageChanges(changeCount));
    const pages = [];
    do
      pages.push(
        await pullChanges(fixture.server.context, fixture.ben.user as Member, pages.at(-1)?.nextSince, limits),
      );
    while (pages.at(-1)?.hasMore);
    expect(pages.map(({ records }) => records.length)).toEqual(expectedPageSizes);
    expect([pages[0].remainingCount, pages.at(-1).remainingCount]).toEqual([9 - expectedPageSizes[0], 0]);
  });

  it('filters by property', async () => {
    const { anna, property } = fixture;
    await anna.push(createDamageChanges(1));
    const listEntities = async (propertyId) =>
      (await anna.requestBody('GET', `/sync/pull?propertyId=${propertyId}`)).records.map(({ entity }) => entity);
    expect(await Promise.all(['none', property.id, anna.user.id].map(listEntities))).toEqual([
      ['property'],
      ['damageRecord'],
      [],
    ]);
    expect((await anna.request('GET', '/sync/pull?propertyId=1')).status).toBe(400);
  });

  it('skips no record while pushes commit in parallel', async () => {
    const changes = createDamageChanges(40);
    let pendingCount = changes.length;
    const pushes = changes.map((change) => fixture.anna.push([change]).finally(() => pendingCount--));
    const serverTimesById = new Map();
    let since = fixture.property.serverUpdatedAt!;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = pendingCount === 0;
      const { records, nextSince } = await fixture.ben.pullAll(since);
      for (const { record } of records) serverTimesById.set(record.id, record.serverUpdatedAt);
      since = nextSince;
    }
    await Promise.all(pushes);
    expect(new Set(serverTimesById.values()).size).toBe(changes.length);
  });

  it.each([
    ['2020-01-01', 1],
    ['2020-01-01T12:00:00', 1],
    ['2020-01-01T12:00:00.123456+02:00', 1],
    ['0000-01-01T00:00:00Z', 1],
    ['9999-12-31T23:59:59-12:00', 0],
  ])('accepts since=%s', async (since, expectedCount) => {
    expect((await fixture.ben.requestBody('GET', `/sync/pull?since=${since}`)).records).toHaveLength(expectedCount);
  });

  it.each(['yesterday', '2020-02-31T00:00:00Z', '1&since=2'])('refuses since=%s', async (since) => {
    const reply = await fixture.ben.request('GET', `/sync/pull?since=${since}`);
    expect(reply).toMatchObject({ status: 400, body: { message: 'since must be a time in ISO 8601 format.' } });
  });
}
