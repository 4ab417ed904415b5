import { randomUUID } from 'node:crypto';

import type { MediaFile } from '@latvus/backend/repositories/mediaRepository.ts';
import type { Repositories } from '@latvus/backend/repositories/repositories.ts';
import type { StoredTeam } from '@latvus/backend/repositories/teamRepository.ts';

import { createMemoryAccountRepositories, createMemoryInvitationRepository } from './memoryAccountRepositories.ts';
import { createMemoryHistoryRepository } from './memoryHistoryRepository.ts';
import { createMemoryLayerRepository } from './memoryLayerRepository.ts';
import { createMemoryMediaRepository } from './memoryMediaRepository.ts';
import { createMemoryMissionRepository } from './memoryMissionRepository.ts';
import { createMemoryRecordRepository } from './memoryRecordRepository.ts';
import { createMemoryNoticeRepository, createMemoryOutcomeRepository } from './memorySyncRepositories.ts';
import { MemoryTable } from './MemoryTable.ts';

interface MemoryRepositories extends Repositories {
  /** Returns the function that rolls back teams and their invitations, records, notices, outcomes and media. */
  createSavepoint: () => () => void;
}

export function createMemoryRepositories(): MemoryRepositories {
  const databaseEpoch = randomUUID();
  const teams = new MemoryTable<StoredTeam>();
  const teamTables: Pick<MemoryTable<{ teamId: string }>, 'deleteRows' | 'createSavepoint'>[] = [];
  const findCursor = async (id: string): Promise<string | undefined> => teams.findRow({ id })?.serverUpdatedAt;

  function createTeamTable<Row extends { teamId: string }>(): MemoryTable<Row> {
    const table = new MemoryTable<Row>();
    teamTables.push(table);
    return table;
  }

  const media = createTeamTable<MediaFile>();
  return {
    ...createMemoryAccountRepositories(),
    teams: {
      async findById(id) {
        const team = teams.findRow({ id });
        return team && { id, name: team.name, currency: team.currency, createdAt: team.createdAt };
      },
      listIds: async () => teams.listRows().map(({ id }) => id),
      findCursor,
      lockCursor: findCursor,
      insert: async (team) => teams.insertRows([team]),
      update: async (id, fields) => void teams.updateRows(teams.listRows({ id }), fields),
      async deleteById(id) {
        teams.deleteRows((team) => team.id === id);
        for (const table of teamTables) table.deleteRows(({ teamId }) => teamId === id);
      },
    },
    invitations: createMemoryInvitationRepository(createTeamTable()),
    records: createMemoryRecordRepository(createTeamTable()),
    notices: createMemoryNoticeRepository(createTeamTable()),
    outcomes: createMemoryOutcomeRepository(createTeamTable()),
    histories: createMemoryHistoryRepository(createTeamTable(), createTeamTable(), createTeamTable()),
    media: createMemoryMediaRepository(media),
    layers: createMemoryLayerRepository(),
    missions: createMemoryMissionRepository(media),
    getDatabaseEpoch: async () => databaseEpoch,
    createSavepoint() {
      const rollbacks = [teams, ...teamTables].map((table) => table.createSavepoint());
      return () => rollbacks.forEach((rollBack) => rollBack());
    },
  };
}
