import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createGraphileLogger } from '../graphileLogger.ts';
import * as accounts from '../../migrations/001-accounts.ts';
import * as records from '../../migrations/002-records.ts';
import * as layers from '../../migrations/003-layers.ts';
import * as missions from '../../migrations/004-missions.ts';
import * as operations from '../../migrations/005-operations.ts';
import * as conflicts from '../../migrations/006-conflicts.ts';
import * as layerSources from '../../migrations/007-layer-sources.ts';
import * as installation from '../../migrations/008-installation.ts';
import * as sizeAndBounds from '../../migrations/009-size-and-bounds.ts';
import type { Database } from './databaseSchema.ts';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-records': records,
  '003-layers': layers,
  '004-missions': missions,
  '005-operations': operations,
  '006-conflicts': conflicts,
  '007-layer-sources': layerSources,
  '008-installation': installation,
  '009-size-and-bounds': sizeAndBounds,
};

/** Safe to call from several processes at once. */
export async function migrateDatabase(database: Database, pool: Pool, logger: Logger): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error;
  for (const { migrationName } of results) logger.info({ migrationName }, 'migration applied');
  await runMigrations({ pgPool: pool, logger: createGraphileLogger(logger) });
}
