import { readPullPage } from '@latvus/backend/services/sync/readPullPage.ts';
import type { PullResponse } from '@latvus/domain/api/sync.ts';

type PullParameters = Parameters<typeof readPullPage>;

/** One page of GET /sync/pull, without HTTP. */
export async function pullChanges(
  context: PullParameters[0],
  member: PullParameters[1],
  since?: string,
  limits?: PullParameters[3],
): Promise<PullResponse> {
  return JSON.parse(await readPullPage(context, member, { since }, limits));
}
