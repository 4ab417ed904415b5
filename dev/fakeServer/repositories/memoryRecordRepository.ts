import type { PullRange, RecordRepository } from '@latvus/backend/repositories/recordRepository.ts';
import type { Entity, EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';

import type { MemoryTable } from './MemoryTable.ts';

interface RecordRow {
  teamId: string;
  entity: Entity;
  id: string;
  propertyId: string | null;
  deleted: boolean;
  serverUpdatedAt: string;
  /** Text, so that callers share no objects with the table. */
  json: string;
}

function createEntityRecord({ entity, json }: RecordRow): EntityRecord {
  return parseStoredRecord({ entity, record: JSON.parse(json) } as EntityRecord);
}

function parseRecord<Name extends Entity>(row: RecordRow): RecordByEntity[Name] {
  return createEntityRecord(row).record as RecordByEntity[Name];
}

export function createMemoryRecordRepository(table: MemoryTable<RecordRow>): RecordRepository {
  const listRange = (teamId: string, { since, propertyId }: PullRange): RecordRow[] =>
    table
      .listRows({ teamId })
      .filter(({ serverUpdatedAt }) => serverUpdatedAt > since)
      .filter((row) => propertyId === undefined || propertyId === (row.entity === 'property' ? null : row.propertyId));
  return {
    async findById(teamId, entity, id) {
      const row = table.findRow({ id, teamId, entity });
      return row && parseRecord<typeof entity>(row);
    },
    async findAcrossTeams(ids) {
      const idSet = new Set(ids);
      return table
        .listRows()
        .flatMap((row) => (idSet.has(row.id) ? [{ ...createEntityRecord(row), teamId: row.teamId }] : []));
    },
    listByEntity: async (teamId, entity, { propertyId, includeDeleted } = {}) =>
      table
        .listRows({ teamId, entity, propertyId, deleted: includeDeleted ? undefined : false })
        .map(parseRecord<typeof entity>),
    listByCommit: async (teamId, serverUpdatedAt) =>
      table.listRows({ serverUpdatedAt, teamId }).map(createEntityRecord),
    async listPage(teamId, range, limits) {
      // An upsert appends its rows, so a team's rows are in serverUpdatedAt order.
      const rows = listRange(teamId, range);
      let byteCount = 0;
      const pageEnd = rows.find(({ json }, index) => {
        byteCount += Buffer.byteLength(json);
        return index + 1 >= limits.recordCount || byteCount >= limits.byteCount;
      })?.serverUpdatedAt;
      const pageRows = pageEnd ? rows.filter(({ serverUpdatedAt }) => serverUpdatedAt <= pageEnd) : rows;
      return { records: pageRows, pageEnd };
    },
    countRange: async (teamId, range) => listRange(teamId, range).length,
    sumCompartments: async (teamId, propertyIds) =>
      [...new Set(propertyIds)].flatMap((propertyId) => {
        const rows = table.listRows({ teamId, entity: 'compartment', propertyId, deleted: false });
        const areaM2 = rows.reduce((sum, row) => sum + parseRecord<'compartment'>(row).areaM2, 0);
        return rows.length > 0 ? [{ propertyId, compartmentCount: rows.length, areaM2 }] : [];
      }),
    async upsert(teamId, records) {
      const keys = new Set(records.map(({ entity, record }) => entity + record.id));
      table.deleteRows((row) => row.teamId === teamId && keys.has(row.entity + row.id));
      table.insertRows(
        records.map(({ entity, record }) => ({
          teamId,
          entity,
          id: record.id,
          propertyId: getPropertyId({ entity, record } as EntityRecord),
          deleted: record.deleted,
          serverUpdatedAt: record.serverUpdatedAt as string,
          json: JSON.stringify(record),
        })),
      );
    },
  };
}
