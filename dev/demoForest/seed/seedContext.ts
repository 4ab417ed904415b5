import { v5 as createNameBasedId } from 'uuid';

import type { AuthResponse, Invitation, Team } from '@latvus/domain/api/accounts.ts';
import type { PullResponse, PushResponse } from '@latvus/domain/api/sync.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { TEST_LOGINS, type TestLogin } from '../testLogins.ts';
import { allowStatus, createSeedClient, type SeedClient } from './seedClient.ts';

export interface SeedContext {
  admin: SeedClient;
  colleague: SeedClient;
  teamId: string;
  /** Gives the same id for the same `name` on every run, which lets an interrupted run continue. */
  createId: (name: string) => string;
  /** Pushes the records that the server did not have when the run began. */
  saveMissing: (author: SeedClient, edits: RecordEdit[]) => Promise<void>;
}

/** Signs in, or signs up on the first run. Resolves to null when the account's password has been changed. */
export async function authenticateLogin(apiUrl: string, login: TestLogin): Promise<AuthResponse | null> {
  const { sendRequest } = createSeedClient(apiUrl);
  return (
    (await allowStatus(401, sendRequest<AuthResponse>('/auth/login', login))) ??
    allowStatus(409, sendRequest<AuthResponse>('/auth/signup', login))
  );
}

async function pullRecordIds(client: SeedClient, since?: string): Promise<string[]> {
  const page = await client.sendRequest<PullResponse>(
    since ? `/sync/pull?since=${encodeURIComponent(since)}` : '/sync/pull',
  );
  const ids = page.records.map(({ record }) => record.id);
  return page.hasMore ? [...ids, ...(await pullRecordIds(client, page.nextSince))] : ids;
}

/** Creates the team and brings the colleague into it, unless an earlier run has. */
export async function createSeedContext(apiUrl: string, adminSession: AuthResponse): Promise<SeedContext> {
  const admin = createSeedClient(apiUrl, adminSession.token);
  const teamId =
    adminSession.user.teamId ??
    (await admin.sendRequest<{ team: Team }>('/team', { name: 'Synthetic demo forest', currency: 'EUR' })).team.id;
  const colleagueSession = await authenticateLogin(apiUrl, TEST_LOGINS[1]);
  if (colleagueSession?.user.teamId === null) {
    const { invitation } = await admin.sendRequest<{ invitation: Invitation }>('/team/members', {
      email: colleagueSession.user.email,
    });
    await createSeedClient(apiUrl, colleagueSession.token).sendRequest('/team/join', {
      invitationCode: invitation.invitationCode,
    });
  }
  const isColleagueInTeam = colleagueSession !== null && (colleagueSession.user.teamId ?? teamId) === teamId;
  const existingIds = new Set(await pullRecordIds(admin));

  return {
    admin,
    colleague: isColleagueInTeam ? createSeedClient(apiUrl, colleagueSession.token) : admin,
    teamId,
    createId: (name) => createNameBasedId(name, teamId),
    async saveMissing(author, edits) {
      const changes = edits
        .filter(({ record }) => !existingIds.has(record.id))
        .map(({ entity, record }) => ({ entity, recordId: record.id, op: 'upsert', payload: record }));
      const { results } = await author.sendRequest<PushResponse>('/sync/push', { changes });
      const failure = results.find(({ status }) => status !== 'applied');
      if (failure) throw new Error(`A demo record was ${failure.status}: ${failure.message}`);
    },
  };
}
