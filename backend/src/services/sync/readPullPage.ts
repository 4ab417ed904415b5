import type { PullResponse } from '@latvus/domain/api/sync.ts';

import { serializeWithMember } from '../../repositories/recordJson.ts';
import type { PageLimits, PullRange } from '../../repositories/recordRepository.ts';
import type { Member } from '../../repositories/userRepository.ts';
import type { StorageContext } from '../serverContext.ts';
import { TeamNotFoundError } from '../teamTransaction.ts';
import { selectOpenNotices } from './overwriteNotices.ts';

const INITIAL_CURSOR = new Date(0).toISOString();
const PAGE_LIMITS: PageLimits = { recordCount: 1_000, byteCount: 2 * 1024 * 1024 };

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
  const { records, pageEnd } = await repositories.records.listPage(teamId, { since, propertyId }, limits);
  const nextSince = pageEnd ?? teamCursor;
  const notices = await repositories.notices.listByUser(teamId, userId, since, nextSince);
  const serverTime = clock.now().toISOString();
  const fields: Omit<PullResponse, 'records'> = {
    overwriteNotices: selectOpenNotices(notices, userId, serverTime),
    nextSince,
    hasMore: pageEnd !== undefined,
    remainingCount: pageEnd ? await repositories.records.countRange(teamId, { since: pageEnd, propertyId }) : 0,
    serverTime,
    databaseEpoch,
  };
  const entries = records.map(({ entity, json }) => serializeWithMember({ entity }, 'record', json));
  return serializeWithMember(fields, 'records', `[${entries.join()}]`);
}
