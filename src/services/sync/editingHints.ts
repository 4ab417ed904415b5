import { type ClientMessage, EDITING_HINT_TTL_MS, type ServerMessage } from '@latvus/domain/api/sync.ts';
import type { EditableEntity } from '@latvus/domain/records/entities.ts';

import { editorChanged } from './state/syncSlice.ts';
import type { EngineContext } from './engineTypes.ts';

const REPEAT_INTERVAL_MS = EDITING_HINT_TTL_MS / 3;

interface EditingHints {
  announceEditing(entity: EditableEntity, recordId: string): () => void;
  repeatAnnouncements(): void;
  receiveHint(message: Extract<ServerMessage, { type: 'editing' }>): void;
  /** Call it when the socket closes: hints can then be neither sent nor ended. */
  clearHints(): void;
}

/** Sends this user's lock hints, and keeps those of colleagues in the state until they end or expire. */
export function createEditingHints(
  { runtime, dispatch }: EngineContext,
  sendMessage: (message: ClientMessage) => void,
): EditingHints {
  const announcements = new Set<{ entity: EditableEntity; recordId: string }>();
  const hints = new Map<string, { recordId: string; editorName: string; cancelExpiry: () => void }>();
  let cancelRepeat: (() => void) | undefined;

  function repeatAnnouncements(): void {
    cancelRepeat?.();
    for (const announcement of announcements) sendMessage({ type: 'editing', ...announcement, isEditing: true });
    if (announcements.size > 0) cancelRepeat = runtime.startTimer(REPEAT_INTERVAL_MS, repeatAnnouncements);
  }

  function setHint(recordId: string, editorName: string, isEditing: boolean): void {
    const hintKey = `${recordId}/${editorName}`;
    hints.get(hintKey)?.cancelExpiry();
    if (isEditing) {
      const cancelExpiry = runtime.startTimer(EDITING_HINT_TTL_MS, () => setHint(recordId, editorName, false));
      hints.set(hintKey, { recordId, editorName, cancelExpiry });
    } else {
      hints.delete(hintKey);
    }
    const firstHint = [...hints.values()].find((hint) => hint.recordId === recordId);
    dispatch(editorChanged({ recordId, editorName: firstHint?.editorName }));
  }

  return {
    repeatAnnouncements,
    announceEditing(entity, recordId) {
      const announcement = { entity, recordId };
      announcements.add(announcement);
      repeatAnnouncements();
      return () => {
        announcements.delete(announcement);
        sendMessage({ type: 'editing', ...announcement, isEditing: false });
        // Another mounted editor may announce the same record.
        repeatAnnouncements();
      };
    },
    receiveHint: ({ recordId, editorName, isEditing }) => setHint(recordId, editorName, isEditing),
    clearHints() {
      cancelRepeat?.();
      for (const { recordId, editorName } of hints.values()) setHint(recordId, editorName, false);
    },
  };
}
