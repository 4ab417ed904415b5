import { expect, it, onTestFinished, vi } from 'vitest';
import type { WebSocket } from 'ws';

import { EDITING_HINT_TTL_MS } from '@latvus/domain/api/sync.ts';

import type { ServerContext } from '../serverContext.ts';
import { TeamChannel } from './TeamChannel.ts';

function connectToChannel() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const repositories = {
    sessions: { listUsers: async () => [{ sessionId: 'session', user: { teamId: 'team' } }] },
    records: { listByCommit: () => Promise.reject(new Error('connection lost')) },
  };
  const channel = new TeamChannel({ repositories, logger: { warn: vi.fn() } } as unknown as ServerContext, 'team');
  const socket = { OPEN: 1, readyState: 1, once: vi.fn(), send: vi.fn(), close: vi.fn() };
  channel.addConnection({ socket: socket as unknown as WebSocket, sessionId: 'session', userId: 'ben' });
  return { channel, socket };
}

it('withdraws a lock hint that is not repeated in time', async () => {
  const { channel, socket } = connectToChannel();
  const readLastMessage = () => JSON.parse(socket.send.mock.lastCall![0]);
  const hint = {
    type: 'editing',
    entity: 'compartment',
    recordId: 'stand',
    editorName: 'Anna',
    isEditing: true,
  } as const;
  for (let repeatCount = 0; repeatCount < 2; repeatCount++) {
    channel.handleEvent({ ...hint, teamId: 'team', userId: 'anna' });
    await vi.advanceTimersByTimeAsync(EDITING_HINT_TTL_MS - 1);
    expect(readLastMessage()).toEqual(hint);
  }
  await vi.advanceTimersByTimeAsync(1);
  expect(readLastMessage()).toEqual({ ...hint, isEditing: false });
});

it('asks clients to reconnect when a commit cannot be read', async () => {
  const { channel, socket } = connectToChannel();
  channel.handleEvent({ type: 'commit', teamId: 'team', serverUpdatedAt: '', editorName: null, hasNotices: false });
  await vi.advanceTimersByTimeAsync(0);
  expect(socket.close).toHaveBeenCalledWith(1012, expect.any(String));
});
