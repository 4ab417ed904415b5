import { parseJsonObject } from '../../platform/parseJsonObject.ts';
import type { Member } from '../../repositories/userRepository.ts';
import { getCanopyLoss } from '../canopy/getCanopyLoss.ts';
import type { ServerContext } from '../serverContext.ts';
import { checkRecovery } from '../sync/checkRecovery.ts';
import { updateNoticeStates } from '../sync/overwriteNotices.ts';
import { pushChanges } from '../sync/pushChanges.ts';
import { noticeStatesSchema, recoveryCheckSchema } from '../sync/requestSchemas.ts';
import { serializePushResponse } from '../sync/serializePushResponse.ts';

/** Input and reply are text, which moves between threads much faster than coordinates do. */
type RequestTask = (context: ServerContext, member: Member, input: string) => Promise<string | void>;

/** The requests that parse a team's records or run rules on them, so that the team's data decides their cost. */
const REQUEST_TASKS = {
  pushChanges: async (context, member, body) =>
    serializePushResponse(await pushChanges(context, member, parseJsonObject(body))),
  updateNoticeStates: (context, member, body) =>
    updateNoticeStates(context, member, noticeStatesSchema.parse(parseJsonObject(body))),
  checkRecovery: async (context, { teamId }, body) =>
    JSON.stringify(await checkRecovery(context, teamId, recoveryCheckSchema.parse(parseJsonObject(body)))),
  getCanopyLoss: async (context, { teamId }, propertyId) =>
    JSON.stringify(await getCanopyLoss(context, { teamId, propertyId })),
} satisfies Record<string, RequestTask>;

/** Resolves with the reply's body. */
export type RequestTaskRunner = (
  name: keyof typeof REQUEST_TASKS,
  member: Member,
  input: string,
) => Promise<Uint8Array>;

/** Runs tasks in the calling thread. */
export function createRequestTaskRunner(context: ServerContext): RequestTaskRunner {
  return async (name, member, input) =>
    new TextEncoder().encode((await REQUEST_TASKS[name](context, member, input)) ?? '');
}
