import { readPullPage } from '@latvus/backend/services/sync/readPullPage.ts';
import type { PullResponse } from '@latvus/domain/api/sync.ts';

/** One page of GET /sync/pull, without HTTP. */
export async function pullChanges(...parameters: Parameters<typeof readPullPage>): Promise<PullResponse> {
  return JSON.parse(await readPullPage(...parameters));
}
