import type { PullRange, RecordRepository } from '@latvus/backend/repositories/recordRepository.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { Entity, EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';

import type { MemoryTable } from './MemoryTable.ts';
import { selectPage } from './selectPage.ts';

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
  const listRange = (teamId: string, { since, until, propertyId }: PullRange): RecordRow[] =>
    table
      .listRows({ teamId })
      .filter(({ serverUpdatedAt }) => serverUpdatedAt > since && (!until || serverUpdatedAt <= until))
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
    listByteCounts: async (teamId, ids) =>
      table
        .listRows({ teamId })
        .flatMap(({ id, json }) => (ids.includes(id) ? { id, byteCount: Buffer.byteLength(json) } : [])),
    listCompartmentBounds: async (teamId, searchBounds, propertyId) =>
      table
        .listRows({ teamId, entity: 'compartment', propertyId, deleted: false })
        .map((row) => ({ id: row.id, bounds: calculateBounds(parseRecord<'compartment'>(row).geometry) }))
        .filter(({ bounds }) => searchBounds.some((other) => doBoundsIntersect(bounds, other))),
    listByCommit: async (teamId, serverUpdatedAt) => table.listRows({ serverUpdatedAt, teamId }),
    async listPage(teamId, range, limits) {
      const { rows, pageEnd } = selectPage(listRange(teamId, range), limits);
      return { records: rows, pageEnd };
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
