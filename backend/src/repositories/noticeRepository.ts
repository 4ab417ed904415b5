import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';

import type { PageLimits } from './recordRepository.ts';

export interface AddressedNotice {
  /** Author of the overwritten version. */
  userId: string;
  notice: OverwriteNotice;
}

export interface StoredNotice extends AddressedNotice {
  teamId: string;
  serverUpdatedAt: string;
}

interface SerializedNotice {
  userId: string;
  expiresAt: string;
  json: string;
}

export interface NoticeRepository {
  listByIds: (teamId: string, ids: string[]) => Promise<StoredNotice[]>;
  listByCommit: (teamId: string, serverUpdatedAt: string) => Promise<SerializedNotice[]>;
  /** Like RecordRepository.listPage, for the user's notices. */
  listPage: (
    teamId: string,
    range: { userId: string; since: string; until: string },
    limits: PageLimits,
  ) => Promise<{ notices: SerializedNotice[]; pageEnd?: string }>;
  /** Keys of the photos that overwritten records reference. */
  listPhotoKeys: (teamId: string) => Promise<string[]>;
  upsert: (notices: StoredNotice[]) => Promise<void>;
  deleteExpired: (now: string) => Promise<void>;
}
