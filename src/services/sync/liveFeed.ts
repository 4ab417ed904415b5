import type { ServerMessage } from '@latvus/domain/api/sync.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { createLiveSocket } from './liveSocket.ts';
import { createEditingHints } from './editingHints.ts';
import type { EngineContext, SyncEngine } from './engineTypes.ts';
import { mergeServerData, type ServerData } from './mergeServerData.ts';

// A colleague's import arrives as thousands of messages, which are stored and rendered in batches.
const FLUSH_DELAY_MS = 20;

interface LiveFeedListeners {
  onConnect: () => void;
  onDisconnect: () => void;
  onRecordChange: () => void;
  onTeamChange: () => void;
}

interface LiveFeed {
  openConnection(): void;
  closeConnection(): void;
  isSubscribed(): boolean;
  /** Call it before a pull, and call the returned function when that pull has reached the last page. */
  beginCatchUp(): () => void;
  announceEditing: SyncEngine['announceEditing'];
}

interface Subscription {
  buffer: ServerData;
  /** Messages are held back until a pull has shown that the database was not restored. */
  isCaughtUp: boolean;
  cancelFlush?: () => void;
}

/** Applies the socket's messages to the store. They never advance the cursor, so the next pull repairs any loss. */
export function createLiveFeed(context: EngineContext, listeners: LiveFeedListeners): LiveFeed {
  const { account, teamId, services, runtime, tokenManager } = context;
  let subscription: Subscription | null = null;

  function scheduleFlush(current: Subscription): void {
    if (!current.isCaughtUp || current.cancelFlush) return;
    current.cancelFlush = runtime.startTimer(FLUSH_DELAY_MS, () => {
      const { buffer } = current;
      current.buffer = { records: [], overwriteNotices: [] };
      current.cancelFlush = undefined;
      mergeServerData(account, buffer).then(listeners.onRecordChange, services.crashReporter.recordError);
    });
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'authenticated') {
      subscription = { buffer: { records: [], overwriteNotices: [] }, isCaughtUp: false };
      editingHints.repeatAnnouncements();
      listeners.onConnect();
    } else if (message.type === 'change' && subscription) {
      subscription.buffer.records.push({ entity: message.entity, record: message.record } as EntityRecord);
      scheduleFlush(subscription);
    } else if (message.type === 'overwriteNotice' && subscription) {
      subscription.buffer.overwriteNotices.push(message.overwriteNotice);
      scheduleFlush(subscription);
    } else if (message.type === 'editing') {
      editingHints.receiveHint(message);
    } else if (message.type === 'teamChanged') {
      listeners.onTeamChange();
    }
  }

  const socket = createLiveSocket({
    apiUrl: services.apiUrl,
    teamId,
    runtime,
    tokenManager,
    onMessage: handleMessage,
    onDisconnect() {
      subscription?.cancelFlush?.();
      subscription = null;
      editingHints.clearHints();
      listeners.onDisconnect();
    },
  });
  const editingHints = createEditingHints(context, socket.sendMessage);

  return {
    openConnection: socket.openConnection,
    closeConnection: socket.closeConnection,
    announceEditing: editingHints.announceEditing,
    isSubscribed: () => subscription !== null,
    beginCatchUp() {
      const subscriptionAtStart = subscription;
      return () => {
        if (!subscription || subscription !== subscriptionAtStart || subscription.isCaughtUp) return;
        subscription.isCaughtUp = true;
        scheduleFlush(subscription);
      };
    },
  };
}
