import type { PullResponse } from '@latvus/domain/api/sync.ts';

import { serializeWithMembers } from '../../repositories/recordJson.ts';
import {
  PAGE_LIMITS,
  type PageLimits,
  type PullRange,
  type RecordRepository,
} from '../../repositories/recordRepository.ts';
import type { Member } from '../../repositories/userRepository.ts';
import type { StorageContext } from '../serverContext.ts';
import { TeamNotFoundError } from '../teamTransaction.ts';

const INITIAL_CURSOR = new Date(0).toISOString();

/**
 * Returns one page of the records, and of `member`'s notices, with serverUpdatedAt > `since`. The result is the JSON
 * text of a PullResponse, into which the stored records are copied without being parsed.
 */
export async function readPullPage(
  { repositories, clock }: StorageContext,
  { id: userId, teamId }: Member,
  { since = INITIAL_CURSOR, propertyId }: Partial<PullRange> = {},
  limits: PageLimits = PAGE_LIMITS,
): Promise<string> {
  const databaseEpoch = await repositories.getDatabaseEpoch();
  // The cursor is read before the records, so every commit up to it is visible to the queries that follow.
  const teamCursor = await repositories.teams.findCursor(teamId);
  if (teamCursor === undefined) throw new TeamNotFoundError();
  const listRecords = (until: string): ReturnType<RecordRepository['listPage']> =>
    repositories.records.listPage(teamId, { since, until, propertyId }, limits);
  const recordPage = await listRecords(teamCursor);
  const noticeRange = { userId, since, until: recordPage.pageEnd ?? teamCursor };
  const noticePage = await repositories.notices.listPage(teamId, noticeRange, limits);
  const { records } = noticePage.pageEnd ? await listRecords(noticePage.pageEnd) : recordPage;
  const pageEnd = noticePage.pageEnd ?? recordPage.pageEnd;
  const nextSince = pageEnd ?? teamCursor;
  const serverTime = clock.now().toISOString();
  const fields: Omit<PullResponse, 'records' | 'overwriteNotices'> = {
    nextSince,
    hasMore: pageEnd !== undefined,
    remainingCount: pageEnd ? await repositories.records.countRange(teamId, { since: pageEnd, propertyId }) : 0,
    serverTime,
    databaseEpoch,
  };
  return serializeWithMembers(fields, {
    records: records.map(({ entity, json }) => serializeWithMembers({ entity }, { record: json })),
    overwriteNotices: noticePage.notices.flatMap(({ expiresAt, json }) => (expiresAt > serverTime ? json : [])),
  });
}
