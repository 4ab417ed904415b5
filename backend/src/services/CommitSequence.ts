import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { serializeCached } from '../repositories/recordJson.ts';
import { PAGE_LIMITS, type PageLimits } from '../repositories/recordRepository.ts';

interface Commit extends PageLimits {
  serverUpdatedAt: string;
  hasNotices: boolean;
}

/** Assigns a transaction's serverUpdatedAt values. A pull page never splits one, so each gets at most a page of rows. */
export class CommitSequence {
  readonly commits: Commit[] = [];
  private serverUpdatedAt: string;

  constructor(firstUpdatedAt: string) {
    this.serverUpdatedAt = firstUpdatedAt;
  }

  /** Returns the version to store. */
  addRecord(record: EntityRecord['record']): EntityRecord['record'] {
    const version = { ...record, serverUpdatedAt: this.serverUpdatedAt };
    this.addRow(version);
    return version;
  }

  /** Returns the notice's serverUpdatedAt. */
  addNotice(notice: OverwriteNotice): string {
    const commit = this.addRow(notice);
    commit.hasNotices = true;
    return commit.serverUpdatedAt;
  }

  private addRow(row: object): Commit {
    const { commits, serverUpdatedAt } = this;
    if (commits.at(-1)?.serverUpdatedAt !== serverUpdatedAt) {
      commits.push({ serverUpdatedAt, hasNotices: false, recordCount: 0, byteCount: 0 });
    }
    const commit = commits[commits.length - 1];
    commit.recordCount++;
    commit.byteCount += Buffer.byteLength(serializeCached(row));
    if (commit.recordCount >= PAGE_LIMITS.recordCount || commit.byteCount >= PAGE_LIMITS.byteCount) {
      this.serverUpdatedAt = new Date(Date.parse(serverUpdatedAt) + 1).toISOString();
    }
    return commit;
  }
}
