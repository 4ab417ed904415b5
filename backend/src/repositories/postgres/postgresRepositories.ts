import type { Database } from '../../platform/database/databaseSchema.ts';
import type { Repositories } from '../repositories.ts';
import { getPostgresDatabaseEpoch } from './postgresDatabaseEpoch.ts';
import { createPostgresHistoryRepository } from './postgresHistoryRepository.ts';
import { createPostgresInvitationRepository } from './postgresInvitationRepository.ts';
import { createPostgresLayerRepository } from './postgresLayerRepository.ts';
import { createPostgresMediaRepository } from './postgresMediaRepository.ts';
import { createPostgresMissionRepository } from './postgresMissionRepository.ts';
import { createPostgresNoticeRepository } from './postgresNoticeRepository.ts';
import { createPostgresOutcomeRepository } from './postgresOutcomeRepository.ts';
import { createPostgresRecordRepository } from './postgresRecordRepository.ts';
import { createPostgresSessionRepository } from './postgresSessionRepository.ts';
import { createPostgresTeamRepository } from './postgresTeamRepository.ts';
import { createPostgresUserRepository } from './postgresUserRepository.ts';

export function createPostgresRepositories(database: Database): Repositories {
  return {
    users: createPostgresUserRepository(database),
    sessions: createPostgresSessionRepository(database),
    teams: createPostgresTeamRepository(database),
    invitations: createPostgresInvitationRepository(database),
    records: createPostgresRecordRepository(database),
    notices: createPostgresNoticeRepository(database),
    outcomes: createPostgresOutcomeRepository(database),
    histories: createPostgresHistoryRepository(database),
    media: createPostgresMediaRepository(database),
    layers: createPostgresLayerRepository(database),
    missions: createPostgresMissionRepository(database),
    getDatabaseEpoch: () => getPostgresDatabaseEpoch(database),
  };
}
