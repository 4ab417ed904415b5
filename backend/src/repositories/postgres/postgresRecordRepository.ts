import { type RawBuilder, sql } from 'kysely';

import type { Entity, EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { Database } from '../../platform/database/databaseSchema.ts';
import { serializeRecord } from '../recordJson.ts';
import type { CompartmentTotals, PageLimits, PullRange, RecordRepository } from '../recordRepository.ts';
import { matchAny } from './sqlExpressions.ts';

// Keeps a statement under PostgreSQL's limit of 65,535 parameters.
const UPSERT_BATCH_SIZE = 2_000;

function parseRow<Row extends { entity: Entity }>(row: Row): Row & EntityRecord {
  return parseStoredRecord(row as Row & EntityRecord);
}

function matchRange(teamId: string, { since, propertyId }: PullRange): RawBuilder<boolean> {
  const isInTeam = sql<boolean>`team_id = ${teamId} and server_updated_at > ${since}`;
  if (propertyId === null) return sql`${isInTeam} and (entity = 'property' or property_id is null)`;
  return propertyId ? sql`${isInTeam} and entity <> 'property' and property_id = ${propertyId}` : isInTeam;
}

/** Returns the serverUpdatedAt at which the page reaches one of `limits`, or undefined if it reaches neither. */
async function findPageEnd(
  database: Database,
  teamId: string,
  range: PullRange,
  limits: PageLimits,
): Promise<string | undefined> {
  const { rows } = await sql<{ serverUpdatedAt: string }>`
    select server_updated_at from (
      select server_updated_at, row_number() over page as record_count, sum(byte_count) over page as byte_count
      from records
      where ${matchRange(teamId, range)}
      window page as (order by server_updated_at rows unbounded preceding)
    ) as running_totals
    where record_count >= ${limits.recordCount} or byte_count >= ${limits.byteCount}
    order by server_updated_at
    limit 1
  `.execute(database);
  return rows.at(0)?.serverUpdatedAt;
}

async function upsertBatch(database: Database, teamId: string, records: EntityRecord[]): Promise<void> {
  const rows = records.map((entityRecord) => {
    const { entity, record } = entityRecord;
    const json = serializeRecord(record);
    return {
      id: record.id,
      entity,
      teamId,
      propertyId: getPropertyId(entityRecord),
      deleted: record.deleted,
      areaM2: entity === 'compartment' ? record.areaM2 : null,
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
        serverUpdatedAt: ref('excluded.serverUpdatedAt'),
        byteCount: ref('excluded.byteCount'),
        record: ref('excluded.record'),
      })),
    )
    .execute();
}

export function createPostgresRecordRepository(database: Database): RecordRepository {
  const recordQuery = database.selectFrom('records').select(['entity', 'record']);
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
    listByCommit: (teamId, serverUpdatedAt) =>
      recordQuery
        .where(({ and }) => and({ teamId, serverUpdatedAt }))
        .$castTo<EntityRecord>()
        .execute(),
    async listPage(teamId, range, limits) {
      const pageEnd = await findPageEnd(database, teamId, range, limits);
      const records = await database
        .selectFrom('records')
        .select(['entity', sql<string>`record::text`.as('json')])
        .where(matchRange(teamId, range))
        .where('serverUpdatedAt', '<=', pageEnd ?? 'infinity')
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
