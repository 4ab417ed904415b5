import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { HttpError } from '../../platform/HttpError.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import type { ValidChange } from './parsePushRequest.ts';

const MAX_STORED_BYTES = 6 * MAX_PUSH_BYTES;
/** What further changes of the same records copy without carrying it in their payloads. */
const MAX_REPEATED_BYTES = MAX_PUSH_BYTES / 4;

/**
 * Every change builds, and may store, a whole version of its record, however small its payload. Throws 413 before any
 * record is read if those versions are too large; the app then sends the changes in smaller batches.
 */
export async function assertPushSize({ repositories, teamId }: TeamTransaction, changes: ValidChange[]): Promise<void> {
  const changesById = groupByKey(changes, ({ recordId }) => recordId);
  const rowsById = groupByKey(
    await repositories.records.listByteCounts(teamId, [...changesById.keys()]),
    ({ id }) => id,
  );
  let storedBytes = 0;
  let repeatedBytes = 0;
  for (const [id, recordChanges] of changesById) {
    let versionBytes = (rowsById.get(id) ?? []).reduce((sum, { byteCount }) => sum + byteCount, 0);
    storedBytes += versionBytes;
    if (recordChanges.length === 1) continue;
    recordChanges.forEach(({ payload }, index) => {
      const payloadBytes = Buffer.byteLength(JSON.stringify(payload));
      versionBytes = Math.max(versionBytes, payloadBytes);
      if (index > 0) repeatedBytes += versionBytes - payloadBytes;
    });
  }
  if (storedBytes > MAX_STORED_BYTES || repeatedBytes > MAX_REPEATED_BYTES) {
    throw new HttpError(413, 'requestTooLarge', createMessage('syncRules:pushTooLarge'));
  }
}
