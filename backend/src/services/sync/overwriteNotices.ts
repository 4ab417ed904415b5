import { randomUUID } from 'node:crypto';

import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';

import { addDays } from '../../platform/durations.ts';
import type { AddressedNotice } from '../../repositories/noticeRepository.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import type { Overwrite } from './evaluateChangeGroup.ts';

const NOTICE_LIFETIME_DAYS = 30;

/** Stores a notice for the author of each losing version. Returns the notices' ids in the order of `overwrites`. */
export async function saveOverwriteNotices(
  { repositories, now, saveNotices }: TeamTransaction,
  overwrites: Overwrite[],
): Promise<string[]> {
  const namesByUserId = new Map<string | null, string | undefined>();
  for (const userId of new Set(overwrites.flatMap(({ winningRecord }) => winningRecord.updatedBy ?? []))) {
    namesByUserId.set(userId, (await repositories.users.findById(userId))?.displayName);
  }
  const notices = overwrites.map(({ change: { entity, recordId, groupId }, losingRecord, winningRecord }) => ({
    userId: losingRecord.updatedBy as string,
    notice: {
      id: randomUUID(),
      entity,
      recordId,
      groupId,
      overwrittenRecord: losingRecord,
      editorName: namesByUserId.get(winningRecord.updatedBy) ?? 'A former colleague',
      createdAt: now,
      expiresAt: addDays(now, NOTICE_LIFETIME_DAYS),
    },
  }));
  await saveNotices(notices);
  return notices.map(({ notice }) => notice.id);
}

export function selectOpenNotices(notices: AddressedNotice[], recipientId: string, now: string): OverwriteNotice[] {
  return notices.flatMap(({ userId, notice }) => (userId === recipientId && notice.expiresAt > now ? [notice] : []));
}
