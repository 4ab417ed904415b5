import type { NoticeStates } from '@latvus/domain/api/sync.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';

import { getRefusalMessage } from '../api/refusals.ts';
import type { TaskAttempt } from '../api/retryingTask.ts';
import type { EngineContext } from './engineTypes.ts';

/** The step that tells the server, and so the user's other phones, which notices were read or restored here. */
export function findNoticeStep({
  account,
  apiClient,
}: EngineContext): ((attempt: TaskAttempt) => Promise<void>) | undefined {
  const notices = [...account.getData().notices.values()]
    .filter(({ isStateUnsent }) => isStateUnsent)
    .slice(0, MAX_PUSH_CHANGE_COUNT);
  if (notices.length === 0) return undefined;
  return async ({ signal }) => {
    const body: NoticeStates = {
      readIds: notices.map(({ id }) => id),
      restoredIds: notices.flatMap(({ id, isRestored }) => (isRestored ? id : [])),
    };
    // A refusal, as by a server of release 1.0.0, leaves the states on this phone only.
    await apiClient.post('/sync/notices', body, { signal }).catch(getRefusalMessage);
    await account.enqueueMerge(() => {
      const unchangedNotices = notices.filter((notice) => account.getData().notices.get(notice.id) === notice);
      return account.writeEntries(
        'notices',
        unchangedNotices.map((notice) => [notice.id, { ...notice, isStateUnsent: false }]),
      );
    });
  };
}
