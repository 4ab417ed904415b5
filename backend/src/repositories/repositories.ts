import type { HistoryRepository } from './historyRepository.ts';
import type { InvitationRepository } from './invitationRepository.ts';
import type { LayerRepository } from './layerRepository.ts';
import type { MediaRepository } from './mediaRepository.ts';
import type { MissionRepository } from './missionRepository.ts';
import type { NoticeRepository } from './noticeRepository.ts';
import type { OutcomeRepository } from './outcomeRepository.ts';
import type { RecordRepository } from './recordRepository.ts';
import type { SessionRepository } from './sessionRepository.ts';
import type { TeamRepository } from './teamRepository.ts';
import type { UserRepository } from './userRepository.ts';

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  teams: TeamRepository;
  invitations: InvitationRepository;
  records: RecordRepository;
  notices: NoticeRepository;
  outcomes: OutcomeRepository;
  histories: HistoryRepository;
  media: MediaRepository;
  layers: LayerRepository;
  missions: MissionRepository;
  /** The value changes whenever the database may have lost commits, as in a restore. */
  getDatabaseEpoch: () => Promise<string>;
}
