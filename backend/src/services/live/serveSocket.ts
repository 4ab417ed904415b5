import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';

import { SOCKET_CLOSE_CODES } from '@latvus/domain/api/sync.ts';
import { EDITABLE_ENTITIES } from '@latvus/domain/records/entities.ts';
import { idSchema } from '@latvus/domain/records/fieldSchemas.ts';
import { createSerialQueue } from '@latvus/domain/utils/createSerialQueue.ts';

import type { Member } from '../../repositories/userRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { findSessionUser } from '../accounts/sessions.ts';
import { requestReconnect } from './liveConnection.ts';
import type { EditingEvent, TeamChannel } from './TeamChannel.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_QUEUED_MESSAGE_COUNT = 200;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string(), teamId: z.string().nullish() }),
  z.object({
    type: z.literal('editing'),
    entity: z.enum(EDITABLE_ENTITIES),
    recordId: idSchema,
    isEditing: z.boolean().default(true),
  }),
]);

type ParsedMessage = z.output<typeof clientMessageSchema> | undefined;

function parseMessage(data: RawData): ParsedMessage {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Authenticates `socket` by its first message, then publishes its lock hints. Other messages are ignored. */
export function serveSocket(
  context: ServerContext,
  socket: WebSocket,
  getChannel: (teamId: string) => TeamChannel,
): void {
  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.unauthenticated),
    AUTHENTICATION_TIMEOUT_MS,
  );
  const activeHintsByRecordId = new Map<string, EditingEvent>();
  let member: Member | undefined;
  const runSerially = createSerialQueue();
  let queuedMessageCount = 0;

  async function authenticateSocket(message: ParsedMessage): Promise<void> {
    clearTimeout(authenticationTimer);
    const session = message?.type === 'auth' && (await findSessionUser(context, message.token, 'access'));
    if (!session) return socket.close(SOCKET_CLOSE_CODES.unauthenticated);
    const { teamId, id: userId } = session.user;
    if (!teamId || teamId !== (message.teamId ?? teamId)) return socket.close(SOCKET_CLOSE_CODES.notTeamMember);
    member = session.user as Member;
    getChannel(teamId).addConnection({ socket, sessionId: session.sessionId, userId });
  }

  async function handleMessage(message: ParsedMessage): Promise<void> {
    queuedMessageCount--;
    if (socket.readyState !== socket.OPEN) return;
    if (!member) return authenticateSocket(message);
    if (message?.type !== 'editing') return;
    const event = { ...message, teamId: member.teamId, userId: member.id, editorName: member.displayName };
    if (event.isEditing) activeHintsByRecordId.set(event.recordId, event);
    else activeHintsByRecordId.delete(event.recordId);
    await context.eventBus.publish(event);
  }

  async function withdrawHints(): Promise<void> {
    for (const event of activeHintsByRecordId.values()) await context.eventBus.publish({ ...event, isEditing: false });
  }

  function enqueueTask(task: () => Promise<void>): void {
    runSerially(task).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'socket message failed');
      requestReconnect(socket);
    });
  }

  socket.on('message', (data) => {
    if (queuedMessageCount >= MAX_QUEUED_MESSAGE_COUNT)
      return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many messages.');
    queuedMessageCount++;
    enqueueTask(() => handleMessage(parseMessage(data)));
  });
  socket.on('error', (error) => context.logger.debug({ err: error }, 'socket protocol error'));
  socket.once('close', () => {
    clearTimeout(authenticationTimer);
    enqueueTask(withdrawHints);
  });
}
