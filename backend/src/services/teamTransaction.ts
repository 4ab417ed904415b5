import { createMessage } from '@latvus/domain/i18n/messages.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { createTeamLimiter } from '../platform/createTeamLimiter.ts';
import { HttpError } from '../platform/HttpError.ts';
import type { AddressedNotice } from '../repositories/noticeRepository.ts';
import { CommitSequence } from './CommitSequence.ts';
import type { StorageContext, Transaction } from './serverContext.ts';

// One transaction holds a team's lock and one waits for it. More would only take connections from other requests.
const MAX_TRANSACTIONS_PER_TEAM = 2;

const transactionLimiter = createTeamLimiter(MAX_TRANSACTIONS_PER_TEAM, Infinity);

export interface TeamTransaction extends Transaction {
  teamId: string;
  /** ISO time at which the team's lock was acquired. */
  now: string;
  /** Greater than those of every earlier transaction of the team. Writes past the size of a page get later values. */
  serverUpdatedAt: string;
  /** Stores and returns `records` with their serverUpdatedAt. They reach the live feed on commit. */
  saveRecords: (records: EntityRecord[]) => Promise<EntityRecord[]>;
  saveNotices: (notices: AddressedNotice[]) => Promise<void>;
}

export class TeamNotFoundError extends HttpError {
  constructor() {
    super(403, 'notTeamMember', createMessage('server:notTeamMember'));
  }
}

type TeamOperation<Result> = (transaction: TeamTransaction) => Promise<Result>;

/** Locks the team within `transaction`. Throws TeamNotFoundError if the team has been deleted. */
export async function runWithTeamLock<Result>(
  transaction: Transaction,
  { clock, teamId, editorName }: Pick<StorageContext, 'clock'> & { teamId: string; editorName?: string },
  operation: TeamOperation<Result>,
): Promise<Result> {
  const { repositories, eventBus } = transaction;
  // Locking the team row makes serverUpdatedAt order equal commit order.
  const previousUpdatedAt = await repositories.teams.lockCursor(teamId);
  if (previousUpdatedAt === undefined) throw new TeamNotFoundError();
  const now = clock.now();
  const serverUpdatedAt = new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
  const sequence = new CommitSequence(serverUpdatedAt);

  const result = await operation({
    ...transaction,
    teamId,
    now: now.toISOString(),
    serverUpdatedAt,
    async saveRecords(records) {
      const versions = records.map(
        ({ entity, record }) => ({ entity, record: sequence.addRecord(record) }) as EntityRecord,
      );
      await repositories.records.upsert(teamId, versions);
      return versions;
    },
    async saveNotices(notices) {
      if (notices.length === 0) return;
      await repositories.notices.upsert(
        notices.map((addressed) => ({ ...addressed, teamId, serverUpdatedAt: sequence.addNotice(addressed.notice) })),
      );
    },
  });

  for (const { serverUpdatedAt, hasNotices } of sequence.commits) {
    await repositories.teams.update(teamId, { serverUpdatedAt });
    await repositories.histories.insertCommit(teamId, serverUpdatedAt);
    await eventBus.publish({ type: 'commit', teamId, serverUpdatedAt, editorName: editorName ?? null, hasNotices });
  }
  return result;
}

/** Runs `operation` in a new transaction that excludes all other writers of the team. */
export function runTeamTransaction<Result>(
  { runTransaction, clock }: StorageContext,
  teamId: string,
  operation: TeamOperation<Result>,
  editorName?: string,
): Promise<Result> {
  return transactionLimiter.runTask(teamId, () =>
    runTransaction((transaction) => runWithTeamLock(transaction, { clock, teamId, editorName }, operation)),
  );
}
