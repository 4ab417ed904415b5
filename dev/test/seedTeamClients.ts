import type { ServerContext } from '@latvus/backend/services/serverContext.ts';
import { createSession } from '@latvus/backend/services/accounts/sessions.ts';

import { ApiClient } from './apiClient.ts';
import { seedTeam } from './seedTeam.ts';

/** Returns signed-in clients of a new team, admin first, without the cost of hashing passwords. */
export async function seedTeamClients(
  { url, context }: { url: string; context: ServerContext },
  displayNames: string[],
): Promise<ApiClient[]> {
  const members = await seedTeam(context, displayNames);
  return Promise.all(
    members.map(async (member) => Object.assign(new ApiClient(url), await createSession(context, member))),
  );
}
