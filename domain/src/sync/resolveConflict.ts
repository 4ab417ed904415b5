interface Version {
  changeId: string | null;
  /** UTC, as written by toISOString, so that string order is time order. */
  updatedAt: string;
  updatedBy: string | null;
}

/** With `incomingWins` and `storedWins`, the author of the other version gets an overwrite notice. */
export type ConflictResolution = 'noConflict' | 'incomingWins' | 'storedWins';

export function isLaterVersion(first: Version, second: Version): boolean {
  return first.updatedAt === second.updatedAt
    ? (first.changeId ?? '') > (second.changeId ?? '')
    : first.updatedAt > second.updatedAt;
}

/** Last write wins by (updatedAt, changeId), except that an edit of the stored version applies whatever its clock says. */
export function resolveConflict(
  incoming: Version & { baseChangeId: string | null },
  stored: Version,
): ConflictResolution {
  if (incoming.baseChangeId === null) {
    // A client that tracks no base is assumed to have seen its own user's earlier version.
    if (incoming.updatedBy === stored.updatedBy && incoming.updatedAt >= stored.updatedAt) return 'noConflict';
  } else if (incoming.baseChangeId === stored.changeId) {
    return 'noConflict';
  }
  return isLaterVersion(incoming, stored) ? 'incomingWins' : 'storedWins';
}
