import { sql } from 'kysely';

import type { Database } from '../../platform/database/databaseSchema.ts';
import type { LayerRepository } from '../layerRepository.ts';

// With this lock, a team that is being created either reads a new shared layer or is visible to its publisher.
const SHARED_LAYERS_LOCK = sql`hashtext('shared_layers')`;

export function createPostgresLayerRepository(database: Database): LayerRepository {
  const importQuery = database.selectFrom('layerImports').selectAll();
  return {
    findImport: (teamId, layerId) => importQuery.where(({ and }) => and({ teamId, layerId })).executeTakeFirst(),
    listImports: (teamId) => importQuery.where('teamId', '=', teamId).execute(),
    async upsertImport(layerImport) {
      await database
        .insertInto('layerImports')
        .values(layerImport)
        .onConflict((conflict) => conflict.columns(['teamId', 'layerId']).doUpdateSet(layerImport))
        .execute();
    },
    async updateImport({ teamId, layerId, uploadId }, fields) {
      await database
        .updateTable('layerImports')
        .set(fields)
        .where(({ and }) => and({ teamId, layerId, uploadId, state: 'processing' }))
        .execute();
    },
    async deleteImport(teamId, layerId) {
      await database
        .deleteFrom('layerImports')
        .where(({ and }) => and({ teamId, layerId }))
        .execute();
    },
    async listShared() {
      await sql`select pg_advisory_xact_lock_shared(${SHARED_LAYERS_LOCK})`.execute(database);
      return (await database.selectFrom('sharedLayers').select('record').execute()).map(({ record }) => record);
    },
    async saveShared(layer) {
      await sql`select pg_advisory_xact_lock(${SHARED_LAYERS_LOCK})`.execute(database);
      await database.deleteFrom('sharedLayers').where('id', '=', layer.id).execute();
      if (layer.deleted) return;
      await database
        .insertInto('sharedLayers')
        .values({ id: layer.id, record: JSON.stringify(layer) })
        .execute();
    },
  };
}
