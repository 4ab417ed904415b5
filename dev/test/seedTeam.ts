import { randomUUID } from 'node:crypto';

import type { Member } from '@latvus/backend/repositories/userRepository.ts';
import type { StorageContext } from '@latvus/backend/services/serverContext.ts';

/** Inserts a team whose first member is its admin. The members have no usable password. */
export function seedTeam({ runTransaction, clock }: StorageContext, displayNames: string[]): Promise<Member[]> {
  const teamId = randomUUID();
  const createdAt = clock.now().toISOString();
  const members = displayNames.map((displayName, index): Member => {
    const id = randomUUID();
    return { id, email: `${id}@example.com`, displayName, teamId, role: index === 0 ? 'admin' : 'member' };
  });
  return runTransaction(async ({ repositories }) => {
    await repositories.teams.insert({
      id: teamId,
      name: 'Metsätiimi',
      currency: 'EUR',
      createdAt,
      serverUpdatedAt: createdAt,
    });
    for (const user of members) await repositories.users.insert({ user, passwordHash: '' });
    return members;
  });
}
