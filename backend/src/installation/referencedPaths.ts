import { sql } from 'kysely';
import { join } from 'node:path';

import type { Database } from '../platform/database/databaseSchema.ts';
import { getTemporaryRoot } from '../platform/dataDirectories.ts';
import { createDiskMediaStore } from '../platform/mediaStore.ts';
import { getVersionDirectory, type LayerVersion } from '../services/layers/layerFiles.ts';

/** Its files are complete before the database refers to it, and are deleted only after the reference has gone. */
export interface ReferencedPath {
  /** A photo is a file, and the others are directories. A layer's upload may also expire. */
  type: 'photo' | 'layer' | 'upload';
  /** Relative to the data directory. */
  path: string;
  sha256?: string;
}

/** Reads only columns that every release has, so that a database can be backed up before it is migrated. */
export async function listReferencedPaths(database: Database): Promise<ReferencedPath[]> {
  const photos = await database.selectFrom('media').select(['teamId', 'fileId', 'sha256']).execute();
  const { rows: versions } = await sql<Omit<LayerVersion, 'directory'>>`
    select
      case when record->>'isShared' = 'true' then null else team_id end as team_id,
      id as layer_id,
      record->>'dataVersion' as data_version
    from records
    where entity = 'mapLayer' and (
      not deleted or id in (select record->>'orthophotoKey' from records where entity = 'flightMission')
    )
    union select null, id::text, record->>'dataVersion' from shared_layers
  `.execute(database);
  const uploads = await database.selectFrom('layerImports').select('uploadId').where('state', '!=', 'ready').execute();
  const { getFilePath } = createDiskMediaStore('');
  return [
    ...photos.map((photo) => ({ type: 'photo' as const, path: getFilePath(photo), sha256: photo.sha256 })),
    ...versions.map((version) => ({ type: 'layer' as const, path: getVersionDirectory('', version) })),
    ...uploads.map(({ uploadId }) => ({ type: 'upload' as const, path: join(getTemporaryRoot(''), uploadId) })),
  ];
}
