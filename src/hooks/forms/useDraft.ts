import { useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { DraftRoute } from '../../services/storage/storageFormat.ts';
import { deleteDraft, selectDraft, writeDraft } from '../../store/records/drafts.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { useFeedback } from '../useFeedback.ts';
import { useLatestCallback } from '../useLatestCallback.ts';

interface DraftOptions {
  key: string;
  /** Shown in the list of unfinished drafts. */
  title: string;
  /** Reopens the draft. Defaults to the current route. */
  route?: DraftRoute;
}

interface DraftControls<Value> {
  /** The stored value when the component mounted or `key` last changed. */
  draft: Value | undefined;
  /** Cheap enough for every keystroke: writes are coalesced, and the caller is not rendered again. */
  saveDraft: (value: Value) => Promise<void>;
  clearDraft: () => Promise<void>;
}

export function useDraft<Value>({ key, title, route }: DraftOptions): DraftControls<Value> {
  const store = useAppStore();
  const currentRoute = useRoute();
  const { name, params } = route ?? currentRoute;
  const { showError } = useFeedback();
  // Keeps saveDraft's identity stable when `title` or `route` changes.
  const getDescription = useLatestCallback(() => ({ title, route: { name, params } }));

  const draft = useMemo(() => selectDraft<Value>(store.getState(), key)?.value, [store, key]);
  const saveDraft = useCallback(
    (value: Value) => store.dispatch(writeDraft({ key, value, ...getDescription() })).catch(showError),
    [store, key, getDescription, showError],
  );
  const clearDraft = useCallback(() => store.dispatch(deleteDraft(key)).catch(showError), [store, key, showError]);
  return { draft, saveDraft, clearDraft };
}
