import { NO_PROPERTY, type PullResponse } from '@latvus/domain/api/sync.ts';

import { createResponseError } from '../api/ApiError.ts';
import type { SyncCursor } from '../storage/storageFormat.ts';
import { getCursor, writeCursor } from './cursor.ts';
import type { EngineContext } from './engineTypes.ts';
import { mergeServerData } from './mergeServerData.ts';
import { checkServerData, recoverFromRestore } from './recoverFromRestore.ts';

const PULL_TIMEOUT_MS = 120_000;

interface Page extends PullResponse {
  nextCursor: SyncCursor;
}

async function fetchPage(
  { account, apiClient, runtime }: EngineContext,
  params: { since?: string; propertyId?: string },
  signal?: AbortSignal,
): Promise<Page> {
  const { clockOffsetMs = 0, lastSyncedAt = null, progress } = getCursor(account) ?? {};
  const startTimeMs = runtime.getTimeMs();
  const { data } = await apiClient.get<PullResponse>('/sync/pull', {
    params,
    signal,
    timeout: PULL_TIMEOUT_MS,
  });
  const endTimeMs = runtime.getTimeMs();
  const serverTimeMs = Date.parse(data.serverTime);
  const nextCursor = {
    since: data.nextSince,
    databaseEpoch: data.databaseEpoch,
    // The true offset lies between these bounds. Clamping keeps a slow reply from degrading an accurate estimate.
    clockOffsetMs: Math.min(Math.max(clockOffsetMs, serverTimeMs - endTimeMs), serverTimeMs - startTimeMs),
    lastSyncedAt: data.hasMore ? lastSyncedAt : data.serverTime,
    progress:
      data.hasMore && !lastSyncedAt
        ? {
            receivedCount: (progress?.receivedCount ?? 0) + data.records.length,
            remainingCount: data.remainingCount ?? 0,
          }
        : undefined,
  };
  return { ...data, nextCursor };
}

/** Nothing is stored before the last page, because the cache must be compared with the complete database. */
async function pullRestoredDatabase(context: EngineContext, signal: AbortSignal): Promise<Page> {
  const pages = [];
  let page: Page | undefined;
  do {
    page = await fetchPage(context, { since: page?.nextSince }, signal);
    pages.push(page);
  } while (page.hasMore);
  const restoredRecords = pages.flatMap(({ records }) => records);
  await context.account.runWithProperties('all', () => recoverFromRestore(context, restoredRecords));
  return { ...page, records: [], overwriteNotices: pages.flatMap(({ overwriteNotices }) => overwriteNotices) };
}

/** Stores the records with `propertyId`. Like the socket's messages, they do not advance the cursor. */
export async function pullAhead(context: EngineContext, propertyId: string, signal?: AbortSignal): Promise<void> {
  let page: Page | undefined;
  do {
    page = await fetchPage(context, { since: page?.nextSince, propertyId }, signal);
    // The records of a restored database are stored only by recovery, which the next pull starts.
    if (page.databaseEpoch !== (getCursor(context.account) ?? page).databaseEpoch) throw createResponseError(409);
    await mergeServerData(context.account, page);
  } while (page.hasMore);
}

/** Pulls and stores one page. */
export async function pullChanges(context: EngineContext, signal: AbortSignal): Promise<{ hasMore: boolean }> {
  const { account } = context;
  const cursor = getCursor(account);
  let page = await fetchPage(context, { since: cursor?.since }, signal);
  const { databaseEpoch } = page;
  if (cursor && cursor.databaseEpoch !== databaseEpoch) {
    // A push reply or a socket message of the old database may not be stored yet, and must count as cached.
    await account.enqueuePush(() => account.enqueueMerge(() => undefined));
    const checkData = (): Promise<boolean> => checkServerData(context, cursor, databaseEpoch, signal);
    if (!(await account.runWithProperties('all', checkData))) page = await pullRestoredDatabase(context, signal);
  }
  // A long first sync starts with the list of properties, so that the user can choose one to fetch ahead.
  if (!cursor && page.remainingCount) await pullAhead(context, NO_PROPERTY, signal);
  // The cursor is written last, so that a restart repeats the page instead of skipping it.
  await mergeServerData(account, page);
  // The repair of damaged storage has rewound the cursor.
  if (getCursor(account)?.since !== cursor?.since) return { hasMore: true };
  await writeCursor(account, page.nextCursor);
  // Expiry is judged by the server's time alone, so that a wrong device clock cannot delete a notice.
  const expiredNotices = account.getData().notices.filter(({ expiresAt }) => expiresAt < page.serverTime);
  await account.removeEntries('notices', [...expiredNotices.keys()]);
  return { hasMore: page.hasMore };
}
