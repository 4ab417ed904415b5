import type { EditableEntity } from '@latvus/domain/records/entities.ts';

/** Events carry keys instead of records, because a NOTIFY payload is limited to 8,000 bytes. */
export type TeamEvent = { teamId: string } & (
  | { type: 'commit'; serverUpdatedAt: string; editorName: string | null; hasNotices: boolean }
  | {
      type: 'editing';
      userId: string;
      editorName: string;
      entity: EditableEntity;
      recordId: string;
      isEditing: boolean;
    }
  | { type: 'teamChanged' }
  | { type: 'sessionsRevoked' }
);

export interface EventPublisher {
  publish: (event: TeamEvent) => Promise<void>;
}

export interface EventSubscriber {
  handleEvent: (event: TeamEvent) => void;
  /** Called when delivery resumes after an interval in which events may have been lost. */
  handleReconnect: () => void;
}

export interface EventBus extends EventPublisher {
  /** Resolves, once events are being delivered, with the function that unsubscribes. */
  subscribe: (subscriber: EventSubscriber) => Promise<() => Promise<void>>;
}
