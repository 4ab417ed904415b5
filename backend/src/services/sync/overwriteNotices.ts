import { randomUUID } from 'node:crypto';

import type { NoticeStates, OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { Loss } from '@latvus/domain/sync/conflictTypes.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { addDays } from '../../platform/durations.ts';
import type { AddressedNotice } from '../../repositories/noticeRepository.ts';
import type { Member } from '../../repositories/userRepository.ts';
import type { StorageContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';

const NOTICE_LIFETIME_DAYS = 30;

export type GroupedLoss = Loss & Pick<OverwriteNotice, 'groupId'>;

async function findMergedInto(
  { repositories, teamId }: TeamTransaction,
  { winner, record }: Loss,
): Promise<OverwriteNotice['mergedInto']> {
  if (!winner.mergedIntoId || winner.mergedIntoId === record.id) return undefined;
  const compartment = await repositories.records.findById(teamId, 'compartment', winner.mergedIntoId);
  return compartment && { id: compartment.id, number: compartment.number };
}

/** Stores a notice for the author of each of `losses`. Returns the notices in the same order. */
export async function saveOverwriteNotices(
  transaction: TeamTransaction,
  losses: GroupedLoss[],
): Promise<AddressedNotice[]> {
  const { repositories, teamId, now, saveNotices } = transaction;
  const namesByUserId = new Map<string | null, string>();
  for (const userId of new Set(losses.flatMap(({ winner }) => winner.updatedBy ?? []))) {
    const user = await repositories.users.findById(userId);
    if (user?.teamId === teamId) namesByUserId.set(userId, user.displayName);
  }
  const getGroupKey = ({ groupId, record }: GroupedLoss): string => `${groupId} ${record.updatedBy}`;
  const lossesByGroup = groupByKey(losses, getGroupKey);
  const notices: AddressedNotice[] = [];
  for (const loss of losses) {
    const { entity, record, groupId, lostFields, winner, isSideEffect } = loss;
    const mergedInto = await findMergedInto(transaction, loss);
    const notice = {
      id: randomUUID(),
      entity,
      recordId: record.id,
      groupId,
      ...(groupId && { groupSize: lossesByGroup.get(getGroupKey(loss))?.length }),
      overwrittenRecord: record,
      lostFields,
      ...(mergedInto && { mergedInto }),
      ...(isSideEffect && { isSideEffect }),
      editorName: namesByUserId.get(winner.updatedBy) ?? 'A former colleague',
      createdAt: now,
      expiresAt: addDays(now, NOTICE_LIFETIME_DAYS),
    };
    notices.push({ userId: record.updatedBy as string, notice });
  }
  await saveNotices(notices);
  return notices;
}

export function selectOpenNotices(notices: AddressedNotice[], recipientId: string, now: string): OverwriteNotice[] {
  return notices.flatMap(({ userId, notice }) => (userId === recipientId && notice.expiresAt > now ? [notice] : []));
}

/** Marks `member`'s own notices, and delivers them again to all of the member's phones. Other ids are ignored. */
export function updateNoticeStates(
  context: StorageContext,
  member: Member,
  { readIds, restoredIds }: NoticeStates,
): Promise<void> {
  return runTeamTransaction(context, member.teamId, async ({ repositories, teamId, now, saveNotices }) => {
    const stored = await repositories.notices.listByIds(teamId, [...readIds, ...restoredIds]);
    await saveNotices(
      selectOpenNotices(stored, member.id, now).map((notice) => ({
        userId: member.id,
        notice: { ...notice, isRead: true, isRestored: notice.isRestored || restoredIds.includes(notice.id) },
      })),
    );
  });
}
