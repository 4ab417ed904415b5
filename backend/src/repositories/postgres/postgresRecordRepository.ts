import { type RawBuilder, sql } from 'kysely';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Entity, EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { Database } from '../../platform/database/databaseSchema.ts';
import { serializeCached } from '../recordJson.ts';
import type { CompartmentTotals, PullRange, RecordRepository } from '../recordRepository.ts';
import { findPageEnd, matchAny } from './sqlExpressions.ts';

// Keeps a statement under PostgreSQL's limit of 65,535 parameters.
const UPSERT_BATCH_SIZE = 2_000;
const SEARCH_BATCH_SIZE = 100;

function parseRow<Row extends { entity: Entity }>(row: Row): Row & EntityRecord {
  return parseStoredRecord(row as Row & EntityRecord);
}

function matchRange(teamId: string, { since, until = 'infinity', propertyId }: PullRange): RawBuilder<boolean> {
  const isInTeam = sql<boolean>`team_id = ${teamId} and server_updated_at > ${since} and server_updated_at <= ${until}`;
  if (propertyId === null) return sql`${isInTeam} and (entity = 'property' or property_id is null)`;
  return propertyId ? sql`${isInTeam} and entity <> 'property' and property_id = ${propertyId}` : isInTeam;
}

function matchBounds([west, south, east, north]: Bounds): RawBuilder<boolean> {
  return sql`(west <= ${east} and east >= ${west} and south <= ${north} and north >= ${south})`;
}

async function upsertBatch(database: Database, teamId: string, records: EntityRecord[]): Promise<void> {
  const rows = records.map((entityRecord) => {
    const { entity, record } = entityRecord;
    const json = serializeCached(record);
    const [west = null, south = null, east = null, north = null] =
      entity === 'compartment' && !record.deleted ? calculateBounds(record.geometry) : [];
    return {
      id: record.id,
      entity,
      teamId,
      propertyId: getPropertyId(entityRecord),
      deleted: record.deleted,
      areaM2: entity === 'compartment' ? record.areaM2 : null,
      west,
      south,
      east,
      north,
      serverUpdatedAt: record.serverUpdatedAt as string,
      byteCount: Buffer.byteLength(json),
      record: json,
    };
  });
  await database
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['id', 'entity', 'teamId']).doUpdateSet(({ ref }) => ({
        propertyId: ref('excluded.propertyId'),
        deleted: ref('excluded.deleted'),
        areaM2: ref('excluded.areaM2'),
        west: ref('excluded.west'),
        south: ref('excluded.south'),
        east: ref('excluded.east'),
        north: ref('excluded.north'),
        serverUpdatedAt: ref('excluded.serverUpdatedAt'),
        byteCount: ref('excluded.byteCount'),
        record: ref('excluded.record'),
      })),
    )
    .execute();
}

export function createPostgresRecordRepository(database: Database): RecordRepository {
  const recordQuery = database.selectFrom('records').select(['entity', 'record']);
  const jsonQuery = database.selectFrom('records').select(['entity', sql<string>`record::text`.as('json')]);
  return {
    async findById<Name extends Entity>(teamId: string, entity: Name, id: string) {
      const row = await recordQuery.where(({ and }) => and({ teamId, entity, id })).executeTakeFirst();
      return (row && parseRow(row).record) as RecordByEntity[Name] | undefined;
    },
    findAcrossTeams: async (ids) =>
      (await recordQuery.select('teamId').where('id', '=', matchAny(ids)).execute()).map(parseRow),
    async listByEntity(teamId, entity, { propertyId, includeDeleted } = {}) {
      const deleted = includeDeleted ? undefined : false;
      const rows = await recordQuery.where(({ and }) => and({ teamId, entity, propertyId, deleted })).execute();
      return rows.map((row) => parseRow(row).record as RecordByEntity[typeof entity]);
    },
    async listByteCounts(teamId, ids) {
      // With the team in its condition, the query may be planned as a scan of all of the team's records.
      const query = database
        .selectFrom('records')
        .select(['id', 'teamId', 'byteCount'])
        .where('id', '=', matchAny(ids));
      return (await query.execute()).filter((row) => row.teamId === teamId);
    },
    async listCompartmentBounds(teamId, searchBounds, propertyId) {
      const rowsById = new Map<string, { id: string; bounds: Bounds }>();
      for (const batch of splitIntoBatches(searchBounds, SEARCH_BATCH_SIZE)) {
        const rows = await database
          .selectFrom('records')
          .select(['id', sql<Bounds>`array[west, south, east, north]`.as('bounds')])
          .where(({ and }) => and({ teamId, propertyId }))
          .where('west', 'is not', null)
          .where(({ or }) => or(batch.map(matchBounds)))
          .execute();
        for (const row of rows) rowsById.set(row.id, row);
      }
      return [...rowsById.values()];
    },
    listByCommit: (teamId, serverUpdatedAt) => jsonQuery.where(({ and }) => and({ teamId, serverUpdatedAt })).execute(),
    async listPage(teamId, range, limits) {
      const pageEnd = await findPageEnd(database, 'records', matchRange(teamId, range), limits);
      const records = await jsonQuery
        .where(matchRange(teamId, { ...range, until: pageEnd ?? range.until }))
        .orderBy('serverUpdatedAt')
        .execute();
      return { records, pageEnd };
    },
    async countRange(teamId, range) {
      const { recordCount } = await database
        .selectFrom('records')
        .select(sql<number>`count(*)::integer`.as('recordCount'))
        .where(matchRange(teamId, range))
        .executeTakeFirstOrThrow();
      return recordCount;
    },
    sumCompartments: (teamId, propertyIds) =>
      database
        .selectFrom('records')
        .select(({ fn }) => ['propertyId', fn.countAll().as('compartmentCount'), fn.sum('areaM2').as('areaM2')])
        .where(({ and }) => and({ teamId, entity: 'compartment', deleted: false }))
        .where('propertyId', '=', matchAny(propertyIds))
        .groupBy('propertyId')
        .$castTo<CompartmentTotals>()
        .execute(),
    async upsert(teamId, records) {
      for (const batch of splitIntoBatches(records, UPSERT_BATCH_SIZE)) await upsertBatch(database, teamId, batch);
    },
  };
}
