import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';

export interface AddressedNotice {
  /** Author of the overwritten version. */
  userId: string;
  notice: OverwriteNotice;
}

export interface StoredNotice extends AddressedNotice {
  teamId: string;
  serverUpdatedAt: string;
}

export interface NoticeRepository {
  listByIds: (teamId: string, ids: string[]) => Promise<StoredNotice[]>;
  listByCommit: (teamId: string, serverUpdatedAt: string) => Promise<StoredNotice[]>;
  /** The user's notices with serverUpdatedAt in (`since`, `until`], in that order. */
  listByUser: (teamId: string, userId: string, since: string, until: string) => Promise<StoredNotice[]>;
  /** Keys of the photos that overwritten records reference. */
  listPhotoKeys: (teamId: string) => Promise<string[]>;
  upsert: (notices: StoredNotice[]) => Promise<void>;
  deleteExpired: (now: string) => Promise<void>;
}
