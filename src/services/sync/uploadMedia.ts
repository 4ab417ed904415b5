import { t } from '../../i18n/i18n.ts';
import { getRefusalMessage } from '../api/refusals.ts';
import type { EngineContext } from './engineTypes.ts';

// Progress counts bytes handed to the system's send buffer, which a weak connection takes long to drain.
const REPLY_TIMEOUT_MS = 90_000;

interface MediaFile {
  recordId: string;
  key: string;
  path: string;
  mimeType: string;
}

/** Resolves to null on success and to the reason of a permanent refusal. `describeRefusal` rethrows any other error. */
export async function uploadMedia(
  context: EngineContext,
  { recordId, key, path, mimeType }: MediaFile,
  signal: AbortSignal,
  describeRefusal: (error: unknown) => string = getRefusalMessage,
): Promise<string | null> {
  if (!(await context.services.files.hasFile(path))) return t('sync:errors.photoMissing');
  const fields = { recordId, key };
  return context.transferClient
    .uploadFile({ url: '/media', source: path, mimeType, fields, signal, replyTimeoutMs: REPLY_TIMEOUT_MS })
    .then(() => null, describeRefusal);
}
