import type { PushResponse } from '@latvus/domain/api/sync.ts';
import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';

import { serializeCached, serializeWithMembers } from '../../repositories/recordJson.ts';

/** Holds the records of the largest push, with the fields that the server adds. */
const MAX_REPLY_BYTES = 1.25 * MAX_PUSH_BYTES;

/** Records and notices past MAX_REPLY_BYTES are left to the next pull. */
export function serializePushResponse({ results, derivedRecords, overwriteNotices }: PushResponse): string {
  let remainingBytes = MAX_REPLY_BYTES;

  function serializeWithinLimit(value: object | null): string | undefined {
    if (!value || remainingBytes < 0) return undefined;
    const json = serializeCached(value);
    remainingBytes -= Buffer.byteLength(json);
    return remainingBytes < 0 ? undefined : json;
  }

  const jsonByName = {
    results: results.map(({ record, ...result }) =>
      serializeWithMembers(result, { record: serializeWithinLimit(record) ?? 'null' }),
    ),
    derivedRecords: derivedRecords.flatMap(({ entity, record }) => {
      const json = serializeWithinLimit(record);
      return json ? serializeWithMembers({ entity }, { record: json }) : [];
    }),
    overwriteNotices: overwriteNotices.flatMap((notice) => serializeWithinLimit(notice) ?? []),
  };
  return serializeWithMembers(remainingBytes < 0 ? { isTruncated: true } : {}, jsonByName);
}
