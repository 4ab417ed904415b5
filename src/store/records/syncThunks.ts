import type { EditableEntity } from '@latvus/domain/records/entities.ts';

import type { ChangeGroup } from '../../services/storage/storageFormat.ts';
import { createChangeGroup, getQueuedEdit } from '../../services/sync/queue/changeGroups.ts';
import { compareBySequence } from '../../services/sync/queue/queueIndex.ts';
import { type AccountStorage, requireAccount } from '../../services/sync/state/accountStorage.ts';
import { deleteMissionUpload } from '../../services/sync/uploadMissions.ts';
import { writeGroups } from '../../services/sync/writeGroups.ts';
import { selectRecordVersion } from './recordSelectors.ts';
import type { AppThunk } from '../core/storeTypes.ts';

/** Ends a pause. Resolves when everything is sent and received, or an attempt has failed; never rejects. */
export function syncImmediately(): AppThunk {
  return async (_dispatch, _getState, { session }) => session.engine?.syncImmediately();
}

/** Shows the user's name on the record to colleagues, until the returned function is called. */
export function announceEditing(entity: EditableEntity, recordId: string): AppThunk<(() => void) | undefined> {
  return (_dispatch, _getState, { session }) => session.engine?.announceEditing(entity, recordId);
}

// Pending groups are excluded: they may have been sent, and so are never altered or discarded.
function getRejectedGroups(account: AccountStorage, groupIds: readonly string[]): ChangeGroup[] {
  const { groups } = account.getData();
  return groupIds.flatMap((id) => groups.get(id) ?? []).filter(({ rejectionMessage }) => rejectionMessage !== null);
}

/** Queues the groups again under new change ids, since the server repeats its stored outcome for a known id. */
export function retryRejectedGroups(groupIds: readonly string[]): AppThunk {
  return async (_dispatch, _getState, { session, services }) => {
    const account = requireAccount(session);
    await account.enqueueSave(async () => {
      const rejectedGroups = getRejectedGroups(account, groupIds).sort(compareBySequence);
      const newChangeIds = new Map<string | null | undefined, string>();
      const newGroups = rejectedGroups.map(({ changes, derivedEdits }) => {
        const edits = changes.map((change) => getQueuedEdit(change, newChangeIds.get(change.baseChangeId)));
        const group = createChangeGroup({ edits, derivedEdits }, account.allocateSequence(), services.createId);
        changes.forEach(({ id }, index) => newChangeIds.set(id, group.changes[index].id));
        return group;
      });
      await writeGroups(account, newGroups);
      await account.removeEntries(
        'groups',
        rejectedGroups.map(({ id }) => id),
      );
    });
    session.engine?.requestSend();
  };
}

/** Also releases the photos of the records that existed only in the discarded groups. */
export function discardRejectedGroups(groupIds: readonly string[]): AppThunk {
  return async (_dispatch, getState, { session, services }) => {
    const account = requireAccount(session);
    const groups = getRejectedGroups(account, groupIds);
    await account.removeEntries(
      'groups',
      groups.map(({ id }) => id),
    );

    const { photos, missionUploads } = account.getData();
    const removedRecordIds = new Set<string | null>();
    for (const { entity, recordId } of groups.flatMap(({ changes }) => changes)) {
      if (selectRecordVersion(getState(), entity, recordId)) continue;
      removedRecordIds.add(recordId);
      if (missionUploads.has(recordId)) await deleteMissionUpload(account, services.files, recordId);
    }
    const releasedPhotos = photos.filter(({ recordId }) => removedRecordIds.has(recordId));
    await account.writeEntries('photos', [...releasedPhotos.map((photo) => ({ ...photo, recordId: null }))]);
  };
}
