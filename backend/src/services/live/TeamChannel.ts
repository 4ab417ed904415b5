import { EDITING_HINT_TTL_MS, SOCKET_CLOSE_CODES } from '@latvus/domain/api/sync.ts';
import { createSerialQueue } from '@latvus/domain/utils/createSerialQueue.ts';

import type { TeamEvent } from '../../platform/events/eventBus.ts';
import { serializeWithMembers } from '../../repositories/recordJson.ts';
import type { ServerContext } from '../serverContext.ts';
import { type LiveConnection, requestReconnect, sendJson, sendMessage } from './liveConnection.ts';

export type EditingEvent = Extract<TeamEvent, { type: 'editing' }>;

/** The sockets that one team has open on this process. */
export class TeamChannel {
  private readonly context: ServerContext;
  private readonly teamId: string;
  private readonly connections = new Set<LiveConnection>();
  private readonly hintsByKey = new Map<string, { event: EditingEvent; expiryTimer: NodeJS.Timeout }>();
  // Tasks run in event order, so a removed member's socket is closed before any later change is sent.
  private readonly runSerially = createSerialQueue();

  constructor(context: ServerContext, teamId: string) {
    this.context = context;
    this.teamId = teamId;
  }

  addConnection(connection: LiveConnection): void {
    this.enqueueTask(async () => {
      // The user may have been removed since the token was checked, by an event that this channel has already handled.
      await this.closeUnauthorized([connection]);
      const { socket } = connection;
      if (socket.readyState !== socket.OPEN) return;
      this.connections.add(connection);
      socket.once('close', () => this.connections.delete(connection));
      sendMessage([connection], { type: 'authenticated' });
      for (const { event } of this.hintsByKey.values()) this.sendHint([connection], event);
    }, [connection]);
  }

  handleEvent(event: TeamEvent): void {
    this.enqueueTask(async () => {
      if (event.type === 'editing') return this.updateHint(event);
      if (this.connections.size === 0) return;
      if (event.type === 'commit') return this.sendCommit(event);
      await this.closeUnauthorized([...this.connections]);
      if (event.type === 'teamChanged') sendMessage(this.connections, { type: 'teamChanged' });
    }, this.connections);
  }

  private enqueueTask(task: () => Promise<void>, affectedConnections: Iterable<LiveConnection>): void {
    this.runSerially(task).catch((error: unknown) => {
      this.context.logger.warn({ err: error, teamId: this.teamId }, 'live delivery failed');
      for (const { socket } of affectedConnections) requestReconnect(socket);
    });
  }

  private async closeUnauthorized(connections: LiveConnection[]): Promise<void> {
    const sessions = await this.context.repositories.sessions.listUsers(connections.map(({ sessionId }) => sessionId));
    const usersBySessionId = new Map(sessions.map(({ sessionId, user }) => [sessionId, user]));
    for (const { socket, sessionId } of connections) {
      const user = usersBySessionId.get(sessionId);
      if (!user) socket.close(SOCKET_CLOSE_CODES.unauthenticated);
      else if (user.teamId !== this.teamId) socket.close(SOCKET_CLOSE_CODES.notTeamMember);
    }
  }

  /** A record that has been rewritten since this commit is sent with the later commit. */
  private async sendCommit({
    serverUpdatedAt,
    editorName,
    hasNotices,
  }: Extract<TeamEvent, { type: 'commit' }>): Promise<void> {
    const { records, notices } = this.context.repositories;
    for (const { entity, json } of await records.listByCommit(this.teamId, serverUpdatedAt)) {
      sendJson(this.connections, serializeWithMembers({ type: 'change', entity, editorName }, { record: json }));
    }
    if (!hasNotices) return;
    for (const { userId, json } of await notices.listByCommit(this.teamId, serverUpdatedAt)) {
      const recipients = [...this.connections].filter((connection) => connection.userId === userId);
      sendJson(recipients, serializeWithMembers({ type: 'overwriteNotice' }, { overwriteNotice: json }));
    }
  }

  private updateHint(event: EditingEvent): void {
    const key = `${event.userId} ${event.entity} ${event.recordId}`;
    clearTimeout(this.hintsByKey.get(key)?.expiryTimer);
    if (event.isEditing) {
      const expiryTimer = setTimeout(
        () => this.updateHint({ ...event, isEditing: false }),
        EDITING_HINT_TTL_MS,
      ).unref();
      this.hintsByKey.set(key, { event, expiryTimer });
    } else {
      this.hintsByKey.delete(key);
    }
    this.sendHint([...this.connections], event);
  }

  private sendHint(
    connections: LiveConnection[],
    { userId, entity, recordId, isEditing, editorName }: EditingEvent,
  ): void {
    const recipients = connections.filter((connection) => connection.userId !== userId);
    sendMessage(recipients, { type: 'editing', entity, recordId, isEditing, editorName });
  }
}
