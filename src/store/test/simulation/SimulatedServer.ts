import { AxiosError } from 'axios';

import { HttpError } from '@latvus/backend/platform/HttpError.ts';
import { checkRecovery } from '@latvus/backend/services/sync/checkRecovery.ts';
import { updateNoticeStates } from '@latvus/backend/services/sync/overwriteNotices.ts';
import { pushChanges } from '@latvus/backend/services/sync/pushChanges.ts';

import { pullChanges } from '../../../../dev/test/pullChanges.ts';

const PAGE_LIMITS = { recordCount: 3, byteCount: 1e6 };
const NO_LIMITS = { recordCount: 1e6, byteCount: 1e9 };

function createTokens(userId) {
  const claims = Buffer.from(JSON.stringify({ iat: 0, exp: 900 })).toString('base64url');
  return { token: `${userId}.${claims}.signature`, refreshToken: userId };
}

/** The backend's real push and pull services, behind a network that loses and reorders messages. */
export class SimulatedServer {
  sockets = new Set();
  /** Includes those that a database restore has since lost. */
  issuedNotices = [];
  isRestored = false;

  constructor({ scheduler, context, members, statistics, pullPage = pullChanges }) {
    Object.assign(this, { scheduler, context, members, statistics, pullPage });
  }

  pullAllRecords(member = this.members[0]) {
    return pullChanges(this.context, member, undefined, NO_LIMITS);
  }

  async applyPush(member, body) {
    const { records, notices, teams } = this.context.repositories;
    for (const { kind, op, payload } of body.changes) {
      // As if the server had a stricter rule than the app.
      if (!kind && op === 'upsert' && this.scheduler.drawFault(3)) payload.number = '';
    }
    const previousCursor = await teams.findCursor(member.teamId);
    const response = await pushChanges(this.context, member, body);
    for (const { status } of response.results) this.statistics[status]++;

    const cursor = await teams.findCursor(member.teamId);
    if (cursor === previousCursor) return response;
    for (const { entity, json } of await records.listByCommit(member.teamId, cursor)) {
      for (const socket of this.sockets) socket.deliverMessage({ type: 'change', entity, record: JSON.parse(json) });
    }
    for (const { userId, json } of await notices.listByCommit(member.teamId, cursor)) {
      const notice = JSON.parse(json);
      this.issuedNotices.push({ userId, notice });
      const recipients = [...this.sockets].filter((socket) => socket.userId === userId);
      for (const socket of recipients) socket.deliverMessage({ type: 'overwriteNotice', overwriteNotice: notice });
    }
    return response;
  }

  /** Returns the function that restores the backup. */
  createBackup() {
    const { repositories } = this.context;
    const rollBack = repositories.createSavepoint();
    return () => {
      rollBack();
      repositories.getDatabaseEpoch = async () => 'restored';
      this.isRestored = true;
      this.statistics.databaseRestores++;
      for (const socket of [...this.sockets]) socket.onclose?.({ code: 1006 });
    };
  }

  handleRequest(member, { url, data, params }) {
    if (url === '/sync/push') return this.applyPush(member, JSON.parse(data));
    if (url === '/sync/pull') return this.pullPage(this.context, member, params.since, PAGE_LIMITS);
    if (url === '/sync/notices') return updateNoticeStates(this.context, member, JSON.parse(data));
    if (url === '/sync/recovery-check') return checkRecovery(this.context, member.teamId, JSON.parse(data));
    if (url === '/team') return { team: { id: member.teamId }, members: this.members, invitations: [], user: member };
    return { ...createTokens(member.id), user: member };
  }

  /** An axios adapter. A request that the client has aborted may still arrive, after later ones. */
  sendRequest(member, config) {
    const { scheduler } = this;
    return new Promise((resolve, reject) => {
      const failRequest = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      config.signal?.addEventListener('abort', failRequest);
      scheduler.addEvent(async () => {
        if (scheduler.drawFault(8)) return failRequest();
        let data;
        try {
          data = JSON.stringify(await this.handleRequest(member, config));
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          const response = { status: error.status, data: { code: error.code, message: error.message }, headers: {} };
          return reject(new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, undefined, response));
        }
        const isReplyLost = scheduler.drawFault(15);
        if (isReplyLost && config.url === '/sync/push') this.statistics.lostPushReplies++;
        scheduler.addEvent(isReplyLost ? failRequest : () => resolve({ status: 200, data, headers: {}, config }));
      });
    });
  }

  createSocket(member) {
    const undeliveredMessages = [];
    const socket = {
      userId: member.id,
      close: () => this.sockets.delete(socket),
      send: () => {
        this.sockets.add(socket);
        socket.deliverMessage({ type: 'authenticated' });
      },
      deliverMessage: (message) => {
        undeliveredMessages.push(JSON.stringify(message));
        this.scheduler.addEvent(() => {
          if (this.scheduler.drawFault(8)) socket.onclose?.({ code: 1006 });
          else socket.onmessage?.({ data: undeliveredMessages.shift() });
        });
      },
    };
    this.scheduler.addEvent(() => socket.onopen?.());
    return socket;
  }
}
