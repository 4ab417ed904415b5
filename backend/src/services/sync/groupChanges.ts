import { isValidChange, type ParsedChange } from './parsePushRequest.ts';
import type { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

/**
 * Splits `changes` by groupId; a change without one is its own group. Groups keep their order, except that those which
 * create a property come first, so that a child may precede its property in the request.
 */
export function groupChanges(changes: ParsedChange[], storedRecords: RecordOverlay): ParsedChange[][] {
  const groupsByKey = new Map<string | ParsedChange, ParsedChange[]>();
  const creatingGroupsByPropertyId = new Map<string, ParsedChange[]>();
  for (const change of changes) {
    const key = change.groupId ?? change;
    const group = groupsByKey.get(key) ?? [];
    groupsByKey.set(key, group);
    group.push(change);
    if (!isValidChange(change) || change.entity !== 'property') continue;
    const isKnown =
      storedRecords.getRecord('property', change.recordId) ?? creatingGroupsByPropertyId.get(change.recordId);
    if (!isKnown) creatingGroupsByPropertyId.set(change.recordId, group);
  }
  return [...new Set([...creatingGroupsByPropertyId.values(), ...groupsByKey.values()])];
}
