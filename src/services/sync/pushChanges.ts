import type { PushRequest, PushResponse } from '@latvus/domain/api/sync.ts';
import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { t } from '../../i18n/i18n.ts';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient.ts';
import { createResponseError } from '../api/ApiError.ts';
import { getRefusalMessage } from '../api/refusals.ts';
import type { ChangeGroup } from '../storage/storageFormat.ts';
import { createPushBatch } from './queue/pushBatch.ts';
import type { TaskAttempt } from '../api/retryingTask.ts';
import type { AccountStorage } from './state/accountStorage.ts';
import { getCursor } from './cursor.ts';
import type { EngineContext } from './engineTypes.ts';
import { mergeServerData } from './mergeServerData.ts';
import { writeGroups } from './writeGroups.ts';

const MAX_BODY_LENGTH = 1_000_000;
// 40 kbit/s. The timeout covers the request and a reply of about the same size.
const MIN_BYTES_PER_MS = 5;

async function applyPushResponse(
  account: AccountStorage,
  groups: readonly ChangeGroup[],
  response: PushResponse,
): Promise<void> {
  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  const records = [...response.derivedRecords];
  const rejectedGroups = [];
  const settledGroupIds = [];
  for (const group of groups) {
    let rejectionMessage = null;
    for (const { id, entity } of group.changes) {
      const result = resultsById.get(id);
      if (!result) throw createResponseError(200);
      if (result.record) records.push({ entity, record: result.record } as EntityRecord);
      if (result.status === 'rejected') {
        rejectionMessage ??= translateServerMessage(result.detail, result.message ?? t('sync:errors.notAccepted'));
      }
    }
    if (rejectionMessage === null) settledGroupIds.push(group.id);
    else rejectedGroups.push({ ...group, rejectionMessage });
  }
  // A group is removed last. After a restart before that it is pushed again, and the server repeats its outcome.
  await mergeServerData(account, { records, overwriteNotices: response.overwriteNotices });
  await writeGroups(account, rejectedGroups);
  await account.removeEntries('groups', settledGroupIds);
}

/** Pushes one batch. Each failure halves the batch, so that a weak connection still makes progress. */
export async function pushChanges(
  context: EngineContext,
  attempt: TaskAttempt,
  maxBodyLength = MAX_BODY_LENGTH / 2 ** attempt.failureCount,
): Promise<void> {
  const { account, apiClient } = context;
  const { groups, bodyLength } = createPushBatch(account.getData().groups.values(), maxBodyLength);
  const body: PushRequest = {
    changes: groups.flatMap(({ changes }) => changes),
    databaseEpoch: getCursor(account)?.databaseEpoch,
  };
  const timeout = REQUEST_TIMEOUT_MS + Math.round(bodyLength / MIN_BYTES_PER_MS);
  try {
    const { data } = await apiClient.post<PushResponse>('/sync/push', body, { signal: attempt.signal, timeout });
    await applyPushResponse(account, groups, data);
  } catch (error) {
    const rejectionMessage = getRefusalMessage(error);
    // The request was refused as a whole, for example by a proxy's size limit. Bisection finds the group at fault.
    if (groups.length > 1) await pushChanges(context, attempt, bodyLength / 2);
    else
      await writeGroups(
        account,
        groups.map((group) => ({ ...group, rejectionMessage })),
      );
  }
}
