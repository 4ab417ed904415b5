export interface MediaFile {
  teamId: string;
  /** Chosen by the client, and unique within the team. */
  key: string;
  recordId: string;
  /** The file's name in the media store. */
  fileId: string;
  /** The file's name on the client. */
  fileName: string;
  contentType: string;
  byteCount: number;
  sha256: string;
  /** Time of the upload, or of the last clean-up that found a reference to the file. */
  referencedAt: string;
}

export interface MediaRepository {
  findByKey: (teamId: string, key: string) => Promise<MediaFile | undefined>;
  findByContent: (
    content: Pick<MediaFile, 'teamId' | 'recordId' | 'fileName' | 'sha256'>,
  ) => Promise<MediaFile | undefined>;
  listByTeam: (teamId: string) => Promise<MediaFile[]>;
  /** The size of all the team's files, or of those of `recordIds`. */
  sumBytes: (teamId: string, recordIds?: string[]) => Promise<number>;
  insert: (media: MediaFile) => Promise<void>;
  markReferenced: (teamId: string, keys: string[], referencedAt: string) => Promise<void>;
  deleteByRecord: (teamId: string, recordId: string) => Promise<void>;
  deleteByKeys: (teamId: string, keys: string[]) => Promise<void>;
}
